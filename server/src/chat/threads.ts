import {and, desc, eq, gt, lt, sql} from 'drizzle-orm';
import {getOnlyRow, type Queryable, type Transaction} from '../db/database.ts';
import {publishEvent} from '../events/publishEvent.ts';
import {listWorkspaceAccesses} from '../memberships/access.ts';
import {memberships} from '../memberships/tables.ts';
import type {ChatMessage, UnreadChat} from './schemas.ts';
import {chatMessages, chatThreads, type ChatMessageRow, type ChatThreadRow} from './tables.ts';

// The functions of this module do no authorization.

export type ThreadOwner = Pick<ChatThreadRow, 'workspaceId' | 'userId'>;

export type NewMessage = Pick<
  ChatMessageRow,
  'idempotencyKey' | 'fromSupport' | 'authorId' | 'text' | 'image'
>;

export function serializeMessage(
  {workspaceId, userId}: ThreadOwner,
  {image, sentAt, ...message}: ChatMessageRow,
): ChatMessage {
  const imageKey = image?.key ?? null;
  return {
    ...message,
    workspaceId,
    userId,
    imageKey,
    imageSize: image,
    sentAt: sentAt.toISOString(),
  };
}

export async function findThread(
  queryable: Queryable,
  {workspaceId, userId}: ThreadOwner,
): Promise<ChatThreadRow | undefined> {
  const [thread] = await queryable
    .select()
    .from(chatThreads)
    .where(and(eq(chatThreads.userId, userId), eq(chatThreads.workspaceId, workspaceId)));
  return thread;
}

/** Creates the thread if necessary and locks its row until the transaction ends. */
export async function lockThread(
  transaction: Transaction,
  {workspaceId, userId}: ThreadOwner,
): Promise<ChatThreadRow> {
  return getOnlyRow(
    await transaction
      .insert(chatThreads)
      .values({workspaceId, userId})
      .onConflictDoUpdate({
        target: [chatThreads.userId, chatThreads.workspaceId],
        set: {lastSequenceNumber: chatThreads.lastSequenceNumber},
      })
      .returning(),
  );
}

export async function findMessageByKey(
  queryable: Queryable,
  threadId: string,
  idempotencyKey: string,
): Promise<ChatMessageRow | undefined> {
  const [message] = await queryable
    .select()
    .from(chatMessages)
    .where(
      and(eq(chatMessages.threadId, threadId), eq(chatMessages.idempotencyKey, idempotencyKey)),
    );
  return message;
}

export async function findMessage(
  queryable: Queryable,
  messageId: string,
): Promise<{message: ChatMessageRow; thread: ChatThreadRow} | undefined> {
  const [row] = await queryable
    .select({message: chatMessages, thread: chatThreads})
    .from(chatMessages)
    .innerJoin(chatThreads, eq(chatThreads.id, chatMessages.threadId))
    .where(eq(chatMessages.id, messageId));
  return row;
}

/** Returns the messages whose sequence number is below `cursor`, newest first. */
export function listMessages(
  queryable: Queryable,
  threadId: string,
  {cursor, limit}: {cursor?: number; limit: number},
): Promise<ChatMessageRow[]> {
  const cursorCondition = cursor ? lt(chatMessages.sequenceNumber, cursor) : undefined;
  return queryable
    .select()
    .from(chatMessages)
    .where(and(eq(chatMessages.threadId, threadId), cursorCondition))
    .orderBy(desc(chatMessages.sequenceNumber))
    .limit(limit);
}

/** Notifies the thread's user, unless their membership has ended. */
export async function publishThreadChange(
  queryable: Queryable,
  {workspaceId, userId}: ThreadOwner,
  messageId?: string,
): Promise<void> {
  const accesses = await listWorkspaceAccesses(queryable, workspaceId);
  const userIds = accesses.map(access => access.userId).filter(id => id === userId);
  await publishEvent(queryable, userIds, {type: 'chat.message', workspaceId, messageId});
}

/** Requires the lock of `lockThread`. A repeated `idempotencyKey` returns the first message. */
export async function appendMessage(
  transaction: Transaction,
  thread: ChatThreadRow,
  values: NewMessage,
  waitingSince: Date | null,
): Promise<ChatMessageRow> {
  const replayedMessage = await findMessageByKey(transaction, thread.id, values.idempotencyKey);
  if (replayedMessage) {
    return replayedMessage;
  }
  const sequenceNumber = thread.lastSequenceNumber + 1;
  const message = getOnlyRow(
    await transaction
      .insert(chatMessages)
      .values({...values, threadId: thread.id, sequenceNumber})
      .returning(),
  );
  await transaction
    .update(chatThreads)
    .set({lastSequenceNumber: sequenceNumber, lastMessageAt: message.sentAt, waitingSince})
    .where(eq(chatThreads.id, thread.id));
  await publishThreadChange(transaction, thread, message.id);
  return message;
}

/** Covers the workspaces in which the user is an active member. */
export async function listUnreadChats(queryable: Queryable, userId: string): Promise<UnreadChat[]> {
  const rows = await queryable
    .selectDistinctOn([chatThreads.id], {
      thread: chatThreads,
      message: chatMessages,
      unreadCount: sql`count(*) over (partition by ${chatThreads.id})`.mapWith(Number),
    })
    .from(chatThreads)
    .innerJoin(chatMessages, eq(chatMessages.threadId, chatThreads.id))
    .innerJoin(
      memberships,
      and(eq(memberships.workspaceId, chatThreads.workspaceId), eq(memberships.userId, userId)),
    )
    .where(
      and(
        eq(chatThreads.userId, userId),
        eq(memberships.status, 'active'),
        eq(chatMessages.fromSupport, true),
        gt(chatMessages.sequenceNumber, chatThreads.readSequenceNumber),
      ),
    )
    .orderBy(chatThreads.id, desc(chatMessages.sequenceNumber));
  return rows.map(({thread, message, unreadCount}) => ({
    workspaceId: thread.workspaceId,
    unreadCount,
    latestReply: serializeMessage(thread, message),
  }));
}
