import { createStore, type StoreApi } from 'zustand/vanilla';

import type { StorageCapability } from '@/device/storage';
import { createPersistedValue } from '@/services/persisted-value';

type ConnectionState = {
  /** True when the latest request got no response from the API. */
  isOffline: boolean;
  /** For display only. Sync relies on the server's cursors, never on the device's clock. */
  lastSyncedAtMs: number | null;
  setIsOffline: (isOffline: boolean) => void;
  recordSyncTime: () => void;
};

export type ConnectionStore = StoreApi<ConnectionState>;

export function createConnectionStore({ storage }: { storage: StorageCapability }): ConnectionStore {
  const persistedSyncTime = createPersistedValue({
    storage,
    key: 'last-synced-at',
    version: 1,
    isValid: (value) => typeof value === 'number',
  });

  return createStore<ConnectionState>((set, get) => ({
    isOffline: false,
    lastSyncedAtMs: persistedSyncTime.read(),

    setIsOffline: (isOffline) => {
      if (isOffline !== get().isOffline) set({ isOffline });
    },

    recordSyncTime: () => {
      const lastSyncedAtMs = Date.now();
      persistedSyncTime.write(lastSyncedAtMs);
      set({ lastSyncedAtMs });
    },
  }));
}
