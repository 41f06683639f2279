import type {ServerContext} from '../../context.ts';
import {getOnlyRow} from '../../db/database.ts';
import {getDocumentDetail} from '../../documents/detail.ts';
import {listVisibleDocuments, requireDocumentAccess} from '../../documents/documentAccess.ts';
import {runDocumentWrite, type DocumentWrite} from '../../documents/documentWriter.ts';
import type {BulkResult} from '../../documents/requestSchemas.ts';
import type {DocumentDetail} from '../../documents/schemas.ts';
import type {DocumentRow} from '../../documents/tables.ts';
import {ProblemError} from '../../http/problems.ts';
import {requireWorkspaceAccess} from '../../memberships/access.ts';
import {listDestinations, updateDestinationRow} from '../queries.ts';
import {syncRecords, type DestinationRow} from '../tables.ts';
import {enqueueSends} from './jobs.ts';
import {createQueuedValues, publishSyncChanges} from './syncRecords.ts';
import {getNextAction, listSyncEntries} from './syncStatus.ts';

type Refusal = 'document_not_ready' | 'already_sent';

const REFUSAL_DETAILS: Record<Refusal, string> = {
  document_not_ready: 'Only a document with status ready can be sent.',
  already_sent: 'The destination may have this document. Set allowDuplicate to send a copy.',
};

/**
 * Returns the destination and schedules its run. A person's request ends a retry delay or an error,
 * except where the destination asked for the delay or only reconnecting can help.
 */
async function prepareDestination(
  {context, transaction, workspaceId}: DocumentWrite,
  destinationId: string | undefined,
): Promise<DestinationRow> {
  const destination = (await listDestinations(transaction, workspaceId)).find(row =>
    destinationId ? row.id === destinationId : row.isDefault,
  );
  if (!destination) {
    throw new ProblemError('no_destination', 'The workspace has no such destination or default.');
  }
  const {errorCode} = destination;
  if (
    errorCode &&
    !['rate_limited', 'authentication_failed', 'setup_required'].includes(errorCode)
  ) {
    const changes = {state: 'connected', errorCode: null, retryAt: null} as const;
    await updateDestinationRow(transaction, destination, changes);
  }
  await enqueueSends(context, transaction, destination.id);
  return destination;
}

/** Does nothing for a document that is queued or that the destination has in its current form. */
async function queueSend(
  write: DocumentWrite,
  destinationId: string,
  document: DocumentRow,
  allowDuplicate = false,
): Promise<Refusal | null> {
  if (document.status !== 'ready') {
    return 'document_not_ready';
  }
  const entries = await listSyncEntries(write.transaction, document.id);
  const entry = entries.find(({record}) => record.destinationId === destinationId);
  const nextAction = entry && getNextAction(entry, document);
  if (nextAction === null) {
    return null;
  }
  if (nextAction === 'send_copy' && !allowDuplicate) {
    return 'already_sent';
  }
  const records = await write.transaction
    .insert(syncRecords)
    .values({documentId: document.id, destinationId})
    .onConflictDoUpdate({
      target: [syncRecords.documentId, syncRecords.destinationId],
      set: {
        ...createQueuedValues(),
        ...(nextAction === 'send_copy' && {externalId: null, checkpoint: null}),
      },
    })
    .returning();
  await publishSyncChanges(write, records);
  return null;
}

export async function sendDocument(
  context: ServerContext,
  userId: string,
  documentId: string,
  {destinationId, allowDuplicate}: {destinationId?: string; allowDuplicate?: boolean} = {},
): Promise<DocumentDetail> {
  const {access} = await requireDocumentAccess(context.database, userId, documentId);
  return runDocumentWrite(context, access.workspaceId, async write => {
    const {transaction} = write;
    const target = await requireDocumentAccess(transaction, userId, documentId, 'sendDocuments');
    const destination = await prepareDestination(write, destinationId);
    const refusal = await queueSend(write, destination.id, target.document, allowDuplicate);
    if (refusal) {
      throw new ProblemError(refusal, REFUSAL_DETAILS[refusal]);
    }
    const document = getOnlyRow(await listVisibleDocuments(transaction, access, [documentId]));
    return getDocumentDetail(transaction, {access, document});
  });
}

export async function sendDocuments(
  context: ServerContext,
  userId: string,
  request: {workspaceId: string; documentIds: string[]; destinationId?: string},
): Promise<BulkResult> {
  const {workspaceId, documentIds} = request;
  const access = await requireWorkspaceAccess(
    context.database,
    userId,
    workspaceId,
    'sendDocuments',
  );
  return runDocumentWrite(context, workspaceId, async write => {
    const destination = await prepareDestination(write, request.destinationId);
    const documents = await listVisibleDocuments(write.transaction, access, documentIds);
    const result: BulkResult = {succeededIds: [], failures: []};
    for (const documentId of new Set(documentIds)) {
      const document = documents.find(({id}) => id === documentId);
      const code = document ? await queueSend(write, destination.id, document) : 'not_found';
      if (code) {
        result.failures.push({documentId, code});
      } else {
        result.succeededIds.push(documentId);
      }
    }
    return result;
  });
}
