import {and, desc, eq, type SQL} from 'drizzle-orm';
import type {PgUpdateSetSource} from 'drizzle-orm/pg-core';
import type {Queryable} from '../db/database.ts';
import {documents} from '../documents/tables.ts';
import {publishWorkspaceEvent} from '../events/publishEvent.ts';
import {createNotFoundError} from '../http/problems.ts';
import {requireWorkspaceAccess} from '../memberships/access.ts';
import type {Mailbox, MailboxDetail} from './schemas.ts';
import {mailboxes, skippedInvoices, type MailboxRow} from './tables.ts';

const MAX_LISTED_SKIP_COUNT = 100;

export type MailboxChanges = PgUpdateSetSource<typeof mailboxes>;

export async function findMailbox(queryable: Queryable, id: string): Promise<MailboxRow | null> {
  const [mailbox] = await queryable.select().from(mailboxes).where(eq(mailboxes.id, id));
  return mailbox ?? null;
}

/** Returns the mailbox if the user may manage the mailboxes of its workspace. */
export async function requireMailbox(
  queryable: Queryable,
  userId: string,
  id: string,
): Promise<MailboxRow> {
  const mailbox = await findMailbox(queryable, id);
  if (!mailbox) {
    throw createNotFoundError();
  }
  await requireWorkspaceAccess(queryable, userId, mailbox.workspaceId, 'manageMailboxes');
  return mailbox;
}

export function listMailboxes(queryable: Queryable, workspaceId: string): Promise<MailboxRow[]> {
  return queryable
    .select()
    .from(mailboxes)
    .where(eq(mailboxes.workspaceId, workspaceId))
    .orderBy(mailboxes.createdAt);
}

export function publishMailboxChange(queryable: Queryable, mailbox: MailboxRow): Promise<void> {
  const {id: mailboxId, workspaceId} = mailbox;
  return publishWorkspaceEvent(queryable, 'manageMailboxes', {
    type: 'mailbox.changed',
    workspaceId,
    mailboxId,
  });
}

/** Applies `changes` and tells the app. Returns null when the row does not meet `condition`. */
export async function updateMailbox(
  queryable: Queryable,
  id: string,
  changes: MailboxChanges,
  condition?: SQL,
): Promise<MailboxRow | null> {
  const [mailbox] = await queryable
    .update(mailboxes)
    .set(changes)
    .where(and(eq(mailboxes.id, id), condition))
    .returning();
  if (mailbox) {
    await publishMailboxChange(queryable, mailbox);
  }
  return mailbox ?? null;
}

export async function deleteSkippedInvoices(
  queryable: Queryable,
  mailboxId: string,
): Promise<void> {
  await queryable.delete(skippedInvoices).where(eq(skippedInvoices.mailboxId, mailboxId));
}

export function serializeMailbox(mailbox: MailboxRow): Mailbox {
  const {id, workspaceId, provider, address, state, isArchived, errorCode, imapAccount} = mailbox;
  return {
    id,
    workspaceId,
    provider,
    address,
    state,
    isArchived,
    errorCode,
    imapAccount,
    retryAt: mailbox.retryAt?.toISOString() ?? null,
    lastFetchAt: mailbox.lastFetchAt?.toISOString() ?? null,
    isFetchPending:
      state !== 'disconnected' && mailbox.failureCount === 0 && mailbox.nextFetchAt <= new Date(),
    backfill: {
      from: mailbox.backfillRange?.from ?? null,
      to: mailbox.backfillRange?.to ?? null,
      state: mailbox.backfillState,
      found: mailbox.backfillFoundCount,
      scannedCount: mailbox.backfillScannedCount,
      totalCount: mailbox.backfillTotalCount,
    },
  };
}

/** Counts all documents of the mailbox, since a role that manages mailboxes sees every document. */
export async function getMailboxDetail(
  queryable: Queryable,
  mailbox: MailboxRow,
): Promise<MailboxDetail> {
  const matchesMailbox = eq(skippedInvoices.mailboxId, mailbox.id);
  const skipped = await queryable
    .select()
    .from(skippedInvoices)
    .where(matchesMailbox)
    .orderBy(desc(skippedInvoices.receivedAt))
    .limit(MAX_LISTED_SKIP_COUNT);
  return {
    ...serializeMailbox(mailbox),
    documentCount: await queryable.$count(
      documents,
      and(eq(documents.workspaceId, mailbox.workspaceId), eq(documents.mailboxId, mailbox.id)),
    ),
    skippedInvoiceCount: await queryable.$count(skippedInvoices, matchesMailbox),
    skippedInvoices: skipped.map(row => ({...row, receivedAt: row.receivedAt.toISOString()})),
  };
}
