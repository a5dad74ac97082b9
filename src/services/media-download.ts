import type { FilesCapability, StoredFile } from '@/device/files';
import { runWithTimeout } from '@/lib/async-tasks';
import { hasImageSignature, type MediaFile } from '@/lib/media-files';

/** The longest time that a download may receive no data. */
export const DOWNLOAD_TIMEOUT_MS = 60_000;
const WORKER_COUNT = 4;

type DownloadOptions = {
  files: FilesCapability;
  apiBaseUrl: string;
  signal?: AbortSignal;
  onFileStored: (file: StoredFile) => void;
};

/** Only a complete image enters durable storage: Android leaves partial files, and captive portals send HTML. */
async function downloadMediaFile({ name, path }: MediaFile, options: DownloadOptions): Promise<StoredFile> {
  const { files, apiBaseUrl } = options;
  const { uri, bytes } = await runWithTimeout(
    DOWNLOAD_TIMEOUT_MS,
    (signal, restartTimer) =>
      files.downloadTemporaryFile({ url: apiBaseUrl + path, name, signal, onProgress: restartTimer }),
    options.signal,
  );

  if (!hasImageSignature(bytes)) {
    files.deleteFile(uri);
    throw new Error(`The response for ${path} is not an image`);
  }
  return files.storeFile(uri, name);
}

/**
 * Downloads as many of `mediaFiles` as possible and never rejects; `onFileStored` reports each success. A worker stops at
 * its first failure, so one broken file does not block the others, and a lost connection ends the run quickly.
 */
export async function downloadMediaFiles(mediaFiles: MediaFile[], options: DownloadOptions): Promise<void> {
  const queue = [...mediaFiles];

  async function runWorker(): Promise<void> {
    for (let file = queue.shift(); file && !options.signal?.aborted; file = queue.shift()) {
      options.onFileStored(await downloadMediaFile(file, options));
    }
  }

  await Promise.allSettled(Array.from({ length: WORKER_COUNT }, runWorker));
}
