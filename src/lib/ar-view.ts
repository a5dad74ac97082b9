import { canShareRow, type LabelSpan, SCREEN_EDGE_INSET } from '@/lib/ar-label-geometry';
import type { ArTarget, RowTarget } from '@/lib/ar-layout';
import { type ArViewport, getScreenX, isBearingInView } from '@/lib/ar-projection';
import { normalizeDegrees } from '@/lib/geo';

/** The result of `layOutArTargets`, seen through the camera at one heading. */
export type ArView = { targets: readonly RowTarget[]; headingDegrees: number; viewport: ArViewport };

export type ArLabel = LabelSpan & {
  target: RowTarget;
  /** The targets in view that have no room for a label of their own, shown as "+N". */
  groupedTargets: RowTarget[];
};

export type Side = 'left' | 'right';

const MAX_VISIBLE_TARGET_COUNT = 30;

function findMinimum<Item>(items: readonly Item[], getValue: (item: Item) => number): Item | undefined {
  const values = items.map(getValue);
  return items[values.indexOf(Math.min(...values))];
}

/** Returns the nearest 30 targets inside the field of view, nearest first. */
export function findVisibleTargets({ targets, headingDegrees, viewport }: ArView): RowTarget[] {
  const visibleTargets: RowTarget[] = [];
  for (const target of targets) {
    if (isBearingInView(target.bearingDegrees, headingDegrees, viewport)) visibleTargets.push(target);
    if (visibleTargets.length === MAX_VISIBLE_TARGET_COUNT) break;
  }
  return visibleTargets;
}

/** True when turning `view` to `headingDegrees` leaves its visible targets as they are. */
export function hasSameVisibleTargets(view: ArView, headingDegrees: number): boolean {
  const currentTargets = findVisibleTargets(view);
  const nextTargets = findVisibleTargets({ ...view, headingDegrees });
  return (
    currentTargets.length === nextTargets.length &&
    currentTargets.every((target, index) => target === nextTargets[index])
  );
}

/** Labels each visible target, unless a nearer label in its row is in the way: it then joins the closest label's group. */
export function selectLabels(view: ArView, getLabelWidth: (target: ArTarget) => number): ArLabel[] {
  const { headingDegrees, viewport } = view;
  const labels: ArLabel[] = [];

  for (const target of findVisibleTargets(view)) {
    const span = {
      anchorX: getScreenX(target.bearingDegrees, headingDegrees, viewport),
      width: Math.min(getLabelWidth(target), viewport.width - 2 * SCREEN_EDGE_INSET),
    };
    const rowLabels = labels.filter((label) => label.target.rowIndex === target.rowIndex);

    if (rowLabels.every((label) => canShareRow(label, span, viewport.width))) {
      labels.push({ ...span, target, groupedTargets: [] });
    } else {
      findMinimum(labels, ({ anchorX }) => Math.abs(anchorX - span.anchorX))?.groupedTargets.push(target);
    }
  }
  return labels;
}

/** Returns, for each side, the target that enters the view first when the user turns that way. */
export function findNextTargets({ targets, headingDegrees, viewport }: ArView): Partial<Record<Side, ArTarget>> {
  const nextTargets: Partial<Record<Side, ArTarget>> = {};
  const halfFieldDegrees = viewport.fieldOfViewDegrees / 2;
  let minRightDegrees = 360;
  let minLeftDegrees = 360;

  for (const target of targets) {
    const rightDegrees = normalizeDegrees(target.bearingDegrees - headingDegrees);
    const leftDegrees = 360 - rightDegrees;
    if (rightDegrees <= halfFieldDegrees || leftDegrees <= halfFieldDegrees) continue;
    if (rightDegrees < minRightDegrees) {
      nextTargets.right = target;
      minRightDegrees = rightDegrees;
    }
    if (leftDegrees < minLeftDegrees) {
      nextTargets.left = target;
      minLeftDegrees = leftDegrees;
    }
  }
  return nextTargets;
}
