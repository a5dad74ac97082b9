import { createRoute, z } from '@hono/zod-openapi';
import type { Dependencies } from '../../dependencies.ts';
import { describeErrors, describeJsonResponse } from '../../http/openapi.ts';
import { createRouter, type Router } from '../../http/router.ts';
import { contentParamsSchema } from '../content/schemas.ts';
import { ADMIN_ERROR_STATUSES, ADMIN_SECURITY } from '../openapi.ts';
import { spotOptionSchema, spotUsagesSchema } from './schemas.ts';
import { getSpotUsages, listSpotOptions } from './service.ts';

const listSpotOptionsRoute = createRoute({
  operationId: 'listSpotOptions',
  method: 'get',
  path: '/spot-options',
  security: ADMIN_SECURITY,
  responses: {
    200: describeJsonResponse(z.object({ items: z.array(spotOptionSchema) }), 'Every spot, retired ones included.'),
    ...describeErrors(...ADMIN_ERROR_STATUSES),
  },
});

const getSpotUsagesRoute = createRoute({
  operationId: 'getSpotUsages',
  method: 'get',
  path: '/spots/{id}/usages',
  security: ADMIN_SECURITY,
  request: { params: contentParamsSchema },
  responses: {
    200: describeJsonResponse(spotUsagesSchema, 'The courses and events that refer to the spot.'),
    ...describeErrors(...ADMIN_ERROR_STATUSES, 404, 422),
  },
});

/** The operations that only spots have. */
export function createSpotRoutes({ database }: Dependencies): Router {
  const router = createRouter();

  router.openapi(listSpotOptionsRoute, async (context) =>
    context.json({ items: await listSpotOptions(database) }, 200),
  );

  router.openapi(getSpotUsagesRoute, async (context) => {
    return context.json(await getSpotUsages(database, context.req.valid('param').id), 200);
  });

  return router;
}
