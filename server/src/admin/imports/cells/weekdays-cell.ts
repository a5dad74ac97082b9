import { range, uniq } from 'es-toolkit';
import { foldText } from '../../spreadsheets/cell-text.ts';
import type { StaffLanguage, StaffText } from '../../staff-language.ts';
import { parseEvery } from './list-cell.ts';

const DAYS_PER_WEEK = 7;
const MONDAY_FIRST_WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];
const WEEKDAY_NAMES: Record<StaffLanguage, string[]> = {
  ja: ['日', '月', '火', '水', '木', '金', '土'],
  en: ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'],
};
const EVERY_DAY: StaffText = { ja: '毎日', en: 'Daily' };

export function formatWeekdays(weekdays: number[], language: StaffLanguage): string {
  if (weekdays.length === DAYS_PER_WEEK) return EVERY_DAY[language];
  return MONDAY_FIRST_WEEKDAYS.filter((weekday) => weekdays.includes(weekday))
    .map((weekday) => WEEKDAY_NAMES[language][weekday])
    .join(language === 'ja' ? '' : ' ');
}

function translateEnglishName(_match: string, abbreviation: string): string {
  const weekday = WEEKDAY_NAMES.en.findIndex((name) => name.toLowerCase() === abbreviation);
  return WEEKDAY_NAMES.ja[weekday] ?? '';
}

/** Expands `月` or `月-金`; a range may wrap the week, as `金-月` does. */
function parseWeekdayRange(text: string): number[] | undefined {
  const [first = -1, last = first] = text.split('-').map((name) => WEEKDAY_NAMES.ja.indexOf(name));
  if (first === -1 || last === -1) return undefined;
  const dayCount = ((last - first + DAYS_PER_WEEK) % DAYS_PER_WEEK) + 1;
  return range(first, first + dayCount).map((weekday) => weekday % DAYS_PER_WEEK);
}

/** Parses `月火水`, `月〜金`, `平日`, `毎日`, `Mon-Fri` and the like into ascending weekdays, where 0 is Sunday. */
export function parseWeekdays(text: string): number[] | undefined {
  const compactText = foldText(text)
    .replace(/毎日|年中無休|無休|daily|every day/g, '日-土')
    .replace(/平日|weekdays/g, '月-金')
    .replace(/(sun|mon|tue|wed|thu|fri|sat)(?:[a-z]*day)?/g, translateEnglishName)
    .replace(/曜日?|[\s,、・/:]/g, '')
    .replaceAll('~', '-');
  const ranges = parseEvery(compactText.match(/.(-.)?/g) ?? [], parseWeekdayRange);
  return ranges && uniq(ranges.flat()).toSorted((first, second) => first - second);
}
