import { type Coordinates, getBearingDegrees, getDistanceMeters } from '@/lib/geo';
import type { SavedLocation, Spot } from '@/services/api-types';

export type ArItem = Spot | SavedLocation;

/** An item as seen from the user's position. */
export type ArTarget = { item: ArItem; distanceMeters: number; bearingDegrees: number };

/** Row 0 is the lowest on screen. */
export type RowTarget = ArTarget & { rowIndex: number };

export type ArQuery = { items: readonly ArItem[]; origin: Coordinates; rangeKm: number };

type RowOptions = { rowCount: number; fieldOfViewDegrees: number };

export function isSpot(item: ArItem): item is Spot {
  return 'genre' in item;
}

/** Returns the items within `rangeKm` of `origin`, nearest first. */
export function findTargetsInRange({ items, origin, rangeKm }: ArQuery): ArTarget[] {
  const targets: ArTarget[] = [];
  for (const item of items) {
    const distanceMeters = getDistanceMeters(origin, item);
    if (distanceMeters > rangeKm * 1000) continue;
    targets.push({ item, distanceMeters, bearingDegrees: getBearingDegrees(origin, item) });
  }
  return targets.sort((first, second) => first.distanceMeters - second.distanceMeters);
}

/**
 * Indexed by a whole degree of bearing, then by row: the angle from that bearing to the closest target in that row,
 * capped at the field of view. It saves comparing each target with every other.
 */
type ClearanceTable = number[][];

/** Lowers a row's clearances on one side of a new target, up to where another of its targets is closer. */
function reduceClearances(table: ClearanceTable, rowIndex: number, degree: number, direction: -1 | 1): void {
  for (let offset = 1; offset <= 180; offset += 1) {
    const clearances = table[(degree + direction * offset + 360) % 360] ?? [];
    if ((clearances[rowIndex] ?? 0) <= offset) return;
    clearances[rowIndex] = offset;
  }
}

/** Records a target in the row with the most clearance at `degree`, the lowest of equals, and returns its index. */
function allocateRow(table: ClearanceTable, degree: number): number {
  const clearances = table[degree] ?? [];
  const rowIndex = clearances.indexOf(Math.max(...clearances));
  clearances[rowIndex] = 0;
  reduceClearances(table, rowIndex, degree, -1);
  reduceClearances(table, rowIndex, degree, 1);
  return rowIndex;
}

/**
 * Returns the targets in range, nearest first, each in the row where it is farthest from nearer targets.
 * The heading is not an input, so no target changes rows while the user pans.
 */
export function layOutArTargets(query: ArQuery, { rowCount, fieldOfViewDegrees }: RowOptions): RowTarget[] {
  const maxClearances = Array.from({ length: rowCount }, () => Math.ceil(fieldOfViewDegrees));
  const table = Array.from({ length: 360 }, () => maxClearances.slice());

  return findTargetsInRange(query).map(({ item, distanceMeters, bearingDegrees }) => ({
    item,
    distanceMeters,
    bearingDegrees,
    rowIndex: allocateRow(table, Math.floor(bearingDegrees)),
  }));
}
