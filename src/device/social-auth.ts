import { AuthRequest, makeRedirectUri } from 'expo-auth-session';

import { OAUTH_REDIRECT_PATH } from '@/lib/oauth-redirect';
import type { SocialAuthorization, SocialProvider } from '@/services/api-types';

export type SocialAuthCapability = {
  /** Runs the OAuth 2 code flow with PKCE in the system browser. Resolves to null when the user cancels or declines. */
  requestAuthorization: (provider: SocialProvider) => Promise<SocialAuthorization | null>;
};

export const nativeSocialAuth: SocialAuthCapability = {
  requestAuthorization: async ({ authorizationEndpoint, clientId, scopes }) => {
    const redirectUri = makeRedirectUri({ scheme: 'kumoji', path: OAUTH_REDIRECT_PATH });
    const request = new AuthRequest({ clientId, scopes, redirectUri });
    const result = await request.promptAsync({ authorizationEndpoint });

    if (result.type === 'error' && result.error?.code !== 'access_denied') {
      throw new Error(`Authorization failed with error code ${result.error?.code ?? 'unknown'}`);
    }
    if (result.type !== 'success') return null;

    const { code } = result.params;
    const { codeVerifier } = request;
    if (!code || !codeVerifier) throw new Error('Authorization succeeded without code or codeVerifier');
    return { code, codeVerifier, redirectUri };
  },
};
