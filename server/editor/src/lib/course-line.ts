import CheapRuler from 'cheap-ruler';
import { minBy, range } from 'es-toolkit';

import { estimateWalkingMinutes, getDistanceMeters, type Position } from '../../../src/common/geo';

export { getLengthKm, type Position } from '../../../src/common/geo';

const MINUTES_PER_STOP = 15;
const MAX_STOP_OFFSET_METERS = 300;

/** Returns the walking time plus a short visit at each stop. */
export function suggestDurationMin(distanceKm: number, stopCount: number): number {
  return estimateWalkingMinutes(distanceKm) + stopCount * MINUTES_PER_STOP;
}

/** Returns `polyline` with `position` inserted into the segment where it adds the least length. */
export function insertPosition(polyline: Position[], position: Position): Position[] {
  const getDetourMeters = (index: number): number => {
    const [start = position, end = position] = polyline.slice(index - 1, index + 1);
    return getDistanceMeters(start, position) + getDistanceMeters(position, end) - getDistanceMeters(start, end);
  };
  const index = minBy(range(1, polyline.length), getDetourMeters) ?? polyline.length;
  return polyline.toSpliced(index, 0, position);
}

/** True when `polyline` does not pass near `position`, as after a stop is added to a course with a drawn line. */
export function isFarFromLine(polyline: Position[], position: Position): boolean {
  if (polyline.length < 2) return false;
  const ruler = new CheapRuler(position[1], 'meters');
  return ruler.distance(position, ruler.pointOnLine(polyline, position).point) > MAX_STOP_OFFSET_METERS;
}

/** Returns a unique key for each stop. A loop visits one spot twice, so a spot's ID alone is not unique. */
export function getStopKeys(stopSpotIds: string[]): string[] {
  return stopSpotIds.map(
    (spotId, index) => `${spotId}#${stopSpotIds.slice(0, index).filter((id) => id === spotId).length}`,
  );
}

export function formatDistance(distanceKm: number): string {
  return `${distanceKm.toFixed(1)} km`;
}
