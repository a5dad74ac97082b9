import { useStore } from 'zustand';

import { useStores } from '@/hooks/use-stores';

export function useIsOffline(): boolean {
  return useStore(useStores().connection, (state) => state.isOffline);
}

/** Returns the time of the last successful catalog sync in epoch milliseconds, or null before the first. */
export function useLastSyncedAt(): number | null {
  return useStore(useStores().connection, (state) => state.lastSyncedAtMs);
}
