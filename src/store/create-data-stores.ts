import type { AxiosAdapter } from 'axios';
import type { i18n as I18n } from 'i18next';

import type { Device } from '@/device/device';
import { createApiClient, type ApiClient } from '@/services/api-client';
import type { Language } from '@/services/api-types';
import { createHttpClient } from '@/services/http-client';
import { createSessionStorage } from '@/services/session-storage';
import { createCatalogStore, type CatalogStore } from '@/store/catalog-store';
import { createConnectionStore, type ConnectionStore } from '@/store/connection-store';
import { createLikesStore, type LikesStore } from '@/store/likes-store';
import { createMediaStore, type MediaStore } from '@/store/media-store';
import { createOfflineDownloadStore, type OfflineDownloadStore } from '@/store/offline-download-store';
import type { PreferencesStore } from '@/store/preferences-store';
import { createSessionStore, getToken, type SessionStore } from '@/store/session-store';
import { createSyncStore, type SyncStore } from '@/store/sync-store';
import type { ToastStore } from '@/store/toast-store';
import { createUserRecordsStore, type UserRecordsStore } from '@/store/user-records-store';

export type DataStores = {
  apiBaseUrl: string;
  connection: ConnectionStore;
  session: SessionStore;
  catalog: CatalogStore;
  userRecords: UserRecordsStore;
  likes: LikesStore;
  media: MediaStore;
  offlineDownload: OfflineDownloadStore;
  sync: SyncStore;
};

type DataStoreDependencies = {
  device: Pick<Device, 'storage' | 'secureStorage' | 'files' | 'socialAuth'>;
  apiBaseUrl: string;
  /** Replaces axios's default transport. */
  httpAdapter?: AxiosAdapter;
  preferences: PreferencesStore;
  toast: ToastStore;
  i18n: I18n;
};

/** Builds the stores that hold server data. They load from storage synchronously and send no request until a sync. */
export function createDataStores(dependencies: DataStoreDependencies): DataStores {
  const { device, apiBaseUrl, httpAdapter, preferences, toast, i18n } = dependencies;
  const { storage, secureStorage, files, socialAuth } = device;
  const getLanguage = (): Language => preferences.getState().language ?? 'en';
  const showMessage = (message: string): void => toast.getState().showToast({ message });

  const connection = createConnectionStore({ storage });
  const httpClient = createHttpClient({
    baseUrl: apiBaseUrl,
    adapter: httpAdapter,
    getLanguage,
    onReachabilityChange: (isReachable) => connection.getState().setIsOffline(!isReachable),
    onUnauthorized: (token) => {
      // A late response to an earlier session must not end the current one.
      if (token !== getToken(session.getState())) return;
      session.getState().clearSession();
      showMessage(i18n.t('account.sessionExpired'));
    },
  });
  const getApi = (): ApiClient => createApiClient(httpClient, getToken(session.getState()));

  const session = createSessionStore({
    sessionStorage: createSessionStorage(storage, secureStorage),
    socialAuth,
    getApi,
    getLanguage,
    onAccountDeleted: (userId) => userRecords.getState().deleteUserRecords(userId),
  });
  const userRecords: UserRecordsStore = createUserRecordsStore({
    storage,
    session,
    connection,
    getApi,
    onRejection: (error) => showMessage(error.message),
  });
  const catalog = createCatalogStore({ storage, getApi });
  const likes = createLikesStore({ storage, session, getApi });
  const media = createMediaStore({ files, apiBaseUrl, catalog });
  const offlineDownload = createOfflineDownloadStore({ storage, files, catalog, media, getApi });
  const stores = { connection, session, catalog, userRecords, likes, media, offlineDownload };
  const sync = createSyncStore({ ...stores, files });

  function syncIfSignedIn(): void {
    if (session.getState().session) void sync.getState().syncAll();
  }
  session.subscribe((state, previousState) => {
    if (getToken(state) === getToken(previousState)) return;
    // A visible Undo would restore the previous owner's record for the next one.
    toast.getState().dismissToast();
    syncIfSignedIn();
  });
  preferences.subscribe((state, previousState) => {
    if (state.language !== previousState.language) syncIfSignedIn();
  });

  return { ...stores, sync, apiBaseUrl };
}
