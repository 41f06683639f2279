import type {ItemRow} from '../lineItems/itemRows.ts';
import {
  getDerivationChain,
  isTaxAddend,
  type Addend,
  type Derivation,
  type DerivationMap,
} from './derivations.ts';
import type {LabelledAmount} from './labelledAmounts.ts';
import type {TaxBreakdown} from './taxBreakdown.ts';

/** A document's amounts and the arithmetic relations between them. */
export interface AmountIndex {
  amounts: LabelledAmount[];
  derivations: DerivationMap;
  breakdowns: TaxBreakdown[];
  itemRows: ItemRow[];
}

/** How a gross total follows from the first subtotal. */
export interface GrossStructure {
  gross: bigint;
  /** The gross total's labelled occurrence. */
  anchor: LabelledAmount;
  chain: Derivation[];
  /** Tips, charges, discounts and rounding. */
  adjustments: Addend[];
}

export function getGrossStructure(index: AmountIndex, anchor: LabelledAmount): GrossStructure {
  const countAddends = (chain: Derivation[]): number => chain.flatMap(step => step.addends).length;
  const chain = index.amounts
    .filter(amount => amount.cents === anchor.cents)
    .map(amount => getDerivationChain(index.derivations, amount))
    .reduce(
      (best, other) => (countAddends(other) > countAddends(best) ? other : best),
      getDerivationChain(index.derivations, anchor),
    );
  const adjustments = chain.flatMap(step => step.addends).filter(addend => !isTaxAddend(addend));
  return {gross: anchor.cents, anchor, chain, adjustments};
}
