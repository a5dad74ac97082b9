import { and, getTableColumns, inArray, sql, type SQL } from 'drizzle-orm';
import type { LikeTargetType } from '../common/taxonomy.ts';
import type { Database } from '../database/client.ts';
import { courses, events, frames, spots, type ContentTable } from '../database/schema.ts';
import type { Course, Frame, GuideEvent, Spot } from './schemas.ts';
import { isVisible } from './visibility.ts';

type InternalColumns = { revision: number; retiredAt: Date | null; updatedAt: Date };
type PublicFields<Row> = Omit<Row, keyof InternalColumns> & { updatedAt: string };

function toPublicFields<Row extends InternalColumns>(row: Row): PublicFields<Row> {
  const { revision, retiredAt, updatedAt, ...fields } = row;
  return { ...fields, updatedAt: updatedAt.toISOString() };
}

function selectLikeCount(targetType: LikeTargetType, table: ContentTable): SQL<number> {
  return sql`coalesce(
    (select like_count from like_counts where target_type = ${targetType} and target_id = ${table.id}), 0
  )`;
}

export async function findVisibleSpots(database: Database, ids: string[]): Promise<Spot[]> {
  const rows = await database
    .select({ ...getTableColumns(spots), likeCount: selectLikeCount('spot', spots) })
    .from(spots)
    .where(and(isVisible(spots), inArray(spots.id, ids)))
    .orderBy(spots.revision, spots.id);
  return rows.map((row) => ({
    ...toPublicFields(row),
    news: row.news
      .map((newsItem) => ({ ...newsItem, spotId: row.id }))
      .sort((first, second) => second.postedAt.localeCompare(first.postedAt)),
  }));
}

export async function findVisibleCourses(database: Database, ids: string[]): Promise<Course[]> {
  const rows = await database
    .select({ ...getTableColumns(courses), likeCount: selectLikeCount('course', courses) })
    .from(courses)
    .where(and(isVisible(courses), inArray(courses.id, ids)))
    .orderBy(courses.revision, courses.id);
  return rows.map(toPublicFields);
}

export async function findVisibleEvents(database: Database, ids: string[]): Promise<GuideEvent[]> {
  const rows = await database
    .select()
    .from(events)
    .where(and(isVisible(events), inArray(events.id, ids)))
    .orderBy(events.revision, events.id);
  return rows.map(toPublicFields);
}

export async function findVisibleFrames(database: Database, ids: string[]): Promise<Frame[]> {
  const rows = await database
    .select()
    .from(frames)
    .where(and(isVisible(frames), inArray(frames.id, ids)))
    .orderBy(frames.revision, frames.id);
  return rows.map(toPublicFields);
}
