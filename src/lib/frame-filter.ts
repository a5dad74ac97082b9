import type { Frame } from '@/services/api-types';

export const FRAME_FILTERS = ['all', 'mascot', 'scenery'] as const;
export type FrameFilter = (typeof FRAME_FILTERS)[number];

export function filterFrames(frames: Frame[], filter: FrameFilter): Frame[] {
  if (filter === 'mascot') return frames.filter((frame) => frame.mascot);
  if (filter === 'scenery') return frames.filter((frame) => !frame.mascot);
  return frames;
}
