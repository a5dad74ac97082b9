/** [longitude, latitude], as in GeoJSON. */
export type Position = [number, number];

const EARTH_RADIUS_METERS = 6_371_000;

/** Encloses the five cities with a margin of about 5 km. */
const REGION_BOUNDS = { south: 35.1, north: 35.65, west: 132.5, east: 133.55 };

export function isInsideRegion([lng, lat]: Position): boolean {
  const { south, north, west, east } = REGION_BOUNDS;
  return lat >= south && lat <= north && lng >= west && lng <= east;
}

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the haversine distance between two positions. */
export function getDistanceMeters([originLng, originLat]: Position, [targetLng, targetLat]: Position): number {
  const haversine =
    Math.sin(toRadians(targetLat - originLat) / 2) ** 2 +
    Math.cos(toRadians(originLat)) *
      Math.cos(toRadians(targetLat)) *
      Math.sin(toRadians(targetLng - originLng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns the length of polyline, rounded to 0.01 km. */
export function getLengthKm(polyline: Position[]): number {
  const lengthMeters = polyline.reduce(
    (sum, position, index) => sum + getDistanceMeters(polyline[index - 1] ?? position, position),
    0,
  );
  return Math.round(lengthMeters / 10) / 100;
}

const WALKING_SPEED_KM_PER_HOUR = 4;
const DURATION_STEP_MIN = 5;

/** Returns the time needed to walk distanceKm without stops, rounded up to 5 minutes. */
export function estimateWalkingMinutes(distanceKm: number): number {
  const minutes = (distanceKm / WALKING_SPEED_KM_PER_HOUR) * 60;
  return Math.max(1, Math.ceil(minutes / DURATION_STEP_MIN)) * DURATION_STEP_MIN;
}
