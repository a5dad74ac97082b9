import Constants from 'expo-constants';

const DEVELOPMENT_API_PORT = 3000;

/** Returns the address that the build was configured with or, in a development build, the machine that runs Metro. */
export function getApiBaseUrl(): string {
  const configuredUrl: unknown = Constants.expoConfig?.extra?.apiBaseUrl;
  if (typeof configuredUrl === 'string') return configuredUrl;

  const metroHost = Constants.expoConfig?.hostUri;
  if (!metroHost) throw new Error('API_BASE_URL was not set for this build, and Metro is not connected');
  return `http://${new URL(`http://${metroHost}`).hostname}:${DEVELOPMENT_API_PORT}`;
}
