import type { MapRoute } from '@/device/maps';
import { getDistanceMeters, type Coordinates } from '@/lib/geo';
import { toCoordinates, toLngLat } from '@/lib/map-projection';
import type { Course } from '@/services/api-types';

/** A route can pass a stop twice. Vertices within this margin of the nearest one count as equally near. */
const VERTEX_TOLERANCE_METERS = 10;

function findStopVertexIndex(polyline: Course['polyline'], stop: Coordinates, startIndex: number): number {
  const distances = polyline.slice(startIndex).map((vertex) => getDistanceMeters(toCoordinates(vertex), stop));
  const maxDistanceMeters = Math.min(...distances) + VERTEX_TOLERANCE_METERS;
  return startIndex + distances.findIndex((distanceMeters) => distanceMeters <= maxDistanceMeters);
}

/**
 * Splits `polyline` at the last of the first `passedStopCount` stops.
 * A course without a polyline gets straight segments between its stops.
 */
export function getCourseRoute(polyline: Course['polyline'], stops: Coordinates[], passedStopCount: number): MapRoute {
  const vertices = polyline.length >= 2 ? polyline : stops.map(toLngLat);
  const splitIndex = stops
    .slice(0, passedStopCount)
    .reduce((startIndex, stop) => findStopVertexIndex(vertices, stop, startIndex), 0);

  return { passed: vertices.slice(0, splitIndex + 1), remaining: vertices.slice(splitIndex) };
}
