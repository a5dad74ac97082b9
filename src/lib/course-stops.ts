import { getDistanceMeters, type Coordinates } from '@/lib/geo';
import type { Course, LocalizedText, Spot } from '@/services/api-types';

export type CourseStop = {
  spot: Spot;
  /** Index in the course's `stopSpotIds`. */
  stopIndex: number;
  /** The number that users see. It starts at 1 and leaves no gap for a retired spot. */
  number: number;
};

/** Returns the stops of `course` in order, without those whose spot is missing from `spotsById`. */
export function getCourseStops(
  course: Pick<Course, 'stopSpotIds'>,
  spotsById: ReadonlyMap<string, Spot>,
): CourseStop[] {
  return course.stopSpotIds
    .flatMap((spotId, stopIndex) => {
      const spot = spotsById.get(spotId);
      return spot ? [{ spot, stopIndex }] : [];
    })
    .map((stop, index) => ({ ...stop, number: index + 1 }));
}

/**
 * Returns the stop that illustrates a course. It prefers the one that `title` names, then one whose photo
 * no other spot shares, because minor spots share generic illustrations.
 */
export function getCoverSpot(
  title: LocalizedText,
  stops: readonly CourseStop[],
  allSpots: readonly Spot[],
): Spot | undefined {
  const candidates = stops.map(({ spot }) => spot).filter(({ photos }) => photos.length > 0);
  const hasOwnPhoto = (spot: Spot): boolean =>
    allSpots.every((other) => other.id === spot.id || other.photos[0] !== spot.photos[0]);

  return (
    candidates.find(({ name }) => title.ja.includes(name.ja)) ??
    candidates.find(hasOwnPhoto) ??
    candidates[0] ??
    stops[0]?.spot
  );
}

/** Returns the distance from `origin` to the first stop, or null when there is none. */
export function getStartDistanceMeters([firstStop]: readonly CourseStop[], origin: Coordinates): number | null {
  return firstStop ? getDistanceMeters(origin, firstStop.spot) : null;
}
