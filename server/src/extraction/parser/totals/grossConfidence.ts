import {getOcrConfidence, hasConcept} from '../text/lineQueries.ts';
import type {Line} from '../text/model.ts';
import {isNear} from './cents.ts';
import type {AmountIndex, GrossStructure} from './grossStructure.ts';
import type {GrossCandidate} from './grossTotal.ts';
import {hasRole, type LabelledAmount} from './labelledAmounts.ts';
import {isTotal, listCashCharges} from './payments.ts';

const MIN_MARGIN = 1.5;
const MIN_UNCHECKED_OCR_CONFIDENCE = 0.94;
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
  const isBeforeTax = hasRole(anchor, 'net', 'subtotal') && !checks.includes('tax');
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

export function getGrossConfidence(
  lines: Line[],
  {amounts}: AmountIndex,
  best: GrossCandidate,
  runnerUp: GrossCandidate | undefined,
): number {
  const {structure, checks, labelScore} = best;
  const isPaid = checks.includes('change') || checks.includes('payment');
  const hasLargerTotal = amounts.some(
    amount =>
      isTotal(amount) &&
      amount.labelQuality >= 0.7 &&
      amount.cents > structure.gross &&
      amount.line.index > structure.anchor.line.index,
  );
  const isOnlyAmount = amounts.every(({cents}) => cents === structure.gross || cents === 0n);
  const isLegible = getOcrConfidence(structure.anchor) >= MIN_UNCHECKED_OCR_CONFIDENCE;
  const isComputed = structure.anchor.span.cents !== structure.gross;
  if (isOnlyAmount && labelScore >= 1 && isLegible && !hasUnreadLaterTotal(lines, structure)) {
    return checks.length > 0 ? 0.92 : 0.84;
  }
  if (isComputed || best.score < 2.5 || best.score - (runnerUp?.score ?? 0) < MIN_MARGIN) {
    return 0.5;
  }
  if (
    !isPaid &&
    (hasUnreadLaterTotal(lines, structure) ||
      hasUnappliedAddend(amounts, best) ||
      (hasLargerTotal && !hasRole(structure.anchor, 'grandTotal')))
  ) {
    return 0.6;
  }
  const isContradicted = !isPaid && isContradictedByPayment(amounts, structure);
  if (checks.length >= 2 && (labelScore >= 1.5 || isPaid || checks.includes('tax'))) {
    return isContradicted ? 0.82 : 0.97;
  }
  if (isContradicted || labelScore < (checks.length > 0 ? 1.5 : 2.3)) {
    return 0.65;
  }
  if (checks.length > 0) {
    return 0.9;
  }
  return isLegible ? 0.83 : 0.7;
}
