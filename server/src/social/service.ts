import { allowInsecureRequests, Configuration, genericGrantRequest, ResponseBodyError } from 'openid-client';
import type { OAuthConfig } from '../config.ts';
import { ApiError } from '../http/api-error.ts';
import type { AuthorizationGrant } from './schemas.ts';

// Shorter than the app's 10-second timeout, so that the user learns that the provider failed.
const PROVIDER_TIMEOUT_SECONDS = 8;

function createExchangeError(providerName: string, cause: unknown): ApiError {
  const message = {
    ja: `${providerName}と連携できませんでした。もう一度お試しください。`,
    en: `We could not connect to ${providerName}. Please try again.`,
    zh: `无法关联${providerName}，请重试。`,
    ko: `${providerName} 연결에 실패했습니다. 다시 시도해 주세요.`,
  };
  // A rejected grant is not a 401, which would sign the user out.
  return cause instanceof ResponseBodyError
    ? new ApiError(422, 'social_link_rejected', message, { cause })
    : new ApiError(502, 'social_provider_unavailable', message, { cause });
}

/** Proves grant by exchanging it at the provider's token endpoint. The provider's tokens are discarded. */
export async function verifyAuthorizationGrant(oauth: OAuthConfig, grant: AuthorizationGrant): Promise<void> {
  const metadata = { issuer: oauth.issuer, token_endpoint: oauth.tokenEndpoint };
  const configuration = new Configuration(metadata, oauth.clientId, oauth.clientSecret);
  configuration.timeout = PROVIDER_TIMEOUT_SECONDS;
  // parseConfig admits http:// only for a loopback host.
  if (oauth.tokenEndpoint.startsWith('http://')) allowInsecureRequests(configuration);
  try {
    await genericGrantRequest(configuration, 'authorization_code', {
      code: grant.code,
      code_verifier: grant.codeVerifier,
      redirect_uri: grant.redirectUri,
    });
  } catch (error) {
    throw createExchangeError(oauth.name, error);
  }
}
