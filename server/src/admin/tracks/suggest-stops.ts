import CheapRuler from 'cheap-ruler';
import { sortBy } from 'es-toolkit';
import type { Position } from '../../common/geo.ts';
import { MAX_STOP_COUNT } from '../courses/limits.ts';

const MAX_STOP_OFFSET_METERS = 100;

export type StopCandidate = { id: string; lat: number; lng: number };

/** Returns the IDs of the spots nearest to polyline, in the order in which a walker passes them. */
export function suggestStops(polyline: Position[], spots: StopCandidate[]): string[] {
  const [start] = polyline;
  if (!start) return [];
  const ruler = new CheapRuler(start[1], 'meters');
  const stops = spots.map(({ id, lat, lng }) => {
    const { point, index, t: segmentFraction } = ruler.pointOnLine(polyline, [lng, lat]);
    // On a round trip, the end of the line may be nearer to the first stop than its start is.
    const isAtStart = ruler.distance(start, point) <= MAX_STOP_OFFSET_METERS;
    return { id, offsetMeters: ruler.distance(point, [lng, lat]), isAtStart, progress: index + segmentFraction };
  });
  const nearbyStops = stops.filter((stop) => stop.offsetMeters <= MAX_STOP_OFFSET_METERS);
  const nearestStops = sortBy(nearbyStops, ['offsetMeters']).slice(0, MAX_STOP_COUNT);
  return sortBy(nearestStops, [(stop) => !stop.isAtStart, 'progress']).map((stop) => stop.id);
}
