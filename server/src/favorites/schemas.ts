import { z } from '@hono/zod-openapi';
import { contentIdSchema, timestampSchema } from '../common/schemas.ts';

const MAX_MERGE_ITEM_COUNT = 5_000;

const favoriteSchema = z.object({ spotId: contentIdSchema, addedAt: timestampSchema }).openapi('Favorite');

export const favoriteParamsSchema = z.object({ spotId: contentIdSchema });
export const favoriteListSchema = z.object({ items: z.array(favoriteSchema) });
export const favoriteMergeSchema = z.object({ items: z.array(favoriteSchema).max(MAX_MERGE_ITEM_COUNT) });

export type Favorite = z.infer<typeof favoriteSchema>;
