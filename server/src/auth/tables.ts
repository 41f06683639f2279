import {index, integer, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {createTimestampColumn} from '../db/columns.ts';

export const AUTH_PROVIDERS = ['google', 'microsoft', 'apple', 'email'] as const;

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  /** Verified and in lower case. */
  email: text().notNull().unique(),
  displayName: text().notNull(),
  authProvider: text({enum: AUTH_PROVIDERS}).notNull(),
  createdAt: createTimestampColumn().notNull().defaultNow(),
});

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, {onDelete: 'cascade'}),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    createdAt: createTimestampColumn().notNull().defaultNow(),
    expiresAt: createTimestampColumn().notNull(),
  },
  table => [index('sessions_user_id_index').on(table.userId)],
);

/** The latest code of each address. */
export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  failedAttemptCount: integer().notNull().default(0),
  expiresAt: createTimestampColumn().notNull(),
});

export type UserRow = typeof users.$inferSelect;
