import type { UserRecords } from '@/lib/user-records';
import { createSavedLocation, createSavedLocations } from '@test/fixtures';

import { completeSignIn, createSignedInClient, generateEmail } from '../support/accounts';
import { swipeLeft } from '../support/gestures';
import type { LaunchOptions } from '../support/preview-app';
import { defineScene, type SceneContext } from './define-scene';

const WITH_LOCATION: LaunchOptions = { permissions: { location: 'granted' } };

function createSampleRecords({ t }: SceneContext): UserRecords {
  return {
    favorites: ['izumo-taisha', 'matsue-castle', 'closed-museum', 'adachi-museum'].map((spotId) => ({
      spotId,
      addedAt: '2027-01-01T00:00:00.000Z',
    })),
    savedLocations: [
      createSavedLocation({ label: t('favorite.location.suggestions.parking'), createdAt: new Date().toISOString() }),
      createSavedLocation({ label: t('favorite.location.suggestions.hotel'), lat: 35.3662, lng: 132.7521 }),
      createSavedLocation({ label: 'The bench by the moat near the east gate', lat: 35.4752, lng: 133.0528 }),
    ],
  };
}

async function launchWithRecords({ app, page }: SceneContext, anonymousRecords: UserRecords, options = WITH_LOCATION) {
  const storedText = JSON.stringify({ version: 1, value: { anonymousRecords, replicasByUserId: {} } });
  await page.addInitScript((text) => void (localStorage['kumoji\\user-records'] ??= text), storedText);
  await app.launch({ path: '/favorites', ...options });
}

async function openSavedLocations(
  context: SceneContext,
  records = createSampleRecords(context),
  options?: LaunchOptions,
) {
  const { page, t } = context;
  await launchWithRecords(context, records, options);
  await page.getByRole('tab', { name: t('favorite.location.title') }).click();
  return {
    hotelRow: page.getByRole('button', { name: t('favorite.location.suggestions.hotel') }),
    saveButton: page.getByRole('button', { name: t('favorite.location.savePosition') }),
  };
}

defineScene('favorites-empty', ({ app }) => app.launch({ path: '/favorites' }));

defineScene('favorites-list', async (context) => {
  await launchWithRecords(context, createSampleRecords(context));
  await context.page.getByText(context.t('favorite.unavailable.badge')).waitFor();
});

defineScene('saved-locations-empty', async (context) => {
  await openSavedLocations(context, { favorites: [], savedLocations: [] });
});

defineScene('saved-locations-swiped', async (context) => {
  const { hotelRow } = await openSavedLocations(context);
  await swipeLeft(hotelRow);
});

defineScene('saved-locations-deleted', async (context) => {
  const { hotelRow } = await openSavedLocations(context);
  await hotelRow.click();
  await context.page.getByRole('button', { name: context.t('favorite.location.delete') }).click();
});

defineScene('saved-locations-not-synced', async (context) => {
  const { page, t } = context;
  const email = generateEmail();
  const otherDevice = await createSignedInClient(email);
  await otherDevice.mergeSavedLocations(createSavedLocations(200));
  await launchWithRecords(context, createSampleRecords(context), { path: '/sign-in' });
  await completeSignIn(page, email, t);
  await page.getByRole('tab', { name: t('common.tabs.favorites') }).click();
  await page.getByRole('tab', { name: t('favorite.location.title') }).click();
  await page.getByText(t('favorite.location.notSynced')).first().waitFor();
});

defineScene('saved-location-map', async (context) => {
  const { hotelRow } = await openSavedLocations(context);
  await hotelRow.click();
});

defineScene('save-position', async (context) => {
  const { saveButton } = await openSavedLocations(context);
  await saveButton.click();
  await context.page.getByRole('radio').first().click();
});

defineScene('save-position-denied', async (context) => {
  const { saveButton } = await openSavedLocations(context, undefined, { permissions: { location: 'denied' } });
  await saveButton.click();
});

defineScene('save-position-limit', async (context) => {
  const { saveButton } = await openSavedLocations(context, {
    favorites: [],
    savedLocations: createSavedLocations(200),
  });
  await saveButton.click();
});

defineScene('save-spot-location-invalid', async ({ app, page, t }) => {
  await app.launch({ path: '/spots/izumo-taisha' });
  await page.getByRole('button', { name: t('favorite.location.saveSpot') }).click();
  await page.locator('input:focus').clear();
  await page.getByRole('button', { name: t('common.save'), exact: true }).click();
});
