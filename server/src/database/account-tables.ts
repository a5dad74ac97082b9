import { bigint, boolean, index, integer, pgEnum, pgTable, text, timestamp, uuid, varchar } from 'drizzle-orm/pg-core';
import { LANGUAGES, ROLES } from '../common/taxonomy.ts';

export const languageEnum = pgEnum('language', LANGUAGES);
export const roleEnum = pgEnum('role', ROLES);

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  displayName: text().notNull().default(''),
  uiLanguage: languageEnum().notNull().default('ja'),
  socialLinked: boolean().notNull().default(false),
  role: roleEnum().notNull().default('visitor'),
  createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
});

export const ownerColumns = {
  userId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
};

/** The latest code of each address; a new request replaces it. */
export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  language: languageEnum().notNull(),
  remainingAttemptCount: integer().notNull(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
});

export const authTokens = pgTable(
  'auth_tokens',
  {
    tokenHash: text().primaryKey(),
    ...ownerColumns,
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index('auth_tokens_user_index').on(table.userId)],
);

/** The columns and their order are those of rate-limiter-flexible's PostgreSQL store. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});

export type UserRow = typeof users.$inferSelect;
