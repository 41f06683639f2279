import {findItemRun} from '../lineItems/itemRows.ts';
import type {AmountRole} from './amountRoles.ts';
import {compareCents, isPlausibleTax} from './cents.ts';
import {getGrossStructure, type AmountIndex, type GrossStructure} from './grossStructure.ts';
import {hasRole, type LabelledAmount} from './labelledAmounts.ts';
import {findVerifiedNetAndTax, type NetAndTax} from './netAndTax.ts';
import {isPayment, isTotal, listCashCharges} from './payments.ts';

/** Independent evidence that a value is the amount charged. */
export type Check = 'sum' | 'tax' | 'change' | 'payment' | 'items' | 'repetition';

export interface GrossCandidate {
  structure: GrossStructure;
  verifiedNetAndTax: NetAndTax | null;
  labelScore: number;
  checks: Check[];
  score: number;
}

const LABEL_SCORES: Partial<Record<AmountRole, number>> = {
  grandTotal: 4,
  total: 3.2,
  amountDue: 3.2,
  card: 2,
  paid: 2,
  amount: 1.8,
  net: 1.2,
  subtotal: 1,
  cash: 1,
};
const CHECK_SCORES: Record<Check, number> = {
  sum: 1.5,
  tax: 1.5,
  change: 2.5,
  payment: 1.5,
  items: 1,
  repetition: 0.75,
};
const SUPERSEDED_PENALTY = 6;
const PARTIAL_TOTAL_PENALTY = 3;
const MAX_CANDIDATE_COUNT = 16;

function getLabelScore(amount: LabelledAmount): number {
  return Math.max(0, ...amount.roles.map(role => LABEL_SCORES[role] ?? 0)) * amount.labelQuality;
}

/** True when a later total or payment adds a tax, tip, charge, discount or rounding to `cents`. */
function isSuperseded(
  {derivations}: AmountIndex,
  cents: bigint,
  tenderedValues: bigint[],
): boolean {
  return [...derivations].some(
    ([target, {base, addends}]) =>
      base.cents === cents &&
      target.cents !== cents &&
      !tenderedValues.includes(target.cents) &&
      (isTotal(target) || isPayment(target) || hasRole(target, 'net', 'amount')
        ? addends.some(({amount, signedCents}) => amount.roles.length > 0 || signedCents > 0n)
        : addends.length > 0 &&
          addends.every(({amount}) => hasRole(amount, 'tax', 'tip', 'rounding'))),
  );
}

/** True for a balance that differs from the total by payments, or by an earlier bill's balance. */
function isRemainingBalance({amounts}: AmountIndex, {gross, adjustments}: GrossStructure): boolean {
  const occurrences = amounts.filter(amount => amount.cents === gross);
  if (occurrences.some(amount => hasRole(amount, 'total', 'grandTotal'))) {
    return false;
  }
  const totals = amounts
    .filter(amount => hasRole(amount, 'total', 'grandTotal'))
    .slice(-MAX_CANDIDATE_COUNT);
  const isDiscounted = adjustments.some(({amount}) => hasRole(amount, 'discount', 'rounding'));
  return totals.some(total =>
    amounts.some(other =>
      hasRole(other, 'ignored')
        ? total.cents + other.cents === gross && other.cents > 0n && other.labelQuality > 0
        : !isDiscounted &&
          total.cents - other.cents === gross &&
          other.cents > 0n &&
          other.line.index > total.line.index &&
          !hasRole(other, 'tax'),
    ),
  );
}

function createCandidate(index: AmountIndex, anchor: LabelledAmount): GrossCandidate {
  const {amounts, itemRows} = index;
  const {cents} = anchor;
  const structure = getGrossStructure(index, anchor);
  const verifiedNetAndTax = findVerifiedNetAndTax(index, structure);
  const occurrences = amounts.filter(amount => amount.cents === cents);
  const cashCharges = listCashCharges(amounts);
  const tenderedValues = cashCharges.map(({tendered}) => tendered);
  const otherRows = occurrences.filter(({line}) => line !== anchor.line);
  const checkResults: Record<Check, boolean> = {
    sum: structure.chain.some(({addends}) => addends.length > 0),
    tax: (verifiedNetAndTax?.tax ?? 0n) > 0n,
    change: cashCharges.some(({charge}) => charge === cents),
    payment:
      !tenderedValues.includes(cents) &&
      otherRows.some(other => isPayment(other) !== isPayment(anchor) && other.roles.length > 0),
    items: findItemRun(itemRows, anchor.line.index, cents) !== null,
    repetition: otherRows.some(
      other =>
        (!isPayment(other) && other.roles.length > 0) ||
        (other.line.index > anchor.line.index && other.roles.length === 0),
    ),
  };
  const checks = (Object.keys(checkResults) as Check[]).filter(check => checkResults[check]);
  const isTaxOfLargerTotal =
    hasRole(anchor, 'tax') &&
    amounts.some(other => getLabelScore(other) >= 2 && isPlausibleTax(cents, other.cents - cents));
  const isExplainedAway =
    isSuperseded(index, cents, tenderedValues) ||
    isRemainingBalance(index, structure) ||
    isTaxOfLargerTotal ||
    (tenderedValues.includes(cents) && !checkResults.change && !isTotal(anchor));
  const labelScore = getLabelScore(anchor);
  const checkScore = checks.reduce((sum, check) => sum + CHECK_SCORES[check], 0);
  const score = labelScore + checkScore - (isExplainedAway ? SUPERSEDED_PENALTY + checkScore : 0);
  return {structure, verifiedNetAndTax, labelScore, checks, score};
}

/** Where no total is legible, tendered minus change stands in for it. */
function listComputedTotals(amounts: LabelledAmount[]): LabelledAmount[] {
  const change = amounts.findLast(amount => hasRole(amount, 'change'));
  return change && !amounts.some(isTotal)
    ? listCashCharges(amounts).map(({charge}) => ({...change, cents: charge, roles: []}))
    : [];
}

/** True when a tax, tip or charge follows `earlier`, and then the larger total `later`. */
function isIntermediateTotal(
  {amounts}: AmountIndex,
  earlier: GrossCandidate,
  later: GrossCandidate,
): boolean {
  const endIndex = later.structure.anchor.line.index;
  const startIndex =
    amounts.findLast(({cents}) => cents === earlier.structure.gross)?.line.index ?? endIndex;
  return (
    later.labelScore >= 3 &&
    later.checks.length > 0 &&
    later.structure.gross > earlier.structure.gross &&
    amounts.some(
      amount =>
        amount.line.index > startIndex &&
        amount.line.index < endIndex &&
        amount.cents > 0n &&
        hasRole(amount, 'tax', 'tip', 'surcharge'),
    )
  );
}

/** True when `part` is one row of the tax summary that adds up to `whole`. */
function isOneRateOf(part: GrossCandidate, whole: GrossCandidate): boolean {
  const rows = whole.verifiedNetAndTax?.breakdownRows ?? [];
  const isPrintedTotal = whole.labelScore >= 2 || whole.checks.includes('change');
  return (
    isPrintedTotal &&
    rows.length > 1 &&
    rows.some(({net, tax}) => net + tax === part.structure.gross)
  );
}

/** Ranks the values that could be the gross total, best first. */
export function rankGrossCandidates(index: AmountIndex): GrossCandidate[] {
  const eligible = index.amounts
    .filter(amount => amount.cents > 0n && (amount.roles.length === 0 || getLabelScore(amount) > 0))
    .sort(
      (left, right) =>
        getLabelScore(right) - getLabelScore(left) ||
        compareCents(right.cents, left.cents) ||
        (left.roles.length === 0 ? right.line.index - left.line.index : 0),
    );
  const anchors = new Map(eligible.toReversed().map(amount => [amount.cents, amount]));
  const candidates = [
    ...eligible
      .filter(amount => anchors.get(amount.cents) === amount)
      .slice(0, MAX_CANDIDATE_COUNT),
    ...listComputedTotals(index.amounts).filter(({cents}) => !anchors.has(cents)),
  ].map(anchor => createCandidate(index, anchor));
  const isPartOfOther = (candidate: GrossCandidate): boolean =>
    candidates.some(
      other =>
        other !== candidate &&
        (isIntermediateTotal(index, candidate, other) ||
          isOneRateOf(candidate, other) ||
          (other.labelScore > 0 && other.verifiedNetAndTax?.net === candidate.structure.gross)),
    );
  return candidates
    .map(candidate => ({
      ...candidate,
      score: candidate.score - (isPartOfOther(candidate) ? PARTIAL_TOTAL_PENALTY : 0),
    }))
    .sort(
      (left, right) =>
        right.score - left.score || compareCents(right.structure.gross, left.structure.gross),
    );
}
