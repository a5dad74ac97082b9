import type { Context, MiddlewareHandler } from 'hono';
import { getCookie } from 'hono/cookie';
import { getBearerToken } from '../../auth/middleware.ts';
import { ApiError } from '../../http/api-error.ts';

export const SESSION_COOKIE_NAME = 'kumoji_session';

const SAFE_METHODS = ['GET', 'HEAD'];

export function getStaffToken(context: Context): string | undefined {
  return getBearerToken(context) ?? getCookie(context, SESSION_COOKIE_NAME);
}

/**
 * Protects the session cookie from cross-site request forgery. A bearer token needs no check, since browsers never
 * attach one by themselves. Unlike Hono's `csrf`, this covers JSON too, and so does not depend on the CORS policy.
 */
export function requireSameOrigin(publicUrl: string): MiddlewareHandler {
  return async (context, next) => {
    const { req: request } = context;
    const isCookieWrite = !SAFE_METHODS.includes(request.method) && !getBearerToken(context);
    // Browsers omit Sec-Fetch-Site on plain HTTP.
    const isSameOrigin =
      request.header('Sec-Fetch-Site') === 'same-origin' ||
      [publicUrl, new URL(request.url).origin].includes(request.header('Origin') ?? '');
    if (isCookieWrite && !isSameOrigin) {
      throw new ApiError(
        403,
        'cross_origin_request',
        `A write with the session cookie must have the origin ${publicUrl}`,
      );
    }
    await next();
  };
}
