import type {ExtractedFieldName, FieldEvidence} from '../../src/domain/documentFields.ts';
import type {DocumentSource} from '../../src/domain/documentState.ts';
import {multiplyDecimals, sumDecimals} from '../../src/domain/money.ts';
import type {Role} from '../../src/domain/policy.ts';
import {createInvoiceFixture, type InvoiceFixture} from '../fixtures/index.ts';
import {SAMPLE_VENDORS, type SampleVendor} from './sampleVendors.ts';

const MS_PER_DAY = 86_400_000;
const PAYMENT_TERM_DAYS = 14;

export interface SampleDocument {
  vendor: keyof typeof SAMPLE_VENDORS;
  ageDays: number;
  /** Null for a document from the mailbox. */
  uploader: Role | null;
  /** How many of the vendor's products are billed. The default is 1. */
  lineCount?: number;
  source?: DocumentSource;
  isPaid?: boolean;
  notes?: string;
  printed?: Partial<InvoiceFixture>;
  /** Fields that count as read with doubt, with their other readings. */
  doubts?: Partial<Record<ExtractedFieldName, FieldEvidence['alternatives']>>;
  variant?: 'credit_note' | 'landscape' | 'password_protected' | 'unprocessed';
}

export const SAMPLE_DOCUMENTS: SampleDocument[] = [
  {vendor: 'landlord', ageDays: 131, uploader: null, isPaid: true},
  {vendor: 'hosting', ageDays: 127, uploader: null, isPaid: true},
  {vendor: 'rail', ageDays: 118, uploader: 'member', isPaid: true},
  {vendor: 'printer', ageDays: 112, uploader: 'owner', lineCount: 3, isPaid: true},
  {vendor: 'software', ageDays: 104, uploader: 'admin', source: 'extension', isPaid: true},
  {vendor: 'landlord', ageDays: 100, uploader: null, lineCount: 2, isPaid: true},
  {vendor: 'hosting', ageDays: 97, uploader: null, isPaid: true},
  {vendor: 'roastery', ageDays: 91, uploader: 'owner', lineCount: 3, isPaid: true},
  {vendor: 'hardware', ageDays: 84, uploader: 'admin', lineCount: 2, isPaid: true},
  {vendor: 'taxi', ageDays: 78, uploader: 'member', source: 'messaging', isPaid: true},
  {vendor: 'software', ageDays: 73, uploader: 'admin', source: 'extension', isPaid: true},
  {vendor: 'landlord', ageDays: 70, uploader: null, isPaid: true},
  {vendor: 'hosting', ageDays: 66, uploader: null, lineCount: 2, isPaid: true},
  {vendor: 'rail', ageDays: 59, uploader: 'owner', lineCount: 3, isPaid: true},
  {vendor: 'hotel', ageDays: 57, uploader: 'owner', lineCount: 2, notes: 'Design festival'},
  {vendor: 'bistro', ageDays: 49, uploader: 'member', lineCount: 2, isPaid: true},
  {vendor: 'printer', ageDays: 45, uploader: 'accountant', lineCount: 2, isPaid: true},
  {vendor: 'software', ageDays: 43, uploader: 'admin', doubts: {currency: ['CAD', 'AUD']}},
  {vendor: 'landlord', ageDays: 39, uploader: null, lineCount: 2, isPaid: true},
  {vendor: 'hosting', ageDays: 36, uploader: null, isPaid: true},
  {vendor: 'printer', ageDays: 33, uploader: null, variant: 'credit_note', notes: 'Misprint'},
  {vendor: 'taxi', ageDays: 29, uploader: 'member', lineCount: 2, printed: {invoiceNumber: null}},
  {
    vendor: 'taxi',
    ageDays: 29,
    uploader: 'member',
    lineCount: 2,
    printed: {invoiceNumber: null, vendorAddressLines: ['7 Canal Row, Bath', 'Customer copy']},
  },
  {vendor: 'hotel', ageDays: 26, uploader: 'member', variant: 'password_protected'},
  {vendor: 'roastery', ageDays: 24, uploader: 'member', isPaid: true, notes: 'Client briefing'},
  {vendor: 'hardware', ageDays: 21, uploader: 'owner', doubts: {vendorName: ['3 Ropewalk']}},
  {vendor: 'bistro', ageDays: 19, uploader: 'member', variant: 'landscape'},
  {vendor: 'rail', ageDays: 17, uploader: 'member', lineCount: 2, isPaid: true},
  {vendor: 'printer', ageDays: 13, uploader: null, isPaid: true},
  {vendor: 'printer', ageDays: 13, uploader: 'owner', source: 'share'},
  {vendor: 'software', ageDays: 12, uploader: 'admin', lineCount: 2, isPaid: true},
  {vendor: 'bistro', ageDays: 11, uploader: 'member', doubts: {grossTotal: ['33.00', '38.30']}},
  {
    vendor: 'landlord',
    ageDays: 9,
    uploader: null,
    printed: {paymentIban: 'GB33BUKB20201555555555'},
  },
  {vendor: 'hotel', ageDays: 8, uploader: 'member', source: 'share'},
  {vendor: 'hosting', ageDays: 7, uploader: null},
  {vendor: 'hardware', ageDays: 6, uploader: 'admin', lineCount: 3, isPaid: true},
  {vendor: 'taxi', ageDays: 5, uploader: 'owner', isPaid: true},
  {vendor: 'rail', ageDays: 4, uploader: 'member', isPaid: true, notes: 'Pitch meeting'},
  {vendor: 'roastery', ageDays: 3, uploader: 'owner', lineCount: 2, printed: {grossTotal: '12.50'}},
  {vendor: 'hosting', ageDays: 2, uploader: 'accountant', lineCount: 2, variant: 'unprocessed'},
];

export function getDateBefore(now: Date, dayCount: number): Date {
  return new Date(now.getTime() - dayCount * MS_PER_DAY);
}

export function getVendor(sample: SampleDocument): SampleVendor {
  return SAMPLE_VENDORS[sample.vendor];
}

/** Computes what the sample shows. Samples of one vendor and age show the same invoice number. */
export function createSampleFixture(sample: SampleDocument, now: Date): InvoiceFixture {
  const {vendorName, vendorAddressLines, taxRate, products, ...vendor} = getVendor(sample);
  const sign = sample.variant === 'credit_note' ? '-' : '';
  const lineItems = products.slice(0, sample.lineCount ?? 1).map(([description, count, price]) => ({
    description,
    quantity: sign + count,
    unitPrice: price,
    taxRate,
    amount: multiplyDecimals(sign + count, price),
  }));
  const netTotal = sumDecimals(lineItems.map(lineItem => lineItem.amount));
  const taxTotal = multiplyDecimals(netTotal, multiplyDecimals(taxRate, '0.01'));
  const formatDate = (ageDays: number): string =>
    getDateBefore(now, ageDays).toISOString().slice(0, 10);
  const invoiceNumber = `${vendor.numberPrefix}${274 - sample.ageDays}`;
  return createInvoiceFixture({
    vendorName,
    vendorAddressLines,
    buyerLines: ['Harbour Studio', '9 Wharf Lane', 'Bristol BS1 4RN'],
    invoiceNumber,
    invoiceDate: formatDate(sample.ageDays),
    dueDate: vendor.format === 'receipt' ? null : formatDate(sample.ageDays - PAYMENT_TERM_DAYS),
    paymentReference: vendor.details?.paymentIban ? invoiceNumber : null,
    lineItems,
    netTotal,
    taxTotal,
    grossTotal: sumDecimals([netTotal, taxTotal]),
    ...vendor.details,
    ...sample.printed,
  });
}
