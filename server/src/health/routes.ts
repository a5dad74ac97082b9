import { createRoute, z } from '@hono/zod-openapi';
import { getCatalogState } from '../catalog/state.ts';
import type { Dependencies } from '../dependencies.ts';
import { describeErrors, describeJsonResponse } from '../http/openapi.ts';
import { createRouter, type Router } from '../http/router.ts';

const healthRoute = createRoute({
  operationId: 'getHealth',
  method: 'get',
  path: '/health',
  responses: {
    200: describeJsonResponse(z.object({ status: z.literal('ok') }), 'The server can read its database.'),
    ...describeErrors(),
  },
});

export function createHealthRoutes({ database }: Dependencies): Router {
  const router = createRouter();

  router.openapi(healthRoute, async (context) => {
    await getCatalogState(database);
    return context.json({ status: 'ok' } as const, 200, { 'Cache-Control': 'no-store' });
  });

  return router;
}
