import {DOCUMENT_STATUS_CHIPS} from '../../../components/DocumentStatusChip';
import type {ListedDocument} from '../../../types/documents';
import {formatDate, toDateString} from '../../../utils/formatDate';
import {formatMoney} from '../../../utils/formatMoney';

export const SYNC_ERROR_LABEL = 'Sync error';
export const PENDING_EDIT_LABEL = 'Changes waiting to send';

export function getDocumentTitle({vendorName, source, fileName}: ListedDocument): string {
  return vendorName ?? (source === 'camera' ? 'Scan' : fileName);
}

export function formatTotal({grossTotal, currency}: ListedDocument): string | null {
  return grossTotal === null ? null : formatMoney(grossTotal, currency);
}

/** Returns "7 Jan · due 18 Jan · travel". `hasYear` is for rows without a month heading. */
export function getDocumentSubtitle(document: ListedDocument, hasYear: boolean): string {
  const {invoiceDate, dueDate, createdAt, isPaid, tags} = document;
  const length = hasYear ? 'medium' : 'short';
  return [
    invoiceDate
      ? formatDate(invoiceDate, length)
      : `Added ${formatDate(toDateString(createdAt), length)}`,
    dueDate && !isPaid && `due ${formatDate(dueDate, 'short')}`,
    tags.join(', '),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Returns the row's text for screen readers. */
export function describeDocument(document: ListedDocument): string {
  return [
    getDocumentTitle(document),
    formatTotal(document),
    getDocumentSubtitle(document, true),
    DOCUMENT_STATUS_CHIPS[document.status].label,
    document.isPaid && 'Paid',
    document.hasSyncError && SYNC_ERROR_LABEL,
    document.hasPendingEdit && PENDING_EDIT_LABEL,
  ]
    .filter(Boolean)
    .join(', ');
}
