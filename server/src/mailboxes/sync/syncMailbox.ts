import {and, eq, isNull, lte, ne, notInArray, or, sql, type SQL} from 'drizzle-orm';
import type {ServerContext} from '../../context.ts';
import type {Queryable} from '../../db/database.ts';
import {getWorkspace} from '../../workspaces/service.ts';
import type {ImapSession} from '../imap/imapSession.ts';
import {MailboxError, RECONNECT_ERROR_CODES, requiresReconnect} from '../mailboxErrors.ts';
import {openMailboxSession} from '../mailboxLogin.ts';
import {updateMailbox, type MailboxChanges} from '../queries.ts';
import {mailboxes, type BackfillRange, type MailboxRow} from '../tables.ts';
import {deferMessage, retryDeferredMessages} from './deferredMessages.ts';
import {importMessage} from './importMessage.ts';
import type {MailboxRun} from './mailboxRun.ts';
import {scanFolders} from './scanFolders.ts';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;
/** Bounds the rescan after a UIDVALIDITY change or a reconnect. */
const FETCH_WINDOW_MS = 30 * DAY_MS;
const MAX_BACKOFF_MS = 60 * MINUTE_MS;
/** The number of consecutive failures that puts a mailbox into the error state. */
const ERROR_FAILURE_COUNT = 3;
const CLEARED_ERROR = {
  state: 'connected',
  errorCode: null,
  failureCount: 0,
  retryAt: null,
} as const;

/** Returns the mailboxes that have work to do now, or only the one with `mailboxId`. */
export function listDueMailboxes(queryable: Queryable, mailboxId?: string): Promise<MailboxRow[]> {
  const now = new Date();
  return queryable
    .select()
    .from(mailboxes)
    .where(
      and(
        mailboxId ? eq(mailboxes.id, mailboxId) : undefined,
        ne(mailboxes.state, 'disconnected'),
        or(isNull(mailboxes.errorCode), notInArray(mailboxes.errorCode, RECONNECT_ERROR_CODES)),
        or(isNull(mailboxes.retryAt), lte(mailboxes.retryAt, now)),
        or(lte(mailboxes.nextFetchAt, now), eq(mailboxes.backfillState, 'running')),
      ),
    );
}

/** Resolves to false when the run has been cancelled. */
async function saveChanges(run: MailboxRun, changes: MailboxChanges): Promise<boolean> {
  const {context, mailbox, isCurrent} = run;
  const updated = await updateMailbox(
    context.database,
    mailbox.id,
    {...CLEARED_ERROR, ...changes},
    isCurrent,
  );
  return updated !== null;
}

async function fetchNewMail(run: MailboxRun): Promise<void> {
  const {context, mailbox, session} = run;
  const startedAtMs = Date.now();
  const isComplete = await scanFolders({
    session,
    signal: run.signal,
    since: mailbox.fetchSince,
    cursors: mailbox.fetchCursors,
    handleMessage: message => importMessage(run, message),
    deferMessage: location => deferMessage(run, location),
    saveProgress: ({cursors}) => saveChanges(run, {fetchCursors: cursors}),
  });
  if (isComplete) {
    const nextFetchAt = new Date(
      startedAtMs + context.config.mailboxFetchIntervalMinutes * MINUTE_MS,
    );
    await saveChanges(run, {
      lastFetchAt: new Date(),
      // A fetch that the user requested during this run stays due.
      nextFetchAt: sql`case when ${eq(mailboxes.nextFetchAt, mailbox.nextFetchAt)} then ${nextFetchAt.toISOString()} else ${mailboxes.nextFetchAt} end`,
      fetchSince: new Date(Math.max(mailbox.fetchSince.getTime(), startedAtMs - FETCH_WINDOW_MS)),
    });
    await retryDeferredMessages(run);
  }
}

async function continueBackfill(run: MailboxRun, range: BackfillRange): Promise<void> {
  const {mailbox, session} = run;
  const offsetMs = range.utcOffsetMinutes * MINUTE_MS;
  const isComplete = await scanFolders({
    session,
    signal: run.signal,
    since: new Date(Date.parse(range.from) - offsetMs),
    before: new Date(Date.parse(range.to) - offsetMs + DAY_MS),
    cursors: mailbox.backfillCursors,
    handleMessage: message => importMessage(run, message),
    deferMessage: location => deferMessage(run, location),
    saveProgress: ({cursors, scannedCount, remainingCount}) =>
      saveChanges(run, {
        backfillCursors: cursors,
        backfillScannedCount: mailbox.backfillScannedCount + scannedCount,
        backfillTotalCount: mailbox.backfillScannedCount + scannedCount + remainingCount,
      }),
  });
  if (isComplete) {
    await saveChanges(run, {backfillState: 'done'});
  }
}

function matchConnection(mailbox: MailboxRow): SQL {
  return eq(mailboxes.connectionId, mailbox.connectionId);
}

async function runScans(
  context: ServerContext,
  mailbox: MailboxRow,
  session: ImapSession,
  signal: AbortSignal,
): Promise<void> {
  const {baseCurrency} = await getWorkspace(context.database, mailbox.workspaceId);
  const run = {context, mailbox, session, signal, baseCurrency};
  if (mailbox.nextFetchAt <= new Date()) {
    await fetchNewMail({...run, isBackfill: false, isCurrent: matchConnection(mailbox)});
  }
  if (mailbox.backfillState === 'running' && mailbox.backfillRange) {
    const isCurrent = and(
      matchConnection(mailbox),
      eq(mailboxes.backfillId, mailbox.backfillId),
      eq(mailboxes.backfillState, 'running'),
    );
    await continueBackfill({...run, isBackfill: true, isCurrent}, mailbox.backfillRange);
  }
}

/** Schedules a retry with exponential backoff, unless only a reconnect can help. */
async function recordFailure(
  {database}: ServerContext,
  mailbox: MailboxRow,
  error: Pick<MailboxError, 'code' | 'retryAfterMs'>,
): Promise<void> {
  const errorCode = error.code;
  const failureCount = sql`${mailboxes.failureCount} + 1`;
  const backoffMs = Math.min(2 ** mailbox.failureCount * MINUTE_MS, MAX_BACKOFF_MS);
  const changes: MailboxChanges = requiresReconnect(errorCode)
    ? {
        state: 'error',
        retryAt: null,
        backfillState: sql`case when ${mailboxes.backfillState} = 'running' then 'failed' else ${mailboxes.backfillState} end`,
      }
    : {
        state: sql`case when ${failureCount} >= ${ERROR_FAILURE_COUNT} then 'error' else 'connected' end`,
        retryAt: new Date(
          Date.now() + Math.max(backoffMs, Math.min(error.retryAfterMs ?? 0, DAY_MS)),
        ),
      };
  await updateMailbox(
    database,
    mailbox.id,
    {...changes, errorCode, failureCount},
    matchConnection(mailbox),
  );
}

/** Fetches new mail if that is due, then continues the backfill. The caller holds the lock. */
export async function syncMailbox(
  context: ServerContext,
  mailboxId: string,
  signal: AbortSignal,
): Promise<void> {
  const [mailbox] = await listDueMailboxes(context.database, mailboxId);
  if (!mailbox) {
    return;
  }
  try {
    const session = await openMailboxSession(context, mailbox);
    signal.addEventListener('abort', session.close);
    await runScans(context, mailbox, session, signal).finally(session.close);
  } catch (error) {
    if (signal.aborted) {
      return;
    }
    if (error instanceof MailboxError) {
      context.logger.warn({mailboxId}, error.message);
      await recordFailure(context, mailbox, error);
    } else {
      context.logger.error({err: error, mailboxId}, 'Mailbox run failed');
      await recordFailure(context, mailbox, {code: 'internal_error', retryAfterMs: null});
    }
  }
}
