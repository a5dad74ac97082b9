import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import Constants from 'expo-constants';
import { useEffect, useState } from 'react';

import { memoize } from '@/lib/memoize';

type MapboxStatus = 'configuring' | 'loadingStyle' | 'ready' | 'unavailable';

type MapboxLifecycle = { status: MapboxStatus; handleStyleLoad: () => void; handleLoadingError: () => void };

export const STYLE_TIMEOUT_MS = 8000;

/** On Android, `setTelemetryEnabled` constructs a map view, which crashes unless the token is already set. */
const configureMapbox = memoize(async (accessToken: string): Promise<void> => {
  await setAccessToken(accessToken);
  setTelemetryEnabled(false);
});

function readAccessToken(): string {
  const accessToken: unknown = Constants.expoConfig?.extra?.mapboxAccessToken;
  return typeof accessToken === 'string' ? accessToken : '';
}

export function useMapboxStatus(): MapboxLifecycle {
  const accessToken = readAccessToken();
  const [status, setStatus] = useState<MapboxStatus>(accessToken ? 'configuring' : 'unavailable');

  useEffect(() => {
    if (!accessToken) return;
    configureMapbox(accessToken).then(
      () => setStatus('loadingStyle'),
      () => setStatus('unavailable'),
    );
  }, [accessToken]);

  useEffect(() => {
    if (status !== 'loadingStyle') return;
    const timeoutId = setTimeout(() => setStatus('unavailable'), STYLE_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [status]);

  return {
    status,
    handleStyleLoad: () => setStatus('ready'),
    // After the style has loaded, an error is a missing tile, and the pins still draw.
    handleLoadingError: () => setStatus((current) => (current === 'ready' ? current : 'unavailable')),
  };
}
