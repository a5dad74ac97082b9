import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { useDevice } from '@/device/device-context';
import { useShowError } from '@/hooks/use-show-error';
import { useStores } from '@/hooks/use-stores';

/** No event reports that the server is back or that a captive portal has opened, so a failed sync is polled. */
export const SYNC_RETRY_INTERVAL_MS = 15_000;

/** Syncs at launch, on foreground, when connectivity changes, and after a failure. Mounted once, by the root layout. */
export function useSyncLifecycle(): void {
  const { sync, connection } = useStores();
  const { network } = useDevice();

  useEffect(() => {
    const { syncAll, retrySync } = sync.getState();
    void syncAll();

    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void syncAll();
    });
    const unsubscribeFromNetwork = network.watchConnectivity((isConnected) => {
      // Android repeats events. Only one that contradicts the known state needs a request to confirm it.
      if (isConnected === connection.getState().isOffline) void syncAll();
    });
    const retryTimer = setInterval(() => void retrySync(), SYNC_RETRY_INTERVAL_MS);

    return () => {
      appStateSubscription.remove();
      unsubscribeFromNetwork();
      clearInterval(retryTimer);
    };
  }, [sync, connection, network]);
}

export function useHasSyncFailed(): boolean {
  return useStore(useStores().sync, (state) => state.syncError !== null);
}

/** A sync that the user asked for, by pull to refresh or a retry button. A failure shows a toast. */
export function useRefresh(): { isRefreshing: boolean; refresh: () => void } {
  const { sync } = useStores();
  const showError = useShowError();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function runRefresh(): Promise<void> {
    setIsRefreshing(true);
    await sync.getState().syncAll();
    setIsRefreshing(false);

    const { syncError } = sync.getState();
    if (syncError !== null) showError(syncError);
  }

  return { isRefreshing, refresh: () => void runRefresh() };
}
