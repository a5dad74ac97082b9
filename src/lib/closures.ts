import type { Closure, Spot } from '@/services/api-types';

const NO_END_DATE = '9999-12-31';

/** Returns the closure that applies on `date`; of several, the one that ends last. Both ends are inclusive. */
export function findActiveClosure({ news }: Pick<Spot, 'news'>, date: string): Closure | null {
  let activeClosure: Closure | null = null;
  let latestEndDate = date;

  for (const { closure } of news) {
    if (!closure || closure.startDate > date) continue;
    const endDate = closure.endDate ?? NO_END_DATE;
    if (endDate < latestEndDate) continue;
    activeClosure = closure;
    latestEndDate = endDate;
  }
  return activeClosure;
}
