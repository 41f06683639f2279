import type {ExtractedFields} from './documentFields.ts';
import {normalizeDecimal} from './money.ts';
import {getIdentifierKey, getVendorKey} from './text.ts';

/**
 * Returns the key that duplicates share, or null unless vendor, invoice number and gross total
 * are all present.
 */
export function getDuplicateKey(
  fields: Pick<ExtractedFields, 'vendorName' | 'invoiceNumber' | 'grossTotal'>,
): string | null {
  const vendorKey = getVendorKey(fields.vendorName);
  const numberKey = getIdentifierKey(fields.invoiceNumber);
  if (vendorKey === null || numberKey === null || fields.grossTotal === null) {
    return null;
  }
  return [vendorKey, numberKey, normalizeDecimal(fields.grossTotal)].join('|');
}
