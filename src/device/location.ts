import * as Location from 'expo-location';

import type { PermissionCapability } from '@/device/permission';
import type { Coordinates } from '@/lib/geo';

export type Position = Coordinates & { accuracyMeters: number };

export type CompassReading = {
  /** Direction of the top edge of a phone held flat, clockwise from magnetic north. */
  magneticHeadingDegrees: number;
  /** Calibration level, from 0 (none) to 3 (high). */
  accuracy: number;
};

export type LocationCapability = PermissionCapability & {
  hasServicesEnabled: () => Promise<boolean>;
  /** Resolves to true when the user granted approximate rather than precise location. */
  isApproximate: () => Promise<boolean>;
  /** Resolves to a function that stops the updates. */
  watchPosition: (listener: (position: Position) => void) => Promise<() => void>;
  /** Needs location permission. Resolves to a function that stops the updates. */
  watchCompass: (listener: (reading: CompassReading) => void) => Promise<() => void>;
};

/** Android defaults to steps of 50 m, which is too coarse for arriving at a stop. */
const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  distanceInterval: 0,
  timeInterval: 2000,
  mayShowUserSettingsDialog: false,
};

export const nativeLocation: LocationCapability = {
  getPermission: async () => (await Location.getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,
  hasServicesEnabled: () => Location.hasServicesEnabledAsync(),

  async isApproximate() {
    const { android, ios } = await Location.getForegroundPermissionsAsync();
    return android?.accuracy === 'coarse' || ios?.accuracy === 'reduced';
  },

  async watchPosition(listener) {
    const subscription = await Location.watchPositionAsync(WATCH_OPTIONS, ({ coords }) =>
      listener({ lat: coords.latitude, lng: coords.longitude, accuracyMeters: coords.accuracy ?? Infinity }),
    );
    return () => subscription.remove();
  },

  async watchCompass(listener) {
    const subscription = await Location.watchHeadingAsync(({ magHeading, accuracy }) =>
      listener({ magneticHeadingDegrees: magHeading, accuracy }),
    );
    return () => subscription.remove();
  },
};
