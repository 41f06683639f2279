import type {FolderStatus, ImapSession, MessageSummary} from '../imap/imapSession.ts';
import {MailboxError} from '../mailboxErrors.ts';
import type {FolderCursor} from '../tables.ts';

const BATCH_SIZE = 100;
const CHECKPOINT_INTERVAL_MS = 1000;

export interface ScanProgress {
  cursors: FolderCursor[];
  /** Messages passed in this scan. */
  scannedCount: number;
  remainingCount: number;
}

export interface ScanRequest {
  session: ImapSession;
  since: Date;
  before?: Date;
  cursors: FolderCursor[];
  handleMessage(message: MessageSummary): Promise<void>;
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
    const folder = await session.openFolder(path);
    if (folder) {
      const {uidValidity} = folder;
      const lastUid =
        cursors.find(cursor => cursor.path === path && cursor.uidValidity === uidValidity)
          ?.lastUid ?? 0;
      const isUpToDate = folder.highestUid !== null && folder.highestUid <= lastUid;
      const uids = isUpToDate ? [] : await session.searchUids({afterUid: lastUid, since, before});
      plans.push({...folder, cursor: {path, uidValidity, lastUid}, uids});
    } else if (path === 'INBOX') {
      throw new MailboxError('unavailable', 'the server refused to open INBOX');
    }
  }
  return plans;
}

/**
 * Passes each message received in `[since, before)` after the cursors to `handleMessage`, holding
 * one batch of summaries at a time. Resolves to true when no message is left.
 */
export async function scanFolders(request: ScanRequest): Promise<boolean> {
  const {session, since, before, handleMessage} = request;
  const plans = await planScan(request);
  const totalCount = plans.reduce((sum, plan) => sum + plan.uids.length, 0);
  let scannedCount = 0;
  let savedAtMs = 0;

  function saveProgress(): Promise<boolean> {
    savedAtMs = Date.now();
    const cursors = plans.map(plan => plan.cursor);
    return request.saveProgress({cursors, scannedCount, remainingCount: totalCount - scannedCount});
  }

  async function scanBatch(cursor: FolderCursor, uids: number[]): Promise<boolean> {
    const messages = await session.fetchSummaries(uids);
    for (const uid of uids) {
      const message = messages.find(summary => summary.uid === uid);
      if (message && message.receivedAt >= since && (!before || message.receivedAt < before)) {
        await handleMessage(message);
      }
      cursor.lastUid = uid;
      scannedCount += 1;
      if (Date.now() - savedAtMs >= CHECKPOINT_INTERVAL_MS && !(await saveProgress())) {
        return false;
      }
    }
    return true;
  }

  for (const {cursor, uids, highestUid} of plans) {
    if (
      uids.length > 0 &&
      (await session.openFolder(cursor.path))?.uidValidity !== cursor.uidValidity
    ) {
      throw new MailboxError('unavailable', 'a folder changed during the scan');
    }
    for (let index = 0; index < uids.length; index += BATCH_SIZE) {
      if (!(await scanBatch(cursor, uids.slice(index, index + BATCH_SIZE)))) {
        return false;
      }
    }
    cursor.lastUid = Math.max(cursor.lastUid, highestUid ?? 0);
  }
  await saveProgress();
  return true;
}
