import {createReading} from '../text/candidates.ts';
import {
  findLabels,
  findValueLocations,
  getCellTerms,
  getOcrConfidence,
  getSpanText,
  getTermsIn,
  hasConcept,
} from '../text/lineQueries.ts';
import type {FieldReading, Line, TextLocation} from '../text/model.ts';
import {readIdentifier} from './identifiers.ts';
import {hasValidMod97Checksum} from './paymentIban.ts';

const SWISS_CHECK_TABLE = [0, 9, 4, 6, 8, 2, 7, 1, 3, 5];

function hasValidSwissChecksum(digits: string): boolean {
  return (
    [...digits].reduce(
      (carry, digit) => SWISS_CHECK_TABLE[(carry + Number(digit)) % 10] ?? 0,
      0,
    ) === 0
  );
}

/** ISO 11649 creditor references, Swiss QR references and Belgian structured communications. */
const STRUCTURED_FORMATS: {pattern: RegExp; isValid: (reference: string) => boolean}[] = [
  {pattern: /\bRF\d\d(?: ?[A-Z\d]{4}){0,5}(?: ?[A-Z\d]{1,3})?\b/, isValid: hasValidMod97Checksum},
  {pattern: /(?<!\d)\d\d(?: ?\d{5}){5}(?!\d)/, isValid: hasValidSwissChecksum},
  {pattern: /[+*]{3} ?\d{3} ?\/ ?\d{4} ?\/ ?\d{5} ?[+*]{3}/, isValid: () => true},
];

function findStructuredReference(lines: Line[]): FieldReading | null {
  for (const line of lines) {
    for (const {pattern, isValid} of STRUCTURED_FORMATS) {
      const match = pattern.exec(line.text);
      const value = match?.[0].replace(/ /g, '');
      // A till's barcode number passes the Swiss checksum one time in ten.
      if (match && value && isValid(value) && !(line.isOcr && /^\d+$/.test(match[0]))) {
        const span = {start: match.index, end: match.index + match[0].length};
        return createReading({value, location: {line, span}}, 0.97);
      }
    }
  }
  return null;
}

function readLabelledValue(location: TextLocation): {value: string; location: TextLocation} | null {
  const digitGroups = /^[\s:]*(\d{2,6}(?: \d{2,6}){1,7})(?![\d.,/-])/.exec(
    getSpanText(location),
  )?.[1];
  if (digitGroups) {
    return {value: digitGroups.replace(/ /g, ''), location};
  }
  const typeTerm = getTermsIn(location.line, location.span).findLast(term =>
    hasConcept([term], 'invoice', 'number'),
  );
  return (
    readIdentifier(location) ??
    (typeTerm
      ? readIdentifier({line: location.line, span: {start: typeTerm.end, end: location.span.end}})
      : null)
  );
}

/** Reads a structured or labelled reference, or the invoice number where the label asks for it. */
export function readPaymentReference(
  lines: Line[],
  invoiceNumber: FieldReading | null,
): FieldReading | null {
  const labels = findLabels(lines, 'paymentReference');
  const asksForInvoiceNumber = labels.some(label => hasConcept(getCellTerms(label), 'invoice'));
  const labelled = labels
    .flatMap(label => findValueLocations(lines, label))
    .map(readLabelledValue)
    .find(identifier => identifier !== null);
  const labelledReading = labelled
    ? createReading(labelled, getOcrConfidence(labelled.location) >= 0.9 ? 0.88 : 0.7)
    : null;
  return (
    findStructuredReference(lines) ??
    labelledReading ??
    (asksForInvoiceNumber ? invoiceNumber : null)
  );
}
