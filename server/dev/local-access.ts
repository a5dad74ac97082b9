import type { Context, MiddlewareHandler } from 'hono';
import { LOOPBACK_HOSTNAMES } from '../src/config.ts';
import { ApiError } from '../src/http/api-error.ts';
import { getClientAddress } from '../src/http/client-address.ts';

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::ffff:127.0.0.1', '::1'];

/** Returns origin when it is on this machine, as the preview is on any port; otherwise null. */
export function getAllowedOrigin(origin: string, context: Context): string | null {
  const allowedHostnames = [...LOOPBACK_HOSTNAMES, new URL(context.req.url).hostname];
  return URL.canParse(origin) && allowedHostnames.includes(new URL(origin).hostname) ? origin : null;
}

/** Responds with 403 to other machines, and to a web page whose own domain resolves to this one (DNS rebinding). */
export const requireLoopbackClient: MiddlewareHandler = async (context, next) => {
  const isLoopbackAddress = LOOPBACK_ADDRESSES.includes(getClientAddress(context, 0));
  const isLoopbackHostname = LOOPBACK_HOSTNAMES.includes(new URL(context.req.url).hostname);
  if (!isLoopbackAddress || !isLoopbackHostname) {
    throw new ApiError(403, 'forbidden', `The development server serves ${context.req.path} only through localhost`);
  }
  await next();
};
