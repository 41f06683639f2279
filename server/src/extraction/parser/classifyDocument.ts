import {countLetters, findLabels, getCellAt, getSpanText, hasConcept} from './text/lineQueries.ts';
import type {FieldReading, Line} from './text/model.ts';
import {hasRole, type LabelledAmount} from './totals/labelledAmounts.ts';
import type {Totals} from './totals/readTotals.ts';
import type {Concept} from './vocabulary/concepts.ts';
import {sumWeights} from './text/candidates.ts';

export interface ClassifierInput {
  lines: Line[];
  amounts: LabelledAmount[];
  totals: Totals | null;
  invoiceNumber: FieldReading | null;
}

/** Low, because a rejected receipt is easily lost and an accepted photo is only flagged. */
const MIN_INVOICE_SCORE = 2.5;
const TITLE_LINE_COUNT = 25;
const PROSE_WORD_COUNT = 9;

function countDistinctTerms(lines: Line[], concept: Concept): number {
  return new Set(findLabels(lines, concept).map(({span}) => span.concepts)).size;
}

/** Returns the index of the first line on which `concepts` form a heading, or Infinity. */
function findTitleIndex(lines: Line[], ...concepts: Concept[]): number {
  const title = findLabels(lines.slice(0, TITLE_LINE_COUNT), ...concepts).find(({line, span}) => {
    const cell = getCellAt(line, span.start) ?? span;
    const isReference =
      concepts.includes('otherDocument') &&
      /^[^\p{L}]*\d|^ ?(?:n[or]|ref)/iu.test(line.text.slice(span.end)) &&
      line.index > 8;
    return (
      !isReference &&
      line.amounts.length === 0 &&
      countLetters(getSpanText({line, span: cell})) <= span.length + 14
    );
  });
  return title?.line.index ?? Infinity;
}

/** Tells invoices and receipts from photos, letters, menus, contracts and reports. */
export function isInvoiceDocument({
  lines,
  amounts,
  totals,
  invoiceNumber,
}: ClassifierInput): boolean {
  const labelled = amounts.filter(amount => amount.labelQuality >= 0.7);
  const hasTitle = findTitleIndex(lines, 'invoice', 'receipt', 'creditNote') < Infinity;
  const hasTotal = labelled.some(amount =>
    hasRole(amount, 'total', 'grandTotal', 'amountDue', 'subtotal'),
  );
  const hasPayment = labelled.some(amount => hasRole(amount, 'cash', 'card', 'paid', 'change'));
  const proseShare =
    lines.filter(line => line.cells.some(cell => cell.text.split(' ').length >= PROSE_WORD_COUNT))
      .length / Math.max(1, lines.length);
  const otherTermCount = countDistinctTerms(lines, 'otherDocument');
  const hasDecimalAmounts = amounts.some(amount => amount.span.fractionDigitCount === 2);
  const score = sumWeights([
    [hasTitle, 2],
    [invoiceNumber !== null, 1],
    [hasTotal, 2],
    [
      !hasTotal &&
        lines.some(
          line =>
            line.text.length < 40 &&
            hasConcept(line.terms, 'total', 'grandTotal', 'amountDue', 'subtotal'),
        ),
      0.75,
    ],
    [!hasTotal && labelled.some(amount => hasRole(amount, 'amount')), 0.75],
    [hasPayment, 1.25],
    [!hasTotal && totals?.checks.includes('items') === true, 1.25],
    [labelled.some(amount => hasRole(amount, 'tax')), 1],
    [totals?.netAndTax.status === 'verified', 1.5],
    [(totals?.grossTotal.confidence ?? 0) >= 0.9, 1],
    [amounts.length > 0, hasDecimalAmounts ? 0.75 : 0.25],
    [lines.some(line => line.dates.length > 0), 0.5],
    [lines.some(line => line.dates.some(date => date.hasTime)), 1.25],
    [countDistinctTerms(lines, 'pointOfSale') >= 2, 0.75],
    [countDistinctTerms(lines, 'vatId') > 0, 0.5],
    [amounts.length === 0, -1],
    [proseShare > 0.3 && !hasTitle, -1.5],
    [!hasTitle && !hasPayment && findTitleIndex(lines, 'otherDocument') < Infinity, -5],
    [otherTermCount > 1, -Math.min(otherTermCount, invoiceNumber ? 2 : 8)],
  ]);
  return score >= MIN_INVOICE_SCORE;
}
