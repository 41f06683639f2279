import {hasErrorCode} from '../../services/api/ApiError';
import {getErrorMessage} from '../../services/api/getErrorMessage';
import {CONSENT_MESSAGES} from '../../services/consent/createConsentService';
import type {Schemas} from '../../types/api';

export type DestinationErrorCode = Schemas['DestinationErrorCode'];

export const DESTINATION_ERROR_MESSAGES: Record<DestinationErrorCode, string> = {
  authentication_failed: 'Slipstack’s access has expired or was withdrawn.',
  permission_denied: 'The connected account isn’t allowed to do this. Check its permissions there.',
  address_not_allowed:
    'This address is on a private network. Whoever runs your Slipstack server can allow it.',
  tls_required: 'The address must start with https://.',
  host_not_found: 'We can’t find a server with this name.',
  certificate_invalid:
    'The server’s certificate has expired, isn’t trusted or is for another name.',
  wrong_address: 'This address doesn’t lead to the service we expected.',
  unavailable: 'The destination isn’t available right now.',
  timeout: 'The destination didn’t answer in time.',
  rate_limited: 'Too many documents were sent in a short time.',
  storage_full: 'The drive is full. Free up some space there.',
  recipient_rejected:
    'The mail server refused this address. Check that the bills inbox still exists.',
  client_required: 'This site needs an OAuth client for Slipstack.',
  setup_required: 'The company and accounts to book to haven’t been chosen yet.',
  rejected: 'The destination refused this document.',
  already_exists: 'An invoice with this number but another total is already there.',
  delivery_unconfirmed:
    'The connection broke while we were emailing it. Check whether it arrived before you send it again.',
  record_locked: 'It was changed or removed at the destination, so we’ve left it as it is.',
  pages_missing: 'Its file couldn’t be read, so there’s no PDF to email.',
  internal_error: 'Something went wrong on our side.',
};

/** Returns what the server's connection test found, or null for any other error. */
export function getConnectionErrorCode(error: unknown): DestinationErrorCode | null {
  return hasErrorCode(error, 'destination_connection_failed')
    ? ((error.problem.errors as Array<{code: DestinationErrorCode}>)[0]?.code ?? null)
    : null;
}

export function getDestinationErrorMessage(error: unknown): string {
  const code = getConnectionErrorCode(error);
  return code
    ? DESTINATION_ERROR_MESSAGES[code]
    : getErrorMessage(error, {
        ...CONSENT_MESSAGES,
        no_destination: 'This destination is no longer connected.',
        document_not_ready: 'Only a document that’s ready can be sent.',
        already_sent: 'This document has already been sent there.',
      });
}
