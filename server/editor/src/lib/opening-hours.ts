import { isEqual } from 'es-toolkit';

import type { Language, OpeningRule } from '../api/api-types';
import { VISITOR_LABELS } from '../i18n/visitor-labels';

/** Monday first, as on a Japanese sign. 0 is Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];
export const ALL_DAY_RANGE = { opensAt: '00:00', closesAt: '00:00' };
export const DEFAULT_RANGE = { opensAt: '09:00', closesAt: '17:00' };

const LEAP_YEAR = 2024;
const FIRST_SUNDAY_OF_JANUARY = 7;

/** Returns a rule for the weekdays that `rules` leave out, or for every day when they leave out none. */
export function createOpeningRule(rules: OpeningRule[]): OpeningRule {
  const unusedWeekdays = WEEKDAYS.filter((weekday) => !rules.some((rule) => rule.weekdays.includes(weekday)));
  const weekdays = unusedWeekdays.length > 0 ? unusedWeekdays : WEEKDAYS;
  return { weekdays: weekdays.toSorted(), season: null, timeRanges: [DEFAULT_RANGE] };
}

export function formatWeekday(weekday: number, language: Language): string {
  return new Date(LEAP_YEAR, 0, FIRST_SUNDAY_OF_JANUARY + weekday).toLocaleDateString(language, { weekday: 'short' });
}

/** Formats an `MM-DD` string as `M/D`. */
function formatMonthDay(monthDay: string): string {
  return monthDay.split('-').map(Number).join('/');
}

/** Formats `month` (1 to 12). */
export function formatMonth(month: number, language: Language): string {
  return new Date(LEAP_YEAR, month - 1).toLocaleDateString(language, { month: 'short' });
}

/** Returns the number of days that `month` (1 to 12) can have. */
export function getDayCount(month: number): number {
  return new Date(LEAP_YEAR, month, 0).getDate();
}

/** Returns `MM-DD`, with `day` clamped to the length of `month`. */
export function createMonthDay(month: number, day: number): string {
  return [month, Math.min(day, getDayCount(month))].map((part) => String(part).padStart(2, '0')).join('-');
}

export function isOpenAllDay({ timeRanges }: OpeningRule): boolean {
  return isEqual(timeRanges, [ALL_DAY_RANGE]);
}

export function formatOpeningRule(rule: OpeningRule, language: Language): string {
  const labels = VISITOR_LABELS[language];
  const weekdays = WEEKDAYS.filter((weekday) => rule.weekdays.includes(weekday));
  const days =
    weekdays.length === WEEKDAYS.length
      ? labels.everyDay
      : weekdays.map((weekday) => formatWeekday(weekday, language)).join(labels.listSeparator);
  const times = isOpenAllDay(rule)
    ? labels.allDay
    : rule.timeRanges.map(({ opensAt, closesAt }) => `${opensAt}–${closesAt}`).join(', ');
  const season = rule.season ? ` (${formatMonthDay(rule.season.start)}–${formatMonthDay(rule.season.end)})` : '';
  return `${days} ${times}${season}`;
}
