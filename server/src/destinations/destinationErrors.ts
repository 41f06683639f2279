/** A retry with the same settings can succeed. */
export const TRANSIENT_ERROR_CODES = [
  'unavailable',
  'timeout',
  'rate_limited',
  'host_not_found',
  'certificate_invalid',
  'storage_full',
] as const;

/** Every send fails until a person changes something here or at the destination. */
export const BLOCKING_ERROR_CODES = [
  'authentication_failed',
  'permission_denied',
  'address_not_allowed',
  'tls_required',
  'wrong_address',
  'recipient_rejected',
  'client_required',
  'setup_required',
] as const;

/** These concern one document. */
const DOCUMENT_ERROR_CODES = [
  'rejected',
  'already_exists',
  'delivery_unconfirmed',
  'record_locked',
  'pages_missing',
  'internal_error',
] as const;

export const DESTINATION_ERROR_CODES = [
  ...TRANSIENT_ERROR_CODES,
  ...BLOCKING_ERROR_CODES,
  ...DOCUMENT_ERROR_CODES,
] as const;

export type DestinationErrorCode = (typeof DESTINATION_ERROR_CODES)[number];

interface DestinationErrorOptions extends ErrorOptions {
  retryAfterMs?: number;
  /** The remote record that prevents the write. */
  externalId?: string;
  /** The destination's own explanation, as plain text. Users see it. */
  remoteMessage?: string;
}

export class DestinationError extends Error {
  override name = 'DestinationError';

  /** `detail` is logged, so it must not contain credentials or document content. */
  constructor(
    readonly code: DestinationErrorCode,
    detail: string,
    readonly options: DestinationErrorOptions = {},
  ) {
    super(`Destination request failed with ${code}: ${detail}`, {cause: options.cause});
  }
}

export function isTransientCode(code: DestinationErrorCode | null): boolean {
  return TRANSIENT_ERROR_CODES.some(candidate => candidate === code);
}

export function isBlockingCode(code: DestinationErrorCode | null): boolean {
  return BLOCKING_ERROR_CODES.some(candidate => candidate === code);
}
