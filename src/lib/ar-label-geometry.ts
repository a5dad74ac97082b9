import { type ArViewport, getHorizonY } from '@/lib/ar-projection';
import { clampNumber } from '@/lib/clamp';

/** The vertical extent between the controls, in screen coordinates. Labels stay inside it. */
export type LabelArea = { y: number; height: number };

/** The rows of labels and, below them, the leader lines. It moves up and down as one block. */
export type LabelStack = { rowCount: number; labelHeight: number; height: number };

/** The screen x of a label's bearing, and the label's width. */
export type LabelSpan = { anchorX: number; width: number };

export const SCREEN_EDGE_INSET = 8;
const LABEL_GAP = 6;
const LEADER_LINE_HEIGHT = 44;
const PREFERRED_MIN_ROW_COUNT = 3;

/** Uses as many rows as fit above a level horizon; if that is fewer than three, up to three that fit in `area`. */
export function getLabelStack(area: LabelArea, labelHeight: number, viewport: ArViewport): LabelStack {
  const rowHeight = labelHeight + LABEL_GAP;
  const preferredRowCount = Math.max((getHorizonY(0, viewport) - area.y) / rowHeight, PREFERRED_MIN_ROW_COUNT);
  const maxRowCount = (area.height - LEADER_LINE_HEIGHT) / rowHeight;
  const rowCount = Math.max(1, Math.floor(Math.min(preferredRowCount, maxRowCount)));
  return { rowCount, labelHeight, height: rowCount * rowHeight + LEADER_LINE_HEIGHT };
}

/** Returns the top of a row's labels, relative to the stack. */
export function getRowTop(rowIndex: number, { rowCount, labelHeight }: LabelStack): number {
  return (rowCount - 1 - rowIndex) * (labelHeight + LABEL_GAP);
}

/** Returns the top of the stack, relative to `area`: its lowest row is on the horizon as far as `area` allows. */
export function getStackTop(horizonY: number, stack: LabelStack, area: LabelArea): number {
  'worklet';
  return clampNumber(horizonY + LEADER_LINE_HEIGHT - stack.height - area.y, 0, Math.max(0, area.height - stack.height));
}

/** Centers a label on its anchor. Near an edge it stays fully on screen, until the anchor itself leaves. */
export function getLabelLeft({ anchorX, width }: LabelSpan, screenWidth: number): number {
  'worklet';
  const onScreenLeft = clampNumber(anchorX - width / 2, SCREEN_EDGE_INSET, screenWidth - SCREEN_EDGE_INSET - width);
  return clampNumber(onScreenLeft, anchorX - width, anchorX);
}

/** True when `getLabelLeft` keeps two labels apart at every heading, also while a screen edge displaces them. */
export function canShareRow(first: LabelSpan, second: LabelSpan, screenWidth: number): boolean {
  const totalWidth = first.width + LABEL_GAP + second.width;
  const minSeparation = totalWidth - Math.min(first.width, second.width) / 2;
  return totalWidth <= screenWidth - 2 * SCREEN_EDGE_INSET && Math.abs(first.anchorX - second.anchorX) >= minSeparation;
}
