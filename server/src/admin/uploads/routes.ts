import { createRoute, z } from '@hono/zod-openapi';
import { bodyLimit } from 'hono/body-limit';
import { ORIENTATIONS } from '../../common/taxonomy.ts';
import type { Dependencies } from '../../dependencies.ts';
import { describeErrors, describeJsonResponse } from '../../http/openapi.ts';
import { createRouter, type Router } from '../../http/router.ts';
import { createImageError } from '../../media/image-errors.ts';
import { MAX_IMAGE_BYTES } from '../../media/process-image.ts';
import { mediaUrlSchema } from '../../media/schemas.ts';
import { storeImage } from '../../media/service.ts';
import { MULTIPART_OVERHEAD_BYTES } from '../files/limits.ts';
import { ADMIN_BODY_ERROR_STATUSES, ADMIN_SECURITY, FILE_BODY } from '../openapi.ts';

const UPLOAD_OPERATIONS = [
  { operationId: 'uploadPhoto', path: '/photos', kind: 'photo' },
  { operationId: 'uploadFrameOverlay', path: '/frame-overlays', kind: 'frame' },
] as const;

const uploadedImageSchema = z
  .object({ url: mediaUrlSchema, orientation: z.enum(ORIENTATIONS) })
  .openapi('UploadedImage');

const limitImageBody = bodyLimit({
  maxSize: MAX_IMAGE_BYTES + MULTIPART_OVERHEAD_BYTES,
  onError: () => {
    throw createImageError('image_too_large');
  },
});

export function createUploadRoutes({ database }: Dependencies): Router {
  const router = createRouter();

  for (const { operationId, path, kind } of UPLOAD_OPERATIONS) {
    const route = createRoute({
      operationId,
      method: 'post',
      path,
      security: ADMIN_SECURITY,
      request: { body: FILE_BODY },
      responses: {
        201: describeJsonResponse(uploadedImageSchema, 'The image, upright, resized and without metadata.'),
        ...describeErrors(...ADMIN_BODY_ERROR_STATUSES),
      },
    });
    router.use(path, limitImageBody);
    router.openapi(route, async (context) => {
      const { file } = context.req.valid('form');
      return context.json(await storeImage(database, Buffer.from(await file.arrayBuffer()), kind), 201);
    });
  }

  return router;
}
