import type { SocialAuthCapability } from '@/device/social-auth';

type FakeSocialAuth = jest.Mocked<SocialAuthCapability>;

/** Grants every authorization request. */
export function createFakeSocialAuth(): FakeSocialAuth {
  return {
    requestAuthorization: jest.fn().mockResolvedValue({
      code: 'authorization-code',
      codeVerifier: 'code-verifier',
      redirectUri: 'kumoji://oauth-callback',
    }),
  };
}
