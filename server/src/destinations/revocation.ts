import {randomUUID} from 'node:crypto';
import {eq} from 'drizzle-orm';
import type {ServerContext} from '../context.ts';
import type {Transaction} from '../db/database.ts';
import {defineJob} from '../jobs/defineJob.ts';
import {ADAPTERS} from './adapters/registry.ts';
import type {StoredConnection} from './credentials.ts';
import {DestinationError, isTransientCode} from './destinationErrors.ts';
import {listDestinations, updateDestinationRow} from './queries.ts';
import {destinations, type DestinationRow} from './tables.ts';

/** The payload holds the encrypted credentials, because their row no longer does. */
export const revokeAccessJob = defineJob<StoredConnection>({
  name: 'revoke-destination-access',
  retryLimit: 5,
  retryDelaySeconds: 60,
  timeoutSeconds: 180,
  async handler({context, payload}) {
    try {
      await ADAPTERS[payload.kind].revokeAccess?.(context, payload);
    } catch (error) {
      if (!(error instanceof DestinationError) || isTransientCode(error.code)) {
        throw error;
      }
      context.logger.warn({err: error, workspaceId: payload.workspaceId}, 'Revocation failed');
    }
  },
});

/** Skips an expired destination, because repeating a refused login can lock the account. */
export async function enqueueRevocation(
  {jobQueue}: ServerContext,
  transaction: Transaction,
  {workspaceId, kind, address, encryptedCredentials, state}: DestinationRow,
): Promise<void> {
  if (state !== 'expired' && ADAPTERS[kind].revokeAccess) {
    const connection = {workspaceId, kind, address, encryptedCredentials};
    await jobQueue.enqueueJob(transaction, revokeAccessJob, connection);
  }
}

/** Call it before the workspace's rows are deleted. */
export async function revokeWorkspaceCredentials(
  context: ServerContext,
  transaction: Transaction,
  workspaceId: string,
): Promise<void> {
  for (const destination of await listDestinations(transaction, workspaceId)) {
    await enqueueRevocation(context, transaction, destination);
  }
}

/** The destinations become `expired`, so that their sends resume when an admin reconnects them. */
export async function revokeUserCredentials(
  context: ServerContext,
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const hasConnector = eq(destinations.connectorId, userId);
  for (const destination of await transaction.select().from(destinations).where(hasConnector)) {
    await enqueueRevocation(context, transaction, destination);
    await updateDestinationRow(transaction, destination, {
      state: 'expired',
      errorCode: 'authentication_failed',
      retryAt: null,
      encryptedCredentials: null,
      connectionId: randomUUID(),
    });
  }
}
