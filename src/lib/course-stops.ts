import { getDistanceMeters, type Coordinates } from '@/lib/geo';
import type { Course, Spot } from '@/services/api-types';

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

/** Returns the spot that illustrates a course: its first stop with a photo, or else its first stop. */
export function getCoverSpot(stops: readonly CourseStop[]): Spot | undefined {
  return (stops.find(({ spot }) => spot.photos.length > 0) ?? stops[0])?.spot;
}

/** Returns the distance from `origin` to the first stop, or null when there is none. */
export function getStartDistanceMeters([firstStop]: readonly CourseStop[], origin: Coordinates): number | null {
  return firstStop ? getDistanceMeters(origin, firstStop.spot) : null;
}
