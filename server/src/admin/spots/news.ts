import type { Closure } from '../../catalog/schemas.ts';
import type { NewsFields } from './schemas.ts';

/** Returns news with the newest first; items of one day keep their order. */
export function sortNews(news: NewsFields[]): NewsFields[] {
  return news.toSorted((first, second) => second.postedAt.localeCompare(first.postedAt));
}

/** A closure keeps its identity when only its end date changes. */
export function isSameClosure(first: Closure | null, second: Closure): boolean {
  return first?.reason === second.reason && first.startDate === second.startDate;
}
