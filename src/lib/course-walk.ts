import type { MapStop } from '@/device/maps';
import { getCourseStops, type CourseStop } from '@/lib/course-stops';
import { getDistanceMeters, type Coordinates } from '@/lib/geo';
import type { Course, Spot } from '@/services/api-types';

const ARRIVAL_RADIUS_METERS = 40;
const MAX_ARRIVAL_ACCURACY_METERS = 50;

export type StopOutcome = 'reached' | 'skipped';

type StopResult = { stopIndex: number; outcome: StopOutcome; recordedAtMs: number };

export type CourseWalk = {
  /** A copy taken at the start, so that editing or retiring the course does not affect the walk. */
  course: Pick<Course, 'id' | 'title' | 'stopSpotIds' | 'polyline' | 'distanceKm'>;
  startedAtMs: number;
  results: StopResult[];
  /** Set by going back, so that a user who still stands at that stop is not advanced again at once. */
  isArrivalSuspended: boolean;
};

export type WalkStop = CourseStop & { status: StopOutcome | 'next' | 'upcoming' };

export const MAP_STOP_STATUSES: Record<WalkStop['status'], MapStop['status']> = {
  reached: 'passed',
  skipped: 'passed',
  next: 'next',
  upcoming: 'upcoming',
};

export function isStopPassed({ status }: WalkStop): boolean {
  return MAP_STOP_STATUSES[status] === 'passed';
}

/** Returns the walk's available stops. None has the status `next` once the walk is finished. */
export function getWalkStops(walk: CourseWalk, spotsById: ReadonlyMap<string, Spot>): WalkStop[] {
  const stops = getCourseStops(walk.course, spotsById);
  const lastResultStopIndex = walk.results.at(-1)?.stopIndex ?? -1;
  const nextStop = stops.find((stop) => stop.stopIndex > lastResultStopIndex);

  return stops.map((stop) => {
    if (stop.stopIndex > lastResultStopIndex) {
      return { ...stop, status: stop === nextStop ? 'next' : 'upcoming' };
    }
    // A stop has no result when its spot was unavailable while the user passed it.
    const result = walk.results.find(({ stopIndex }) => stopIndex === stop.stopIndex);
    return { ...stop, status: result?.outcome ?? 'skipped' };
  });
}

export function findNextStop(stops: WalkStop[]): WalkStop | undefined {
  return stops.find((stop) => stop.status === 'next');
}

export function isAccurateForArrival(accuracyMeters: number): boolean {
  return accuracyMeters <= MAX_ARRIVAL_ACCURACY_METERS;
}

/** Returns the time from the start to the latest stop result, rounded up. */
export function getWalkMinutes({ startedAtMs, results }: CourseWalk): number {
  const lastResultAtMs = results.at(-1)?.recordedAtMs ?? startedAtMs;
  return Math.max(1, Math.ceil((lastResultAtMs - startedAtMs) / 60_000));
}

/**
 * Returns whether `coordinates` are at the next stop. Adjacent stops can share one arrival radius, so the
 * coordinates must also be nearer to the next stop than to the last reached one.
 */
export function isAtNextStop(stops: WalkStop[], coordinates: Coordinates): boolean {
  const nextStop = findNextStop(stops);
  if (!nextStop) return false;

  const lastReachedStop = stops.findLast((stop) => stop.status === 'reached');
  const distanceMeters = getDistanceMeters(coordinates, nextStop.spot);
  const lastStopDistanceMeters = lastReachedStop ? getDistanceMeters(coordinates, lastReachedStop.spot) : Infinity;
  return distanceMeters <= ARRIVAL_RADIUS_METERS && distanceMeters < lastStopDistanceMeters;
}
