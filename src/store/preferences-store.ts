import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppearanceSetting } from '@/device/appearance';
import type { StorageCapability } from '@/device/storage';
import { isRecord } from '@/lib/json';
import { LANGUAGES } from '@/lib/taxonomy';
import type { Language } from '@/services/api-types';
import { createPersistedValue } from '@/services/persisted-value';

export const APPEARANCE_SETTINGS: readonly AppearanceSetting[] = ['system', 'light', 'dark'];

type Preferences = {
  /** Null until the user has chosen one on first launch. */
  language: Language | null;
  appearance: AppearanceSetting;
};

type PreferencesState = Preferences & {
  setLanguage: (language: Language) => void;
  setAppearance: (appearance: AppearanceSetting) => void;
};

export type PreferencesStore = StoreApi<PreferencesState>;

const DEFAULT_PREFERENCES: Preferences = { language: null, appearance: 'system' };

function isPreferences(value: unknown): value is Preferences {
  return (
    isRecord(value) &&
    [null, ...LANGUAGES].some((language) => language === value.language) &&
    APPEARANCE_SETTINGS.some((appearance) => appearance === value.appearance)
  );
}

export function createPreferencesStore({ storage }: { storage: StorageCapability }): PreferencesStore {
  const persistedValue = createPersistedValue({ storage, key: 'preferences', version: 1, isValid: isPreferences });

  const store = createStore<PreferencesState>((set) => ({
    ...(persistedValue.read() ?? DEFAULT_PREFERENCES),
    setLanguage: (language) => set({ language }),
    setAppearance: (appearance) => set({ appearance }),
  }));

  store.subscribe(({ language, appearance }) => persistedValue.write({ language, appearance }));
  return store;
}
