import {getOcrConfidence, hasConcept} from '../text/lineQueries.ts';
import {getIncludedTax, inferRate, isPlausibleTax} from './cents.ts';
import type {AmountIndex, GrossStructure} from './grossStructure.ts';
import {hasRole, type LabelledAmount} from './labelledAmounts.ts';
import {MAX_SUMMARY_DISTANCE, MAX_TAX_ROW_COUNT, splitGross, type NetAndTax} from './netAndTax.ts';

function findPrintedTaxes(
  {amounts}: AmountIndex,
  {gross, anchor}: GrossStructure,
): LabelledAmount[] {
  const taxes = amounts.filter(
    amount =>
      hasRole(amount, 'tax') &&
      amount.labelQuality >= 0.5 &&
      amount.cents !== gross &&
      (amount.roles.length === 1 || isPlausibleTax(amount.cents, gross)),
  );
  const distance = (amount: LabelledAmount): number =>
    Math.abs(amount.line.index - anchor.line.index);
  const [nearest] = [...taxes].sort((left, right) => distance(left) - distance(right));
  const block = taxes.filter(
    amount => nearest && Math.abs(amount.line.index - nearest.line.index) < MAX_TAX_ROW_COUNT,
  );
  const sumRow = block.findLast(
    amount => hasConcept(amount.line.terms, 'total') && amount.rate === null,
  );
  return sumRow
    ? [sumRow]
    : block.filter(
        (amount, position) =>
          !block
            .slice(0, position)
            .some(
              other => other.cents === amount.cents && other.line.index !== amount.line.index - 1,
            ),
      );
}

/** Reads net and tax as printed, for a gross total that arithmetic does not connect to them. */
export function readPrintedNetAndTax(index: AmountIndex, structure: GrossStructure): NetAndTax {
  const {gross, anchor, chain} = structure;
  const taxes = findPrintedTaxes(index, structure);
  const printed = splitGross(gross, taxes, 'printed');
  const tax = printed.tax ?? 0n;
  const chainBases = chain.map(step => step.base);
  const nets = index.amounts.filter(
    amount => hasRole(amount, 'net', 'subtotal') && amount.labelQuality >= 0.7 && amount.cents > 0n,
  );
  const unexplainedNet = nets.findLast(
    net =>
      net.cents !== gross &&
      !chainBases.some(base => base.cents === net.cents) &&
      Math.abs(anchor.line.index - net.line.index) <= MAX_SUMMARY_DISTANCE &&
      (hasRole(net, 'net') || (chain.length === 0 && net.line.index < anchor.line.index)),
  );
  if (unexplainedNet && taxes.length > 0) {
    return {...printed, net: unexplainedNet.cents, status: 'conflict'};
  }
  const [firstTax] = taxes;
  // A tax at a printed rate is at most that rate's share of the total.
  const isTaxCredible =
    firstTax !== undefined &&
    isPlausibleTax(tax, gross - tax) &&
    taxes.every(
      amount =>
        getOcrConfidence(amount) >= 0.85 &&
        (!amount.rate || amount.cents <= getIncludedTax(gross, amount.rate) + 2n),
    );
  if (isTaxCredible) {
    return {...printed, rate: tax === 0n ? 0n : inferRate(gross - tax, tax)};
  }
  const isUntaxed =
    taxes.length === 0 &&
    nets.some(
      net =>
        net.cents === gross ||
        (chainBases.includes(net) &&
          structure.adjustments.every(({amount}) => amount.roles.length > 0)),
    );
  const net = unexplainedNet && hasRole(unexplainedNet, 'net') ? unexplainedNet.cents : null;
  const isNetCredible = net !== null && net < gross && isPlausibleTax(gross - net, net);
  return {
    ...printed,
    net: isUntaxed ? gross : isNetCredible ? net : null,
    tax: null,
    rate: null,
    taxLocation: null,
  };
}
