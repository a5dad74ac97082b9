import { render } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { Platform } from 'react-native';

import { type CameraPreviewProps, nativeCamera } from '@/device/camera';

jest.mock('expo-camera', () => ({ CameraView: jest.fn(() => null) }));

/** Renders the preview and returns the props that expo-camera received. */
async function renderPreview(props: Omit<CameraPreviewProps, 'onError'>) {
  await render(<nativeCamera.CameraPreview {...props} onError={jest.fn()} />);
  return jest.mocked(CameraView).mock.lastCall?.[0];
}

describe('nativeCamera.CameraPreview', () => {
  it.each([
    { facing: 'back', isFlashOn: true, expectedMode: 'on' },
    { facing: 'front', isFlashOn: true, expectedMode: 'screen' },
    { facing: 'front', isFlashOn: false, expectedMode: 'off' },
  ] as const)(
    'sets flash to $expectedMode for facing $facing and isFlashOn $isFlashOn',
    async ({ expectedMode, ...props }) => {
      const cameraProps = await renderPreview(props);

      expect(cameraProps?.flash).toBe(expectedMode);
    },
  );

  it.each([
    { facing: 'back', expectedMirror: false },
    { facing: 'front', expectedMirror: true },
  ] as const)('sets mirror to $expectedMirror for facing $facing', async ({ facing, expectedMirror }) => {
    const cameraProps = await renderPreview({ facing });

    expect(cameraProps?.mirror).toBe(expectedMirror);
  });

  it('limits pictureSize to 4096x3072 on Android only', async () => {
    const cameraProps = await renderPreview({ facing: 'back' });

    expect(cameraProps?.pictureSize).toBe(Platform.select({ android: '4096x3072' }));
  });
});
