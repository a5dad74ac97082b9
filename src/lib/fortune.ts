import type { Frame } from '@/services/api-types';

const LUCKY_PROBABILITY = 0.1;
const FORTUNES = ['luck', 'encounter', 'wish', 'food', 'detour'] as const;

export type Fortune = (typeof FORTUNES)[number];

/** Returns a fortune for one in ten photos with a mascot frame, otherwise null. `randomValue` is in [0, 1). */
export function selectFortune(frame: Pick<Frame, 'mascot'>, randomValue: number): Fortune | null {
  const isLucky = frame.mascot && randomValue < LUCKY_PROBABILITY;
  if (!isLucky) return null;

  // A lucky value is uniform in [0, LUCKY_PROBABILITY), so it also selects the fortune.
  const fortuneIndex = Math.floor((randomValue / LUCKY_PROBABILITY) * FORTUNES.length);
  return FORTUNES[fortuneIndex] ?? null;
}
