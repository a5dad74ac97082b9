import { act, fireEvent, screen } from '@testing-library/react-native';

import { POSITION_TIMEOUT_MS } from '@/store/position-store';
import { setAppState } from '@test/app-state';
import { createFakeApi } from '@test/fake-api';
import { createFakeDevice } from '@test/fake-device';
import { getAllInListOrder } from '@test/list-order';
import { advanceTime, pressControl, renderApp } from '@test/render-app';
import { CASTLE, createClosureNews, createOpeningRule, MUSEUM, SHRINE, SPOTS } from '@test/spot-fixtures';

const AREA_ORDER = ['izumo-taisha', 'soba-shop', 'matsue-castle', 'adachi-museum'];
const NEARBY_ORDER = ['soba-shop', 'izumo-taisha', 'matsue-castle', 'adachi-museum'];

function renderSearch({ device = createFakeDevice(), spots = SPOTS } = {}) {
  return renderApp({ device, api: createFakeApi({ spots }), initialUrl: '/search' });
}

function getListedSpotIds() {
  return getAllInListOrder(/^spot-row-/).map((row) => String(row.props.testID).replace('spot-row-', ''));
}

describe('sorts', () => {
  it('opens on Area without asking for location', async () => {
    const { device } = await renderSearch();

    expect(getListedSpotIds()).toEqual(AREA_ORDER);
    expect(device.location.requestPermission).not.toHaveBeenCalled();
  });

  it('opens on Nearby when location is already allowed', async () => {
    const device = createFakeDevice();
    device.location.setPermission('granted');

    await renderSearch({ device });

    expect(screen.getByRole('tab', { name: 'Nearby' })).toBeSelected();
  });

  it('acceptance 2: lists ascending distances from Izumoshi Station under Nearby', async () => {
    await renderSearch();

    await pressControl('tab', 'Nearby');

    expect(getAllInListOrder('spot-distance').flatMap((label) => label.children)).toEqual([
      '510 m',
      '7.8 km',
      '30 km',
      '40 km',
    ]);
  });

  it.each([
    ['Genre', ['adachi-museum', 'matsue-castle', 'izumo-taisha', 'soba-shop']],
    ['Most liked', ['adachi-museum', 'izumo-taisha', 'matsue-castle', 'soba-shop']],
  ])('sorts %s as %j', async (sortName, expectedSpotIds) => {
    await renderSearch();

    await pressControl('tab', sortName);

    expect(getListedSpotIds()).toEqual(expectedSpotIds);
  });
});

describe('Nearby without a usable position', () => {
  it('acceptance 3: shows a banner and the Area order when location is denied', async () => {
    const { device } = await renderSearch();
    device.location.setPromptResult('denied');

    await pressControl('tab', 'Nearby');

    expect(screen.getByText('Location access is off. Showing spots by area.')).toBeOnTheScreen();
    expect(getListedSpotIds()).toEqual(AREA_ORDER);
  });

  it('sorts by distance on return from Settings with the permission granted', async () => {
    const { device } = await renderSearch();
    device.location.setPromptResult('denied');
    await pressControl('tab', 'Nearby');

    await setAppState('background');
    device.location.setPermission('granted');
    await setAppState('active');
    await advanceTime(0);

    expect(getListedSpotIds()).toEqual(NEARBY_ORDER);
  });

  it('asks to turn location services on when they are off', async () => {
    const { device } = await renderSearch();
    device.location.hasServicesEnabled.mockResolvedValue(false);

    await pressControl('tab', 'Nearby');

    expect(screen.getByText(/Turn on your phone’s location services/)).toBeOnTheScreen();
  });

  it.each([
    [0, 'Finding your location…'],
    [POSITION_TIMEOUT_MS, 'Can’t find your location yet. Showing spots by area.'],
  ])('after %d ms of a request that never settles, lists by area under "%s"', async (elapsedMs, expectedNotice) => {
    const { device } = await renderSearch();
    device.location.watchPosition.mockReturnValue(new Promise(() => undefined));

    await pressControl('tab', 'Nearby');
    await advanceTime(elapsedMs);

    expect(screen.getByText(expectedNotice)).toBeOnTheScreen();
    expect(getListedSpotIds()).toEqual(AREA_ORDER);
  });

  it('sorts by distance under a notice in Tokyo', async () => {
    const { device } = await renderSearch();
    device.location.setPosition({ lat: 35.6812, lng: 139.7671 });

    await pressControl('tab', 'Nearby');

    expect(screen.getByText(/You’re outside the area/)).toBeOnTheScreen();
    expect(getListedSpotIds()).toEqual(['adachi-museum', 'matsue-castle', 'soba-shop', 'izumo-taisha']);
  });
});

describe('filters', () => {
  it('lists only the spots that match the typed name', async () => {
    await renderSearch();

    await fireEvent.changeText(screen.getByRole('searchbox'), 'まつえ');

    expect(getListedSpotIds()).toEqual(['matsue-castle']);
  });

  it('drops the city filter when a sort without city chips is chosen', async () => {
    await renderSearch();
    await pressControl('radio', 'Matsue');

    await pressControl('tab', 'Most liked');

    expect(getListedSpotIds()).toHaveLength(SPOTS.length);
  });

  it('excludes unknown hours and active closures from Open now', async () => {
    const openingHours = [createOpeningRule('00:00', '00:00')];
    await renderSearch({
      spots: [MUSEUM, { ...SHRINE, openingHours }, { ...CASTLE, openingHours, news: [createClosureNews()] }],
    });

    await pressControl('checkbox', 'Open now');

    expect(getListedSpotIds()).toEqual(['izumo-taisha']);
  });

  it('restores every spot from the no-results state', async () => {
    await renderSearch();
    await fireEvent.changeText(screen.getByRole('searchbox'), 'fuji');

    await pressControl('button', 'Show all spots');

    expect(getListedSpotIds()).toEqual(AREA_ORDER);
  });
});

describe('rows', () => {
  it('shows the Japanese name under the translated one', async () => {
    await renderSearch();

    expect(screen.getByTestId('spot-row-matsue-castle')).toHaveTextContent(/Matsue Castle松江城/);
  });

  it('returns to the list with one Back after a double tap on a row', async () => {
    const { getPathname } = await renderSearch();
    const { onClick } = screen.getByRole('button', { name: /^Matsue Castle/ }).props as { onClick: () => void };
    await act(() => {
      onClick();
      onClick();
    });
    await advanceTime(0);

    await pressControl('button', 'Back');

    expect(getPathname()).toBe('/search');
  });

  it('removes a closure badge at midnight in Japan, offline too', async () => {
    jest.useFakeTimers({ now: new Date('2027-09-12T23:59:00+09:00') });
    const { api } = await renderSearch({
      spots: [{ ...CASTLE, news: [createClosureNews({ endDate: '2027-09-12' })] }],
    });
    const badge = screen.getByText('Closed for bad weather');
    api.setNetworkBehavior('offline');

    await advanceTime(60_000);

    expect(badge).not.toBeOnTheScreen();
  });
});
