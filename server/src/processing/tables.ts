import {integer, pgTable, uuid} from 'drizzle-orm/pg-core';
import {createTimestampColumn} from '../db/columns.ts';
import {documents} from '../documents/tables.ts';

/** One row per document that is queued or processing. */
export const processingTasks = pgTable('processing_tasks', {
  documentId: uuid()
    .primaryKey()
    .references(() => documents.id, {onDelete: 'cascade'}),
  attemptCount: integer().notNull().default(0),
  /** Identifies the attempt that may store its result. */
  leaseId: uuid(),
  leaseExpiresAt: createTimestampColumn().notNull().defaultNow(),
});
