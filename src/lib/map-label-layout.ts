import { containsPoint, getBoundsAround, hasOverlap, type Bounds, type Point, type Size } from '@/lib/map-projection';

export type LabelSide = 'center' | 'right' | 'left' | 'below' | 'above';

/** A round symbol on the screen. A `radius` of 0 stands for an area, such as a city, that has only a label. */
export type LabelAnchor = { screenPoint: Point; radius: number; text: string };

export type LabelLayout = { side: LabelSide; bounds: Bounds };

export const LABEL_FONT_SIZE = 12;
export const LABEL_LINE_HEIGHT = 15;
export const MAX_LABEL_LINE_COUNT = 2;

const MAX_LABEL_WIDTH = 126;
const LABEL_GAP = 3;
const LABEL_PADDING = 6;
const FIRST_FULL_WIDTH_CHARACTER = '\u2E80';
const LATIN_CHARACTER_WIDTH_EM = 0.58;

/** An area's label moves outward by these distances until it clears the clusters at its centre. */
const AREA_LABEL_DISTANCES = [8, 18, 28];

const SIDE_DIRECTIONS: Record<LabelSide, Point> = {
  center: { x: 0, y: 0 },
  right: { x: 1, y: 0 },
  left: { x: -1, y: 0 },
  below: { x: 0, y: 1 },
  above: { x: 0, y: -1 },
};

/** React Native measures text only after rendering it, so the size is estimated from the characters. */
function estimateLabelSize(text: string): Size {
  const widthEm = [...text].reduce(
    (sum, character) => sum + (character >= FIRST_FULL_WIDTH_CHARACTER ? 1 : LATIN_CHARACTER_WIDTH_EM),
    0,
  );
  const width = Math.ceil(widthEm * LABEL_FONT_SIZE) + LABEL_PADDING;
  const lineCount = width > MAX_LABEL_WIDTH ? MAX_LABEL_LINE_COUNT : 1;
  return { width: Math.min(width, MAX_LABEL_WIDTH), height: lineCount * LABEL_LINE_HEIGHT };
}

function getCandidateLayouts({ screenPoint, radius, text }: LabelAnchor): LabelLayout[] {
  if (!text) return [];
  const size = estimateLabelSize(text);

  const createLayouts = (sides: LabelSide[], distance: number): LabelLayout[] =>
    sides.map((side) => {
      const center = {
        x: screenPoint.x + SIDE_DIRECTIONS[side].x * (distance + size.width / 2),
        y: screenPoint.y + SIDE_DIRECTIONS[side].y * (distance + size.height / 2),
      };
      return { side, bounds: getBoundsAround(center, size) };
    });

  if (radius > 0) return createLayouts(['right', 'left', 'below', 'above'], radius + LABEL_GAP);
  return [
    ...createLayouts(['center'], 0),
    ...AREA_LABEL_DISTANCES.flatMap((distance) => createLayouts(['below', 'above', 'right', 'left'], distance)),
  ];
}

export function getSymbolBounds({ screenPoint, radius }: LabelAnchor): Bounds {
  return getBoundsAround(screenPoint, { width: 2 * radius, height: 2 * radius });
}

/**
 * Gives each anchor, in order, the first side on which its label lies inside `visibleBounds` and covers
 * neither a symbol nor an earlier label. `label` is undefined when there is no such side.
 */
export function layOutLabels<Anchor extends LabelAnchor>(
  anchors: readonly Anchor[],
  visibleBounds: Bounds,
  obstacles: readonly Bounds[],
): (Anchor & { label: LabelLayout | undefined })[] {
  const symbolBounds = anchors.filter(({ radius }) => radius > 0).map(getSymbolBounds);
  const occupiedBounds = [...obstacles, ...symbolBounds];

  const isAvailable = ({ bounds }: LabelLayout): boolean =>
    containsPoint(visibleBounds, { x: bounds.left, y: bounds.top }) &&
    containsPoint(visibleBounds, { x: bounds.right, y: bounds.bottom }) &&
    !occupiedBounds.some((occupied) => hasOverlap(occupied, bounds));

  return anchors.map((anchor) => {
    const label = getCandidateLayouts(anchor).find(isAvailable);
    if (label) occupiedBounds.push(label.bounds);
    return { ...anchor, label };
  });
}
