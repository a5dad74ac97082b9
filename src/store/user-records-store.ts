import { createStore, type StoreApi } from 'zustand/vanilla';

import type { StorageCapability } from '@/device/storage';
import { EMPTY_REPLICA, getLocationIds, getVisibleRecords } from '@/lib/account-replica';
import { createSerialQueue } from '@/lib/async-tasks';
import { reuseIfEqual } from '@/lib/json';
import {
  activateOwner,
  EMPTY_OWNED_RECORDS,
  getReplica,
  isOwnedRecords,
  recordMutation,
  setReplica,
  type OwnedRecords,
} from '@/lib/record-ownership';
import { sortRecords, type Mutation, type UserRecords } from '@/lib/user-records';
import type { ApiClient } from '@/services/api-client';
import type { SavedLocation } from '@/services/api-types';
import { replayMutationQueue, syncReplica, type ReplicaContext } from '@/services/mutation-queue';
import { createPersistedValue } from '@/services/persisted-value';
import type { ConnectionStore } from '@/store/connection-store';
import { getToken, getUserId, type SessionStore } from '@/store/session-store';

/** The active owner's records, newest first. */
type RecordsView = UserRecords & { rejectedLocationIds: string[]; pendingMutationCount: number };

type UserRecordsState = RecordsView & {
  toggleFavorite: (spotId: string) => void;
  /** Adds `location`, or replaces the saved location with the same ID. */
  putSavedLocation: (location: SavedLocation) => void;
  deleteSavedLocation: (id: string) => void;
  deleteUserRecords: (userId: string) => void;
  syncUserRecords: () => Promise<void>;
};

export type UserRecordsStore = StoreApi<UserRecordsState>;

type UserRecordsStoreDependencies = {
  storage: StorageCapability;
  session: SessionStore;
  connection: ConnectionStore;
  getApi: () => ApiClient;
  onRejection: ReplicaContext['onRejection'];
};

function createView(records: OwnedRecords, userId: string | null, previousView?: RecordsView): RecordsView {
  const replica =
    userId === null ? { ...EMPTY_REPLICA, syncedRecords: records.anonymousRecords } : getReplica(records, userId);
  const { favorites, savedLocations } = sortRecords(getVisibleRecords(replica));

  return {
    favorites: reuseIfEqual(previousView?.favorites ?? [], favorites),
    savedLocations: reuseIfEqual(previousView?.savedLocations ?? [], savedLocations),
    rejectedLocationIds: reuseIfEqual(
      previousView?.rejectedLocationIds ?? [],
      getLocationIds(replica.rejectedLocations),
    ),
    pendingMutationCount: replica.pendingMutations.length,
  };
}

export function hasFavorite({ favorites }: UserRecords, spotId: string): boolean {
  return favorites.some((favorite) => favorite.spotId === spotId);
}

export function createUserRecordsStore(dependencies: UserRecordsStoreDependencies): UserRecordsStore {
  const { storage, session, connection, getApi, onRejection } = dependencies;
  // Records and queues are one value, so a change and its queue entry are written atomically.
  const persistedRecords = createPersistedValue({ storage, key: 'user-records', version: 1, isValid: isOwnedRecords });
  const enqueueTask = createSerialQueue();
  const getActiveUserId = (): string | null => getUserId(session.getState());
  let records = persistedRecords.read() ?? EMPTY_OWNED_RECORDS;

  function saveRecords(nextRecords: OwnedRecords): void {
    if (reuseIfEqual(records, nextRecords) !== records) persistedRecords.write(nextRecords);
    records = nextRecords;
    store.setState((view) => createView(records, getActiveUserId(), view));
  }

  /** Runs `task` for the signed-in user, if any. Tasks never overlap, so a download cannot undo an acknowledged change. */
  function runReplicaTask(task: (context: ReplicaContext) => Promise<void>): Promise<void> {
    return enqueueTask(async () => {
      const userId = getActiveUserId();
      if (userId === null) return;

      const token = getToken(session.getState());
      const isSessionActive = (): boolean => getToken(session.getState()) === token;
      await task({
        api: getApi(),
        readReplica: () => (isSessionActive() ? getReplica(records, userId) : null),
        updateReplica: (update) => {
          if (isSessionActive()) saveRecords(setReplica(records, userId, update(getReplica(records, userId))));
        },
        onRejection,
      });
    });
  }

  function submitMutation(mutation: Mutation): void {
    saveRecords(recordMutation(records, getActiveUserId(), mutation));
    // After a failure the mutation is still queued, and the next sync replays it.
    runReplicaTask(async (context) => {
      if (!connection.getState().isOffline) await replayMutationQueue(context);
    }).catch(() => undefined);
  }

  const store = createStore<UserRecordsState>((_set, get) => ({
    ...createView(records, getActiveUserId()),

    toggleFavorite: (spotId) =>
      submitMutation(
        hasFavorite(get(), spotId)
          ? { type: 'deleteFavorite', spotId }
          : { type: 'putFavorite', favorite: { spotId, addedAt: new Date().toISOString() } },
      ),
    putSavedLocation: (location) => submitMutation({ type: 'putSavedLocation', location }),
    deleteSavedLocation: (id) => submitMutation({ type: 'deleteSavedLocation', id }),
    deleteUserRecords: (userId) =>
      saveRecords(activateOwner(setReplica(records, userId, EMPTY_REPLICA), getActiveUserId())),
    syncUserRecords: () => runReplicaTask(syncReplica),
  }));

  const activateSessionOwner = (): void => saveRecords(activateOwner(records, getActiveUserId()));
  activateSessionOwner();
  session.subscribe((state, previousState) => {
    if (getUserId(state) !== getUserId(previousState)) activateSessionOwner();
  });

  return store;
}
