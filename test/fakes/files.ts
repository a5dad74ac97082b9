import type { DownloadRequest, FilesCapability } from '@/device/files';
import { rejectOnAbort } from '@test/fake-api/connection';

const STORAGE_URI = 'file:///documents/media/';
const WEBP_CONTENT = 'RIFF....WEBP';

type FakeFiles = FilesCapability & {
  availableBytes: number;
  /** Resolves to the content of a download. Tests replace it to fail or delay downloads. */
  fetchContent: (request: DownloadRequest) => Promise<string>;
  downloadedUrls: string[];
  deletedUris: string[];
  imageCacheClearCount: number;
};

export function fetchImageContent(): Promise<string> {
  return Promise.resolve(WEBP_CONTENT);
}

/** A download that never finishes, and rejects when it is aborted. */
export function waitForAbort({ signal }: DownloadRequest): Promise<string> {
  return rejectOnAbort(signal);
}

export function createFakeFiles(): FakeFiles {
  const storedUris = new Set<string>();

  const files: FakeFiles = {
    availableBytes: 8_000_000_000,
    fetchContent: fetchImageContent,
    downloadedUrls: [],
    deletedUris: [],
    imageCacheClearCount: 0,

    listStoredFiles: () => [...storedUris].map((uri) => ({ name: uri.slice(STORAGE_URI.length), uri })),
    getAvailableBytes: () => files.availableBytes,
    downloadTemporaryFile: async (request) => {
      const content = await files.fetchContent(request);
      if (files.availableBytes < content.length) throw new Error('ENOSPC: no space left on device');
      files.downloadedUrls.push(request.url);
      return { uri: `file:///cache/${request.name}`, bytes: new TextEncoder().encode(content) };
    },
    storeFile: (_temporaryUri, name) => {
      storedUris.add(STORAGE_URI + name);
      return Promise.resolve({ name, uri: STORAGE_URI + name });
    },
    deleteFile: (uri) => {
      storedUris.delete(uri);
      files.deletedUris.push(uri);
    },
    clearImageCache: () => {
      files.imageCacheClearCount += 1;
      return Promise.resolve();
    },
  };
  return files;
}
