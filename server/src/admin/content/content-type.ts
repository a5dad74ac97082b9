import type { z } from '@hono/zod-openapi';
import type { SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Collection, LikeTargetType } from '../../common/taxonomy.ts';
import type { Queryable } from '../../database/client.ts';
import type { ContentTable } from '../../database/schema.ts';
import type { ContentStatus, ContentSummary, ContentWarning } from './schemas.ts';

/** The editable fields that every collection has. */
export type ContentFields = { published: boolean };

export type ContentItem<Fields> = {
  id: string;
  revision: number;
  retiredAt: Date | null;
  updatedAt: Date;
  fields: Fields;
};

type SummaryFields = Omit<
  ContentSummary,
  'id' | 'status' | 'thumbnailUrl' | 'missingLanguages' | 'warnings' | 'updatedAt'
>;

/** The SQL by which the lists and the dashboard search, order and flag the items of a collection. */
type ContentListing = {
  table: ContentTable;
  nameColumn: PgColumn;
  /** Text that is searched in addition to the name. */
  searchExpressions?: SQL[];
  /** Localized columns, other than the name, whose Japanese text needs translations. */
  textColumns: PgColumn[];
  thumbnailUrl: SQL<string | null>;
  defaultOrder: SQL[];
  /** Conditions for the warnings other than `missing_translation`. */
  warningConditions?: Partial<Record<ContentWarning, SQL>>;
};

/**
 * Everything in which the editor API differs between spots, courses, events and frames. The functions are declared as
 * methods so that each type is assignable to the plain `ContentType`, on which the shared operations work.
 */
export type ContentType<Fields extends ContentFields = ContentFields> = ContentListing & {
  collection: Collection;
  /** The singular noun in OpenAPI operation IDs. */
  typeName: string;
  likeTargetType?: LikeTargetType;
  fieldsSchema: z.ZodType<Fields>;
  /** Verifies the references to other rows, rejecting with 422, and adds the derived columns. */
  resolveFields(queryable: Queryable, fields: Fields): Promise<Fields>;
  getSummaryFields(fields: Fields): SummaryFields;
};

export function getStatus({
  retiredAt,
  fields,
}: Pick<ContentItem<ContentFields>, 'retiredAt' | 'fields'>): ContentStatus {
  if (retiredAt !== null) return 'retired';
  return fields.published ? 'published' : 'draft';
}
