import type {DocumentSource, DocumentStatus, EditableFields} from '../domain/documentState.ts';

export interface ExportedDocument extends Omit<EditableFields, 'lineItems'> {
  id: string;
  status: DocumentStatus;
  source: DocumentSource;
  createdAt: Date;
}

export type CellType = 'text' | 'date' | 'amount';

export interface SpreadsheetColumn {
  title: string;
  type: CellType;
  /** In characters. */
  width: number;
  getValue(document: ExportedDocument): string | null;
}

const STATUS_LABELS: Record<DocumentStatus, string> = {
  queued: 'Queued',
  processing: 'Processing',
  ready: 'Ready',
  needs_review: 'Needs review',
  duplicate: 'Duplicate',
  not_invoice: 'Not an invoice',
  failed: 'Failed',
};

const SOURCE_LABELS: Record<DocumentSource, string> = {
  camera: 'Scan',
  import: 'Import',
  share: 'Shared',
  email: 'Email',
  extension: 'Browser extension',
  messaging: 'Messaging',
};

export const SPREADSHEET_COLUMNS: readonly SpreadsheetColumn[] = [
  {title: 'Invoice date', type: 'date', width: 13, getValue: row => row.invoiceDate},
  {title: 'Vendor', type: 'text', width: 32, getValue: row => row.vendorName},
  {title: 'Tax ID', type: 'text', width: 18, getValue: row => row.vendorTaxId},
  {title: 'Invoice number', type: 'text', width: 18, getValue: row => row.invoiceNumber},
  {title: 'Due date', type: 'date', width: 13, getValue: row => row.dueDate},
  {title: 'Currency', type: 'text', width: 10, getValue: row => row.currency},
  {title: 'Net', type: 'amount', width: 14, getValue: row => row.netTotal},
  {title: 'Tax', type: 'amount', width: 14, getValue: row => row.taxTotal},
  {title: 'Total', type: 'amount', width: 14, getValue: row => row.grossTotal},
  {title: 'Paid', type: 'text', width: 7, getValue: row => (row.isPaid ? 'Yes' : 'No')},
  {title: 'Paid date', type: 'date', width: 13, getValue: row => row.paidAt},
  {title: 'IBAN', type: 'text', width: 28, getValue: row => row.paymentIban},
  {title: 'Payment reference', type: 'text', width: 22, getValue: row => row.paymentReference},
  {title: 'Tags', type: 'text', width: 20, getValue: row => row.tags.join(', ')},
  {title: 'Notes', type: 'text', width: 36, getValue: row => row.notes},
  {title: 'Status', type: 'text', width: 15, getValue: row => STATUS_LABELS[row.status]},
  {title: 'Source', type: 'text', width: 12, getValue: row => SOURCE_LABELS[row.source]},
  {title: 'Document ID', type: 'text', width: 38, getValue: row => row.id},
];
