import {getMagnitude, isPlausibleTax, sumCents} from './cents.ts';
import {hasRole, type LabelledAmount} from './labelledAmounts.ts';

export interface Addend {
  amount: LabelledAmount;
  signedCents: bigint;
}

/** `base` plus `addends` gives the derived amount. Without addends, it repeats `base`. */
export interface Derivation {
  base: LabelledAmount;
  addends: Addend[];
}

export type DerivationMap = ReadonlyMap<LabelledAmount, Derivation>;

const MAX_LINE_DISTANCE = 16;
const MAX_BASE_COUNT = 5;
const MAX_ADDEND_COUNT = 7;
const MAX_TARGET_COUNT = 120;
/** An authority's name, or "Tax" with a misread letter. */
const UNLISTED_TAX_LABEL = /\b(?:sales|state|county)$|^(?:.ax|t.x|ta.)$/i;

export function isSumAmount(amount: LabelledAmount): boolean {
  return hasRole(amount, 'grandTotal', 'total', 'amountDue', 'subtotal', 'net', 'amount');
}

/** A tax can be named by its authority alone: "IL Sales", "CA 9.25%". */
export function isTaxAddend({amount, signedCents}: Addend): boolean {
  const isUnnamed = amount.roles.length === 0 && amount.rate !== null && amount.rate % 500n !== 0n;
  return (
    hasRole(amount, 'tax') ||
    (signedCents > 0n && (isUnnamed || UNLISTED_TAX_LABEL.test(amount.label)))
  );
}

/** A smaller amount without a known label under a tax is a local tax: "GST 2.25", "PLT 1.05". */
function markLocalTaxes(addends: Addend[]): Addend[] {
  return addends.map((addend, index) => {
    const {amount, signedCents} = addend;
    const previous = addends[index - 1];
    const isLocalTax =
      previous !== undefined &&
      isTaxAddend(previous) &&
      amount.roles.length === 0 &&
      signedCents > 0n &&
      signedCents < previous.signedCents;
    return isLocalTax ? {signedCents, amount: {...amount, roles: ['tax']}} : addend;
  });
}

function canBeAddend(amount: LabelledAmount): boolean {
  const isUnlabelled =
    amount.roles.length === 0 || amount.labelQuality < 0.6 || hasRole(amount, 'amount');
  return (
    amount.cents > 0n &&
    (hasRole(amount, 'tax', 'tip', 'surcharge', 'discount', 'rounding') ||
      (isUnlabelled && amount.label !== '' && amount.span === amount.line.amounts.at(-1)) ||
      (isUnlabelled && amount.line.amounts.length === 1))
  );
}

function getSigns(amount: LabelledAmount, base: LabelledAmount): bigint[] {
  const printedSign = amount.span.isNegative === base.span.isNegative ? 1n : -1n;
  if (hasRole(amount, 'rounding')) {
    return [printedSign, -printedSign];
  }
  if (hasRole(amount, 'tax', 'tip')) {
    return [1n];
  }
  return [hasRole(amount, 'discount') ? -1n : printedSign];
}

/** Finds the subset of `amounts` whose signed sum is nearest to `difference`. */
function findAddends(
  amounts: LabelledAmount[],
  base: LabelledAmount,
  difference: bigint,
): {addends: Addend[]; error: bigint} {
  const [amount, ...rest] = amounts;
  if (!amount) {
    return {addends: [], error: getMagnitude(difference)};
  }
  const options = getSigns(amount, base).map(sign => {
    const signedCents = sign * amount.cents;
    const {addends, error} = findAddends(rest, base, difference - signedCents);
    return {addends: [{amount, signedCents}, ...addends], error};
  });
  options.push(findAddends(rest, base, difference));
  return options.reduce((best, option) => (option.error < best.error ? option : best));
}

function deriveFromBase(
  base: LabelledAmount,
  between: LabelledAmount[],
  target: LabelledAmount,
): Derivation | null {
  const candidates = between.filter(canBeAddend);
  if (candidates.length > MAX_ADDEND_COUNT) {
    return null;
  }
  const {addends, error} = findAddends(candidates, base, target.cents - base.cents);
  const taxes = addends.filter(isTaxAddend);
  const tax = sumCents(taxes.map(({signedCents}) => signedCents));
  // Tills round each tax on its own, and cash totals to five cents, without printing the difference.
  const taxTolerance = target.cents % 5n === 0n ? 2n : 1n;
  const isConsistent = error <= (taxes.length > 0 ? taxTolerance : 0n);
  return isConsistent && (tax === 0n || isPlausibleTax(tax, target.cents - tax))
    ? {base, addends: markLocalTaxes(addends)}
    : null;
}

/** Explains each total or payment as an earlier total plus the amounts printed between the two. */
export function findDerivations(amounts: LabelledAmount[]): DerivationMap {
  const derivations = new Map<LabelledAmount, Derivation>();
  const searches = [];
  let nearBases: [number, LabelledAmount][] = [];
  for (const [targetIndex, target] of amounts.entries()) {
    nearBases = nearBases
      .filter(([, base]) => target.line.index - base.line.index <= MAX_LINE_DISTANCE)
      .slice(-MAX_BASE_COUNT);
    const isTarget =
      isSumAmount(target) || hasRole(target, 'card', 'paid', 'cash') || target.roles.length === 0;
    if (target.cents > 0n && isTarget && nearBases.length > 0) {
      searches.push({target, targetIndex, bases: nearBases});
    }
    if (target.cents > 0n && isSumAmount(target)) {
      nearBases = [...nearBases, [targetIndex, target]];
    }
  }
  // The summary is at the start or at the end of a long document.
  searches.splice(MAX_TARGET_COUNT / 2, searches.length - MAX_TARGET_COUNT);
  for (const {target, targetIndex, bases} of searches) {
    const found = bases
      .map(([index, base]) => deriveFromBase(base, amounts.slice(index + 1, targetIndex), target))
      .findLast(derivation => derivation !== null);
    if (found) {
      derivations.set(target, found);
    }
  }
  return derivations;
}

/** Follows derivations from `amount` back to the first subtotal. The first step comes first. */
export function getDerivationChain(
  derivations: DerivationMap,
  amount: LabelledAmount,
): Derivation[] {
  const derivation = derivations.get(amount);
  return derivation ? [...getDerivationChain(derivations, derivation.base), derivation] : [];
}
