import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FilesCapability } from '@/device/files';
import type { StorageCapability } from '@/device/storage';
import { createCoalescedTask } from '@/lib/async-tasks';
import { isRecord } from '@/lib/json';
import { listPhotoFiles, sumPhotoBytes, type MediaFile } from '@/lib/media-files';
import type { ApiClient } from '@/services/api-client';
import type { MediaSize } from '@/services/api-types';
import { createPersistedValue } from '@/services/persisted-value';
import type { CatalogStore } from '@/store/catalog-store';
import type { MediaStore } from '@/store/media-store';

/** The download leaves this much disk space free, so that favorites and photos can still be saved. */
const RESERVED_BYTES = 50_000_000;
const DOWNLOAD_MODES = ['off', 'on', 'paused'] as const;

type DownloadSettings = {
  mode: (typeof DOWNLOAD_MODES)[number];
  isOfferDismissed: boolean;
  /** Size of all photos. Null until the server has reported it. */
  totalBytes: number | null;
};

type OfflineDownloadState = DownloadSettings & {
  /** Why the latest attempt left files missing. */
  failure: 'interrupted' | 'diskFull' | null;
  /** Starts the download, or resumes it with the missing files. */
  startDownload: () => Promise<void>;
  pauseDownload: () => void;
  removeDownload: () => Promise<void>;
  dismissOffer: () => void;
  /** Updates `totalBytes`. Keeps the previous value when the request fails. */
  refreshTotalBytes: () => Promise<void>;
  /** Makes the stored photos match the catalog and `mode`. */
  syncPhotos: () => Promise<void>;
};

export type OfflineDownloadStore = StoreApi<OfflineDownloadState>;

type OfflineDownloadStoreDependencies = {
  storage: StorageCapability;
  files: FilesCapability;
  catalog: CatalogStore;
  media: MediaStore;
  getApi: () => ApiClient;
};

const DEFAULT_SETTINGS: DownloadSettings = { mode: 'off', isOfferDismissed: false, totalBytes: null };

function isDownloadSettings(value: unknown): value is DownloadSettings {
  return isRecord(value) && DOWNLOAD_MODES.some((mode) => mode === value.mode);
}

export function createOfflineDownloadStore(dependencies: OfflineDownloadStoreDependencies): OfflineDownloadStore {
  const { storage, files, catalog, media, getApi } = dependencies;
  const { getMissingFiles, downloadMissingFiles, deleteUnusedFiles } = media.getState();
  const persistedSettings = createPersistedValue({
    storage,
    key: 'offline-download',
    version: 1,
    isValid: isDownloadSettings,
  });
  let abortController = new AbortController();

  return createStore<OfflineDownloadState>((set, get) => {
    function saveSettings(changes: Partial<DownloadSettings>): void {
      const { mode, isOfferDismissed, totalBytes } = { ...get(), ...changes };
      persistedSettings.write({ mode, isOfferDismissed, totalBytes });
      set(changes);
    }

    async function fetchMediaSizes(): Promise<MediaSize[] | null> {
      const response = await getApi()
        .getMediaSizes()
        .catch(() => null);
      if (!response) return null;

      saveSettings({ totalBytes: sumPhotoBytes(listPhotoFiles(catalog.getState().spots), response.items) });
      return response.items;
    }

    async function downloadPhotos(photoFiles: MediaFile[]): Promise<OfflineDownloadState['failure']> {
      abortController = new AbortController();
      const { signal } = abortController;
      const mediaSizes = await fetchMediaSizes();
      if (!mediaSizes) return 'interrupted';

      const hasDiskSpace = (): boolean =>
        files.getAvailableBytes() >= sumPhotoBytes(getMissingFiles(photoFiles), mediaSizes) + RESERVED_BYTES;
      if (hasDiskSpace()) await downloadMissingFiles(photoFiles, signal);

      if (signal.aborted || getMissingFiles(photoFiles).length === 0) return null;
      return hasDiskSpace() ? 'interrupted' : 'diskFull';
    }

    return {
      ...(persistedSettings.read() ?? DEFAULT_SETTINGS),
      failure: null,

      startDownload: () => {
        saveSettings({ mode: 'on' });
        return get().syncPhotos();
      },

      pauseDownload: () => {
        saveSettings({ mode: 'paused' });
        abortController.abort();
      },

      removeDownload: () => {
        saveSettings({ mode: 'off', isOfferDismissed: true });
        abortController.abort();
        return get().syncPhotos();
      },

      dismissOffer: () => saveSettings({ isOfferDismissed: true }),

      refreshTotalBytes: async () => {
        await fetchMediaSizes();
      },

      syncPhotos: createCoalescedTask(async () => {
        const { mode } = get();
        const { hasCache, spots } = catalog.getState();
        // Without a catalog, every stored photo would count as unused.
        if (!hasCache) return;

        const photoFiles = mode === 'off' ? [] : listPhotoFiles(spots);
        deleteUnusedFiles('photo', photoFiles);

        set({ failure: null });
        if (mode === 'on' && getMissingFiles(photoFiles).length > 0) set({ failure: await downloadPhotos(photoFiles) });
      }),
    };
  });
}
