import type {DateString, DecimalString} from './documentFields.ts';
import type {DocumentStatus} from './documentState.ts';
import {toScaledInteger} from './money.ts';
import {getSearchPatterns, type SearchKeys} from './searchText.ts';
import {getVendorKey, normalizeTags} from './text.ts';

export const PAYMENT_STATUSES = ['paid', 'unpaid'] as const;
export type PaymentStatus = (typeof PAYMENT_STATUSES)[number];

/** A document must pass every filter, and any value within a list. An empty list is no filter. */
export interface DocumentFilters {
  ids?: string[];
  /** Vendor names, compared by `getVendorKey`. */
  vendors?: string[];
  mailboxIds?: string[];
  /** Inclusive bounds of the invoice date. */
  dateFrom?: DateString;
  dateTo?: DateString;
  paymentStatus?: PaymentStatus;
  tags?: string[];
  hasSyncError?: boolean;
  statuses?: DocumentStatus[];
}

export const DOCUMENT_SORTS = [
  'date:desc',
  'date:asc',
  'total:desc',
  'total:asc',
  'vendor:asc',
  'vendor:desc',
  'created:desc',
  'created:asc',
] as const;
export type DocumentSort = (typeof DOCUMENT_SORTS)[number];
export type SortField = 'date' | 'total' | 'vendor' | 'created';
export const DEFAULT_DOCUMENT_SORT: DocumentSort = 'date:desc';

/** Sorts documents without a vendor after every name. */
export const MISSING_VENDOR_SORT_KEY = '\u{10FFFF}';

export interface DocumentQuery {
  q?: string;
  filters?: DocumentFilters;
  sort?: DocumentSort;
}

export interface QueryableDocument extends SearchKeys {
  id: string;
  status: DocumentStatus;
  mailboxId: string | null;
  invoiceDate: DateString | null;
  grossTotal: DecimalString | null;
  isPaid: boolean;
  tags: string[];
  hasSyncError: boolean;
  /** ISO 8601 in UTC with milliseconds. */
  createdAt: string;
}

export interface DocumentCounts {
  all: number;
  needsReview: number;
  unpaid: number;
  syncErrors: number;
}

/** Only these statuses denote something to pay, so only they can be `unpaid`. */
export const PAYABLE_STATUSES: readonly DocumentStatus[] = ['ready', 'needs_review'];

export function parseSort(sort: DocumentSort): {field: SortField; isDescending: boolean} {
  const [field, direction] = sort.split(':');
  return {field: field as SortField, isDescending: direction === 'desc'};
}

function isUnpaid(document: QueryableDocument): boolean {
  return !document.isPaid && PAYABLE_STATUSES.includes(document.status);
}

/** Compiles the search and filters of `query` into a predicate. */
export function createDocumentMatcher({
  q = '',
  filters = {},
}: DocumentQuery): (document: QueryableDocument) => boolean {
  const {dateFrom, dateTo, paymentStatus, hasSyncError, mailboxIds = [], statuses = []} = filters;
  const ids = filters.ids ?? [];
  const vendorKeys = (filters.vendors ?? []).map(name => getVendorKey(name) ?? '');
  const tags = normalizeTags(filters.tags ?? []);
  const patterns = getSearchPatterns(q);
  return document =>
    (ids.length === 0 || ids.includes(document.id)) &&
    (statuses.length === 0 || statuses.includes(document.status)) &&
    (hasSyncError === undefined || document.hasSyncError === hasSyncError) &&
    (paymentStatus === undefined ||
      (paymentStatus === 'paid' ? document.isPaid : isUnpaid(document))) &&
    (dateFrom === undefined ||
      (document.invoiceDate !== null && document.invoiceDate >= dateFrom)) &&
    (dateTo === undefined || (document.invoiceDate !== null && document.invoiceDate <= dateTo)) &&
    (vendorKeys.length === 0 ||
      (document.vendorKey !== null && vendorKeys.includes(document.vendorKey))) &&
    (mailboxIds.length === 0 ||
      (document.mailboxId !== null && mailboxIds.includes(document.mailboxId))) &&
    (tags.length === 0 || tags.some(tag => document.tags.includes(tag))) &&
    patterns.every(pattern => document.searchText.includes(pattern));
}

/** Returns the invoice date, or the UTC date of the upload when there is none. */
export function getSortDate(
  document: Pick<QueryableDocument, 'invoiceDate' | 'createdAt'>,
): DateString {
  return document.invoiceDate ?? document.createdAt.slice(0, 10);
}

function getSortKey(document: QueryableDocument, field: SortField): string | bigint {
  switch (field) {
    case 'date':
      return getSortDate(document);
    case 'total':
      return toScaledInteger(document.grossTotal ?? '0');
    case 'vendor':
      return document.vendorKey ?? MISSING_VENDOR_SORT_KEY;
    case 'created':
      return '';
  }
}

/** Returns a sorted copy. Ties are ordered by `createdAt`, then `id`, in the same direction. */
export function sortDocuments<Document extends QueryableDocument>(
  documents: readonly Document[],
  sort: DocumentSort = DEFAULT_DOCUMENT_SORT,
): Document[] {
  const {field, isDescending} = parseSort(sort);
  const direction = isDescending ? -1 : 1;
  return documents
    .map(document => ({
      document,
      key: getSortKey(document, field),
      tieKey: document.createdAt + document.id,
    }))
    .sort((left, right) =>
      (left.key === right.key ? left.tieKey < right.tieKey : left.key < right.key)
        ? -direction
        : direction,
    )
    .map(entry => entry.document);
}

/** Searches, filters and sorts in memory, with the same result as `GET /documents`. */
export function queryDocuments<Document extends QueryableDocument>(
  documents: readonly Document[],
  query: DocumentQuery,
): Document[] {
  return sortDocuments(documents.filter(createDocumentMatcher(query)), query.sort);
}

/** Counts in memory, with the same result as `GET /documents/counts`. */
export function countDocuments(documents: readonly QueryableDocument[]): DocumentCounts {
  return {
    all: documents.length,
    needsReview: documents.filter(document => document.status === 'needs_review').length,
    unpaid: documents.filter(isUnpaid).length,
    syncErrors: documents.filter(document => document.hasSyncError).length,
  };
}
