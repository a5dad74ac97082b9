import type { Page } from '@playwright/test';

import { findSeriousViolations } from './support/accessibility';
import { completeSignIn, createSignedInClient, generateEmail, submitEmail } from './support/accounts';
import { expect, test } from './support/fixtures';

async function signInFromSettings(page: Page, email = generateEmail()) {
  await page.getByRole('button', { name: 'Sign in' }).click();
  await completeSignIn(page, email);
}

test(
  'shows 3 favorites after merging 2 anonymous ones with 2 in the account',
  { tag: '@acceptance-8' },
  async ({ app, page }) => {
    const email = generateEmail();
    const otherDevice = await createSignedInClient(email);
    await Promise.all(['matsue-castle', 'adachi-museum'].map(otherDevice.putFavorite));
    await app.launch({ path: '/spots/matsue-castle' });
    await page.getByRole('button', { name: 'Add Matsue Castle to favorites' }).click();
    await app.restart('/spots/izumo-taisha');
    await page.getByRole('button', { name: 'Add Izumo Grand Shrine to favorites' }).click();
    await app.restart('/settings');

    await signInFromSettings(page, email);

    await page.getByRole('button', { name: 'Back' }).click();
    await page.getByRole('tab', { name: 'Favorites' }).click();
    await expect(page.getByTestId('favorite-list').getByTestId(/^spot-row-/)).toHaveCount(3);
  },
);

test('shows N+1 and then N after two taps on Like', { tag: '@acceptance-9' }, async ({ app, page }) => {
  await app.launch({ path: '/settings' });
  await signInFromSettings(page);
  await app.restart('/spots/adachi-museum');
  const likeButton = page.getByRole('button', { name: /like \(\d+\)/i });
  const likeCount = Number((await likeButton.innerText()).replace(/\D/g, ''));

  for (const expectedCount of [likeCount + 1, likeCount]) {
    const [response] = await Promise.all([page.waitForResponse('**/likes/spot/*'), likeButton.click()]);

    expect(await response.json()).toEqual({ likeCount: expectedCount });
    await expect(likeButton).toHaveText(`Like ${expectedCount}`);
  }
});

test("completes an anonymous user's like of a course after sign-in", async ({ app, page }) => {
  await app.launch({ path: '/courses/lake-shinji-sunset' });
  await page.getByRole('button', { name: /^Like/ }).click();

  await completeSignIn(page, generateEmail());

  await expect(page.getByRole('button', { name: /^Remove like/ })).toBeVisible();
});

test('shows "code invalid" for a wrong code', async ({ app, page }) => {
  await app.launch({ path: '/sign-in' });
  const codeInput = await submitEmail(page, generateEmail());

  await codeInput.fill('００００００');

  await expect(page.getByRole('alert')).toContainText('Code invalid');
});

test('connects the social network through the OAuth provider', async ({ app, page }) => {
  await app.launch({ path: '/settings' });
  await signInFromSettings(page);
  await page.getByRole('button', { name: 'Social network' }).click();

  await page.getByRole('button', { name: /^Connect / }).click();

  await expect(page.getByText('Connected', { exact: true })).toBeVisible();
});

test("ends another device's session when the account is deleted", async ({ app, page }) => {
  const email = generateEmail();
  const otherDevice = await createSignedInClient(email);
  await app.launch({ path: '/settings' });
  await signInFromSettings(page, email);
  page.once('dialog', (dialog) => dialog.accept());

  await page.getByRole('button', { name: 'Delete account' }).click();

  await expect(page.getByText('Your account was deleted')).toBeVisible();
  await expect(otherDevice.getProfile()).rejects.toMatchObject({ status: 401 });
});

for (const path of [
  '/sign-in',
  '/sign-in/code?email=visitor@example.test',
  '/settings',
  '/settings/about',
  '/settings/offline-download',
]) {
  test(`${path} has no serious accessibility violation`, async ({ app, page }) => {
    await app.launch({ path });

    expect(await findSeriousViolations(page)).toEqual([]);
  });
}
