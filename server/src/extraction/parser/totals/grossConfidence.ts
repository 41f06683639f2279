import {getOcrConfidence, hasConcept} from '../text/lineQueries.ts';
import type {Line} from '../text/model.ts';
import {isNear} from './cents.ts';
import type {AmountIndex, GrossStructure} from './grossStructure.ts';
import type {GrossCandidate} from './grossTotal.ts';
import {hasRole, type LabelledAmount} from './labelledAmounts.ts';
import {isTotal, listCashCharges} from './payments.ts';

const MIN_MARGIN = 1.5;
const MIN_UNCHECKED_OCR_CONFIDENCE = 0.93;
const MIN_SCORE = 2.5;
/** Label scores: a word such as "Amount" or "Visa", and a clean "Total". */
const WEAK_LABEL_SCORE = 1.5;
const TOTAL_LABEL_SCORE = 2.3;
const CASH_ROUNDING_CENTS = 4n;

/** True when a total further down has digits that could not be read as an amount. */
function hasUnreadLaterTotal(lines: Line[], {anchor, gross}: GrossStructure): boolean {
  return lines.slice(anchor.line.index + 1, anchor.line.index + 8).some(line => {
    const digits = line.text.slice(line.terms.at(-1)?.end).replace(/\D/g, '');
    return (
      line.isOcr &&
      line.amounts.length === 0 &&
      line.dates.length === 0 &&
      hasConcept(line.terms, 'total', 'grandTotal', 'amountDue', 'tip') &&
      line.text.length < 40 &&
      !hasConcept(
        line.terms,
        'days',
        'quantity',
        'tax',
        'unrelatedAmount',
        'discount',
        'suggestion',
      ) &&
      !line.text.includes('%') &&
      digits.length > 0 &&
      BigInt(digits) !== gross &&
      BigInt(digits) !== 0n
    );
  });
}

/** True when a tax, tip or rounding seems to be added to the total, and the result is unread. */
function hasUnappliedAddend(
  amounts: LabelledAmount[],
  {structure, checks}: GrossCandidate,
): boolean {
  const {anchor, gross} = structure;
  const lastIndex =
    amounts.findLast(amount => amount.cents === gross && amount.roles.length > 0)?.line.index ??
    Infinity;
  const isLabelledNet = amounts.some(
    amount => amount.cents === gross && hasRole(amount, 'net', 'subtotal'),
  );
  const isBeforeTax = isLabelledNet && !isTotal(anchor) && !checks.includes('tax');
  return amounts.some(
    amount =>
      amount.cents > 0n &&
      amount.labelQuality >= 0.7 &&
      ((isBeforeTax && hasRole(amount, 'tax')) ||
        (hasRole(amount, 'tip', 'rounding') &&
          amount.line.index > lastIndex &&
          amount.line.index <= lastIndex + 3)),
  );
}

function isContradictedByPayment(
  amounts: LabelledAmount[],
  {gross, anchor}: GrossStructure,
): boolean {
  const charges = [
    ...listCashCharges(amounts).map(({charge}) => charge),
    ...amounts
      .filter(
        amount =>
          hasRole(amount, 'card') &&
          amount.labelQuality > 0.7 &&
          amount.cents > 0n &&
          amount.line.index > anchor.line.index,
      )
      .map(({cents}) => cents),
  ];
  return charges.length > 0 && !charges.some(charge => isNear(charge, gross, CASH_ROUNDING_CENTS));
}

function isLegible(amount: LabelledAmount): boolean {
  return getOcrConfidence(amount) >= MIN_UNCHECKED_OCR_CONFIDENCE;
}

/** True when a larger total follows that no payment or earlier balance explains. */
function hasLargerLaterTotal(
  amounts: LabelledAmount[],
  {anchor, gross}: GrossStructure,
  others: GrossCandidate[],
): boolean {
  const explainedValues = others
    .filter(({score}) => score < 0)
    .map(({structure}) => structure.gross);
  return (
    !hasRole(anchor, 'grandTotal') &&
    amounts.some(
      amount =>
        isTotal(amount) &&
        amount.labelQuality >= 0.7 &&
        amount.cents > gross &&
        amount.line.index > anchor.line.index &&
        !explainedValues.includes(amount.cents),
    )
  );
}

/** True for a total that is computed, or a whole number whose decimal separator OCR may have lost. */
function isReadingSuspect(amounts: LabelledAmount[], {structure, checks}: GrossCandidate): boolean {
  const {line, span} = structure.anchor;
  const hasDecimals = amounts.some(amount => amount.span.fractionDigitCount === 2);
  return (
    span.cents !== structure.gross ||
    (line.isOcr && span.fractionDigitCount === 0 && hasDecimals && checks.length === 0)
  );
}

/** True when a weak label suffices: the document has one amount, or its items equal the payment. */
function isOnlyCandidate(
  amounts: LabelledAmount[],
  {structure, labelScore, checks}: GrossCandidate,
  rivalScore: number,
): boolean {
  const isOnlyAmount = amounts.every(({cents}) => cents === structure.gross || cents === 0n);
  const isPaymentForItems =
    hasRole(structure.anchor, 'cash', 'card') && checks.includes('items') && rivalScore < 1;
  return isLegible(structure.anchor) && ((isOnlyAmount && labelScore >= 1) || isPaymentForItems);
}

/** Rates a total that the printed payment does not match. One of the two is misread. */
function getContradictedConfidence(
  amounts: LabelledAmount[],
  {structure, labelScore, checks}: GrossCandidate,
): number {
  const hasIllegiblePayment = amounts.some(
    amount => hasRole(amount, 'cash', 'card', 'change') && !isLegible(amount),
  );
  const isArithmetic = checks.some(check => check !== 'repetition');
  const isPaymentMisread =
    isLegible(structure.anchor) &&
    labelScore >= TOTAL_LABEL_SCORE &&
    (checks.length >= 2 || (isArithmetic && hasIllegiblePayment));
  return isPaymentMisread ? 0.82 : 0.6;
}

export function getGrossConfidence(
  lines: Line[],
  {amounts, itemRows}: AmountIndex,
  best: GrossCandidate,
  others: GrossCandidate[],
): number {
  const {structure, checks, labelScore, score} = best;
  const isPaid = checks.includes('change') || checks.includes('payment');
  // A subtotal does not compete with the larger total under it.
  const rivalScore =
    others.find(
      other =>
        labelScore < TOTAL_LABEL_SCORE ||
        other.labelScore >= WEAK_LABEL_SCORE ||
        other.structure.gross > structure.gross,
    )?.score ?? 0;
  const isIncomplete =
    hasUnreadLaterTotal(lines, structure) ||
    hasUnappliedAddend(amounts, best) ||
    hasLargerLaterTotal(amounts, structure, others);
  if (isReadingSuspect(amounts, best) || (isIncomplete && !isPaid)) {
    return 0.6;
  }
  if (score < MIN_SCORE || score - rivalScore < MIN_MARGIN) {
    return isOnlyCandidate(amounts, best, rivalScore) ? 0.84 : 0.5;
  }
  if (!isPaid && isContradictedByPayment(amounts, structure)) {
    return getContradictedConfidence(amounts, best);
  }
  if (checks.length >= 2 && (labelScore >= WEAK_LABEL_SCORE || isPaid || checks.includes('tax'))) {
    return 0.97;
  }
  if (checks.length > 0 && labelScore >= WEAK_LABEL_SCORE) {
    return 0.9;
  }
  // Items that OCR read and that miss the total mean a wrong digit, which may be in the total.
  const isMissedByItems =
    structure.anchor.line.isOcr &&
    itemRows.some(row => row.line.index < structure.anchor.line.index);
  const isPlainTotal =
    labelScore >= TOTAL_LABEL_SCORE && isLegible(structure.anchor) && !isMissedByItems;
  return isPlainTotal || isOnlyCandidate(amounts, best, rivalScore) ? 0.83 : 0.65;
}
