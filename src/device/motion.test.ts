import { Accelerometer, DeviceMotion, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';

import { nativeMotion } from '@/device/motion';
import type { CameraPoseSample } from '@/lib/camera-pose';
import sensorReadings from '@test/sensor-readings.json';

type Listener = (measurement: object) => void;

const mockListeners = new Map<string, Listener>();

jest.mock('expo-sensors', () => {
  const createSensor = (name: string) => ({
    isAvailableAsync: jest.fn(() => Promise.resolve(true)),
    requestPermissionsAsync: () => Promise.resolve({ status: 'denied' }),
    setUpdateInterval: jest.fn(),
    addListener: (listener: Listener) => {
      mockListeners.set(name, listener);
      return { remove: () => mockListeners.delete(name) };
    },
  });
  return Object.fromEntries(
    ['Accelerometer', 'DeviceMotion', 'Magnetometer'].map((name) => [name, createSensor(name)]),
  );
});

const FACING_EAST = Platform.select({ ios: sensorReadings.ios, default: sensorReadings.android }).find(
  ({ name }) => name === 'upright_east',
);

function emitMeasurement(sensorName: string, measurement: object) {
  mockListeners.get(sensorName)?.(measurement);
}

async function recordSamples() {
  const samples: CameraPoseSample[] = [];
  const stopWatch = await nativeMotion.watchCameraPose((sample) => samples.push(sample));
  return { samples, stopWatch };
}

afterEach(() => mockListeners.clear());

describe('nativeMotion', () => {
  it('asks the system for permission on iOS only', async () => {
    expect(await nativeMotion.requestPermission()).toBe(Platform.select({ ios: 'denied', default: 'granted' }));
  });

  it('rejects a watch on a phone without a magnetometer', async () => {
    jest.spyOn(Magnetometer, 'isAvailableAsync').mockResolvedValueOnce(false);

    await expect(recordSamples()).rejects.toThrow('magnetometer');
  });
});

describe('with DeviceMotion', () => {
  it('reports a true heading of 90° for a camera facing east', async () => {
    const { samples } = await recordSamples();

    emitMeasurement('DeviceMotion', { rotation: { ...FACING_EAST?.rotation, timestamp: 12.5 } });

    expect(samples).toMatchObject([{ timestampSeconds: 12.5 }]);
    expect(samples[0]?.headingDegrees).toBeCloseTo(90);
  });

  it('skips an event without a rotation', async () => {
    const { samples } = await recordSamples();

    emitMeasurement('DeviceMotion', { interval: 33 });

    expect(samples).toEqual([]);
  });

  it('samples every 33 ms', async () => {
    const intervalSpy = jest.spyOn(DeviceMotion, 'setUpdateInterval');

    await recordSamples();

    expect(intervalSpy).toHaveBeenCalledWith(33);
  });

  it('removes its listener when stopped', async () => {
    const { stopWatch } = await recordSamples();

    stopWatch();

    expect(mockListeners.size).toBe(0);
  });
});

describe('without DeviceMotion', () => {
  beforeEach(() => {
    jest.spyOn(DeviceMotion, 'isAvailableAsync').mockResolvedValueOnce(false);
  });

  it('reports a true heading of 90° for a camera facing east', async () => {
    const { samples } = await recordSamples();

    emitMeasurement('Accelerometer', { ...FACING_EAST?.accelerometer, timestamp: 12.4 });
    emitMeasurement('Magnetometer', { ...FACING_EAST?.magnetometer, timestamp: 12.5 });

    expect(samples[0]?.headingDegrees).toBeCloseTo(90);
  });

  it('reports nothing before the first acceleration', async () => {
    const { samples } = await recordSamples();

    emitMeasurement('Magnetometer', { ...FACING_EAST?.magnetometer, timestamp: 12.5 });

    expect(samples).toEqual([]);
  });

  it('samples the accelerometer every 33 ms', async () => {
    const intervalSpy = jest.spyOn(Accelerometer, 'setUpdateInterval');

    await recordSamples();

    expect(intervalSpy).toHaveBeenCalledWith(33);
  });

  it('removes both listeners when stopped', async () => {
    const { stopWatch } = await recordSamples();

    stopWatch();

    expect(mockListeners.size).toBe(0);
  });
});
