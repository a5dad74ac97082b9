import { useStore } from 'zustand';

import { useStores } from '@/hooks/use-stores';
import { getOverlayFile, getPhotoFile, type ImageSize } from '@/lib/media-files';

/** Returns the URI of the durable local file for a `/media` path when there is one, else its absolute URL. */
export function useMediaUri(path: string | undefined, size: ImageSize): string | undefined {
  const { media, apiBaseUrl } = useStores();

  return useStore(media, ({ storedUris }) => {
    if (path === undefined) return undefined;
    const photoFile = getPhotoFile(path, size);
    return storedUris.get(photoFile.name) ?? storedUris.get(getOverlayFile(path).name) ?? apiBaseUrl + photoFile.path;
  });
}
