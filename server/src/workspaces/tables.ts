import {pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {createTimestampColumn} from '../db/columns.ts';

export const workspaces = pgTable('workspaces', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  baseCurrency: text().notNull(),
  createdAt: createTimestampColumn().notNull().defaultNow(),
});

export type WorkspaceRow = typeof workspaces.$inferSelect;
