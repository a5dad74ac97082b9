import { createStore, type StoreApi } from 'zustand/vanilla';

import type { StorageCapability } from '@/device/storage';
import { type ArSettings, clampArSettings, MAX_RANGE_KM } from '@/lib/ar-settings';
import { isRecord } from '@/lib/json';
import type { Genre } from '@/services/api-types';
import { createPersistedValue } from '@/services/persisted-value';

type StoredSettings = { rangeKm: number; hasShownPassengerNotice: boolean };

export type ArSettingsState = ArSettings &
  StoredSettings & {
    /** Null shows every genre. */
    genre: Genre | null;
    isPassengerNoticeVisible: boolean;
    updateSettings: (changes: Partial<ArSettings>) => void;
    setGenre: (genre: Genre | null) => void;
    dismissPassengerNotice: () => void;
  };

export type ArSettingsStore = StoreApi<ArSettingsState>;

const DEFAULT_SETTINGS: StoredSettings = { rangeKm: MAX_RANGE_KM.walking, hasShownPassengerNotice: false };

function isStoredSettings(value: unknown): value is StoredSettings {
  return isRecord(value) && typeof value.rangeKm === 'number' && typeof value.hasShownPassengerNotice === 'boolean';
}

/** Each launch starts in walking mode, with the stored range limited to that mode. */
export function createArSettingsStore({ storage }: { storage: StorageCapability }): ArSettingsStore {
  const persistedValue = createPersistedValue({ storage, key: 'ar-settings', version: 1, isValid: isStoredSettings });
  const storedSettings = persistedValue.read() ?? DEFAULT_SETTINGS;

  const store = createStore<ArSettingsState>((set, get) => ({
    ...storedSettings,
    ...clampArSettings({ mode: 'walking', rangeKm: storedSettings.rangeKm }),
    genre: null,
    isPassengerNoticeVisible: false,

    updateSettings: (changes) => {
      const { mode, rangeKm, hasShownPassengerNotice, isPassengerNoticeVisible } = get();
      const settings = clampArSettings({ mode, rangeKm, ...changes });
      const isDriving = settings.mode === 'driving';
      set({
        ...settings,
        isPassengerNoticeVisible: isDriving && (isPassengerNoticeVisible || !hasShownPassengerNotice),
        hasShownPassengerNotice: hasShownPassengerNotice || isDriving,
      });
    },
    setGenre: (genre) => set({ genre }),
    dismissPassengerNotice: () => set({ isPassengerNoticeVisible: false }),
  }));

  store.subscribe(({ rangeKm, hasShownPassengerNotice }) => persistedValue.write({ rangeKm, hasShownPassengerNotice }));
  return store;
}
