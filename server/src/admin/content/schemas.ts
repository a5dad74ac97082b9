import { z } from '@hono/zod-openapi';
import {
  citySchema,
  contentIdSchema,
  dateSchema,
  genreSchema,
  languageSchema,
  localizedTextSchema,
  textSchema,
  timestampSchema,
} from '../../common/schemas.ts';
import { ORIENTATIONS } from '../../common/taxonomy.ts';
import { mediaUrlSchema } from '../../media/schemas.ts';
import { MAX_ROW_COUNT } from '../files/limits.ts';

export const CONTENT_WARNINGS = ['missing_translation', 'missing_photo', 'unpublished_spot'] as const;

export const contentStatusSchema = z.enum(['published', 'draft', 'retired']).openapi('ContentStatus');
const contentWarningSchema = z.enum(CONTENT_WARNINGS).openapi('ContentWarning');

export const contentActionSchema = z
  .enum(['initial', 'create', 'update', 'publish', 'unpublish', 'retire', 'restore', 'import', 'closure'])
  .openapi('ContentAction', { description: '`initial` is the state of starter content before its first change.' });

export const contentParamsSchema = z.object({ id: contentIdSchema });

export const contentListQuerySchema = z.object({
  search: textSchema.max(200).optional().openapi({ description: 'Every word must occur in a name, reading or alias.' }),
  status: contentStatusSchema.optional().openapi({ param: { description: 'By default, all but retired items.' } }),
  city: citySchema.optional(),
  genre: genreSchema.optional(),
  missingLanguage: languageSchema.optional(),
  warning: contentWarningSchema.optional(),
  sort: z.enum(['default', 'updated']).default('default'),
  page: z.coerce.number().int().min(1).max(100_000).default(1),
  pageSize: z.coerce.number().int().min(1).max(200).default(50),
});

const contentSummarySchema = z
  .object({
    id: contentIdSchema,
    name: localizedTextSchema,
    status: contentStatusSchema,
    missingLanguages: z.array(languageSchema),
    warnings: z.array(contentWarningSchema),
    updatedAt: timestampSchema,
    thumbnailUrl: mediaUrlSchema.nullable(),
    city: citySchema.optional(),
    genre: genreSchema.optional(),
    localPick: z.boolean().optional(),
    startDate: dateSchema.optional(),
    endDate: dateSchema.optional(),
    stopCount: z.int().optional(),
    distanceKm: z.number().optional(),
    durationMin: z.int().optional(),
    orientation: z.enum(ORIENTATIONS).optional(),
    mascot: z.boolean().optional(),
  })
  .openapi('ContentSummary', { description: 'The optional fields are present where the item has them.' });

export const contentListSchema = z.object({ items: z.array(contentSummarySchema), totalCount: z.int() });

export const contentMetadataSchema = z
  .object({
    id: contentIdSchema,
    revision: z.int(),
    status: contentStatusSchema,
    updatedAt: timestampSchema,
    updatedBy: z.string().openapi({ description: 'Empty for starter content that nobody has changed.' }),
    likeCount: z.int(),
  })
  .openapi('ContentMetadata');

export const expectedRevisionSchema = z.object({
  revision: z.int().openapi({ description: 'The revision on which the change is based.' }),
});

export const versionMetadataSchema = z
  .object({
    itemId: contentIdSchema,
    revision: z.int(),
    action: contentActionSchema,
    authorName: z.string(),
    createdAt: timestampSchema,
  })
  .openapi('VersionMetadata');

/** Admits every row of the largest import. */
export const contentIdsSchema = z.array(contentIdSchema).min(1).max(MAX_ROW_COUNT);

export const publicationSchema = z.object({ ids: contentIdsSchema, published: z.boolean() });
export const changedCountSchema = z.object({ changedCount: z.int() });

export type ContentStatus = z.infer<typeof contentStatusSchema>;
export type ContentWarning = z.infer<typeof contentWarningSchema>;
export type ContentAction = z.infer<typeof contentActionSchema>;
export type ContentListQuery = z.infer<typeof contentListQuerySchema>;
export type ContentSummary = z.infer<typeof contentSummarySchema>;
export type ContentList = z.infer<typeof contentListSchema>;
export type ContentMetadata = z.infer<typeof contentMetadataSchema>;
export type VersionMetadata = z.infer<typeof versionMetadataSchema>;
export type Publication = z.infer<typeof publicationSchema>;
