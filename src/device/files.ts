import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

export type StoredFile = { name: string; uri: string };

export type DownloadRequest = {
  url: string;
  name: string;
  signal: AbortSignal;
  /** Called whenever data arrives. */
  onProgress: () => void;
};

/** Stored files are durable: unlike temporary files and the image cache, the system never evicts them. */
export type FilesCapability = {
  listStoredFiles: () => StoredFile[];
  getAvailableBytes: () => number;
  downloadTemporaryFile: (request: DownloadRequest) => Promise<{ uri: string; bytes: Uint8Array }>;
  /** Moves a temporary file into durable storage. */
  storeFile: (temporaryUri: string, name: string) => Promise<StoredFile>;
  /** Deletes a stored or temporary file. Does nothing when the file is missing. */
  deleteFile: (uri: string) => void;
  clearImageCache: () => Promise<void>;
};

function getStorageDirectory(): Directory {
  return new Directory(Paths.document, 'media');
}

export const nativeFiles: FilesCapability = {
  listStoredFiles: () => {
    const directory = getStorageDirectory();
    return directory.exists ? directory.list().map(({ name, uri }) => ({ name, uri })) : [];
  },

  getAvailableBytes: () => Paths.availableDiskSpace,

  downloadTemporaryFile: async ({ url, name, signal, onProgress }) => {
    const file = await File.downloadFileAsync(url, new File(Paths.cache, name), {
      idempotent: true,
      signal,
      onProgress,
    });
    return { uri: file.uri, bytes: await file.bytes() };
  },

  storeFile: async (temporaryUri, name) => {
    const directory = getStorageDirectory();
    directory.create({ idempotent: true });
    const destination = new File(directory, name);
    await new File(temporaryUri).move(destination, { overwrite: true });
    return { name, uri: destination.uri };
  },

  deleteFile: (uri) => {
    const file = new File(uri);
    if (file.exists) file.delete();
  },

  clearImageCache: async () => {
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
};
