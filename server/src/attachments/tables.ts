import {integer, pgTable, text, unique, uuid} from 'drizzle-orm/pg-core';
import {createTimestampColumn} from '../db/columns.ts';
import type {Attachment} from '../documents/schemas.ts';
import {documents} from '../documents/tables.ts';

export const attachments = pgTable(
  'attachments',
  {
    id: uuid().primaryKey(),
    documentId: uuid()
      .notNull()
      .references(() => documents.id, {onDelete: 'cascade'}),
    idempotencyKey: text().notNull(),
    /** Relative to the document's media directory. */
    storageKey: text().notNull(),
    fileName: text().notNull(),
    mime: text().notNull(),
    sizeBytes: integer().notNull(),
    createdAt: createTimestampColumn().notNull().defaultNow(),
  },
  table => [unique('attachments_key_unique').on(table.documentId, table.idempotencyKey)],
);

export type AttachmentRow = typeof attachments.$inferSelect;

export function serializeAttachment(attachment: AttachmentRow): Attachment {
  const {id, documentId, fileName, mime, sizeBytes, createdAt} = attachment;
  return {id, documentId, fileName, mime, sizeBytes, createdAt: createdAt.toISOString()};
}
