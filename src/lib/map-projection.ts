import { RADIANS_PER_DEGREE, type Coordinates } from '@/lib/geo';

/** x grows to the east and y to the south: meters on the map plane, or points on the screen. */
export type Point = { x: number; y: number };
export type Size = { width: number; height: number };
export type Bounds = { left: number; top: number; right: number; bottom: number };

const ORIGIN: Coordinates = { lat: 35.43, lng: 133.03 };
const METERS_PER_DEGREE_LAT = 111_195;
const METERS_PER_DEGREE_LNG = METERS_PER_DEGREE_LAT * Math.cos(ORIGIN.lat * RADIANS_PER_DEGREE);
/** At Mapbox zoom level 0, 360° of longitude span 512 points. */
const METERS_PER_POINT_AT_ZOOM_0 = (360 * METERS_PER_DEGREE_LNG) / 512;

/** Projects onto an equirectangular plane centered on the region, where the scale error stays below 0.5%. */
export function projectCoordinates({ lat, lng }: Coordinates): Point {
  return { x: (lng - ORIGIN.lng) * METERS_PER_DEGREE_LNG, y: (ORIGIN.lat - lat) * METERS_PER_DEGREE_LAT };
}

export function unprojectPoint({ x, y }: Point): Coordinates {
  return { lat: ORIGIN.lat - y / METERS_PER_DEGREE_LAT, lng: ORIGIN.lng + x / METERS_PER_DEGREE_LNG };
}

/** Converts a GeoJSON `[longitude, latitude]` pair. */
export function toCoordinates([lng = NaN, lat = NaN]: readonly number[]): Coordinates {
  return { lat, lng };
}

export function toLngLat({ lat, lng }: Coordinates): [number, number] {
  return [lng, lat];
}

export function createPointFeature<Properties>(
  coordinates: Coordinates,
  properties: Properties,
): GeoJSON.Feature<GeoJSON.Point, Properties> {
  return { type: 'Feature', geometry: { type: 'Point', coordinates: toLngLat(coordinates) }, properties };
}

export function getMetersPerPoint(zoom: number): number {
  return METERS_PER_POINT_AT_ZOOM_0 / 2 ** zoom;
}

export function getZoom(metersPerPoint: number): number {
  return Math.log2(METERS_PER_POINT_AT_ZOOM_0 / metersPerPoint);
}

export function getBounds(points: readonly Point[]): Bounds {
  return points.reduce(
    (bounds, { x, y }) => ({
      left: Math.min(bounds.left, x),
      top: Math.min(bounds.top, y),
      right: Math.max(bounds.right, x),
      bottom: Math.max(bounds.bottom, y),
    }),
    { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity },
  );
}

export function getBoundsAround({ x, y }: Point, { width, height }: Size): Bounds {
  return { left: x - width / 2, top: y - height / 2, right: x + width / 2, bottom: y + height / 2 };
}

export function hasOverlap(first: Bounds, second: Bounds): boolean {
  return (
    first.left < second.right && second.left < first.right && first.top < second.bottom && second.top < first.bottom
  );
}

export function containsPoint(bounds: Bounds, { x, y }: Point): boolean {
  return x >= bounds.left && x <= bounds.right && y >= bounds.top && y <= bounds.bottom;
}

export function getPointDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}
