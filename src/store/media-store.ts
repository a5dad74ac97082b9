import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FilesCapability } from '@/device/files';
import { createCoalescedTask } from '@/lib/async-tasks';
import { hasMediaKind, listOverlayFiles, type MediaFile, type MediaKind } from '@/lib/media-files';
import { downloadMediaFiles } from '@/services/media-download';
import type { CatalogStore } from '@/store/catalog-store';

type MediaState = {
  /** Local URIs by file name. Read from disk at each launch, because iOS moves the app's directory on update. */
  storedUris: Map<string, string>;
  /** True from a failed overlay download until the next attempt starts. */
  hasOverlayFailure: boolean;
  getMissingFiles: (mediaFiles: MediaFile[]) => MediaFile[];
  /** Never rejects. The files that failed are still missing afterwards. */
  downloadMissingFiles: (mediaFiles: MediaFile[], signal?: AbortSignal) => Promise<void>;
  /** Deletes the stored files of `kind` that are not in `requiredFiles`. */
  deleteUnusedFiles: (kind: MediaKind, requiredFiles: MediaFile[]) => void;
  /** Makes the stored overlays match the catalog's frames. */
  syncOverlays: () => Promise<void>;
};

export type MediaStore = StoreApi<MediaState>;

type MediaStoreDependencies = { files: FilesCapability; apiBaseUrl: string; catalog: CatalogStore };

export function createMediaStore({ files, apiBaseUrl, catalog }: MediaStoreDependencies): MediaStore {
  return createStore<MediaState>((set, get) => ({
    storedUris: new Map(files.listStoredFiles().map(({ name, uri }) => [name, uri])),
    hasOverlayFailure: false,

    getMissingFiles: (mediaFiles) => mediaFiles.filter(({ name }) => !get().storedUris.has(name)),

    downloadMissingFiles: (mediaFiles, signal) =>
      downloadMediaFiles(get().getMissingFiles(mediaFiles), {
        files,
        apiBaseUrl,
        signal,
        onFileStored: ({ name, uri }) => set({ storedUris: new Map(get().storedUris).set(name, uri) }),
      }),

    deleteUnusedFiles: (kind, requiredFiles) => {
      const requiredNames = new Set(requiredFiles.map(({ name }) => name));
      const storedUris = new Map(get().storedUris);
      for (const [name, uri] of storedUris) {
        if (!hasMediaKind(name, kind) || requiredNames.has(name)) continue;
        files.deleteFile(uri);
        storedUris.delete(name);
      }
      if (storedUris.size < get().storedUris.size) set({ storedUris });
    },

    syncOverlays: createCoalescedTask(async () => {
      const overlayFiles = listOverlayFiles(catalog.getState().frames);
      get().deleteUnusedFiles('overlay', overlayFiles);

      set({ hasOverlayFailure: false });
      await get().downloadMissingFiles(overlayFiles);
      set({ hasOverlayFailure: get().getMissingFiles(overlayFiles).length > 0 });
    }),
  }));
}
