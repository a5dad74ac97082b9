import { isOAuthRedirect } from '@/lib/oauth-redirect';

describe('isOAuthRedirect', () => {
  it.each([
    ['kumoji://oauth-callback?code=abc&state=def', true],
    ['kumoji:///oauth-callback', true],
    ['/oauth-callback?error=access_denied', true],
    ['kumoji://spots/izumo-taisha', false],
    ['kumoji://spots/oauth-callback', false],
  ])('given %s, returns %s', (url, expected) => {
    expect(isOAuthRedirect(url)).toBe(expected);
  });
});
