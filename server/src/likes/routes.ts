import { createRoute, z } from '@hono/zod-openapi';
import { compress } from 'hono/compress';
import { etag } from 'hono/etag';
import { requireUser } from '../auth/middleware.ts';
import type { Dependencies } from '../dependencies.ts';
import { BEARER_SECURITY, describeErrors, describeJsonResponse, NOT_MODIFIED_RESPONSE } from '../http/openapi.ts';
import { createRouter, type Router } from '../http/router.ts';
import { likeCountSchema, likeCountsSchema, likeParamsSchema, likeSchema } from './schemas.ts';
import { getLikeCounts, listLikes, prepareAddLike, prepareRemoveLike } from './service.ts';

const getCountsRoute = createRoute({
  operationId: 'getLikeCounts',
  method: 'get',
  path: '/like-counts',
  middleware: [compress(), etag()],
  responses: {
    200: describeJsonResponse(likeCountsSchema, 'Current counts by ID; counts of zero are omitted.'),
    304: NOT_MODIFIED_RESPONSE,
    ...describeErrors(),
  },
});

const listRoute = createRoute({
  operationId: 'listLikes',
  method: 'get',
  path: '/likes',
  security: BEARER_SECURITY,
  responses: {
    200: describeJsonResponse(z.object({ items: z.array(likeSchema) }), "The user's likes."),
    ...describeErrors(401),
  },
});

const addRoute = createRoute({
  operationId: 'addLike',
  method: 'put',
  path: '/likes/{type}/{id}',
  security: BEARER_SECURITY,
  request: { params: likeParamsSchema },
  responses: { 200: describeJsonResponse(likeCountSchema, 'The new count.'), ...describeErrors(401, 404, 422) },
});

const removeRoute = createRoute({
  operationId: 'removeLike',
  method: 'delete',
  path: '/likes/{type}/{id}',
  security: BEARER_SECURITY,
  request: { params: likeParamsSchema },
  responses: { 200: describeJsonResponse(likeCountSchema, 'The new count.'), ...describeErrors(401, 422) },
});

export function createLikeRoutes(dependencies: Dependencies): Router {
  const { database } = dependencies;
  const addLikeByType = { spot: prepareAddLike(database, 'spot'), course: prepareAddLike(database, 'course') };
  const removeLike = prepareRemoveLike(database);
  const router = createRouter();
  router.use('/likes/*', requireUser(dependencies));

  router.openapi(getCountsRoute, async (context) => {
    const spots = Object.fromEntries(await getLikeCounts(database, 'spot'));
    const courses = Object.fromEntries(await getLikeCounts(database, 'course'));
    return context.json({ spots, courses }, 200, { 'Cache-Control': 'no-cache' });
  });

  router.openapi(listRoute, async (context) => {
    return context.json({ items: await listLikes(database, context.get('user').id) }, 200);
  });

  router.openapi(addRoute, async (context) => {
    const { type, id } = context.req.valid('param');
    const likeCount = await addLikeByType[type]({ userId: context.get('user').id, targetType: type, targetId: id });
    return context.json({ likeCount }, 200);
  });

  router.openapi(removeRoute, async (context) => {
    const { type, id } = context.req.valid('param');
    const likeCount = await removeLike({ userId: context.get('user').id, targetType: type, targetId: id });
    return context.json({ likeCount }, 200);
  });

  return router;
}
