import {sql} from 'drizzle-orm';
import {
  bigint,
  boolean,
  date,
  index,
  jsonb,
  numeric,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {users} from '../auth/tables.ts';
import {createTimestampColumn} from '../db/columns.ts';
import {
  EXTRACTED_FIELD_NAMES,
  FAILURE_CAUSES,
  type FieldEvidenceMap,
  type LineItem,
} from '../domain/documentFields.ts';
import {MISSING_VENDOR_SORT_KEY} from '../domain/documentQuery.ts';
import {
  DOCUMENT_SOURCES,
  DOCUMENT_STATUSES,
  NOTICE_KINDS,
  type FieldEditTimes,
  type FlagReasons,
} from '../domain/documentState.ts';
import {FILE_KINDS} from '../domain/fileType.ts';
import {mailboxes} from '../mailboxes/tables.ts';
import {workspaces} from '../workspaces/tables.ts';

/** `key` is relative to the document's media directory. */
export interface StoredOriginal {
  key: string;
  fileName: string;
  mime: string;
  extension: string;
  sizeBytes: number;
}

export interface StoredPage {
  key: string;
  width: number;
  height: number;
}

/** The SQL form of the sort keys in domain/documentQuery.ts. Each has an index. */
export const SORT_EXPRESSIONS = {
  date: sql`coalesce(invoice_date, (created_at at time zone 'UTC')::date)`,
  total: sql`coalesce(gross_total, 0)`,
  vendor: sql.raw(
    `(coalesce(vendor_key, chr(${MISSING_VENDOR_SORT_KEY.codePointAt(0)})) collate "C")`,
  ),
};

/** Change rows only through `runDocumentWrite`, which maintains the derived columns. */
export const documents = pgTable(
  'documents',
  {
    id: uuid().primaryKey(),
    workspaceId: uuid()
      .notNull()
      .references(() => workspaces.id, {onDelete: 'cascade'}),
    /** Null when no member added the document, or the uploader's account has been deleted. */
    uploaderId: uuid().references(() => users.id, {onDelete: 'set null'}),
    mailboxId: uuid().references(() => mailboxes.id, {onDelete: 'set null'}),
    source: text({enum: DOCUMENT_SOURCES}).notNull(),
    status: text({enum: DOCUMENT_STATUSES}).notNull(),
    /** The workspace's change numbers at creation and at the latest write. */
    creationNumber: bigint({mode: 'number'}).notNull(),
    changeNumber: bigint({mode: 'number'}).notNull(),
    createdAt: createTimestampColumn().notNull(),
    updatedAt: createTimestampColumn().notNull(),

    vendorName: text(),
    vendorTaxId: text(),
    invoiceNumber: text(),
    invoiceDate: date(),
    dueDate: date(),
    currency: text(),
    netTotal: numeric(),
    taxTotal: numeric(),
    grossTotal: numeric(),
    paymentIban: text(),
    paymentReference: text(),
    isPaid: boolean().notNull(),
    paidAt: date(),
    tags: text().array().notNull(),
    notes: text().notNull(),
    lineItems: jsonb().$type<LineItem[]>().notNull(),
    hasSyncError: boolean().notNull(),

    flaggedFields: text({enum: EXTRACTED_FIELD_NAMES}).array().notNull(),
    flagReasons: jsonb().$type<FlagReasons>().notNull(),
    uncertainFields: text({enum: EXTRACTED_FIELD_NAMES}).array().notNull(),
    reviewedFields: text({enum: EXTRACTED_FIELD_NAMES}).array().notNull(),
    fieldEditTimes: jsonb().$type<FieldEditTimes>().notNull(),
    edited: boolean().notNull(),
    isStructured: boolean().notNull(),
    isInvoice: boolean().notNull(),
    /** True after "This is an invoice", which outlasts reprocessing. */
    isMarkedInvoice: boolean().notNull(),
    failureCause: text({enum: FAILURE_CAUSES}),

    contentHash: text().notNull(),
    duplicateKey: text(),
    isDuplicate: boolean().notNull(),
    duplicateOfId: uuid(),
    /** The value of `duplicateKey`, or '' for none, when a person chose "Not a duplicate". */
    dismissedDuplicateKey: text(),
    possibleDuplicateOfId: uuid(),
    /** Another invoice of the vendor that has a different IBAN. */
    otherIbanDocumentId: uuid(),
    dismissedNotices: text({enum: NOTICE_KINDS}).array().notNull(),

    fileKind: text({enum: FILE_KINDS}).notNull(),
    originals: jsonb().$type<StoredOriginal[]>().notNull(),
    pages: jsonb().$type<StoredPage[]>().notNull(),
    thumbnailKey: text(),

    vendorKey: text(),
    searchText: text().notNull(),
  },
  table => [
    // With the last column, a date filter skips newer uploads without reading their rows.
    index('documents_created_index').on(
      table.workspaceId,
      table.createdAt,
      table.id,
      table.invoiceDate,
    ),
    ...Object.entries(SORT_EXPRESSIONS).map(([name, expression]) =>
      index(`documents_${name}_index`).on(table.workspaceId, expression, table.createdAt, table.id),
    ),
    index('documents_change_index').on(table.workspaceId, table.changeNumber),
    index('documents_status_index').on(
      table.workspaceId,
      table.status,
      table.isPaid,
      table.hasSyncError,
    ),
    index('documents_sync_error_index')
      .on(table.workspaceId)
      .where(sql`has_sync_error`),
    index('documents_invoice_date_index').on(table.workspaceId, table.invoiceDate),
    index('documents_vendor_key_index').on(table.workspaceId, table.vendorKey, table.vendorName),
    index('documents_uploader_index').on(table.uploaderId),
    index('documents_mailbox_index').on(table.mailboxId, table.workspaceId),
    index('documents_content_hash_index').on(table.contentHash),
    index('documents_duplicate_key_index').on(table.duplicateKey),
    index('documents_duplicate_of_index').on(table.duplicateOfId),
    index('documents_possible_duplicate_of_index').on(table.possibleDuplicateOfId),
    index('documents_other_iban_index').on(table.otherIbanDocumentId),
    index('documents_tags_index').using('gin', table.tags),
    // Every search scans the pending list, so it is kept short (in kilobytes).
    index('documents_search_index')
      .using('gin', table.searchText.op('gin_trgm_ops'))
      .with({gin_pending_list_limit: 512}),
  ],
);

/** Details of the latest successful extraction, which lists do not need. */
export const documentExtractions = pgTable('document_extractions', {
  documentId: uuid()
    .primaryKey()
    .references(() => documents.id, {onDelete: 'cascade'}),
  evidence: jsonb().$type<FieldEvidenceMap>().notNull(),
  hasUnreadLineItems: boolean().notNull(),
  headerKey: text(),
});

/** The last change number of each workspace. Its row lock serialises document writes. */
export const documentChangeCounters = pgTable('document_change_counters', {
  workspaceId: uuid()
    .primaryKey()
    .references(() => workspaces.id, {onDelete: 'cascade'}),
  changeNumber: bigint({mode: 'number'}).notNull(),
});

/** The visibility attributes that a document had before it was deleted or lost a tag. */
export const documentRemovals = pgTable(
  'document_removals',
  {
    workspaceId: uuid()
      .notNull()
      .references(() => workspaces.id, {onDelete: 'cascade'}),
    changeNumber: bigint({mode: 'number'}).notNull(),
    documentId: uuid().notNull(),
    uploaderId: uuid(),
    mailboxId: uuid(),
    tags: text().array().notNull(),
  },
  table => [primaryKey({columns: [table.workspaceId, table.changeNumber]})],
);

/** What people corrected, by the vendor's tax ID, IBAN or letterhead. */
export const vendorCorrections = pgTable(
  'vendor_corrections',
  {
    workspaceId: uuid()
      .notNull()
      .references(() => workspaces.id, {onDelete: 'cascade'}),
    /** The corrected document, whose visibility also limits the correction's. */
    documentId: uuid()
      .notNull()
      .references(() => documents.id, {onDelete: 'cascade'}),
    matchKey: text().notNull(),
    correctedAt: createTimestampColumn().notNull(),
    vendorName: text(),
    currency: text(),
    /** The value that `currency` replaced. */
    misreadCurrency: text(),
  },
  table => [
    primaryKey({columns: [table.documentId, table.matchKey]}),
    index('vendor_corrections_match_index').on(table.workspaceId, table.matchKey),
  ],
);

export type DocumentRow = typeof documents.$inferSelect;
