import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeDevice } from '@test/fake-device';
import { fetchImageContent } from '@test/fakes/files';
import {
  getButton,
  openFrameCamera,
  PORTRAIT_FRAME,
  pressButton,
  renderFrameGrid,
  takePhoto,
} from '@test/frame-camera';
import { renderApp, restartApp } from '@test/render-app';

function getCardLabels() {
  return screen
    .getAllByRole('button', { name: /Torii|Harbor|Clouds/ })
    .map((card) => String(card.props.accessibilityLabel))
    .sort();
}

describe('frame grid', () => {
  it.each([
    { filter: 'All', expectedLabels: ['Clouds, with Mokumo', 'Harbor', 'Torii'] },
    { filter: 'With Mokumo', expectedLabels: ['Clouds, with Mokumo'] },
    { filter: 'Scenery', expectedLabels: ['Harbor', 'Torii'] },
  ])('lists $expectedLabels for the filter $filter', async ({ filter, expectedLabels }) => {
    await renderFrameGrid();

    await fireEvent.press(screen.getByRole('tab', { name: filter }));

    expect(getCardLabels()).toEqual(expectedLabels);
  });

  it('shows an empty state when the catalog has no frames', async () => {
    await renderFrameGrid({ frames: [] });

    expect(screen.getByText('No frames yet')).toBeOnTheScreen();
  });

  it('offers all frames when the filter matches none', async () => {
    await renderFrameGrid({ frames: [PORTRAIT_FRAME] });
    await fireEvent.press(screen.getByRole('tab', { name: 'With Mokumo' }));

    await pressButton('Show all frames');

    expect(getCardLabels()).toEqual(['Torii']);
  });

  it('mounts no camera for an unknown frameId', async () => {
    const device = createFakeDevice();
    device.camera.setPermission('granted');

    await renderApp({ device, initialUrl: '/frames/unknown' });

    expect(device.camera.state.maxMountedCount).toBe(0);
  });
});

describe('frame overlays', () => {
  function createDeviceWithFailingDownloads() {
    const device = createFakeDevice();
    device.files.fetchContent = () => Promise.reject(new Error('Network Error'));
    return device;
  }

  it('saves a photo after an offline restart, with a frame that was never opened', async () => {
    const { device, api } = await renderFrameGrid();
    api.setNetworkBehavior('offline');
    device.files.fetchContent = () => Promise.reject(new Error('Network Error'));
    await restartApp({ device, api, initialUrl: '/frames/harbor' });

    await takePhoto();
    await pressButton('Save');

    expect(device.gallery.savedUris).toHaveLength(1);
  });

  it('disables the shutter while the overlay is downloading', async () => {
    const device = createFakeDevice();
    device.files.fetchContent = () => new Promise(() => undefined);

    await openFrameCamera({ device });

    expect(screen.getByText('Downloading this frame…')).toBeOnTheScreen();
    expect(getButton('Take photo')).toBeDisabled();
  });

  it('says in the grid that a download failed', async () => {
    await renderFrameGrid({ device: createDeviceWithFailingDownloads() });

    expect(screen.getByText(/^Some frames didn’t download/)).toBeOnTheScreen();
  });

  it('removes the notice from the grid when a failed download is retried', async () => {
    const { device } = await renderFrameGrid({ device: createDeviceWithFailingDownloads() });
    device.files.fetchContent = fetchImageContent;

    await pressButton('Try again');

    expect(screen.queryByText(/^Some frames didn’t download/)).not.toBeOnTheScreen();
  });

  it('enables the shutter when a failed download is retried', async () => {
    const { device } = await openFrameCamera({ device: createDeviceWithFailingDownloads() });
    device.files.fetchContent = fetchImageContent;

    await pressButton('Try again');

    expect(getButton('Take photo')).toBeEnabled();
  });
});
