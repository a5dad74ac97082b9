import { containsPoint, getBoundsAround, hasOverlap, type Bounds, type Point, type Size } from '@/lib/map-projection';
import { estimateTextWidth } from '@/lib/text-width';

type LabelSide = 'center' | 'right' | 'left' | 'below' | 'above';

/** A round symbol on the screen. A `radius` of 0 stands for an area, such as a city, that has only a label. */
export type LabelAnchor = { screenPoint: Point; radius: number; text: string };

type LabelCandidate = { side: LabelSide; bounds: Bounds };

export type LabelLayout = LabelCandidate & { coveredRoutePointCount: number };

const LABEL_FONT_SIZE = 12;
export const LABEL_LINE_HEIGHT = 15;
export const MAX_LABEL_LINE_COUNT = 2;

const MAX_LABEL_WIDTH = 126;
const LABEL_GAP = 3;
const LABEL_PADDING = 6;

/** An area's label moves outward by these distances until it clears the clusters at its center. */
const AREA_LABEL_DISTANCES = [8, 18, 28];

const SIDE_DIRECTIONS: Record<LabelSide, Point> = {
  center: { x: 0, y: 0 },
  right: { x: 1, y: 0 },
  left: { x: -1, y: 0 },
  below: { x: 0, y: 1 },
  above: { x: 0, y: -1 },
};

function estimateLabelSize(text: string): Size {
  const width = Math.ceil(estimateTextWidth(text, LABEL_FONT_SIZE)) + LABEL_PADDING;
  const lineCount = width > MAX_LABEL_WIDTH ? MAX_LABEL_LINE_COUNT : 1;
  return { width: Math.min(width, MAX_LABEL_WIDTH), height: lineCount * LABEL_LINE_HEIGHT };
}

function getCandidateLayouts({ screenPoint, radius, text }: LabelAnchor): LabelCandidate[] {
  if (!text) return [];
  const size = estimateLabelSize(text);

  const createLayouts = (sides: LabelSide[], distance: number): LabelCandidate[] =>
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

export function isClearOf(bounds: Bounds, obstacles: readonly Bounds[]): boolean {
  return !obstacles.some((obstacle) => hasOverlap(obstacle, bounds));
}

/**
 * Gives each anchor, in order, a side on which its label lies inside `visibleBounds` and covers no obstacle,
 * symbol or earlier label. Of those sides, it takes the first that covers the fewest `routePoints`.
 * `label` is undefined when there is no such side.
 */
export function layOutLabels<Anchor extends LabelAnchor>(
  anchors: readonly Anchor[],
  visibleBounds: Bounds,
  obstacles: readonly Bounds[],
  routePoints: readonly Point[] = [],
): (Anchor & { label: LabelLayout | undefined })[] {
  const occupiedBounds = [...obstacles, ...anchors.filter(({ radius }) => radius > 0).map(getSymbolBounds)];

  const isVisible = ({ bounds }: LabelCandidate): boolean =>
    containsPoint(visibleBounds, { x: bounds.left, y: bounds.top }) &&
    containsPoint(visibleBounds, { x: bounds.right, y: bounds.bottom });
  const countRoutePoints = ({ bounds }: LabelCandidate): number =>
    routePoints.filter((point) => containsPoint(bounds, point)).length;

  return anchors.map((anchor) => {
    const [label] = getCandidateLayouts(anchor)
      .filter((layout) => isVisible(layout) && isClearOf(layout.bounds, occupiedBounds))
      .map((layout) => ({ ...layout, coveredRoutePointCount: countRoutePoints(layout) }))
      .sort((first, second) => first.coveredRoutePointCount - second.coveredRoutePointCount);
    if (label) occupiedBounds.push(label.bounds);
    return { ...anchor, label };
  });
}
