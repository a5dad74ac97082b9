import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import { useDevice } from '@/device/device-context';
import type { Position } from '@/device/location';
import { useSpotsById } from '@/hooks/use-catalog';
import { useIsScreenActive } from '@/hooks/use-is-screen-active';
import { usePosition, usePositionTracking } from '@/hooks/use-position';
import { useStores } from '@/hooks/use-stores';
import {
  findNextStop,
  getWalkStops,
  isAccurateForArrival,
  isAtNextStop,
  isStopPassed,
  type WalkStop,
} from '@/lib/course-walk';
import type { CourseProgressState } from '@/store/course-progress-store';

type CourseWalkState = CourseProgressState & {
  stops: WalkStop[];
  /** Undefined when there is no walk, or it is finished. */
  nextStop: WalkStop | undefined;
  previousStop: WalkStop | undefined;
};

export function useCourseWalk(): CourseWalkState {
  const progress = useStore(useStores().courseProgress);
  const spotsById = useSpotsById();
  const stops = progress.walk ? getWalkStops(progress.walk, spotsById) : [];
  return { ...progress, stops, nextStop: findNextStop(stops), previousStop: stops.findLast(isStopPassed) };
}

export function useMarkStopReached(): (stop: WalkStop) => void {
  const { haptics } = useDevice();
  const { courseProgress } = useStores();
  return ({ stopIndex }) => {
    courseProgress.getState().recordStopResult(stopIndex, 'reached');
    haptics.playSuccess();
  };
}

/** While the screen is active, marks the next stop as reached when an accurate position is at it. */
export function useArrivalDetection(): void {
  const { walk, stops, nextStop, resumeArrivalDetection } = useCourseWalk();
  const markStopReached = useMarkStopReached();
  const isScreenActive = useIsScreenActive();
  const position = usePosition();
  usePositionTracking();

  const handlePosition = useEffectEvent((newPosition: Position) => {
    if (!walk || !nextStop || !isAccurateForArrival(newPosition.accuracyMeters)) return;
    if (!isAtNextStop(stops, newPosition)) resumeArrivalDetection();
    else if (!walk.isArrivalSuspended) markStopReached(nextStop);
  });

  useEffect(() => {
    if (position && isScreenActive) handlePosition(position);
  }, [position, isScreenActive]);
}
