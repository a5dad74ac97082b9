import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useIsForeground } from '@/hooks/use-is-screen-active';
import { useStores } from '@/hooks/use-stores';

const MINUTE_MS = 60_000;

/** Returns today's `YYYY-MM-DD` date in Japan, and re-renders at midnight there. */
export function useJapanDate(): string {
  return useStore(useStores().clock, (state) => state.japanTime.date);
}

/** Updates the clock store at the start of each minute, and on return to the foreground. */
export function useClockLifecycle(): void {
  const { clock } = useStores();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isForeground) return;
    let timer: ReturnType<typeof setTimeout>;
    const updateAndSchedule = (): void => {
      clock.getState().updateTime();
      timer = setTimeout(updateAndSchedule, MINUTE_MS - (Date.now() % MINUTE_MS));
    };
    updateAndSchedule();
    return () => clearTimeout(timer);
  }, [clock, isForeground]);
}
