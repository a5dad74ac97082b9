import { completeSignIn, createSignedInClient, generateEmail } from './support/accounts';
import { expect, test } from './support/fixtures';

test(
  'shows the cached list with the banner, and "needs connection" on Like',
  { tag: '@acceptance-12' },
  async ({ app, page }) => {
    await app.launch({ path: '/search' });
    const firstRow = page.getByTestId(/^spot-row-/).first();
    await firstRow.waitFor();
    await app.setControls({ isAirplaneMode: true });
    await app.restart('/search');
    await expect(page.getByText(/^Offline — last updated/).filter({ visible: true })).toBeVisible();
    await firstRow.click();

    await page.getByRole('button', { name: /^Like/ }).click();

    await expect(page.getByText('Needs connection')).toBeVisible();
  },
);

test('sends a favorite added in airplane mode on reconnect', async ({ app, page }) => {
  const email = generateEmail();
  const otherDevice = await createSignedInClient(email);
  await app.launch({ path: '/sign-in' });
  await completeSignIn(page, email);
  await page.getByRole('heading', { name: 'Most liked' }).waitFor();
  await app.setControls({ isAirplaneMode: true });
  await app.restart('/spots/matsue-castle');
  await page.getByRole('button', { name: 'Add Matsue Castle to favorites' }).click();

  await app.setControls({ isAirplaneMode: false });

  await expect.poll(otherDevice.getFavorites).toMatchObject({ items: [{ spotId: 'matsue-castle' }] });
});

test('still reports the download as complete after a restart in airplane mode', async ({ app, page }) => {
  await app.launch({ path: '/settings/offline-download' });
  await page.getByRole('button', { name: /^Download \(/ }).click();
  await page.getByRole('button', { name: 'Remove download' }).waitFor();
  await app.setControls({ isAirplaneMode: true });

  await app.restart('/settings');

  await expect(page.getByRole('button', { name: 'Download for offline Downloaded' })).toBeVisible();
});
