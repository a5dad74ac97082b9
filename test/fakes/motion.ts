import type { CameraPoseListener } from '@/device/motion';
import type { CameraPose } from '@/lib/camera-pose';
import { SAMPLE_INTERVAL_MS } from '@/lib/camera-pose-filter';

import { createFakePermission } from './permission';

/** Sensors that report the current pose at the real sample rate while the fake timers advance. */
export function createFakeMotion() {
  const pose: CameraPose = { headingDegrees: 0, pitchDegrees: 0 };
  let listenerCount = 0;

  return {
    ...createFakePermission(),
    watchCameraPose: jest.fn((listener: CameraPoseListener) => {
      const timer = setInterval(() => listener({ ...pose, timestampSeconds: Date.now() / 1000 }), SAMPLE_INTERVAL_MS);
      listenerCount += 1;
      return Promise.resolve(() => {
        clearInterval(timer);
        listenerCount -= 1;
      });
    }),

    setPose: (changes: Partial<CameraPose>) => void Object.assign(pose, changes),
    getListenerCount: () => listenerCount,
  };
}
