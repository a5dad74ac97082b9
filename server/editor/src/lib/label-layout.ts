type ScreenLabel = { x: number; y: number; text: string };

const LINE_HEIGHT_PX = 18;
const FULL_WIDTH_CHARACTER_PX = 12;
const HALF_WIDTH_CHARACTER_PX = 6.5;

function estimateWidth(text: string): number {
  return (
    text.length *
    (/^[\p{Script=Latin}\p{Script=Common}]*$/u.test(text) ? HALF_WIDTH_CHARACTER_PX : FULL_WIDTH_CHARACTER_PX)
  );
}

function hasOverlap(first: ScreenLabel, second: ScreenLabel): boolean {
  const minDistance = (estimateWidth(first.text) + estimateWidth(second.text)) / 2;
  return Math.abs(first.x - second.x) < minDistance && Math.abs(first.y - second.y) < LINE_HEIGHT_PX;
}

/** Drops each label, centred on its point, that would overlap an earlier one. */
export function removeOverlappingLabels<Label extends ScreenLabel>(labels: Label[]): Label[] {
  const visibleLabels: Label[] = [];
  for (const label of labels) {
    if (!visibleLabels.some((other) => hasOverlap(label, other))) visibleLabels.push(label);
  }
  return visibleLabels;
}
