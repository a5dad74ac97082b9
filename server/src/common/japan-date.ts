const MS_PER_HOUR = 60 * 60 * 1000;
const MS_PER_DAY = 24 * MS_PER_HOUR;
// Japan has no daylight saving time.
const JAPAN_UTC_OFFSET_MS = 9 * MS_PER_HOUR;

function formatUtcDate(epochMs: number): string {
  return new Date(epochMs).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

/** Returns the calendar date in Japan at instant, as YYYY-MM-DD. */
export function getJapanDate(instant: Date): string {
  return formatUtcDate(instant.getTime() + JAPAN_UTC_OFFSET_MS);
}

/** Returns the YYYY-MM-DD date that is dayCount days after date; dayCount may be negative. */
export function addDays(date: string, dayCount: number): string {
  return formatUtcDate(Date.parse(date) + dayCount * MS_PER_DAY);
}
