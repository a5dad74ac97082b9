import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { issueToken } from '../../src/auth/tokens.ts';
import { runContentTransaction } from '../../src/catalog/content-transaction.ts';
import type { LocalizedText } from '../../src/common/localized-text.ts';
import { getFirstRow, type Database } from '../../src/database/client.ts';
import {
  courses,
  events,
  frames,
  spots,
  users,
  type CourseRow,
  type EventRow,
  type FrameRow,
  type SpotRow,
  type UserRow,
} from '../../src/database/schema.ts';

export function createText(ja: string, translations: Partial<LocalizedText> = {}): LocalizedText {
  return { ja, en: '', zh: '', ko: '', ...translations };
}

function createContentFields(revision: number) {
  return { id: randomUUID(), published: true, revision, updatedAt: new Date() };
}

/** Returns a new user, a visitor by default, with a valid `token`. */
export async function insertUser(database: Database, overrides: Partial<UserRow> = {}) {
  const values = { email: `${randomUUID()}@example.test`, ...overrides };
  const user = getFirstRow(await database.insert(users).values(values).returning());
  return { ...user, token: await issueToken(database, user.id, new Date()) };
}

/** Inserts one published spot for each element of overridesList, all under one revision. */
export function insertSpots(database: Database, overridesList: Partial<SpotRow>[]) {
  const defaults = { name: createText('松江城'), genre: 'sight', city: 'matsue', lat: 35.4752, lng: 133.0506 } as const;
  return runContentTransaction(database, (transaction, revision) => {
    const values = overridesList.map((overrides) => ({ ...createContentFields(revision), ...defaults, ...overrides }));
    return transaction.insert(spots).values(values).returning();
  });
}

export function insertSpot(database: Database, overrides: Partial<SpotRow> = {}) {
  return insertSpots(database, [overrides]).then(getFirstRow);
}

export async function updateSpot(database: Database, id: string, changes: Partial<SpotRow>) {
  await runContentTransaction(database, (transaction, revision) =>
    transaction
      .update(spots)
      .set({ ...changes, revision })
      .where(eq(spots.id, id)),
  );
}

export function insertCourse(database: Database, overrides: Partial<CourseRow> = {}) {
  const defaults = {
    title: createText('城下町散歩'),
    stopSpotIds: ['first-stop', 'second-stop'],
    distanceKm: 1.2,
    durationMin: 40,
    polyline: [],
  };
  return runContentTransaction(database, (transaction, revision) => {
    const values = { ...createContentFields(revision), ...defaults, ...overrides };
    return transaction.insert(courses).values(values).returning().then(getFirstRow);
  });
}

export function insertEvent(database: Database, overrides: Partial<EventRow> = {}) {
  const defaults = {
    title: createText('水郷祭'),
    startDate: '2027-08-01',
    endDate: '2027-08-02',
    city: 'matsue',
  } as const;
  return runContentTransaction(database, (transaction, revision) => {
    const values = { ...createContentFields(revision), ...defaults, ...overrides };
    return transaction.insert(events).values(values).returning().then(getFirstRow);
  });
}

export function insertFrame(database: Database, overrides: Partial<FrameRow> = {}) {
  const defaults = { name: createText('雲'), overlayUrl: `/media/${'0'.repeat(64)}`, orientation: 'portrait' } as const;
  return runContentTransaction(database, (transaction, revision) => {
    const values = { ...createContentFields(revision), ...defaults, ...overrides };
    return transaction.insert(frames).values(values).returning().then(getFirstRow);
  });
}
