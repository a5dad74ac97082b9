import { createStore, type StoreApi } from 'zustand/vanilla';

import { getJapanTime, type JapanTime } from '@/lib/japan-date';

type ClockState = { japanTime: JapanTime; updateTime: () => void };

export type ClockStore = StoreApi<ClockState>;

/** Holds the time in Japan, so that the time-zone conversion runs once a minute rather than once a row. */
export function createClockStore(): ClockStore {
  return createStore<ClockState>((set) => ({
    japanTime: getJapanTime(new Date()),
    updateTime: () => set({ japanTime: getJapanTime(new Date()) }),
  }));
}
