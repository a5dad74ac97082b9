import { createRoute } from '@hono/zod-openapi';
import { requireUser } from '../auth/middleware.ts';
import type { Dependencies } from '../dependencies.ts';
import {
  BEARER_SECURITY,
  BODY_ERROR_STATUSES,
  describeErrors,
  describeJsonBody,
  describeJsonResponse,
} from '../http/openapi.ts';
import { createRouter, type Router } from '../http/router.ts';
import { profileUpdateSchema, userSchema } from './schemas.ts';
import { deleteAccount, updateUser } from './service.ts';

const getProfileRoute = createRoute({
  operationId: 'getProfile',
  method: 'get',
  path: '/me',
  security: BEARER_SECURITY,
  responses: { 200: describeJsonResponse(userSchema, 'The signed-in user.'), ...describeErrors(401) },
});

const updateProfileRoute = createRoute({
  operationId: 'updateProfile',
  method: 'patch',
  path: '/me',
  security: BEARER_SECURITY,
  request: { body: describeJsonBody(profileUpdateSchema) },
  responses: {
    200: describeJsonResponse(userSchema, 'The updated user.'),
    ...describeErrors(401, ...BODY_ERROR_STATUSES),
  },
});

const deleteAccountRoute = createRoute({
  operationId: 'deleteAccount',
  method: 'delete',
  path: '/me',
  security: BEARER_SECURITY,
  responses: { 204: { description: 'The account and its data are deleted.' }, ...describeErrors(401, 409) },
});

export function createAccountRoutes(dependencies: Dependencies): Router {
  const { database } = dependencies;
  const router = createRouter();
  router.use('/me', requireUser(dependencies));

  router.openapi(getProfileRoute, (context) => context.json(context.get('user'), 200));

  router.openapi(updateProfileRoute, async (context) => {
    return context.json(await updateUser(database, context.get('user'), context.req.valid('json')), 200);
  });

  router.openapi(deleteAccountRoute, async (context) => {
    await deleteAccount(database, context.get('user'));
    return context.body(null, 204);
  });

  return router;
}
