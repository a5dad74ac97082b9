import { getLabelLeft, getLabelStack, getStackTop } from '@/lib/ar-label-geometry';
import { getArViewport } from '@/lib/ar-projection';

const LABEL_HEIGHT = 48;
const SMALL_PHONE = getArViewport({ width: 360, height: 640 });
const LARGE_PHONE = getArViewport({ width: 430, height: 932 });

describe('getLabelStack', () => {
  it.each([
    { phone: 'a large phone', viewport: LARGE_PHONE, area: { y: 189, height: 540 }, expectedRowCount: 5 },
    { phone: 'a small phone', viewport: SMALL_PHONE, area: { y: 180, height: 280 }, expectedRowCount: 3 },
    { phone: 'a small phone with a notice', viewport: SMALL_PHONE, area: { y: 180, height: 190 }, expectedRowCount: 2 },
  ])('has $expectedRowCount rows on $phone', ({ viewport, area, expectedRowCount }) => {
    expect(getLabelStack(area, LABEL_HEIGHT, viewport).rowCount).toBe(expectedRowCount);
  });
});

describe('getStackTop', () => {
  it('moves the stack by as much as the horizon moves', () => {
    const area = { y: 189, height: 540 };
    const stack = getLabelStack(area, LABEL_HEIGHT, LARGE_PHONE);

    expect(getStackTop(566, stack, area) - getStackTop(466, stack, area)).toBe(100);
  });
});

describe('getLabelLeft', () => {
  it.each([
    { result: 'centers the label', anchorX: 200, expectedLeft: 150 },
    { result: 'keeps the label inside the left edge', anchorX: 20, expectedLeft: 8 },
    { result: 'keeps the label inside the right edge', anchorX: 380, expectedLeft: 292 },
    { result: 'moves the label off screen', anchorX: -150, expectedLeft: -150 },
  ])('$result for an anchor at $anchorX', ({ anchorX, expectedLeft }) => {
    expect(getLabelLeft({ anchorX, width: 100 }, 400)).toBe(expectedLeft);
  });
});
