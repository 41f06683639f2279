/** Codes for failures without a problem details response. All other codes come from the server. */
export type ClientErrorCode =
  | 'network_error'
  | 'timeout'
  | 'cancelled'
  /** No account is signed in, or not the account that the request belongs to. */
  | 'signed_out'
  /** The response is not from a Slipstack server, as behind a captive portal or a proxy. */
  | 'unexpected_response';

interface ApiErrorDetails {
  status?: number;
  retryAfterMs?: number | null;
  problem?: Record<string, unknown>;
}

export class ApiError extends Error {
  override name = 'ApiError';
  readonly code: ClientErrorCode | (string & {});
  /** The HTTP status, or null when no response arrived. */
  readonly status: number | null;
  /** The delay from the `Retry-After` header. */
  readonly retryAfterMs: number | null;
  /** The problem details body with its extension members. Empty without one. */
  readonly problem: Record<string, unknown>;

  constructor(code: ApiError['code'], {status, retryAfterMs, problem}: ApiErrorDetails = {}) {
    super(`API request failed with code ${code} and status ${status ?? 'none'}`);
    this.code = code;
    this.status = status ?? null;
    this.retryAfterMs = retryAfterMs ?? null;
    this.problem = problem ?? {};
  }
}

export function hasErrorCode(error: unknown, ...codes: Array<ApiError['code']>): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Returns true when the same request can succeed later without a change. */
export function isTransientError(error: unknown): boolean {
  if (!(error instanceof ApiError)) {
    return false;
  }
  const {status} = error;
  return (
    hasErrorCode(error, 'network_error', 'timeout', 'unexpected_response') ||
    status === 408 ||
    status === 429 ||
    (status !== null && status >= 500)
  );
}
