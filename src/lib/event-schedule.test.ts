import {
  formatEventDates,
  getCurrentEvents,
  getEventMonths,
  getEventSections,
  getWeekEvents,
  isEventOngoing,
} from '@/lib/event-schedule';
import { createEvent } from '@test/fixtures';

const TODAY = '2027-08-01';
const NO_FILTER = { city: null, month: null };

const exhibition = createEvent({ id: 'exhibition', startDate: '2027-06-15', endDate: '2027-10-02', city: 'yasugi' });
const festival = createEvent({ id: 'festival', startDate: '2027-10-17', endDate: '2027-10-17', city: 'matsue' });

describe('getCurrentEvents', () => {
  it('omits an event that ended yesterday', () => {
    const event = createEvent({ startDate: '2027-07-30', endDate: '2027-07-31' });

    expect(getCurrentEvents([event], TODAY)).toEqual([]);
  });

  it('keeps an event that ends today', () => {
    const event = createEvent({ startDate: '2027-07-30', endDate: TODAY });

    expect(getCurrentEvents([event], TODAY)).toEqual([event]);
  });

  it('sorts events by startDate', () => {
    expect(getCurrentEvents([festival, exhibition], TODAY)).toEqual([exhibition, festival]);
  });
});

describe('isEventOngoing', () => {
  it.each([
    ['2027-06-14', false],
    ['2027-06-15', true],
    ['2027-10-02', true],
    ['2027-10-03', false],
  ])('on %s returns %s for an event from June 15 to October 2', (today, expected) => {
    expect(isEventOngoing(exhibition, today)).toBe(expected);
  });
});

describe('getWeekEvents', () => {
  it('includes the seventh day and excludes the eighth', () => {
    const seventhDayEvent = createEvent({ startDate: '2027-08-07', endDate: '2027-08-07' });
    const eighthDayEvent = createEvent({ startDate: '2027-08-08', endDate: '2027-08-08' });

    expect(getWeekEvents([seventhDayEvent, eighthDayEvent], TODAY)).toEqual([seventhDayEvent]);
  });
});

describe('getEventMonths', () => {
  it('returns the remaining months of an ongoing event', () => {
    expect(getEventMonths([exhibition], TODAY)).toEqual(['2027-08', '2027-09', '2027-10']);
  });

  it('returns every month of an event that crosses the new year and February', () => {
    const event = createEvent({ startDate: '2027-12-31', endDate: '2028-03-01' });

    expect(getEventMonths([event], TODAY)).toEqual(['2027-12', '2028-01', '2028-02', '2028-03']);
  });

  it('returns 24 months for an event that ends in 2099', () => {
    expect(getEventMonths([createEvent({ endDate: '2099-12-31' })], TODAY)).toHaveLength(24);
  });
});

describe('getEventSections', () => {
  it('lists an ongoing event once, under the current month', () => {
    expect(getEventSections([exhibition, festival], NO_FILTER, TODAY)).toEqual([
      { month: '2027-08', events: [exhibition] },
      { month: '2027-10', events: [festival] },
    ]);
  });

  it('matches a month in which the event neither starts nor ends', () => {
    const sections = getEventSections([exhibition, festival], { ...NO_FILTER, month: '2027-09' }, TODAY);

    expect(sections).toEqual([{ month: '2027-09', events: [exhibition] }]);
  });

  it('applies the city and month filters together', () => {
    const sections = getEventSections([exhibition, festival], { city: 'matsue', month: '2027-10' }, TODAY);

    expect(sections).toEqual([{ month: '2027-10', events: [festival] }]);
  });
});

describe('formatEventDates', () => {
  it('omits the year within the current year', () => {
    expect(formatEventDates(exhibition, TODAY, 'ja')).toEqual({ start: '6月15日', end: '10月2日' });
  });

  it('includes the years when the range leaves the current year', () => {
    const dates = { startDate: '2027-12-31', endDate: '2028-01-03' };

    expect(formatEventDates(dates, TODAY, 'en')).toEqual({ start: 'Dec 31, 2027', end: 'Jan 3, 2028' });
  });
});
