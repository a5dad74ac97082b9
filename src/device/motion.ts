import { Accelerometer, DeviceMotion, type DeviceMotionMeasurement, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';

import type { PermissionCapability } from '@/device/permission';
import {
  type CameraPoseSample,
  getCameraPose,
  getCameraPoseFromVectors,
  type SensorContext,
  type Vector3,
} from '@/lib/camera-pose';
import { SAMPLE_INTERVAL_MS } from '@/lib/camera-pose-filter';
import { DECLINATION_DEGREES } from '@/lib/geo';

export type CameraPoseListener = (sample: CameraPoseSample) => void;

export type MotionCapability = PermissionCapability & {
  /** Reports unfiltered samples. Resolves to a function that stops them; rejects on a phone without a compass. */
  watchCameraPose: (listener: CameraPoseListener) => Promise<() => void>;
};

const IS_IOS = Platform.OS === 'ios';
const SENSOR_CONTEXT: SensorContext = { platform: IS_IOS ? 'ios' : 'android', declinationDegrees: DECLINATION_DEGREES };

function watchDeviceMotion(listener: CameraPoseListener): () => void {
  DeviceMotion.setUpdateInterval(SAMPLE_INTERVAL_MS);
  // Android's first events can omit `rotation`, contrary to the library's type.
  const subscription = DeviceMotion.addListener(({ rotation }: Partial<DeviceMotionMeasurement>) => {
    if (!rotation) return;
    listener({ ...getCameraPose({ rotation, ...SENSOR_CONTEXT }), timestampSeconds: rotation.timestamp });
  });
  return () => subscription.remove();
}

function watchVectors(listener: CameraPoseListener): () => void {
  let accelerometer: Vector3 | undefined;
  Accelerometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
  Magnetometer.setUpdateInterval(SAMPLE_INTERVAL_MS);

  const subscriptions = [
    Accelerometer.addListener((measurement) => {
      accelerometer = measurement;
    }),
    Magnetometer.addListener((magnetometer) => {
      if (!accelerometer) return;
      const pose = getCameraPoseFromVectors({ accelerometer, magnetometer, ...SENSOR_CONTEXT });
      listener({ ...pose, timestampSeconds: magnetometer.timestamp });
    }),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

export const nativeMotion: MotionCapability = {
  // On Android the library's permission is activity recognition, which these sensors don't need.
  getPermission: async () => (IS_IOS ? (await DeviceMotion.getPermissionsAsync()).status : 'granted'),
  requestPermission: async () => (IS_IOS ? (await DeviceMotion.requestPermissionsAsync()).status : 'granted'),

  async watchCameraPose(listener) {
    if (!(await Magnetometer.isAvailableAsync())) throw new Error('watchCameraPose requires a magnetometer');
    return (await DeviceMotion.isAvailableAsync()) ? watchDeviceMotion(listener) : watchVectors(listener);
  },
};
