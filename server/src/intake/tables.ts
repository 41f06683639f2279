import {index, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {users} from '../auth/tables.ts';
import {createTimestampColumn} from '../db/columns.ts';
import {workspaces} from '../workspaces/tables.ts';

export const intakeTokens = pgTable(
  'intake_tokens',
  {
    id: uuid().primaryKey().defaultRandom(),
    workspaceId: uuid()
      .notNull()
      .references(() => workspaces.id, {onDelete: 'cascade'}),
    creatorId: uuid()
      .notNull()
      .references(() => users.id, {onDelete: 'cascade'}),
    name: text().notNull(),
    tokenHash: text().notNull().unique('intake_tokens_token_hash_unique'),
    createdAt: createTimestampColumn().notNull().defaultNow(),
    lastUsedAt: createTimestampColumn(),
  },
  table => [index('intake_tokens_workspace_id_index').on(table.workspaceId)],
);

export type IntakeTokenRow = typeof intakeTokens.$inferSelect;
