import { and, eq, gt, sql } from 'drizzle-orm';
import { isVisible } from '../catalog/visibility.ts';
import type { LikeTargetType } from '../common/taxonomy.ts';
import type { Queryable } from '../database/client.ts';
import { courses, likeCounts, likes, spots } from '../database/schema.ts';
import { createContentNotFoundError } from '../http/api-error.ts';
import type { LikeTarget } from './schemas.ts';

const TARGET_TABLES = { spot: spots, course: courses };

type CountRow = { like_count: number };

/**
 * Returns the new count; throws 404 unless the target is published. One statement adds the number of rows that it
 * actually inserted, so the count stays exact under retries and concurrency.
 */
export async function addLike(
  database: Queryable,
  userId: string,
  { targetType, targetId }: LikeTarget,
): Promise<number> {
  const table = TARGET_TABLES[targetType];
  const { rows } = await database.execute<CountRow>(sql`
    with target as (
      select id from ${table} where id = ${targetId} and ${isVisible(table)}
    ), inserted as (
      insert into likes (user_id, target_type, target_id)
      select ${userId}, ${targetType}, id from target
      on conflict do nothing
      returning 1
    )
    insert into like_counts (target_type, target_id, like_count)
    select ${targetType}, id, (select count(*) from inserted) from target
    on conflict (target_type, target_id) do update set like_count = like_counts.like_count + excluded.like_count
    returning like_count
  `);
  if (!rows[0]) throw createContentNotFoundError();
  return rows[0].like_count;
}

/** Returns the new count, after subtracting the number of rows actually deleted. */
export async function removeLike(
  database: Queryable,
  userId: string,
  { targetType, targetId }: LikeTarget,
): Promise<number> {
  const { rows } = await database.execute<CountRow>(sql`
    with deleted as (
      delete from likes
      where user_id = ${userId} and target_type = ${targetType} and target_id = ${targetId}
      returning 1
    )
    update like_counts set like_count = like_count - (select count(*) from deleted)
    where target_type = ${targetType} and target_id = ${targetId}
    returning like_count
  `);
  return rows[0]?.like_count ?? 0;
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
