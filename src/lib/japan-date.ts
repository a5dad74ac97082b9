import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);
dayjs.extend(timezone);

const DATE_FORMAT = 'YYYY-MM-DD';

export type JapanTime = {
  /** `YYYY-MM-DD`. */
  date: string;
  /** Minutes since midnight, in [0, 1440). */
  minuteOfDay: number;
};

/** Returns the wall-clock time in Japan, whatever the device's time zone. */
export function getJapanTime(now: Date): JapanTime {
  // The fields of a zoned dayjs object shift by an hour inside the device zone's daylight-saving gap; UTC has none.
  const wallClock = dayjs.utc(now).add(dayjs(now).tz('Asia/Tokyo').utcOffset(), 'minute');
  return { date: wallClock.format(DATE_FORMAT), minuteOfDay: wallClock.hour() * 60 + wallClock.minute() };
}

/** Returns the date in Japan as `YYYY-MM-DD`. */
export function getJapanDate(now: Date): string {
  return getJapanTime(now).date;
}

export function addDays(date: string, dayCount: number): string {
  return dayjs.utc(date).add(dayCount, 'day').format(DATE_FORMAT);
}

/** Returns the day of the week of a `YYYY-MM-DD` date; 0 is Sunday. */
export function getWeekday(date: string): number {
  return dayjs.utc(date).day();
}

/** Compares two `YYYY-MM-DD` dates or `YYYY-MM` months. */
export function isSameYear(firstDate: string, secondDate: string): boolean {
  return firstDate.startsWith(secondDate.slice(0, 'YYYY'.length));
}
