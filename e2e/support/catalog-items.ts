import type { Page } from '@playwright/test';

import { API_URL } from './environment';

/** Rewrites the items that `page` receives from one catalog route. The shared database is not changed. */
export async function rewriteCatalogItems<Item>(
  page: Page,
  collection: string,
  rewriteItems: (items: Item[]) => Item[],
) {
  await page.route(`${API_URL}/${collection}*`, async (route) => {
    const response = await route.fetch();
    const body = (await response.json()) as { items: Item[] };
    await route.fulfill({ response, json: { ...body, items: rewriteItems(body.items) } });
  });
}

/** Returns an item from the first page of a catalog route. */
export async function fetchCatalogItem<Item extends { id: string }>(collection: string, id: string) {
  const response = await fetch(`${API_URL}/${collection}`);
  const { items } = (await response.json()) as { items: Item[] };
  const item = items.find((candidate) => candidate.id === id);
  if (!item) throw new Error(`GET /${collection} has no item with id ${id}`);
  return item;
}
