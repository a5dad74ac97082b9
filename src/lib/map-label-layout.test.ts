import fc from 'fast-check';

import { layOutLabels } from '@/lib/map-label-layout';
import { hasOverlap } from '@/lib/map-projection';

const VISIBLE_BOUNDS = { left: 0, top: 0, right: 400, bottom: 800 };

function createAnchor(x: number, y: number, text = 'Castle', radius = 16) {
  return { screenPoint: { x, y }, radius, text };
}

describe('layOutLabels', () => {
  it('puts an unobstructed label on the right', () => {
    const [result] = layOutLabels([createAnchor(200, 400)], VISIBLE_BOUNDS, []);

    expect(result?.label?.side).toBe('right');
  });

  it('puts a label on the left at the right edge of the screen', () => {
    const [result] = layOutLabels([createAnchor(380, 400)], VISIBLE_BOUNDS, []);

    expect(result?.label?.side).toBe('left');
  });

  it('puts a label on the left when the route passes on the right', () => {
    const [result] = layOutLabels([createAnchor(200, 400)], VISIBLE_BOUNDS, [], [{ x: 230, y: 400 }]);

    expect(result?.label?.side).toBe('left');
  });

  it('moves an area label below a cluster at its center', () => {
    const anchors = [createAnchor(200, 400, 'Matsue', 0), createAnchor(200, 400, '')];

    const [result] = layOutLabels(anchors, VISIBLE_BOUNDS, []);

    expect(result?.label?.side).toBe('below');
  });

  it('omits a label when an obstacle covers every side', () => {
    const [result] = layOutLabels([createAnchor(200, 400)], VISIBLE_BOUNDS, [VISIBLE_BOUNDS]);

    expect(result?.label).toBeUndefined();
  });

  it('never overlaps two labels for arbitrary anchors', () => {
    const anchorArbitrary = fc.tuple(fc.nat(400), fc.nat(400), fc.string()).map((values) => createAnchor(...values));

    fc.assert(
      fc.property(fc.array(anchorArbitrary, { minLength: 20 }), (anchors) => {
        const labels = layOutLabels(anchors, VISIBLE_BOUNDS, []).flatMap(({ label }) => label?.bounds ?? []);

        return labels.every((first) => labels.every((second) => first === second || !hasOverlap(first, second)));
      }),
    );
  });
});
