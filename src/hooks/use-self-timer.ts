import { useEffect, useEffectEvent, useState } from 'react';

const TICK_INTERVAL_MS = 1000;

type SelfTimer = {
  /** Null when the timer is not running. */
  remainingSeconds: number | null;
  startTimer: (seconds: number) => void;
  cancelTimer: () => void;
};

/** Counts whole seconds down to `onComplete`. A running timer is cancelled when `isEnabled` becomes false. */
export function useSelfTimer(isEnabled: boolean, onComplete: () => void): SelfTimer {
  const [remainingSeconds, setRemainingSeconds] = useState<number | null>(null);
  const notifyComplete = useEffectEvent(onComplete);

  if (!isEnabled && remainingSeconds !== null) setRemainingSeconds(null);

  useEffect(() => {
    if (remainingSeconds === null) return;
    const timeout = setTimeout(() => {
      const isComplete = remainingSeconds === 1;
      setRemainingSeconds(isComplete ? null : remainingSeconds - 1);
      if (isComplete) notifyComplete();
    }, TICK_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, [remainingSeconds]);

  return { remainingSeconds, startTimer: setRemainingSeconds, cancelTimer: () => setRemainingSeconds(null) };
}
