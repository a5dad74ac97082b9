import { useEffect } from 'react';

import { useDevice } from '@/device/device-context';
import { useIsScreenActive } from '@/hooks/use-is-screen-active';

/** Keeps the display on while the screen is active. */
export function useWakeLock(): void {
  const { keepAwake } = useDevice();
  const isScreenActive = useIsScreenActive();

  useEffect(() => (isScreenActive ? keepAwake.acquireWakeLock() : undefined), [keepAwake, isScreenActive]);
}
