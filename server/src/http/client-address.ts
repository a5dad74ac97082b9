import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';

/**
 * Returns the client's IP address. Each trusted proxy appends one X-Forwarded-For entry; the entries before those
 * come from the client and are ignored.
 */
export function getClientAddress(context: Context, trustedProxyCount: number): string {
  const socketAddress = getConnInfo(context).remote.address ?? '';
  const forwardedAddresses = context.req.header('X-Forwarded-For')?.split(',') ?? [];
  return [...forwardedAddresses, socketAddress].at(-1 - trustedProxyCount)?.trim() ?? socketAddress;
}
