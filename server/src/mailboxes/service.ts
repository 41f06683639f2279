import {randomUUID} from 'node:crypto';
import {and, eq, inArray, ne, sql, type SQL} from 'drizzle-orm';
import type {ServerContext} from '../context.ts';
import {runInTransaction, type Transaction} from '../db/database.ts';
import {validateBackfillRange} from '../domain/backfillRange.ts';
import {getCalendarDate} from '../domain/calendarDate.ts';
import {createValidationError, ProblemError} from '../http/problems.ts';
import {enqueueMailboxSync} from './jobs.ts';
import {requiresReconnect} from './mailboxErrors.ts';
import {deleteSkippedInvoices, updateMailbox, type MailboxChanges} from './queries.ts';
import {deferredMessages, mailboxes, type BackfillRange, type MailboxRow} from './tables.ts';

const RANGE_ERROR_MESSAGES = {
  too_early: 'Must be at most 24 months ago',
  after_end: 'Must not be after to',
  in_future: 'Must not be in the future',
};

function createNotConnectedError(): ProblemError {
  return new ProblemError('mailbox_not_connected', 'The mailbox must be reconnected first.');
}

/** Applies `changes` and starts a run. Returns null when the row does not meet `condition`. */
function updateAndSync(
  context: ServerContext,
  id: string,
  changes: MailboxChanges,
  condition: SQL | undefined,
): Promise<MailboxRow | null> {
  return runInTransaction(context.database, async transaction => {
    const mailbox = await updateMailbox(transaction, id, changes, condition);
    if (mailbox) {
      await enqueueMailboxSync(context, transaction, id);
    }
    return mailbox;
  });
}

/** Fetches at once, unless the provider has asked for a pause. */
export async function requestFetch(
  context: ServerContext,
  mailbox: MailboxRow,
): Promise<MailboxRow> {
  const changes = {
    nextFetchAt: new Date(),
    ...(mailbox.errorCode !== 'rate_limited' && {retryAt: null}),
  };
  const updated = requiresReconnect(mailbox.errorCode)
    ? null
    : await updateAndSync(context, mailbox.id, changes, ne(mailboxes.state, 'disconnected'));
  if (!updated) {
    throw createNotConnectedError();
  }
  return updated;
}

export async function startBackfill(
  context: ServerContext,
  mailbox: MailboxRow,
  range: BackfillRange,
): Promise<MailboxRow> {
  const error = validateBackfillRange(range, getCalendarDate(new Date(), range.utcOffsetMinutes));
  if (error) {
    throw createValidationError([{...error, message: RANGE_ERROR_MESSAGES[error.code]}]);
  }
  if (mailbox.state !== 'connected') {
    throw createNotConnectedError();
  }
  const updated = await updateAndSync(
    context,
    mailbox.id,
    {
      backfillId: randomUUID(),
      backfillState: 'running',
      backfillRange: range,
      backfillCursors: [],
      backfillScannedCount: 0,
      backfillTotalCount: null,
      backfillFoundCount: 0,
    },
    and(eq(mailboxes.state, 'connected'), ne(mailboxes.backfillState, 'running')),
  );
  if (!updated) {
    throw new ProblemError('backfill_running', 'The mailbox already has a running backfill.');
  }
  return updated;
}

/** The documents found so far stay. A run stops before its next message. */
export async function cancelBackfill(
  {database}: ServerContext,
  mailbox: MailboxRow,
): Promise<MailboxRow> {
  const isUnfinished = inArray(mailboxes.backfillState, ['running', 'failed']);
  return (
    (await updateMailbox(database, mailbox.id, {backfillState: 'idle'}, isUnfinished)) ?? mailbox
  );
}

/** Deletes the credentials, the skipped list and the pending retries. The documents stay. */
async function deleteConnection(transaction: Transaction, mailboxId: string): Promise<void> {
  await updateMailbox(transaction, mailboxId, {
    state: 'disconnected',
    encryptedCredentials: null,
    connectorId: null,
    connectionId: randomUUID(),
    errorCode: null,
    retryAt: null,
    backfillState: sql`case when ${mailboxes.backfillState} = 'done' then 'done' else 'idle' end`,
  });
  await deleteSkippedInvoices(transaction, mailboxId);
  await transaction.delete(deferredMessages).where(eq(deferredMessages.mailboxId, mailboxId));
}

export function disconnectMailbox({database}: ServerContext, mailbox: MailboxRow): Promise<void> {
  return runInTransaction(database, transaction => deleteConnection(transaction, mailbox.id));
}

export async function archiveMailbox(
  {database}: ServerContext,
  mailbox: MailboxRow,
): Promise<void> {
  const isDisconnected = eq(mailboxes.state, 'disconnected');
  if (!(await updateMailbox(database, mailbox.id, {isArchived: true}, isDisconnected))) {
    throw new ProblemError('conflict', "A mailbox can be archived only in state 'disconnected'.");
  }
}

/** Covers every workspace, including those that the user has left. */
export async function disconnectUserMailboxes(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const rows = await transaction.select().from(mailboxes).where(eq(mailboxes.connectorId, userId));
  for (const {id} of rows) {
    await deleteConnection(transaction, id);
  }
}
