import { hash } from 'node:crypto';
import { afterAll, describe, expect, it, vi } from 'vitest';
import { getOAuthEnvironment, startOAuthMock } from '../../dev/oauth-mock.ts';
import { insertUser } from '../support/fixtures.ts';
import { createAppClient, setUpTestApp } from '../support/test-app.ts';

const CODE_VERIFIER = 'v'.repeat(43);
const REDIRECT_URI = 'kumoji://oauth';

const oauthMock = await startOAuthMock();
const authorizationEndpoint = new URL('/authorize', oauthMock.issuer.url).href;
const { database, dependencies, sendRequest } = setUpTestApp(getOAuthEnvironment(oauthMock));

afterAll(() => oauthMock.stop());

async function requestAuthorizationCode() {
  const query = new URLSearchParams({
    response_type: 'code',
    redirect_uri: REDIRECT_URI,
    code_challenge: hash('sha256', CODE_VERIFIER, 'base64url'),
    code_challenge_method: 'S256',
  });
  const response = await fetch(`${authorizationEndpoint}?${query.toString()}`, { redirect: 'manual' });
  return new URL(String(response.headers.get('Location'))).searchParams.get('code');
}

function overrideNextTokenResponse(statusCode: number, body: object) {
  oauthMock.service.once('beforeResponse', (tokenResponse) => Object.assign(tokenResponse, { statusCode, body }));
}

async function linkNewUser() {
  const { token } = await insertUser(database);
  const body = { code: await requestAuthorizationCode(), codeVerifier: CODE_VERIFIER, redirectUri: REDIRECT_URI };
  return sendRequest('PUT', '/me/social-link', { token, body });
}

describe('GET /auth/social-provider', () => {
  it("returns only the provider's public settings", async () => {
    const { body } = await sendRequest('GET', '/auth/social-provider');

    expect(body.provider).toEqual({
      name: 'Example SNS',
      authorizationEndpoint,
      clientId: 'kumoji-development',
      scopes: ['profile'],
    });
  });

  it('returns null when no provider is configured', async () => {
    const sendWithoutProvider = createAppClient({ ...dependencies, config: { ...dependencies.config, oauth: null } });

    const { body } = await sendWithoutProvider('GET', '/auth/social-provider');

    expect(body).toEqual({ provider: null });
  });
});

describe('PUT /me/social-link', () => {
  it('sets socialLinked for a valid code', async () => {
    const response = await linkNewUser();

    expect(response.body).toMatchObject({ socialLinked: true });
  });

  it('sends the PKCE verifier and redirect URI to the provider', async () => {
    const onTokenRequest = vi.fn();
    oauthMock.service.once('beforeResponse', onTokenRequest);

    await linkNewUser();

    expect(onTokenRequest.mock.lastCall?.[1].body).toMatchObject({
      code_verifier: CODE_VERIFIER,
      redirect_uri: REDIRECT_URI,
    });
  });

  it('responds 422 when the provider rejects the code', async () => {
    overrideNextTokenResponse(400, { error: 'invalid_grant' });

    const response = await linkNewUser();

    expect(response).toMatchObject({ status: 422, body: { code: 'social_link_rejected' } });
  });

  it('responds 502 when the provider fails', async () => {
    overrideNextTokenResponse(500, {});

    const response = await linkNewUser();

    expect(response).toMatchObject({ status: 502, body: { code: 'social_provider_unavailable' } });
  });
});

describe('DELETE /me/social-link', () => {
  it('clears socialLinked', async () => {
    const { token } = await insertUser(database, { socialLinked: true });

    const response = await sendRequest('DELETE', '/me/social-link', { token });

    expect(response.body).toMatchObject({ socialLinked: false });
  });
});
