import { isOAuthRedirect } from '@/lib/oauth-redirect';

/** Android delivers the OAuth redirect to the router as well as to expo-auth-session. Null keeps the current screen. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return isOAuthRedirect(path) ? null : path;
}
