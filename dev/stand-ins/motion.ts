import type { MotionCapability } from '@/device/motion';
import { SAMPLE_INTERVAL_MS } from '@/lib/camera-pose-filter';

import { previewControls } from '../preview-controls';
import { createPreviewPermission } from './permission';

export const previewMotion: MotionCapability = {
  ...createPreviewPermission('motion'),

  watchCameraPose(listener) {
    const timer = setInterval(() => {
      const { hasCompass, headingDegrees, pitchDegrees } = previewControls.getState();
      if (hasCompass) listener({ headingDegrees, pitchDegrees, timestampSeconds: performance.now() / 1000 });
    }, SAMPLE_INTERVAL_MS);
    return Promise.resolve(() => clearInterval(timer));
  },
};
