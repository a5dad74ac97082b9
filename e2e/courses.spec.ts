import type { Page } from '@playwright/test';

import type { Course, Spot } from '@/services/api-types';

import { findSeriousViolations } from './support/accessibility';
import { fetchCatalogItem } from './support/catalog-items';
import { expect, test } from './support/fixtures';
import type { PreviewApp } from './support/preview-app';

const COURSE_ID = 'matsue-castle-town';

async function startWalk(app: PreviewApp, page: Page) {
  await app.launch({ path: '/courses', permissions: { location: 'granted' } });
  await page.getByRole('radio', { name: 'Matsue' }).click();
  await page.getByTestId(`course-row-${COURSE_ID}`).click();
  await page.getByRole('button', { name: 'Start', exact: true }).click();
  await expect(page.getByTestId('next-stop')).toBeVisible();
}

async function visitSpots(app: PreviewApp, page: Page, spotIds: string[]) {
  for (const spotId of spotIds) {
    const { name, lat, lng } = await fetchCatalogItem<Spot>('spots', spotId);
    await expect(page.getByTestId('next-stop')).toContainText(name.en);
    await app.setControls({ position: { lat, lng } });
  }
}

test('moving to each stop completes a course, with an offline restart half way', async ({ app, page }) => {
  const { stopSpotIds } = await fetchCatalogItem<Course>('courses', COURSE_ID);
  const middleIndex = Math.floor(stopSpotIds.length / 2);
  await startWalk(app, page);

  await visitSpots(app, page, stopSpotIds.slice(0, middleIndex));
  await expect(page.getByTestId('next-stop')).toContainText(`stop ${middleIndex + 1} of`);
  await app.setControls({ isAirplaneMode: true });
  await app.restart();
  await page.getByRole('button', { name: /Resume walk/ }).click();
  await visitSpots(app, page, stopSpotIds.slice(middleIndex));

  await expect(page.getByRole('heading', { name: 'Walk complete!' })).toBeVisible();
  await expect(page.getByText(`${stopSpotIds.length} / ${stopSpotIds.length}`)).toBeVisible();
});

test('ending a walk returns to the course, which offers Start again', async ({ app, page }) => {
  await startWalk(app, page);
  page.once('dialog', (dialog) => void dialog.accept());

  await page.getByRole('button', { name: 'End', exact: true }).click();

  await expect(page.getByRole('button', { name: 'Start', exact: true })).toBeVisible();
});

test('a walk has no serious accessibility violation', async ({ app, page }) => {
  await startWalk(app, page);

  expect(await findSeriousViolations(page)).toEqual([]);
});
