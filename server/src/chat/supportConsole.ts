import {and, desc, eq, gt, isNotNull, isNull, type SQL} from 'drizzle-orm';
import {users, type UserRow} from '../auth/tables.ts';
import type {Config} from '../config.ts';
import {runInTransaction, type Database, type Queryable, type Transaction} from '../db/database.ts';
import {createNotFoundError} from '../http/problems.ts';
import {memberships} from '../memberships/tables.ts';
import {workspaces} from '../workspaces/tables.ts';
import {chatMessages, chatThreads, type ChatMessageRow, type ChatThreadRow} from './tables.ts';
import {appendMessage, lockThread} from './threads.ts';

// Callers authorize with `isSupportStaff`.

export const THREAD_PAGE_SIZE = 50;

export type ThreadState = 'waiting' | 'answered';

export interface ThreadSummary {
  thread: ChatThreadRow;
  user: Pick<UserRow, 'displayName' | 'email'>;
  workspaceName: string;
  membership: Pick<typeof memberships.$inferSelect, 'role' | 'status'> | null;
  lastMessage: ChatMessageRow;
}

export interface Reply {
  authorId: string;
  idempotencyKey: string;
  text: string;
}

export function isSupportStaff(config: Config, user: UserRow): boolean {
  return config.supportEmails.includes(user.email);
}

function selectSummaries(
  queryable: Queryable,
  condition: SQL,
  offset = 0,
): Promise<ThreadSummary[]> {
  return queryable
    .select({
      thread: chatThreads,
      user: {displayName: users.displayName, email: users.email},
      workspaceName: workspaces.name,
      membership: {role: memberships.role, status: memberships.status},
      lastMessage: chatMessages,
    })
    .from(chatThreads)
    .innerJoin(users, eq(users.id, chatThreads.userId))
    .innerJoin(workspaces, eq(workspaces.id, chatThreads.workspaceId))
    .innerJoin(
      chatMessages,
      and(
        eq(chatMessages.threadId, chatThreads.id),
        eq(chatMessages.sequenceNumber, chatThreads.lastSequenceNumber),
      ),
    )
    .leftJoin(
      memberships,
      and(eq(memberships.userId, users.id), eq(memberships.workspaceId, workspaces.id)),
    )
    .where(condition)
    .orderBy(chatThreads.waitingSince, desc(chatThreads.lastMessageAt), chatThreads.id)
    .limit(THREAD_PAGE_SIZE + 1)
    .offset(offset);
}

/** Waiting threads are ordered by longest wait, answered ones by latest message. */
export async function listThreads(
  queryable: Queryable,
  state: ThreadState,
  pageIndex: number,
): Promise<{items: ThreadSummary[]; hasMore: boolean}> {
  const condition = (state === 'waiting' ? isNotNull : isNull)(chatThreads.waitingSince);
  const rows = await selectSummaries(queryable, condition, pageIndex * THREAD_PAGE_SIZE);
  return {items: rows.slice(0, THREAD_PAGE_SIZE), hasMore: rows.length > THREAD_PAGE_SIZE};
}

export function countWaitingThreads(queryable: Queryable): Promise<number> {
  return queryable.$count(chatThreads, isNotNull(chatThreads.waitingSince));
}

export async function getThreadSummary(
  queryable: Queryable,
  threadId: string,
): Promise<ThreadSummary> {
  const [summary] = await selectSummaries(queryable, eq(chatThreads.id, threadId));
  if (!summary) {
    throw createNotFoundError();
  }
  return summary;
}

/** Returns the time of the first user message after `seenSequenceNumber`, if one is unanswered. */
async function getRemainingWait(
  transaction: Transaction,
  thread: ChatThreadRow,
  seenSequenceNumber: number,
): Promise<Date | null> {
  const [unseenMessage] = await transaction
    .select()
    .from(chatMessages)
    .where(
      and(
        eq(chatMessages.threadId, thread.id),
        eq(chatMessages.fromSupport, false),
        gt(chatMessages.sequenceNumber, seenSequenceNumber),
      ),
    )
    .orderBy(chatMessages.sequenceNumber)
    .limit(1);
  return thread.waitingSince && (unseenMessage?.sentAt ?? null);
}

/**
 * Marks the messages up to `seenSequenceNumber` as answered, with or without a `reply`. The thread
 * keeps waiting when the user has written since.
 */
export function answerThread(
  database: Database,
  threadId: string,
  seenSequenceNumber: number,
  reply: Reply | null,
): Promise<void> {
  return runInTransaction(database, async transaction => {
    const summary = await getThreadSummary(transaction, threadId);
    const thread = await lockThread(transaction, summary.thread);
    const waitingSince = await getRemainingWait(transaction, thread, seenSequenceNumber);
    if (reply) {
      await appendMessage(
        transaction,
        thread,
        {...reply, fromSupport: true, image: null},
        waitingSince,
      );
    } else {
      await transaction.update(chatThreads).set({waitingSince}).where(eq(chatThreads.id, threadId));
    }
  });
}
