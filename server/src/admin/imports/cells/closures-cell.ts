import { randomUUID } from 'node:crypto';
import type { Closure } from '../../../catalog/schemas.ts';
import { createEmptyText } from '../../../common/localized-text.ts';
import { closureFieldsSchema, type NewsFields } from '../../spots/schemas.ts';
import { isSameClosure, sortNews } from '../../spots/news.ts';
import { foldText } from '../../spreadsheets/cell-text.ts';
import type { StaffLanguage } from '../../staff-language.ts';
import { parseDate } from './date-cell.ts';
import { parseEvery, splitEntries } from './list-cell.ts';
import { CLOSURE_REASON_TERMS, parseClosureReason } from './terms.ts';

/** Returns one line a closure, such as `2027-08-01～2027-08-03 悪天候`. An open-ended one has nothing after the tilde. */
export function formatClosures(news: NewsFields[], language: StaffLanguage): string {
  return news
    .flatMap((item) => item.closure ?? [])
    .map(({ startDate, endDate, reason }) => `${startDate}～${endDate ?? ''} ${CLOSURE_REASON_TERMS[reason][language]}`)
    .toSorted()
    .join('\n');
}

/** A date without a tilde is a closure of one day. */
function parseClosure(text: string): Closure | undefined {
  const [, startText = '', endText = startText, reasonText = ''] = /^([^~]+)(?:~([^~]*))? (\S+)$/.exec(text) ?? [];
  return closureFieldsSchema.safeParse({
    reason: parseClosureReason(reasonText),
    startDate: parseDate(startText),
    endDate: endText.trim() === '' ? null : parseDate(endText),
  }).data;
}

export function parseClosures(text: string): Closure[] | undefined {
  return parseEvery(splitEntries(foldText(text)), parseClosure);
}

/** Returns news with exactly the given closures. An item whose closure is not among them keeps its text. */
export function replaceClosures(news: NewsFields[], closures: Closure[], today: string): NewsFields[] {
  const unassignedClosures = new Set(closures);
  const keptNews = news.flatMap((item) => {
    const closure = [...unassignedClosures].find((candidate) => isSameClosure(item.closure, candidate)) ?? null;
    if (closure) unassignedClosures.delete(closure);
    return closure || item.body.ja ? { ...item, closure } : [];
  });
  const addedNews = [...unassignedClosures].map((closure) => ({
    id: randomUUID(),
    body: createEmptyText(),
    postedAt: today,
    closure,
  }));
  return sortNews([...addedNews, ...keptNews]);
}
