import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useJapanDate } from '@/hooks/use-japan-date';
import { useLanguage } from '@/hooks/use-language';
import { useStores } from '@/hooks/use-stores';
import { findActiveClosure } from '@/lib/closures';
import { formatDate } from '@/lib/format';
import { isSameYear } from '@/lib/japan-date';
import { getOpeningStatus } from '@/lib/opening-hours';
import type { Closure, Spot } from '@/services/api-types';

export function useActiveClosure(spot: Pick<Spot, 'news'>): Closure | null {
  return findActiveClosure(spot, useJapanDate());
}

/** Describes the regular hours now, or returns null when they are unknown. Re-renders only when the label changes. */
export function useOpeningLabel(spot: Spot): { label: string; tone: 'success' | 'warning' } | null {
  const { t } = useTranslation();
  const status = useStore(
    useStores().clock,
    useShallow((state) => getOpeningStatus(spot.openingHours, state.japanTime)),
  );
  if (!status) return null;

  return {
    label: 'time' in status ? t(`spot.hours.${status.kind}`, { time: status.time }) : t(`spot.hours.${status.kind}`),
    tone: status.isOpen ? 'success' : 'warning',
  };
}

/** Returns a function that states a closure's reason and dates. */
export function useFormatClosure(): (closure: Closure) => string {
  const { t } = useTranslation();
  const language = useLanguage();

  function formatPeriod({ startDate, endDate }: Closure): string {
    const start = formatDate(startDate, 'monthDay', language);
    if (endDate === null) return t('spot.closure.openEnded', { start });
    if (endDate === startDate) return start;
    const endStyle = isSameYear(startDate, endDate) ? 'monthDay' : 'yearMonthDay';
    return t('common.range', { start, end: formatDate(endDate, endStyle, language) });
  }

  return (closure) => `${t(`spot.closure.${closure.reason}`)} · ${formatPeriod(closure)}`;
}
