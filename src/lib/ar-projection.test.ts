import { getArViewport, getHorizonY, getScreenX, isBearingInView } from '@/lib/ar-projection';

const VIEWPORT = { width: 390, height: 844, fieldOfViewDegrees: 60 };

describe('getArViewport', () => {
  it.each([
    { width: 390, height: 844, expectedDegrees: 34.2 },
    { width: 360, height: 640, expectedDegrees: 41.1 },
    { width: 800, height: 800, expectedDegrees: 53.1 },
  ])('has a field of view of $expectedDegrees° at $width×$height', ({ expectedDegrees, ...size }) => {
    expect(getArViewport(size).fieldOfViewDegrees).toBeCloseTo(expectedDegrees, 1);
  });
});

describe('getScreenX', () => {
  it.each([
    { heading: 90, bearing: 90, expectedX: 195 },
    { heading: 355, bearing: 5, expectedX: 260 },
    { heading: 5, bearing: 355, expectedX: 130 },
    { heading: 715, bearing: 5, expectedX: 260 },
  ])('returns $expectedX for bearing $bearing at heading $heading', ({ heading, bearing, expectedX }) => {
    expect(getScreenX(bearing, heading, VIEWPORT)).toBe(expectedX);
  });
});

describe('getHorizonY', () => {
  it('moves the horizon below the center when the camera tilts up', () => {
    expect(getHorizonY(10, VIEWPORT)).toBe(422 + 65);
  });
});

describe('isBearingInView', () => {
  it.each([
    { bearing: 30, expected: true },
    { bearing: 330, expected: true },
    { bearing: 31, expected: false },
    { bearing: 329, expected: false },
  ])('returns $expected for bearing $bearing when facing north', ({ bearing, expected }) => {
    expect(isBearingInView(bearing, 0, VIEWPORT)).toBe(expected);
  });
});
