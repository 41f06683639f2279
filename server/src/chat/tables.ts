import {boolean, index, integer, jsonb, pgTable, text, unique, uuid} from 'drizzle-orm/pg-core';
import {users} from '../auth/tables.ts';
import {createTimestampColumn} from '../db/columns.ts';
import {workspaces} from '../workspaces/tables.ts';

export interface ChatImage {
  /** A media storage key. */
  key: string;
  width: number;
  height: number;
}

/** One thread per user and workspace. */
export const chatThreads = pgTable(
  'chat_threads',
  {
    id: uuid().primaryKey().defaultRandom(),
    workspaceId: uuid()
      .notNull()
      .references(() => workspaces.id, {onDelete: 'cascade'}),
    userId: uuid()
      .notNull()
      .references(() => users.id, {onDelete: 'cascade'}),
    lastSequenceNumber: integer().notNull().default(0),
    /** The last message that the user has seen. */
    readSequenceNumber: integer().notNull().default(0),
    lastMessageAt: createTimestampColumn().notNull().defaultNow(),
    /** The time of the first unanswered message. Null when none is unanswered. */
    waitingSince: createTimestampColumn(),
  },
  table => [
    unique('chat_threads_user_workspace_unique').on(table.userId, table.workspaceId),
    index('chat_threads_waiting_index').on(table.waitingSince, table.lastMessageAt),
  ],
);

export const chatMessages = pgTable(
  'chat_messages',
  {
    id: uuid().primaryKey().defaultRandom(),
    threadId: uuid()
      .notNull()
      .references(() => chatThreads.id, {onDelete: 'cascade'}),
    /** Starts at 1 in each thread, has no gaps and commits in order. */
    sequenceNumber: integer().notNull(),
    idempotencyKey: text().notNull(),
    fromSupport: boolean().notNull(),
    authorId: uuid().references(() => users.id, {onDelete: 'set null'}),
    text: text().notNull(),
    image: jsonb().$type<ChatImage>(),
    sentAt: createTimestampColumn().notNull().defaultNow(),
  },
  table => [
    unique('chat_messages_sequence_unique').on(table.threadId, table.sequenceNumber),
    unique('chat_messages_key_unique').on(table.threadId, table.idempotencyKey),
  ],
);

export type ChatThreadRow = typeof chatThreads.$inferSelect;
export type ChatMessageRow = typeof chatMessages.$inferSelect;
