import {eq} from 'drizzle-orm';
import type {ServerContext} from '../../context.ts';
import {isTransientDatabaseError} from '../../db/errors.ts';
import {runDocumentWrite} from '../../documents/documentWriter.ts';
import type {Delivery} from '../adapters/destinationAdapter.ts';
import {ADAPTERS} from '../adapters/registry.ts';
import {DestinationError, isBlockingCode} from '../destinationErrors.ts';
import {findDestination} from '../queries.ts';
import {syncRecords, type DestinationRow} from '../tables.ts';
import {listDueSends, type DueSend} from './dueSends.ts';
import {recordFailure, recordSuccess} from './sendOutcomes.ts';

/** After this time a run yields its worker to other destinations. */
const RUN_DURATION_MS = 30_000;

function createDelivery({database}: ServerContext, send: DueSend): Delivery {
  return {
    ...send,
    async saveCheckpoint(checkpoint) {
      await database
        .update(syncRecords)
        .set({checkpoint})
        .where(eq(syncRecords.id, send.record.id));
    },
  };
}

/** Resolves to the external identifier or to the failure. */
async function attemptDelivery(
  context: ServerContext,
  destination: DestinationRow,
  deliveries: [Delivery, ...Delivery[]],
): Promise<string | DestinationError> {
  // Repeating a refused login can lock the account.
  if (destination.errorCode && isBlockingCode(destination.errorCode)) {
    return new DestinationError(destination.errorCode, 'the destination is blocked');
  }
  try {
    return await ADAPTERS[destination.kind].sendDocuments(context, destination, deliveries);
  } catch (error) {
    if (isTransientDatabaseError(error)) {
      throw error;
    }
    const isExpected = error instanceof DestinationError;
    const bindings = {err: error, destinationId: destination.id};
    context.logger[isExpected ? 'info' : 'error'](bindings, 'Send failed');
    return isExpected ? error : new DestinationError('internal_error', 'unexpected error');
  }
}

/** Sends the destination's due documents. The caller holds the destination's advisory lock. */
export async function runSends(
  context: ServerContext,
  destinationId: string,
  signal: AbortSignal,
): Promise<void> {
  const deadlineMs = Date.now() + RUN_DURATION_MS;
  while (!signal.aborted && Date.now() < deadlineMs) {
    const destination = await findDestination(context.database, destinationId);
    if (!destination) {
      return;
    }
    const {batchSize} = ADAPTERS[destination.kind];
    const sends = await listDueSends(context.database, destinationId, batchSize);
    const [first, ...others] = sends.map(send => createDelivery(context, send));
    if (!first) {
      return;
    }
    const outcome = await attemptDelivery(context, destination, [first, ...others]);
    await runDocumentWrite(context, destination.workspaceId, write =>
      outcome instanceof DestinationError
        ? recordFailure(write, destination, sends, outcome)
        : recordSuccess(write, destination, sends, outcome),
    );
  }
}
