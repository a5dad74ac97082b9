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

/** Makes `page` receive a guide without likes, local picks or events, as in a new deployment. */
export async function removeSampleData(page: Page) {
  const resetItems = (items: object[]) => items.map((item) => ({ ...item, likeCount: 0, localPick: false }));
  await rewriteCatalogItems(page, 'spots', resetItems);
  await rewriteCatalogItems(page, 'courses', resetItems);
  await rewriteCatalogItems(page, 'events', () => []);
  await page.route(`${API_URL}/like-counts`, (route) => route.fulfill({ json: { spots: {}, courses: {} } }));
}

/** Returns an item from the first page of a catalog route. */
export async function fetchCatalogItem<Item extends { id: string }>(collection: string, id: string) {
  const response = await fetch(`${API_URL}/${collection}`);
  const { items } = (await response.json()) as { items: Item[] };
  const item = items.find((candidate) => candidate.id === id);
  if (!item) throw new Error(`GET /${collection} has no item with id ${id}`);
  return item;
}
