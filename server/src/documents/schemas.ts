import {z} from 'zod';
import {syncRecordSchema} from '../destinations/schemas.ts';
import {EXTRACTED_FIELD_NAMES, FAILURE_CAUSES} from '../domain/documentFields.ts';
import {
  DOCUMENT_SOURCES,
  DOCUMENT_STATUSES,
  EDITABLE_FIELD_NAMES,
  FLAG_REASONS,
  NOTICE_KINDS,
} from '../domain/documentState.ts';
import {FILE_KINDS} from '../domain/fileType.ts';
import {idSchema, timestampSchema} from '../http/schemas.ts';

const decimalSchema = z.string().meta({description: 'A decimal number, such as `-1234.50`.'});
const dateSchema = z.string().meta({format: 'date'});

export const fieldNameSchema = z.enum(EXTRACTED_FIELD_NAMES).meta({id: 'ExtractedFieldName'});
export const documentStatusSchema = z.enum(DOCUMENT_STATUSES).meta({id: 'DocumentStatus'});
export const noticeKindSchema = z.enum(NOTICE_KINDS).meta({id: 'NoticeKind'});

/** An object with an optional property per key. */
function createPartialMapSchema<Key extends string, Value extends z.ZodType>(
  keys: readonly Key[],
  valueSchema: Value,
): z.ZodObject<Record<Key, z.ZodOptional<Value>>> {
  const entries = keys.map(key => [key, valueSchema.optional()]);
  return z.object(Object.fromEntries(entries) as Record<Key, z.ZodOptional<Value>>);
}

export const lineItemShape = {
  description: z.string(),
  quantity: decimalSchema,
  unitPrice: decimalSchema,
  taxRate: decimalSchema.nullable(),
  amount: decimalSchema,
};

export const editableFieldsShape = {
  vendorName: z.string().nullable(),
  vendorTaxId: z.string().nullable(),
  invoiceNumber: z.string().nullable(),
  invoiceDate: dateSchema.nullable(),
  dueDate: dateSchema.nullable(),
  currency: z.string().nullable(),
  netTotal: decimalSchema.nullable(),
  taxTotal: decimalSchema.nullable(),
  grossTotal: decimalSchema.nullable(),
  paymentIban: z.string().nullable(),
  paymentReference: z.string().nullable(),
  isPaid: z.boolean(),
  paidAt: dateSchema.nullable(),
  tags: z.array(z.string()),
  notes: z.string(),
};

const documentPermissionsSchema = z
  .object({
    canEdit: z.boolean(),
    canDelete: z.boolean(),
    canReprocess: z.boolean(),
    canSend: z.boolean(),
  })
  .meta({id: 'DocumentPermissions'});

const summaryShape = {
  id: idSchema,
  workspaceId: idSchema,
  uploaderId: idSchema.nullable(),
  mailboxId: idSchema.nullable(),
  source: z.enum(DOCUMENT_SOURCES).meta({id: 'DocumentSource'}),
  status: documentStatusSchema,
  failureCause: z.enum(FAILURE_CAUSES).meta({id: 'FailureCause'}).nullable(),
  duplicateOfId: idSchema.nullable().meta({description: 'Null when the original is hidden.'}),
  ...editableFieldsShape,
  flaggedFields: z.array(fieldNameSchema),
  edited: z.boolean(),
  hasSyncError: z.boolean(),
  fileKind: z.enum(FILE_KINDS),
  fileName: z.string().meta({description: 'The name of the first original file.'}),
  contentHash: z.string(),
  pageCount: z.int().meta({description: 'The number of uploaded files until pages exist.'}),
  pageKeys: z
    .array(z.string())
    .meta({description: 'One per page image. A key changes whenever its image does.'}),
  thumbnailKey: z.string().nullable(),
  permissions: documentPermissionsSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema.meta({description: 'Increases with every change.'}),
};

const searchKeysShape = {searchText: z.string(), vendorKey: z.string().nullable()};

const documentSummarySchema = z.object(summaryShape).meta({id: 'DocumentSummary'});

const syncedDocumentSchema = z
  .object({...summaryShape, ...searchKeysShape})
  .meta({id: 'SyncedDocument', description: 'A summary with the keys for offline search.'});

const fieldEvidenceSchema = z
  .object({
    confidence: z.number(),
    region: z
      .object({
        pageNumber: z.int(),
        x: z.number(),
        y: z.number(),
        width: z.number(),
        height: z.number(),
      })
      .meta({id: 'PageRegion', description: 'In fractions of the page image.'})
      .nullable(),
    alternatives: z.array(z.string()),
  })
  .meta({id: 'FieldEvidence'});

const fileShape = {fileName: z.string(), mime: z.string(), sizeBytes: z.int()};

export const attachmentSchema = z
  .object({id: idSchema, documentId: idSchema, ...fileShape, createdAt: timestampSchema})
  .meta({id: 'Attachment'});

const noticeSchema = z
  .object({
    kind: noticeKindSchema,
    relatedDocumentId: idSchema,
    previousIban: z.string().nullable().meta({description: 'Set for `bank_details_changed`.'}),
  })
  .meta({id: 'DocumentNotice'});

export const documentSchema = z
  .object({
    ...summaryShape,
    ...searchKeysShape,
    lineItems: z.array(z.object(lineItemShape).meta({id: 'LineItem'})),
    hasUnreadLineItems: z.boolean(),
    flagReasons: createPartialMapSchema(
      EXTRACTED_FIELD_NAMES,
      z.enum(FLAG_REASONS).meta({id: 'FlagReason'}),
    ),
    evidence: createPartialMapSchema(EXTRACTED_FIELD_NAMES, fieldEvidenceSchema),
    uncertainFields: z.array(fieldNameSchema),
    reviewedFields: z.array(fieldNameSchema),
    fieldEditTimes: createPartialMapSchema(EDITABLE_FIELD_NAMES, z.string()),
    isStructured: z.boolean(),
    isInvoice: z.boolean(),
    isDuplicate: z.boolean(),
    notices: z.array(noticeSchema),
    uploaderName: z.string().nullable(),
    mailboxAddress: z.string().nullable(),
    pages: z.array(z.object({key: z.string(), width: z.int(), height: z.int()})),
    originals: z.array(z.object(fileShape).meta({id: 'OriginalFile'})),
    attachments: z.array(attachmentSchema),
    syncRecords: z.array(syncRecordSchema),
  })
  .meta({id: 'Document'});

export const documentPageSchema = z
  .object({items: z.array(documentSummarySchema), nextCursor: z.string().nullable()})
  .meta({id: 'DocumentList'});

export const documentCountsSchema = z
  .object({all: z.int(), needsReview: z.int(), unpaid: z.int(), syncErrors: z.int()})
  .meta({id: 'DocumentCounts'});

const namedValueSchema = z.object({name: z.string(), documentCount: z.int()});

export const documentValuesSchema = z
  .object({
    vendors: z.array(namedValueSchema),
    tags: z.array(namedValueSchema),
    mailboxes: z.array(z.object({id: idSchema, address: z.string(), documentCount: z.int()})),
  })
  .meta({id: 'DocumentValues', description: 'Most frequent first.'});

export const documentSyncSchema = z
  .object({
    isReset: z.boolean().meta({description: 'Discard the cached documents before applying this.'}),
    isTruncated: z.boolean().meta({description: 'True on a reset that `maxCount` has limited.'}),
    removedIds: z.array(idSchema).meta({description: 'Apply these before `items`.'}),
    items: z.array(syncedDocumentSchema),
    cursor: z.string(),
    hasMore: z.boolean(),
  })
  .meta({id: 'DocumentSync'});

export type DocumentPermissions = z.infer<typeof documentPermissionsSchema>;
export type DocumentSummary = z.infer<typeof documentSummarySchema>;
export type DocumentDetail = z.infer<typeof documentSchema>;
export type DocumentPage = z.infer<typeof documentPageSchema>;
export type DocumentValues = z.infer<typeof documentValuesSchema>;
export type DocumentSync = z.infer<typeof documentSyncSchema>;
export type DocumentNotice = z.infer<typeof noticeSchema>;
export type Attachment = z.infer<typeof attachmentSchema>;
