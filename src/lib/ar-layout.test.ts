import { type ArItem, layOutArTargets } from '@/lib/ar-layout';
import { createSpotAt } from '@test/ar-fixtures';
import { IZUMOSHI_STATION } from '@test/fakes/location';

function layOutItems(items: ArItem[]) {
  return layOutArTargets({ items, origin: IZUMOSHI_STATION, rangeKm: 2 }, { rowCount: 3, fieldOfViewDegrees: 34 });
}

describe('layOutArTargets', () => {
  it('returns the items in range, nearest first', () => {
    const targets = layOutItems([
      createSpotAt('far', 0, 1990),
      createSpotAt('outside', 0, 2010),
      createSpotAt('near', 180, 50),
    ]);

    expect(targets.map(({ item }) => item.id)).toEqual(['near', 'far']);
  });

  it('gives an item at the origin a bearing and a row', () => {
    expect(layOutItems([createSpotAt('origin', 0, 0)])).toMatchObject([
      { distanceMeters: 0, bearingDegrees: 0, rowIndex: 0 },
    ]);
  });

  it.each([
    { rule: 'stacks targets in one direction upward', bearings: [90, 90, 90], expectedRows: [0, 1, 2] },
    { rule: 'separates targets on either side of north', bearings: [359, 1], expectedRows: [0, 1] },
    { rule: 'reuses the lowest row beyond the field of view', bearings: [10, 50, 90], expectedRows: [0, 0, 0] },
    { rule: 'shares the row of the most distant bearing', bearings: [100, 80, 105, 102], expectedRows: [0, 1, 2, 1] },
  ])('$rule', ({ bearings, expectedRows }) => {
    const targets = layOutItems(
      bearings.map((bearing, index) => createSpotAt(`spot-${index}`, bearing, 100 * (index + 1))),
    );

    expect(targets.map(({ rowIndex }) => rowIndex)).toEqual(expectedRows);
  });
});
