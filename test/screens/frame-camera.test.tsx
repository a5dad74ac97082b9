import { act, fireEvent, screen } from '@testing-library/react-native';

import type { PermissionStatus } from '@/device/permission';
import { setAppState } from '@test/app-state';
import { createFakeApi } from '@test/fake-api';
import { createFakeDevice, type FakeDevice } from '@test/fake-device';
import {
  BACK_PHOTO_URI,
  FRAMES,
  getButton,
  getCompositeLayers,
  openFrameCamera,
  pressButton,
  takePhoto,
} from '@test/frame-camera';
import { advanceTime, renderApp } from '@test/render-app';

function renderWithPermission(status: PermissionStatus) {
  const device = createFakeDevice();
  device.camera.setPermission(status);
  return renderApp({ device, api: createFakeApi({ frames: FRAMES }), initialUrl: '/frames/torii' });
}

function delayNextPhoto(device: FakeDevice, delayMs: number) {
  device.camera.takePhoto.mockImplementationOnce(
    () => new Promise((resolve) => setTimeout(() => resolve(BACK_PHOTO_URI), delayMs)),
  );
}

async function startThreeSecondTimer() {
  await pressButton('Timer: off');
  await pressButton('Take photo');
}

/** Renders after each second, because a render schedules the timer's next tick. */
async function advanceSeconds(seconds: number) {
  for (let elapsedSeconds = 0; elapsedSeconds < seconds; elapsedSeconds += 1) await advanceTime(1000);
}

describe('camera permission', () => {
  it('opens the camera when the user continues and grants the permission', async () => {
    await renderWithPermission('undetermined');

    await pressButton('Continue');

    expect(getButton('Take photo')).toBeEnabled();
  });

  it('offers the system settings when the permission is denied', async () => {
    const { device } = await renderWithPermission('denied');

    await pressButton('Open Settings');

    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
    expect(device.links.openSettings).toHaveBeenCalledTimes(1);
  });

  it('opens the camera on return from the system settings with the permission granted', async () => {
    const { device } = await renderWithPermission('denied');
    await setAppState('background');
    device.camera.setPermission('granted');

    await setAppState('active');

    expect(getButton('Take photo')).toBeEnabled();
  });
});

describe('camera controls', () => {
  it('takes the photo with the flash when it is on', async () => {
    const { device } = await openFrameCamera();
    await fireEvent.press(screen.getByRole('switch', { name: 'Flash' }));

    await takePhoto();

    expect(device.camera.takePhoto).toHaveBeenCalledWith({ facing: 'back', isFlashOn: true });
  });

  it('composites the frame that is selected in the strip', async () => {
    await openFrameCamera();
    await fireEvent.press(screen.getByRole('radio', { name: 'Harbor' }));

    await takePhoto();

    expect(getCompositeLayers()[1]).toHaveProperty('props.source.uri', expect.stringContaining('harbor'));
  });

  it('keeps the front camera after a retake', async () => {
    await openFrameCamera();
    await pressButton('Switch to front camera');
    await takePhoto();

    await pressButton('Retake');

    expect(screen.getByTestId('camera-preview-front')).toBeOnTheScreen();
  });

  it.each([
    { rotation: 90, expectedAngle: '-90deg' },
    { rotation: -90, expectedAngle: '90deg' },
  ] as const)(
    'rotates the overlay by $expectedAngle when the phone is turned by $rotation degrees',
    async ({ rotation, expectedAngle }) => {
      const { device } = await openFrameCamera({ frameLabel: 'Harbor' });

      await act(() => device.deviceOrientation.emitRotation(rotation));

      expect(screen.getByTestId('viewfinder-overlay')).toHaveStyle({ transform: [{ rotate: expectedAngle }] });
    },
  );
});

describe('self-timer', () => {
  it('takes the photo after 3 seconds', async () => {
    await openFrameCamera();
    await startThreeSecondTimer();

    await advanceSeconds(3);

    expect(screen.getByText('Your photo')).toBeOnTheScreen();
  });

  it('shows 1 after 9 seconds of the 10-second timer', async () => {
    await openFrameCamera();
    await pressButton('Timer: off');
    await pressButton('Timer: 3 seconds');
    await pressButton('Take photo');

    await advanceSeconds(9);

    expect(screen.getByRole('timer')).toHaveTextContent('1');
  });

  it('takes no photo when the timer is cancelled', async () => {
    const { device } = await openFrameCamera();
    await startThreeSecondTimer();

    await pressButton('Cancel timer');
    await advanceSeconds(3);

    expect(device.camera.takePhoto).not.toHaveBeenCalled();
  });

  it('takes no photo when the app enters the background during the countdown', async () => {
    const { device } = await openFrameCamera();
    await startThreeSecondTimer();

    await setAppState('background');
    await setAppState('active');
    await advanceSeconds(3);

    expect(device.camera.takePhoto).not.toHaveBeenCalled();
  });
});

describe('camera lifecycle', () => {
  it('releases the camera and the accelerometer in the background', async () => {
    const { device } = await openFrameCamera();

    await setAppState('background');

    expect(device.camera.state.mountedCount).toBe(0);
    expect(device.deviceOrientation.getListenerCount()).toBe(0);
  });

  it('releases the camera while the photo is previewed', async () => {
    const { device } = await openFrameCamera();

    await takePhoto();

    expect(device.camera.state.mountedCount).toBe(0);
  });

  it.each(['Try again', 'Switch to front camera'])(
    'recovers from an unavailable camera with %s',
    async (buttonName) => {
      const device = createFakeDevice();
      device.camera.state.isAvailable = false;
      await openFrameCamera({ device });
      device.camera.state.isAvailable = true;

      await pressButton(buttonName);

      expect(getButton('Take photo')).toBeEnabled();
    },
  );

  it('shows an error when takePhoto rejects', async () => {
    const { device } = await openFrameCamera();
    device.camera.takePhoto.mockRejectedValueOnce(new Error('Failed to capture image'));

    await pressButton('Take photo');

    expect(screen.getByText('Couldn’t take the photo. Try again.')).toBeOnTheScreen();
  });

  it('enables the shutter again when takePhoto exceeds 10 seconds', async () => {
    const { device } = await openFrameCamera();
    delayNextPhoto(device, 60_000);
    await pressButton('Take photo');

    await advanceTime(10_000);

    expect(getButton('Take photo')).toBeEnabled();
  });

  it('takes one photo when the shutter is pressed twice', async () => {
    const { device } = await openFrameCamera();
    delayNextPhoto(device, 500);

    await pressButton('Take photo');
    await pressButton('Take photo');

    expect(device.camera.takePhoto).toHaveBeenCalledTimes(1);
  });

  it('deletes a photo that arrives after the camera was closed', async () => {
    const { device } = await openFrameCamera();
    delayNextPhoto(device, 500);
    await pressButton('Take photo');

    await pressButton('Close');
    await advanceTime(500);

    expect(device.files.deletedUris).toEqual([BACK_PHOTO_URI]);
  });
});
