import {
  getBearingDegrees,
  getCompassPoint,
  getDistanceMeters,
  getSignedAngleDegrees,
  normalizeDegrees,
  sortByDistance,
} from '@/lib/geo';

const ORIGIN = { lat: 0, lng: 0 };

describe('getDistanceMeters', () => {
  it('returns 111,195 m for one degree of latitude', () => {
    expect(getDistanceMeters({ lat: 35, lng: 133 }, { lat: 36, lng: 133 })).toBeCloseTo(111_195, 0);
  });

  it('returns half of that for one degree of longitude at 60° north', () => {
    expect(getDistanceMeters({ lat: 60, lng: 133 }, { lat: 60, lng: 134 })).toBeCloseTo(55_597, 0);
  });

  it('returns half the circumference for antipodes', () => {
    expect(getDistanceMeters({ lat: 35, lng: 133 }, { lat: -35, lng: -47 })).toBeCloseTo(Math.PI * 6_371_000, 0);
  });
});

describe('getBearingDegrees', () => {
  it.each([
    [{ lat: 1, lng: 0 }, 0],
    [{ lat: 0, lng: 1 }, 90],
    [{ lat: -1, lng: 0 }, 180],
    [{ lat: 0, lng: -1 }, 270],
  ])('returns the bearing to %o as %d', (target, expectedDegrees) => {
    expect(getBearingDegrees(ORIGIN, target)).toBeCloseTo(expectedDegrees);
  });
});

describe('normalizeDegrees', () => {
  it.each([
    [-10, 350],
    [360, 0],
    [725, 5],
  ])('wraps %d to %d', (degrees, expectedDegrees) => {
    expect(normalizeDegrees(degrees)).toBe(expectedDegrees);
  });
});

describe('getSignedAngleDegrees', () => {
  it.each([
    [355, 5, 10],
    [5, 355, -10],
  ])('turns from %d to %d by %d', (fromDegrees, toDegrees, expectedDegrees) => {
    expect(getSignedAngleDegrees(fromDegrees, toDegrees)).toBe(expectedDegrees);
  });
});

describe('getCompassPoint', () => {
  it.each([
    [22, 'n'],
    [23, 'ne'],
    [180, 's'],
    [350, 'n'],
  ])('rounds %d to %s', (bearingDegrees, expectedPoint) => {
    expect(getCompassPoint(bearingDegrees)).toBe(expectedPoint);
  });
});

describe('sortByDistance', () => {
  it('returns the nearest item first', () => {
    const items = [3, -1, 2].map((lat) => ({ lat, lng: 0 }));

    const sortedItems = sortByDistance(items, ORIGIN);

    expect(sortedItems.map(({ lat }) => lat)).toEqual([-1, 2, 3]);
  });
});
