import {describe, expect, it} from 'vitest';
import {INVOICE_LAYOUTS, RECEIPT_LAYOUTS} from './layouts/allLayouts.ts';
import {parseText} from './parseText.ts';

describe.each([
  {group: 'receipts from OCR', layouts: RECEIPT_LAYOUTS, source: 'ocr'},
  {group: 'invoices from OCR', layouts: INVOICE_LAYOUTS, source: 'ocr'},
  {group: 'invoices from a text layer', layouts: INVOICE_LAYOUTS, source: 'text_layer'},
] as const)('$group', ({layouts, source}) => {
  it.each(layouts)('reads without a flag: $name', ({text, summary, fields, itemAmounts}) => {
    const parsed = parseText(text, {source});
    const {vendorName, invoiceDate, currency, netTotal, taxTotal, grossTotal} = parsed;

    expect({
      ...parsed,
      summary: [vendorName, invoiceDate, currency, netTotal, taxTotal, grossTotal]
        .map(value => value ?? '-')
        .join(' | '),
      itemAmounts: parsed.lineItems.map(item => item.amount).join(' '),
    }).toMatchObject({summary, status: 'ready', ...fields, ...(itemAmounts && {itemAmounts})});
  });
});
