export type Coordinates = { lat: number; lng: number };

const EARTH_RADIUS_METERS = 6_371_000;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** True heading minus magnetic heading at Matsue in 2027 (WMM2025). All five cities are within 0.05° of it. */
export const DECLINATION_DEGREES = -8.57;

/** Returns the equivalent angle in [0, 360). */
export function normalizeDegrees(degrees: number): number {
  'worklet';
  return ((degrees % 360) + 360) % 360;
}

/** Returns the shortest rotation from `fromDegrees` to `toDegrees`, in [-180, 180); clockwise is positive. */
export function getSignedAngleDegrees(fromDegrees: number, toDegrees: number): number {
  'worklet';
  return normalizeDegrees(toDegrees - fromDegrees + 180) - 180;
}

/** Returns the haversine distance between origin and target. */
export function getDistanceMeters(origin: Coordinates, target: Coordinates): number {
  const latSine = Math.sin(((target.lat - origin.lat) * RADIANS_PER_DEGREE) / 2);
  const lngSine = Math.sin(((target.lng - origin.lng) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct = Math.cos(origin.lat * RADIANS_PER_DEGREE) * Math.cos(target.lat * RADIANS_PER_DEGREE);
  const haversine = latSine * latSine + cosineProduct * lngSine * lngSine;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Returns the initial bearing from origin to target, in degrees [0, 360). */
export function getBearingDegrees(origin: Coordinates, target: Coordinates): number {
  const originLat = origin.lat * RADIANS_PER_DEGREE;
  const targetLat = target.lat * RADIANS_PER_DEGREE;
  const lngDelta = (target.lng - origin.lng) * RADIANS_PER_DEGREE;
  const east = Math.sin(lngDelta) * Math.cos(targetLat);
  const north =
    Math.cos(originLat) * Math.sin(targetLat) - Math.sin(originLat) * Math.cos(targetLat) * Math.cos(lngDelta);
  return normalizeDegrees(Math.atan2(east, north) / RADIANS_PER_DEGREE);
}

/** Returns a copy of `items`, nearest to `origin` first. */
export function sortByDistance<Item extends Coordinates>(items: readonly Item[], origin: Coordinates): Item[] {
  return items
    .map((item) => ({ item, distanceMeters: getDistanceMeters(origin, item) }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters)
    .map(({ item }) => item);
}

const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

type CompassPoint = (typeof COMPASS_POINTS)[number];

/** Returns the nearest of the eight compass points. */
export function getCompassPoint(bearingDegrees: number): CompassPoint {
  return COMPASS_POINTS[Math.round(normalizeDegrees(bearingDegrees) / 45)] ?? 'n';
}
