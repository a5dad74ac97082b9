import type { GalleryCapability } from '@/device/gallery';

export function createFakeGallery() {
  const savedUris: string[] = [];
  const capability = {
    requestWritePermission: jest.fn(() => Promise.resolve(true)),
    saveImage: jest.fn((fileUri: string) => {
      savedUris.push(fileUri);
      return Promise.resolve();
    }),
  } satisfies GalleryCapability;

  return { ...capability, savedUris };
}
