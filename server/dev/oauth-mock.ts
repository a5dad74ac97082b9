import { OAuth2Server } from 'oauth2-mock-server';

/** Starts an OAuth 2 provider on a free loopback port that approves every request. */
export async function startOAuthMock(): Promise<OAuth2Server> {
  const mock = new OAuth2Server();
  await mock.issuer.keys.generate('RS256');
  await mock.start(0, '127.0.0.1');
  mock.issuer.url = `http://127.0.0.1:${mock.address().port}`;
  return mock;
}

export function getOAuthEnvironment(mock: OAuth2Server): Record<string, string> {
  return {
    OAUTH_PROVIDER_NAME: 'Example SNS',
    OAUTH_AUTHORIZATION_URL: new URL('/authorize', mock.issuer.url).href,
    OAUTH_TOKEN_URL: new URL('/token', mock.issuer.url).href,
    OAUTH_CLIENT_ID: 'kumoji-development',
    OAUTH_SCOPES: 'profile',
  };
}
