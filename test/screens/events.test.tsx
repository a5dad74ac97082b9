import { screen } from '@testing-library/react-native';

import type { GuideEvent } from '@/services/api-types';
import { createFakeApi } from '@test/fake-api';
import { createEvent, createText } from '@test/fixtures';
import { advanceTime, API_BASE_URL, pressControl, renderApp, restartApp } from '@test/render-app';
import { CASTLE } from '@test/spot-fixtures';

const LAST_SECOND_OF_AUGUST_1 = '2027-08-01T14:59:59Z';

const festival = createEvent({ venueSpotId: CASTLE.id, sourceNote: createText({ en: 'Matsue City website' }) });
const exhibition = createEvent({
  id: 'exhibition',
  title: createText({ en: 'Exhibition' }),
  city: 'yasugi',
  startDate: '2027-08-20',
  endDate: '2027-10-05',
});
const endedMarket = createEvent({
  id: 'market',
  title: createText({ en: 'Market' }),
  startDate: '2027-07-30',
  endDate: '2027-07-31',
});

function renderEvents(events: GuideEvent[], { initialUrl = '/events', now = '2027-08-01T12:00:00+09:00' } = {}) {
  jest.useFakeTimers({ now: new Date(now) });
  return renderApp({ api: createFakeApi({ spots: [CASTLE], events }), initialUrl });
}

function getListedEventIds() {
  return screen.queryAllByTestId(/^event-row-/).map(({ props }) => String(props.testID).replace('event-row-', ''));
}

describe('event list', () => {
  it('acceptance 10: omits an event that ended yesterday', async () => {
    await renderEvents([endedMarket, festival]);

    expect(getListedEventIds()).toEqual([festival.id]);
  });

  it('lists only the selected city', async () => {
    await renderEvents([festival, exhibition]);

    await pressControl('radio', 'Yasugi');

    expect(getListedEventIds()).toEqual([exhibition.id]);
  });

  it('lists an event from August to October under the September filter', async () => {
    await renderEvents([festival, exhibition]);

    await pressControl('radio', 'Sep');

    expect(getListedEventIds()).toEqual([exhibition.id]);
  });

  it('says "No upcoming events" when every event has ended', async () => {
    await renderEvents([endedMarket]);

    expect(screen.getByText('No upcoming events')).toBeOnTheScreen();
  });

  it('says that nothing matches for a city without events', async () => {
    await renderEvents([festival]);

    await pressControl('radio', 'Yonago');

    expect(screen.getByText('Nothing matches these filters')).toBeOnTheScreen();
  });

  it('clears the filters on "Show all events"', async () => {
    await renderEvents([festival]);
    await pressControl('radio', 'Yonago');

    await pressControl('button', 'Show all events');

    expect(getListedEventIds()).toEqual([festival.id]);
  });
});

describe('a one-day event on 2027-08-01, with the device in America/Los_Angeles', () => {
  it('displays August 1', async () => {
    await renderEvents([festival]);

    expect(screen.getByText('Aug 1')).toBeOnTheScreen();
  });

  it('is ongoing at 14:59:59Z', async () => {
    await renderEvents([festival], { now: LAST_SECOND_OF_AUGUST_1 });

    expect(screen.getByText('Ongoing')).toBeOnTheScreen();
  });

  it('disappears at 15:00:00Z while the list is open', async () => {
    await renderEvents([festival, exhibition], { now: LAST_SECOND_OF_AUGUST_1 });

    await advanceTime(1000);

    expect(getListedEventIds()).toEqual([exhibition.id]);
  });

  it('disappears at 15:00:00Z after an offline restart', async () => {
    const { device, api } = await renderEvents([festival, exhibition], { now: LAST_SECOND_OF_AUGUST_1 });
    api.setNetworkBehavior('offline');
    await restartApp({ device, api, initialUrl: '/events' });

    await advanceTime(1000);

    expect(getListedEventIds()).toEqual([exhibition.id]);
  });
});

describe('event detail', () => {
  const initialUrl = `/events/${festival.id}`;

  it.each(['Sunday, August 1, 2027', 'Fireworks over the lake.', 'Matsue City website'])('shows "%s"', async (text) => {
    await renderEvents([festival], { initialUrl });

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('opens spot detail from the venue card', async () => {
    const { getPathname } = await renderEvents([festival], { initialUrl });

    await pressControl('button', /^Matsue Castle/);

    expect(getPathname()).toBe('/spots/matsue-castle');
  });

  it('shares the URL of the public page', async () => {
    const { device } = await renderEvents([festival], { initialUrl });

    await pressControl('button', 'Share');

    expect(device.sharing.shareLink).toHaveBeenCalledWith({
      title: 'Summer festival',
      url: `${API_BASE_URL}/share/events/summer-festival?lang=en`,
    });
  });

  it('says that the event has ended when a link opens a past event', async () => {
    await renderEvents([endedMarket], { initialUrl: `/events/${endedMarket.id}` });

    expect(screen.getByText('This event has ended.')).toBeOnTheScreen();
  });

  it('shows the not-found screen for an unknown eventId', async () => {
    await renderEvents([festival], { initialUrl: '/events/unknown' });

    expect(screen.getByText('We can’t find that page')).toBeOnTheScreen();
  });
});

describe('events on other screens', () => {
  it('lists only the next seven days on Home', async () => {
    await renderEvents([endedMarket, festival, exhibition], { initialUrl: '/' });

    expect(getListedEventIds()).toEqual([festival.id]);
  });

  it('lists only the current events of the venue on spot detail', async () => {
    await renderEvents([{ ...endedMarket, venueSpotId: CASTLE.id }, festival, exhibition], {
      initialUrl: '/spots/matsue-castle',
    });

    expect(getListedEventIds()).toEqual([festival.id]);
  });
});
