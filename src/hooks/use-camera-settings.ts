import { useState } from 'react';

import type { CameraFacing } from '@/device/camera';

export type TimerSeconds = 0 | 3 | 10;

const NEXT_TIMER_SECONDS: Record<TimerSeconds, TimerSeconds> = { 0: 3, 3: 10, 10: 0 };

export type CameraSettings = {
  facing: CameraFacing;
  isFlashOn: boolean;
  timerSeconds: TimerSeconds;
  toggleFacing: () => void;
  toggleFlash: () => void;
  cycleTimer: () => void;
};

export function useCameraSettings(): CameraSettings {
  const [facing, setFacing] = useState<CameraFacing>('back');
  const [isFlashOn, setIsFlashOn] = useState(false);
  const [timerSeconds, setTimerSeconds] = useState<TimerSeconds>(0);

  return {
    facing,
    isFlashOn,
    timerSeconds,
    toggleFacing: () => setFacing(facing === 'back' ? 'front' : 'back'),
    toggleFlash: () => setIsFlashOn(!isFlashOn),
    cycleTimer: () => setTimerSeconds(NEXT_TIMER_SECONDS[timerSeconds]),
  };
}
