import { getLikeCount, isTargetLiked } from '@/lib/likes';
import { ApiError } from '@/services/api-errors';
import { createFakeApi } from '@test/fake-api';
import { SERVER_ERROR_RESPONSE } from '@test/fake-api/connection';
import { createSpot } from '@test/fixtures';
import { EMAIL, flushPromises, launchStores, signIn, syncStores, type LaunchedStores } from '@test/launch-stores';

const spot = createSpot({ likeCount: 7 });
const target = { targetType: 'spot', targetId: spot.id } as const;

async function launchSignedIn() {
  const api = createFakeApi({ spots: [spot] });
  const stores = launchStores(api);
  await signIn(stores, api);
  return { api, stores, setLike: stores.likes.getState().setLike };
}

function getDisplayedLike({ likes }: LaunchedStores) {
  return { isLiked: isTargetLiked(likes.getState(), target), likeCount: getLikeCount(likes.getState(), 'spot', spot) };
}

describe('setLike', () => {
  it('shows the like before the server responds', async () => {
    const { stores, setLike } = await launchSignedIn();

    const request = setLike(target, true);

    expect(getDisplayedLike(stores)).toEqual({ isLiked: true, likeCount: 8 });
    await request;
  });

  it("adopts the server's count, which includes other users' likes", async () => {
    const { api, stores, setLike } = await launchSignedIn();
    api.saveItems('spots', [{ ...spot, likeCount: 20 }]);

    await setLike(target, true);

    expect(getDisplayedLike(stores)).toEqual({ isLiked: true, likeCount: 21 });
  });

  it('rolls back when the request fails', async () => {
    const { api, stores, setLike } = await launchSignedIn();
    api.setNetworkBehavior(SERVER_ERROR_RESPONSE);

    const request = setLike(target, true);

    await expect(request).rejects.toBeInstanceOf(ApiError);
    expect(getDisplayedLike(stores)).toEqual({ isLiked: false, likeCount: 7 });
  });

  it.each([
    [[false], { isLiked: false, likeCount: 7 }],
    [[false, true], { isLiked: true, likeCount: 8 }],
    [[false, true, false], { isLiked: false, likeCount: 7 }],
  ])('ends a pending like followed by %j in %j', async (laterStates, expected) => {
    const { api, stores, setLike } = await launchSignedIn();
    const releaseResponses = api.deferResponses();
    void setLike(target, true);
    await flushPromises();

    const requests = laterStates.map((isLiked) => setLike(target, isLiked));
    releaseResponses();
    await Promise.all(requests);

    expect(getDisplayedLike(stores)).toEqual(expected);
    expect(api.getAccount(EMAIL).likes).toHaveLength(Number(expected.isLiked));
  });

  it('survives a restart without a sync', async () => {
    const { api, stores, setLike } = await launchSignedIn();

    await setLike(target, true);

    expect(getDisplayedLike(launchStores(api, stores.device))).toEqual({ isLiked: true, likeCount: 8 });
  });
});

describe('syncLikes', () => {
  it('restores a like whose response was lost', async () => {
    const { api, stores, setLike } = await launchSignedIn();
    api.setNetworkBehavior('lostResponse');
    await setLike(target, true).catch(() => undefined);
    api.setNetworkBehavior('online');

    await syncStores(stores);

    expect(getDisplayedLike(stores)).toEqual({ isLiked: true, likeCount: 8 });
  });

  it("overrides a cached item's likeCount with 0 when /like-counts omits it", async () => {
    const { api, stores } = await launchSignedIn();
    api.saveItems('spots', [{ ...spot, likeCount: 0 }]);

    await stores.likes.getState().syncLikes();

    expect(getDisplayedLike(stores).likeCount).toBe(0);
  });

  it('keeps the counts when a captive portal responds with other JSON', async () => {
    const { api, stores } = await launchSignedIn();
    stores.session.getState().signOut();
    api.setNetworkBehavior({ status: 200, body: { captive: true } });

    await syncStores(stores);

    expect(getDisplayedLike(stores).likeCount).toBe(7);
  });
});

describe('sign-out', () => {
  it("clears the user's likes and keeps the counts", async () => {
    const { stores, setLike } = await launchSignedIn();
    await setLike(target, true);

    stores.session.getState().signOut();

    expect(getDisplayedLike(stores)).toEqual({ isLiked: false, likeCount: 8 });
  });
});
