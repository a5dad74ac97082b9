import { describe, expect, it } from 'vitest';

import { addOneYear, formatDateRange, formatTimestamp, parseDate } from './dates';

describe('parseDate', () => {
  it.each(['2027/04/01', '2027-4-1', '2027年4月1日', '２０２７／４／１'])('parses %s as 2027-04-01', (text) => {
    expect(parseDate(text)).toBe('2027-04-01');
  });

  it.each(['4/1', '2027/02/30', '2027/13/01', '未定'])('returns null for %s', (text) => {
    expect(parseDate(text)).toBeNull();
  });
});

describe('formatDateRange', () => {
  it.each([
    ['2027-04-01', '2027/04/01'],
    ['2027-04-03', '2027/04/01 – 2027/04/03'],
    [null, '2027/04/01 –'],
  ])('formats a range from 2027-04-01 to %s as "%s"', (endDate, expected) => {
    expect(formatDateRange('2027-04-01', endDate)).toBe(expected);
  });
});

describe('formatTimestamp', () => {
  it('shows 15:00 UTC as midnight of the next day in Japan', () => {
    expect(formatTimestamp('2027-03-31T15:00:00Z')).toBe('2027/04/01 00:00');
  });
});

describe('addOneYear', () => {
  it.each([
    ['2027-08-01', '2028-08-01'],
    ['2028-02-29', '2029-02-28'],
  ])('moves %s to %s', (date, expected) => {
    expect(addOneYear(date)).toBe(expected);
  });
});
