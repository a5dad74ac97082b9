import { createRoute } from '@hono/zod-openapi';
import type { Dependencies } from '../../dependencies.ts';
import { describeErrors, describeJsonResponse } from '../../http/openapi.ts';
import { createRouter, type Router } from '../../http/router.ts';
import { limitImportBody, readImportedFile } from '../files/imported-file.ts';
import { runFileTask } from '../files/worker-pool.ts';
import { ADMIN_BODY_ERROR_STATUSES, ADMIN_SECURITY, FILE_BODY } from '../openapi.ts';
import { listSpotOptions } from '../spots/service.ts';
import { trackSchema } from './schemas.ts';

const analyzeTrackRoute = createRoute({
  operationId: 'analyzeTrack',
  method: 'post',
  path: '/tracks',
  description: 'Reads a GPX or KML file for the course form. Nothing is stored.',
  security: ADMIN_SECURITY,
  middleware: limitImportBody,
  request: { body: FILE_BODY },
  responses: {
    200: describeJsonResponse(trackSchema, 'The simplified line, its gaps and the suggested stops.'),
    ...describeErrors(...ADMIN_BODY_ERROR_STATUSES),
  },
});

export function createTrackRoutes({ database }: Dependencies): Router {
  const router = createRouter();

  router.openapi(analyzeTrackRoute, async (context) => {
    const bytes = await readImportedFile(context.req.valid('form').file);
    const spots = (await listSpotOptions(database)).filter((spot) => spot.status !== 'retired');
    return context.json(await runFileTask('analyzeTrack', { bytes, spots }), 200);
  });

  return router;
}
