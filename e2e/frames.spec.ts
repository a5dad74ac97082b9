import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { findSeriousViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { pressButton } from './support/gestures';
import type { PreviewApp } from './support/preview-app';

const WITH_CAMERA = { permissions: { camera: 'granted' } } as const;
const BACK_SCENE_PATH = 'assets/images/castle-tall.webp';
const FRONT_SCENE_PATH = 'assets/images/sunset-tall.webp';
const TURNED_SCENE_PATH = 'dev/assets/castle-wide.webp';
/** Mean difference per color channel, out of 255. JPEG compression causes up to 7; a mirrored layer, over 20. */
const MAX_CHANNEL_ERROR = 10;

async function takeAndSavePhoto(page: Page) {
  await pressButton(page, 'Take photo');
  await pressButton(page, 'Save');
  await expect(page.getByText('Saved to your gallery')).toBeVisible();
}

async function getSingleGalleryImage(app: PreviewApp) {
  const { galleryImages } = await app.getControls();
  expect(galleryImages.length).toBe(1);
  return Buffer.from(String(galleryImages[0]).replace('data:image/jpeg;base64,', ''), 'base64');
}

/** Compares `image` with the overlay where that is opaque, and with the center-cropped scene where it is transparent. */
async function measureLayerErrors(image: Buffer, frameId: string, scenePath: string) {
  const { width, height } = await sharp(image).metadata();
  const decodePixels = (input: Buffer | string) => sharp(input).resize(width, height).ensureAlpha().raw().toBuffer();
  const actualPixels = await decodePixels(image);
  const overlayPixels = await decodePixels(`server/seed/frames/${frameId}.png`);

  function getMeanError(expectedPixels: Buffer, overlayAlpha: number) {
    let errorSum = 0;
    let channelCount = 0;
    for (let offset = 0; offset < actualPixels.length; offset += 4) {
      if (overlayPixels[offset + 3] !== overlayAlpha) continue;
      for (let index = offset; index < offset + 3; index += 1) {
        errorSum += Math.abs(actualPixels.readUInt8(index) - expectedPixels.readUInt8(index));
        channelCount += 1;
      }
    }
    return errorSum / channelCount;
  }

  return { overlayError: getMeanError(overlayPixels, 255), photoError: getMeanError(await decodePixels(scenePath), 0) };
}

async function expectComposite(image: Buffer, frameId: string, scenePath: string) {
  const { overlayError, photoError } = await measureLayerErrors(image, frameId, scenePath);
  expect(overlayError).toBeLessThan(MAX_CHANNEL_ERROR);
  expect(photoError).toBeLessThan(MAX_CHANNEL_ERROR);
}

test.use({ deviceScaleFactor: 2 });

test('saves one image that holds the overlay and the photo', { tag: '@acceptance-11' }, async ({ app, page }) => {
  await app.launch({ path: '/frames', ...WITH_CAMERA, controls: { isLucky: false } });

  await pressButton(page, 'Cloud road, with Mokumo');
  await takeAndSavePhoto(page);

  await expectComposite(await getSingleGalleryImage(app), 'cloud-walk', BACK_SCENE_PATH);
});

test('saves a JPEG of 1536 by 2048 pixels without EXIF metadata', async ({ app, page }) => {
  await app.launch({ path: '/frames/hinomisaki', ...WITH_CAMERA });

  await takeAndSavePhoto(page);

  const { format, width, height, exif } = await sharp(await getSingleGalleryImage(app)).metadata();
  expect({ format, width, height, exif }).toEqual({ format: 'jpeg', width: 1536, height: 2048, exif: undefined });
});

test('saves one image with unmirrored text when Save is tapped twice for a selfie', async ({ app, page }) => {
  await app.launch({ path: '/frames/shinji-waves', ...WITH_CAMERA });
  await pressButton(page, 'Switch to front camera');
  await pressButton(page, 'Take photo');

  await page.getByRole('button', { name: 'Save' }).dblclick();
  await expect(page.getByText('Saved to your gallery')).toBeVisible();

  await expectComposite(await getSingleGalleryImage(app), 'shinji-waves', FRONT_SCENE_PATH);
});

for (const { deviceRotation, scenePath } of [
  { deviceRotation: 0, scenePath: BACK_SCENE_PATH },
  { deviceRotation: 90, scenePath: TURNED_SCENE_PATH },
] as const) {
  test(`saves an upright landscape image with the phone at ${deviceRotation} degrees`, async ({ app, page }) => {
    await app.launch({ path: '/frames/yonago-and-daisen', ...WITH_CAMERA, controls: { deviceRotation } });

    await takeAndSavePhoto(page);

    await expectComposite(await getSingleGalleryImage(app), 'yonago-and-daisen', scenePath);
  });
}

test('omits the lucky animation from the saved image', async ({ app, page }) => {
  await app.launch({ path: '/frames/winter-camellia', ...WITH_CAMERA, controls: { isLucky: true } });

  await takeAndSavePhoto(page);

  await expectComposite(await getSingleGalleryImage(app), 'winter-camellia', BACK_SCENE_PATH);
});

test('removes the lucky animation when it ends and keeps the fortune', async ({ app, page }) => {
  await app.launch({ path: '/frames/cloud-walk', ...WITH_CAMERA, controls: { isLucky: true } });

  await pressButton(page, 'Take photo');

  await expect(page.getByTestId('lucky-animation')).toBeVisible();
  await expect(page.getByTestId('lucky-animation')).toBeHidden();
  await expect(page.getByText('Lucky shot!')).toBeVisible();
});

test('the frame grid has no serious accessibility violations', async ({ app, page }) => {
  await app.launch({ path: '/frames' });
  await page.getByText('Cloud road').waitFor();

  expect(await findSeriousViolations(page)).toEqual([]);
});

test('the frame camera has no serious accessibility violations', async ({ app, page }) => {
  await app.launch({ path: '/frames/hinomisaki', ...WITH_CAMERA });
  await page.getByRole('button', { name: 'Take photo', disabled: false }).waitFor();

  expect(await findSeriousViolations(page)).toEqual([]);
});

test('the photo preview has no serious accessibility violations', async ({ app, page }) => {
  await app.launch({ path: '/frames/cloud-walk', ...WITH_CAMERA, controls: { isLucky: true } });
  await pressButton(page, 'Take photo');
  await page.getByRole('button', { name: 'Save', disabled: false }).waitFor();

  expect(await findSeriousViolations(page)).toEqual([]);
});
