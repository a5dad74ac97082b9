import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeApi } from './fake-api';
import { createFakeDevice } from './fake-device';
import { createFrame, createText } from './fixtures';
import { pressControl, renderApp } from './render-app';

export const PORTRAIT_FRAME = createFrame();
export const LANDSCAPE_FRAME = createFrame({
  id: 'harbor',
  name: createText({ en: 'Harbor' }),
  overlayUrl: '/media/harbor',
  orientation: 'landscape',
});
export const MASCOT_FRAME = createFrame({
  id: 'clouds',
  name: createText({ en: 'Clouds' }),
  overlayUrl: '/media/clouds',
  mascot: true,
});
export const FRAMES = [PORTRAIT_FRAME, LANDSCAPE_FRAME, MASCOT_FRAME];

export const BACK_PHOTO_URI = 'file:///cache/back-photo.jpg';
export const INCLUDE_HIDDEN = { includeHiddenElements: true };

export function getButton(name: string) {
  return screen.getByRole('button', { name });
}

export function pressButton(name: string) {
  return pressControl('button', name);
}

/** Launches the app on the Frames tab, with the camera permission granted. */
export function renderFrameGrid({ device = createFakeDevice(), frames = FRAMES } = {}) {
  device.camera.setPermission('granted');
  return renderApp({ device, api: createFakeApi({ frames }), initialUrl: '/frames' });
}

export async function openFrameCamera({ device = createFakeDevice(), frameLabel = 'Torii' } = {}) {
  const app = await renderFrameGrid({ device });
  await pressButton(frameLabel);
  return app;
}

/** Returns the images of the view that is captured, from bottom to top. */
export function getCompositeLayers() {
  return screen.getAllByTestId('composite-layer', INCLUDE_HIDDEN);
}

export async function emitLayerEvent(eventName: 'load' | 'error', layers = getCompositeLayers()) {
  for (const layer of layers) await fireEvent(layer, eventName);
}

export async function takePhoto() {
  await pressButton('Take photo');
  await emitLayerEvent('load');
}

export async function openPhotoPreview(options?: Parameters<typeof openFrameCamera>[0]) {
  const app = await openFrameCamera(options);
  await takePhoto();
  return app;
}
