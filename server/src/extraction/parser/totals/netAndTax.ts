import {findItemRun} from '../lineItems/itemRows.ts';
import type {TextLocation} from '../text/model.ts';
import {
  getAddedTax,
  getGrossFromTax,
  inferRate,
  isNear,
  isPlausibleTax,
  sumCents,
  type Rate,
} from './cents.ts';
import {isTaxAddend} from './derivations.ts';
import type {AmountIndex, GrossStructure} from './grossStructure.ts';
import {hasRole, type LabelledAmount} from './labelledAmounts.ts';
import type {BreakdownRow, TaxBreakdown} from './taxBreakdown.ts';

export interface NetAndTax {
  net: bigint | null;
  tax: bigint | null;
  /** `verified` by arithmetic, only `printed`, or printed and in `conflict` with the gross total. */
  status: 'verified' | 'printed' | 'conflict';
  taxLocation: TextLocation | null;
  /** The rate of the whole document, or null when there are several or it is unknown. */
  rate: Rate | null;
  breakdownRows: BreakdownRow[];
}

export const MAX_TAX_ROW_COUNT = 4;
const MAX_TAX_AMOUNT_COUNT = 24;
export const MAX_SUMMARY_DISTANCE = 8;

function getCommonRate(rates: (Rate | null)[]): Rate | null {
  return new Set(rates).size === 1 ? (rates[0] ?? null) : null;
}

export function splitGross(
  gross: bigint,
  taxes: LabelledAmount[],
  status: NetAndTax['status'],
): NetAndTax {
  const tax = sumCents(taxes.map(amount => amount.cents));
  const rate = taxes.length === 1 ? (taxes[0]?.rate ?? null) : null;
  return {
    net: gross - tax,
    tax,
    status,
    taxLocation: taxes[0] ?? null,
    rate: rate ?? inferRate(gross - tax, tax),
    breakdownRows: [],
  };
}

/** Lists single tax amounts, and runs of neighbouring ones that may add up to the total tax. */
function listTaxRuns({amounts}: AmountIndex, gross: bigint): LabelledAmount[][] {
  const taxes = amounts
    .filter(
      amount =>
        hasRole(amount, 'tax') &&
        amount.cents > 0n &&
        isPlausibleTax(amount.cents, gross - amount.cents),
    )
    .slice(-MAX_TAX_AMOUNT_COUNT);
  return taxes.flatMap((first, startIndex) =>
    taxes
      .slice(startIndex, startIndex + MAX_TAX_ROW_COUNT)
      .filter(last => last.line.index - first.line.index <= MAX_SUMMARY_DISTANCE)
      .map((_, offset) => taxes.slice(startIndex, startIndex + offset + 1)),
  );
}

/** The amounts that the tax can refer to: gross, and the totals before tip or rounding. */
function getTaxedTotals({gross, chain}: GrossStructure): bigint[] {
  const lastTaxIndex = chain.findLastIndex(step => step.addends.some(isTaxAddend));
  return [gross, ...chain.slice(lastTaxIndex + 1).map(step => step.base.cents)];
}

function findBreakdown(index: AmountIndex, structure: GrossStructure): NetAndTax | null {
  const {gross} = structure;
  const countRates = ({rows}: TaxBreakdown): number => new Set(rows.map(row => row.rate)).size;
  const fitting = index.breakdowns.filter(breakdown =>
    getTaxedTotals(structure).some(total =>
      isNear(breakdown.gross, total, total % 5n === 0n ? 2n : 1n),
    ),
  );
  // A summary with its rates is more useful than its sum row, which fits too.
  const [best] = fitting.sort(
    (left, right) =>
      countRates(right) - countRates(left) ||
      Number(right.gross === gross) - Number(left.gross === gross),
  );
  const row = best?.rows.find(other => other.taxToken !== null);
  if (!best || (best.tax === 0n && !row)) {
    return null;
  }
  return {
    net: gross - best.tax,
    tax: best.tax,
    status: 'verified',
    taxLocation: row?.taxToken ? {line: row.line, span: row.taxToken} : null,
    rate: getCommonRate(best.rows.map(other => other.rate)),
    breakdownRows: best.rows,
  };
}

function findAddedTax({gross, chain}: GrossStructure): NetAndTax | null {
  const addends = chain.flatMap(step => step.addends);
  const taxes = addends.filter(isTaxAddend).map(addend => addend.amount);
  return taxes.length > 0 ? splitGross(gross, taxes, 'verified') : null;
}

function findTaxBesideNet(index: AmountIndex, structure: GrossStructure): NetAndTax | null {
  const nets = index.amounts.filter(amount =>
    hasRole(amount, 'net', 'subtotal', 'total', 'amount'),
  );
  const run = listTaxRuns(index, structure.gross).find(taxes =>
    getTaxedTotals(structure).some(total =>
      nets.some(net => isNear(net.cents + sumCents(taxes.map(tax => tax.cents)), total)),
    ),
  );
  return run ? splitGross(structure.gross, run, 'verified') : null;
}

function findTaxByRate(index: AmountIndex, structure: GrossStructure): NetAndTax | null {
  const matchesTotal = (taxes: LabelledAmount[], total: bigint): boolean => {
    const rated = taxes.flatMap(({cents, rate}) => (rate ? [{cents, rate}] : []));
    const impliedGross = sumCents(rated.map(({cents, rate}) => getGrossFromTax(cents, rate)));
    const tolerance = sumCents(rated.map(({rate}) => getGrossFromTax(1n, rate)));
    return rated.length === taxes.length && isNear(impliedGross, total, tolerance);
  };
  const run = listTaxRuns(index, structure.gross).find(taxes =>
    getTaxedTotals(structure).some(total => matchesTotal(taxes, total)),
  );
  return run ? splitGross(structure.gross, run, 'verified') : null;
}

/** Without a subtotal, as on a hotel folio, the items and all taxes add up to gross. */
function findTaxBesideItems(
  {amounts, itemRows}: AmountIndex,
  {gross, anchor}: GrossStructure,
): NetAndTax | null {
  const endIndex =
    amounts.findLast(amount => amount.cents === gross)?.line.index ?? anchor.line.index;
  const taxes = amounts.filter(amount => amount.roles[0] === 'tax' && amount.line.index < endIndex);
  const result = splitGross(gross, taxes, 'verified');
  return result.tax && result.net && findItemRun(itemRows, endIndex, result.net) ? result : null;
}

/** Net and gross are printed, and the tax only as a rate or as an amount without a label. */
function findTaxAsDifference({amounts}: AmountIndex, {gross}: GrossStructure): NetAndTax | null {
  const net = amounts.find(({cents, roles}) => {
    const tax = gross - cents;
    return (
      roles.includes('net') &&
      tax > 0n &&
      isPlausibleTax(tax, cents) &&
      !amounts.some(other => other.roles[0] === 'tax' && other.cents > 0n) &&
      amounts.some(
        other =>
          (other.cents === tax && other.roles.length === 0) ||
          (other.rate !== null && isNear(getAddedTax(cents, other.rate), tax)),
      )
    );
  });
  if (!net) {
    return null;
  }
  const tax = gross - net.cents;
  return {
    ...splitGross(gross, [], 'verified'),
    net: net.cents,
    tax,
    rate: inferRate(net.cents, tax),
  };
}

/** Finds the net and tax that arithmetic confirms for a gross total. */
export function findVerifiedNetAndTax(
  index: AmountIndex,
  structure: GrossStructure,
): NetAndTax | null {
  const breakdown = findBreakdown(index, structure);
  const added = findAddedTax(structure);
  const verified =
    (added && added.tax !== breakdown?.tax ? added : breakdown) ??
    findTaxBesideNet(index, structure) ??
    findTaxByRate(index, structure) ??
    findTaxBesideItems(index, structure) ??
    findTaxAsDifference(index, structure);
  if (!verified) {
    return null;
  }
  // Printed values are kept where rounding leaves them a cent or two from the computed ones.
  const nets = index.amounts.filter(amount => hasRole(amount, 'net', 'subtotal'));
  const isPrinted = nets.some(({cents}) => cents === verified.net);
  const hasRounding = structure.adjustments.some(({amount}) => hasRole(amount, 'rounding'));
  const printedNet = nets.find(({cents}) => isNear(cents, verified.net ?? 0n, 2n));
  return isPrinted || hasRounding || !printedNet ? verified : {...verified, net: printedNet.cents};
}
