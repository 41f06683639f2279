export const MAILBOX_ERROR_CODES = [
  'authentication_failed',
  'authorization_expired',
  'address_not_allowed',
  'host_not_found',
  'connection_refused',
  'timeout',
  'tls_required',
  'tls_failed',
  'certificate_invalid',
  'rate_limited',
  'unavailable',
  'internal_error',
] as const;

export type MailboxErrorCode = (typeof MAILBOX_ERROR_CODES)[number];

/** A failure of the connection to a mailbox, as opposed to a failure of one message. */
export class MailboxError extends Error {
  override name = 'MailboxError';

  /** `detail` is logged, so it must not contain credentials or mail content. */
  constructor(
    readonly code: MailboxErrorCode,
    detail: string,
    readonly retryAfterMs: number | null = null,
  ) {
    super(`Mailbox access failed with ${code}: ${detail}`);
  }
}

/** After these errors a retry with the same credentials cannot succeed and may lock the account. */
export const RECONNECT_ERROR_CODES: MailboxErrorCode[] = [
  'authentication_failed',
  'authorization_expired',
];

export function requiresReconnect(code: MailboxErrorCode | null): boolean {
  return code !== null && RECONNECT_ERROR_CODES.includes(code);
}
