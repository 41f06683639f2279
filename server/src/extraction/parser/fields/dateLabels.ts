import {
  findStackedCell,
  getCellAt,
  getTermCoverage,
  getTermsIn,
  hasConcept,
} from '../text/lineQueries.ts';
import type {DateToken, Line, Term} from '../text/model.ts';

export interface LabelledDate {
  line: Line;
  span: DateToken;
  /** The terms before the date on its row, or else those of the cell above it. */
  label: Term[];
  isInRange: boolean;
}

/** The dates in the middle of a longer document belong to its items. */
const MAX_DATED_LINE_COUNT = 100;
const RANGE_SEPARATOR = /^\s*(?:-|to|bis|au|al|a|t\/m|tot|through|thru|until)\s*$/i;

function hasDateMeaning(terms: Term[]): boolean {
  return hasConcept(
    terms,
    'date',
    'invoiceDate',
    'dueDate',
    'serviceDate',
    'unrelatedDate',
    'paymentTerms',
    'directDebit',
    'invoice',
    'creditNote',
    'earlyPaymentDiscount',
  );
}

function getLabel(lines: Line[], line: Line, token: DateToken, previousEnd: number): Term[] {
  const cell = getCellAt(line, token.start);
  const getTermsFrom = (start = 0): Term[] =>
    getTermsIn(line, {start: Math.max(start, previousEnd), end: token.start});
  const ownTerms = getTermsFrom(cell?.start);
  if (hasDateMeaning(ownTerms) || !cell) {
    return ownTerms;
  }
  const previousCell = line.cells.findLast(
    other => other.start < cell.start && /[\p{L}\d]/u.test(other.text),
  );
  const leftTerms = getTermsFrom(previousCell?.start);
  if (hasDateMeaning(leftTerms) && !/\d{3}/.test(previousCell?.text ?? '')) {
    return leftTerms;
  }
  const above = findStackedCell(lines, {line, span: token}, -1);
  const termsAbove = above ? getTermsIn(above.line, above.span) : [];
  // "Till 2" has a value of its own.
  const isHeading =
    above &&
    !/\d{3}|\d[./-]\d|\d$/.test(above.span.text) &&
    getTermCoverage(above, termsAbove) >= 0.4;
  return isHeading ? termsAbove : ownTerms;
}

export function findLabelledDates(lines: Line[]): LabelledDate[] {
  const datedLines = lines.filter(line => line.dates.length > 0);
  datedLines.splice(MAX_DATED_LINE_COUNT / 2, datedLines.length - MAX_DATED_LINE_COUNT);
  return datedLines.flatMap(line =>
    line.dates.map((span, index) => {
      const previous = line.dates[index - 1];
      const next = line.dates[index + 1];
      const isInRange =
        (previous !== undefined &&
          RANGE_SEPARATOR.test(line.text.slice(previous.end, span.start))) ||
        (next !== undefined && RANGE_SEPARATOR.test(line.text.slice(span.end, next.start))) ||
        /\d (?:-|to) $/.test(line.text.slice(Math.max(0, span.start - 5), span.start));
      return {line, span, label: getLabel(lines, line, span, previous?.end ?? 0), isInRange};
    }),
  );
}
