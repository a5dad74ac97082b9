import type { OpeningRule } from '../catalog/schemas.ts';
import { addDays } from '../common/japan-date.ts';
import type { Language } from '../common/taxonomy.ts';
import type { PageContext } from './page-context.ts';

const DAYS_PER_WEEK = 7;
// Intl formats only complete dates, so weekdays and seasons borrow these.
const REFERENCE_SUNDAY = '2024-01-07';
const REFERENCE_LEAP_YEAR = '2024';

/** Formats a YYYY-MM-DD date, regardless of the server's time zone. */
export function formatDate(
  date: string,
  language: Language,
  options: Intl.DateTimeFormatOptions = { dateStyle: 'long' },
): string {
  return new Date(date).toLocaleDateString(language, { ...options, timeZone: 'UTC' });
}

/** A null endDate gives an open-ended range. */
export function formatDateRange(startDate: string, endDate: string | null, language: Language): string {
  const start = formatDate(startDate, language);
  if (endDate === startDate) return start;
  return endDate === null ? `${start} –` : `${start} – ${formatDate(endDate, language)}`;
}

export function formatQuantity(value: number, unit: 'kilometer' | 'minute', language: Language): string {
  return value.toLocaleString(language, { style: 'unit', unit, maximumFractionDigits: 1 });
}

function formatWeekdays({ language, translations }: PageContext, weekdays: number[]): string {
  if (weekdays.length === DAYS_PER_WEEK) return translations.everyDay;
  const names = weekdays.map((weekday) =>
    formatDate(addDays(REFERENCE_SUNDAY, weekday), language, { weekday: 'short' }),
  );
  return new Intl.ListFormat(language, { style: 'narrow' }).format(names);
}

function formatMonthDay(monthDay: string, language: Language): string {
  return formatDate(`${REFERENCE_LEAP_YEAR}-${monthDay}`, language, { month: 'short', day: 'numeric' });
}

export function formatOpeningRule(page: PageContext, { weekdays, season, timeRanges }: OpeningRule): string {
  const { language, translations } = page;
  const hours = timeRanges.map(({ opensAt, closesAt }) =>
    opensAt === closesAt ? translations.allDay : `${opensAt}–${closesAt}`,
  );
  const schedule = `${formatWeekdays(page, weekdays)} · ${hours.join(', ')}`;
  if (!season) return schedule;
  return `${formatMonthDay(season.start, language)} – ${formatMonthDay(season.end, language)}: ${schedule}`;
}
