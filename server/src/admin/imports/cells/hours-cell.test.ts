import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatOpeningHours, parseOpeningHours } from './hours-cell.ts';

describe('parseOpeningHours', () => {
  it.each([
    ['毎日', [0, 1, 2, 3, 4, 5, 6]],
    ['平日', [1, 2, 3, 4, 5]],
    ['月火木', [1, 2, 4]],
    ['月曜日～水曜日、土曜', [1, 2, 3, 6]],
    ['金〜月', [0, 1, 5, 6]],
    ['Mon-Wed, Sunday', [0, 1, 2, 3]],
  ])('reads the days %s as %j', (text, expectedWeekdays) => {
    expect(parseOpeningHours(`${text} 9:00-17:00`)?.[0]?.weekdays).toEqual(expectedWeekdays);
  });

  it.each([
    ['９：００～１７：３０', '09:00', '17:30'],
    ['9時〜17時30分', '09:00', '17:30'],
    ['9:00:00 - 17:00:00', '09:00', '17:00'],
    ['18:00-翌2:00', '18:00', '02:00'],
    ['18:00-26:00', '18:00', '02:00'],
    ['24時間', '00:00', '00:00'],
  ])('reads the times %s as %s to %s', (text, opensAt, closesAt) => {
    expect(parseOpeningHours(`毎日 ${text}`)?.[0]?.timeRanges).toEqual([{ opensAt, closesAt }]);
  });

  it.each(['4/1-9/30 日', '4/1～9/30日', '4月1日～9月30日 日'])('reads %s as Sundays from 04-01 to 09-30', (text) => {
    expect(parseOpeningHours(`${text} 9:00-17:00`)).toMatchObject([
      { weekdays: [0], season: { start: '04-01', end: '09-30' } },
    ]);
  });

  it.each([
    '9:00-17:00',
    '毎日',
    '毎日 9:00',
    '毎日 9:60-17:00',
    '土日祝 9:00-17:00',
    '毎日 9:00-17:00（火曜休み）',
    '13/1-9/30 毎日 9:00-17:00',
    '毎日 9:00-17:00\n冬季は短縮',
  ])('returns undefined for %j', (text) => {
    expect(parseOpeningHours(text)).toBeUndefined();
  });
});

describe('formatOpeningHours', () => {
  it('writes the season, the days from Monday and each time range', () => {
    const timeRanges = [
      { opensAt: '09:00', closesAt: '12:00' },
      { opensAt: '18:00', closesAt: '00:00' },
    ];

    const text = formatOpeningHours(
      [{ weekdays: [0, 1, 6], season: { start: '04-01', end: '09-30' }, timeRanges }],
      'ja',
    );

    expect(text).toBe('4/1-9/30 月土日 09:00-12:00, 18:00-24:00');
  });

  it.each(['ja', 'en'] as const)('writes any rules in %s so that they parse back unchanged', (language) => {
    const time = fc.constantFrom('00:00', '00:30', '09:05', '23:59');
    const monthDay = fc.constantFrom('01-01', '02-29', '12-31');
    const rule = fc.record({
      weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
      season: fc.option(fc.record({ start: monthDay, end: monthDay })),
      timeRanges: fc.array(fc.record({ opensAt: time, closesAt: time }), { minLength: 1, maxLength: 3 }),
    });

    const property = fc.property(fc.array(rule, { minLength: 1 }), (rules) => {
      expect(parseOpeningHours(formatOpeningHours(rules, language))).toEqual(rules);
    });

    fc.assert(property, { seed: 1 });
  });
});
