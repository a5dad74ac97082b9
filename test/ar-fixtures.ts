import { RADIANS_PER_DEGREE } from '@/lib/geo';
import type { Spot } from '@/services/api-types';

import { IZUMOSHI_STATION } from './fakes/location';
import { createSpot, createText } from './fixtures';

const METERS_PER_LATITUDE_DEGREE = 111_195;

/** Returns the coordinates at a bearing and distance from the fake device's default position. */
export function getCoordinatesAt(bearingDegrees: number, distanceMeters: number) {
  const { lat, lng } = IZUMOSHI_STATION;
  const bearing = bearingDegrees * RADIANS_PER_DEGREE;
  const offsetDegrees = distanceMeters / METERS_PER_LATITUDE_DEGREE;
  return {
    lat: lat + offsetDegrees * Math.cos(bearing),
    lng: lng + (offsetDegrees * Math.sin(bearing)) / Math.cos(lat * RADIANS_PER_DEGREE),
  };
}

/** The spot's English name is also its ID. */
export function createSpotAt(
  name: string,
  bearingDegrees: number,
  distanceMeters: number,
  overrides: Partial<Spot> = {},
) {
  return createSpot({
    id: name,
    name: createText({ en: name }),
    ...getCoordinatesAt(bearingDegrees, distanceMeters),
    ...overrides,
  });
}
