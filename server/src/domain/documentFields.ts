/** A decimal number in plain notation, such as `-1234.50`. Never converted to floating point. */
export type DecimalString = string;

/** A calendar date, `YYYY-MM-DD`. */
export type DateString = string;

export const EXTRACTED_FIELD_NAMES = [
  'vendorName',
  'vendorTaxId',
  'invoiceNumber',
  'invoiceDate',
  'dueDate',
  'currency',
  'netTotal',
  'taxTotal',
  'grossTotal',
  'paymentIban',
  'paymentReference',
] as const;

export type ExtractedFieldName = (typeof EXTRACTED_FIELD_NAMES)[number];

/** Field values. `null` means that the field is not on the document or could not be read. */
export type ExtractedFields = Record<ExtractedFieldName, string | null>;

export interface LineItem {
  description: string;
  quantity: DecimalString;
  unitPrice: DecimalString;
  /** Percentage, or null when unknown. */
  taxRate: DecimalString | null;
  /** Net amount of the line. */
  amount: DecimalString;
}

/** A rectangle on a stored page image, in fractions (0 to 1) of the image's width and height. */
export interface PageRegion {
  /** Starts at 1. */
  pageNumber: number;
  x: number;
  y: number;
  width: number;
  height: number;
}

/** How extraction obtained one field. */
export interface FieldEvidence {
  /** 0 to 1. */
  confidence: number;
  region: PageRegion | null;
  /** Runner-up values, most likely first, in the same format as the field. */
  alternatives: string[];
}

export type FieldEvidenceMap = Partial<Record<ExtractedFieldName, FieldEvidence>>;

export const FAILURE_CAUSES = [
  'password_protected',
  'damaged',
  'too_many_pages',
  'too_large',
  'timeout',
  'internal_error',
] as const;

export type FailureCause = (typeof FAILURE_CAUSES)[number];
