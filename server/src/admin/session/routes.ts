import { createRoute, z } from '@hono/zod-openapi';
import { deleteCookie, setCookie } from 'hono/cookie';
import type { CookieOptions } from 'hono/utils/cookie';
import { userSchema } from '../../account/schemas.ts';
import { revokeToken } from '../../auth/tokens.ts';
import type { Dependencies } from '../../dependencies.ts';
import { describeErrors, describeJsonResponse } from '../../http/openapi.ts';
import { createRouter, type Router } from '../../http/router.ts';
import { ADMIN_ERROR_STATUSES, ADMIN_SECURITY } from '../openapi.ts';
import { SESSION_COOKIE_NAME } from './middleware.ts';

const COOKIE_LIFETIME_SECONDS = 14 * 24 * 60 * 60;

const createSessionRoute = createRoute({
  operationId: 'createSession',
  method: 'post',
  path: '/session',
  description: 'Stores the bearer token from /auth/verify in an HttpOnly cookie.',
  security: ADMIN_SECURITY,
  responses: { 200: describeJsonResponse(userSchema, 'The staff member.'), ...describeErrors(...ADMIN_ERROR_STATUSES) },
});

const getSessionRoute = createRoute({
  operationId: 'getSession',
  method: 'get',
  path: '/session',
  security: ADMIN_SECURITY,
  responses: createSessionRoute.responses,
});

const deleteSessionRoute = createRoute({
  operationId: 'deleteSession',
  method: 'delete',
  path: '/session',
  security: ADMIN_SECURITY,
  responses: {
    204: { description: 'The token is revoked and the cookie cleared.' },
    ...describeErrors(...ADMIN_ERROR_STATUSES),
  },
});

const configurationSchema = z
  .object({ mapboxAccessToken: z.string().nullable(), publicUrl: z.string() })
  .openapi('EditorConfiguration');

const getConfigurationRoute = createRoute({
  operationId: 'getEditorConfiguration',
  method: 'get',
  path: '/configuration',
  security: ADMIN_SECURITY,
  responses: {
    200: describeJsonResponse(configurationSchema, 'The settings that the editor needs.'),
    ...describeErrors(...ADMIN_ERROR_STATUSES),
  },
});

export function createSessionRoutes({ database, config }: Dependencies): Router {
  const { mapboxAccessToken, publicUrl } = config;
  const cookieOptions: CookieOptions = {
    path: '/admin',
    httpOnly: true,
    sameSite: 'Strict',
    secure: publicUrl.startsWith('https:'),
  };
  const router = createRouter();

  router.openapi(createSessionRoute, (context) => {
    setCookie(context, SESSION_COOKIE_NAME, context.get('token'), {
      ...cookieOptions,
      maxAge: COOKIE_LIFETIME_SECONDS,
    });
    return context.json(context.get('user'), 200);
  });

  router.openapi(getSessionRoute, (context) => context.json(context.get('user'), 200));

  router.openapi(deleteSessionRoute, async (context) => {
    await revokeToken(database, context.get('token'));
    deleteCookie(context, SESSION_COOKIE_NAME, cookieOptions);
    return context.body(null, 204);
  });

  router.openapi(getConfigurationRoute, (context) => context.json({ mapboxAccessToken, publicUrl }, 200));

  return router;
}
