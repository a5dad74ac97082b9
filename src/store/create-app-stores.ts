import type { AxiosAdapter } from 'axios';
import type { i18n as I18n } from 'i18next';

import type { Device } from '@/device/device';
import { createI18n } from '@/i18n/create-i18n';
import { getPreferredLanguage } from '@/lib/taxonomy';
import { type ArSettingsStore, createArSettingsStore } from '@/store/ar-settings-store';
import { type ClockStore, createClockStore } from '@/store/clock-store';
import { type CourseProgressStore, createCourseProgressStore } from '@/store/course-progress-store';
import { createDataStores, type DataStores } from '@/store/create-data-stores';
import { createPositionStore, type PositionStore } from '@/store/position-store';
import { createPreferencesStore, type PreferencesStore } from '@/store/preferences-store';
import { createToastStore, type ToastStore } from '@/store/toast-store';

export type AppDependencies = {
  device: Device;
  apiBaseUrl: string;
  /** Replaces axios's transport. */
  httpAdapter?: AxiosAdapter;
};

export type AppStores = DataStores & {
  i18n: I18n;
  preferences: PreferencesStore;
  toast: ToastStore;
  clock: ClockStore;
  position: PositionStore;
  courseProgress: CourseProgressStore;
  arSettings: ArSettingsStore;
};

/** Builds all app state. Calling it again with the same device is equivalent to restarting the app. */
export function createAppStores({ device, apiBaseUrl, httpAdapter }: AppDependencies): AppStores {
  const preferences = createPreferencesStore(device);
  const toast = createToastStore();
  const i18n = createI18n(preferences.getState().language ?? getPreferredLanguage(device.locale.getLanguageTags()));

  preferences.subscribe(({ language }) => {
    if (language && language !== i18n.language) void i18n.changeLanguage(language);
  });

  return {
    ...createDataStores({ device, apiBaseUrl, httpAdapter, preferences, toast, i18n }),
    i18n,
    preferences,
    toast,
    clock: createClockStore(),
    position: createPositionStore(device),
    courseProgress: createCourseProgressStore(device),
    arSettings: createArSettingsStore(device),
  };
}
