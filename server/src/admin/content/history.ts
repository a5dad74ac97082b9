import { randomUUID } from 'node:crypto';
import { and, desc, eq, inArray, type SQL } from 'drizzle-orm';
import type { Collection } from '../../common/taxonomy.ts';
import type { Queryable, Transaction } from '../../database/client.ts';
import { contentVersions, type UserRow } from '../../database/schema.ts';
import type { ContentFields, ContentItem, ContentType } from './content-type.ts';
import { contentActionSchema, type ContentAction, type VersionMetadata } from './schemas.ts';

/** One content transaction, with what the history records about it. */
export type ContentEdit = {
  transaction: Transaction;
  revision: number;
  action: ContentAction;
  author: UserRow;
  now: Date;
};

/** The next state of an item. `previousItem` is null for a new one. */
export type ItemChange<Fields> = Pick<ContentItem<Fields>, 'id' | 'retiredAt' | 'fields'> & {
  previousItem: ContentItem<Fields> | null;
};

export type ContentVersion<Fields> = VersionMetadata & { fields: Fields };

export function createInsertion<Fields>(fields: Fields): ItemChange<Fields> {
  return { id: randomUUID(), retiredAt: null, fields, previousItem: null };
}

export function createUpdate<Fields>(item: ContentItem<Fields>, fields: Fields): ItemChange<Fields> {
  return { id: item.id, retiredAt: item.retiredAt, fields, previousItem: item };
}

function belongsToItems(collection: Collection, itemIds: string[]): SQL | undefined {
  return and(eq(contentVersions.collection, collection), inArray(contentVersions.itemId, itemIds));
}

/** Starter content has no version; without this one, its first change could not be undone. */
async function recordInitialVersions(
  transaction: Transaction,
  collection: Collection,
  items: ContentItem<ContentFields>[],
): Promise<void> {
  const versionedRows = await transaction
    .selectDistinct({ itemId: contentVersions.itemId })
    .from(contentVersions)
    .where(
      belongsToItems(
        collection,
        items.map((item) => item.id),
      ),
    );
  const versionedIds = new Set(versionedRows.map((row) => row.itemId));
  const initialVersions = items
    .filter((item) => !versionedIds.has(item.id))
    .map(({ id, revision, fields, updatedAt }) => ({
      collection,
      itemId: id,
      revision,
      action: 'initial' satisfies ContentAction,
      snapshot: fields,
      createdAt: updatedAt,
    }));
  if (initialVersions.length > 0) await transaction.insert(contentVersions).values(initialVersions);
}

export async function recordVersions(
  { transaction, revision, action, author, now }: ContentEdit,
  collection: Collection,
  changes: ItemChange<ContentFields>[],
): Promise<void> {
  const previousItems = changes.flatMap((change) => change.previousItem ?? []);
  await recordInitialVersions(transaction, collection, previousItems);
  await transaction.insert(contentVersions).values(
    changes.map(({ id, fields }) => ({
      collection,
      itemId: id,
      revision,
      action,
      snapshot: fields,
      authorId: author.id,
      authorName: author.displayName || author.email,
      createdAt: now,
    })),
  );
}

/** Returns the versions of the items, newest first. */
export async function findVersions<Fields extends ContentFields>(
  queryable: Queryable,
  { collection }: ContentType<Fields>,
  itemIds: string[],
): Promise<ContentVersion<Fields>[]> {
  const rows = await queryable
    .select()
    .from(contentVersions)
    .where(belongsToItems(collection, itemIds))
    .orderBy(desc(contentVersions.revision));
  return rows.map(({ itemId, revision, action, authorName, createdAt, snapshot }) => ({
    itemId,
    revision,
    action: contentActionSchema.parse(action),
    authorName,
    createdAt: createdAt.toISOString(),
    fields: snapshot as Fields,
  }));
}

/** Returns '' for an item without versions. */
export async function getLastAuthorName(queryable: Queryable, collection: Collection, itemId: string): Promise<string> {
  const [version] = await queryable
    .select({ authorName: contentVersions.authorName })
    .from(contentVersions)
    .where(belongsToItems(collection, [itemId]))
    .orderBy(desc(contentVersions.revision))
    .limit(1);
  return version?.authorName ?? '';
}
