import { clampNumber } from '@/lib/clamp';

export type ArMode = 'walking' | 'driving';

export type ArSettings = { mode: ArMode; rangeKm: number };

export const MIN_RANGE_KM = 0.1;
export const MAX_RANGE_KM: Record<ArMode, number> = { walking: 2, driving: 20 };

/** Returns `settings` with `rangeKm` limited to what its mode allows. */
export function clampArSettings({ mode, rangeKm }: ArSettings): ArSettings {
  return { mode, rangeKm: clampNumber(rangeKm, MIN_RANGE_KM, MAX_RANGE_KM[mode]) };
}

/** Returns the maximum of the current mode, then that of driving mode, and null when no wider range exists. */
export function getWiderSettings({ mode, rangeKm }: ArSettings): ArSettings | null {
  const widerMode = rangeKm < MAX_RANGE_KM[mode] ? mode : 'driving';
  return rangeKm < MAX_RANGE_KM[widerMode] ? { mode: widerMode, rangeKm: MAX_RANGE_KM[widerMode] } : null;
}
