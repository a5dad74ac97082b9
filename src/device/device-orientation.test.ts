import { Platform } from 'react-native';

import { nativeDeviceOrientation } from '@/device/device-orientation';

type Acceleration = { x: number; y: number };

const mockListeners = new Set<(acceleration: Acceleration) => void>();

jest.mock('expo-sensors', () => ({
  Accelerometer: {
    setUpdateInterval: jest.fn(),
    addListener: (listener: () => void) => {
      mockListeners.add(listener);
      return { remove: () => mockListeners.delete(listener) };
    },
  },
}));

function emitAcceleration({ ios, android }: { ios: Acceleration; android: Acceleration }) {
  mockListeners.forEach((listener) => listener(Platform.select({ ios, default: android })));
}

afterEach(() => mockListeners.clear());

describe('nativeDeviceOrientation', () => {
  it.each([
    { pose: 'top edge up', ios: { x: 0, y: -1 }, android: { x: 0, y: 1 }, expected: 0 },
    { pose: 'top edge right', ios: { x: 1, y: 0 }, android: { x: -1, y: 0 }, expected: 90 },
    { pose: 'top edge left', ios: { x: -1, y: 0 }, android: { x: 1, y: 0 }, expected: -90 },
    { pose: 'top edge down', ios: { x: 0, y: 1 }, android: { x: 0, y: -1 }, expected: 180 },
  ])('reports $expected degrees with the $pose', ({ ios, android, expected }) => {
    const listener = jest.fn();
    nativeDeviceOrientation.watchRotation(listener);

    emitAcceleration({ ios, android });

    expect(listener).toHaveBeenCalledWith(expected);
  });

  it('reports nothing while the phone is nearly flat', () => {
    const listener = jest.fn();
    nativeDeviceOrientation.watchRotation(listener);

    emitAcceleration({ ios: { x: 0.2, y: 0.1 }, android: { x: -0.2, y: -0.1 } });

    expect(listener).not.toHaveBeenCalled();
  });

  it('reports a tilt of 0.6 g on Android only, as the camera does', () => {
    const listener = jest.fn();
    nativeDeviceOrientation.watchRotation(listener);

    emitAcceleration({ ios: { x: 0.6, y: 0 }, android: { x: -0.6, y: 0 } });

    expect(listener).toHaveBeenCalledTimes(Platform.select({ ios: 0, default: 1 }));
  });

  it('removes the accelerometer listener on unsubscribe', () => {
    const unsubscribe = nativeDeviceOrientation.watchRotation(jest.fn());

    unsubscribe();

    expect(mockListeners.size).toBe(0);
  });
});
