import { createRoute } from '@hono/zod-openapi';
import { userSchema } from '../account/schemas.ts';
import { updateUser } from '../account/service.ts';
import { requireUser } from '../auth/middleware.ts';
import type { Dependencies } from '../dependencies.ts';
import { ApiError } from '../http/api-error.ts';
import {
  BEARER_SECURITY,
  BODY_ERROR_STATUSES,
  describeErrors,
  describeJsonBody,
  describeJsonResponse,
} from '../http/openapi.ts';
import { createRouter, type Router } from '../http/router.ts';
import { authorizationGrantSchema, socialProviderResponseSchema } from './schemas.ts';
import { verifyAuthorizationGrant } from './service.ts';

const getProviderRoute = createRoute({
  operationId: 'getSocialProvider',
  method: 'get',
  path: '/auth/social-provider',
  responses: {
    200: describeJsonResponse(socialProviderResponseSchema, 'The OAuth 2 provider, or null when none is set.'),
  },
});

const linkRoute = createRoute({
  operationId: 'linkSocialAccount',
  method: 'put',
  path: '/me/social-link',
  security: BEARER_SECURITY,
  request: { body: describeJsonBody(authorizationGrantSchema) },
  responses: {
    200: describeJsonResponse(userSchema, 'The updated user.'),
    ...describeErrors(401, 404, 502, ...BODY_ERROR_STATUSES),
  },
});

const unlinkRoute = createRoute({
  operationId: 'unlinkSocialAccount',
  method: 'delete',
  path: '/me/social-link',
  security: BEARER_SECURITY,
  responses: { 200: describeJsonResponse(userSchema, 'The updated user.'), ...describeErrors(401) },
});

export function createSocialRoutes(dependencies: Dependencies): Router {
  const { database } = dependencies;
  const { oauth } = dependencies.config;
  const router = createRouter();
  router.use('/me/social-link', requireUser(dependencies));

  router.openapi(getProviderRoute, (context) => {
    if (!oauth) return context.json({ provider: null }, 200);
    const { name, authorizationEndpoint, clientId, scopes } = oauth;
    return context.json({ provider: { name, authorizationEndpoint, clientId, scopes } }, 200);
  });

  router.openapi(linkRoute, async (context) => {
    if (!oauth) throw new ApiError(404, 'not_found', 'No OAuth provider is configured');
    await verifyAuthorizationGrant(oauth, context.req.valid('json'));
    return context.json(await updateUser(database, context.get('user'), { socialLinked: true }), 200);
  });

  router.openapi(unlinkRoute, async (context) => {
    return context.json(await updateUser(database, context.get('user'), { socialLinked: false }), 200);
  });

  return router;
}
