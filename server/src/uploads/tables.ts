import {pgTable, primaryKey, text, uuid} from 'drizzle-orm/pg-core';
import {workspaces} from '../workspaces/tables.ts';

/** A key outlives its document, so that a late replay does not restore a deleted one. */
export const uploadKeys = pgTable(
  'upload_keys',
  {
    workspaceId: uuid()
      .notNull()
      .references(() => workspaces.id, {onDelete: 'cascade'}),
    /** Covers the uploader and the idempotency key. */
    keyHash: text().notNull(),
    documentId: uuid().notNull(),
  },
  table => [primaryKey({columns: [table.workspaceId, table.keyHash]})],
);
