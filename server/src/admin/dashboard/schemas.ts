import { z } from '@hono/zod-openapi';

const collectionCountsSchema = z
  .object({
    totalCount: z.int().openapi({ description: 'Published items and drafts.' }),
    publishedCount: z.int(),
    draftCount: z.int(),
    retiredCount: z.int(),
    warningCounts: z.object({ missing_translation: z.int(), missing_photo: z.int(), unpublished_spot: z.int() }),
  })
  .openapi('CollectionCounts');

export const dashboardSchema = z
  .object({
    spots: collectionCountsSchema,
    courses: collectionCountsSchema,
    events: collectionCountsSchema,
    frames: collectionCountsSchema,
  })
  .openapi('Dashboard');

export type CollectionCounts = z.infer<typeof collectionCountsSchema>;
export type Dashboard = z.infer<typeof dashboardSchema>;
