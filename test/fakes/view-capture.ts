import type { ViewCaptureCapability } from '@/device/view-capture';

export function createFakeViewCapture() {
  let captureCount = 0;
  /** Captures that have not been deleted. */
  const temporaryUris = new Set<string>();
  const capability = {
    captureJpeg: jest.fn(() => {
      captureCount += 1;
      const fileUri = `file:///tmp/capture-${captureCount}.jpg`;
      temporaryUris.add(fileUri);
      return Promise.resolve(fileUri);
    }),
    deleteCapture(fileUri: string) {
      temporaryUris.delete(fileUri);
    },
  } satisfies ViewCaptureCapability;

  return { ...capability, temporaryUris };
}
