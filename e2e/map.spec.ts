import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

const SCREEN_CENTER_X = 195;

function getPin(page: Page) {
  return page.getByTestId('map-container').getByRole('button', { name: 'Inasa Beach', exact: true });
}

async function getPinCenterX(page: Page) {
  const bounds = await getPin(page).boundingBox();
  return bounds ? bounds.x + bounds.width / 2 : NaN;
}

/** Moves two fingers, centered on the screen, from `startGap` to `endGap` pixels apart. */
async function pinchMap(page: Page, startGap: number, endGap: number) {
  const stepCount = 12;
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (gap: number) =>
    [-1, 1].map((direction, id) => ({ id, x: SCREEN_CENTER_X + (direction * gap) / 2, y: 560 }));

  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: getTouchPoints(startGap) });
  for (let step = 1; step <= stepCount; step += 1) {
    const gap = startGap + ((endGap - startGap) * step) / stepCount;
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: getTouchPoints(gap) });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test.beforeEach(async ({ app, page }) => {
  await app.launch({ path: '/search?view=map' });
  await page.getByRole('searchbox').fill('Inasa Beach');
  // Playwright scrolls the map's container when it acts on a moving pin, so the camera must stop first.
  await expect.poll(() => getPinCenterX(page)).toBeCloseTo(SCREEN_CENTER_X, 1);
  await expect(page.getByText('200 m', { exact: true })).toBeVisible();
});

test('the card of a selected pin opens spot detail', async ({ page }) => {
  await getPin(page).click();

  await page.getByTestId('spot-row-inasa-no-hama').click();

  await expect(page).toHaveURL(/\/spots\/inasa-no-hama/);
});

test('a tap on the map closes the card', async ({ page }) => {
  await getPin(page).click();
  await expect(page.getByTestId('spot-row-inasa-no-hama')).toBeVisible();

  await page.mouse.click(80, 300);

  await expect(page.getByTestId('spot-row-inasa-no-hama')).toBeHidden();
});

test('a drag across the screen moves the pin out of view', async ({ page }) => {
  await page.mouse.move(20, 300);

  await page.mouse.down();
  await page.mouse.move(330, 300, { steps: 12 });
  await page.mouse.up();

  await expect(getPin(page)).not.toBeInViewport();
});

test('a double tap changes the scale bar from 200 m to 100 m', async ({ page }) => {
  await page.mouse.dblclick(80, 300);

  await expect(page.getByText('100 m', { exact: true })).toBeVisible();
});

test('a pinch to a third of the finger gap changes the scale bar from 200 m to 500 m', async ({ page }) => {
  await pinchMap(page, 300, 100);

  await expect(page.getByText('500 m', { exact: true })).toBeVisible();
});
