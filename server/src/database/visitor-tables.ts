import { doublePrecision, integer, pgEnum, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { LIKE_TARGET_TYPES } from '../common/taxonomy.ts';
import { ownerColumns } from './account-tables.ts';
import { spots } from './content-tables.ts';

export const likeTargetTypeEnum = pgEnum('like_target_type', LIKE_TARGET_TYPES);

export const favorites = pgTable(
  'favorites',
  {
    ...ownerColumns,
    spotId: text()
      .notNull()
      .references(() => spots.id),
    addedAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.spotId] })],
);

/** Clients generate `id`, so it is unique only within one user's records. */
export const savedLocations = pgTable(
  'saved_locations',
  {
    ...ownerColumns,
    id: uuid().notNull(),
    label: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);

export const likes = pgTable(
  'likes',
  {
    ...ownerColumns,
    targetType: likeTargetTypeEnum().notNull(),
    targetId: text().notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.targetType, table.targetId] })],
);

/** Separate from the content tables, so that a like never waits for an editor's transaction. */
export const likeCounts = pgTable(
  'like_counts',
  {
    targetType: likeTargetTypeEnum().notNull(),
    targetId: text().notNull(),
    likeCount: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.targetType, table.targetId] })],
);
