import type { ApiClient } from '@/services/api-client';
import { hasErrorStatus } from '@/services/api-errors';
import type { CatalogPage, CollectionName } from '@/services/api-types';
import type { CollectionSnapshot } from '@/services/catalog-cache';

function hasChanges(page: CatalogPage<CollectionName>): boolean {
  return page.hasMore || page.items.length > 0 || page.removedIds.length > 0;
}

async function downloadChanges<Name extends CollectionName>(
  api: ApiClient,
  name: Name,
  snapshot: CollectionSnapshot<Name> | null,
): Promise<CollectionSnapshot<Name>> {
  let page = await api.getCatalogPage(name, snapshot?.cursor);
  if (snapshot && !hasChanges(page)) return snapshot;

  const itemsById = new Map(snapshot?.items.map((item) => [item.id, item]));
  for (;;) {
    for (const id of page.removedIds) itemsById.delete(id);
    for (const item of page.items) itemsById.set(item.id, item);
    if (!page.hasMore) return { cursor: page.cursor, items: [...itemsById.values()] };
    page = await api.getCatalogPage(name, page.cursor);
  }
}

/**
 * Resolves to the current collection once every page has arrived, or to `snapshot` itself when nothing changed.
 * A null `snapshot`, or a cursor that the server no longer knows (410), causes a full download.
 */
export async function downloadCollection<Name extends CollectionName>(
  api: ApiClient,
  name: Name,
  snapshot: CollectionSnapshot<Name> | null,
): Promise<CollectionSnapshot<Name>> {
  try {
    return await downloadChanges(api, name, snapshot);
  } catch (error) {
    if (hasErrorStatus(error, 410)) return downloadChanges(api, name, null);
    throw error;
  }
}
