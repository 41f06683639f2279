import type {FolderStatus, ImapSession, MessageSummary} from '../imap/imapSession.ts';
import {MailboxError} from '../mailboxErrors.ts';
import type {FolderCursor} from '../tables.ts';

const BATCH_SIZE = 100;
/** A long scan is split into runs, so that other mailboxes and new mail get their turn. */
const RUN_DURATION_MS = 30_000;
const CHECKPOINT_INTERVAL_MS = 1000;
/** After this many failures a message is not downloaded, and after one more not even described. */
const MAX_MESSAGE_FAILURE_COUNT = 3;

export interface ScannedMessage extends MessageSummary {
  /** True when handling the message has repeatedly broken off the scan. */
  isUnreadable: boolean;
}

export interface MessageLocation {
  path: string;
  uidValidity: string;
  uid: number;
}

export interface ScanProgress {
  cursors: FolderCursor[];
  /** Messages passed in this scan. */
  scannedCount: number;
  remainingCount: number;
}

export interface ScanRequest {
  session: ImapSession;
  signal: AbortSignal;
  since: Date;
  before?: Date;
  cursors: FolderCursor[];
  /** Resolves to false when the message needs another attempt. */
  handleMessage(message: ScannedMessage): Promise<boolean>;
  /** Takes each message that the cursor passes although it has not been handled. */
  deferMessage(location: MessageLocation): Promise<void>;
  /** Stores the progress. Resolves to false when the scan must stop. */
  saveProgress(progress: ScanProgress): Promise<boolean>;
}

interface FolderPlan extends FolderStatus {
  cursor: FolderCursor;
  uids: number[];
}

/** A folder without a cursor, or with a new UIDVALIDITY, is searched from its start. */
async function planScan({session, since, before, cursors}: ScanRequest): Promise<FolderPlan[]> {
  const plans: FolderPlan[] = [];
  for (const path of await session.listFolderPaths()) {
    const status = await session.openFolder(path);
    if (status) {
      const {uidValidity} = status;
      const cursor = {
        path,
        uidValidity,
        lastUid: 0,
        ...cursors.find(stored => stored.path === path && stored.uidValidity === uidValidity),
      };
      const {lastUid} = cursor;
      const isUpToDate = status.highestUid !== null && status.highestUid <= lastUid;
      const uids = isUpToDate ? [] : await session.searchUids({afterUid: lastUid, since, before});
      plans.push({...status, cursor, uids});
    } else if (path === 'INBOX') {
      throw new MailboxError('unavailable', 'the server refused to open INBOX');
    }
  }
  return plans;
}

/** Throttling and faults of this machine, such as a full disk, would fail any message. */
function mayBeCausedByMessage(error: unknown): boolean {
  return error instanceof MailboxError
    ? error.code !== 'rate_limited'
    : !(error instanceof Error && 'syscall' in error);
}

function getFailureCount({failure}: FolderCursor, uid: number | undefined): number {
  return failure && failure.uid === uid ? failure.count : 0;
}

/**
 * Passes each message received in `[since, before)` after the cursors to `handleMessage`, holding
 * one batch of summaries at a time. Resolves to true when no message is left.
 */
export async function scanFolders(request: ScanRequest): Promise<boolean> {
  const {session, since, before, handleMessage} = request;
  const plans = await planScan(request);
  const totalCount = plans.reduce((sum, plan) => sum + plan.uids.length, 0);
  const deadlineMs = Date.now() + RUN_DURATION_MS;
  let scannedCount = 0;
  let savedAtMs = 0;

  function saveProgress(): Promise<boolean> {
    savedAtMs = Date.now();
    const cursors = plans.map(plan => plan.cursor);
    return request.saveProgress({cursors, scannedCount, remainingCount: totalCount - scannedCount});
  }

  function isInRange({receivedAt}: MessageSummary): boolean {
    return receivedAt >= since && (!before || receivedAt < before);
  }

  async function scanBatch(cursor: FolderCursor, uids: number[]): Promise<boolean> {
    const failureCount = getFailureCount(cursor, uids[0]);
    const messages =
      failureCount > MAX_MESSAGE_FAILURE_COUNT ? [] : await session.fetchSummaries(uids);
    for (const uid of uids) {
      const message = messages.find(summary => summary.uid === uid);
      const isUnreadable = failureCount >= MAX_MESSAGE_FAILURE_COUNT;
      if (!message || (isInRange(message) && !(await handleMessage({...message, isUnreadable})))) {
        await request.deferMessage({path: cursor.path, uidValidity: cursor.uidValidity, uid});
      }
      cursor.lastUid = uid;
      scannedCount += 1;
      const isCheckpoint = Date.now() - savedAtMs >= CHECKPOINT_INTERVAL_MS;
      if (isCheckpoint && (!(await saveProgress()) || Date.now() > deadlineMs)) {
        return false;
      }
    }
    return true;
  }

  async function scanFolder({cursor, uids}: FolderPlan): Promise<boolean> {
    // Some servers close the connection at a damaged message. After a failure, the messages of
    // that batch are requested one by one, which isolates it.
    const isolatedCount = cursor.failure ? BATCH_SIZE : 0;
    try {
      for (let index = 0; index < uids.length;) {
        const batch = uids.slice(index, index + (index < isolatedCount ? 1 : BATCH_SIZE));
        if (!(await scanBatch(cursor, batch))) {
          return false;
        }
        index += batch.length;
      }
      return true;
    } catch (error) {
      const uid = uids.find(candidate => candidate > cursor.lastUid);
      if (uid !== undefined && !request.signal.aborted && mayBeCausedByMessage(error)) {
        cursor.failure = {uid, count: getFailureCount(cursor, uid) + 1};
        await saveProgress();
      }
      throw error;
    }
  }

  for (const plan of plans) {
    const {cursor, uids, highestUid} = plan;
    if (
      uids.length > 0 &&
      (await session.openFolder(cursor.path))?.uidValidity !== cursor.uidValidity
    ) {
      throw new MailboxError('unavailable', 'a folder changed during the scan');
    }
    if (!(await scanFolder(plan))) {
      return false;
    }
    cursor.lastUid = Math.max(cursor.lastUid, highestUid ?? 0);
    delete cursor.failure;
  }
  await saveProgress();
  return true;
}
