import {randomUUID} from 'node:crypto';
import {and, eq, ne, or, isNull} from 'drizzle-orm';
import type {ServerContext} from '../context.ts';
import {runDocumentWrite, type DocumentWrite} from '../documents/documentWriter.ts';
import {createNotFoundError, createValidationError} from '../http/problems.ts';
import {listAccountChoices} from './adapters/erpnext/accountChoices.ts';
import {reportConnectionProblem} from './connectionProblem.ts';
import {DestinationError} from './destinationErrors.ts';
import {findDestination, updateDestinationRow} from './queries.ts';
import {enqueueRevocation} from './revocation.ts';
import type {CompanyChoice, DestinationPatch} from './schemas.ts';
import {enqueueSends} from './sending/jobs.ts';
import {createQueuedValues, publishSyncChanges, updateSyncRecords} from './sending/syncRecords.ts';
import {destinations, syncRecords, type DestinationRow, type ErpnextAccounts} from './tables.ts';

/** Clears the destination's error and queues its failed sends, except an unconfirmed mail. */
export async function resumeSends(
  write: DocumentWrite,
  destination: DestinationRow,
): Promise<void> {
  const needsSetup = destination.kind === 'erpnext' && !destination.accounts;
  await updateDestinationRow(write.transaction, destination, {
    state: needsSetup ? 'error' : 'connected',
    errorCode: needsSetup ? 'setup_required' : null,
    failureCount: 0,
    retryAt: null,
  });
  const isResumable = and(
    eq(syncRecords.destinationId, destination.id),
    ne(syncRecords.state, 'sent'),
    or(isNull(syncRecords.error), ne(syncRecords.error, 'delivery_unconfirmed')),
  );
  await updateSyncRecords(write, isResumable, createQueuedValues());
  await enqueueSends(write.context, write.transaction, destination.id);
}

/** Passes the current row to `callback` while the workspace's write lock is held. */
function runDestinationWrite(
  context: ServerContext,
  {id, workspaceId}: DestinationRow,
  callback: (write: DocumentWrite, destination: DestinationRow) => Promise<void>,
): Promise<void> {
  return runDocumentWrite(context, workspaceId, async write => {
    const destination = await findDestination(write.transaction, id);
    if (!destination) {
      throw createNotFoundError();
    }
    await callback(write, destination);
  });
}

export function retryDestination(
  context: ServerContext,
  destination: DestinationRow,
): Promise<void> {
  return runDestinationWrite(context, destination, resumeSends);
}

export async function listCompanies(
  context: ServerContext,
  destination: DestinationRow,
): Promise<CompanyChoice[]> {
  if (destination.kind !== 'erpnext') {
    return [];
  }
  try {
    return await listAccountChoices(context, destination);
  } catch (error) {
    if (error instanceof DestinationError && error.code === 'authentication_failed') {
      const changes = {state: 'expired', errorCode: error.code} as const;
      await updateDestinationRow(context.database, destination, changes);
    }
    return reportConnectionProblem(error);
  }
}

async function verifyAccounts(
  context: ServerContext,
  destination: DestinationRow,
  {company, expenseAccount, taxAccount}: ErpnextAccounts,
): Promise<void> {
  const choice = (await listCompanies(context, destination)).find(({name}) => name === company);
  if (
    !choice?.expenseAccounts.includes(expenseAccount) ||
    !choice.taxAccounts.includes(taxAccount)
  ) {
    const message = 'The destination has no such company or account.';
    throw createValidationError([{field: 'accounts', code: 'unknown_account', message}]);
  }
}

export async function updateDestination(
  context: ServerContext,
  target: DestinationRow,
  patch: DestinationPatch,
): Promise<void> {
  if (patch.accounts) {
    await verifyAccounts(context, target, patch.accounts);
  }
  await runDestinationWrite(context, target, async (write, destination) => {
    if (patch.isDefault) {
      await write.transaction
        .update(destinations)
        .set({isDefault: false})
        .where(eq(destinations.workspaceId, destination.workspaceId));
    }
    const {isDefault, autoSend, accounts} = {...destination, ...patch};
    await updateDestinationRow(write.transaction, destination, {isDefault, autoSend, accounts});
    if (patch.accounts) {
      await resumeSends(write, {...destination, accounts});
    }
  });
}

/** Unsent records are kept but hidden. They resume if the same target is connected again. */
export function disconnectDestination(
  context: ServerContext,
  target: DestinationRow,
): Promise<void> {
  return runDestinationWrite(context, target, async (write, destination) => {
    await enqueueRevocation(context, write.transaction, destination);
    await updateDestinationRow(write.transaction, destination, {
      isDisconnected: true,
      isDefault: false,
      autoSend: false,
      encryptedCredentials: null,
      connectorId: null,
      connectionId: randomUUID(),
    });
    const unsentRecords = await write.transaction
      .select({documentId: syncRecords.documentId})
      .from(syncRecords)
      .where(and(eq(syncRecords.destinationId, destination.id), ne(syncRecords.state, 'sent')));
    await publishSyncChanges(write, unsentRecords);
  });
}
