import { eq, inArray, sql } from 'drizzle-orm';
import { runContentTransaction } from '../../src/catalog/content-transaction.ts';
import { addDays, getJapanDate } from '../../src/common/japan-date.ts';
import { citySchema } from '../../src/common/schemas.ts';
import type { Database, Transaction } from '../../src/database/client.ts';
import { courses, events, likeCounts, likes, spots, users } from '../../src/database/schema.ts';
import sampleEvents from './events.json' with { type: 'json' };
import { getSampleSpotChanges, SAMPLE_LIKE_COUNTS } from './spots.ts';

export const TEST_LOGINS: (typeof users.$inferInsert)[] = [
  { email: 'admin@example.test', displayName: 'admin', role: 'admin' },
  { email: 'editor@example.test', displayName: 'editor', role: 'editor' },
];

const SOURCE_NOTE = {
  ja: '開発用のサンプルです。実際のイベントではありません。',
  en: 'Sample data for development. This is not a real event.',
  zh: '开发用示例数据，并非真实活动。',
  ko: '개발용 샘플입니다. 실제 행사가 아닙니다.',
};

/** Shows the fallback from Korean to English. */
const SPOT_ID_WITHOUT_KOREAN = 'inasa-no-hama';
const LOCAL_PICK_COURSE_INTERVAL = 3;
const LIKES_PER_COURSE_RANK = 4;

async function updateSpots(transaction: Transaction, revision: number, today: string): Promise<void> {
  for (const [spotId, changes] of Object.entries(getSampleSpotChanges(today))) {
    await transaction
      .update(spots)
      .set({ ...changes, revision })
      .where(eq(spots.id, spotId));
  }
  await transaction
    .update(spots)
    .set({ sights: sql`${spots.sights} || '{"ko": ""}'`, revision })
    .where(eq(spots.id, SPOT_ID_WITHOUT_KOREAN));
}

async function insertEvents(transaction: Transaction, revision: number, now: Date): Promise<void> {
  const today = getJapanDate(now);
  const rows = sampleEvents.map(({ startDayOffset, endDayOffset, ...event }) => ({
    ...event,
    city: citySchema.parse(event.city),
    startDate: addDays(today, startDayOffset),
    endDate: addDays(today, endDayOffset),
    sourceNote: SOURCE_NOTE,
    published: true,
    revision,
    updatedAt: now,
  }));
  await transaction.insert(events).values(rows);
}

/** Each counted like has its own row and visitor, as in production. */
async function insertLikes(transaction: Transaction, courseIds: string[]): Promise<void> {
  const counts = [
    ...Object.entries(SAMPLE_LIKE_COUNTS).map(([targetId, likeCount]) => ({
      targetType: 'spot' as const,
      targetId,
      likeCount,
    })),
    ...courseIds.map((targetId, index) => ({
      targetType: 'course' as const,
      targetId,
      likeCount: (courseIds.length - index) * LIKES_PER_COURSE_RANK,
    })),
  ];
  const visitorCount = Math.max(...counts.map(({ likeCount }) => likeCount));
  const visitors = await transaction
    .insert(users)
    .values(Array.from({ length: visitorCount }, (_, index) => ({ email: `sample-visitor-${index}@example.test` })))
    .returning({ userId: users.id });
  const likeRows = counts.flatMap(({ likeCount, ...target }) =>
    visitors.slice(0, likeCount).map((visitor) => ({ ...visitor, ...target })),
  );
  await transaction.insert(likes).values(likeRows);
  await transaction.insert(likeCounts).values(counts);
}

/** Adds the test logins and invented content, dated relative to now, to a freshly seeded database. */
export function insertSampleData(database: Database, now: Date): Promise<void> {
  return runContentTransaction(database, async (transaction, revision) => {
    const courseRows = await transaction.select({ id: courses.id }).from(courses).orderBy(courses.id);
    const courseIds = courseRows.map((course) => course.id);
    const localPickIds = courseIds.filter((_, index) => index % LOCAL_PICK_COURSE_INTERVAL === 0);

    await transaction.insert(users).values(TEST_LOGINS).onConflictDoNothing();
    await transaction.update(courses).set({ localPick: true, revision }).where(inArray(courses.id, localPickIds));
    await updateSpots(transaction, revision, getJapanDate(now));
    await insertEvents(transaction, revision, now);
    await insertLikes(transaction, courseIds);
  });
}
