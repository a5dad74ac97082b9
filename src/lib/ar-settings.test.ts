import { clampArSettings, getWiderSettings } from '@/lib/ar-settings';

describe('clampArSettings', () => {
  it.each([
    { mode: 'walking', rangeKm: 0, expectedRangeKm: 0.1 },
    { mode: 'walking', rangeKm: 5, expectedRangeKm: 2 },
    { mode: 'driving', rangeKm: 5, expectedRangeKm: 5 },
    { mode: 'driving', rangeKm: 50, expectedRangeKm: 20 },
  ] as const)('returns $expectedRangeKm km for $rangeKm km in $mode mode', ({ expectedRangeKm, ...settings }) => {
    expect(clampArSettings(settings).rangeKm).toBe(expectedRangeKm);
  });
});

describe('getWiderSettings', () => {
  it.each([
    { mode: 'walking', rangeKm: 0.5, expected: { mode: 'walking', rangeKm: 2 } },
    { mode: 'walking', rangeKm: 2, expected: { mode: 'driving', rangeKm: 20 } },
    { mode: 'driving', rangeKm: 0.5, expected: { mode: 'driving', rangeKm: 20 } },
    { mode: 'driving', rangeKm: 20, expected: null },
  ] as const)('returns $expected for $rangeKm km in $mode mode', ({ expected, ...settings }) => {
    expect(getWiderSettings(settings)).toEqual(expected);
  });
});
