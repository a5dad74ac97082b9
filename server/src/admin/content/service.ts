import { isDeepStrictEqual } from 'node:util';
import { and, eq } from 'drizzle-orm';
import type { LikeTargetType } from '../../common/taxonomy.ts';
import type { Queryable } from '../../database/client.ts';
import { likeCounts } from '../../database/schema.ts';
import { ApiError } from '../../http/api-error.ts';
import { getStatus, type ContentFields, type ContentType } from './content-type.ts';
import { createInsertion, createUpdate, findVersions, getLastAuthorName, type ContentVersion } from './history.ts';
import { getItem, getItems, runEdit, saveChanges, type EditorContext } from './repository.ts';
import type { ContentMetadata, Publication } from './schemas.ts';

type ContentDetail = ContentFields & ContentMetadata;

const STALE_REVISION_MESSAGE = {
  ja: 'ほかのスタッフが先にこの項目を変更しました。変更内容を確認してから、もう一度保存してください。',
  en: 'A colleague changed this item after you opened it. Review the changes, then save again.',
};

const RETIRED_ITEM_MESSAGE = {
  ja: '掲載を終了した項目は公開できません。先に復元してください。',
  en: 'A retired item cannot be published. Restore it first.',
};

async function getLikeCount(queryable: Queryable, targetType: LikeTargetType, targetId: string): Promise<number> {
  const [row] = await queryable
    .select()
    .from(likeCounts)
    .where(and(eq(likeCounts.targetType, targetType), eq(likeCounts.targetId, targetId)));
  return row?.likeCount ?? 0;
}

export async function getItemDetail(
  queryable: Queryable,
  contentType: ContentType,
  id: string,
): Promise<ContentDetail> {
  const { collection, likeTargetType } = contentType;
  const item = await getItem(queryable, contentType, id);
  return {
    ...item.fields,
    id,
    revision: item.revision,
    status: getStatus(item),
    updatedAt: item.updatedAt.toISOString(),
    updatedBy: await getLastAuthorName(queryable, collection, id),
    likeCount: likeTargetType ? await getLikeCount(queryable, likeTargetType, id) : 0,
  };
}

export async function listItemVersions(
  queryable: Queryable,
  contentType: ContentType,
  id: string,
): Promise<ContentVersion<ContentFields>[]> {
  const item = await getItem(queryable, contentType, id);
  return findVersions(queryable, contentType, [item.id]);
}

export function createItem(
  context: EditorContext,
  contentType: ContentType,
  fields: ContentFields,
): Promise<ContentDetail> {
  return runEdit(context, 'create', async (edit) => {
    const insertion = createInsertion(await contentType.resolveFields(edit.transaction, fields));
    await saveChanges(edit, contentType, [insertion]);
    return getItemDetail(edit.transaction, contentType, insertion.id);
  });
}

/** Rejects with 409 unless revision is the item's current one. Saving identical fields records no version. */
export function updateItem(
  context: EditorContext,
  contentType: ContentType,
  { id, revision, fields }: { id: string; revision: number; fields: ContentFields },
): Promise<ContentDetail> {
  return runEdit(context, 'update', async (edit) => {
    const item = await getItem(edit.transaction, contentType, id);
    if (item.revision !== revision) throw new ApiError(409, 'stale_revision', STALE_REVISION_MESSAGE);
    const resolvedFields = await contentType.resolveFields(edit.transaction, fields);
    if (!isDeepStrictEqual(resolvedFields, item.fields)) {
      await saveChanges(edit, contentType, [createUpdate(item, resolvedFields)]);
    }
    return getItemDetail(edit.transaction, contentType, id);
  });
}

/** Returns the number of items whose `published` changed. */
export function setItemsPublished(
  context: EditorContext,
  contentType: ContentType,
  { ids, published }: Publication,
): Promise<number> {
  return runEdit(context, published ? 'publish' : 'unpublish', async (edit) => {
    const items = await getItems(edit.transaction, contentType, ids);
    if (published && items.some((item) => item.retiredAt !== null)) {
      throw new ApiError(409, 'item_retired', RETIRED_ITEM_MESSAGE);
    }
    const changes = items
      .filter((item) => item.fields.published !== published)
      .map((item) => createUpdate(item, { ...item.fields, published }));
    await saveChanges(edit, contentType, changes);
    return changes.length;
  });
}

/** Retires or restores an item. A restored item is a draft, so that staff review it before visitors see it again. */
export function setItemRetired(
  context: EditorContext,
  contentType: ContentType,
  { id, isRetired }: { id: string; isRetired: boolean },
): Promise<ContentDetail> {
  return runEdit(context, isRetired ? 'retire' : 'restore', async (edit) => {
    const item = await getItem(edit.transaction, contentType, id);
    const wasRetired = item.retiredAt !== null;
    if (isRetired !== wasRetired) {
      const update = createUpdate(item, { ...item.fields, published: false });
      await saveChanges(edit, contentType, [{ ...update, retiredAt: isRetired ? edit.now : null }]);
    }
    return getItemDetail(edit.transaction, contentType, id);
  });
}
