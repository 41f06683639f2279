import {eq} from 'drizzle-orm';
import type {DocumentChange} from '../../documents/changeHooks.ts';
import type {DocumentRow} from '../../documents/tables.ts';
import {computeFingerprint} from '../adapters/registry.ts';
import {listDestinations} from '../queries.ts';
import {syncRecords} from '../tables.ts';
import {enqueueSends} from './jobs.ts';
import {createQueuedValues} from './syncRecords.ts';
import {
  canSendAutomatically,
  getNextAction,
  listSyncEntries,
  type SyncEntry,
} from './syncStatus.ts';

/** An edit makes a sent record stale, and can remove the cause of a refusal. */
function needsAnotherAttempt(entry: SyncEntry, document: DocumentRow): boolean {
  const {error} = entry.record;
  return (
    getNextAction(entry, document) === 'update' ||
    error === 'rejected' ||
    error === 'already_exists'
  );
}

/** Queues auto-send when a document becomes ready, and an update when a sent one is edited. */
export async function queueAutomaticSends(change: DocumentChange): Promise<void> {
  const {context, transaction, previous, current} = change;
  if (!canSendAutomatically(current)) {
    return;
  }
  const hasBecomeSendable = !previous || !canSendAutomatically(previous);
  const destinations = (await listDestinations(transaction, current.workspaceId)).filter(
    ({kind}) =>
      hasBecomeSendable || computeFingerprint(kind, previous) !== computeFingerprint(kind, current),
  );
  const entries = destinations.length > 0 ? await listSyncEntries(transaction, current.id) : [];

  for (const {id: destinationId, autoSend} of destinations) {
    const entry = entries.find(({record}) => record.destinationId === destinationId);
    if (!entry && autoSend && hasBecomeSendable) {
      await transaction.insert(syncRecords).values({documentId: current.id, destinationId});
    } else if (entry && needsAnotherAttempt(entry, current)) {
      await transaction
        .update(syncRecords)
        .set(createQueuedValues())
        .where(eq(syncRecords.id, entry.record.id));
    } else if (entry?.record.state !== 'pending') {
      continue;
    }
    await enqueueSends(context, transaction, destinationId);
  }
}
