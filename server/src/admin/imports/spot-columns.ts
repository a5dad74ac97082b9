import Encoding from 'encoding-japanese';
import { SPOT_MESSAGES } from '../spots/messages.ts';
import { phoneSchema, websiteSchema, type SpotFields } from '../spots/schemas.ts';
import { foldText } from '../spreadsheets/cell-text.ts';
import type { StaffLanguage } from '../staff-language.ts';
import { formatClosures, parseClosures, replaceClosures } from './cells/closures-cell.ts';
import { formatOpeningHours, parseOpeningHours } from './cells/hours-cell.ts';
import { splitEntries } from './cells/list-cell.ts';
import { BOOLEAN_TERMS, GENRE_TERMS, parseBoolean, parseGenre } from './cells/terms.ts';
import { createCityColumn, createTextColumns, REQUIRED_OPTIONS, TEXT_COLUMN_WIDTH } from './columns.ts';
import { FORMAT_HINTS } from './messages.ts';
import { ADDRESS_TITLES } from './municipal-columns.ts';
import type { Column } from './layout.ts';

/** Accepts a decimal comma, which in degrees cannot be a thousands separator. */
function parseDegrees(text: string): number | undefined {
  const decimalText = foldText(text).replace(',', '.');
  return /^[+-]?\d{1,3}(\.\d+)?$/.test(decimalText) ? Number(decimalText) : undefined;
}

const NAME_COLUMNS: Column<SpotFields>[] = [
  ...createTextColumns<SpotFields>(
    { key: 'name', title: { ja: '名称', en: 'Name' }, aliases: ['名前', '施設名', 'スポット名'], isRequired: true },
    (spot) => spot.name,
  ),
  {
    key: 'nameKana',
    title: { ja: 'よみがな', en: 'Reading' },
    aliases: ['名称_カナ', 'ふりがな', 'フリガナ', 'よみ', '読み'],
    format: (spot) => spot.nameKana,
    parse: (text) => Encoding.toHiraganaCase(text.normalize('NFKC')),
  },
  {
    key: 'aliases',
    title: { ja: '別名', en: 'Aliases' },
    format: (spot) => spot.aliases.join('\n'),
    parse: splitEntries,
  },
];

const DEGREES_OPTIONS = { parse: parseDegrees, formatHint: FORMAT_HINTS.degrees, ...REQUIRED_OPTIONS };

const DESCRIPTION_COLUMNS: Column<SpotFields>[] = [
  { key: 'lat', title: { ja: '緯度', en: 'Latitude' }, format: (spot) => String(spot.lat), ...DEGREES_OPTIONS },
  {
    key: 'lng',
    title: { ja: '経度', en: 'Longitude' },
    aliases: ['lon'],
    format: (spot) => String(spot.lng),
    ...DEGREES_OPTIONS,
  },
  ...createTextColumns<SpotFields>(
    { key: 'addressText', title: { ja: '住所', en: 'Address' }, aliases: ADDRESS_TITLES },
    (spot) => spot.addressText,
  ),
  ...createTextColumns<SpotFields>(
    { key: 'sights', title: { ja: '見どころ', en: 'Sights' }, aliases: ['説明', '紹介文', '概要', 'Description'] },
    (spot) => spot.sights,
  ),
  ...createTextColumns<SpotFields>(
    { key: 'access', title: { ja: 'アクセス', en: 'Access' }, aliases: ['アクセス方法'] },
    (spot) => spot.access,
  ),
];

const ESSENTIALS_COLUMNS: Column<SpotFields>[] = [
  ...createTextColumns<SpotFields>(
    { key: 'hoursNote', title: { ja: '時間の補足', en: 'Hours note' }, aliases: ['利用可能日時特記事項'] },
    (spot) => spot.hoursNote,
  ),
  ...createTextColumns<SpotFields>(
    { key: 'feeText', title: { ja: '料金', en: 'Fee' }, aliases: ['料金(詳細)', '入場料'] },
    (spot) => spot.feeText,
  ),
  {
    key: 'phone',
    title: { ja: '電話番号', en: 'Phone' },
    aliases: ['連絡先電話番号', '電話', 'TEL'],
    format: (spot) => spot.phone,
    parse: (text) => phoneSchema.safeParse(text).data,
    formatHint: SPOT_MESSAGES.invalidPhone,
  },
  {
    key: 'website',
    title: { ja: 'ウェブサイト', en: 'Website' },
    aliases: ['URL', 'ホームページ'],
    format: (spot) => spot.website,
    parse: (text) => websiteSchema.safeParse(text).data,
    formatHint: SPOT_MESSAGES.invalidWebsite,
  },
];

/** `today` dates the news items of imported closures. */
export function createSpotColumns(language: StaffLanguage, today: string): Column<SpotFields>[] {
  return [
    ...NAME_COLUMNS,
    {
      key: 'genre',
      title: { ja: 'ジャンル', en: 'Genre' },
      aliases: ['分類', 'カテゴリ', 'カテゴリー', 'Category'],
      format: (spot) => GENRE_TERMS[spot.genre][language],
      parse: parseGenre,
      formatHint: FORMAT_HINTS.choice(Object.values(GENRE_TERMS)),
    },
    createCityColumn(language),
    ...DESCRIPTION_COLUMNS,
    {
      key: 'openingHours',
      title: { ja: '営業時間', en: 'Opening hours' },
      format: (spot) => formatOpeningHours(spot.openingHours, language),
      parse: parseOpeningHours,
      formatHint: FORMAT_HINTS.openingHours,
      width: TEXT_COLUMN_WIDTH,
    },
    ...ESSENTIALS_COLUMNS,
    {
      key: 'news',
      title: { ja: '臨時休業', en: 'Closures' },
      format: (spot) => formatClosures(spot.news, language),
      parse: (text, spot) => {
        const closures = parseClosures(text);
        return closures && replaceClosures(spot?.news ?? [], closures, today);
      },
      formatHint: FORMAT_HINTS.closures,
      width: TEXT_COLUMN_WIDTH,
    },
    {
      key: 'localPick',
      title: { ja: '地元のおすすめ', en: 'Local pick' },
      format: (spot) => BOOLEAN_TERMS[spot.localPick ? 'true' : 'false'][language],
      parse: parseBoolean,
      formatHint: FORMAT_HINTS.choice(Object.values(BOOLEAN_TERMS)),
    },
  ];
}
