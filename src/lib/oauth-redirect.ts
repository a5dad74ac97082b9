export const OAUTH_REDIRECT_PATH = 'oauth-callback';

const OAUTH_REDIRECT_PATTERN = new RegExp(`^(?:[a-z][a-z0-9+.-]*:)?/*${OAUTH_REDIRECT_PATH}(?:[/?#]|$)`);

/** Returns whether `url`, a deep link or its path, is the social provider's redirect. */
export function isOAuthRedirect(url: string): boolean {
  return OAUTH_REDIRECT_PATTERN.test(url);
}
