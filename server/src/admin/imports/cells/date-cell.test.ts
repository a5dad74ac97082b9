import { describe, expect, it } from 'vitest';
import { parseDate } from './date-cell.ts';

describe('parseDate', () => {
  it.each([
    '2027-04-01',
    '2027/4/1',
    '2027.4.1',
    '20270401',
    '2027年4月1日',
    '2027年 4月 1日（木）',
    '2027年4月1日 木曜日',
    '２０２７／４／１',
    '２０２７ー０４ー０１',
    '令和9年4月1日',
    '令和９年４月１日',
    'R9.4.1',
    '2027/4/1 0:00',
    '2027-04-01T10:00:00+09:00',
    '46478',
  ])('returns 2027-04-01 for %s', (text) => {
    expect(parseDate(text)).toBe('2027-04-01');
  });

  it('returns the year 2019 for 令和元年', () => {
    expect(parseDate('令和元年5月1日')).toBe('2019-05-01');
  });

  it.each([
    '',
    '未定',
    '4/1',
    '4月1日',
    '2027',
    '2027年4月',
    '2027年4月上旬',
    '9.4.1',
    '27/4/1',
    '4/1/2027',
    '2027/2/29',
    '2027/4/1～4/3',
    '2027-04-01T15:00:00Z',
  ])('returns undefined for "%s"', (text) => {
    expect(parseDate(text)).toBeUndefined();
  });
});
