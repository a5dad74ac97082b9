import { createHash } from 'node:crypto';

import { openAuthSessionAsync, type WebBrowserAuthSessionResult } from 'expo-web-browser';

import { nativeSocialAuth } from '@/device/social-auth';

// expo-auth-session itself runs; only its native dependencies are mocked.
const mockGetDigest = (text: string) => createHash('sha256').update(text).digest('base64');
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-linking', () => ({
  createURL: (path: string, { scheme }: { scheme: string }) => `${scheme}://${path}`,
}));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual<object>('expo-crypto'),
  getRandomValues: (bytes: Uint8Array<ArrayBuffer>) => crypto.getRandomValues(bytes),
  digestStringAsync: (_algorithm: string, text: string) => Promise.resolve(mockGetDigest(text)),
}));

const PROVIDER = {
  name: 'Example',
  authorizationEndpoint: 'https://example.test/authorize',
  clientId: 'app',
  scopes: ['openid'],
};

function redirectWith(params: Record<string, string>) {
  jest.mocked(openAuthSessionAsync).mockImplementation((url, redirectUrl) => {
    const query = new URLSearchParams({ state: String(new URL(url).searchParams.get('state')), ...params });
    return Promise.resolve({ type: 'success', url: `${redirectUrl}?${query.toString()}` });
  });
}

describe('nativeSocialAuth', () => {
  it('resolves to the code and the redirect URI', async () => {
    redirectWith({ code: 'abc' });

    const authorization = await nativeSocialAuth.requestAuthorization(PROVIDER);

    expect(authorization).toMatchObject({ code: 'abc', redirectUri: 'kumoji://oauth-callback' });
  });

  it('resolves to the verifier of the S256 challenge that it sent', async () => {
    redirectWith({ code: 'abc' });

    const authorization = await nativeSocialAuth.requestAuthorization(PROVIDER);

    const { searchParams } = new URL(String(jest.mocked(openAuthSessionAsync).mock.lastCall?.[0]));
    const expectedChallenge = createHash('sha256').update(String(authorization?.codeVerifier)).digest('base64url');
    expect(searchParams.get('code_challenge')).toBe(expectedChallenge);
  });

  it.each(['cancel', 'dismiss'])('resolves to null when the browser reports %s', async (type) => {
    jest.mocked(openAuthSessionAsync).mockResolvedValue({ type } as WebBrowserAuthSessionResult);

    await expect(nativeSocialAuth.requestAuthorization(PROVIDER)).resolves.toBeNull();
  });

  it('resolves to null when the user declines at the provider', async () => {
    redirectWith({ error: 'access_denied' });

    await expect(nativeSocialAuth.requestAuthorization(PROVIDER)).resolves.toBeNull();
  });

  it('rejects a redirect with another state', async () => {
    redirectWith({ code: 'abc', state: 'other' });

    await expect(nativeSocialAuth.requestAuthorization(PROVIDER)).rejects.toThrow('state_mismatch');
  });
});
