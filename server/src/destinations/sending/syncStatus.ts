import {eq} from 'drizzle-orm';
import type {Queryable} from '../../db/database.ts';
import {getOpenNotices} from '../../documents/notices.ts';
import type {DocumentRow} from '../../documents/tables.ts';
import {ADAPTERS, computeFingerprint} from '../adapters/registry.ts';
import {serializeSendTarget} from '../queries.ts';
import type {SyncRecord} from '../schemas.ts';
import {destinations, syncRecords, type DestinationRow, type SyncRecordRow} from '../tables.ts';

export interface SyncEntry {
  record: SyncRecordRow;
  destination: DestinationRow;
}

export function listSyncEntries(queryable: Queryable, documentId: string): Promise<SyncEntry[]> {
  return queryable
    .select({record: syncRecords, destination: destinations})
    .from(syncRecords)
    .innerJoin(destinations, eq(destinations.id, syncRecords.destinationId))
    .where(eq(syncRecords.documentId, documentId))
    .orderBy(destinations.createdAt);
}

export function canSendAutomatically(document: DocumentRow): boolean {
  return document.status === 'ready' && getOpenNotices(document).length === 0;
}

function isChangedSinceSent({record, destination}: SyncEntry, document: DocumentRow): boolean {
  return (
    record.sentFingerprint !== null &&
    record.sentFingerprint !== computeFingerprint(destination.kind, document)
  );
}

/** Returns what would bring the destination up to date, or null when nothing is needed. */
export function getNextAction(entry: SyncEntry, document: DocumentRow): SyncRecord['nextAction'] {
  const {record, destination} = entry;
  if (destination.isDisconnected || record.state === 'pending') {
    return null;
  }
  if (record.error === 'delivery_unconfirmed') {
    return 'send_copy';
  }
  if (record.state === 'error') {
    return destination.state === 'expired' ? 'reconnect' : 'retry';
  }
  if (!isChangedSinceSent(entry, document)) {
    return null;
  }
  const canUpdate = ADAPTERS[destination.kind].canUpdate && record.error !== 'record_locked';
  return canUpdate ? 'update' : 'send_copy';
}

/** The caller has checked that the document is visible. */
export async function listSyncRecords(
  queryable: Queryable,
  document: DocumentRow,
): Promise<SyncRecord[]> {
  const entries = await listSyncEntries(queryable, document.id);
  return entries
    .filter(({record, destination}) => !destination.isDisconnected || record.sentAt)
    .map(entry => {
      const {id, documentId, destinationId, state, externalId, error, remoteMessage} = entry.record;
      return {
        ...{id, documentId, destinationId, state, externalId, error, remoteMessage},
        ...(entry.destination.isDisconnected && {state: 'sent', error: null, remoteMessage: null}),
        destination: serializeSendTarget(entry.destination),
        at: entry.record.at.toISOString(),
        sentAt: entry.record.sentAt?.toISOString() ?? null,
        isChangedSinceSent: isChangedSinceSent(entry, document),
        nextAction: getNextAction(entry, document),
      };
    });
}
