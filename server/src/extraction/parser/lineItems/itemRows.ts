import {
  countLetters,
  getExtent,
  getTermCoverage,
  getTermsIn,
  hasConcept,
} from '../text/lineQueries.ts';
import type {Line} from '../text/model.ts';
import {hasRole, type LabelledAmount} from '../totals/labelledAmounts.ts';

/** A row with amounts that is not a total, tax or payment. */
export interface ItemRow {
  line: Line;
  amounts: LabelledAmount[];
  /** Right edge of the last amount. */
  right: number;
}

export interface ItemAmount {
  amount: LabelledAmount;
  signedCents: bigint;
}

/** Picks the amount that a row contributes, or undefined to skip the row. */
type AmountSelector = (row: ItemRow, columnRight: number) => LabelledAmount | undefined;

const COLUMN_TOLERANCE = 0.06;

function isInColumn(row: ItemRow, columnRight: number): boolean {
  return row.right >= columnRight - COLUMN_TOLERANCE;
}

/** "2 x 1.99" under or above an item states its unit price. */
function isQuantityRow({line, amounts}: ItemRow): boolean {
  return (
    amounts.length === 1 &&
    /(?:^|[\d\s])[x×*@à] ?\D{0,4}$|^\d.{0,8} [aá] $/i.test(
      line.text.slice(0, amounts[0]?.span.start),
    )
  );
}

function isDiscountRow(row: ItemRow): boolean {
  return row.amounts.some(amount => hasRole(amount, 'discount'));
}

/** Layouts differ in which amounts count, so each is tried against the printed sum. */
const AMOUNT_SELECTORS: AmountSelector[] = [
  (row, columnRight) => (isInColumn(row, columnRight) ? row.amounts.at(-1) : undefined),
  row => (isQuantityRow(row) ? undefined : row.amounts.at(-1)),
  row => row.amounts.at(-1),
  row => (isQuantityRow(row) || isDiscountRow(row) ? undefined : row.amounts.at(-1)),
  row => row.amounts.at(-2),
  row => row.amounts.at(-3),
  row => (row.amounts.length > 1 ? row.amounts.at(-1) : undefined),
];

function isSummaryAmount(amount: LabelledAmount): boolean {
  const isCharge = hasRole(amount, 'discount', 'surcharge', 'tip', 'rounding', 'amount');
  const hasQuantity =
    /^\d{1,3} {1,2}\p{L}/u.test(amount.line.text) &&
    !hasConcept(amount.line.terms, 'total', 'subtotal', 'tax');
  const isCount = hasRole(amount, 'amount') && hasConcept(amount.line.terms, 'total');
  return (
    amount.roles.length > 0 &&
    (isCount || (!isCharge && !hasQuantity)) &&
    (amount.labelQuality >= 0.7 || amount.labelQuality === 0)
  );
}

/** True for a row that opens with a tax or total label, whichever of its amounts that label means. */
function isSummaryRow(line: Line): boolean {
  const cell = line.cells.find(({text}) => countLetters(text) > 1);
  const terms = cell ? getTermsIn(line, cell) : [];
  return (
    cell !== undefined &&
    hasConcept(terms, 'tax', 'net', 'total', 'subtotal', 'grandTotal') &&
    !hasConcept(terms, 'surcharge', 'discount') &&
    (getTermCoverage({line, span: cell}, terms) >= 0.6 ||
      (terms[0]?.start === cell.start && cell.text.includes('%')))
  );
}

export function findItemRows(amounts: LabelledAmount[]): ItemRow[] {
  const amountsByLine = new Map<Line, LabelledAmount[]>();
  for (const amount of amounts) {
    amountsByLine.set(amount.line, [...(amountsByLine.get(amount.line) ?? []), amount]);
  }
  return [...amountsByLine].flatMap(([line, rowAmounts]) => {
    const last = rowAmounts.at(-1);
    const isSentence = countLetters(line.text.slice(last?.span.end)) > 14;
    // The rows of a summary table under its headings: several sums, or a base and no tax.
    const isTableOfSums =
      (rowAmounts.length > 3 && countLetters(line.text) <= 3) ||
      (last?.cents === 0n && rowAmounts.some(({cents}) => cents > 0n));
    return last &&
      !isSentence &&
      !isTableOfSums &&
      !isSummaryRow(line) &&
      !rowAmounts.some(isSummaryAmount)
      ? [{line, amounts: rowAmounts, right: getExtent(last).right}]
      : [];
  });
}

function collectRun(
  rows: ItemRow[],
  selectAmount: AmountSelector,
  sum: bigint,
): ItemAmount[] | null {
  const rights = rows.map(row => row.right).sort((left, right) => left - right);
  const columnRight = rights[Math.floor(rights.length * 0.75)] ?? 0;
  let run: ItemAmount[] = [];
  let completeRun: ItemAmount[] | null = null;
  let runningSum = 0n;
  for (const row of rows.toReversed()) {
    const amount = selectAmount(row, columnRight);
    if (!amount) {
      continue;
    }
    const isDiscount =
      isDiscountRow(row) &&
      (amount.labelQuality >= 0.7 ||
        (/^\W*\p{L}/u.test(row.line.text) && row.line.terms[0]?.start === 0));
    const signedCents = amount.span.isNegative || isDiscount ? -amount.cents : amount.cents;
    run.push({amount, signedCents});
    runningSum += signedCents;
    // Category totals ("Food", "Drinks") give the sum too. The items above them then replace them.
    if (run.length > 0 && (runningSum === sum || runningSum === -sum)) {
      const sign = runningSum === sum ? 1n : -1n;
      if (run.length >= (completeRun?.length ?? 0)) {
        completeRun = run.map(item => ({...item, signedCents: sign * item.signedCents})).reverse();
      }
      run = [];
      runningSum = 0n;
    }
  }
  return completeRun;
}

/** Finds the rows above line `endIndex` whose amounts add up to `sum`. */
export function findItemRun(rows: ItemRow[], endIndex: number, sum: bigint): ItemAmount[] | null {
  const rowsAbove = rows.filter(row => row.line.index < endIndex);
  const runs = AMOUNT_SELECTORS.map(selectAmount =>
    sum > 0n ? collectRun(rowsAbove, selectAmount, sum) : null,
  );
  return runs.reduce((longest, run) =>
    (run?.length ?? 0) > (longest?.length ?? 0) ? run : longest,
  );
}
