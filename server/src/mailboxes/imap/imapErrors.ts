import type {ImapFlowError} from 'imapflow';
import {OutboundError} from '../../outbound/addressGuard.ts';
import {MailboxError, type MailboxErrorCode} from '../mailboxErrors.ts';

// Response codes of RFC 5530 that describe the server's condition, not the credentials.
const THROTTLING_RESPONSE_CODES = ['LIMIT', 'OVERQUOTA', 'THROTTLED'];
const TEMPORARY_RESPONSE_CODES = ['UNAVAILABLE', 'INUSE'];

export function isTemporaryRefusal(error: unknown): boolean {
  return TEMPORARY_RESPONSE_CODES.includes((error as ImapFlowError).serverResponseCode ?? '');
}

function getErrorCode(error: ImapFlowError): MailboxErrorCode {
  const code = error.code ?? '';
  const responseCode = error.serverResponseCode ?? error.reasonCode ?? '';
  if (
    code === 'ETHROTTLE' ||
    THROTTLING_RESPONSE_CODES.includes(responseCode) ||
    /too many (simultaneous )?connections|bandwidth limits/i.test(error.responseText ?? '')
  ) {
    return 'rate_limited';
  }
  if (isTemporaryRefusal(error) || responseCode === 'SERVERBUG') {
    return 'unavailable';
  }
  // Without a tagged response, the connection was lost during the login.
  if (error.authenticationFailed && error.responseStatus) {
    return 'authentication_failed';
  }
  if (/CERT|UNABLE_TO_VERIFY/.test(code)) {
    return 'certificate_invalid';
  }
  if (/TIMEOUT|ETIMEDOUT/.test(code)) {
    return 'timeout';
  }
  if (code === 'ECONNREFUSED') {
    return 'connection_refused';
  }
  if (/^ERR_(SSL|TLS)|EPROTO/.test(code)) {
    return 'tls_failed';
  }
  if (error.tlsFailed) {
    return code ? 'tls_failed' : 'tls_required';
  }
  return 'unavailable';
}

/** Names the cause. Drops the original error, whose properties can include the login command. */
export function toMailboxError(error: unknown): MailboxError {
  if (error instanceof MailboxError) {
    return error;
  }
  if (error instanceof OutboundError) {
    return new MailboxError(error.code, error.message);
  }
  const imapError = error as ImapFlowError;
  const detail = imapError.code ?? imapError.serverResponseCode ?? imapError.message;
  return new MailboxError(getErrorCode(imapError), detail, imapError.throttleReset ?? null);
}
