import { createRoute } from '@hono/zod-openapi';
import type { Context } from 'hono';
import { accepts } from 'hono/accepts';
import type { Dependencies } from '../dependencies.ts';
import { describeErrors, describeJsonResponse, NOT_MODIFIED_RESPONSE } from '../http/openapi.ts';
import { createRouter, type Router } from '../http/router.ts';
import { createPageCache, type EncodedPage } from './page-cache.ts';
import { catalogQuerySchema, courseSchema, createPageSchema, eventSchema, frameSchema, spotSchema } from './schemas.ts';

const OPERATIONS = [
  { operationId: 'listSpots', collection: 'spots', itemSchema: spotSchema },
  { operationId: 'listCourses', collection: 'courses', itemSchema: courseSchema },
  { operationId: 'listEvents', collection: 'events', itemSchema: eventSchema },
  { operationId: 'listFrames', collection: 'frames', itemSchema: frameSchema },
] as const;

function createPageResponse(context: Context, page: EncodedPage): Response {
  const headers = {
    'Content-Type': 'application/json',
    'Cache-Control': 'no-cache',
    Vary: 'Accept-Encoding',
    ETag: page.etag,
  };
  if (context.req.header('If-None-Match')?.includes(page.etag)) return new Response(null, { status: 304, headers });

  const encoding = accepts(context, { header: 'Accept-Encoding', supports: ['gzip'], default: 'identity' });
  return encoding === 'gzip'
    ? new Response(page.gzippedJson, { headers: { ...headers, 'Content-Encoding': 'gzip' } })
    : new Response(page.json, { headers });
}

export function createCatalogRoutes({ database }: Dependencies): Router {
  const router = createRouter();
  const pageCache = createPageCache(database);

  for (const { operationId, collection, itemSchema } of OPERATIONS) {
    const route = createRoute({
      operationId,
      method: 'get',
      path: `/${collection}`,
      request: { query: catalogQuerySchema },
      responses: {
        200: describeJsonResponse(createPageSchema(itemSchema), `Up to 200 changes to the published ${collection}.`),
        304: NOT_MODIFIED_RESPONSE,
        ...describeErrors(410, 422),
      },
    });
    router.openapi(route, async (context) => {
      return createPageResponse(context, await pageCache.getPage(collection, context.req.valid('query').since));
    });
  }

  return router;
}
