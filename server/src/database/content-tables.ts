import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  customType,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import type { Course, OpeningRule, SpotNews } from '../catalog/schemas.ts';
import { createEmptyText, type LocalizedText } from '../common/localized-text.ts';
import { CITIES, COLLECTIONS, GENRES, ORIENTATIONS } from '../common/taxonomy.ts';
import { users } from './account-tables.ts';

export const cityEnum = pgEnum('city', CITIES);
export const genreEnum = pgEnum('genre', GENRES);
export const orientationEnum = pgEnum('orientation', ORIENTATIONS);
export const collectionEnum = pgEnum('collection', COLLECTIONS);

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });
const EMPTY_TEXT = createEmptyText();

/** One row. `revision` counts content transactions; `epoch` changes when a backup is restored. */
export const catalogState = pgTable(
  'catalog_state',
  {
    id: integer().primaryKey().default(1),
    epoch: uuid().notNull().defaultRandom(),
    revision: integer().notNull().default(0),
  },
  (table) => [check('catalog_state_single_row', sql`${table.id} = 1`)],
);

/** Content rows are never deleted, since devices learn of a removal from the row's new revision. */
const contentColumns = {
  id: text().primaryKey(),
  published: boolean().notNull().default(false),
  revision: integer().notNull(),
  retiredAt: timestamp({ withTimezone: true }),
  updatedAt: timestamp({ withTimezone: true }).notNull(),
};

/** News, photos and hours are columns, because a spot is edited, versioned and synced as one unit. */
export const spots = pgTable(
  'spots',
  {
    ...contentColumns,
    name: jsonb().$type<LocalizedText>().notNull(),
    nameKana: text().notNull().default(''),
    aliases: text().array().notNull().default([]),
    genre: genreEnum().notNull(),
    city: cityEnum().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    addressText: jsonb().$type<LocalizedText>().notNull().default(EMPTY_TEXT),
    sights: jsonb().$type<LocalizedText>().notNull().default(EMPTY_TEXT),
    access: jsonb().$type<LocalizedText>().notNull().default(EMPTY_TEXT),
    photos: text().array().notNull().default([]),
    photoCredits: text().array().notNull().default([]),
    openingHours: jsonb().$type<OpeningRule[]>().notNull().default([]),
    hoursNote: jsonb().$type<LocalizedText>().notNull().default(EMPTY_TEXT),
    feeText: jsonb().$type<LocalizedText>().notNull().default(EMPTY_TEXT),
    phone: text().notNull().default(''),
    website: text().notNull().default(''),
    news: jsonb().$type<Omit<SpotNews, 'spotId'>[]>().notNull().default([]),
    localPick: boolean().notNull().default(false),
  },
  (table) => [index('spots_sync_index').on(table.revision, table.id)],
);

export const courses = pgTable(
  'courses',
  {
    ...contentColumns,
    title: jsonb().$type<LocalizedText>().notNull(),
    description: jsonb().$type<LocalizedText>().notNull().default(EMPTY_TEXT),
    stopSpotIds: text().array().notNull(),
    distanceKm: doublePrecision().notNull(),
    durationMin: integer().notNull(),
    polyline: jsonb().$type<Course['polyline']>().notNull(),
    localPick: boolean().notNull().default(false),
  },
  (table) => [
    index('courses_sync_index').on(table.revision, table.id),
    check('courses_stop_count', sql`cardinality(${table.stopSpotIds}) between 2 and 15`),
  ],
);

export const events = pgTable(
  'events',
  {
    ...contentColumns,
    title: jsonb().$type<LocalizedText>().notNull(),
    startDate: date().notNull(),
    endDate: date().notNull(),
    city: cityEnum().notNull(),
    venueSpotId: text().references(() => spots.id),
    description: jsonb().$type<LocalizedText>().notNull().default(EMPTY_TEXT),
    sourceNote: jsonb().$type<LocalizedText>().notNull().default(EMPTY_TEXT),
  },
  (table) => [
    index('events_sync_index').on(table.revision, table.id),
    check('events_date_order', sql`${table.endDate} >= ${table.startDate}`),
  ],
);

export const frames = pgTable(
  'frames',
  {
    ...contentColumns,
    name: jsonb().$type<LocalizedText>().notNull(),
    overlayUrl: text().notNull(),
    orientation: orientationEnum().notNull(),
    mascot: boolean().notNull().default(false),
  },
  (table) => [index('frames_sync_index').on(table.revision, table.id)],
);

/** `id` is the SHA-256 of `detailData`, in hexadecimal. */
export const images = pgTable('images', {
  id: text().primaryKey(),
  contentType: text().notNull(),
  detailData: bytea().notNull(),
  listData: bytea().notNull(),
  createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
});

/** A snapshot of an item's editable fields after each change. `authorName` outlives the author's account. */
export const contentVersions = pgTable(
  'content_versions',
  {
    collection: collectionEnum().notNull(),
    itemId: text().notNull(),
    revision: integer().notNull(),
    action: text().notNull(),
    snapshot: jsonb().$type<Record<string, unknown>>().notNull(),
    authorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    authorName: text().notNull().default(''),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.collection, table.itemId, table.revision] }),
    index('content_versions_author_index').on(table.authorId),
  ],
);

export type ContentTable = typeof spots | typeof courses | typeof events | typeof frames;
export type SpotRow = typeof spots.$inferSelect;
export type CourseRow = typeof courses.$inferSelect;
export type EventRow = typeof events.$inferSelect;
export type FrameRow = typeof frames.$inferSelect;
