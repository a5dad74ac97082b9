import type { Message } from '../../http/api-error.ts';

export const SPOT_MESSAGES = {
  invalidPhone: {
    ja: '電話番号は「0852-12-3456」のように、1件だけ入力してください。',
    en: 'Enter one phone number, such as 0852-12-3456.',
  },
  invalidWebsite: {
    ja: 'https:// または http:// で始まるURLを入力してください。',
    en: 'Enter an address that starts with https:// or http://.',
  },
  emptyNews: {
    ja: 'お知らせの本文を入力するか、休業期間を設定してください。',
    en: 'Enter the text of this news item, or set a closure.',
  },
  noWeekdays: { ja: '曜日を1つ以上選んでください。', en: 'Choose at least one day of the week.' },
  timeRangeCount: (maxCount: number): Message => ({
    ja: `時間帯は1〜${maxCount}件にしてください。`,
    en: `Enter 1 to ${maxCount} time ranges.`,
  }),
  swappedCoordinates: (lat: number, lng: number): Message => ({
    ja: `緯度と経度が逆になっています。緯度を ${lng}、経度を ${lat} にしてください。`,
    en: `Latitude and longitude are swapped. The latitude should be ${lng} and the longitude ${lat}.`,
  }),
  outsideRegion: (lat: number, lng: number): Message => ({
    ja: `この位置（${lat}, ${lng}）は対象地域の範囲外です。`,
    en: `The position ${lat}, ${lng} is outside the region that the guide covers.`,
  }),
  unknownSpot: {
    ja: 'スポットが見つかりません。選び直してください。',
    en: 'This spot does not exist. Choose another.',
  },
};
