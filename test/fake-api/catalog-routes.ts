import type { CatalogPage, CollectionName, MediaSize } from '@/services/api-types';

import type { FakeDatabase } from './database';
import { HttpError, type Routes } from './router';

const PAGE_SIZE = 200;
const PHOTO_BYTES = { detailBytes: 900_000, listBytes: 100_000 };

function parseRevision(database: FakeDatabase, cursor: string): number {
  const [epoch, revision] = cursor.split('.').map(Number);
  if (epoch !== database.epoch || revision === undefined)
    throw new HttpError(410, 'unknown_cursor', `Unknown cursor ${cursor}`);
  return revision;
}

function getCatalogPage<Name extends CollectionName>(
  database: FakeDatabase,
  name: Name,
  cursor?: string,
): CatalogPage<Name> {
  const sinceRevision = cursor === undefined ? 0 : parseRevision(database, cursor);
  const changedRows = [...database.rows[name].values()]
    .filter((row) => row.revision > sinceRevision && (cursor !== undefined || row.item.published))
    .sort((first, second) => first.revision - second.revision);
  const pageRows = changedRows.slice(0, PAGE_SIZE);
  const pageItems = pageRows.map((row) => row.item);

  return {
    items: pageItems.filter((item) => item.published),
    removedIds: pageItems.filter((item) => !item.published).map((item) => item.id),
    cursor: `${database.epoch}.${pageRows.at(-1)?.revision ?? sinceRevision}`,
    hasMore: changedRows.length > PAGE_SIZE,
  };
}

export const catalogRoutes: Routes = {
  'GET /spots': ({ database, query }) => getCatalogPage(database, 'spots', query.since),
  'GET /courses': ({ database, query }) => getCatalogPage(database, 'courses', query.since),
  'GET /events': ({ database, query }) => getCatalogPage(database, 'events', query.since),
  'GET /frames': ({ database, query }) => getCatalogPage(database, 'frames', query.since),

  'GET /media-sizes': ({ database }): { items: MediaSize[] } => {
    const urls = [...database.rows.spots.values()].flatMap(({ item }) => (item.published ? item.photos : []));
    return { items: [...new Set(urls)].map((url) => ({ url, ...PHOTO_BYTES })) };
  },
};
