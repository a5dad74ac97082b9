import { addDays } from '../../../common/japan-date.ts';
import { dateSchema } from '../../../common/schemas.ts';
import { foldText } from '../../spreadsheets/cell-text.ts';

/** The Gregorian year before the first year of each era. */
const ERA_YEAR_OFFSETS: Record<string, number> = { 令和: 2018, r: 2018, 平成: 1988, h: 1988 };

const EXCEL_EPOCH = '1899-12-30';
/** 2000-01-01 to 2099-12-31. A number outside this range is unlikely to be meant as a date. */
const SERIAL_NUMBER_RANGE = { min: 36_526, max: 73_050 };

const ERA_YEAR_PATTERN = /^(令和|平成|r|h)\.?(\d{1,2}|元)(?=\D)/;
const WEEKDAY_PATTERN = /\([月火水木金土日祝曜・]+\)|[月火水木金土日]曜日?/;
/** A time in Japan. Any other zone could mean another date there, so it does not match. */
const TIME_SUFFIX_PATTERN = /[\st]\d{1,2}:\d{2}(:\d{2}(\.\d+)?)?(\+09:?00)?$|t00:00:00(\.0+)?z$/;
const DATE_PATTERNS = [/^(\d{4})[/.年-](\d{1,2})[/.月-](\d{1,2})日?$/, /^(20\d{2})(\d{2})(\d{2})$/];

function convertEraYear(_match: string, era: string, eraYear: string): string {
  return String((ERA_YEAR_OFFSETS[era] ?? 0) + (eraYear === '元' ? 1 : Number(eraYear)));
}

/** Returns text as YYYY-MM-DD, or undefined unless it is one existing date that starts with its year. */
export function parseDate(text: string): string | undefined {
  const dateText = foldText(text)
    .replace(WEEKDAY_PATTERN, '')
    .replace(TIME_SUFFIX_PATTERN, '')
    .replace(/\s/g, '')
    .replace(ERA_YEAR_PATTERN, convertEraYear);

  // A workbook yields the serial number when the cell has the General format or an era format.
  const serialNumber = Math.floor(Number(dateText));
  if (serialNumber >= SERIAL_NUMBER_RANGE.min && serialNumber <= SERIAL_NUMBER_RANGE.max) {
    return addDays(EXCEL_EPOCH, serialNumber);
  }

  const parts = DATE_PATTERNS.flatMap((pattern) => pattern.exec(dateText)?.slice(1) ?? []);
  return dateSchema.safeParse(parts.map((part) => part.padStart(2, '0')).join('-')).data;
}
