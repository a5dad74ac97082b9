import * as Location from 'expo-location';

import { nativeLocation } from '@/device/location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
  watchHeadingAsync: jest.fn(),
}));

const mockLocation = jest.mocked(Location);
const subscription = { remove: jest.fn() };
mockLocation.watchPositionAsync.mockResolvedValue(subscription);
mockLocation.watchHeadingAsync.mockResolvedValue(subscription);

describe('nativeLocation', () => {
  it.each([
    [{ android: { accuracy: 'coarse' } }, true],
    [{ android: { accuracy: 'fine' } }, false],
    [{ ios: { accuracy: 'reduced' } }, true],
    [{ ios: { accuracy: 'full' } }, false],
  ])('maps the permission details %j to isApproximate %s', async (details, expectedResult) => {
    mockLocation.getForegroundPermissionsAsync.mockResolvedValue(details as Location.LocationPermissionResponse);

    await expect(nativeLocation.isApproximate()).resolves.toBe(expectedResult);
  });

  it("overrides Android's 50 m distance interval", async () => {
    await nativeLocation.watchPosition(jest.fn());

    expect(mockLocation.watchPositionAsync.mock.lastCall?.[0]).toMatchObject({ distanceInterval: 0 });
  });

  it('reports an unknown accuracy as infinite', async () => {
    const listener = jest.fn();
    await nativeLocation.watchPosition(listener);

    const coords = { latitude: 35.4, longitude: 133.1, accuracy: null };
    mockLocation.watchPositionAsync.mock.lastCall?.[1]({ coords } as Location.LocationObject);

    expect(listener).toHaveBeenCalledWith({ lat: 35.4, lng: 133.1, accuracyMeters: Infinity });
  });

  it('removes the subscription when the watch stops', async () => {
    const stopWatch = await nativeLocation.watchPosition(jest.fn());

    stopWatch();

    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });

  it('reports the magnetic heading while trueHeading is still -1', async () => {
    const listener = jest.fn();
    await nativeLocation.watchCompass(listener);

    mockLocation.watchHeadingAsync.mock.lastCall?.[0]({ magHeading: 12, trueHeading: -1, accuracy: 2 });

    expect(listener).toHaveBeenCalledWith({ magneticHeadingDegrees: 12, accuracy: 2 });
  });
});
