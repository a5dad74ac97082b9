import { fitFrame, getCompositeLayoutSize, getViewfinderLayout } from '@/lib/frame-geometry';

describe('fitFrame', () => {
  it('fills the width of a tall area', () => {
    expect(fitFrame('portrait', { width: 390, height: 600 })).toEqual({ width: 390, height: 520 });
  });

  it('fills the height of a short area', () => {
    expect(fitFrame('portrait', { width: 360, height: 400 })).toEqual({ width: 300, height: 400 });
  });
});

describe('getViewfinderLayout', () => {
  const availableSize = { width: 360, height: 600 };

  it.each([
    { orientation: 'portrait', rotation: 0, expectedHeight: 480 },
    { orientation: 'portrait', rotation: 180, expectedHeight: 480 },
    { orientation: 'portrait', rotation: 90, expectedHeight: 270 },
    { orientation: 'landscape', rotation: 0, expectedHeight: 270 },
    { orientation: 'landscape', rotation: 90, expectedHeight: 480 },
    { orientation: 'landscape', rotation: -90, expectedHeight: 480 },
  ] as const)(
    'returns a preview of 360 by $expectedHeight for a $orientation frame at $rotation degrees',
    ({ orientation, rotation, expectedHeight }) => {
      const { previewSize } = getViewfinderLayout(orientation, rotation, availableSize);

      expect(previewSize).toEqual({ width: 360, height: expectedHeight });
    },
  );

  it('keeps a landscape overlay at 4:3 when the phone is turned', () => {
    const { overlaySize } = getViewfinderLayout('landscape', 90, availableSize);

    expect(overlaySize).toEqual({ width: 480, height: 360 });
  });
});

describe('getCompositeLayoutSize', () => {
  it.each([
    { pixelRatio: 2, width: 768, height: 1024 },
    { pixelRatio: 2.625, width: 585, height: 780 },
    { pixelRatio: 3, width: 512, height: 683 },
  ])('returns $width by $height points at a pixel ratio of $pixelRatio', ({ pixelRatio, width, height }) => {
    expect(getCompositeLayoutSize('portrait', pixelRatio)).toEqual({ width, height });
  });
});
