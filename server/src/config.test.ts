import { describe, expect, it } from 'vitest';
import { DEVELOPMENT_ENVIRONMENT } from '../dev/environment.ts';
import { parseConfig } from './config.ts';

describe('parseConfig', () => {
  it.each(['DATABASE_URL', 'SMTP_URL', 'MAIL_FROM', 'AUTH_SECRET', 'PUBLIC_URL'])('names a missing %s', (name) => {
    expect(() => parseConfig({ ...DEVELOPMENT_ENVIRONMENT, [name]: undefined })).toThrow(`${name}: must`);
  });

  it.each([
    ['DATABASE_URL', 'mysql://localhost/kumoji'],
    ['SMTP_URL', 'localhost:25'],
    ['PUBLIC_URL', 'guide.example.test'],
    ['PUBLIC_URL', 'http://guide.example.test'],
    ['PUBLIC_URL', 'https://example.test/guide'],
    ['PORT', 'eighty'],
    ['TRUSTED_PROXY_COUNT', '-1'],
    ['MAPBOX_ACCESS_TOKEN', 'sk.secret'],
  ])('rejects %s=%s by name', (name, value) => {
    expect(() => parseConfig({ ...DEVELOPMENT_ENVIRONMENT, [name]: value })).toThrow(`${name}: must`);
  });

  it('rejects a short AUTH_SECRET without quoting it', () => {
    const expectedError = new Error('Invalid configuration:\n  AUTH_SECRET: must have at least 32 characters');

    expect(() => parseConfig({ ...DEVELOPMENT_ENVIRONMENT, AUTH_SECRET: 'short' })).toThrow(expectedError);
  });

  it('names the missing variables of a partial OAuth configuration', () => {
    expect(() => parseConfig({ ...DEVELOPMENT_ENVIRONMENT, OAUTH_CLIENT_ID: 'kumoji' })).toThrow('OAUTH_TOKEN_URL');
  });

  it('treats an empty optional variable as unset', () => {
    const config = parseConfig({ ...DEVELOPMENT_ENVIRONMENT, PORT: '', OAUTH_CLIENT_ID: '' });

    expect(config).toMatchObject({ port: 3000, oauth: null });
  });
});
