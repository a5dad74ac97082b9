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
import {
  mergeBodySchema,
  mergeResultSchema,
  savedLocationBodySchema,
  savedLocationListSchema,
  savedLocationParamsSchema,
  savedLocationSchema,
} from './schemas.ts';
import { deleteSavedLocation, listSavedLocations, mergeSavedLocations, saveLocation } from './service.ts';

const listRoute = createRoute({
  operationId: 'listSavedLocations',
  method: 'get',
  path: '/saved-locations',
  security: BEARER_SECURITY,
  responses: {
    200: describeJsonResponse(savedLocationListSchema, "The user's saved locations, newest first."),
    ...describeErrors(401),
  },
});

const saveRoute = createRoute({
  operationId: 'saveLocation',
  method: 'put',
  path: '/saved-locations/{id}',
  security: BEARER_SECURITY,
  request: { params: savedLocationParamsSchema, body: describeJsonBody(savedLocationBodySchema) },
  responses: {
    200: describeJsonResponse(savedLocationSchema, 'The stored location.'),
    ...describeErrors(401, 409, ...BODY_ERROR_STATUSES),
  },
});

const deleteRoute = createRoute({
  operationId: 'deleteSavedLocation',
  method: 'delete',
  path: '/saved-locations/{id}',
  security: BEARER_SECURITY,
  request: { params: savedLocationParamsSchema },
  responses: { 204: { description: 'The location no longer exists.' }, ...describeErrors(401, 422) },
});

const mergeRoute = createRoute({
  operationId: 'mergeSavedLocations',
  method: 'post',
  path: '/saved-locations/merge',
  security: BEARER_SECURITY,
  request: { body: describeJsonBody(mergeBodySchema) },
  responses: {
    200: describeJsonResponse(mergeResultSchema, 'All saved locations after the merge.'),
    ...describeErrors(401, ...BODY_ERROR_STATUSES),
  },
});

export function createSavedLocationRoutes(dependencies: Dependencies): Router {
  const { database, clock } = dependencies;
  const router = createRouter();
  router.use('/saved-locations/*', requireUser(dependencies));

  router.openapi(listRoute, async (context) => {
    return context.json({ items: await listSavedLocations(database, context.get('user').id) }, 200);
  });

  router.openapi(saveRoute, async (context) => {
    const { id } = context.req.valid('param');
    const location = { id, createdAt: clock.now().toISOString(), ...context.req.valid('json') };
    return context.json(await saveLocation(database, context.get('user').id, location), 200);
  });

  router.openapi(deleteRoute, async (context) => {
    await deleteSavedLocation(database, context.get('user').id, context.req.valid('param').id);
    return context.body(null, 204);
  });

  router.openapi(mergeRoute, async (context) => {
    const createdAt = clock.now().toISOString();
    const locations = context.req.valid('json').items.map((item) => ({ createdAt, ...item }));
    return context.json(await mergeSavedLocations(database, context.get('user').id, locations), 200);
  });

  return router;
}
