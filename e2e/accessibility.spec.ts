import { findSeriousViolations } from './support/accessibility';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';

/** Each screen has finished loading once an element with its `testId` exists. */
const SCREENS = [
  { path: '/', testId: /^ranked-spot-/ },
  { path: '/search', testId: /^spot-row-/ },
  { path: '/search?view=map', testId: 'map-container' },
  { path: '/spots/matsue-castle', testId: /^course-row-/ },
  { path: '/spots/matsue-castle/japanese', testId: 'map-container' },
  { path: '/courses', testId: /^course-row-/ },
  { path: '/courses/matsue-castle-town', testId: /^stop-row-/ },
  { path: '/events', testId: /^event-row-/ },
  { path: '/events/sample-castle-lanterns', testId: /^spot-row-/ },
];

const SHARE_PAGE_PATHS = [
  '/share/spots/matsue-castle',
  '/share/courses/matsue-castle-town',
  '/share/events/sample-castle-lanterns',
];

for (const { path, testId } of SCREENS) {
  test(`${path} has no serious accessibility violation`, async ({ app, page }) => {
    await app.launch({ path, permissions: { location: 'granted' } });
    await page.getByTestId(testId).first().waitFor();

    expect(await findSeriousViolations(page)).toEqual([]);
  });
}

for (const path of SHARE_PAGE_PATHS) {
  test(`${path} has no serious accessibility violation`, async ({ page }) => {
    const response = await page.goto(`${API_URL}${path}?lang=en`);

    expect(response?.status()).toBe(200);
    expect(await findSeriousViolations(page)).toEqual([]);
  });
}
