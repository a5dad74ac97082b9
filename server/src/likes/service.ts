import { and, eq, gt, sql } from 'drizzle-orm';
import { isVisible } from '../catalog/visibility.ts';
import type { LikeTargetType } from '../common/taxonomy.ts';
import type { Queryable } from '../database/client.ts';
import { courses, likeCounts, likes, spots } from '../database/schema.ts';
import { createContentNotFoundError } from '../http/api-error.ts';
import type { LikeTarget } from './schemas.ts';

const TARGET_TABLES = { spot: spots, course: courses };

const USER_ID = sql.placeholder('userId');
const TARGET_TYPE = sql.placeholder('targetType');
const TARGET_ID = sql.placeholder('targetId');

/** Returns the target's new count. */
type ChangeLike = (like: LikeTarget & { userId: string }) => Promise<number>;

/**
 * The statement adds the number of rows that it actually inserted, so the count stays exact under retries and
 * concurrency. The returned function throws 404 unless the target is published.
 */
export function prepareAddLike(database: Queryable, targetType: LikeTargetType): ChangeLike {
  const table = TARGET_TABLES[targetType];
  const fromTarget = sql`from ${table} where ${table.id} = ${TARGET_ID} and ${isVisible(table)}`;
  const inserted = database.$with('inserted').as(
    database
      .insert(likes)
      .select(sql`select ${USER_ID}, ${TARGET_TYPE}, id, now() ${fromTarget}`)
      .onConflictDoNothing()
      .returning(),
  );
  const statement = database
    .with(inserted)
    .insert(likeCounts)
    .select(sql`select ${TARGET_TYPE}, id, (select count(*) from ${inserted}) ${fromTarget}`)
    .onConflictDoUpdate({
      target: [likeCounts.targetType, likeCounts.targetId],
      set: { likeCount: sql`${likeCounts.likeCount} + excluded.like_count` },
    })
    .returning({ likeCount: likeCounts.likeCount })
    .prepare(`add_${targetType}_like`);

  return async (like) => {
    const [row] = await statement.execute(like);
    if (!row) throw createContentNotFoundError();
    return row.likeCount;
  };
}

/** The statement subtracts the number of rows that it actually deleted. */
export function prepareRemoveLike(database: Queryable): ChangeLike {
  const isOwnLike = and(eq(likes.userId, USER_ID), eq(likes.targetType, TARGET_TYPE), eq(likes.targetId, TARGET_ID));
  const deleted = database.$with('deleted').as(database.delete(likes).where(isOwnLike).returning());
  const statement = database
    .with(deleted)
    .update(likeCounts)
    .set({ likeCount: sql`${likeCounts.likeCount} - (select count(*) from ${deleted})` })
    .where(and(eq(likeCounts.targetType, TARGET_TYPE), eq(likeCounts.targetId, TARGET_ID)))
    .returning({ likeCount: likeCounts.likeCount })
    .prepare('remove_like');

  return async (like) => {
    const [row] = await statement.execute(like);
    return row?.likeCount ?? 0;
  };
}

export function listLikes(database: Queryable, userId: string): Promise<LikeTarget[]> {
  return database
    .select({ targetType: likes.targetType, targetId: likes.targetId })
    .from(likes)
    .where(eq(likes.userId, userId))
    .orderBy(likes.targetType, likes.targetId);
}

/** Returns the counts above zero, by target ID. */
export async function getLikeCounts(database: Queryable, targetType: LikeTargetType): Promise<Map<string, number>> {
  const rows = await database
    .select({ targetId: likeCounts.targetId, likeCount: likeCounts.likeCount })
    .from(likeCounts)
    .where(and(eq(likeCounts.targetType, targetType), gt(likeCounts.likeCount, 0)))
    .orderBy(likeCounts.targetId);
  return new Map(rows.map((row) => [row.targetId, row.likeCount]));
}
