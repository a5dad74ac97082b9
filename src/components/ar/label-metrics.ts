import type { TargetDescription } from '@/components/ar/use-describe-target';
import { estimateTextWidth } from '@/lib/text-width';
import { MIN_TOUCH_SIZE, PINNED_MAX_FONT_SCALE } from '@/lib/theme';

export const LABEL_ICON_SIZE = 34;
export const LABEL_PADDING = 7;

const NAME_FONT_SIZE = 14;
const DETAIL_FONT_SIZE = 12;
export const NAME_LINE_HEIGHT = 19;
export const DETAIL_LINE_HEIGHT = 15;
/** Covers the error of `estimateTextWidth` for a name with many wide letters. */
const TEXT_WIDTH_MARGIN = 10;

export function getLabelHeight(fontScale: number): number {
  const textHeight = (NAME_LINE_HEIGHT + DETAIL_LINE_HEIGHT) * Math.min(fontScale, PINNED_MAX_FONT_SCALE);
  return Math.ceil(Math.max(textHeight, LABEL_ICON_SIZE)) + 2 * LABEL_PADDING;
}

/** Returns the width that the layout reserves for a label, including room for a "+N" button. */
export function getMaxLabelWidth({ name, distanceLabel, closureLabel }: TargetDescription, fontScale: number): number {
  const textWidth = Math.max(
    estimateTextWidth(name, NAME_FONT_SIZE),
    estimateTextWidth(`${distanceLabel} ${closureLabel ?? ''}`, DETAIL_FONT_SIZE),
  );
  const scaledTextWidth = (textWidth + TEXT_WIDTH_MARGIN) * Math.min(fontScale, PINNED_MAX_FONT_SCALE);
  return LABEL_ICON_SIZE + 2 * LABEL_PADDING + Math.ceil(scaledTextWidth) + MIN_TOUCH_SIZE;
}
