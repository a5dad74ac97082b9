import { getJapanTime } from '@/lib/japan-date';
import { getOpeningStatus, isAffectedByHoliday } from '@/lib/opening-hours';
import type { OpeningRule } from '@/services/api-types';
import { createOpeningRule } from '@test/spot-fixtures';

// 2027-06-07 is a Monday.
const CLOSED_ON_TUESDAYS = [createOpeningRule('09:00', '17:00', { weekdays: [0, 1, 3, 4, 5, 6] })];

function getStatusAt(rules: OpeningRule[], japanDateTime: string) {
  return getOpeningStatus(rules, getJapanTime(new Date(`${japanDateTime}+09:00`)));
}

describe('getOpeningStatus', () => {
  it('returns null for unknown hours', () => {
    expect(getStatusAt([], '2027-06-07T12:00')).toBeNull();
  });

  it.each([
    ['2027-06-07T08:59:59', { isOpen: false, kind: 'opensAt', time: '9:00' }],
    ['2027-06-07T09:00:00', { isOpen: true, kind: 'openUntil', time: '17:00' }],
    ['2027-06-07T16:59:59', { isOpen: true, kind: 'openUntil', time: '17:00' }],
    ['2027-06-07T17:00:00', { isOpen: false, kind: 'closedNow' }],
    ['2027-06-08T00:00:00', { isOpen: false, kind: 'closedToday' }],
  ])('for 9:00 to 17:00 except Tuesdays, maps %s to %o', (dateTime, expectedStatus) => {
    expect(getStatusAt(CLOSED_ON_TUESDAYS, dateTime)).toEqual(expectedStatus);
  });

  it.each([
    ['2027-06-07T01:00', { kind: 'opensAt', time: '18:00' }],
    ['2027-06-07T23:59', { kind: 'openUntil', time: '2:00' }],
    ['2027-06-08T01:59', { kind: 'openUntil', time: '2:00' }],
    ['2027-06-08T02:00', { kind: 'closedToday' }],
  ])('for Mondays from 18:00 to 2:00, maps %s to %o', (dateTime, expectedStatus) => {
    const rules = [createOpeningRule('18:00', '02:00', { weekdays: [1] })];

    expect(getStatusAt(rules, dateTime)).toMatchObject(expectedStatus);
  });

  it('returns the next opening between two ranges', () => {
    const rules = [createOpeningRule('17:30', '21:00'), createOpeningRule('11:00', '14:00')];

    expect(getStatusAt(rules, '2027-06-07T14:00')).toMatchObject({ kind: 'opensAt', time: '17:30' });
  });

  it('joins adjacent ranges', () => {
    const rules = [createOpeningRule('12:00', '00:00'), createOpeningRule('09:00', '12:00')];

    expect(getStatusAt(rules, '2027-06-07T10:00')).toMatchObject({ kind: 'openUntil', time: '24:00' });
  });

  it('returns openAllDay for 0:00 to 0:00', () => {
    expect(getStatusAt([createOpeningRule('00:00', '00:00')], '2027-06-07T03:00')).toMatchObject({
      kind: 'openAllDay',
    });
  });

  it.each([
    ['2027-09-30', '18:30'],
    ['2027-10-01', '17:00'],
    ['2028-03-31', '17:00'],
    ['2028-04-01', '18:30'],
  ])('with a season from October to March, closes on %s at %s', (date, expectedTime) => {
    const winterRule = createOpeningRule('08:30', '17:00', { season: { start: '10-01', end: '03-31' } });
    const rules = [createOpeningRule('08:30', '18:30'), winterRule];

    expect(getStatusAt(rules, `${date}T12:00`)).toMatchObject({ time: expectedTime });
  });

  it('returns closedToday outside the only season', () => {
    const rules = [createOpeningRule('09:00', '17:00', { season: { start: '07-01', end: '08-31' } })];

    expect(getStatusAt(rules, '2027-06-30T12:00')).toMatchObject({ kind: 'closedToday' });
  });
});

describe('isAffectedByHoliday', () => {
  it.each([
    ['the day before Marine Day', false, '2027-07-18'],
    ['Marine Day', true, '2027-07-19'],
    ['the day after Marine Day', true, '2027-07-20'],
    ['two days after Marine Day', false, '2027-07-21'],
    ['the day after a substitute holiday', true, '2027-03-23'],
  ])('with a weekly closing day, maps %s to %s', (_description, expectedResult, date) => {
    expect(isAffectedByHoliday(CLOSED_ON_TUESDAYS, date)).toBe(expectedResult);
  });

  it('returns false on a holiday for a spot that opens every day', () => {
    expect(isAffectedByHoliday([createOpeningRule('09:00', '17:00')], '2027-07-19')).toBe(false);
  });
});
