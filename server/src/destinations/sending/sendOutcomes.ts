import {and, eq, inArray, or} from 'drizzle-orm';
import {findDocumentRow, type DocumentWrite} from '../../documents/documentWriter.ts';
import {ADAPTERS, computeFingerprint} from '../adapters/registry.ts';
import {
  isBlockingCode,
  isTransientCode,
  TRANSIENT_ERROR_CODES,
  type DestinationError,
} from '../destinationErrors.ts';
import {findDestination, updateDestinationRow} from '../queries.ts';
import {syncRecords, type DestinationRow, type SyncRecordRow} from '../tables.ts';
import type {DueSend} from './dueSends.ts';
import {updateSyncRecords} from './syncRecords.ts';
import {canSendAutomatically} from './syncStatus.ts';

const RETRY_DELAYS_MS = [30_000, 120_000];
const MAX_RETRY_DELAY_MS = 900_000;

/** A transient failure is shown as a sync error once the short retries have failed too. */
function hasExhaustedShortRetries(failureCount: number): boolean {
  return failureCount > RETRY_DELAYS_MS.length;
}

export async function recordSuccess(
  write: DocumentWrite,
  destination: DestinationRow,
  sends: DueSend[],
  externalId: string,
): Promise<void> {
  const {kind} = destination;
  for (const {record, document} of sends) {
    const sentFingerprint = computeFingerprint(kind, document);
    const current = await findDocumentRow(write, document.id);
    const isEditedDuringSend =
      current &&
      canSendAutomatically(current) &&
      computeFingerprint(kind, current) !== sentFingerprint;
    await updateSyncRecords(write, eq(syncRecords.id, record.id), {
      state: isEditedDuringSend && ADAPTERS[kind].canUpdate ? 'pending' : 'sent',
      externalId,
      sentFingerprint,
      sentAt: new Date(),
      at: new Date(),
      error: null,
      remoteMessage: null,
      attemptCount: 0,
    });
  }
  await clearConnectionFailures(write, destination);
}

async function clearConnectionFailures(
  write: DocumentWrite,
  destination: DestinationRow,
): Promise<void> {
  if (destination.failureCount > 0) {
    const changes = {state: 'connected', errorCode: null, failureCount: 0, retryAt: null} as const;
    await updateDestinationRow(write.transaction, destination, changes);
  }
}

function getFailedState({code}: DestinationError, attemptCount: number): SyncRecordRow['state'] {
  if (code === 'record_locked') {
    return 'sent';
  }
  return isTransientCode(code) && !hasExhaustedShortRetries(attemptCount) ? 'pending' : 'error';
}

/** Records a failure of the connection on the destination and on the sends that wait for it. */
async function recordConnectionFailure(
  write: DocumentWrite,
  destination: DestinationRow,
  {code, options}: DestinationError,
): Promise<void> {
  const failureCount = destination.failureCount + 1;
  const isBlocked = isBlockingCode(code);
  const isVisible = isBlocked || hasExhaustedShortRetries(failureCount);
  const delayMs = RETRY_DELAYS_MS[failureCount - 1] ?? MAX_RETRY_DELAY_MS;
  await updateDestinationRow(write.transaction, destination, {
    state: code === 'authentication_failed' ? 'expired' : isVisible ? 'error' : 'connected',
    errorCode: code,
    failureCount,
    retryAt: isBlocked ? null : new Date(Date.now() + Math.max(delayMs, options.retryAfterMs ?? 0)),
  });
  if (isVisible) {
    const isWaiting = or(
      eq(syncRecords.state, 'pending'),
      isBlocked ? inArray(syncRecords.error, TRANSIENT_ERROR_CODES) : undefined,
    );
    const condition = and(eq(syncRecords.destinationId, destination.id), isWaiting);
    await updateSyncRecords(write, condition, {state: 'error', error: code});
  }
}

export async function recordFailure(
  write: DocumentWrite,
  attempted: DestinationRow,
  sends: DueSend[],
  error: DestinationError,
): Promise<void> {
  const destination = await findDestination(write.transaction, attempted.id);
  // After a reconnect or a change of accounts, the sends are tried again with the new settings.
  const isObsolete =
    destination?.connectionId !== attempted.connectionId ||
    JSON.stringify(destination.accounts) !== JSON.stringify(attempted.accounts);
  if (isObsolete) {
    return;
  }
  for (const {record} of sends) {
    const attemptCount = record.attemptCount + 1;
    await updateSyncRecords(write, eq(syncRecords.id, record.id), {
      state: getFailedState(error, attemptCount),
      error: error.code,
      externalId: error.options.externalId ?? record.externalId,
      remoteMessage: error.options.remoteMessage ?? null,
      attemptCount,
      at: new Date(),
    });
  }
  const isConnectionFailure = isTransientCode(error.code) || isBlockingCode(error.code);
  await (isConnectionFailure
    ? recordConnectionFailure(write, destination, error)
    : clearConnectionFailures(write, destination));
}
