import type { CameraHandle } from '@/device/camera';
import type { FilesCapability } from '@/device/files';
import { runWithTimeout } from '@/lib/async-tasks';

/** An Android capture that is requested while the camera is being configured never settles. */
const CAPTURE_TIMEOUT_MS = 10_000;

/** Resolves to the URI of a temporary photo. A photo that arrives after the timeout or an abort is deleted. */
export function capturePhoto(camera: CameraHandle, files: FilesCapability, parentSignal: AbortSignal): Promise<string> {
  function requestPhoto(signal: AbortSignal): Promise<string> {
    return new Promise((resolve, reject) => {
      signal.addEventListener('abort', () => {
        reject(new Error(`takePhoto was aborted or exceeded ${CAPTURE_TIMEOUT_MS} ms`));
      });
      camera
        .takePhoto()
        .then((uri) => (signal.aborted ? files.deleteFile(uri) : resolve(uri)))
        .catch(reject);
    });
  }

  return runWithTimeout(CAPTURE_TIMEOUT_MS, requestPhoto, parentSignal);
}
