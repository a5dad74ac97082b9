// The columns of both generations of the national open-data formats 観光施設一覧 and イベント一覧 that need conversion.
import type { City } from '../../common/taxonomy.ts';
import { foldText } from '../spreadsheets/cell-text.ts';
import { parseOpeningHours } from './cells/hours-cell.ts';
import { parseCity } from './cells/terms.ts';
import type { Cells, ColumnHeading } from './sheet.ts';

export const ADDRESS_TITLES = ['所在地', '所在地_連結表記'];

export const PUBLISHER_COLUMN: ColumnHeading = {
  key: 'publisher',
  title: { ja: '市区町村名', en: 'Municipality' },
  aliases: ['地方公共団体名'],
};

export const SPOT_SOURCE_COLUMNS: ColumnHeading[] = [
  PUBLISHER_COLUMN,
  { key: 'building', title: { ja: '方書', en: 'Building' }, aliases: ['建物名', '建物名等(方書)'] },
  { key: 'openWeekdays', title: { ja: '利用可能曜日', en: 'Open days' }, aliases: ['営業日'] },
  { key: 'openingTime', title: { ja: '開始時間', en: 'Opening time' } },
  { key: 'closingTime', title: { ja: '終了時間', en: 'Closing time' } },
  { key: 'baseFee', title: { ja: '料金（基本）', en: 'Base fee' } },
];

/** Returns the city of a row that has no city cell. The publisher comes last, since a city may list its neighbours' spots. */
export function inferCity(address = '', publisher = ''): City | undefined {
  return parseCity(address) ?? parseCity(publisher);
}

function joinTexts(texts: (string | undefined)[], separator: string): string {
  return texts.filter(Boolean).join(separator);
}

/**
 * Weekdays and both times become opening hours, unless the note gives other times for some days or seasons. Anything
 * less certain stays text in the note, because the app would show a guess as "Open".
 */
function getHoursCells(cells: Cells): Cells {
  const { openWeekdays, openingTime, closingTime, 'hoursNote.ja': note = '' } = cells;
  const timesText = openingTime || closingTime ? `${openingTime ?? ''}～${closingTime ?? ''}` : '';
  const hoursText = joinTexts([openWeekdays, timesText], ' ');
  if (cells.openingHours || !hoursText) return {};
  const hasOtherTimes = /\d(時|分|時半|:\d\d)\s*(~|-|から)/.test(foldText(note));
  const isUnambiguous = !hasOtherTimes && openingTime !== closingTime && parseOpeningHours(hoursText) !== undefined;
  return isUnambiguous ? { openingHours: hoursText } : { 'hoursNote.ja': joinTexts([hoursText, note], '\n') };
}

function formatBaseFee(text = ''): string {
  const digits = foldText(text).replace(/[,¥\\円]/g, '');
  if (!/^\d+$/.test(digits)) return text;
  return Number(digits) === 0 ? '無料' : `${Number(digits).toLocaleString('ja')}円`;
}

export function completeSpotCells(cells: Cells): Cells {
  const address = cells['addressText.ja'];
  return {
    ...cells,
    ...getHoursCells(cells),
    'addressText.ja': address && joinTexts([address, cells.building], ' '),
    'feeText.ja': cells['feeText.ja'] || formatBaseFee(cells.baseFee),
  };
}
