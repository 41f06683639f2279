import type {DocumentDetail, SyncedDocument} from '../../types/documents';

type DetailOnlyField = Exclude<keyof DocumentDetail, keyof SyncedDocument>;

// A record, so that the compiler reports a field that the API adds to the detail.
const DETAIL_ONLY_FIELDS: Record<DetailOnlyField, true> = {
  attachments: true,
  evidence: true,
  fieldEditTimes: true,
  flagReasons: true,
  hasUnreadLineItems: true,
  isDuplicate: true,
  isInvoice: true,
  isStructured: true,
  lineItems: true,
  mailboxAddress: true,
  notices: true,
  originals: true,
  pages: true,
  reviewedFields: true,
  syncRecords: true,
  uncertainFields: true,
  uploaderName: true,
};

/** Returns `document` without the fields that only a detail has. */
export function convertToListEntry(document: DocumentDetail): SyncedDocument {
  const entries = Object.entries(document).filter(([field]) => !(field in DETAIL_ONLY_FIELDS));
  return Object.fromEntries(entries) as SyncedDocument;
}
