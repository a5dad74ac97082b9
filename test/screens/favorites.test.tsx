import { fireEvent, screen } from '@testing-library/react-native';

import type { SavedLocation } from '@/services/api-types';
import { createFakeApi } from '@test/fake-api';
import { createFakeDevice } from '@test/fake-device';
import { IZUMOSHI_STATION } from '@test/fakes/location';
import { createSavedLocation, createSavedLocations } from '@test/fixtures';
import { EMAIL, getLocationLabels, launchStores, signIn } from '@test/launch-stores';
import { advanceTime, pressControl, renderApp, restartApp } from '@test/render-app';
import { CASTLE, SPOTS } from '@test/spot-fixtures';

const hotel = createSavedLocation({
  label: 'Station hotel',
  lat: IZUMOSHI_STATION.lat + 0.0045,
  lng: IZUMOSHI_STATION.lng,
});

async function renderFavorite(spotId: string) {
  const api = createFakeApi({ spots: SPOTS });
  const device = createFakeDevice();
  launchStores(api, device).userRecords.getState().toggleFavorite(spotId);
  return renderApp({ api, device, initialUrl: '/favorites' });
}

async function renderSavedLocations(
  locations: SavedLocation[],
  permission: 'granted' | 'undetermined' | 'denied' = 'granted',
) {
  const api = createFakeApi();
  const device = createFakeDevice();
  device.location.setPermission(permission);
  locations.forEach(launchStores(api, device).userRecords.getState().putSavedLocation);
  const app = await renderApp({ api, device, initialUrl: '/favorites' });
  await pressControl('tab', 'Saved locations');
  return app;
}

async function saveLabel(label: string) {
  await fireEvent.changeText(screen.getByLabelText('Name'), label);
  await pressControl('button', 'Save');
}

async function runHotelAction(actionName: string) {
  await fireEvent(screen.getByRole('button', { name: /Station hotel/ }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await advanceTime(0);
}

describe('favorites', () => {
  it('prompts to tap the heart when there are none', async () => {
    await renderApp({ initialUrl: '/favorites' });

    expect(screen.getByText('Tap ♡ on a spot')).toBeOnTheScreen();
  });

  it('acceptance 7: lists two anonymous favorites after a restart', async () => {
    const { api, device } = await renderApp({ api: createFakeApi({ spots: SPOTS }), initialUrl: '/search' });
    await pressControl('button', 'Add Matsue Castle to favorites');
    await pressControl('button', 'Add Izumo Taisha to favorites');

    await restartApp({ api, device, initialUrl: '/favorites' });

    expect(screen.getByText('Matsue Castle')).toBeOnTheScreen();
    expect(screen.getByText('Izumo Taisha')).toBeOnTheScreen();
  });

  it('restores a removed favorite on Undo', async () => {
    await renderFavorite(CASTLE.id);
    await pressControl('button', 'Remove Matsue Castle from favorites');

    await pressControl('button', 'Undo');

    expect(screen.getByText('Matsue Castle')).toBeOnTheScreen();
  });

  it('keeps a favorite and shows a message when storage is full', async () => {
    const { device } = await renderFavorite(CASTLE.id);
    jest.spyOn(device.storage, 'set').mockImplementation(() => {
      throw new Error('Failed to set value');
    });

    await pressControl('button', 'Remove Matsue Castle from favorites');

    expect(screen.getByText('Matsue Castle')).toBeOnTheScreen();
    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
  });

  it('shows an unpublished favorite by name as unavailable', async () => {
    const { api, device } = await renderFavorite(CASTLE.id);
    api.saveItems('spots', [{ ...CASTLE, published: false }]);

    await restartApp({ api, device, initialUrl: '/favorites' });

    expect(screen.getByText('Matsue Castle')).toBeOnTheScreen();
    expect(screen.getByText('Unavailable')).toBeOnTheScreen();
  });

  it('shows a republished favorite as a spot again', async () => {
    const { api, device } = await renderFavorite(CASTLE.id);
    api.saveItems('spots', [{ ...CASTLE, published: false }]);
    await restartApp({ api, device });
    api.saveItems('spots', [CASTLE]);

    await restartApp({ api, device, initialUrl: '/favorites' });

    expect(screen.getByTestId('spot-row-matsue-castle')).toBeOnTheScreen();
  });
});

describe('saving a location', () => {
  it("saves a spot's coordinates under its name", async () => {
    const { stores } = await renderApp({ api: createFakeApi({ spots: SPOTS }), initialUrl: '/spots/matsue-castle' });
    await pressControl('button', 'Save location');

    await pressControl('button', 'Save');

    expect(stores.userRecords.getState().savedLocations).toMatchObject([
      { label: 'Matsue Castle', lat: CASTLE.lat, lng: CASTLE.lng },
    ]);
  });

  it('saves the current position under a suggested label after the user allows location', async () => {
    const { stores } = await renderSavedLocations([], 'undetermined');
    await pressControl('button', 'Save this location');
    await pressControl('button', 'Allow');
    await pressControl('radio', 'Where I parked');

    await pressControl('button', 'Save');

    expect(stores.userRecords.getState().savedLocations).toMatchObject([
      { label: 'Where I parked', ...IZUMOSHI_STATION },
    ]);
  });

  it.each([
    ['only spaces', '   '],
    ['41 characters', 'a'.repeat(41)],
  ])('rejects a label of %s', async (_name, label) => {
    const { stores } = await renderSavedLocations([]);
    await pressControl('button', 'Save this location');

    await saveLabel(label);

    expect(screen.getByText('Enter 1 to 40 characters.')).toBeOnTheScreen();
    expect(getLocationLabels(stores)).toEqual([]);
  });

  it('disables Save and offers the system settings when location is denied', async () => {
    await renderSavedLocations([], 'denied');

    await pressControl('button', 'Save this location');

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });

  it('disables Save and explains the limit at 200 saved locations', async () => {
    await renderSavedLocations(createSavedLocations(200));

    await pressControl('button', 'Save this location');

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    expect(screen.getByText(/up to 200 locations/)).toBeOnTheScreen();
  });
});

describe('a saved location', () => {
  it('shows its distance and direction', async () => {
    await renderSavedLocations([hotel]);

    expect(screen.getByText(/^500 m/)).toBeOnTheScreen();
    expect(screen.getByLabelText('north')).toBeOnTheScreen();
  });

  it('opens in the maps app from its screen', async () => {
    const { device } = await renderSavedLocations([hotel]);
    await pressControl('button', /Station hotel/);

    await pressControl('button', 'Open in Maps');

    expect(device.links.openUrl).toHaveBeenCalledWith(expect.stringContaining(`${hotel.lat},${hotel.lng}`));
  });

  it('is renamed through its accessibility action', async () => {
    await renderSavedLocations([hotel]);
    await runHotelAction('rename');

    await saveLabel('  Our ryokan ');

    expect(screen.getByRole('button', { name: /^Our ryokan/ })).toBeOnTheScreen();
  });

  it('is deleted through its accessibility action', async () => {
    await renderSavedLocations([hotel]);

    await runHotelAction('delete');

    expect(screen.getByText('No saved locations yet')).toBeOnTheScreen();
  });

  it('returns unchanged on Undo', async () => {
    const { stores } = await renderSavedLocations([hotel]);
    await runHotelAction('delete');

    await pressControl('button', 'Undo');

    expect(stores.userRecords.getState().savedLocations).toEqual([hotel]);
  });

  it('keeps markup and translation syntax in its label as text', async () => {
    await renderSavedLocations([{ ...hotel, label: 'Station hotel <b> & $t(common.save)' }]);

    await runHotelAction('delete');

    expect(screen.getByText('Deleted “Station hotel <b> & $t(common.save)”')).toBeOnTheScreen();
  });

  it('is marked as not synced when the account is at its limit', async () => {
    const api = createFakeApi();
    api.getAccount(EMAIL).savedLocations = createSavedLocations(200);
    const device = createFakeDevice();
    const stores = launchStores(api, device);
    stores.userRecords.getState().putSavedLocation({ ...hotel, createdAt: '2027-02-01T00:00:00.000Z' });
    await signIn(stores, api);
    await renderApp({ api, device, initialUrl: '/favorites' });

    await pressControl('tab', 'Saved locations');

    expect(screen.getByText('Not synced')).toBeOnTheScreen();
  });
});
