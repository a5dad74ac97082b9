import { completeSignIn, generateEmail, submitEmail } from '../support/accounts';
import { API_URL } from '../support/environment';
import { defineScene, type SceneContext } from './define-scene';

async function openCodeStep({ app, page, t }: SceneContext) {
  await app.launch({ path: '/sign-in' });
  return submitEmail(page, generateEmail(), t);
}

async function openSignedInSettings({ app, page, t }: SceneContext) {
  await app.launch({ path: '/settings' });
  await page.getByRole('button', { name: t('settings.signInHint') }).click();
  await completeSignIn(page, generateEmail(), t);
}

async function startOfflineDownload({ app, page, t }: SceneContext, controls = {}) {
  await app.launch({ path: '/settings/offline-download' });
  const downloadButton = page.getByRole('button', { name: /MB/ });
  await downloadButton.waitFor();
  await app.setControls(controls);
  await downloadButton.click();
  await page.getByRole('progressbar', { name: t('offline.title') }).waitFor();
}

defineScene('sign-in-email', ({ app }) => app.launch({ path: '/sign-in' }));

defineScene('sign-in-email-invalid', async ({ app, page, t }) => {
  await app.launch({ path: '/sign-in?targetType=spot&targetId=izumo-taisha' });
  await page.getByRole('textbox').fill('visitor@example');
  await page.getByRole('button', { name: t('account.email.submit') }).click();
});

defineScene('sign-in-offline', ({ app }) => app.launch({ path: '/sign-in', controls: { isAirplaneMode: true } }));

defineScene('sign-in-code', async (context) => {
  const codeInput = await openCodeStep(context);
  await codeInput.fill('4827');
});

defineScene('sign-in-code-invalid', async (context) => {
  const codeInput = await openCodeStep(context);
  await codeInput.fill('000000');
  await context.page.getByRole('alert').waitFor();
});

defineScene('settings-anonymous', ({ app }) => app.launch({ path: '/settings' }));

defineScene('settings-signed-in', openSignedInSettings);

defineScene('settings-signed-in-end', async (context) => {
  await openSignedInSettings(context);
  await context.page
    .getByRole('button', { name: context.t('settings.deleteAccount.title') })
    .evaluate((cell) => cell.scrollIntoView());
});

for (const sheet of ['displayName', 'social', 'language', 'appearance'] as const) {
  defineScene(`settings-sheet-${sheet}`, async (context) => {
    await openSignedInSettings(context);
    await context.page.getByRole('button', { name: context.t(`settings.${sheet}.title`) }).click();
  });
}

defineScene('settings-about', ({ app }) => app.launch({ path: '/settings/about' }));

defineScene('settings-licenses', ({ app }) => app.launch({ path: '/settings/licenses' }));

defineScene('settings-license-text', async ({ app, page }) => {
  await app.launch({ path: '/settings/licenses' });
  await page.getByRole('button', { name: 'axios' }).click();
});

defineScene('offline-download-offer', async ({ app, page }) => {
  await app.launch();
  await page.getByRole('button', { name: /MB/ }).evaluate((button) => button.scrollIntoView({ block: 'center' }));
});

defineScene('offline-download-off', async ({ app, page }) => {
  await app.launch({ path: '/settings/offline-download' });
  await page.getByRole('button', { name: /MB/ }).waitFor();
});

defineScene('offline-download-progress', async (context) => {
  const isDetailImage = (url: URL) => url.href.startsWith(`${API_URL}/media/`) && url.search === '';
  await context.page.route(isDetailImage, () => undefined);
  await startOfflineDownload(context);
});

defineScene('offline-download-interrupted', (context) => startOfflineDownload(context, { isAirplaneMode: true }));

defineScene('offline-download-disk-full', (context) => startOfflineDownload(context, { isDiskFull: true }));

defineScene('offline-download-complete', async (context) => {
  await startOfflineDownload(context);
  await context.page.getByRole('button', { name: context.t('offline.remove.title') }).waitFor();
});
