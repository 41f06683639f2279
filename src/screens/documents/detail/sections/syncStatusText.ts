import type {SyncRecord} from '../../../../services/destinations/createDestinationService';
import type {ColorName} from '../../../../theme';
import {formatDateTime} from '../../../../utils/formatDate';
import {DESTINATION_ERROR_MESSAGES} from '../../../destinations/destinationMessages';

interface SyncStatusText {
  label: string;
  color: ColorName;
  explanation?: string;
}

export function describeSyncRecord(record: SyncRecord, isReady: boolean): SyncStatusText {
  const {state, error, remoteMessage, sentAt, externalId, destination} = record;
  const cause = [error && DESTINATION_ERROR_MESSAGES[error], remoteMessage && `“${remoteMessage}”`]
    .filter(Boolean)
    .join(' ');
  if (state === 'error') {
    return {label: 'Sync error', color: 'errorText', explanation: cause};
  }
  if (state === 'pending') {
    return {
      label: isReady && !error ? 'Sending…' : 'Waiting to send',
      color: 'primaryText',
      explanation: cause && `${cause} We’ll try again shortly.`,
    };
  }
  if (record.isChangedSinceSent) {
    const explanation = cause || 'The destination has the details from before the edit.';
    return {label: 'Changed since sent', color: 'warningText', explanation};
  }
  const reference = destination.kind === 'bills_inbox' ? null : externalId;
  return {
    label: `Sent · ${formatDateTime(sentAt ?? record.at)}`,
    color: 'successText',
    explanation: reference ?? undefined,
  };
}
