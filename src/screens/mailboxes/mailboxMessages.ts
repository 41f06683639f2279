import type {StatusChipProps} from '../../components';
import {hasErrorCode} from '../../services/api/ApiError';
import {getErrorMessage} from '../../services/api/getErrorMessage';
import {CONSENT_MESSAGES} from '../../services/consent/createConsentService';
import type {Mailbox} from '../../services/mailboxes/createMailboxService';
import type {Schemas} from '../../types/api';
import {formatDateTime} from '../../utils/formatDate';
import {MAX_FILE_SIZE_MB} from '../../../server/src/domain/limits';

type MailboxErrorCode = Schemas['MailboxErrorCode'];

const CONNECTION_MESSAGES: Record<MailboxErrorCode, string> = {
  authentication_failed:
    'The mail server didn’t accept this username and password. Some providers need an app password.',
  authorization_expired: 'Slipstack’s access to this mailbox has expired or was withdrawn.',
  address_not_allowed:
    'This address is on a private network. Whoever runs your Slipstack server can allow it.',
  host_not_found: 'We can’t find a mail server with this name.',
  connection_refused: 'The mail server isn’t accepting connections on this port.',
  timeout: 'The mail server didn’t answer in time.',
  tls_required: 'The mail server offers no encryption on this port. Turn on SSL and use port 993.',
  tls_failed:
    'We couldn’t make a secure connection. SSL is usually on for port 993 and off for port 143.',
  certificate_invalid:
    'The mail server’s certificate has expired, isn’t trusted or is for another name.',
  rate_limited: 'The mail provider has asked us to slow down.',
  unavailable: 'The mail server isn’t available right now.',
  internal_error: 'Something went wrong on our side. Your mail is untouched.',
};

export const SKIP_REASON_LABELS: Record<Schemas['SkippedInvoice']['reason'], string> = {
  too_large: `Too large (the limit is ${MAX_FILE_SIZE_MB} MB)`,
  too_many_pages: 'Too many pages',
  password_protected: 'Protected by a password',
  damaged: 'The file is damaged',
  unreadable: 'Couldn’t be read',
  not_recognised: 'Not recognised as an invoice',
};

export function describeConnectionError(
  code: MailboxErrorCode,
  provider: Mailbox['provider'],
): string {
  return code === 'authentication_failed' && provider !== 'imap'
    ? 'The provider didn’t let us read this mailbox. Allow access to mail, and check that IMAP is on in its settings.'
    : CONNECTION_MESSAGES[code];
}

/** Returns what the server's connection test found, or null for any other error. */
export function getConnectionProblem(
  error: unknown,
): {field: string; code: MailboxErrorCode} | null {
  return hasErrorCode(error, 'mailbox_connection_failed')
    ? ((error.problem.errors as Array<{field: string; code: MailboxErrorCode}>)[0] ?? null)
    : null;
}

export function getMailboxErrorMessage(error: unknown): string {
  return getErrorMessage(error, {
    ...CONSENT_MESSAGES,
    mailbox_not_connected: 'Reconnect this mailbox first.',
    backfill_running: 'This mailbox is already being searched.',
  });
}

/** Explains why an attempt to connect a mailbox of `provider` was rejected with `error`. */
export function describeConnectFailure(error: unknown, provider: Mailbox['provider']): string {
  const problem = getConnectionProblem(error);
  return problem ? describeConnectionError(problem.code, provider) : getMailboxErrorMessage(error);
}

export function getMailboxStatus({state, backfill}: Mailbox): StatusChipProps {
  if (state === 'disconnected') {
    return {label: 'Disconnected', tone: 'neutral', icon: 'link-off'};
  }
  if (state === 'error') {
    return {label: 'Needs attention', tone: 'error', icon: 'alert-circle-outline'};
  }
  return backfill.state === 'running'
    ? {label: 'Searching', tone: 'primary', icon: 'history'}
    : {label: 'Connected', tone: 'success', icon: 'check'};
}

export function describeLastFetch({isFetchPending, lastFetchAt}: Mailbox): string {
  if (isFetchPending) {
    return 'Checking now…';
  }
  return lastFetchAt ? `Last checked: ${formatDateTime(lastFetchAt)}` : 'Not checked yet';
}
