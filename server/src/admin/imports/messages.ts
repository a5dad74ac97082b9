import { truncate } from 'es-toolkit/compat';
import type { StaffText } from '../staff-language.ts';

const MAX_QUOTED_LENGTH = 40;

export const ROW_MESSAGES = {
  missingValue: (isColumnPresent: boolean): StaffText =>
    isColumnPresent
      ? { ja: '空欄です。入力してください。', en: 'This is empty, but a value is required.' }
      : {
          ja: 'この項目の列がありません。「列の対応」で選ぶか、ファイルに列を追加してください。',
          en: 'No column has this required field. Choose one under "Match columns", or add it to the file.',
        },
  unreadableCell: (text: string, formatHint: StaffText = { ja: '', en: '' }): StaffText => {
    const quotedText = truncate(text, { length: MAX_QUOTED_LENGTH, omission: '…' });
    return {
      ja: `「${quotedText}」は取り込めません。${formatHint.ja}`,
      en: `"${quotedText}" cannot be imported. ${formatHint.en}`,
    };
  },
  lostCharacters: {
    ja: 'Shift_JISで保存されたため、文字が「?」に置き換わっています。このセルは取り込まず、登録済みの文章を残します。「Excel ブック」または「CSV UTF-8」で保存してください。',
    en: 'Saving as Shift_JIS replaced characters with "?". This cell is skipped and the stored text is kept. Save as "Excel Workbook" or "CSV UTF-8" instead.',
  },
  missingCity: {
    ja: '対象地域の範囲外か、市名がありません。エリアか住所に、5市のいずれかを入力してください。',
    en: 'The row is outside the region, or names no city. Enter one of the five cities as its area or in its address.',
  },
  surplusCells: {
    ja: '見出しよりも列が多く、値がずれている可能性があります。カンマを含む値は引用符（"）で囲んでください。',
    en: 'This row has more cells than the header, so its values may be shifted. Put quotation marks around values that contain commas.',
  },
  ambiguousMatch: (matchCount: number): StaffText => ({
    ja: `登録済みの${matchCount}件と一致するため、どれを更新するか決められません。書き出したファイル（id列つき）を使ってください。`,
    en: `This row matches ${matchCount} items, so it is unclear which to update. Use an exported file, which has the id column.`,
  }),
  duplicateRow: (rowNumber: number): StaffText => ({
    ja: `${rowNumber}行目と同じ項目です。どちらかの行を削除してください。行をコピーして追加した場合は、idを空欄にしてください。`,
    en: `This is the same item as row ${rowNumber}. Delete one of the rows, or clear the id if you copied that row to add an item.`,
  }),
  retiredItem: {
    ja: 'この項目は掲載を終了しています。更新するには、先に復元してください。',
    en: 'This item is retired. Restore it before updating it.',
  },
  revertedEdit: {
    ja: 'このファイルより新しい変更があり、取り込むと元に戻ってしまいます。このセルを空欄にすると、新しい変更を残したまま、ほかのセルを取り込めます。',
    en: 'This would revert an edit that is newer than the file. Clear this cell to keep that edit and import the rest of the row.',
  },
};

export const FORMAT_HINTS = {
  date: {
    ja: '「2027/4/1」のように、年から始まる日付を1つ入力してください。',
    en: 'Enter one date that starts with its year, such as 2027/4/1.',
  },
  degrees: { ja: '「35.47514」のような小数で入力してください。', en: 'Enter decimal degrees, such as 35.47514.' },
  city: {
    ja: '対象地域の範囲外です。出雲市・松江市・安来市・米子市・境港市のいずれかを入力してください。',
    en: 'It is outside the region. Enter Izumo, Matsue, Yasugi, Yonago or Sakaiminato.',
  },
  choice: (labels: StaffText[]): StaffText => ({
    ja: `次のいずれかを入力してください：${labels.map((label) => label.ja).join('、')}`,
    en: `Enter one of these: ${labels.map((label) => label.en).join(', ')}.`,
  }),
  openingHours: {
    ja: '「毎日 9:00-17:00」「4/1-9/30 月-金 9:00-18:00」のように、曜日と時間を入力してください。文章は「時間の補足」に入れてください。',
    en: 'Enter days and times, such as "Daily 9:00-17:00" or "4/1-9/30 Mon-Fri 9:00-18:00". Other text belongs in the hours note.',
  },
  closures: {
    ja: '「2027/8/1～2027/8/3 悪天候」のように、期間と理由（悪天候、点検・工事、休業日）を入力してください。',
    en: 'Enter dates and a reason (Weather, Maintenance or Holiday), such as "2027/8/1~2027/8/3 Weather".',
  },
  venue: {
    ja: '登録済みのスポットの名称（同じ名称が複数ある場合はid）を入力してください。',
    en: 'Enter the Japanese name of an existing spot, or its id if several spots have that name.',
  },
};
