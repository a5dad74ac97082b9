import { useEffect, useState } from 'react';

const SECOND_MS = 1000;

/** Counts down from mount. It reads the clock, because timers stop while the user is in another app. */
export function useCountdown(durationSeconds: number): { remainingSeconds: number; restartCountdown: () => void } {
  const [startedAtMs, setStartedAtMs] = useState(Date.now);
  const [nowMs, setNowMs] = useState(startedAtMs);
  const remainingSeconds = Math.max(0, durationSeconds - Math.round(Math.abs(nowMs - startedAtMs) / SECOND_MS));
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setNowMs(Date.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, [isRunning]);

  function restartCountdown(): void {
    setStartedAtMs(Date.now());
    setNowMs(Date.now());
  }

  return { remainingSeconds, restartCountdown };
}
