import { createStore, type StoreApi } from 'zustand/vanilla';

import type { StorageCapability } from '@/device/storage';
import { createSerialQueue } from '@/lib/async-tasks';
import { isRecord, reuseIfEqual } from '@/lib/json';
import { getLikeKey, type Likes, type SyncedLikes } from '@/lib/likes';
import type { ApiClient } from '@/services/api-client';
import type { LikeTarget } from '@/services/api-types';
import { createPersistedValue } from '@/services/persisted-value';
import { getToken, type SessionStore } from '@/store/session-store';

type LikesState = Likes & {
  /** Shows the new state at once. Rolls it back and rejects when the request fails. */
  setLike: (target: LikeTarget, isLiked: boolean) => Promise<void>;
  syncLikes: () => Promise<void>;
};

export type LikesStore = StoreApi<LikesState>;

type LikesStoreDependencies = { storage: StorageCapability; session: SessionStore; getApi: () => ApiClient };

const EMPTY_LIKES: SyncedLikes = { syncedCounts: null, acknowledgedCounts: {}, likedKeys: [] };

function isSyncedLikes(value: unknown): value is SyncedLikes {
  if (!isRecord(value) || !isRecord(value.acknowledgedCounts) || !Array.isArray(value.likedKeys)) return false;
  const counts = value.syncedCounts;
  return counts === null || (isRecord(counts) && isRecord(counts.spots) && isRecord(counts.courses));
}

export function createLikesStore({ storage, session, getApi }: LikesStoreDependencies): LikesStore {
  const persistedLikes = createPersistedValue({ storage, key: 'likes', version: 1, isValid: isSyncedLikes });
  // Requests never overlap, so responses apply in the order of the taps and a sync never restores an older count.
  const enqueueTask = createSerialQueue();
  const getCurrentToken = (): string | null => getToken(session.getState());
  let syncedLikes = persistedLikes.read() ?? EMPTY_LIKES;

  function saveLikes(changes: Partial<SyncedLikes>, pendingLikes = store.getState().pendingLikes): void {
    const nextLikes = reuseIfEqual(syncedLikes, { ...syncedLikes, ...changes });
    if (nextLikes !== syncedLikes) persistedLikes.write(nextLikes);
    syncedLikes = nextLikes;
    store.setState({ ...nextLikes, pendingLikes });
  }

  function getPendingLikesWith(key: string, isLiked: boolean | undefined): Likes['pendingLikes'] {
    return { ...store.getState().pendingLikes, [key]: isLiked };
  }

  /** Sends the latest requested state of `target`, so a burst of taps needs at most two requests. */
  async function sendPendingLike(target: LikeTarget): Promise<void> {
    const key = getLikeKey(target);
    const isLiked = store.getState().pendingLikes[key];
    if (isLiked === undefined) return;

    const token = getCurrentToken();
    const { likeCount } = await getApi()
      .setLike(target, isLiked)
      .catch((error: unknown) => {
        store.setState({ pendingLikes: getPendingLikesWith(key, undefined) });
        throw error;
      });
    if (getCurrentToken() !== token) return;

    const otherKeys = syncedLikes.likedKeys.filter((likedKey) => likedKey !== key);
    const requestedState = store.getState().pendingLikes[key];
    saveLikes(
      {
        acknowledgedCounts: { ...syncedLikes.acknowledgedCounts, [key]: likeCount },
        likedKeys: isLiked ? [...otherKeys, key] : otherKeys,
      },
      getPendingLikesWith(key, requestedState === isLiked ? undefined : requestedState),
    );
  }

  async function downloadLikes(): Promise<void> {
    const token = getCurrentToken();
    const api = getApi();
    const [counts, userLikes] = await Promise.all([
      api.getLikeCounts(),
      token === null ? { items: [] } : api.getLikes(),
    ]);
    if (getCurrentToken() !== token) return;

    saveLikes({
      syncedCounts: reuseIfEqual(syncedLikes.syncedCounts, counts),
      acknowledgedCounts: {},
      likedKeys: userLikes.items.map(getLikeKey),
    });
  }

  const store = createStore<LikesState>((set) => ({
    ...syncedLikes,
    pendingLikes: {},

    setLike: (target, isLiked) => {
      set({ pendingLikes: getPendingLikesWith(getLikeKey(target), isLiked) });
      return enqueueTask(() => sendPendingLike(target));
    },
    syncLikes: () => enqueueTask(downloadLikes),
  }));

  session.subscribe((state, previousState) => {
    if (getToken(state) !== getToken(previousState)) saveLikes({ likedKeys: [] }, {});
  });

  return store;
}
