import { z } from '@hono/zod-openapi';

export const mediaUrlSchema = z.string().regex(/^\/media\/[0-9a-f]{64}$/);

export const mediaParamsSchema = z.object({ id: z.string().regex(/^[\w-]{1,64}$/) });

const imageSizeSchema = z.enum(['detail', 'list']);

export const mediaQuerySchema = z.object({ size: imageSizeSchema.default('detail') });

export const mediaSizeSchema = z
  .object({ url: mediaUrlSchema, detailBytes: z.int(), listBytes: z.int() })
  .openapi('MediaSize');

export type ImageSize = z.infer<typeof imageSizeSchema>;
export type MediaSize = z.infer<typeof mediaSizeSchema>;
