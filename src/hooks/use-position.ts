import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Position } from '@/device/location';
import { useIsScreenActive } from '@/hooks/use-is-screen-active';
import { useStores } from '@/hooks/use-stores';
import { formatDistance } from '@/lib/format';
import { type Coordinates, getDistanceMeters } from '@/lib/geo';
import type { PositionStatus } from '@/store/position-store';

type PositionTracking = { status: PositionStatus; isApproximate: boolean; requestPermission: () => Promise<void> };

/** Keeps GPS on while the screen is active. It never prompts by itself, and doesn't re-render on a new position. */
export function usePositionTracking(): PositionTracking {
  const store = useStores().position;
  const isScreenActive = useIsScreenActive();

  useEffect(() => (isScreenActive ? store.getState().startTracking() : undefined), [store, isScreenActive]);

  return useStore(
    store,
    useShallow(({ status, isApproximate, requestPermission }) => ({ status, isApproximate, requestPermission })),
  );
}

/** Returns the latest position, and re-renders on every update. */
export function usePosition(): Position | null {
  return useStore(useStores().position, (state) => state.position);
}

/** Returns the position for sorting lists, which changes only once the user has moved some way. */
export function useListOrigin(): Coordinates | null {
  return useStore(useStores().position, (state) => state.listOrigin);
}

/** Returns the formatted distance from the list origin to `target`, or null while the position is unknown. */
export function useDistanceLabel(target: Coordinates): string | null {
  return useStore(
    useStores().position,
    ({ listOrigin }) => listOrigin && formatDistance(getDistanceMeters(listOrigin, target)),
  );
}
