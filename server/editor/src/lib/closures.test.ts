import { describe, expect, it } from 'vitest';

import { createClosure, isClosureActive } from './closures';

describe('isClosureActive', () => {
  it.each([
    ['2027-08-31', false],
    ['2027-09-01', true],
    ['2027-09-02', false],
  ])('on %s returns %s for a closure on 2027-09-01', (date, expected) => {
    expect(isClosureActive(createClosure('2027-09-01'), date)).toBe(expected);
  });

  it('returns true a year later when endDate is null', () => {
    expect(isClosureActive({ ...createClosure('2027-09-01'), endDate: null }, '2028-09-01')).toBe(true);
  });
});
