import { findSeriousViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { swipeLeft } from './support/gestures';

const HOTEL_POSITION = { lat: 35.3662, lng: 132.7521 };

test('lists two anonymous favorites after a restart', { tag: '@acceptance-7' }, async ({ app, page }) => {
  await app.launch({ path: '/search' });
  const firstEmptyHeart = page.getByRole('button', { name: /^Add .* to favorites$/ }).first();
  await firstEmptyHeart.click();
  await firstEmptyHeart.click();

  await app.restart('/favorites');

  await expect(page.getByTestId('favorite-list').getByTestId(/^spot-row-/)).toHaveCount(2);
});

test.describe('a saved position', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.launch({
      path: '/favorites',
      controls: { position: HOTEL_POSITION },
      permissions: { location: 'granted' },
    });
    await page.getByRole('tab', { name: 'Saved locations' }).click();
    await page.getByRole('button', { name: 'Save this location' }).click();
    await page.getByRole('radio', { name: 'My hotel' }).click();
    await page.getByRole('button', { name: 'Save', exact: true }).click();
    await page.getByRole('dialog').waitFor({ state: 'detached' });
  });

  test('shows its distance and direction after the user moves', async ({ app, page }) => {
    await app.setControls({ position: { ...HOTEL_POSITION, lat: HOTEL_POSITION.lat + 0.0045 } });

    await expect(page.getByRole('button', { name: /My hotel 500 m .* south/ })).toBeVisible();
  });

  test('is renamed after a swipe', async ({ page }) => {
    await swipeLeft(page.getByRole('button', { name: 'My hotel' }));
    await page.getByText('Rename').click();

    await page.locator('input:focus').fill('Our ryokan');
    await page.keyboard.press('Enter');

    await expect(page.getByRole('button', { name: 'Our ryokan' })).toBeVisible();
  });

  test('is deleted after a swipe', async ({ page }) => {
    await swipeLeft(page.getByRole('button', { name: 'My hotel' }));

    await page.getByText('Delete').click();

    await expect(page.getByText('No saved locations yet')).toBeVisible();
  });

  test('has no serious accessibility violation', async ({ page }) => {
    expect(await findSeriousViolations(page)).toEqual([]);
  });
});
