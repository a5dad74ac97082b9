import type { Coordinates } from '@/lib/geo';

/** The bounding box of the five cities. */
const REGION_BOUNDS = { south: 35.15, north: 35.63, west: 132.57, east: 133.5 };

export function isInsideRegion({ lat, lng }: Coordinates): boolean {
  const { south, north, west, east } = REGION_BOUNDS;
  return south <= lat && lat <= north && west <= lng && lng <= east;
}
