import type { GalleryCapability } from '@/device/gallery';

export function createFakeGallery() {
  const savedUris: string[] = [];
  const capability = {
    requestWritePermission: jest.fn(async () => true),
    saveImage: jest.fn(async (fileUri: string) => {
      savedUris.push(fileUri);
    }),
  } satisfies GalleryCapability;

  return { ...capability, savedUris };
}
