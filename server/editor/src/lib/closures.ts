import type { TFunction } from 'i18next';

import type { Closure } from '../api/api-types';
import { formatDateRange } from './dates';

/** Returns a closure for `date` alone, which expires by itself if nobody changes it. */
export function createClosure(date: string): Closure {
  return { reason: 'weather', startDate: date, endDate: date };
}

export function hasClosureEnded({ endDate }: Closure, date: string): boolean {
  return endDate !== null && endDate < date;
}

export function isClosureActive(closure: Closure, date: string): boolean {
  return closure.startDate <= date && !hasClosureEnded(closure, date);
}

export function formatClosure({ reason, startDate, endDate }: Closure, t: TFunction): string {
  const ending = endDate === null ? ` ${t('closures.openEnded')}` : '';
  return `${t(`closureReasons.${reason}`)} · ${formatDateRange(startDate, endDate)}${ending}`;
}
