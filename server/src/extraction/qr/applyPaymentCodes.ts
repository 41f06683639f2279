import type {ParsedDocument} from '../types.ts';
import type {PaymentCode} from './createPaymentCodeReader.ts';

const CONFLICT_CONFIDENCE = 0.5;

/**
 * Takes IBAN and reference from the first payment code. An IBAN that differs from those printed in
 * `text` is marked uncertain, because replacing the code is a common fraud.
 */
export function applyPaymentCodes(
  document: ParsedDocument,
  codes: PaymentCode[],
  text: string,
): ParsedDocument {
  const [code] = codes;
  if (!code) {
    return document;
  }
  const printedIban = document.fields.paymentIban;
  const hasConflict =
    printedIban !== null &&
    !text.replace(/\s/g, '').toUpperCase().includes(code.paymentIban) &&
    printedIban !== code.paymentIban;
  const fields = {...document.fields, paymentIban: code.paymentIban};
  const evidence = {...document.evidence};
  evidence.paymentIban = {
    confidence: hasConflict ? CONFLICT_CONFIDENCE : 1,
    region: code.region,
    alternatives: hasConflict ? [printedIban] : [],
  };
  if (code.paymentReference) {
    fields.paymentReference = code.paymentReference;
    evidence.paymentReference = {confidence: 1, region: code.region, alternatives: []};
  }
  return {...document, fields, evidence};
}
