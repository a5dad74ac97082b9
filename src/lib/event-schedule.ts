import { formatDate } from '@/lib/format';
import { addDays, isSameYear } from '@/lib/japan-date';
import type { City, GuideEvent, Language } from '@/services/api-types';

// Dates are `YYYY-MM-DD` and months are `YYYY-MM`, both in Japan, so they compare as strings.

type EventDates = Pick<GuideEvent, 'startDate' | 'endDate'>;

export type EventFilter = { city: City | null; month: string | null };

export type EventSection = { month: string; events: GuideEvent[] };

const FILTER_MONTH_COUNT = 24;
const DAYS_PER_WEEK = 7;

function getMonth(date: string): string {
  return date.slice(0, 'YYYY-MM'.length);
}

function getNextMonth(month: string): string {
  return getMonth(addDays(`${month}-01`, 31));
}

function overlapsMonth({ startDate, endDate }: EventDates, month: string): boolean {
  return getMonth(startDate) <= month && month <= getMonth(endDate);
}

export function isEventOngoing({ startDate, endDate }: EventDates, today: string): boolean {
  return startDate <= today && today <= endDate;
}

export function hasEventEnded({ endDate }: EventDates, today: string): boolean {
  return endDate < today;
}

/** Returns the ongoing and upcoming events, sorted by start date and then by end date. */
export function getCurrentEvents(events: readonly GuideEvent[], today: string): GuideEvent[] {
  const getSortKey = ({ startDate, endDate, id }: GuideEvent): string => `${startDate} ${endDate} ${id}`;
  return events
    .filter((event) => !hasEventEnded(event, today))
    .sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
}

/** Returns the current events that take place within the seven days that begin with `today`. */
export function getWeekEvents(currentEvents: readonly GuideEvent[], today: string): GuideEvent[] {
  const nextWeekDate = addDays(today, DAYS_PER_WEEK);
  return currentEvents.filter(({ startDate }) => startDate < nextWeekDate);
}

/** Returns the months of the next two years, from this one, that some event overlaps. */
export function getEventMonths(currentEvents: readonly GuideEvent[], today: string): string[] {
  const months: string[] = [];
  for (let month = getMonth(today); months.length < FILTER_MONTH_COUNT; month = getNextMonth(month)) {
    months.push(month);
  }
  return months.filter((month) => currentEvents.some((event) => overlapsMonth(event, month)));
}

/**
 * Groups the events that match `filter`. The month filter matches every month that an event overlaps.
 * Without it, each event appears once, under the month of its first remaining day.
 */
export function getEventSections(
  currentEvents: readonly GuideEvent[],
  { city, month }: EventFilter,
  today: string,
): EventSection[] {
  const events = currentEvents.filter(
    (event) => (city === null || event.city === city) && (month === null || overlapsMonth(event, month)),
  );
  const getSectionMonth = ({ startDate }: GuideEvent): string =>
    month ?? getMonth(startDate < today ? today : startDate);

  return [...new Set(events.map(getSectionMonth))].map((sectionMonth) => ({
    month: sectionMonth,
    events: events.filter((event) => getSectionMonth(event) === sectionMonth),
  }));
}

/** Formats both dates. They include the year when either falls outside the year of `today`. */
export function formatEventDates(
  { startDate, endDate }: EventDates,
  today: string,
  language: Language,
): { start: string; end: string } {
  const style = isSameYear(startDate, today) && isSameYear(endDate, today) ? 'monthDay' : 'yearMonthDay';
  return { start: formatDate(startDate, style, language), end: formatDate(endDate, style, language) };
}
