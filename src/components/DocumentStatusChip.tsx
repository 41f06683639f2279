import type {ReactElement} from 'react';
import type {DocumentStatus} from '../types/api';
import {StatusChip, type StatusChipProps} from './StatusChip';

export const DOCUMENT_STATUS_CHIPS: Record<DocumentStatus, StatusChipProps> = {
  queued: {label: 'Queued', tone: 'neutral', icon: 'clock-outline'},
  processing: {label: 'Reading', tone: 'primary', icon: 'text-recognition'},
  ready: {label: 'Ready', tone: 'success', icon: 'check'},
  needs_review: {label: 'Needs review', tone: 'warning', icon: 'alert-circle-outline'},
  duplicate: {label: 'Duplicate', tone: 'neutral', icon: 'content-copy'},
  not_invoice: {label: 'Not an invoice', tone: 'neutral', icon: 'file-cancel-outline'},
  failed: {label: 'Couldn’t read', tone: 'error', icon: 'alert-outline'},
};

export function DocumentStatusChip({status}: {status: DocumentStatus}): ReactElement {
  return <StatusChip {...DOCUMENT_STATUS_CHIPS[status]} />;
}
