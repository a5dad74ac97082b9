import { isInsideRegion, type Position } from '../../../src/common/geo';

export type Coordinates = { lat: number; lng: number };

/** Five decimals resolve about one metre. */
const DECIMAL_COUNT = 5;
const DECIMAL_PATTERN = /^-?\d+(\.\d*)?$/;
const PAIR_PATTERN = /^\(?\s*(-?\d+\.\d+)\s*[,、\s]\s*(-?\d+\.\d+)\s*\)?$/;

export function roundCoordinates({ lat, lng }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(DECIMAL_COUNT)), lng: Number(lng.toFixed(DECIMAL_COUNT)) };
}

function parseDecimal(value: number | string): number {
  const text = String(value).normalize('NFKC').trim();
  return DECIMAL_PATTERN.test(text) ? Number(text) : NaN;
}

/** Parses the latitude and longitude fields. Returns null unless they name a point in the region. */
export function parseCoordinates(latitude: number | string, longitude: number | string): Coordinates | null {
  const lat = parseDecimal(latitude);
  const lng = parseDecimal(longitude);
  return isInsideRegion([lng, lat]) ? { lat, lng } : null;
}

/** Parses "lat, lng" as map services copy it. The order is kept, so that the server can report a swapped pair. */
export function parseCoordinatePair(text: string): Coordinates | null {
  const match = PAIR_PATTERN.exec(text.normalize('NFKC').trim());
  return match && roundCoordinates({ lat: Number(match[1]), lng: Number(match[2]) });
}

/** Converts a GeoJSON `[longitude, latitude]` pair. */
export function toCoordinates([lng = NaN, lat = NaN]: number[]): Coordinates {
  return { lat, lng };
}

export function toPosition({ lat, lng }: Coordinates): Position {
  return [lng, lat];
}
