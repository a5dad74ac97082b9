import { and, lte, sql } from 'drizzle-orm';
import type { Collection } from '../common/taxonomy.ts';
import type { Database } from '../database/client.ts';
import { courses, events, frames, spots } from '../database/schema.ts';
import { formatCursor, getLatestCursor, type Cursor } from './cursor.ts';
import { findVisibleCourses, findVisibleEvents, findVisibleFrames, findVisibleSpots } from './items.ts';
import type { CatalogState } from './state.ts';
import { isVisible } from './visibility.ts';

const PAGE_SIZE = 200;

const SOURCES = {
  spots: { table: spots, findVisibleItems: findVisibleSpots },
  courses: { table: courses, findVisibleItems: findVisibleCourses },
  events: { table: events, findVisibleItems: findVisibleEvents },
  frames: { table: frames, findVisibleItems: findVisibleFrames },
};

/** `state` must be read before the page: every revision up to it has then been committed. */
export type PageQuery = { collection: Collection; state: CatalogState; cursor: Cursor | null };

type CatalogPage = { items: { id: string }[]; removedIds: string[]; cursor: string; hasMore: boolean };

/** Returns the changes after cursor. A row that changes during the read is delivered again by a later page. */
export async function getCatalogPage(
  database: Database,
  { collection, state, cursor }: PageQuery,
): Promise<CatalogPage> {
  const { table, findVisibleItems } = SOURCES[collection];
  // A client without a cursor holds nothing, so it needs no removals.
  const isPending = cursor
    ? sql`(${table.revision}, ${table.id}) > (${cursor.revision}, ${cursor.id})`
    : isVisible(table);
  const changes = await database
    .select({ revision: table.revision, id: table.id })
    .from(table)
    .where(and(isPending, lte(table.revision, state.revision)))
    .orderBy(table.revision, table.id)
    .limit(PAGE_SIZE + 1);

  const changedIds = changes.slice(0, PAGE_SIZE).map((change) => change.id);
  const items = await findVisibleItems(database, changedIds);
  const visibleIds = new Set(items.map((item) => item.id));

  const hasMore = changes.length > PAGE_SIZE;
  const lastChange = changes[PAGE_SIZE - 1];
  const nextCursor = hasMore && lastChange ? { epoch: state.epoch, ...lastChange } : getLatestCursor(state);
  return {
    items,
    removedIds: changedIds.filter((id) => !visibleIds.has(id)),
    cursor: formatCursor(nextCursor),
    hasMore,
  };
}
