import type { CompassReading, Position } from '@/device/location';
import type { Coordinates } from '@/lib/geo';

import { createFakePermission } from './permission';

export const IZUMOSHI_STATION = { lat: 35.3606, lng: 132.75558 };

export function createFakeLocation() {
  const positionListeners = new Set<(position: Position) => void>();
  const compassListeners = new Set<(reading: CompassReading) => void>();
  let position: Position | null = { ...IZUMOSHI_STATION, accuracyMeters: 10 };

  return {
    ...createFakePermission(),
    hasServicesEnabled: jest.fn(() => Promise.resolve(true)),
    isApproximate: jest.fn(() => Promise.resolve(false)),
    watchPosition: jest.fn((listener: (position: Position) => void) => {
      positionListeners.add(listener);
      if (position) listener(position);
      return Promise.resolve<() => void>(() => positionListeners.delete(listener));
    }),
    watchCompass: (listener: (reading: CompassReading) => void) => {
      compassListeners.add(listener);
      return Promise.resolve<() => void>(() => compassListeners.delete(listener));
    },

    setPosition: ({ lat, lng }: Coordinates, accuracyMeters = 10) => {
      position = { lat, lng, accuracyMeters };
      for (const listener of positionListeners) listener(position);
    },
    /** Makes later watches wait for `setPosition`. */
    clearPosition: () => {
      position = null;
    },
    emitCompassReading: (reading: CompassReading) => compassListeners.forEach((listener) => listener(reading)),
    getListenerCount: () => positionListeners.size + compassListeners.size,
  };
}
