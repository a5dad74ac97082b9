import fc from 'fast-check';

import { getLabelLeft, getLabelStack, getRowTop, getStackTop } from '@/lib/ar-label-geometry';
import { type ArItem, layOutArTargets } from '@/lib/ar-layout';
import { getArViewport, getHorizonY, getScreenX } from '@/lib/ar-projection';
import { type ArView, findNextTargets, findVisibleTargets, selectLabels } from '@/lib/ar-view';
import { hasOverlap } from '@/lib/map-projection';
import { createSpotAt } from '@test/ar-fixtures';
import { IZUMOSHI_STATION } from '@test/fakes/location';

const VIEWPORT = getArViewport({ width: 390, height: 844 });

function createView(items: ArItem[], headingDegrees: number, { viewport = VIEWPORT, rowCount = 3 } = {}): ArView {
  const query = { items, origin: IZUMOSHI_STATION, rangeKm: 20 };
  const targets = layOutArTargets(query, { rowCount, fieldOfViewDegrees: viewport.fieldOfViewDegrees });
  return { targets, headingDegrees, viewport };
}

function summarizeLabels(view: ArView, labelWidth = 200) {
  return selectLabels(view, () => labelWidth).map(({ target, groupedTargets }) => ({
    id: target.item.id,
    rowIndex: target.rowIndex,
    groupedIds: groupedTargets.map(({ item }) => item.id),
  }));
}

function createSpotsAlong(bearingDegrees: number, count: number, startMeters: number) {
  return Array.from({ length: count }, (_, index) =>
    createSpotAt(`${bearingDegrees}-${index}`, bearingDegrees, startMeters + index),
  );
}

describe('findVisibleTargets', () => {
  it('returns the nearest 30 in view, whatever is behind the user', () => {
    const spotsAhead = createSpotsAlong(90, 40, 1000);

    const targets = findVisibleTargets(createView([...createSpotsAlong(270, 40, 100), ...spotsAhead], 90));

    expect(targets.map(({ item }) => item)).toEqual(spotsAhead.slice(0, 30));
  });
});

describe('selectLabels', () => {
  it.each([90, 91])('gives bearings 90, 90.5 and 91 the rows 0, 1 and 2 at heading %i', (heading) => {
    const spots = [createSpotAt('near', 90, 100), createSpotAt('middle', 90.5, 300), createSpotAt('far', 91, 900)];

    expect(summarizeLabels(createView(spots, heading))).toEqual([
      { id: 'near', rowIndex: 0, groupedIds: [] },
      { id: 'middle', rowIndex: 1, groupedIds: [] },
      { id: 'far', rowIndex: 2, groupedIds: [] },
    ]);
  });

  it('groups the farthest target with the label closest to its bearing', () => {
    const spots = [createSpotAt('left', 80, 100), createSpotAt('right', 100, 200), createSpotAt('farthest', 98, 300)];

    expect(summarizeLabels(createView(spots, 90, { rowCount: 2 }))).toMatchObject([
      { id: 'left', groupedIds: [] },
      { id: 'right', groupedIds: ['farthest'] },
    ]);
  });

  it('labels a target once the nearer one in its row is out of view', () => {
    const spots = [createSpotAt('near', 80, 100), createSpotAt('far', 100, 200)];

    expect(summarizeLabels(createView(spots, 100, { rowCount: 1 }))).toMatchObject([{ id: 'far' }]);
  });

  it('puts two narrow labels in one row', () => {
    const spots = [createSpotAt('left', 80, 100), createSpotAt('right', 100, 200)];

    expect(summarizeLabels(createView(spots, 90, { rowCount: 1 }), 120)).toHaveLength(2);
  });
});

describe('findNextTargets', () => {
  it('returns the first target beyond each edge', () => {
    const spots = [0, 40, 100, 200, 330].map((bearing) => createSpotAt(String(bearing), bearing, 500));

    const { left, right } = findNextTargets(createView(spots, 0));

    expect([left?.item.id, right?.item.id]).toEqual(['330', '40']);
  });

  it('returns none when every target is in view', () => {
    expect(findNextTargets(createView([createSpotAt('ahead', 5, 500)], 0))).toEqual({});
  });
});

describe('for random spots, screens and poses', () => {
  const PARAMETERS = { seed: 1, numRuns: 500 };
  const createRange = (min: number, max: number) =>
    fc.integer({ min: min * 100, max: max * 100 }).map((value) => value / 100);
  const sceneArbitrary = fc
    .record({
      spots: fc.array(
        fc.record({ bearing: createRange(-45, 45), distance: createRange(0, 19_000), width: createRange(90, 480) }),
        { maxLength: 100, size: 'max' },
      ),
      viewport: fc.record({ width: createRange(320, 800), height: createRange(640, 1200) }).map(getArViewport),
      labelHeight: createRange(48, 62),
      heading: createRange(-30, 30),
      pitch: createRange(-50, 50),
      // The UI thread keeps moving the labels until React has rendered the next view.
      turnSinceRender: createRange(-20, 20),
    })
    .map(({ spots, viewport, labelHeight, heading, pitch, turnSinceRender }) => {
      const area = { y: 160, height: viewport.height - 400 };
      const stack = getLabelStack(area, labelHeight, viewport);
      const stackTop = getStackTop(getHorizonY(pitch, viewport), stack, area);
      const items = spots.map(({ bearing, distance }, index) => createSpotAt(String(index), bearing, distance));
      const view = createView(items, heading, { viewport, rowCount: stack.rowCount });
      const labels = selectLabels(view, ({ item }) => spots[Number(item.id)]?.width ?? 0);
      const labelBounds = labels.map(({ target, width }) => {
        const anchorX = getScreenX(target.bearingDegrees, heading + turnSinceRender, viewport);
        const left = getLabelLeft({ anchorX, width }, viewport.width);
        const top = stackTop + getRowTop(target.rowIndex, stack);
        return { left, top, right: left + width, bottom: top + labelHeight };
      });
      return { area, view, labels, labelBounds };
    });

  it('no two labels overlap', () => {
    fc.assert(
      fc.property(sceneArbitrary, ({ labelBounds }) =>
        labelBounds.every((bounds, index) => !labelBounds.slice(0, index).some((other) => hasOverlap(bounds, other))),
      ),
      PARAMETERS,
    );
  });

  it('every label stays between the controls', () => {
    fc.assert(
      fc.property(sceneArbitrary, ({ area, labelBounds }) =>
        labelBounds.every(({ top, bottom }) => top >= 0 && bottom <= area.height),
      ),
      PARAMETERS,
    );
  });

  it('every visible target has one label or is in one group', () => {
    fc.assert(
      fc.property(sceneArbitrary, ({ view, labels }) => {
        const shownIds = labels
          .flatMap(({ target, groupedTargets }) => [target, ...groupedTargets])
          .map(({ item }) => item.id);

        expect(shownIds.sort()).toEqual(
          findVisibleTargets(view)
            .map(({ item }) => item.id)
            .sort(),
        );
      }),
      PARAMETERS,
    );
  });
});
