import { useStore } from 'zustand';

import { useStores } from '@/hooks/use-stores';
import { useHasSyncFailed, useRefresh } from '@/hooks/use-sync';
import { getOverlayFile } from '@/lib/media-files';
import type { Frame } from '@/services/api-types';

export type OverlayFile =
  { status: 'ready'; uri: string } | { status: 'downloading' } | { status: 'failed'; retry: () => void };

export function useHasOverlayFailure(): boolean {
  return useStore(useStores().media, (state) => state.hasOverlayFailure);
}

/** Returns the local file of a frame's overlay. Each successful sync downloads the overlays that are missing. */
export function useOverlayFile(frame: Frame): OverlayFile {
  const { media } = useStores();
  const uri = useStore(media, (state) => state.storedUris.get(getOverlayFile(frame.overlayUrl).name));
  const hasDownloadFailed = useHasOverlayFailure();
  const hasSyncFailed = useHasSyncFailed();
  const { isRefreshing, refresh } = useRefresh();

  if (uri !== undefined) return { status: 'ready', uri };
  if (!isRefreshing && (hasDownloadFailed || hasSyncFailed)) return { status: 'failed', retry: refresh };
  return { status: 'downloading' };
}
