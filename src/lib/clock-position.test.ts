import { getClockPosition } from '@/lib/clock-position';

describe('getClockPosition', () => {
  it.each([
    { bearing: 10, heading: 0, expectedHour: 12 },
    { bearing: 350, heading: 0, expectedHour: 12 },
    { bearing: 80, heading: 350, expectedHour: 3 },
    { bearing: 0, heading: 90, expectedHour: 9 },
  ])('returns $expectedHour for bearing $bearing at heading $heading', ({ bearing, heading, expectedHour }) => {
    expect(getClockPosition(bearing, heading)).toBe(expectedHour);
  });
});
