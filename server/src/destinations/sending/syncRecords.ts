import {and, eq, type SQL} from 'drizzle-orm';
import {touchDocument, type DocumentWrite} from '../../documents/documentWriter.ts';
import {IS_ACTIVE} from '../queries.ts';
import {destinations, syncRecords, type SyncRecordRow} from '../tables.ts';

export function createQueuedValues(): Partial<SyncRecordRow> {
  return {state: 'pending', error: null, remoteMessage: null, attemptCount: 0, at: new Date()};
}

/** Recomputes `hasSyncError` of the records' documents and notifies their viewers. */
export async function publishSyncChanges(
  write: DocumentWrite,
  records: Pick<SyncRecordRow, 'documentId'>[],
): Promise<void> {
  for (const {documentId} of records) {
    const failedRecords = await write.transaction
      .select({id: syncRecords.id})
      .from(syncRecords)
      .innerJoin(destinations, eq(destinations.id, syncRecords.destinationId))
      .where(
        and(eq(syncRecords.documentId, documentId), eq(syncRecords.state, 'error'), IS_ACTIVE),
      );
    await touchDocument(write, documentId, {hasSyncError: failedRecords.length > 0});
  }
}

export async function updateSyncRecords(
  write: DocumentWrite,
  condition: SQL | undefined,
  changes: Partial<SyncRecordRow>,
): Promise<void> {
  const records = await write.transaction
    .update(syncRecords)
    .set(changes)
    .where(condition)
    .returning({documentId: syncRecords.documentId});
  await publishSyncChanges(write, records);
}
