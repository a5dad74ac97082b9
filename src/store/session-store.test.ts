import { createFakeApi } from '@test/fake-api';
import { SOCIAL_PROVIDER } from '@test/fixtures';
import { EMAIL, flushPromises, launchStores, OTHER_EMAIL, signIn, syncStores } from '@test/launch-stores';

async function launchSignedIn() {
  const api = createFakeApi();
  const stores = launchStores(api);
  await signIn(stores, api);
  return { api, stores };
}

describe('session at launch', () => {
  it('is restored offline', async () => {
    const { api, stores } = await launchSignedIn();
    api.setNetworkBehavior('offline');

    const { session } = launchStores(api, stores.device).session.getState();

    expect(session?.user.email).toBe(EMAIL);
  });

  it('is absent, and its token deleted, when only secure storage survived a reinstall', async () => {
    const { api, stores } = await launchSignedIn();
    stores.device.storage.values.clear();

    const { session } = launchStores(api, stores.device).session.getState();

    expect(session).toBeNull();
    expect(stores.device.secureStorage.items.size).toBe(0);
  });

  it('is absent when secure storage cannot decrypt the token', async () => {
    const { api, stores } = await launchSignedIn();
    stores.device.secureStorage.getItem = () => {
      throw new Error('Could not decrypt the value');
    };

    const { session } = launchStores(api, stores.device).session.getState();

    expect(session).toBeNull();
  });
});

describe('signIn', () => {
  it('keeps the token out of MMKV', async () => {
    const { stores } = await launchSignedIn();

    const [token] = stores.device.secureStorage.items.values();

    expect(token).toBe(stores.session.getState().session?.token);
    expect([...stores.device.storage.values.values()].join()).not.toContain(token);
  });

  it('keeps the current session when /auth/verify responds with 401', async () => {
    const { stores } = await launchSignedIn();

    const result = stores.session.getState().signIn(OTHER_EMAIL, '000000');

    await expect(result).rejects.toMatchObject({ status: 401 });
    expect(stores.session.getState().session?.user.email).toBe(EMAIL);
  });
});

describe('a 401 response', () => {
  it('signs out with a message', async () => {
    const { api, stores } = await launchSignedIn();
    api.revokeTokens(EMAIL);

    await syncStores(stores);

    expect(stores.session.getState().session).toBeNull();
    expect(stores.toast.getState().toast?.message).toBe('You were signed out. Please sign in again.');
  });

  it('is ignored when it rejects the token of an earlier session', async () => {
    const { api, stores } = await launchSignedIn();
    api.revokeTokens(EMAIL);
    const releaseResponses = api.deferResponses();
    const sync = syncStores(stores);
    await flushPromises();
    const releaseSignInResponses = api.deferResponses();
    releaseSignInResponses();
    await signIn(stores, api, OTHER_EMAIL);

    releaseResponses();
    await sync;

    expect(stores.session.getState().session?.user.email).toBe(OTHER_EMAIL);
  });

  it('is ignored when it comes from a captive portal', async () => {
    const { api, stores } = await launchSignedIn();
    api.setNetworkBehavior({ status: 401, body: '<h1>Log in to the Wi-Fi</h1>' });

    await syncStores(stores);

    expect(stores.session.getState().session?.user.email).toBe(EMAIL);
  });
});

describe('signOut', () => {
  it('asks the server to revoke the token', async () => {
    const { api, stores } = await launchSignedIn();
    const token = stores.session.getState().session?.token;

    stores.session.getState().signOut();
    await flushPromises();

    expect(api.requests.at(-1)).toMatchObject({ path: '/auth/sign-out', token });
  });

  it('deletes the token while offline', async () => {
    const { api, stores } = await launchSignedIn();
    api.setNetworkBehavior('offline');

    stores.session.getState().signOut();
    await flushPromises();

    expect(stores.device.secureStorage.items.size).toBe(0);
  });

  it('dismisses a toast with Undo', async () => {
    const { stores } = await launchSignedIn();
    stores.toast.getState().showToast({ message: 'Deleted', action: { label: 'Undo', onPress: jest.fn() } });

    stores.session.getState().signOut();

    expect(stores.toast.getState().toast).toBeNull();
  });

  it('is not undone by a late profile response', async () => {
    const { api, stores } = await launchSignedIn();
    const releaseResponses = api.deferResponses();
    const update = stores.session.getState().updateDisplayName('Traveler');
    await flushPromises();

    stores.session.getState().signOut();
    releaseResponses();
    await update;

    expect(stores.session.getState().session).toBeNull();
  });
});

describe('uiLanguage', () => {
  it('reaches the server after a language change made offline', async () => {
    const { api, stores } = await launchSignedIn();
    api.setNetworkBehavior('offline');
    stores.preferences.getState().setLanguage('ko');
    await flushPromises();

    await syncStores(launchStores(api.createConnection(), stores.device));

    expect(api.getAccount(EMAIL).user.uiLanguage).toBe('ko');
  });

  it('is not overwritten by a sync after another device changed it', async () => {
    const { api, stores } = await launchSignedIn();
    api.getAccount(EMAIL).user.uiLanguage = 'ja';

    await syncStores(stores);
    await syncStores(stores);

    expect(api.getAccount(EMAIL).user.uiLanguage).toBe('ja');
  });
});

describe('connectSocialAccount', () => {
  it('sends the code and the PKCE verifier to the server', async () => {
    const { api, stores } = await launchSignedIn();

    await stores.session.getState().connectSocialAccount(SOCIAL_PROVIDER);

    expect(api.requests.at(-1)?.body).toMatchObject({ code: 'authorization-code', codeVerifier: 'code-verifier' });
  });

  it('leaves socialLinked false when the user cancels', async () => {
    const { stores } = await launchSignedIn();
    stores.device.socialAuth.requestAuthorization.mockResolvedValue(null);

    await stores.session.getState().connectSocialAccount(SOCIAL_PROVIDER);

    expect(stores.session.getState().session?.user.socialLinked).toBe(false);
  });
});
