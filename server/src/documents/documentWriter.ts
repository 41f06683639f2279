import {eq} from 'drizzle-orm';
import type {ServerContext} from '../context.ts';
import {getOnlyRow, runInTransaction, type Transaction} from '../db/database.ts';
import {getDuplicateKey} from '../domain/duplicateKey.ts';
import {refreshFlagsAndStatus} from '../domain/flags.ts';
import {refreshSearchKeys} from '../domain/searchText.ts';
import {publishEvent} from '../events/publishEvent.ts';
import {listWorkspaceAccesses, type WorkspaceAccess} from '../memberships/access.ts';
import {getDocumentChangeHooks} from './changeHooks.ts';
import {listViewerIds} from './documentAccess.ts';
import {findMatches, hasChangedMatchInputs, listLinkedIds} from './matching.ts';
import {documentChangeCounters, documentRemovals, documents, type DocumentRow} from './tables.ts';

/** A transaction that holds one workspace's write lock. */
export interface DocumentWrite {
  context: ServerContext;
  transaction: Transaction;
  workspaceId: string;
  accesses: WorkspaceAccess[];
  /** The last change number that this transaction or an earlier one has assigned. */
  changeNumber: number;
}

/**
 * Runs `callback` while no other document write of the workspace runs. This makes duplicate
 * detection free of races and makes change numbers commit in order. Read the rows to change
 * inside `callback`, and do no file or network I/O there.
 */
export function runDocumentWrite<Result>(
  context: ServerContext,
  workspaceId: string,
  callback: (write: DocumentWrite) => Promise<Result>,
): Promise<Result> {
  async function runLocked(transaction: Transaction): Promise<Result> {
    const {changeNumber} = getOnlyRow(
      await transaction
        .insert(documentChangeCounters)
        .values({workspaceId, changeNumber: 0})
        .onConflictDoUpdate({
          target: documentChangeCounters.workspaceId,
          set: {changeNumber: documentChangeCounters.changeNumber},
        })
        .returning(),
    );
    const accesses = await listWorkspaceAccesses(transaction, workspaceId);
    const write = {context, transaction, workspaceId, accesses, changeNumber};
    const result = await callback(write);
    await transaction
      .update(documentChangeCounters)
      .set({changeNumber: write.changeNumber})
      .where(eq(documentChangeCounters.workspaceId, workspaceId));
    return result;
  }
  return context.documentWriteQueue.runTask(workspaceId, () =>
    runInTransaction(context.database, runLocked),
  );
}

/** Does no authorization. */
export async function findDocumentRow(
  {transaction}: DocumentWrite,
  documentId: string,
): Promise<DocumentRow | undefined> {
  const [row] = await transaction.select().from(documents).where(eq(documents.id, documentId));
  return row;
}

/** Records who could see `document`, for sync. Call it before the change. Returns their users. */
async function recordRemoval(write: DocumentWrite, document: DocumentRow): Promise<string[]> {
  const {id: documentId, workspaceId, uploaderId, mailboxId, tags} = document;
  const changeNumber = ++write.changeNumber;
  await write.transaction
    .insert(documentRemovals)
    .values({workspaceId, changeNumber, documentId, uploaderId, mailboxId, tags});
  return listViewerIds(write.transaction, write.accesses, documentId);
}

/** Sends `document.changed` to the viewers and `document.removed` to former viewers. */
async function publishChange(
  {transaction, accesses, workspaceId}: DocumentWrite,
  documentId: string,
  previousViewerIds: string[],
): Promise<void> {
  const viewerIds = await listViewerIds(transaction, accesses, documentId);
  const formerViewerIds = previousViewerIds.filter(userId => !viewerIds.includes(userId));
  const subject = {workspaceId, documentId};
  await publishEvent(transaction, viewerIds, {type: 'document.changed', ...subject});
  await publishEvent(transaction, formerViewerIds, {type: 'document.removed', ...subject});
}

function hasLostTag(previous: DocumentRow, current: DocumentRow): boolean {
  return previous.tags.some(tag => !current.tags.includes(tag));
}

async function storeRow(
  write: DocumentWrite,
  previous: DocumentRow | null,
  document: DocumentRow,
): Promise<DocumentRow> {
  const {context, transaction} = write;
  const previousViewerIds =
    previous && hasLostTag(previous, document) ? await recordRemoval(write, previous) : [];
  const current = {
    ...refreshFlagsAndStatus(document),
    changeNumber: ++write.changeNumber,
    updatedAt: new Date(Math.max(Date.now(), (previous?.updatedAt.getTime() ?? 0) + 1)),
  };
  if (previous) {
    // The uploader is left out because deleting an account clears it without the write lock.
    const {id, uploaderId: _uploaderId, ...values} = current;
    await transaction.update(documents).set(values).where(eq(documents.id, id));
  } else {
    await transaction.insert(documents).values(current);
  }
  await publishChange(write, current.id, previousViewerIds);
  for (const runHook of getDocumentChangeHooks()) {
    await runHook({context, transaction, previous, current});
  }
  return current;
}

/** Re-checks the documents that link to `documentId`. The oldest duplicate is promoted first. */
async function rematchLinkedDocuments(write: DocumentWrite, documentId: string): Promise<void> {
  for (const linkedId of await listLinkedIds(write.transaction, documentId)) {
    const linked = await findDocumentRow(write, linkedId);
    if (linked) {
      const matches = await findMatches(write.transaction, linked);
      await storeRow(write, linked, {...linked, ...matches});
      if (matches.isDuplicate && !linked.isDuplicate) {
        await rematchLinkedDocuments(write, linkedId);
      }
    }
  }
}

/**
 * Inserts (`previous` is null) or updates a document. Derives its search keys, duplicate link,
 * notices, flags and status, publishes the change and runs the change hooks.
 */
export async function saveDocument(
  write: DocumentWrite,
  previous: DocumentRow | null,
  document: DocumentRow,
): Promise<DocumentRow> {
  const row = {
    ...document,
    ...refreshSearchKeys(document),
    duplicateKey: getDuplicateKey(document),
  };
  if (previous && !hasChangedMatchInputs(previous, row)) {
    const current = await storeRow(write, previous, {...row, isDuplicate: previous.isDuplicate});
    if (hasLostTag(previous, row)) {
      // Devices must fetch these again, because their links and notices can now be hidden.
      for (const linkedId of await listLinkedIds(write.transaction, current.id)) {
        await touchDocument(write, linkedId);
      }
    }
    return current;
  }
  const matches = await findMatches(write.transaction, row);
  const current = await storeRow(write, previous, {...row, ...matches});
  if (!previous) {
    return current;
  }
  await rematchLinkedDocuments(write, current.id);
  return (await findDocumentRow(write, current.id)) ?? current;
}

/** Deletes the row and promotes its oldest duplicate. The caller removes the media. */
export async function deleteDocumentRow(
  write: DocumentWrite,
  document: DocumentRow,
): Promise<void> {
  const previousViewerIds = await recordRemoval(write, document);
  await write.transaction.delete(documents).where(eq(documents.id, document.id));
  await publishChange(write, document.id, previousViewerIds);
  await rematchLinkedDocuments(write, document.id);
}

/** Publishes a change to data that belongs to a document, such as its sync records. */
export async function touchDocument(
  write: DocumentWrite,
  documentId: string,
  changes: Partial<Pick<DocumentRow, 'hasSyncError'>> = {},
): Promise<void> {
  const document = await findDocumentRow(write, documentId);
  if (document) {
    await saveDocument(write, document, {...document, ...changes});
  }
}
