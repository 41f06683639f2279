import type {ParsedDocument} from '../types.ts';
import {countLetters, findLabels, getCellAt, getSpanText, hasConcept} from './text/lineQueries.ts';
import type {FieldReading, Line, TextLocation} from './text/model.ts';
import {hasRole, type LabelledAmount} from './totals/labelledAmounts.ts';
import type {Totals} from './totals/readTotals.ts';
import type {Concept} from './vocabulary/concepts.ts';
import {sumWeights} from './text/candidates.ts';

type Classification = Pick<ParsedDocument, 'isInvoice' | 'hasSaleEvidence'>;

interface ClassifierInput {
  lines: Line[];
  amounts: LabelledAmount[];
  totals: Totals | null;
  invoiceNumber: FieldReading | null;
}

/** Low, because a rejected receipt is easily lost and an accepted photo is only flagged. */
const MIN_INVOICE_SCORE = 2.5;
const TITLE_LINE_COUNT = 25;
const TOP_LINE_COUNT = 8;
const PROSE_WORD_COUNT = 9;

function countDistinctTerms(lines: Line[], concept: Concept): number {
  return new Set(findLabels(lines, concept).map(({span}) => span.concepts)).size;
}

function isProse(line: Line): boolean {
  return line.cells.some(cell => cell.text.split(' ').length >= PROSE_WORD_COUNT);
}

/** Lists the terms of `concepts` that form a heading. */
function findTitles(lines: Line[], ...concepts: Concept[]): TextLocation[] {
  return findLabels(lines.slice(0, TITLE_LINE_COUNT), ...concepts).filter(({line, span}) => {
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
}

/** True for a payslip, bank statement or job offer. A payroll bureau's invoice uses their words too. */
function isPersonalFinanceDocument({lines, invoiceNumber}: ClassifierInput): boolean {
  const termCount = countDistinctTerms(lines, 'personalFinance');
  const hasOwnTitle = findTitles(lines.slice(0, TOP_LINE_COUNT), 'personalFinance').length > 0;
  const isNumberedInvoice = invoiceNumber !== null && hasSaleTitle(lines);
  return !isNumberedInvoice && termCount + Number(hasOwnTitle) >= 2 + Number(hasSaleTitle(lines));
}

/** A bank issues statements too, so that title does not count. */
function hasSaleTitle(lines: Line[]): boolean {
  return findTitles(lines, 'invoice', 'receipt', 'creditNote').some(
    title => !/^(?:statement|abrechnung|document)/i.test(getSpanText(title)),
  );
}

function hasMaskedCardNumber(lines: Line[]): boolean {
  return lines.some(line => /[xX*#•]{4} ?\d{4}(?!\d)/.test(line.text));
}

/** True when the text shows that a sale took place. A list of prices with a total does not. */
function hasSaleEvidence({lines, amounts, totals, invoiceNumber}: ClassifierInput): boolean {
  const labelLines = lines.filter(line => !isProse(line));
  return (
    invoiceNumber !== null ||
    Boolean(totals?.taxTotal) ||
    hasMaskedCardNumber(lines) ||
    amounts.some(amount => hasRole(amount, 'amountDue', 'paid')) ||
    labelLines.some(
      ({terms, text, amounts: lineAmounts}) =>
        hasConcept(terms, 'invoice', 'receipt', 'creditNote', 'tax', 'vatId', 'card', 'cash') ||
        (/\border\b/i.test(text) && lineAmounts.length > 0) ||
        (hasConcept(terms, 'order') && (hasConcept(terms, 'number') || /\d{3}/.test(text))),
    )
  );
}

function scoreDocument({lines, amounts, totals, invoiceNumber}: ClassifierInput): number {
  const labelled = amounts.filter(amount => amount.labelQuality >= 0.7);
  const hasTitle = findTitles(lines, 'invoice', 'receipt', 'creditNote').length > 0;
  const hasTotal = labelled.some(amount =>
    hasRole(amount, 'total', 'grandTotal', 'amountDue', 'subtotal'),
  );
  const hasPayment =
    hasMaskedCardNumber(lines) ||
    labelled.some(amount => hasRole(amount, 'cash', 'card', 'paid', 'change'));
  const proseShare = lines.filter(isProse).length / Math.max(1, lines.length);
  // A heading precedes the amounts. "Card issuer agreement" under a total is not one.
  const firstAmountIndex = labelled.find(amount => amount.roles.length > 0)?.line.index;
  const hasOtherTitle = findTitles(lines.slice(0, firstAmountIndex), 'otherDocument').length > 0;
  const otherTermCount = countDistinctTerms(lines, 'otherDocument');
  const hasDecimalAmounts = amounts.some(amount => amount.span.fractionDigitCount === 2);
  return sumWeights([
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
    [!hasTitle && !hasPayment && hasOtherTitle, -5],
    [otherTermCount > 1, -Math.min(otherTermCount, invoiceNumber ? 2 : 8)],
  ]);
}

/** Tells invoices and receipts from photos, letters, menus, contracts, reports and statements. */
export function classifyDocument(input: ClassifierInput): Classification {
  const isInvoice = !isPersonalFinanceDocument(input) && scoreDocument(input) >= MIN_INVOICE_SCORE;
  return {isInvoice, hasSaleEvidence: isInvoice && hasSaleEvidence(input)};
}
