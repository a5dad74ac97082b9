import { captureRef, releaseCapture } from 'react-native-view-shot';

import { nativeViewCapture } from '@/device/view-capture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));

const viewRef = { current: null };

describe('nativeViewCapture', () => {
  it.each(['/tmp/capture.jpg', 'file:///tmp/capture.jpg'])(
    'resolves to a file URI when view-shot returns %s',
    async (result) => {
      jest.mocked(captureRef).mockResolvedValue(result);

      expect(await nativeViewCapture.captureJpeg(viewRef)).toBe('file:///tmp/capture.jpg');
    },
  );

  it('requests a JPEG without width and height, whose units differ by platform', async () => {
    jest.mocked(captureRef).mockResolvedValue('/tmp/capture.jpg');

    await nativeViewCapture.captureJpeg(viewRef);

    expect(captureRef).toHaveBeenLastCalledWith(viewRef, { format: 'jpg', quality: 0.92, useRenderInContext: true });
  });

  it('releases a file URI by its bare path', () => {
    nativeViewCapture.deleteCapture('file:///tmp/capture.jpg');

    expect(releaseCapture).toHaveBeenCalledWith('/tmp/capture.jpg');
  });
});
