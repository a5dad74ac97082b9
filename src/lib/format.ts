import { memoize } from '@/lib/memoize';
import type { Language } from '@/services/api-types';

/** Constructing an Intl formatter is slow on Hermes, so each is constructed once per language. */
function defineDateFormat(options: Intl.DateTimeFormatOptions): (language: Language) => Intl.DateTimeFormat {
  return memoize((language: Language) => new Intl.DateTimeFormat(language, options));
}

/** Calendar dates parse as midnight UTC and are formatted in UTC, so the device's time zone never shifts them. */
const DATE_FORMATS = {
  month: defineDateFormat({ timeZone: 'UTC', month: 'short' }),
  weekday: defineDateFormat({ timeZone: 'UTC', weekday: 'short' }),
  monthDay: defineDateFormat({ timeZone: 'UTC', month: 'short', day: 'numeric' }),
  yearMonth: defineDateFormat({ timeZone: 'UTC', year: 'numeric', month: 'long' }),
  yearMonthDay: defineDateFormat({ timeZone: 'UTC', year: 'numeric', month: 'short', day: 'numeric' }),
  full: defineDateFormat({ timeZone: 'UTC', year: 'numeric', month: 'long', day: 'numeric', weekday: 'long' }),
};

const TIME_OPTIONS: Intl.DateTimeFormatOptions = { hour: 'numeric', minute: '2-digit' };
const getTimeFormat = defineDateFormat(TIME_OPTIONS);
const getDateTimeFormat = defineDateFormat({ month: 'short', day: 'numeric', ...TIME_OPTIONS });
const getNumberFormat = memoize((language: Language) => new Intl.NumberFormat(language));

/** Formats a `YYYY-MM-DD` date or a `YYYY-MM` month. */
export function formatDate(date: string, style: keyof typeof DATE_FORMATS, language: Language): string {
  return DATE_FORMATS[style](language).format(new Date(date));
}

/** Formats an instant on the device's clock: the time alone if it falls on the same day as `now`. */
export function formatTimestamp(epochMs: number, language: Language, now: Date = new Date()): string {
  const isToday = new Date(epochMs).toDateString() === now.toDateString();
  return (isToday ? getTimeFormat : getDateTimeFormat)(language).format(epochMs);
}

export function formatCount(count: number, language: Language): string {
  return getNumberFormat(language).format(count);
}

/** Formats to 10 m below 1 km, to 0.1 km below 10 km, and to 1 km beyond. */
export function formatDistance(distanceMeters: number): string {
  if (distanceMeters < 995) return `${Math.round(distanceMeters / 10) * 10} m`;
  if (distanceMeters < 9950) return `${(distanceMeters / 1000).toFixed(1)} km`;
  return `${Math.round(distanceMeters / 1000)} km`;
}
