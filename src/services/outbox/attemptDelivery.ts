import type {FileStorage} from '../../platform/FileStorage';
import {logError} from '../../utils/logError';
import {ApiError, hasErrorCode, isTransientError} from '../api/ApiError';
import {REQUEST_TIMEOUT_MS, type RequestOptions} from '../api/createApiClient';
import {type OutboxEntry, outboxRecordSchema, type OutboxRejection} from './outboxEntry';

/** Sends one entry with `requestOptions`. It can run more than once for the same entry. */
export type SendEntry<Payload> = (
  entry: OutboxEntry<Payload>,
  requestOptions: Omit<RequestOptions, 'headers'>,
) => Promise<void>;

export type DeliveryOutcome =
  | {type: 'delivered'}
  | {type: 'deferred'; retryAfterMs: number | null}
  | {type: 'rejected'; rejection: OutboxRejection};

const fieldErrorsSchema = outboxRecordSchema.shape.rejection.unwrap().shape.errors.catch([]);

function classifyError(error: unknown): DeliveryOutcome {
  if (!(error instanceof ApiError)) {
    logError('Sending an outbox entry', error);
    return {type: 'deferred', retryAfterMs: null};
  }
  if (isTransientError(error) || error.status === 401 || error.status === null) {
    return {type: 'deferred', retryAfterMs: error.retryAfterMs};
  }
  // The server reports a request body that was cut off as malformed.
  if (hasErrorCode(error, 'malformed_request')) {
    return {type: 'deferred', retryAfterMs: null};
  }
  const {code, problem}: ApiError = error;
  return {type: 'rejected', rejection: {code, errors: fieldErrorsSchema.parse(problem.errors)}};
}

/** Aborts the request after `REQUEST_TIMEOUT_MS` without progress. Never rejects. */
export async function attemptDelivery<Payload>(
  fileStorage: FileStorage,
  entry: OutboxEntry<Payload>,
  sendEntry: SendEntry<Payload>,
): Promise<DeliveryOutcome> {
  const abortController = new AbortController();
  let stallTimer: ReturnType<typeof setTimeout> | undefined;

  function restartStallTimer(): void {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
  }

  try {
    // React Native reports a missing file as a network error, which would be retried for ever.
    if (entry.file && (await fileStorage.getSizeBytes(entry.file.path)) === null) {
      return {type: 'rejected', rejection: {code: 'file_missing', errors: []}};
    }
    restartStallTimer();
    await sendEntry(entry, {
      accountKey: entry.accountKey,
      signal: abortController.signal,
      timeoutMs: 0,
      onUploadProgress: restartStallTimer,
    });
    return {type: 'delivered'};
  } catch (error) {
    return classifyError(error);
  } finally {
    clearTimeout(stallTimer);
  }
}
