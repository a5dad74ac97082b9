import { getTableColumns, inArray, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import { chunk, mapValues } from 'es-toolkit';
import { runContentTransaction } from '../../catalog/content-transaction.ts';
import { getFirstRow, type Database, type Queryable } from '../../database/client.ts';
import type { ContentTable, UserRow } from '../../database/schema.ts';
import type { Clock } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import type { ContentFields, ContentItem, ContentType } from './content-type.ts';
import { recordVersions, type ContentEdit, type ItemChange } from './history.ts';
import type { ContentAction } from './schemas.ts';

/** Keeps the time that one statement takes to build, during which no other request runs, at a few milliseconds. */
const WRITE_BATCH_SIZE = 100;

export type EditorContext = { database: Database; clock: Clock; author: UserRow };

export function toContentItem<Fields>(row: ContentTable['$inferSelect']): ContentItem<Fields> {
  const { id, revision, retiredAt, updatedAt, ...fields } = row;
  // TypeScript cannot correlate the table of a ContentType with its Fields.
  return { id, revision, retiredAt, updatedAt, fields: fields as Fields };
}

/** Returns the items that satisfy condition, retired ones included, in the default order of contentType. */
export async function findItems<Fields extends ContentFields>(
  queryable: Queryable,
  { table, defaultOrder }: ContentType<Fields>,
  condition?: SQL,
): Promise<ContentItem<Fields>[]> {
  const rows = await queryable
    .select()
    .from(table)
    .where(condition)
    .orderBy(...defaultOrder, table.id);
  return rows.map(toContentItem<Fields>);
}

/** Rejects with 404 unless every one of ids exists. */
export async function getItems<Fields extends ContentFields>(
  queryable: Queryable,
  contentType: ContentType<Fields>,
  ids: string[],
): Promise<ContentItem<Fields>[]> {
  const items = await findItems(queryable, contentType, inArray(contentType.table.id, ids));
  const foundIds = new Set(items.map((item) => item.id));
  const missingId = ids.find((id) => !foundIds.has(id));
  if (missingId !== undefined) throw createNotFoundError(`item in ${contentType.collection}`, missingId);
  return items;
}

export function getItem<Fields extends ContentFields>(
  queryable: Queryable,
  contentType: ContentType<Fields>,
  id: string,
): Promise<ContentItem<Fields>> {
  return getItems(queryable, contentType, [id]).then(getFirstRow);
}

/** Runs callback in a content transaction. These run one at a time, so what callback reads stays current. */
export function runEdit<Result>(
  { database, clock, author }: EditorContext,
  action: ContentAction,
  callback: (edit: ContentEdit) => Promise<Result>,
): Promise<Result> {
  return runContentTransaction(database, (transaction, revision) =>
    callback({ transaction, revision, action, author, now: clock.now() }),
  );
}

/** Inserts or updates the items of changes and records a version of each. Every editor write goes through here. */
export async function saveChanges<Fields extends ContentFields>(
  edit: ContentEdit,
  { table, collection }: ContentType<Fields>,
  changes: ItemChange<Fields>[],
): Promise<void> {
  const insertedValues = mapValues(
    getTableColumns(table),
    (column) => sql`excluded.${sql.identifier(toSnakeCase(column.name))}`,
  );
  for (const batch of chunk(changes, WRITE_BATCH_SIZE)) {
    const rows = batch.map(({ id, retiredAt, fields }) => ({
      ...fields,
      id,
      retiredAt,
      revision: edit.revision,
      updatedAt: edit.now,
    }));
    await edit.transaction
      .insert<PgTable>(table)
      .values(rows)
      .onConflictDoUpdate({ target: table.id, set: insertedValues });
    await recordVersions(edit, collection, batch);
  }
}
