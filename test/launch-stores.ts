import { createI18n } from '@/i18n/create-i18n';
import { createDataStores, type DataStores } from '@/store/create-data-stores';
import { createPreferencesStore } from '@/store/preferences-store';
import { createToastStore } from '@/store/toast-store';
import type { FakeApi } from '@test/fake-api';
import type { FakeConnection } from '@test/fake-api/connection';
import { createFakeFiles } from '@test/fakes/files';
import { createFakeSecureStorage } from '@test/fakes/secure-storage';
import { createFakeSocialAuth } from '@test/fakes/social-auth';
import { createFakeStorage } from '@test/fakes/storage';

export const EMAIL = 'visitor@example.test';
export const OTHER_EMAIL = 'other-visitor@example.test';

const i18n = createI18n('en');

function createDataDevice() {
  return {
    storage: createFakeStorage(),
    secureStorage: createFakeSecureStorage(),
    files: createFakeFiles(),
    socialAuth: createFakeSocialAuth(),
  };
}

/** Builds the data stores without any screen. Passing the `device` of an earlier launch simulates a restart. */
export function launchStores({ httpAdapter }: FakeConnection, device = createDataDevice()) {
  const preferences = createPreferencesStore(device);
  const toast = createToastStore();
  const apiBaseUrl = 'https://api.example.test';
  return {
    ...createDataStores({ device, apiBaseUrl, httpAdapter, preferences, toast, i18n }),
    device,
    preferences,
    toast,
  };
}

export type LaunchedStores = ReturnType<typeof launchStores>;

/** Resolves after all pending promise callbacks have run, also under fake timers. */
export function flushPromises(): Promise<void> {
  return jest.requireActual<{ setImmediate: () => Promise<void> }>('node:timers/promises').setImmediate();
}

/** Syncs, and waits for the media downloads that the sync starts. */
export async function syncStores(stores: DataStores): Promise<void> {
  await stores.sync.getState().syncAll();
  await flushPromises();
}

/** Signs in, and waits for the sync that follows. */
export async function signIn(stores: DataStores, api: FakeApi, email = EMAIL): Promise<void> {
  await stores.session.getState().requestSignInCode(email);
  await stores.session.getState().signIn(email, api.getSignInCode(email));
  await flushPromises();
}

export function getFavoriteIds(stores: DataStores): string[] {
  return stores.userRecords
    .getState()
    .favorites.map(({ spotId }) => spotId)
    .sort();
}

export function getLocationLabels(stores: DataStores): string[] {
  return stores.userRecords
    .getState()
    .savedLocations.map(({ label }) => label)
    .sort();
}
