import type {Headers, RequestInit} from 'undici';
import type {z} from 'zod';
import type {ServerContext} from '../../context.ts';
import {OutboundError} from '../../outbound/addressGuard.ts';
import {DestinationError, type DestinationErrorCode} from '../destinationErrors.ts';

/** Covers the whole exchange, including a 20 MB upload. */
const REQUEST_TIMEOUT_MS = 120_000;
const MAX_RETRY_AFTER_MS = 3_600_000;

const ERROR_CODES_BY_STATUS: Partial<Record<number, DestinationErrorCode>> = {
  401: 'authentication_failed',
  403: 'permission_denied',
  404: 'wrong_address',
  405: 'wrong_address',
  408: 'timeout',
  423: 'unavailable',
  429: 'rate_limited',
  501: 'wrong_address',
  504: 'timeout',
  507: 'storage_full',
};

export interface RemoteRequest extends Pick<RequestInit, 'method' | 'body'> {
  headers?: Record<string, string>;
}

export interface RemoteResponse {
  status: number;
  ok: boolean;
  headers: Headers;
  body: Buffer;
}

function getTransportErrorCode(error: Error): DestinationErrorCode {
  if (error instanceof OutboundError) {
    return error.code;
  }
  const causeCode = String((error.cause as {code?: string} | undefined)?.code);
  if (error.name === 'TimeoutError' || /TIMEOUT|TIMEDOUT/.test(causeCode)) {
    return 'timeout';
  }
  return /CERT|UNABLE_TO_VERIFY/.test(causeCode) ? 'certificate_invalid' : 'unavailable';
}

/** Sends a request through the address guard and reads the whole response, whatever its status. */
export async function sendRequest(
  {guardedFetch}: ServerContext,
  url: string,
  {method = 'GET', headers, body}: RemoteRequest = {},
): Promise<RemoteResponse> {
  try {
    const response = await guardedFetch(url, {
      method,
      body,
      // Nextcloud shows the user agent on its consent page.
      headers: {'User-Agent': 'Slipstack', ...headers},
      // A redirect can turn a write into a GET, whose success would count as the write's.
      redirect: method === 'GET' || method === 'HEAD' ? 'follow' : 'manual',
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const {status, ok} = response;
    return {status, ok, headers: response.headers, body: Buffer.from(await response.arrayBuffer())};
  } catch (error) {
    const code = getTransportErrorCode(error as Error);
    throw new DestinationError(code, `${method} got no response`, {cause: error});
  }
}

function parseRetryAfterMs(header: string | null): number | undefined {
  const delayMs = /^\d+$/.test(header ?? '')
    ? Number(header) * 1000
    : Date.parse(header ?? '') - Date.now();
  return delayMs > 0 ? Math.min(delayMs, MAX_RETRY_AFTER_MS) : undefined;
}

export function createStatusError(
  {status, headers}: RemoteResponse,
  remoteMessage?: string,
): DestinationError {
  const codeByClass = status >= 500 ? 'unavailable' : status >= 400 ? 'rejected' : 'wrong_address';
  return new DestinationError(ERROR_CODES_BY_STATUS[status] ?? codeByClass, `status ${status}`, {
    retryAfterMs: parseRetryAfterMs(headers.get('retry-after')),
    remoteMessage,
  });
}

export function requireSuccess(response: RemoteResponse): RemoteResponse {
  if (!response.ok) {
    throw createStatusError(response);
  }
  return response;
}

/** Returns the JSON body of a successful response. */
export function parseResponse<Result>(response: RemoteResponse, schema: z.ZodType<Result>): Result {
  const text = requireSuccess(response).body.toString();
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    throw new DestinationError('wrong_address', 'the response body is not the expected JSON');
  }
}

export function formatBasicAuthorization(username: string, password: string): string {
  return `Basic ${Buffer.from(`${username}:${password}`).toString('base64')}`;
}
