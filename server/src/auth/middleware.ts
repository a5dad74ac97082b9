import type { Context, MiddlewareHandler } from 'hono';
import { ROLES, type Role } from '../common/taxonomy.ts';
import type { Dependencies } from '../dependencies.ts';
import { ApiError, createUnauthorizedError } from '../http/api-error.ts';
import type { AppEnv } from '../http/router.ts';
import { prepareFindTokenUser } from './tokens.ts';

const CACHEABLE_METHODS = ['GET', 'HEAD'];

export function getBearerToken(context: Context): string | undefined {
  return /^Bearer (\S+)$/i.exec(context.req.header('Authorization') ?? '')?.[1];
}

/** Sets the `user` and `token` variables, or responds with 401. */
export function requireUser({ database, clock }: Dependencies, getToken = getBearerToken): MiddlewareHandler<AppEnv> {
  const findTokenUser = prepareFindTokenUser(database, clock);
  return async (context, next) => {
    const token = getToken(context);
    const user = token && (await findTokenUser(token));
    if (!user) throw createUnauthorizedError();
    context.set('user', user);
    context.set('token', token);
    // Caches store no response to a write, and omitting the header lets Hono skip building a Headers object.
    if (CACHEABLE_METHODS.includes(context.req.method)) context.header('Cache-Control', 'no-store');
    await next();
  };
}

/** Responds with 403 unless the user has at least minimumRole. Must run after `requireUser`. */
export function requireRole(minimumRole: Role): MiddlewareHandler<AppEnv> {
  return async (context, next) => {
    if (ROLES.indexOf(context.get('user').role) < ROLES.indexOf(minimumRole)) {
      throw new ApiError(403, 'forbidden', {
        ja: 'この操作を行う権限がありません。管理者にお問い合わせください。',
        en: 'You do not have permission to do this. Ask an administrator.',
      });
    }
    await next();
  };
}
