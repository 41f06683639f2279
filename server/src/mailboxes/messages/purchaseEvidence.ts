import type {ExtractionSuccess} from '../../extraction/types.ts';
import {mentionsInvoice} from './billingTerms.ts';

const PERSONAL_FINANCE_TERMS =
  /pay ?slip|pay ?stub|net pay\b|\bsalary\b|(bank|card) statement|closing balance|tax return|(entgelt|gehalts|lohn)abrechnung|kontoauszug|steuerbescheid|bulletin de (paie|salaire)|relevé de compte|n[óo]mina\b|busta paga|estratto conto|loonstrook|rekeningafschrift/iu;

const SALE_TERMS =
  /\b(vat|gst|hst|sales tax|mwst|ust|tva|iva|btw|moms|amount (paid|due)|payment method|paid (with|by)|visa|mastercard|amex|paypal|cash|cashier|order (no|number|total|confirmation)|booking (ref\w*|number)|bestellnummer)\b|order ?#/i;

const MAX_LABEL_WORD_COUNT = 8;

type Extraction = Pick<ExtractionSuccess, 'isInvoice' | 'method' | 'text' | 'fields'>;

/** Sentences are left out, because a letter can mention an invoice without being one. */
function getLabelText(text: string): string {
  return text
    .split('\n')
    .filter(line => line.trim().split(/\s+/).length <= MAX_LABEL_WORD_COUNT)
    .join('\n');
}

/**
 * The extractor's classifier gives the benefit of the doubt, since a person chose to upload the
 * file. Nobody chose a mail part, and a payslip or a bank statement also has dates and totals, so
 * it must show that it records a purchase. `isAnnounced` is true when its subject or name says so.
 */
export function isPurchaseDocument(extraction: Extraction, isAnnounced: boolean): boolean {
  const {isInvoice, method, text, fields} = extraction;
  if (!isInvoice || method === 'xml') {
    return isInvoice;
  }
  const labelText = getLabelText(text);
  if (PERSONAL_FINANCE_TERMS.test(text)) {
    return (
      fields.invoiceNumber !== null && /invoice|(?<!ab)rechnung|fa[ct]tur|factuur/i.test(labelText)
    );
  }
  return (
    isAnnounced ||
    fields.taxTotal !== null ||
    mentionsInvoice(labelText) ||
    SALE_TERMS.test(labelText)
  );
}
