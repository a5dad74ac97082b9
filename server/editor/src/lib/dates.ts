import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';

import { getJapanDate } from '../../../src/common/japan-date';

dayjs.extend(utc);
dayjs.extend(timezone);

const JAPAN_TIME_ZONE = 'Asia/Tokyo';
const ISO_DATE_FORMAT = 'YYYY-MM-DD';
const TYPED_DATE_PATTERN = /^(\d{4})[-/.年・](\d{1,2})[-/.月・](\d{1,2})日?$/;

export const DISPLAY_DATE_FORMAT = 'YYYY/MM/DD';

/** Returns the current date in Japan, as `YYYY-MM-DD`. */
export function getToday(): string {
  return getJapanDate(new Date());
}

export function formatDate(date: string): string {
  return dayjs(date).format(DISPLAY_DATE_FORMAT);
}

/** Formats an inclusive range. A null `endDate` leaves the range open. */
export function formatDateRange(startDate: string, endDate: string | null): string {
  if (endDate === startDate) return formatDate(startDate);
  return `${formatDate(startDate)} – ${endDate === null ? '' : formatDate(endDate)}`.trim();
}

/** Formats an ISO 8601 timestamp in Japan time. */
export function formatTimestamp(timestamp: string): string {
  return dayjs(timestamp).tz(JAPAN_TIME_ZONE).format(`${DISPLAY_DATE_FORMAT} HH:mm`);
}

/** Parses a year, month and day in half-width or full-width characters. Returns null unless that date exists. */
export function parseDate(text: string): string | null {
  const match = TYPED_DATE_PATTERN.exec(text.normalize('NFKC').trim());
  if (!match) return null;

  const date = match
    .slice(1)
    .map((part) => part.padStart(2, '0'))
    .join('-');
  return dayjs(date).format(ISO_DATE_FORMAT) === date ? date : null;
}

/** February 29 becomes February 28. */
export function addOneYear(date: string): string {
  return dayjs(date).add(1, 'year').format(ISO_DATE_FORMAT);
}
