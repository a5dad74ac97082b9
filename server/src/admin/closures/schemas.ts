import { z } from '@hono/zod-openapi';
import { closureSchema } from '../../catalog/schemas.ts';
import { contentIdSchema } from '../../common/schemas.ts';
import { longTextSchema } from '../content/field-schemas.ts';
import { contentIdsSchema } from '../content/schemas.ts';
import { closureFieldsSchema } from '../spots/schemas.ts';

export const closureAnnouncementSchema = z.object({
  spotIds: contentIdsSchema,
  closure: closureFieldsSchema,
  body: longTextSchema,
});

const closureReferenceSchema = z.object({ spotId: contentIdSchema, newsId: contentIdSchema });

export const closureReferencesSchema = z.object({ items: z.array(closureReferenceSchema).min(1) });

export const spotClosureSchema = closureReferenceSchema.extend({ closure: closureSchema }).openapi('SpotClosure');

export type ClosureAnnouncement = z.infer<typeof closureAnnouncementSchema>;
export type ClosureReference = z.infer<typeof closureReferenceSchema>;
export type SpotClosure = z.infer<typeof spotClosureSchema>;
