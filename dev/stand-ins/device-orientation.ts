import type { DeviceOrientationCapability } from '@/device/device-orientation';

import { previewControls } from '../preview-controls';

export const previewDeviceOrientation: DeviceOrientationCapability = {
  watchRotation(listener) {
    listener(previewControls.getState().deviceRotation);
    return previewControls.subscribe(({ deviceRotation }) => listener(deviceRotation));
  },
};
