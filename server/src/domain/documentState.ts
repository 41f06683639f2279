import {
  EXTRACTED_FIELD_NAMES,
  type DateString,
  type ExtractedFieldName,
  type ExtractedFields,
  type FailureCause,
  type LineItem,
} from './documentFields.ts';

export const DOCUMENT_STATUSES = [
  'queued',
  'processing',
  'ready',
  'needs_review',
  'duplicate',
  'not_invoice',
  'failed',
] as const;
export type DocumentStatus = (typeof DOCUMENT_STATUSES)[number];

export const DOCUMENT_SOURCES = [
  'camera',
  'import',
  'share',
  'email',
  'extension',
  'messaging',
] as const;
export type DocumentSource = (typeof DOCUMENT_SOURCES)[number];

export const FLAG_REASONS = [
  'missing',
  'low_confidence',
  'totals_mismatch',
  'line_items_mismatch',
] as const;
export type FlagReason = (typeof FLAG_REASONS)[number];
export type FlagReasons = Partial<Record<ExtractedFieldName, FlagReason>>;

export const NOTICE_KINDS = ['possible_duplicate', 'bank_details_changed'] as const;
export type NoticeKind = (typeof NOTICE_KINDS)[number];

export const DOCUMENT_OVERRIDES = ['not_duplicate', 'is_invoice'] as const;
export type DocumentOverride = (typeof DOCUMENT_OVERRIDES)[number];

/** The tag that permits a negative gross total. */
export const CREDIT_TAG = 'credit';

export const AMOUNT_FIELD_NAMES = ['netTotal', 'taxTotal', 'grossTotal'] as const;
export type AmountFieldName = (typeof AMOUNT_FIELD_NAMES)[number];

export const EDITABLE_FIELD_NAMES = [
  ...EXTRACTED_FIELD_NAMES,
  'lineItems',
  'isPaid',
  'paidAt',
  'tags',
  'notes',
] as const;
export type EditableFieldName = (typeof EDITABLE_FIELD_NAMES)[number];

export interface EditableFields extends ExtractedFields {
  lineItems: LineItem[];
  isPaid: boolean;
  paidAt: DateString | null;
  tags: string[];
  notes: string;
}

/** ISO 8601 time of the edit that set each field's current value. */
export type FieldEditTimes = Partial<Record<EditableFieldName, string>>;

/** Everything that the edit, flag and status rules read and write. */
export interface DocumentState extends EditableFields {
  status: DocumentStatus;
  flaggedFields: ExtractedFieldName[];
  flagReasons: FlagReasons;
  /** Fields that extraction read with low confidence, or required fields that it did not find. */
  uncertainFields: ExtractedFieldName[];
  /** Fields that a person edited or confirmed. */
  reviewedFields: ExtractedFieldName[];
  fieldEditTimes: FieldEditTimes;
  edited: boolean;
  /** True when the values come from e-invoice XML. */
  isStructured: boolean;
  isInvoice: boolean;
  isDuplicate: boolean;
  failureCause: FailureCause | null;
}

/** Returns the state of a document that has not been processed. */
export function createQueuedState(): DocumentState {
  return {
    vendorName: null,
    vendorTaxId: null,
    invoiceNumber: null,
    invoiceDate: null,
    dueDate: null,
    currency: null,
    netTotal: null,
    taxTotal: null,
    grossTotal: null,
    paymentIban: null,
    paymentReference: null,
    lineItems: [],
    isPaid: false,
    paidAt: null,
    tags: [],
    notes: '',
    status: 'queued',
    flaggedFields: [],
    flagReasons: {},
    uncertainFields: [],
    reviewedFields: [],
    fieldEditTimes: {},
    edited: false,
    isStructured: false,
    isInvoice: true,
    isDuplicate: false,
    failureCause: null,
  };
}

export function isPendingStatus(status: DocumentStatus): boolean {
  return status === 'queued' || status === 'processing';
}
