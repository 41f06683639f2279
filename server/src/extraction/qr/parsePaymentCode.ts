import {normalizeIban} from '../normalizeIban.ts';

export interface PaymentDetails {
  paymentIban: string;
  paymentReference: string | null;
}

/** Zero-based line indices. A structured reference precedes the unstructured message. */
const PAYMENT_CODE_FORMATS = [
  // EPC069-12, also known as GiroCode.
  {header: 'BCD', ibanIndex: 6, referenceIndices: [9, 10]},
  // Swiss QR-bill.
  {header: 'SPC', ibanIndex: 3, referenceIndices: [28, 29]},
];

/** Returns the payment details in the text of a QR code, or null for any other kind of code. */
export function parsePaymentCode(text: string): PaymentDetails | null {
  const lines = text.split(/\r?\n/).map(line => line.trim());
  const format = PAYMENT_CODE_FORMATS.find(({header}) => header === lines[0]);
  const paymentIban = format && normalizeIban(lines[format.ibanIndex] ?? '');
  if (!format || !paymentIban) {
    return null;
  }
  const paymentReference = format.referenceIndices.map(index => lines[index]).find(Boolean) ?? null;
  return {paymentIban, paymentReference};
}
