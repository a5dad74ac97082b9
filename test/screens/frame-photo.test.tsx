import { fireEvent, screen } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';
import type * as Reanimated from 'react-native-reanimated';

import { setAppState } from '@test/app-state';
import { createFakeDevice } from '@test/fake-device';
import {
  BACK_PHOTO_URI,
  emitLayerEvent,
  getButton,
  getCompositeLayers,
  INCLUDE_HIDDEN,
  openFrameCamera,
  openPhotoPreview,
  PORTRAIT_FRAME,
  pressButton,
  takePhoto,
} from '@test/frame-camera';
import { advanceTime } from '@test/render-app';

function getLayerUris() {
  return getCompositeLayers().map((layer) => (layer.props.source as { uri: string }).uri);
}

describe('saving a photo', () => {
  it('adds one capture of the photo under the overlay to the gallery (acceptance 11)', async () => {
    const { device } = await openFrameCamera();

    await takePhoto();
    await pressButton('Save');

    expect(getLayerUris()).toEqual([BACK_PHOTO_URI, expect.stringMatching(/^file:.*torii/)]);
    expect(device.gallery.savedUris).toEqual(['file:///tmp/capture-1.jpg']);
  });

  it('adds one image when Save is pressed twice for a front-camera photo', async () => {
    const { device } = await openFrameCamera();
    await pressButton('Switch to front camera');
    await takePhoto();
    const saveButton = getButton('Save');

    await fireEvent.press(saveButton);
    await fireEvent.press(saveButton);
    await advanceTime(0);

    expect(device.gallery.savedUris).toHaveLength(1);
  });

  it.each([
    { frameLabel: 'Torii', width: 1536, height: 2048 },
    { frameLabel: 'Harbor', width: 2048, height: 1536 },
  ])('lays out the composite of $frameLabel at $width by $height pixels', async ({ frameLabel, width, height }) => {
    await openPhotoPreview({ frameLabel });

    expect(screen.getByTestId('composite', INCLUDE_HIDDEN)).toHaveStyle({
      width: width / PixelRatio.get(),
      height: height / PixelRatio.get(),
    });
  });

  it('decodes the photo layer without downsampling', async () => {
    await openPhotoPreview();

    expect(getCompositeLayers()[0]).toHaveProp('resizeMethod', 'none');
  });

  it('exposes the preview to screen readers as one image', async () => {
    await openPhotoPreview();

    expect(screen.getByRole('img', { name: 'Your photo with its frame' })).toBeOnTheScreen();
  });

  it.each(['Save', 'Share'])('disables %s while only the photo layer has loaded', async (buttonName) => {
    await openFrameCamera();
    await pressButton('Take photo');

    await emitLayerEvent('load', getCompositeLayers().slice(0, 1));

    expect(getButton(buttonName)).toBeDisabled();
  });

  it('enables Save when layers that failed to load are retried', async () => {
    await openFrameCamera();
    await pressButton('Take photo');
    await emitLayerEvent('error');

    await pressButton('Try again');
    await emitLayerEvent('load');

    expect(getButton('Save')).toBeEnabled();
  });

  it('keeps the photo when the capture of the composite rejects', async () => {
    const { device } = await openPhotoPreview();
    device.viewCapture.captureJpeg.mockRejectedValueOnce(new Error('Failed to capture view snapshot'));

    await pressButton('Save');

    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(device.files.deletedUris).toEqual([]);
  });

  it('saves on retry after the capture of the composite rejects', async () => {
    const { device } = await openPhotoPreview();
    device.viewCapture.captureJpeg.mockRejectedValueOnce(new Error('Failed to capture view snapshot'));
    await pressButton('Save');

    await pressButton('Save');

    expect(device.gallery.savedUris).toHaveLength(1);
  });

  it('offers Share when the gallery permission is denied', async () => {
    const { device } = await openPhotoPreview();
    device.gallery.requestWritePermission.mockResolvedValue(false);

    await pressButton('Save');

    expect(screen.getByText(/You can share the photo instead/)).toBeOnTheScreen();
    expect(getButton('Share')).toBeEnabled();
  });

  it('keeps the photo when a sync retires its frame', async () => {
    const { api, stores } = await openPhotoPreview();
    api.saveItems('frames', [{ ...PORTRAIT_FRAME, published: false }]);

    await setAppState('background');
    await setAppState('active');
    await advanceTime(0);

    expect(stores.catalog.getState().frames).toHaveLength(2);
    expect(getButton('Save')).toBeEnabled();
  });
});

describe('sharing a photo', () => {
  it('passes the composite to the share sheet', async () => {
    const { device } = await openPhotoPreview();

    await pressButton('Share');

    expect(device.sharing.shareImage).toHaveBeenCalledWith('file:///tmp/capture-1.jpg');
  });

  it('shows an error when the share sheet rejects', async () => {
    const { device } = await openPhotoPreview();
    device.sharing.shareImage.mockRejectedValueOnce(new Error('Failed to share the file'));

    await pressButton('Share');

    expect(screen.getByText('Couldn’t share the photo. Try again.')).toBeOnTheScreen();
  });
});

describe('leaving the preview', () => {
  it.each(['Retake', 'Close'])('deletes both temporary files on %s', async (buttonName) => {
    const { device } = await openPhotoPreview();
    await pressButton('Save');

    await pressButton(buttonName);

    expect(device.files.deletedUris).toEqual([BACK_PHOTO_URI]);
    expect(device.viewCapture.temporaryUris.size).toBe(0);
  });

  it.each([
    { isConfirmed: true, expectedPathname: '/frames' },
    { isConfirmed: false, expectedPathname: '/frames/torii' },
  ])(
    'is at $expectedPathname when the dialog for an unsaved photo resolves to $isConfirmed',
    async ({ isConfirmed, expectedPathname }) => {
      const { device, getPathname } = await openPhotoPreview();
      device.dialogs.confirmAction.mockResolvedValue(isConfirmed);

      await pressButton('Close');

      expect(getPathname()).toBe(expectedPathname);
    },
  );

  it('closes without a dialog when the photo is saved', async () => {
    const { device } = await openPhotoPreview();
    await pressButton('Save');

    await pressButton('Close');

    expect(device.dialogs.confirmAction).not.toHaveBeenCalled();
  });
});

describe('lucky moment', () => {
  const reducedMotionSpy = jest.spyOn(
    jest.requireMock<typeof Reanimated>('react-native-reanimated'),
    'useReducedMotion',
  );

  function openMascotCamera(randomValue: number) {
    const device = createFakeDevice();
    device.random.getNumber.mockReturnValue(randomValue);
    return openFrameCamera({ device, frameLabel: 'Clouds, with Mokumo' });
  }

  afterEach(() => reducedMotionSpy.mockReturnValue(false));

  it('plays the animation and a haptic with a fortune when the random value is 0.05', async () => {
    const { device } = await openMascotCamera(0.05);

    await takePhoto();

    expect(screen.getByTestId('lucky-animation', INCLUDE_HIDDEN)).toBeOnTheScreen();
    expect(device.haptics.playSuccess).toHaveBeenCalledTimes(1);
    expect(screen.getByText('The gods of Izumo have heard your wish.')).toBeOnTheScreen();
  });

  it('keeps the animation when the player reports a cancelled run', async () => {
    await openMascotCamera(0);
    await takePhoto();

    await fireEvent(screen.getByTestId('lucky-animation-player', INCLUDE_HIDDEN), 'animationFinish', true);

    expect(screen.getByTestId('lucky-animation', INCLUDE_HIDDEN)).toBeOnTheScreen();
  });

  it.each([
    { eventName: 'animationFinish', argument: false },
    { eventName: 'animationFailure', argument: 'Unable to parse composition' },
  ])('removes the animation and keeps the fortune on $eventName', async ({ eventName, argument }) => {
    await openMascotCamera(0);
    await takePhoto();

    await fireEvent(screen.getByTestId('lucky-animation-player', INCLUDE_HIDDEN), eventName, argument);

    expect(screen.queryByTestId('lucky-animation', INCLUDE_HIDDEN)).not.toBeOnTheScreen();
    expect(screen.getByText('Lucky shot!')).toBeOnTheScreen();
  });

  it('shows no fortune when the random value is 0.1', async () => {
    await openMascotCamera(0.1);

    await takePhoto();

    expect(screen.queryByText('Lucky shot!')).not.toBeOnTheScreen();
  });

  it('shows the fortune without the animation when motion is reduced', async () => {
    reducedMotionSpy.mockReturnValue(true);
    await openMascotCamera(0);

    await takePhoto();

    expect(screen.getByText('Lucky shot!')).toBeOnTheScreen();
    expect(screen.queryByTestId('lucky-animation', INCLUDE_HIDDEN)).not.toBeOnTheScreen();
  });

  it('neither stores nor sends the result', async () => {
    const { device, api } = await openMascotCamera(0);
    const setStoredValue = jest.spyOn(device.storage, 'set');
    const initialRequestCount = api.requests.length;

    await takePhoto();

    expect(setStoredValue).not.toHaveBeenCalled();
    expect(api.requests).toHaveLength(initialRequestCount);
  });
});
