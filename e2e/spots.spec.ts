import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

async function chooseNearby(page: Page) {
  await page.getByRole('button', { name: 'Search spots' }).click();
  await page.getByRole('tab', { name: 'Nearby' }).click();
}

test(
  'shows an English description in a Korean interface when Korean is missing',
  { tag: '@acceptance-1' },
  async ({ app, page }) => {
    await app.launch({ language: null });

    await page.getByRole('radio', { name: '한국어' }).click();
    await page.getByRole('button', { name: '계속' }).click();
    await page.getByRole('button', { name: '명소 검색' }).click();
    await page.getByRole('searchbox').fill('稲佐の浜');
    await page.getByTestId('spot-row-inasa-no-hama').click();

    await expect(page.getByRole('heading', { name: '볼거리' }).locator('../..')).toContainText(/\bbeach\b/i);
  },
);

test(
  'lists ascending distances from Izumoshi Station under Nearby',
  { tag: '@acceptance-2' },
  async ({ app, page }) => {
    await app.launch();

    await chooseNearby(page);

    await expect(page.getByTestId('spot-distance').first()).toHaveText(/^\d+ m$/);
    const labels = await page.getByTestId('spot-distance').allTextContents();
    const distancesMeters = labels.map((label) => parseFloat(label.replace(' km', 'e3')));
    expect(distancesMeters.length).toBeGreaterThan(4);
    expect(distancesMeters).toEqual(distancesMeters.toSorted((first, second) => first - second));
  },
);

test('shows a banner and the Area order when location is denied', { tag: '@acceptance-3' }, async ({ app, page }) => {
  await app.launch({ permissions: { location: 'denied' } });

  await chooseNearby(page);

  await expect(page.getByText('Location access is off. Showing spots by area.')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Izumo', exact: true })).toBeVisible();
});

test("moves the first card of Home's carousel out of view on a swipe, without opening it", async ({ app, page }) => {
  await app.launch();
  const carousel = page.getByTestId('recommended-carousel');
  const firstCard = carousel.getByRole('button', { name: / · /, includeHidden: true }).first();
  await firstCard.hover({ position: { x: 290, y: 120 } });

  await page.mouse.down();
  await page.mouse.move(60, 270, { steps: 12 });
  await page.mouse.up();

  await expect(firstCard).not.toBeInViewport({ ratio: 0.1 });
  await expect(page).toHaveURL('/');
});

test('opens a linked spot after the language has been chosen', async ({ app, page }) => {
  await app.launch({ path: '/spots/matsue-castle', language: null });

  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByRole('heading', { name: 'Matsue Castle' })).toBeVisible();
});

test('scrolls spot detail to the section of a tab', async ({ app, page }) => {
  await app.launch({ path: '/spots/matsue-castle' });

  await page.getByRole('tab', { name: 'Access' }).click();

  await expect(page.getByRole('heading', { name: 'Access' })).toBeInViewport();
});

test("shares a URL that opens the spot's public page", async ({ app, page }) => {
  await app.launch({ path: '/spots/matsue-castle' });

  await page.getByRole('button', { name: 'Share' }).click();
  const { outgoingUris } = await app.getControls();
  await page.goto(String(outgoingUris[0]));

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Matsue Castle');
});
