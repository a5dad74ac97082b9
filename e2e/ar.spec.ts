import type { Locator, Page } from '@playwright/test';

import { hasOverlap } from '@/lib/map-projection';

import { findSeriousViolations } from './support/accessibility';
import { dragSliderToEdge, launchArViewer } from './support/ar-viewer';
import { expect, test } from './support/fixtures';

/** From Matsue Castle, this direction has spots on both sides of the walking limit. */
const TOWARD_YAEGAKI_SHRINE = { headingDegrees: 160 };

const getLabels = (page: Page) => page.getByTestId(/^ar-label-/);

function getAllBounds(locator: Locator) {
  return locator.evaluateAll((elements) =>
    elements.map((element) => {
      const { left, top, right, bottom } = element.getBoundingClientRect();
      return { left, top, right, bottom };
    }),
  );
}

async function getMaxLabelDistanceMeters(page: Page) {
  const distanceLabels = await getLabels(page)
    .getByText(/^[\d.]+ k?m$/)
    .allTextContents();
  return Math.max(...distanceLabels.map((label) => parseFloat(label.replace(' km', 'e3'))));
}

async function selectDrivingAt20Km(page: Page) {
  await page.getByRole('button', { name: 'Walking mode' }).click();
  await page.getByRole('button', { name: 'OK', exact: true }).click();
  await dragSliderToEdge(page, 'right');
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', '20 km');
}

test(
  'stops the slider at 2 km in walking mode and labels nothing farther',
  { tag: '@acceptance-4' },
  async ({ app, page }) => {
    await launchArViewer(app, TOWARD_YAEGAKI_SHRINE);
    await dragSliderToEdge(page, 'left');
    await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', '0.1 km');

    await dragSliderToEdge(page, 'right');

    await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', '2 km');
    await expect(getLabels(page).first()).toBeVisible();
    expect(await getMaxLabelDistanceMeters(page)).toBeLessThanOrEqual(2000);
  },
);

test('labels spots beyond 2 km in driving mode at 20 km', { tag: '@acceptance-5' }, async ({ app, page }) => {
  await launchArViewer(app, TOWARD_YAEGAKI_SHRINE);

  await selectDrivingAt20Km(page);

  await expect.poll(() => getMaxLabelDistanceMeters(page)).toBeGreaterThan(2000);
});

test('clamps 20 km to 2 km on return to walking mode', { tag: '@acceptance-5' }, async ({ app, page }) => {
  await launchArViewer(app);
  await selectDrivingAt20Km(page);

  await page.getByRole('button', { name: 'Driving mode' }).click();

  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', '2 km');
});

test('opens the four sections of spot detail from a label', { tag: '@acceptance-6' }, async ({ app, page }) => {
  await launchArViewer(app);

  await page.getByRole('button', { name: /^Matsue Castle/ }).click();

  await expect(page.getByRole('heading')).toContainText([
    'Matsue Castle',
    'Sights',
    'Location',
    'Access',
    'Newest info',
  ]);
});

test('lists as many spots as a "+N" button counts', async ({ app, page }) => {
  await launchArViewer(app);
  const groupButton = page.getByRole('button', { name: 'more in this direction' }).first();
  const expectedCount = Number(await groupButton.textContent());

  await groupButton.click();

  await expect(page.getByTestId(/^ar-row-/).filter({ visible: true })).toHaveCount(expectedCount);
});

test('moves a label left within its row when the phone turns right', async ({ app, page }) => {
  await launchArViewer(app);
  const label = page.getByTestId('ar-label-matsue-castle');
  await label.waitFor();
  const { x = NaN, y } = (await label.boundingBox()) ?? {};

  await app.setControls({ headingDegrees: 8 });

  await expect.poll(async () => (await label.boundingBox())?.x).toBeLessThan(x - 50);
  expect((await label.boundingBox())?.y).toBe(y);
});

for (const pose of [
  { headingDegrees: 355, pitchDegrees: -40 },
  { headingDegrees: 160, pitchDegrees: 40 },
]) {
  test(`no label overlaps another or a control at heading ${pose.headingDegrees}, pitch ${pose.pitchDegrees}`, async ({
    app,
    page,
  }) => {
    await launchArViewer(app, pose);
    await selectDrivingAt20Km(page);
    await getLabels(page).nth(2).waitFor();

    const allBounds = await getAllBounds(page.getByTestId(/^ar-(label-|hint-|compass|radar|controls)/));

    expect(
      allBounds.filter((bounds, index) => allBounds.slice(0, index).some((other) => hasOverlap(bounds, other))),
    ).toEqual([]);
  });
}

for (const { view, isScreenReaderEnabled } of [
  { view: 'camera view', isScreenReaderEnabled: false },
  { view: 'list', isScreenReaderEnabled: true },
]) {
  test(`the AR ${view} has no serious accessibility violation`, async ({ app, page }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await launchArViewer(app, { isScreenReaderEnabled });
    await page.getByRole('button', { name: /^Matsue Castle/ }).waitFor();

    expect(await findSeriousViolations(page)).toEqual([]);
  });
}
