import {createReading, getValues, rankCandidates, type Candidate} from '../text/candidates.ts';
import {
  findLabels,
  findValueLocations,
  getCellAt,
  getCellTerms,
  getOcrConfidence,
  getSpanText,
  hasConcept,
} from '../text/lineQueries.ts';
import type {FieldReading, Line, TextLocation} from '../text/model.ts';
import type {BuyerCells} from './buyerBlocks.ts';

/** VAT numbers whose format identifies them without a label. */
const VAT_NUMBER_FORMATS = [
  String.raw`ATU ?\d{8}`,
  String.raw`BE ?[01]\d{3}[. ]?\d{3}[. ]?\d{3}`,
  String.raw`CHE[- ]?\d{3}[. ]?\d{3}[. ]?\d{3}`,
  String.raw`(?:DE|PT|EU)(?: ?\d){9}`,
  String.raw`(?:DK|FI|LU)(?: ?\d){8}`,
  String.raw`ES ?[A-Z]-?\d{7}[A-Z\d]`,
  String.raw`FR ?[A-Z\d]{2}(?: ?\d){9}`,
  String.raw`GB(?: ?\d){9}`,
  String.raw`IE ?\d[A-Z\d]\d{5}[A-Z]{1,2}`,
  String.raw`IT ?\d{11}`,
  String.raw`NL ?\d{4}\.?\d\d\.?\d{3}[. ]?B\.?\d\d`,
  String.raw`PL ?\d{10}`,
  String.raw`SE ?\d{10}01`,
  String.raw`\d\d[A-Z]{5}\d{4}[A-Z][A-Z\d]Z[A-Z\d]`,
];
const VAT_NUMBER = new RegExp(
  `(?<![A-Za-z\\d])(?:${VAT_NUMBER_FORMATS.join('|')})(?![A-Za-z\\d]| \\d{2,4}(?: |$))`,
  'g',
);
const LABELLED_NUMBER =
  /^[^\d]{0,18}?((?<![A-Za-z])(?:[A-Z]{1,4}[- ]?)?\d(?:[A-Z\d]|[-./ ](?=\d)|[- ](?=RT|[A-Z]\b)){6,22})/;
const MIN_OCR_CONFIDENCE = 0.9;

function createCandidate(line: Line, start: number, text: string, score: number): Candidate {
  return {
    value: /^(?:CHE|\d)/.test(text) ? text.replace(/ /g, '') : text.replace(/[ .]/g, ''),
    score,
    location: {line, span: {start, end: start + text.length}},
  };
}

function isBuyerNumber({line, span}: TextLocation, buyerCells: BuyerCells): boolean {
  const cell = getCellAt(line, span.start);
  if (!cell) {
    return false;
  }
  const previousCell = line.cells[line.cells.indexOf(cell) - 1];
  const labelCell = /\p{L}{3}/u.test(line.text.slice(cell.start, span.start)) ? cell : previousCell;
  const labelTerms = labelCell ? getCellTerms({line, span: labelCell}) : [];
  return (
    buyerCells.has(cell) ||
    (hasConcept(labelTerms, 'customer', 'buyer') &&
      hasConcept(labelTerms, 'vatId', 'tax', 'taxNumber'))
  );
}

function findLabelledNumbers(lines: Line[]): Candidate[] {
  return findLabels(lines, 'vatId', 'taxNumber', 'tax').flatMap(label => {
    const isBareTaxName = !hasConcept([label.span], 'vatId', 'taxNumber');
    if (
      hasConcept(getCellTerms(label), 'customer', 'buyer') ||
      (isBareTaxName && hasConcept(getCellTerms(label), 'invoice', 'receipt'))
    ) {
      return [];
    }
    return findValueLocations(lines, label).flatMap(location => {
      const {line, span} = location;
      const [prefixedText = '', text] = LABELLED_NUMBER.exec(getSpanText(location)) ?? [];
      const start = span.start + prefixedText.length - (text?.length ?? 0);
      const isOtherToken = [...line.amounts, ...line.dates].some(
        token => token.end > start && token.start < span.start + prefixedText.length,
      );
      const isOtherLabel = hasConcept(getCellTerms(location), 'contact', 'bank', 'invoice');
      if (
        !text ||
        isOtherToken ||
        (isOtherLabel && location.span.start !== label.span.end) ||
        (isBareTaxName && line !== label.line)
      ) {
        return [];
      }
      const score = label.span.concepts.has('vatId') ? 3 : 2;
      return [createCandidate(line, start, text, score - (line === label.line ? 0 : 0.5))];
    });
  });
}

/** Reads the seller's VAT number, or else its national tax number. */
export function readVendorTaxId(lines: Line[], buyerCells: BuyerCells): FieldReading | null {
  const formattedNumbers = lines.flatMap(line =>
    [...line.text.matchAll(VAT_NUMBER)].map(match =>
      createCandidate(line, match.index, match[0], 4),
    ),
  );
  const candidates = [...formattedNumbers, ...findLabelledNumbers(lines)];
  const buyerValues = getValues(
    candidates.filter(({location}) => isBuyerNumber(location, buyerCells)),
  );
  const ranked = rankCandidates(
    candidates.filter(({location}) => !isBuyerNumber(location, buyerCells)),
  );
  const best = ranked.find(({value}) => !buyerValues.includes(value)) ?? ranked[0];
  // A misread number would match no other document, and is not worth a review.
  if (!best || getOcrConfidence(best.location) < MIN_OCR_CONFIDENCE) {
    return null;
  }
  return createReading(best, best.score >= 3 ? 0.92 : 0.84, [...getValues(ranked), ...buyerValues]);
}
