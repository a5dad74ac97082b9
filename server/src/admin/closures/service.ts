import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { and, isNull, ne } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import type { Closure } from '../../catalog/schemas.ts';
import { addDays, getJapanDate } from '../../common/japan-date.ts';
import { spots } from '../../database/schema.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createUpdate } from '../content/history.ts';
import { getItems, runEdit, saveChanges, type EditorContext } from '../content/repository.ts';
import { isSameClosure, sortNews } from '../spots/news.ts';
import type { NewsFields } from '../spots/schemas.ts';
import { spotType } from '../spots/spot-type.ts';
import type { ClosureAnnouncement, ClosureReference, SpotClosure } from './schemas.ts';

function isCurrentOrUpcoming(closure: Closure | null, today: string): closure is Closure {
  return closure !== null && (closure.endDate === null || closure.endDate >= today);
}

/** Returns the current and upcoming closures of the spots that are not retired. */
export async function listClosures({ database, clock }: Dependencies): Promise<SpotClosure[]> {
  const today = getJapanDate(clock.now());
  const rows = await database
    .select({ spotId: spots.id, news: spots.news })
    .from(spots)
    .where(and(isNull(spots.retiredAt), ne(spots.news, [])))
    .orderBy(...spotType.defaultOrder, spots.id);
  return rows.flatMap(({ spotId, news }) =>
    news.flatMap(({ id, closure }) => (isCurrentOrUpcoming(closure, today) ? { spotId, newsId: id, closure } : [])),
  );
}

/** Applies updateNews to each of the spots in one transaction, and returns the number of spots that changed. */
function updateNewsOfSpots(
  context: EditorContext,
  spotIds: string[],
  updateNews: (news: NewsFields[], spotId: string) => NewsFields[],
): Promise<number> {
  return runEdit(context, 'closure', async (edit) => {
    const items = await getItems(edit.transaction, spotType, uniq(spotIds));
    const changes = items.flatMap((item) => {
      const news = updateNews(item.fields.news, item.id);
      return isDeepStrictEqual(news, item.fields.news) ? [] : createUpdate(item, { ...item.fields, news });
    });
    await saveChanges(edit, spotType, changes);
    return changes.length;
  });
}

/** Where a spot already has the closure, it is amended, so that a retry or an extension posts no second one. */
export function announceClosure(
  context: EditorContext,
  { spotIds, closure, body }: ClosureAnnouncement,
): Promise<number> {
  const postedAt = getJapanDate(context.clock.now());
  const hasBody = Object.values(body).some(Boolean);
  return updateNewsOfSpots(context, spotIds, (news) => {
    const postedItem = news.find((item) => isSameClosure(item.closure, closure));
    if (!postedItem) return sortNews([{ id: randomUUID(), body, postedAt, closure }, ...news]);
    return news.map((item) => (item === postedItem ? { ...item, closure, body: hasBody ? body : item.body } : item));
  });
}

/** A closure that began before today ends yesterday; one that starts today or later is withdrawn with its news item. */
export function endClosures(context: EditorContext, references: ClosureReference[]): Promise<number> {
  const today = getJapanDate(context.clock.now());
  const spotIds = references.map((reference) => reference.spotId);
  const referenceKeys = new Set(references.map(({ spotId, newsId }) => `${spotId}/${newsId}`));
  return updateNewsOfSpots(context, spotIds, (news, spotId) =>
    news.flatMap((item) => {
      const { id, closure } = item;
      if (!referenceKeys.has(`${spotId}/${id}`) || !isCurrentOrUpcoming(closure, today)) return item;
      return closure.startDate >= today ? [] : { ...item, closure: { ...closure, endDate: addDays(today, -1) } };
    }),
  );
}
