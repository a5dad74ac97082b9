import { Accelerometer } from 'expo-sensors';
import { Platform } from 'react-native';

import { type DeviceRotation, getDeviceRotation } from '@/lib/device-rotation';

export type DeviceOrientationCapability = {
  /** Reports the physical rotation, although the interface is locked to portrait. Returns the unsubscribe function. */
  watchRotation: (listener: (rotation: DeviceRotation) => void) => () => void;
};

const UPDATE_INTERVAL_MS = 200;
/** iOS reports gravity; Android reports the opposite vector. */
const UP_SIGN = Platform.OS === 'ios' ? -1 : 1;
/** The tilt at which expo-camera changes a photo's orientation, so that the overlay and the photo turn together. */
const THRESHOLD_G = Platform.OS === 'ios' ? 0.75 : 0.45;

export const nativeDeviceOrientation: DeviceOrientationCapability = {
  watchRotation(listener) {
    Accelerometer.setUpdateInterval(UPDATE_INTERVAL_MS);
    const subscription = Accelerometer.addListener(({ x, y }) => {
      const rotation = getDeviceRotation({ x: x * UP_SIGN, y: y * UP_SIGN }, THRESHOLD_G);
      if (rotation !== null) {
        listener(rotation);
      }
    });
    return () => subscription.remove();
  },
};
