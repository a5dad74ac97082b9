import { createRoute, z } from '@hono/zod-openapi';
import { limitAsync } from 'es-toolkit';
import { compress } from 'hono/compress';
import type { Dependencies } from '../dependencies.ts';
import { describeErrors, describeJsonResponse } from '../http/openapi.ts';
import { createRouter, type Router } from '../http/router.ts';
import { createLinkPreview } from './process-image.ts';
import { mediaParamsSchema, mediaQuerySchema, mediaSizeSchema } from './schemas.ts';
import { getImage, listMediaSizes } from './service.ts';

const BINARY_CONTENT = { schema: { type: 'string', format: 'binary' } } as const;
const IMAGE_HEADERS = { 'Cache-Control': 'public, max-age=31536000, immutable', 'X-Content-Type-Options': 'nosniff' };
// Leaves the rest of libuv's thread pool to gzip and to new database connections.
const MAX_CONCURRENT_PREVIEW_COUNT = 1;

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

const getLinkPreviewRoute = createRoute({
  operationId: 'getLinkPreview',
  method: 'get',
  path: '/media/{id}/link-preview.jpg',
  request: { params: mediaParamsSchema },
  responses: {
    200: { description: 'The image cropped to 1200×630, for Open Graph.', content: { 'image/jpeg': BINARY_CONTENT } },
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
  const queueLinkPreview = limitAsync(createLinkPreview, MAX_CONCURRENT_PREVIEW_COUNT);

  router.openapi(getImageRoute, async (context) => {
    const image = await getImage(database, context.req.valid('param').id, context.req.valid('query').size);
    return context.body(new Uint8Array(image.data), 200, { ...IMAGE_HEADERS, 'Content-Type': image.contentType });
  });

  router.openapi(getLinkPreviewRoute, async (context) => {
    const image = await getImage(database, context.req.valid('param').id, 'detail');
    const jpeg = await queueLinkPreview(image.data);
    return context.body(new Uint8Array(jpeg), 200, { ...IMAGE_HEADERS, 'Content-Type': 'image/jpeg' });
  });

  router.openapi(listSizesRoute, async (context) => context.json({ items: await listMediaSizes(database) }, 200));

  return router;
}
