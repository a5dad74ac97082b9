import { describe, expect, it } from 'vitest';

import { ALL_DAY_RANGE, createMonthDay, createOpeningRule, formatOpeningRule } from './opening-hours';

const DAILY_RULE = createOpeningRule([]);

describe('createOpeningRule', () => {
  it('selects the weekend after a rule for Monday to Friday', () => {
    expect(createOpeningRule([{ ...DAILY_RULE, weekdays: [1, 2, 3, 4, 5] }]).weekdays).toEqual([0, 6]);
  });

  it('selects every day when the rules cover the whole week', () => {
    expect(createOpeningRule([DAILY_RULE]).weekdays).toHaveLength(7);
  });
});

describe('createMonthDay', () => {
  it('pads April 1 to 04-01', () => {
    expect(createMonthDay(4, 1)).toBe('04-01');
  });

  it('clamps February 31 to 02-29', () => {
    expect(createMonthDay(2, 31)).toBe('02-29');
  });
});

describe('formatOpeningRule', () => {
  it('abbreviates all seven weekdays to 毎日', () => {
    expect(formatOpeningRule(DAILY_RULE, 'ja')).toBe('毎日 09:00–17:00');
  });

  it('lists Saturday before Sunday', () => {
    expect(formatOpeningRule({ ...DAILY_RULE, weekdays: [0, 6] }, 'en')).toBe('Sat, Sun 09:00–17:00');
  });

  it('names 00:00 to 00:00 as 24 hours', () => {
    expect(formatOpeningRule({ ...DAILY_RULE, timeRanges: [ALL_DAY_RANGE] }, 'en')).toBe('Daily Open 24 hours');
  });

  it('appends the season', () => {
    const rule = { ...DAILY_RULE, season: { start: '10-01', end: '03-31' } };

    expect(formatOpeningRule(rule, 'en')).toBe('Daily 09:00–17:00 (10/1–3/31)');
  });
});
