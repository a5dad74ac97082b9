import { Asset, type PermissionResponse, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';

import { nativeGallery } from '@/device/gallery';

jest.mock('expo-media-library', () => ({ Asset: { create: jest.fn() }, requestPermissionsAsync: jest.fn() }));

const ANDROID_10_API_LEVEL = 29;
const ANDROID_11_API_LEVEL = 30;

function mockSystem({ apiLevel, granted }: { apiLevel: number; granted: boolean }) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  jest
    .mocked(requestPermissionsAsync)
    .mockClear()
    .mockResolvedValue({ granted } as PermissionResponse);
}

describe('nativeGallery', () => {
  it('requests write-only access on iOS and Android 10', async () => {
    mockSystem({ apiLevel: ANDROID_10_API_LEVEL, granted: true });

    await nativeGallery.requestWritePermission();

    expect(requestPermissionsAsync).toHaveBeenCalledWith(true);
  });

  it.each([true, false])('resolves to %s when the prompt reports that value as granted', async (granted) => {
    mockSystem({ apiLevel: ANDROID_10_API_LEVEL, granted });

    expect(await nativeGallery.requestWritePermission()).toBe(granted);
  });

  it('prompts on iOS but not on Android 11', async () => {
    mockSystem({ apiLevel: ANDROID_11_API_LEVEL, granted: true });

    await nativeGallery.requestWritePermission();

    expect(requestPermissionsAsync).toHaveBeenCalledTimes(Platform.select({ ios: 1, default: 0 }));
  });

  it('creates an asset without an album from fileUri', async () => {
    await nativeGallery.saveImage('file:///tmp/photo.jpg');

    expect(jest.mocked(Asset).create.mock.calls).toEqual([['file:///tmp/photo.jpg']]);
  });
});
