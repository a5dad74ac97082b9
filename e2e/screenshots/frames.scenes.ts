import { API_URL } from '../support/environment';
import { expect } from '../support/fixtures';
import { pressButton } from '../support/gestures';
import type { LaunchOptions } from '../support/preview-app';
import { defineScene, type SceneContext } from './define-scene';

const WITH_CAMERA = { camera: 'granted' } as const;

async function openGrid({ app, page }: SceneContext) {
  await app.launch({ path: '/frames' });
  await page.locator('img[src*="/media/"]').first().waitFor();
}

async function openCamera({ app, page, t }: SceneContext, frameId: string, options: LaunchOptions = {}) {
  await app.launch({ path: `/frames/${frameId}`, permissions: WITH_CAMERA, ...options });
  await page.getByRole('button', { name: t('frame.camera.shutter'), exact: true }).waitFor();
}

async function openPreview(context: SceneContext, frameId: string, options: LaunchOptions = {}) {
  await openCamera(context, frameId, options);
  await pressButton(context.page, context.t('frame.camera.shutter'));
  await expect(context.page.getByRole('button', { name: context.t('frame.photo.save') })).toBeEnabled();
}

async function savePhoto(context: SceneContext, expectedMessage: string) {
  await pressButton(context.page, context.t('frame.photo.save'));
  await context.page.getByText(expectedMessage).waitFor();
}

defineScene('frames-grid', openGrid);

defineScene('frames-grid-mascot', async (context) => {
  await openGrid(context);
  await context.page.getByRole('tab', { name: context.t('frame.filter.mascot') }).click();
});

defineScene('frames-grid-loading', async ({ app, page }) => {
  await page.route(`${API_URL}/**`, () => undefined);
  await app.launch({ path: '/frames' });
});

defineScene('frames-grid-overlays-failed', ({ app }) =>
  app.launch({ path: '/frames', controls: { isDiskFull: true } }),
);

defineScene('frames-grid-empty', async ({ app, page, t }) => {
  await page.route(`${API_URL}/frames*`, (route) =>
    route.fulfill({ json: { items: [], removedIds: [], cursor: 'empty', hasMore: false } }),
  );
  await app.launch({ path: '/frames' });
  await page.getByText(t('frame.empty.title')).waitFor();
});

defineScene('frames-camera', (context) => openCamera(context, 'matsue-blossoms'));

defineScene('frames-camera-landscape-upright', (context) => openCamera(context, 'greeting-postcard'));

defineScene('frames-camera-landscape-turned', (context) =>
  openCamera(context, 'greeting-postcard', { controls: { deviceRotation: -90 } }),
);

defineScene('frames-camera-timer', async (context) => {
  const { page, t } = context;
  await openCamera(context, 'shinji-waves');
  await page.getByRole('switch', { name: t('frame.camera.flash') }).click();
  await pressButton(page, t('frame.camera.switchToFront'));
  await pressButton(page, t('frame.camera.timerOff'));
  await pressButton(page, t('frame.camera.timerOn', { seconds: 3 }));
  await pressButton(page, t('frame.camera.shutter'));
});

defineScene('frames-camera-permission', async ({ app, page, t }) => {
  await app.launch({ path: '/frames/cloud-walk' });
  await page.getByText(t('frame.permission.undetermined.title')).waitFor();
});

defineScene('frames-camera-denied', async ({ app, page, t }) => {
  await app.launch({ path: '/frames/cloud-walk', permissions: { camera: 'denied' } });
  await page.getByText(t('frame.permission.denied.title')).waitFor();
});

defineScene('frames-camera-unavailable', (context) =>
  openCamera(context, 'cloud-walk', { controls: { hasCamera: false } }),
);

defineScene('frames-camera-overlay-downloading', async (context) => {
  await context.page.route(`${API_URL}/media/**`, () => undefined);
  await openCamera(context, 'cloud-walk');
});

defineScene('frames-camera-overlay-failed', (context) =>
  openCamera(context, 'cloud-walk', { controls: { isDiskFull: true } }),
);

defineScene('frames-photo', (context) => openPreview(context, 'matsue-blossoms'));

defineScene('frames-photo-lucky', (context) => openPreview(context, 'cloud-walk', { controls: { isLucky: true } }));

defineScene('frames-photo-saved', async (context) => {
  await openPreview(context, 'greeting-postcard', { controls: { deviceRotation: 90, isLucky: false } });
  await savePhoto(context, context.t('frame.photo.savedMessage'));
});

defineScene('frames-photo-save-denied', async (context) => {
  await openPreview(context, 'matsue-blossoms', { permissions: { ...WITH_CAMERA, gallery: 'denied' } });
  await savePhoto(context, context.t('frame.photo.saveDenied'));
});

defineScene('frames-photo-save-failed', async (context) => {
  await openPreview(context, 'izumo-enmusubi');
  await context.app.setControls({ isDiskFull: true });
  await savePhoto(context, context.t('frame.photo.saveFailed'));
});
