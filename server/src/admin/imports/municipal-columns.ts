// The columns of both generations of the national open-data formats 観光施設一覧 and イベント一覧 that need conversion.
import type { City } from '../../common/taxonomy.ts';
import { websiteSchema, type SpotFields } from '../spots/schemas.ts';
import { foldText } from '../spreadsheets/cell-text.ts';
import { parseOpeningHours } from './cells/hours-cell.ts';
import { parseCity } from './cells/terms.ts';
import type { Cells, ColumnHeading } from './layout.ts';

export const ADDRESS_TITLES = ['所在地', '所在地_連結表記'];

const COMMON_SOURCE_COLUMNS: ColumnHeading[] = [
  { key: 'publisher', title: { ja: '市区町村名', en: 'Municipality' }, aliases: ['地方公共団体名'] },
  { key: 'startTime', title: { ja: '開始時間', en: 'Start time' } },
  { key: 'endTime', title: { ja: '終了時間', en: 'End time' } },
];

export const SPOT_SOURCE_COLUMNS: ColumnHeading[] = [
  ...COMMON_SOURCE_COLUMNS,
  { key: 'openWeekdays', title: { ja: '利用可能曜日', en: 'Open days' }, aliases: ['営業日'] },
  { key: 'building', title: { ja: '方書', en: 'Building' }, aliases: ['建物名', '建物名等(方書)'] },
  { key: 'baseFee', title: { ja: '料金（基本）', en: 'Base fee' } },
];

export const EVENT_SOURCE_COLUMNS: ColumnHeading[] = [
  ...COMMON_SOURCE_COLUMNS,
  { key: 'address', title: { ja: '住所', en: 'Address' }, aliases: ADDRESS_TITLES },
  { key: 'venueName', title: { ja: '場所名称', en: 'Venue name' }, aliases: ['会場', '場所', '開催場所', 'Venue'] },
  { key: 'organizer', title: { ja: '主催者', en: 'Organizer' }, aliases: ['主催'] },
  { key: 'url', title: { ja: 'URL', en: 'URL' } },
];

/** For a row without a city cell. The publisher comes last, since a city may list its neighbours' spots. */
export function inferCity(address = '', publisher = ''): City | undefined {
  return parseCity(address) ?? parseCity(publisher);
}

function joinTexts(texts: (string | undefined)[], separator: string): string {
  return texts.filter(Boolean).join(separator);
}

function formatTimes({ startTime = '', endTime = '' }: Cells): string {
  return startTime || endTime ? `${startTime}～${endTime}` : '';
}

/** Returns the source note of a new event, which keeps the details that have no field of their own. */
export function formatEventNote(cells: Cells): string {
  const details = { 会場: cells.venueName, 時間: formatTimes(cells), 主催: cells.organizer };
  const lines = Object.entries(details).map(([label, text]) => text && `${label}：${text}`);
  return joinTexts([...lines, websiteSchema.safeParse(cells.url).data], '\n');
}

/**
 * Weekdays and both times become opening hours, unless the note gives other times for some days or seasons. Anything
 * less certain stays text in the note, because the app would show a guess as "Open".
 */
function getHoursCells(cells: Cells, storedNote = ''): Cells {
  const { openWeekdays, startTime, endTime, 'hoursNote.ja': note = '' } = cells;
  const hoursText = joinTexts([openWeekdays, formatTimes(cells)], ' ');
  if (cells.openingHours || !hoursText) return {};
  const hasOtherTimes = /\d(時|分|時半|:\d\d)\s*(~|-|から)/.test(foldText(note));
  const isUnambiguous = !hasOtherTimes && startTime !== endTime && parseOpeningHours(hoursText) !== undefined;
  if (isUnambiguous) return { openingHours: hoursText };
  return storedNote && !note ? {} : { 'hoursNote.ja': joinTexts([hoursText, note], '\n') };
}

/** Hours that are not rules, such as times without days, become the note of a spot that has no other hours or note. */
function getUnparsedHoursCells(cells: Cells, storedSpot?: SpotFields): Cells {
  const { openingHours: text = '', 'hoursNote.ja': note } = cells;
  const hasOtherNote = [note, storedSpot?.hoursNote.ja].some((otherText) => otherText && otherText !== text);
  if (!text || hasOtherNote || storedSpot?.openingHours.length || parseOpeningHours(text)) return {};
  return { openingHours: '', 'hoursNote.ja': text };
}

function formatBaseFee(text = ''): string {
  const digits = foldText(text).replace(/[\s,¥\\円]/g, '');
  if (!/^\d+(\.0)?$/.test(digits)) return text;
  return Number(digits) === 0 ? '無料' : `${Number(digits).toLocaleString('ja')}円`;
}

export function completeSpotCells(cells: Cells, storedSpot?: SpotFields): Cells {
  const address = cells['addressText.ja'];
  return {
    ...cells,
    ...getHoursCells(cells, storedSpot?.hoursNote.ja),
    ...getUnparsedHoursCells(cells, storedSpot),
    'addressText.ja': address && joinTexts([address, cells.building], ' '),
    'feeText.ja': cells['feeText.ja'] || (storedSpot?.feeText.ja ? '' : formatBaseFee(cells.baseFee)),
  };
}
