import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useSpots } from '@/hooks/use-catalog';
import { useIsOffline } from '@/hooks/use-connection';
import { useStores } from '@/hooks/use-stores';
import { useHasSyncFailed } from '@/hooks/use-sync';
import { listPhotoFiles } from '@/lib/media-files';

type OfflineDownloadStatus = 'off' | 'downloading' | 'paused' | 'interrupted' | 'diskFull' | 'complete';

/** Returns the share of the catalog's photo files that are on disk. It is 100 only when none is missing. */
export function useOfflineDownloadPercent(): number {
  const photoFiles = listPhotoFiles(useSpots());

  return useStore(useStores().media, ({ getMissingFiles }) => {
    const missingCount = getMissingFiles(photoFiles).length;
    return missingCount === 0 ? 100 : Math.floor(100 * (1 - missingCount / photoFiles.length));
  });
}

/** `complete` is derived from the files on disk and never stored, so an interrupted download cannot claim it. */
export function useOfflineDownloadStatus(): OfflineDownloadStatus {
  const { catalog, offlineDownload } = useStores();
  const hasCache = useStore(catalog, (state) => state.hasCache);
  const isComplete = useOfflineDownloadPercent() === 100 && hasCache;
  const hasSyncFailed = useHasSyncFailed();

  return useStore(offlineDownload, ({ mode, failure }) => {
    if (mode === 'off') return 'off';
    if (isComplete) return 'complete';
    if (mode === 'paused') return 'paused';
    return failure ?? (hasSyncFailed ? 'interrupted' : 'downloading');
  });
}

/** Returns the size of the whole download, or null while it is unknown. Asks the server when the spots change. */
export function useOfflineDownloadBytes(): number | null {
  const { offlineDownload } = useStores();
  const spots = useSpots();
  const isOffline = useIsOffline();

  useEffect(() => {
    if (!isOffline && spots.length > 0) void offlineDownload.getState().refreshTotalBytes();
  }, [offlineDownload, spots, isOffline]);

  return useStore(offlineDownload, (state) => state.totalBytes);
}
