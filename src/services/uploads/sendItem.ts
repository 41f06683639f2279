import {z} from 'zod';
import type {FileStorage} from '../../platform/FileStorage';
import {logError} from '../../utils/logError';
import {ApiError} from '../api/ApiError';
import {type ApiClient, REQUEST_TIMEOUT_MS} from '../api/createApiClient';
import {removeUnusedFiles} from './pageFiles';
import type {SendOutcome} from './transitions';
import type {UploadErrorCode, UploadItem} from './uploadItem';

/** A timer that fires this much too late shows that the system had suspended the app. */
const SUSPENSION_THRESHOLD_MS = 5000;

const PERMANENT_ERRORS_BY_STATUS: Partial<Record<number, UploadErrorCode>> = {
  413: 'too_large',
  415: 'unsupported_type',
  422: 'rejected',
};

/** These statuses are permanent only in a response from Slipstack; a proxy can send them too. */
const PERMANENT_PROBLEMS_BY_STATUS: Partial<Record<number, UploadErrorCode>> = {
  400: 'rejected',
  403: 'forbidden',
  404: 'workspace_removed',
};

const responseSchema = z.object({documentId: z.string().min(1)});

export interface SendRequest {
  item: UploadItem;
  abortController: AbortController;
  onProgress(percentage: number): void;
}

function createTransientFailure(
  error: UploadErrorCode,
  retryAfterMs: number | null = null,
): SendOutcome {
  return {type: 'transientFailure', error, retryAfterMs};
}

function classifyApiError(error: ApiError): SendOutcome {
  const {code, status, retryAfterMs} = error;
  const isSlipstackResponse = code !== 'unexpected_response';
  if (code === 'cancelled' || code === 'signed_out' || status === 401) {
    return {type: 'cancelled'};
  }
  if (status === null) {
    return {type: 'connectionLost'};
  }
  if (code === 'membership_revoked') {
    return {type: 'permanentFailure', error: 'workspace_removed'};
  }
  if (code === 'too_many_pages') {
    return {type: 'permanentFailure', error: 'too_many_pages'};
  }
  const permanentError =
    PERMANENT_ERRORS_BY_STATUS[status] ??
    (isSlipstackResponse && PERMANENT_PROBLEMS_BY_STATUS[status]);
  if (permanentError) {
    return {type: 'permanentFailure', error: permanentError};
  }
  if (status === 429 || status === 503) {
    return createTransientFailure('server_busy', retryAfterMs);
  }
  return createTransientFailure(status >= 500 ? 'server_error' : 'unexpected_response');
}

/** Resolves to null when a page's file no longer exists. */
async function buildForm(fileStorage: FileStorage, item: UploadItem): Promise<FormData | null> {
  const form = new FormData();
  form.append('source', item.source);
  for (const page of item.pages) {
    // React Native reports a missing file as a network error, which would be retried for ever.
    if ((await fileStorage.getSizeBytes(page.path)) === null) {
      return null;
    }
    await fileStorage.appendToForm(form, 'files', page);
  }
  return form;
}

/** Sends one item and classifies the result. Never rejects. */
export async function sendItem(
  {api, fileStorage}: {api: ApiClient; fileStorage: FileStorage},
  {item, abortController, onProgress}: SendRequest,
): Promise<SendOutcome> {
  let stallTimer: ReturnType<typeof setTimeout> | undefined;
  let stallOutcome: SendOutcome | undefined;
  let sentByteCount = 0;
  let isSettled = false;

  function restartStallTimer(): void {
    const deadlineMs = Date.now() + REQUEST_TIMEOUT_MS;
    clearTimeout(stallTimer);
    stallTimer = setTimeout(() => {
      const wasSuspended = Date.now() - deadlineMs > SUSPENSION_THRESHOLD_MS;
      stallOutcome = wasSuspended ? {type: 'cancelled'} : createTransientFailure('timeout');
      abortController.abort();
    }, REQUEST_TIMEOUT_MS);
  }

  try {
    const form = await buildForm(fileStorage, item);
    if (!form) {
      return {type: 'permanentFailure', error: 'file_missing'};
    }
    // Recovery from a damaged record must find only the revision that the server has seen.
    await removeUnusedFiles(fileStorage, item);
    restartStallTimer();
    const response = await api.request('post', '/uploads', {
      accountKey: item.accountKey,
      query: {workspaceId: item.workspaceId},
      headers: {'Idempotency-Key': item.localId},
      body: form,
      signal: abortController.signal,
      timeoutMs: 0,
      onUploadProgress({loaded, total}) {
        // axios throttles this callback, so it can run after the request has ended.
        if (!isSettled && loaded > sentByteCount) {
          sentByteCount = loaded;
          restartStallTimer();
          onProgress(total ? Math.min(100, Math.floor((loaded / total) * 100)) : 0);
        }
      },
    });
    const documentId = responseSchema.safeParse(response).data?.documentId;
    return documentId
      ? {type: 'accepted', documentId}
      : createTransientFailure('unexpected_response');
  } catch (error) {
    if (error instanceof ApiError) {
      return stallOutcome ?? classifyApiError(error);
    }
    logError(`Reading the pages of upload ${item.localId}`, error);
    return createTransientFailure('file_unreadable');
  } finally {
    isSettled = true;
    clearTimeout(stallTimer);
  }
}
