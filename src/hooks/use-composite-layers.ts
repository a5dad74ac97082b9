import { useState } from 'react';

import type { FramedPhoto } from '@/lib/framed-photo';

export type CompositeLayers = {
  /** From bottom to top. */
  uris: string[];
  status: 'loading' | 'loaded' | 'failed';
  /** A key for the images: they load again when it changes. */
  retryCount: number;
  reportLoad: (uri: string) => void;
  reportError: () => void;
  reloadLayers: () => void;
};

/** Tracks the images of a composite. A capture before both have loaded would lack the photo or the overlay. */
export function useCompositeLayers({ photoUri, overlayUri }: FramedPhoto): CompositeLayers {
  const [loadedUris, setLoadedUris] = useState<string[]>([]);
  const [hasFailed, setHasFailed] = useState(false);
  const [retryCount, setRetryCount] = useState(0);
  const uris = [photoUri, overlayUri];

  function getStatus(): CompositeLayers['status'] {
    if (hasFailed) return 'failed';
    return uris.every((uri) => loadedUris.includes(uri)) ? 'loaded' : 'loading';
  }

  function reportLoad(uri: string): void {
    setLoadedUris((currentUris) => (currentUris.includes(uri) ? currentUris : [...currentUris, uri]));
  }

  function reloadLayers(): void {
    setLoadedUris([]);
    setHasFailed(false);
    setRetryCount(retryCount + 1);
  }

  return { uris, status: getStatus(), retryCount, reportLoad, reportError: () => setHasFailed(true), reloadLayers };
}
