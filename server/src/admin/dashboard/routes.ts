import { createRoute } from '@hono/zod-openapi';
import type { Dependencies } from '../../dependencies.ts';
import { describeErrors, describeJsonResponse } from '../../http/openapi.ts';
import { createRouter, type Router } from '../../http/router.ts';
import { ADMIN_ERROR_STATUSES, ADMIN_SECURITY } from '../openapi.ts';
import { dashboardSchema } from './schemas.ts';
import { getDashboard } from './service.ts';

const getDashboardRoute = createRoute({
  operationId: 'getDashboard',
  method: 'get',
  path: '/dashboard',
  security: ADMIN_SECURITY,
  responses: {
    200: describeJsonResponse(dashboardSchema, 'Each count equals the totalCount of the list with that filter.'),
    ...describeErrors(...ADMIN_ERROR_STATUSES),
  },
});

export function createDashboardRoutes(dependencies: Dependencies): Router {
  const router = createRouter();
  router.openapi(getDashboardRoute, async (context) => context.json(await getDashboard(dependencies), 200));
  return router;
}
