import type { OpeningRule } from '../../../catalog/schemas.ts';
import { openingHoursSchema } from '../../spots/schemas.ts';
import { foldText } from '../../spreadsheets/cell-text.ts';
import type { StaffLanguage } from '../../staff-language.ts';
import { parseEvery, splitEntries } from './list-cell.ts';
import { formatWeekdays, parseWeekdays } from './weekdays-cell.ts';

const HOURS_PER_DAY = 24;
/** Japanese signs write 2:00 at night as 26:00, up to 30:00. */
const MAX_CLOSING_HOUR = 30;

const SEASON_PATTERN = /^(\d{1,2})[/月](\d{1,2})日?\s*[~-]\s*(\d{1,2})[/月](\d{1,2})(?:(?<=月\d+)日)?/;
const TIME_PATTERN = /^(\d{1,2})(?::(\d{2})(?::00)?|時(?:(\d{1,2})分)?)$/;

type TimeRange = OpeningRule['timeRanges'][number];

function padNumber(value: number | string = 0): string {
  return String(value).padStart(2, '0');
}

function formatMonthDay(monthDay: string): string {
  return monthDay.split('-').map(Number).join('/');
}

function formatRule({ season, weekdays, timeRanges }: OpeningRule, language: StaffLanguage): string {
  const seasonText = season ? `${formatMonthDay(season.start)}-${formatMonthDay(season.end)} ` : '';
  const timeTexts = timeRanges.map(
    ({ opensAt, closesAt }) => `${opensAt}-${closesAt === '00:00' ? '24:00' : closesAt}`,
  );
  return `${seasonText}${formatWeekdays(weekdays, language)} ${timeTexts.join(', ')}`;
}

/** Returns one line a rule, such as `4/1-9/30 月火水 09:00-12:00, 13:00-17:00`. */
export function formatOpeningHours(rules: OpeningRule[], language: StaffLanguage): string {
  return rules.map((rule) => formatRule(rule, language)).join('\n');
}

function parseTime(text: string, maxHour: number): string | undefined {
  const [, hour, colonMinute, kanjiMinute] = TIME_PATTERN.exec(text) ?? [];
  if (hour === undefined || Number(hour) > maxHour) return undefined;
  return `${padNumber(Number(hour) % HOURS_PER_DAY)}:${padNumber(colonMinute ?? kanjiMinute)}`;
}

function parseTimeRange(text: string): TimeRange | undefined {
  const [, openingText = '', closingText = ''] = /^(.+)-翌?(.+)$/.exec(text) ?? [];
  const opensAt = parseTime(openingText, HOURS_PER_DAY - 1);
  const closesAt = parseTime(closingText, MAX_CLOSING_HOUR);
  return opensAt && closesAt ? { opensAt, closesAt } : undefined;
}

function parseTimeRanges(text: string): TimeRange[] | undefined {
  const rangeTexts = text
    .replace(/24\s*(時間(営業)?|hours)/, '0:00-24:00')
    .replace(/ ?[~-] ?/g, '-')
    .split(/[\s,、/]+/);
  return parseEvery(rangeTexts.filter(Boolean), parseTimeRange);
}

function parseSeason(text: string): OpeningRule['season'] {
  const numbers = SEASON_PATTERN.exec(text)?.slice(1).map(padNumber);
  return numbers ? { start: numbers.slice(0, 2).join('-'), end: numbers.slice(2).join('-') } : null;
}

function parseRule(text: string): OpeningRule | undefined {
  const [, weekdaysText = '', timeRangesText = ''] = /^(\D*)(.*)$/s.exec(text.replace(SEASON_PATTERN, '')) ?? [];
  const weekdays = parseWeekdays(weekdaysText);
  const timeRanges = parseTimeRanges(timeRangesText);
  return weekdays && timeRanges && { weekdays, season: parseSeason(text), timeRanges };
}

/** The inverse of formatOpeningHours. Times without weekdays are unreadable, since the closing days are unknown. */
export function parseOpeningHours(text: string): OpeningRule[] | undefined {
  const rules = parseEvery(splitEntries(foldText(text)), parseRule);
  return rules && openingHoursSchema.safeParse(rules).data;
}
