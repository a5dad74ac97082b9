import * as fc from 'fast-check';

import type { UserRecords } from '@/lib/user-records';
import { createFakeApi, type FakeApi } from '@test/fake-api';
import { CAPTIVE_PORTAL_RESPONSE, type FakeConnection, type NetworkBehavior } from '@test/fake-api/connection';
import { createSavedLocation, createSpot } from '@test/fixtures';
import {
  EMAIL,
  flushPromises,
  launchStores,
  OTHER_EMAIL,
  signIn,
  syncStores,
  type LaunchedStores,
} from '@test/launch-stores';

const EMAILS = [EMAIL, OTHER_EMAIL];
const DEVICE_NAMES = ['phone', 'tablet'] as const;
const SPOT_INDEXES = [0, 1, 2];

/** Favorites map their spot ID to an empty string; saved locations map their ID to their label. */
type RecordModel = Record<string, string>;
type Client = { name: string; connection: FakeConnection; stores: LaunchedStores };
/** `expectedRecords` is keyed by owner: an email address, or a device name for its anonymous records. */
type Simulation = { api: FakeApi; expectedRecords: Record<string, RecordModel>; labelCount: number };

const actionArbitrary = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({ type: fc.constant('toggleFavorite'), spotIndex: fc.constantFrom(...SPOT_INDEXES) }),
  },
  { weight: 4, arbitrary: fc.record({ type: fc.constantFrom('addLocation', 'renameLocation', 'deleteLocation') }) },
  { weight: 3, arbitrary: fc.record({ type: fc.constant('signIn'), email: fc.constantFrom(...EMAILS) }) },
  { weight: 3, arbitrary: fc.record({ type: fc.constantFrom('sync', 'restart', 'signOut', 'revokeTokens') }) },
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constant('setNetwork'),
      behavior: fc.constantFrom<NetworkBehavior[]>('online', 'offline', 'lostResponse', CAPTIVE_PORTAL_RESPONSE),
    }),
  },
);
type Action = typeof actionArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

const stepArbitrary = fc.record({
  deviceName: fc.constantFrom(...DEVICE_NAMES),
  action: actionArbitrary,
  /** When false, the next step starts while this step's requests are in flight. */
  isAwaited: fc.boolean(),
});

function getOwner({ name, stores }: Client) {
  return stores.session.getState().session?.user.email ?? name;
}

function toRecordModel({ favorites, savedLocations }: UserRecords): RecordModel {
  return Object.fromEntries([
    ...favorites.map(({ spotId }) => [spotId, ''] as const),
    ...savedLocations.map(({ id, label }) => [id, label] as const),
  ]);
}

function launchClient(api: FakeApi, name: string, device?: LaunchedStores['device']): Client {
  const connection = api.createConnection();
  return { name, connection, stores: launchStores(connection, device) };
}

async function switchUser({ api, expectedRecords }: Simulation, client: Client, email: string) {
  client.stores.session.getState().signOut();
  client.connection.setNetworkBehavior('online');
  await signIn(client.stores, api, email);
  expectedRecords[email] = { ...expectedRecords[email], ...expectedRecords[client.name] };
  expectedRecords[client.name] = {};
}

/** Each device edits only its own spots and locations, so the expected result does not depend on delivery order. */
async function runAction(simulation: Simulation, client: Client, action: Action) {
  const records = client.stores.userRecords.getState();
  const expected = (simulation.expectedRecords[getOwner(client)] ??= {});
  const ownLocation = records.savedLocations.find(({ label }) => label.startsWith(client.name));

  switch (action.type) {
    case 'toggleFavorite': {
      const spotId = `${client.name}-${action.spotIndex}`;
      if (spotId in expected) delete expected[spotId];
      else expected[spotId] = '';
      return records.toggleFavorite(spotId);
    }
    case 'addLocation':
    case 'renameLocation': {
      const label = `${client.name} ${++simulation.labelCount}`;
      const location =
        (action.type === 'renameLocation' && ownLocation) || createSavedLocation({ id: `id-${simulation.labelCount}` });
      expected[location.id] = label;
      return records.putSavedLocation({ ...location, label });
    }
    case 'deleteLocation':
      if (!ownLocation) return;
      delete expected[ownLocation.id];
      return records.deleteSavedLocation(ownLocation.id);
    case 'setNetwork':
      return client.connection.setNetworkBehavior(action.behavior);
    case 'sync':
      return void client.stores.sync.getState().syncAll();
    case 'restart':
      // A terminated process receives no more responses.
      client.connection.deferResponses();
      await flushPromises();
      return void Object.assign(client, launchClient(simulation.api, client.name, client.stores.device));
    case 'signIn':
      return switchUser(simulation, client, action.email);
    case 'signOut':
      return client.stores.session.getState().signOut();
    case 'revokeTokens':
      return simulation.api.revokeTokens(getOwner(client));
  }
}

// Requests of terminated processes would otherwise keep their timeout timers.
beforeEach(() => jest.useFakeTimers());

it('converges two devices on each account’s own changes under random faults', async () => {
  const spots = DEVICE_NAMES.flatMap((name) => SPOT_INDEXES.map((index) => createSpot({ id: `${name}-${index}` })));

  const property = fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 50, size: 'max' }), async (steps) => {
    const api = createFakeApi({ spots });
    const simulation: Simulation = { api, expectedRecords: {}, labelCount: 0 };
    const clients = { phone: launchClient(api, 'phone'), tablet: launchClient(api, 'tablet') };

    for (const { deviceName, action, isAwaited } of steps) {
      await runAction(simulation, clients[deviceName], action);
      if (isAwaited) await flushPromises();
    }

    for (const email of EMAILS) {
      await switchUser(simulation, clients.phone, email);
      await switchUser(simulation, clients.tablet, email);
      await syncStores(clients.phone.stores);

      const expected = simulation.expectedRecords[email];
      expect(toRecordModel(api.getAccount(email))).toEqual(expected);
      expect(toRecordModel(clients.phone.stores.userRecords.getState())).toEqual(expected);
      expect(toRecordModel(clients.tablet.stores.userRecords.getState())).toEqual(expected);
    }
  });

  await fc.assert(property, { seed: 20270108, numRuns: 60 });
});
