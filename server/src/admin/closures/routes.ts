import { createRoute, z } from '@hono/zod-openapi';
import type { Dependencies } from '../../dependencies.ts';
import { describeErrors, describeJsonBody, describeJsonResponse } from '../../http/openapi.ts';
import { createRouter, type Router } from '../../http/router.ts';
import { changedCountSchema } from '../content/schemas.ts';
import { ADMIN_BODY_ERROR_STATUSES, ADMIN_ERROR_STATUSES, ADMIN_SECURITY } from '../openapi.ts';
import { closureAnnouncementSchema, closureReferencesSchema, spotClosureSchema } from './schemas.ts';
import { announceClosure, endClosures, listClosures } from './service.ts';

const CHANGE_RESPONSES = {
  200: describeJsonResponse(changedCountSchema, 'All spots changed in one transaction.'),
  ...describeErrors(...ADMIN_BODY_ERROR_STATUSES, 404),
};

const listClosuresRoute = createRoute({
  operationId: 'listClosures',
  method: 'get',
  path: '/closures',
  security: ADMIN_SECURITY,
  responses: {
    200: describeJsonResponse(z.object({ items: z.array(spotClosureSchema) }), 'Current and upcoming closures.'),
    ...describeErrors(...ADMIN_ERROR_STATUSES),
  },
});

const announceClosureRoute = createRoute({
  operationId: 'announceClosure',
  method: 'post',
  path: '/closures',
  security: ADMIN_SECURITY,
  request: { body: describeJsonBody(closureAnnouncementSchema) },
  responses: CHANGE_RESPONSES,
});

const endClosuresRoute = createRoute({
  operationId: 'endClosures',
  method: 'post',
  path: '/closures/end',
  description: 'A closure that began before today ends yesterday; one that starts today or later is withdrawn.',
  security: ADMIN_SECURITY,
  request: { body: describeJsonBody(closureReferencesSchema) },
  responses: CHANGE_RESPONSES,
});

export function createClosureRoutes(dependencies: Dependencies): Router {
  const router = createRouter();

  router.openapi(listClosuresRoute, async (context) => context.json({ items: await listClosures(dependencies) }, 200));

  router.openapi(announceClosureRoute, async (context) => {
    const editorContext = { ...dependencies, author: context.get('user') };
    return context.json({ changedCount: await announceClosure(editorContext, context.req.valid('json')) }, 200);
  });

  router.openapi(endClosuresRoute, async (context) => {
    const editorContext = { ...dependencies, author: context.get('user') };
    return context.json({ changedCount: await endClosures(editorContext, context.req.valid('json').items) }, 200);
  });

  return router;
}
