import { getHolidaysOf } from 'japanese-holidays';

import { addDays, getWeekday, type JapanTime } from '@/lib/japan-date';
import { memoize } from '@/lib/memoize';
import type { OpeningRule } from '@/services/api-types';

type TimeRange = OpeningRule['timeRanges'][number];

type OpeningStatus =
  | { isOpen: true; kind: 'openAllDay' }
  | { isOpen: true; kind: 'openUntil'; time: string }
  | { isOpen: false; kind: 'opensAt'; time: string }
  | { isOpen: false; kind: 'closedNow' | 'closedToday' };

/** Minutes from today's midnight; negative for yesterday. `end` is exclusive. */
type Interval = { start: number; end: number };

const MINUTES_PER_DAY = 1440;

export const DAYS_OF_WEEK = [0, 1, 2, 3, 4, 5, 6];

// The Open now filter evaluates every spot for the same two dates.
const getCachedWeekday = memoize(getWeekday);
const getPreviousDate = memoize((date: string) => addDays(date, -1));

const isNationalHoliday = memoize((date: string) => {
  const [year = 0, month, day] = date.split('-').map(Number);
  return getHolidaysOf(year).some((holiday) => holiday.month === month && holiday.date === day);
});

function parseMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Formats as on Japanese signs: 9:00, and 24:00 for closing at midnight. */
function formatMinutes(minutes: number): string {
  const minuteOfDay = minutes > MINUTES_PER_DAY ? minutes - MINUTES_PER_DAY : minutes;
  return `${Math.floor(minuteOfDay / 60)}:${String(minuteOfDay % 60).padStart(2, '0')}`;
}

function createInterval({ opensAt, closesAt }: TimeRange, dayOffset: number): Interval {
  const startOfDay = dayOffset * MINUTES_PER_DAY;
  const overnightMinutes = closesAt <= opensAt ? MINUTES_PER_DAY : 0;
  return {
    start: startOfDay + parseMinuteOfDay(opensAt),
    end: startOfDay + parseMinuteOfDay(closesAt) + overnightMinutes,
  };
}

export function formatTimeRange(timeRange: TimeRange): string {
  const { start, end } = createInterval(timeRange, 0);
  return `${formatMinutes(start)}–${formatMinutes(end)}`;
}

function isInSeason({ season }: OpeningRule, date: string): boolean {
  if (!season) return false;
  const monthDay = date.slice(5);
  return season.start <= season.end
    ? season.start <= monthDay && monthDay <= season.end
    : season.start <= monthDay || monthDay <= season.end;
}

/** Returns a weekday's ranges in the season of `date`. Rules for that season replace the year-round rules. */
export function getTimeRanges(rules: readonly OpeningRule[], date: string, weekday: number): TimeRange[] {
  const seasonalRules = rules.filter((rule) => isInSeason(rule, date));
  const applicableRules = seasonalRules.length > 0 ? seasonalRules : rules.filter((rule) => !rule.season);
  return applicableRules.filter((rule) => rule.weekdays.includes(weekday)).flatMap((rule) => rule.timeRanges);
}

function getIntervals(rules: readonly OpeningRule[], date: string, dayOffset: number): Interval[] {
  return getTimeRanges(rules, date, getCachedWeekday(date)).map((range) => createInterval(range, dayOffset));
}

/** Returns null when the hours are unknown. */
export function getOpeningStatus(
  rules: readonly OpeningRule[],
  { date, minuteOfDay }: JapanTime,
): OpeningStatus | null {
  if (rules.length === 0) return null;

  const todayIntervals = getIntervals(rules, date, 0);
  if (todayIntervals.some(({ start, end }) => start === 0 && end === MINUTES_PER_DAY))
    return { isOpen: true, kind: 'openAllDay' };

  const intervals = [...getIntervals(rules, getPreviousDate(date), -1), ...todayIntervals];
  intervals.sort((first, second) => first.start - second.start);

  // Adjacent and overlapping intervals extend one another.
  let closingMinute = minuteOfDay;
  for (const { start, end } of intervals) {
    if (start <= closingMinute && closingMinute < end) closingMinute = end;
  }
  if (closingMinute > minuteOfDay) return { isOpen: true, kind: 'openUntil', time: formatMinutes(closingMinute) };

  const nextInterval = intervals.find(({ start }) => start > minuteOfDay);
  if (nextInterval) return { isOpen: false, kind: 'opensAt', time: formatMinutes(nextInterval.start) };
  return { isOpen: false, kind: todayIntervals.length > 0 ? 'closedNow' : 'closedToday' };
}

/** Facilities with a weekly closing day often open on a national holiday and close on the day after instead. */
export function isAffectedByHoliday(rules: readonly OpeningRule[], date: string): boolean {
  if (!isNationalHoliday(date) && !isNationalHoliday(getPreviousDate(date))) return false;
  const openDayCount = DAYS_OF_WEEK.filter((weekday) => getTimeRanges(rules, date, weekday).length > 0).length;
  return openDayCount > 0 && openDayCount < DAYS_OF_WEEK.length;
}
