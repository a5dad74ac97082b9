import { useEffect, useEffectEvent } from 'react';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { useDevice } from '@/device/device-context';
import type { CompassReading } from '@/device/location';
import { useIsScreenActive } from '@/hooks/use-is-screen-active';
import { useStores } from '@/hooks/use-stores';
import { DECLINATION_DEGREES, getSignedAngleDegrees } from '@/lib/geo';

/** Calls `onReading` while the screen is active and the position is known. A phone without a compass never calls it. */
export function useCompassReadings(onReading: (reading: CompassReading) => void): void {
  const { location } = useDevice();
  const isScreenActive = useIsScreenActive();
  const hasPosition = useStore(useStores().position, (state) => state.status === 'available');
  const handleReading = useEffectEvent(onReading);

  useEffect(() => {
    if (!isScreenActive || !hasPosition) return;
    const pendingWatch = location.watchCompass((reading) => handleReading(reading)).catch(() => null);
    return () => void pendingWatch.then((stopWatch) => stopWatch?.());
  }, [location, isScreenActive, hasPosition]);
}

/** Returns the true heading of a phone held flat. It is 0, so that north is up, until the first reading. */
export function useCompassHeading(): SharedValue<number> {
  const headingDegrees = useSharedValue(0);

  useCompassReadings(({ magneticHeadingDegrees }) => {
    // The value is not wrapped to [0, 360), so that an animation across north takes the short way.
    const currentDegrees = headingDegrees.get();
    const turnDegrees = getSignedAngleDegrees(currentDegrees, magneticHeadingDegrees + DECLINATION_DEGREES);
    headingDegrees.set(withTiming(currentDegrees + turnDegrees, { duration: 200 }));
  });

  return headingDegrees;
}
