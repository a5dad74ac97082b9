import { type Coordinates, getBearingDegrees, getDistanceMeters, normalizeDegrees } from '@/lib/geo';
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

/** For each whole degree of bearing, the angle to the closest target in one row, capped at the field of view. */
type RowClearances = number[];

/** Returns the index of the row with the most clearance at `degree`; of equal rows, the lowest. */
function findClearestRowIndex(rows: readonly RowClearances[], degree: number): number {
  let clearestRowIndex = 0;
  let maxClearance = 0;
  for (let rowIndex = 0; rowIndex < rows.length; rowIndex += 1) {
    const clearance = rows[rowIndex]?.[degree] ?? 0;
    if (clearance <= maxClearance) continue;
    clearestRowIndex = rowIndex;
    maxClearance = clearance;
  }
  return clearestRowIndex;
}

/** Records a target at `degree`, by lowering the clearances within `radiusDegrees` of it. */
function reduceClearances(clearances: RowClearances, degree: number, radiusDegrees: number): void {
  if (clearances[degree] === 0) return;
  clearances[degree] = 0;
  for (const direction of [-1, 1]) {
    for (let offset = 1; offset < radiusDegrees; offset += 1) {
      const neighborDegree = normalizeDegrees(degree + direction * offset);
      // From here on, another target of the row is closer.
      if ((clearances[neighborDegree] ?? 0) <= offset) break;
      clearances[neighborDegree] = offset;
    }
  }
}

/**
 * Returns the targets in range, nearest first, each in the row where it is farthest from nearer targets.
 * The heading is not an input, so no target changes rows while the user pans.
 */
export function layOutArTargets(query: ArQuery, { rowCount, fieldOfViewDegrees }: RowOptions): RowTarget[] {
  const rows = Array.from({ length: rowCount }, () => new Array<number>(360).fill(fieldOfViewDegrees));

  return findTargetsInRange(query).map(({ item, distanceMeters, bearingDegrees }) => {
    const degree = Math.floor(bearingDegrees);
    const rowIndex = findClearestRowIndex(rows, degree);
    reduceClearances(rows[rowIndex] ?? [], degree, fieldOfViewDegrees);
    return { item, distanceMeters, bearingDegrees, rowIndex };
  });
}
