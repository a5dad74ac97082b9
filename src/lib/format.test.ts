import { formatDate, formatDistance, formatTimestamp } from '@/lib/format';

describe('formatDistance', () => {
  it.each([
    [104, '100 m'],
    [994, '990 m'],
    [995, '1.0 km'],
    [9949, '9.9 km'],
    [9950, '10 km'],
    [34_400, '34 km'],
  ])('formats %d m as %s', (distanceMeters, expectedText) => {
    expect(formatDistance(distanceMeters)).toBe(expectedText);
  });
});

describe('formatDate', () => {
  it.each([
    ['en', 'Aug 1'],
    ['ja', '8月1日'],
    ['zh', '8月1日'],
    ['ko', '8월 1일'],
  ] as const)('formats 2027-08-01 in %s as %s', (language, expectedText) => {
    expect(formatDate('2027-08-01', 'monthDay', language)).toBe(expectedText);
  });
});

describe('formatTimestamp', () => {
  const epochMs = new Date(2027, 7, 1, 8, 15).getTime();

  it('omits the date on the same day', () => {
    expect(formatTimestamp(epochMs, 'ja', new Date(2027, 7, 1, 23))).toBe('8:15');
  });

  it('includes the date on a later day', () => {
    expect(formatTimestamp(epochMs, 'ja', new Date(2027, 7, 2))).toBe('8月1日 8:15');
  });
});
