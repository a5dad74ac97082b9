// Installs the Reanimated mock of the screen tests, which must precede the import of OverviewMap.
import 'expo-router/testing-library';

import { act, fireEvent, screen } from '@testing-library/react-native';

import { OverviewMap } from '@/components/map/overview-map';
import { createFakeApi } from '@test/fake-api';
import { createFakeDevice } from '@test/fake-device';
import { IZUMOSHI_STATION } from '@test/fakes/location';
import { layOutMap } from '@test/map-layout';
import { advanceTime, pressControl, renderApp } from '@test/render-app';
import { CASTLE, createClosureNews, SPOTS } from '@test/spot-fixtures';
import { trackRenders } from '@test/track-renders';

async function renderSpotMap({ device = createFakeDevice(), spots = SPOTS } = {}) {
  const app = await renderApp({ device, api: createFakeApi({ spots }), initialUrl: '/search?view=map' });
  await layOutMap();
  return app;
}

async function renderOverviewMap(device = createFakeDevice()) {
  device.maps.MapView = OverviewMap;
  await renderSpotMap({ device });
  await advanceTime(1000);
}

describe('spot map', () => {
  it('shows the card of a pressed pin', async () => {
    await renderSpotMap();

    await pressControl('button', 'Pin: Matsue Castle');

    expect(screen.getByTestId('spot-row-matsue-castle')).toBeOnTheScreen();
  });

  it('shows an active closure on the card', async () => {
    await renderSpotMap({ spots: [{ ...CASTLE, news: [createClosureNews()] }] });

    await pressControl('button', 'Pin: Matsue Castle');

    expect(screen.getByText('Closed for bad weather')).toBeOnTheScreen();
  });

  it('hides the card when the map background is pressed', async () => {
    await renderSpotMap();
    await pressControl('button', 'Pin: Matsue Castle');

    await fireEvent.press(screen.getByTestId('map-background'));

    expect(screen.queryByTestId('spot-row-matsue-castle')).toBeNull();
  });

  it('moves the camera to the result of a search by name', async () => {
    const { device } = await renderSpotMap();

    await fireEvent.changeText(screen.getByRole('searchbox'), 'castle');
    await advanceTime(1000);

    expect(device.maps.getLatestProps()?.cameraTarget.coordinates).toMatchObject([{ lat: CASTLE.lat }]);
  });

  it('keeps the order of the pins, and so their clusters, when the user moves', async () => {
    const device = createFakeDevice();
    device.location.setPermission('granted');
    await renderSpotMap({ device });
    const initialPins = device.maps.getLatestProps()?.pins;

    await act(() => device.location.setPosition(CASTLE));

    expect(device.maps.getLatestProps()?.pins).toEqual(initialPins);
  });

  it('does not prompt for location when it opens', async () => {
    const { device } = await renderSpotMap();

    expect(device.location.requestPermission).not.toHaveBeenCalled();
  });
});

describe('locate button', () => {
  it('moves the camera to the position once permission is granted', async () => {
    const { device } = await renderSpotMap();

    await pressControl('button', 'Show my location');

    expect(device.maps.getLatestProps()?.cameraTarget.coordinates).toMatchObject([IZUMOSHI_STATION]);
  });

  it('offers the system settings when permission is denied', async () => {
    const { device } = await renderSpotMap();
    device.location.setPromptResult('denied');

    await pressControl('button', 'Show my location');

    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });

  it('says that the guide covers the region only for a position in Tokyo', async () => {
    const { device } = await renderSpotMap();
    device.location.setPosition({ lat: 35.68, lng: 139.77 });

    await pressControl('button', 'Show my location');

    expect(screen.getByText(/outside the area/)).toBeOnTheScreen();
  });
});

describe('OverviewMap', () => {
  it('separates the pins of a pressed cluster', async () => {
    await renderOverviewMap();

    await pressControl('button', '2 spots. Zoom in');
    await advanceTime(1000);

    expect(screen.getByRole('button', { name: 'Soba Shop' })).toBeOnTheScreen();
  });

  it('does not re-render a pin on a position update', async () => {
    const device = createFakeDevice();
    device.location.setPermission('granted');
    await renderOverviewMap(device);
    const getRenderedElements = trackRenders();

    await act(() => device.location.setPosition({ lat: 35.4, lng: 132.8 }));

    expect(getRenderedElements()).not.toEqual([]);
    expect(getRenderedElements(screen.getByRole('button', { name: 'Matsue Castle' }))).toEqual([]);
  });

  it('changes the scale bar from 10 km to 5 km on Zoom in', async () => {
    await renderOverviewMap();

    await pressControl('button', 'Zoom in');
    await advanceTime(1000);

    expect(screen.getByText('5 km')).toBeOnTheScreen();
  });
});
