import { createRoute, z } from '@hono/zod-openapi';
import { compress } from 'hono/compress';
import type { Dependencies } from '../dependencies.ts';
import { describeErrors, describeJsonResponse } from '../http/openapi.ts';
import { createRouter, type Router } from '../http/router.ts';
import { mediaParamsSchema, mediaQuerySchema, mediaSizeSchema } from './schemas.ts';
import { getImage, listMediaSizes } from './service.ts';

const BINARY_CONTENT = { schema: { type: 'string', format: 'binary' } } as const;

const getImageRoute = createRoute({
  operationId: 'getImage',
  method: 'get',
  path: '/media/{id}',
  request: { params: mediaParamsSchema, query: mediaQuerySchema },
  responses: {
    200: {
      description: 'A photo (WebP) or a frame overlay (PNG). It never changes.',
      content: { 'image/webp': BINARY_CONTENT, 'image/png': BINARY_CONTENT },
    },
    ...describeErrors(404, 422),
  },
});

const listSizesRoute = createRoute({
  operationId: 'listMediaSizes',
  method: 'get',
  path: '/media-sizes',
  middleware: [compress()],
  responses: {
    200: describeJsonResponse(z.object({ items: z.array(mediaSizeSchema) }), "Sizes of the published spots' photos."),
    ...describeErrors(),
  },
});

export function createMediaRoutes({ database }: Dependencies): Router {
  const router = createRouter();

  router.openapi(getImageRoute, async (context) => {
    const image = await getImage(database, context.req.valid('param').id, context.req.valid('query').size);
    return context.body(new Uint8Array(image.data), 200, {
      'Content-Type': image.contentType,
      'Cache-Control': 'public, max-age=31536000, immutable',
      'X-Content-Type-Options': 'nosniff',
    });
  });

  router.openapi(listSizesRoute, async (context) => context.json({ items: await listMediaSizes(database) }, 200));

  return router;
}
