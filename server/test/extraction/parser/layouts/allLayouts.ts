import {AMERICAN_RECEIPTS} from './americanReceipts.ts';
import {COMMONWEALTH_AND_ASIAN_RECEIPTS} from './commonwealthAndAsianReceipts.ts';
import {ENGLISH_INVOICES} from './englishInvoices.ts';
import {EUROPEAN_INVOICES} from './europeanInvoices.ts';
import {EUROPEAN_RECEIPTS} from './europeanReceipts.ts';
import {IRREGULAR_INVOICES} from './irregularInvoices.ts';
import {IRREGULAR_RECEIPTS} from './irregularReceipts.ts';
import {MISLEADING_INVOICES} from './misleadingInvoices.ts';
import {MISLEADING_RECEIPTS} from './misleadingReceipts.ts';
import {TERSE_RECEIPTS} from './terseReceipts.ts';
import {TRAVEL_AND_ONLINE_DOCUMENTS} from './travelAndOnlineDocuments.ts';

export const RECEIPT_LAYOUTS = [
  ...AMERICAN_RECEIPTS,
  ...COMMONWEALTH_AND_ASIAN_RECEIPTS,
  ...EUROPEAN_RECEIPTS,
  ...IRREGULAR_RECEIPTS,
  ...MISLEADING_RECEIPTS,
  ...TERSE_RECEIPTS,
];

export const INVOICE_LAYOUTS = [
  ...ENGLISH_INVOICES,
  ...EUROPEAN_INVOICES,
  ...IRREGULAR_INVOICES,
  ...MISLEADING_INVOICES,
  ...TRAVEL_AND_ONLINE_DOCUMENTS,
];
