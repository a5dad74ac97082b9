import { createRoute } from '@hono/zod-openapi';
import { requireUser } from '../auth/middleware.ts';
import type { Dependencies } from '../dependencies.ts';
import { createContentNotFoundError } from '../http/api-error.ts';
import {
  BEARER_SECURITY,
  BODY_ERROR_STATUSES,
  describeErrors,
  describeJsonBody,
  describeJsonResponse,
} from '../http/openapi.ts';
import { createRouter, type Router } from '../http/router.ts';
import { favoriteListSchema, favoriteMergeSchema, favoriteParamsSchema } from './schemas.ts';
import { addFavorites, listFavorites, removeFavorite } from './service.ts';

const listRoute = createRoute({
  operationId: 'listFavorites',
  method: 'get',
  path: '/favorites',
  security: BEARER_SECURITY,
  responses: {
    200: describeJsonResponse(favoriteListSchema, "The user's favorites, newest first."),
    ...describeErrors(401),
  },
});

const addRoute = createRoute({
  operationId: 'addFavorite',
  method: 'put',
  path: '/favorites/{spotId}',
  security: BEARER_SECURITY,
  request: { params: favoriteParamsSchema },
  responses: { 204: { description: 'The spot is a favorite.' }, ...describeErrors(401, 404, 422) },
});

const removeRoute = createRoute({
  operationId: 'removeFavorite',
  method: 'delete',
  path: '/favorites/{spotId}',
  security: BEARER_SECURITY,
  request: { params: favoriteParamsSchema },
  responses: { 204: { description: 'The spot is not a favorite.' }, ...describeErrors(401, 422) },
});

const mergeRoute = createRoute({
  operationId: 'mergeFavorites',
  method: 'post',
  path: '/favorites/merge',
  security: BEARER_SECURITY,
  request: { body: describeJsonBody(favoriteMergeSchema) },
  responses: {
    200: describeJsonResponse(favoriteListSchema, 'All favorites after the merge; unknown spots are skipped.'),
    ...describeErrors(401, ...BODY_ERROR_STATUSES),
  },
});

export function createFavoriteRoutes(dependencies: Dependencies): Router {
  const { database, clock } = dependencies;
  const router = createRouter();
  router.use('/favorites/*', requireUser(dependencies));

  router.openapi(listRoute, async (context) => {
    return context.json({ items: await listFavorites(database, context.get('user').id) }, 200);
  });

  router.openapi(addRoute, async (context) => {
    const favorite = { spotId: context.req.valid('param').spotId, addedAt: clock.now().toISOString() };
    const storedCount = await addFavorites(database, context.get('user').id, [favorite]);
    if (storedCount === 0) throw createContentNotFoundError();
    return context.body(null, 204);
  });

  router.openapi(removeRoute, async (context) => {
    await removeFavorite(database, context.get('user').id, context.req.valid('param').spotId);
    return context.body(null, 204);
  });

  router.openapi(mergeRoute, async (context) => {
    const userId = context.get('user').id;
    await addFavorites(database, userId, context.req.valid('json').items);
    return context.json({ items: await listFavorites(database, userId) }, 200);
  });

  return router;
}
