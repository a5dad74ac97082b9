import { z } from '@hono/zod-openapi';
import { latitudeSchema, longitudeSchema, textSchema, timestampSchema } from '../common/schemas.ts';

const MAX_LABEL_LENGTH = 40;
const MAX_MERGE_ITEM_COUNT = 1_000;

// PostgreSQL returns UUIDs in lower case.
const savedLocationIdSchema = z.guid().toLowerCase();
const editableFields = { label: textSchema.min(1).max(MAX_LABEL_LENGTH), lat: latitudeSchema, lng: longitudeSchema };

export const savedLocationSchema = z
  .object({ id: savedLocationIdSchema, ...editableFields, createdAt: timestampSchema })
  .openapi('SavedLocation');

export const savedLocationParamsSchema = z.object({ id: savedLocationIdSchema });
export const savedLocationBodySchema = z.object({ ...editableFields, createdAt: timestampSchema.optional() });
export const savedLocationListSchema = z.object({ items: z.array(savedLocationSchema) });
export const mergeBodySchema = z.object({
  items: z.array(savedLocationBodySchema.extend({ id: savedLocationIdSchema })).max(MAX_MERGE_ITEM_COUNT),
});
export const mergeResultSchema = savedLocationListSchema.extend({
  rejectedIds: z.array(savedLocationIdSchema).openapi({ description: 'The items that exceeded the limit of 200.' }),
});

export type SavedLocation = z.infer<typeof savedLocationSchema>;
export type MergeResult = z.infer<typeof mergeResultSchema>;
