import { createRoute } from '@hono/zod-openapi';
import type { Dependencies } from '../dependencies.ts';
import { getClientAddress } from '../http/client-address.ts';
import {
  BEARER_SECURITY,
  BODY_ERROR_STATUSES,
  describeErrors,
  describeJsonBody,
  describeJsonResponse,
} from '../http/openapi.ts';
import { createRouter, type Router } from '../http/router.ts';
import { requireUser } from './middleware.ts';
import { codeRequestSchema, codeVerificationSchema, sessionSchema } from './schemas.ts';
import { sendSignInCode, signIn } from './service.ts';
import { revokeToken } from './tokens.ts';

const requestCodeRoute = createRoute({
  operationId: 'requestSignInCode',
  method: 'post',
  path: '/auth/code',
  request: { body: describeJsonBody(codeRequestSchema) },
  responses: {
    204: { description: 'The code was mailed, whether or not the account exists.' },
    ...describeErrors(429, 502, ...BODY_ERROR_STATUSES),
  },
});

const verifyCodeRoute = createRoute({
  operationId: 'verifySignInCode',
  method: 'post',
  path: '/auth/verify',
  request: { body: describeJsonBody(codeVerificationSchema) },
  responses: {
    200: describeJsonResponse(sessionSchema, 'A bearer token and its user.'),
    ...describeErrors(401, ...BODY_ERROR_STATUSES),
  },
});

const signOutRoute = createRoute({
  operationId: 'signOut',
  method: 'post',
  path: '/auth/sign-out',
  security: BEARER_SECURITY,
  responses: { 204: { description: 'The token is revoked.' }, ...describeErrors(401) },
});

export function createAuthRoutes(dependencies: Dependencies): Router {
  const { database, config } = dependencies;
  const router = createRouter();
  router.use(signOutRoute.path, requireUser(dependencies));

  router.openapi(requestCodeRoute, async (context) => {
    await sendSignInCode(dependencies, context.req.valid('json'), getClientAddress(context, config.trustedProxyCount));
    return context.body(null, 204);
  });

  router.openapi(verifyCodeRoute, async (context) => {
    return context.json(await signIn(dependencies, context.req.valid('json')), 200);
  });

  router.openapi(signOutRoute, async (context) => {
    await revokeToken(database, context.get('token'));
    return context.body(null, 204);
  });

  return router;
}
