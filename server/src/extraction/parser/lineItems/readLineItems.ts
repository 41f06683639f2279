import type {LineItem} from '../../../domain/documentFields.ts';
import {MAX_LINE_ITEM_COUNT} from '../../../domain/limits.ts';
import {divideDecimals, normalizeDecimal} from '../../../domain/money.ts';
import type {Line} from '../text/model.ts';
import {
  formatCents,
  formatRate,
  getAddedTax,
  getIncludedTax,
  getMagnitude,
  isNear,
  scaleCents,
  sumCents,
  type Rate,
} from '../totals/cents.ts';
import {isTaxAddend, type Addend} from '../totals/derivations.ts';
import {hasRole} from '../totals/labelledAmounts.ts';
import type {NetAndTax} from '../totals/netAndTax.ts';
import type {Totals} from '../totals/readTotals.ts';
import {readItem, startsWithDescription, type PrintedItem} from './itemDetails.ts';
import {findItemRun, type ItemRow} from './itemRows.ts';

type RatedItem = PrintedItem & {rate: Rate | null};

const SUM_TOLERANCE = 2n;

function createAdjustmentItem({amount, signedCents}: Addend): PrintedItem {
  return {
    description: amount.label || amount.line.text,
    quantity: '1',
    unitPrice: null,
    cents: signedCents,
    rates: [],
    taxCode: '',
    isTaxable: !hasRole(amount, 'tip', 'rounding'),
  };
}

/** Lists the readings whose items add up to a printed subtotal, to gross or to net. */
function* findPrintedItems(
  lines: Line[],
  rows: ItemRow[],
  {structure, netAndTax}: Totals,
): Generator<PrintedItem[]> {
  const {chain, anchor, gross} = structure;
  const rowsWithoutSummary = rows.filter(
    ({line}) => !netAndTax.breakdownRows.some(row => row.line === line),
  );
  const searches = [
    ...chain.map(({base}, index) => ({end: base, sum: base.cents, steps: chain.slice(index)})),
    {end: anchor, sum: gross, steps: []},
    {end: anchor, sum: netAndTax.net ?? 0n, steps: []},
    // Some invoices print the total above the items.
    ...(rows.filter(({line}) => line.index < anchor.line.index).length < 2
      ? [netAndTax.net ?? 0n, gross]
      : []
    ).map(sum => ({end: {line: {index: Infinity}}, sum, steps: []})),
  ];
  for (const {end, sum, steps} of searches) {
    const run =
      findItemRun(rowsWithoutSummary, end.line.index, sum) ??
      findItemRun(
        rows.filter(row => row.line.cells.length > 3),
        end.line.index,
        sum,
      );
    if (run?.[0] && run.length < MAX_LINE_ITEM_COUNT - 20) {
      const itemLines = new Set(run.map(item => item.amount.line));
      const isDescriptionFirst = startsWithDescription(lines, run[0]);
      const adjustments = steps
        .flatMap(step => step.addends)
        .filter(addend => !isTaxAddend(addend));
      const items = run.map(item => readItem(lines, item, itemLines, isDescriptionFirst));
      const adjustmentItems = adjustments.map(createAdjustmentItem);
      yield [...items, ...adjustmentItems];
      // A service charge is taxed in some countries and not in others.
      yield [
        ...items,
        ...adjustmentItems.map(item => ({...item, isTaxable: item.isTaxable && item.cents < 0n})),
      ];
    }
  }
}

function getNetItemRate(
  item: PrintedItem,
  {net, tax, rate, breakdownRows}: NetAndTax,
): Rate | null {
  // A sales tax often applies to some items only.
  const isRateGeneral =
    rate !== null && isNear(getAddedTax(net ?? 0n, rate), tax ?? 0n, SUM_TOLERANCE);
  const knownRates = breakdownRows.map(row => row.rate);
  const printedRate = item.rates.findLast(other => knownRates.includes(other));
  const fallbackRate = knownRates.length === 0 && tax !== null ? item.rates.at(-1) : undefined;
  return item.isTaxable ? (printedRate ?? (isRateGeneral ? rate : fallbackRate) ?? null) : null;
}

/** Spreads `tax` over tax-inclusive `items`. The largest item takes the rounding difference. */
function removeTax(items: PrintedItem[], tax: bigint, rate: Rate | null): RatedItem[] {
  const gross = sumCents(items.map(item => item.cents));
  const netItems = items.map(item => ({
    ...item,
    rate,
    unitPrice: tax === 0n ? item.unitPrice : null,
    cents: gross === 0n ? item.cents : scaleCents(item.cents, gross - tax, gross),
  }));
  const largest = netItems.reduce((left, right) =>
    getMagnitude(right.cents) > getMagnitude(left.cents) ? right : left,
  );
  largest.cents += gross - tax - sumCents(netItems.map(item => item.cents));
  return netItems;
}

/** Converts tax-inclusive items to net. Returns null when an item's rate cannot be told. */
function convertToNet(
  items: PrintedItem[],
  {tax, rate, breakdownRows}: NetAndTax,
): RatedItem[] | null {
  const taxable = items.filter(item => item.isTaxable);
  const groups = new Map<string, PrintedItem[]>();
  for (const item of taxable) {
    const printedRate = item.rates.findLast(other => breakdownRows.some(row => row.rate === other));
    const key = rate === null ? String(printedRate ?? item.taxCode) : '';
    groups.set(key, [...(groups.get(key) ?? []), item]);
  }
  const netItems = new Map<PrintedItem, RatedItem | undefined>();
  for (const group of groups.values()) {
    const gross = sumCents(group.map(item => item.cents));
    const row =
      rate === null
        ? breakdownRows.find(other => isNear(other.net + other.tax, gross, SUM_TOLERANCE))
        : [{tax: tax ?? 0n, rate}].find(other =>
            isNear(getIncludedTax(gross, rate), other.tax, SUM_TOLERANCE + BigInt(group.length)),
          );
    if (!row) {
      return null;
    }
    removeTax(group, row.tax, row.rate).forEach((netItem, index) =>
      netItems.set(group[index] ?? netItem, netItem),
    );
  }
  return items.map(item => netItems.get(item) ?? {...item, rate: null});
}

function createLineItem(
  {description, quantity, unitPrice, cents, rate}: RatedItem,
  sign: bigint,
): LineItem {
  const amount = formatCents(sign * cents);
  return {
    description,
    quantity,
    unitPrice:
      unitPrice !== null && sign > 0n
        ? unitPrice
        : normalizeDecimal(divideDecimals(amount, quantity, 4)),
    taxRate: rate === null ? null : formatRate(rate),
    amount,
  };
}

/** Returns the items as net amounts, or none when they do not add up to the net total. */
export function readLineItems(lines: Line[], rows: ItemRow[], totals: Totals): LineItem[] {
  const {netAndTax, structure, sign} = totals;
  const net = netAndTax.net ?? structure.gross;
  const addsUpTo = (items: PrintedItem[], sum: bigint): boolean =>
    isNear(sumCents(items.map(item => item.cents)), sum, SUM_TOLERANCE);
  for (const items of findPrintedItems(lines, rows, totals)) {
    const netItems = addsUpTo(items, net)
      ? items.map(item => ({...item, rate: getNetItemRate(item, netAndTax)}))
      : convertToNet(items, netAndTax);
    if (netItems && addsUpTo(netItems, net)) {
      return netItems.map(item => createLineItem(item, sign));
    }
  }
  return [];
}
