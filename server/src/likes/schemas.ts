import { z } from '@hono/zod-openapi';
import { contentIdSchema } from '../common/schemas.ts';
import { LIKE_TARGET_TYPES } from '../common/taxonomy.ts';

const targetTypeSchema = z.enum(LIKE_TARGET_TYPES).openapi('LikeTargetType');
const countByIdSchema = z.record(z.string(), z.int().min(1));

export const likeParamsSchema = z.object({ type: targetTypeSchema, id: contentIdSchema });
export const likeSchema = z.object({ targetType: targetTypeSchema, targetId: contentIdSchema }).openapi('Like');
export const likeCountSchema = z.object({ likeCount: z.int().min(0) });
export const likeCountsSchema = z.object({ spots: countByIdSchema, courses: countByIdSchema }).openapi('LikeCounts');

export type LikeTarget = z.infer<typeof likeSchema>;
