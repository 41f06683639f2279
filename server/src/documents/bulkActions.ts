import type {ServerContext} from '../context.ts';
import {normalizeTags} from '../domain/text.ts';
import {createNotFoundError, ProblemError} from '../http/problems.ts';
import {requireWorkspaceAccess, type WorkspaceAccess} from '../memberships/access.ts';
import {deleteDocument} from './deletion.ts';
import {listVisibleDocuments} from './documentAccess.ts';
import {cleanUpMedia} from './documentMedia.ts';
import {runDocumentWrite, type DocumentWrite} from './documentWriter.ts';
import {editDocument} from './edits.ts';
import type {BulkRequest, BulkResult} from './requestSchemas.ts';

async function applyAction(
  write: DocumentWrite,
  access: WorkspaceAccess,
  documentId: string,
  action: BulkRequest['action'],
): Promise<void> {
  // Each row is read in turn, because the action on an earlier one can have changed it.
  const [document] = await listVisibleDocuments(write.transaction, access, [documentId]);
  if (!document) {
    throw createNotFoundError();
  }
  const target = {access, document};
  if (action.type === 'delete') {
    await deleteDocument(write, target);
  } else if (action.type === 'tag') {
    const removedTags = normalizeTags(action.removedTags ?? []);
    const tags = normalizeTags([...document.tags, ...(action.addedTags ?? [])]).filter(
      tag => !removedTags.includes(tag),
    );
    await editDocument(write, target, {changes: {tags}}, new Date());
  } else if (!document.isPaid) {
    const {paidAt, utcOffsetMinutes} = action;
    const patch = {changes: {isPaid: true, paidAt}, utcOffsetMinutes};
    await editDocument(write, target, patch, new Date());
  }
}

/**
 * Applies the action to each document that permits it and reports the others. A document that is
 * already paid keeps its paid date.
 */
export async function runBulkAction(
  context: ServerContext,
  userId: string,
  {workspaceId, documentIds, action}: BulkRequest,
): Promise<BulkResult> {
  await requireWorkspaceAccess(context.database, userId, workspaceId);
  const result: BulkResult = {succeededIds: [], failures: []};
  await runDocumentWrite(context, workspaceId, async write => {
    // The membership can have changed during the wait for the lock.
    const {transaction} = write;
    const access = await requireWorkspaceAccess(transaction, userId, workspaceId, 'editDocuments');
    for (const documentId of new Set(documentIds)) {
      try {
        await applyAction(write, access, documentId, action);
        result.succeededIds.push(documentId);
      } catch (error) {
        // A ProblemError is thrown before anything is written for that document.
        if (!(error instanceof ProblemError)) {
          throw error;
        }
        result.failures.push({documentId, code: error.problem.errors?.[0]?.code ?? error.code});
      }
    }
  });
  if (action.type === 'delete') {
    for (const id of result.succeededIds) {
      await cleanUpMedia(context, {document: {workspaceId, id}});
    }
  }
  return result;
}
