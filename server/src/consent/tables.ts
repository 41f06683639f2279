import {pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {users} from '../auth/tables.ts';
import {createTimestampColumn} from '../db/columns.ts';

/** A visit to another service's consent page, from its start until the app redeems the result. */
export const consentFlows = pgTable('consent_flows', {
  id: uuid().primaryKey(),
  purpose: text().notNull(),
  provider: text().notNull(),
  /** Null for a sign-in. */
  userId: uuid().references(() => users.id, {onDelete: 'cascade'}),
  codeChallenge: text().notNull(),
  /** Null once the provider has called back. */
  stateHash: text().unique('consent_flows_state_hash_unique'),
  /** The hash of the single-use code that returns to the app. */
  codeHash: text(),
  encryptedData: text().notNull(),
  encryptedCallbackQuery: text(),
  expiresAt: createTimestampColumn().notNull(),
});
