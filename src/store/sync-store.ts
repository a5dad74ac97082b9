import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FilesCapability } from '@/device/files';
import { createCoalescedTask } from '@/lib/async-tasks';
import type { CatalogStore } from '@/store/catalog-store';
import type { ConnectionStore } from '@/store/connection-store';
import type { LikesStore } from '@/store/likes-store';
import type { MediaStore } from '@/store/media-store';
import type { OfflineDownloadStore } from '@/store/offline-download-store';
import type { SessionStore } from '@/store/session-store';
import type { UserRecordsStore } from '@/store/user-records-store';

type SyncState = {
  isSyncing: boolean;
  /** The first error of the latest sync, or null when it succeeded. */
  syncError: unknown;
  /** Syncs the catalog and the account. Never rejects; media downloads continue after it resolves. */
  syncAll: () => Promise<void>;
  /** Syncs only when the device is offline, a sync or the offline download failed, or mutations are queued. */
  retrySync: () => Promise<void>;
  /** Downloads the whole catalog again and drops cached images. Rejects, changing nothing, when the download fails. */
  clearCache: () => Promise<void>;
};

export type SyncStore = StoreApi<SyncState>;

type SyncStoreDependencies = {
  files: FilesCapability;
  connection: ConnectionStore;
  catalog: CatalogStore;
  session: SessionStore;
  userRecords: UserRecordsStore;
  likes: LikesStore;
  media: MediaStore;
  offlineDownload: OfflineDownloadStore;
};

export function createSyncStore(dependencies: SyncStoreDependencies): SyncStore {
  const { files, connection, catalog, session, userRecords, likes, media, offlineDownload } = dependencies;

  async function syncContent(options: { isFullReload: boolean }): Promise<void> {
    await catalog.getState().syncCatalog(options);
    connection.getState().recordSyncTime();
    void media.getState().syncOverlays();
    void offlineDownload.getState().syncPhotos();
  }

  return createStore<SyncState>((set, get) => ({
    isSyncing: false,
    syncError: null,

    syncAll: createCoalescedTask(async () => {
      set({ isSyncing: true });
      const results = await Promise.allSettled([
        syncContent({ isFullReload: false }),
        userRecords.getState().syncUserRecords(),
        likes.getState().syncLikes(),
        session.getState().syncProfile(),
        session.getState().syncSocialProvider(),
      ]);
      set({ isSyncing: false, syncError: results.find((result) => result.status === 'rejected')?.reason ?? null });
    }),

    retrySync: async () => {
      const needsRetry =
        connection.getState().isOffline ||
        get().syncError !== null ||
        offlineDownload.getState().failure === 'interrupted' ||
        userRecords.getState().pendingMutationCount > 0;
      if (needsRetry) await get().syncAll();
    },

    clearCache: async () => {
      await syncContent({ isFullReload: true });
      await files.clearImageCache();
    },
  }));
}
