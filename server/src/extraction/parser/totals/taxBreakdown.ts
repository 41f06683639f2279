import {hasConcept} from '../text/lineQueries.ts';
import type {Line, NumberToken} from '../text/model.ts';
import {
  getAddedTax,
  getIncludedTax,
  inferRate,
  isNear,
  isPlausibleTax,
  MAX_RATE,
  parseRate,
  sumCents,
  type Rate,
} from './cents.ts';

/** One rate's row of a tax summary. */
export interface BreakdownRow {
  line: Line;
  rate: Rate | null;
  net: bigint;
  tax: bigint;
  netToken: NumberToken | null;
  taxToken: NumberToken | null;
}

/** Neighbouring rows that may form the whole tax summary. */
export interface TaxBreakdown {
  rows: BreakdownRow[];
  tax: bigint;
  gross: bigint;
}

const HEADING_LINE_DISTANCE = 5;
const MAX_ROW_COUNT = 5;
const MAX_SUMMARY_LINE_COUNT = 30;
const MAX_AMOUNTS_PER_ROW = 6;
const MAX_READINGS_PER_ROW = 3;

function getRateTokens(line: Line): NumberToken[] {
  const plausible = line.numbers.filter(number => parseRate(number) <= MAX_RATE);
  const percentages = plausible.filter(number => number.isPercentage);
  return percentages.length > 0
    ? percentages
    : plausible.filter(
        number => number.cents % 10n === 0n && number.cents >= 200n && !number.currencyMark,
      );
}

function readRatedPairs(line: Line, rateToken: NumberToken): BreakdownRow[] {
  const rate = parseRate(rateToken);
  const amounts = line.amounts.filter(amount => amount !== rateToken);
  if (rate === 0n) {
    const netToken = amounts.findLast(amount => amount.cents > 0n);
    const taxToken = amounts.find(amount => amount.cents === 0n) ?? null;
    return netToken ? [{line, rate, net: netToken.cents, tax: 0n, netToken, taxToken}] : [];
  }
  return amounts.flatMap(larger =>
    amounts.flatMap((smaller): BreakdownRow[] => {
      const difference = larger.cents - smaller.cents;
      const tolerance = smaller.cents > 100n ? 2n : 1n;
      if (difference <= 0n || smaller.cents === 0n) {
        return [];
      }
      const readings = [
        {net: larger.cents, tax: smaller.cents, netToken: larger, taxToken: smaller},
        {net: difference, tax: smaller.cents, netToken: null, taxToken: smaller},
        {net: smaller.cents, tax: difference, netToken: smaller, taxToken: null},
      ];
      return readings
        .filter(
          ({net, tax}) =>
            isNear(getAddedTax(net, rate), tax, tolerance) ||
            getIncludedTax(net + tax, rate) === tax,
        )
        .map(reading => ({line, rate, ...reading}));
    }),
  );
}

/** Reads net, tax and gross from their sum, or a net and a tax when they are the only amounts. */
function readUnratedPairs(line: Line): BreakdownRow[] {
  const {amounts} = line;
  return amounts.flatMap(netToken =>
    amounts
      .filter(({cents}) => cents > 0n && isPlausibleTax(cents, netToken.cents))
      .filter(
        ({cents}) =>
          amounts.length === 2 || amounts.some(gross => gross.cents === netToken.cents + cents),
      )
      .map(taxToken => {
        const [net, tax] = [netToken.cents, taxToken.cents];
        const printedRate = getRateTokens(line).find(token => token.isPercentage);
        return {
          line,
          net,
          tax,
          netToken,
          taxToken,
          rate: printedRate ? parseRate(printedRate) : inferRate(net, tax),
        };
      }),
  );
}

/** Reads a sum row with only its gross and tax, such as "Total 79.90 5.23". */
function readGrossAndTax(line: Line): BreakdownRow[] {
  const [gross, taxToken, ...rest] = line.amounts;
  if (!gross || !taxToken?.cents || rest.length > 0 || !hasConcept(line.terms, 'total')) {
    return [];
  }
  const [net, tax] = [gross.cents - taxToken.cents, taxToken.cents];
  const rate = isPlausibleTax(tax, net) ? inferRate(net, tax) : null;
  return rate === null ? [] : [{line, rate, net, tax, netToken: null, taxToken}];
}

function readRow(line: Line): BreakdownRow[] {
  const unrated = readUnratedPairs(line);
  const rated = getRateTokens(line).flatMap(rateToken => readRatedPairs(line, rateToken));
  const complete = rated.filter(row =>
    unrated.some(({net, tax}) => net === row.net && tax === row.tax),
  );
  const readings =
    line.amounts.length > 2 && complete.length > 0
      ? complete
      : [...rated, ...unrated, ...readGrossAndTax(line)];
  return readings
    .filter(
      (row, index) =>
        readings.findIndex(({net, tax}) => net === row.net && tax === row.tax) === index,
    )
    .slice(0, MAX_READINGS_PER_ROW);
}

function createBreakdown(rows: BreakdownRow[]): TaxBreakdown {
  const tax = sumCents(rows.map(row => row.tax));
  return {rows, tax, gross: tax + sumCents(rows.map(row => row.net))};
}

/** Lists every reading of every run of tax summary rows. The caller picks the one that fits. */
export function findTaxBreakdowns(lines: Line[]): TaxBreakdown[] {
  const rowReadings = lines
    .filter(
      line =>
        line.amounts.length > 0 &&
        line.amounts.length <= MAX_AMOUNTS_PER_ROW &&
        !hasConcept(line.terms, 'tip', 'discount', 'earlyPaymentDiscount') &&
        lines
          .slice(Math.max(0, line.index - HEADING_LINE_DISTANCE), line.index + 1)
          .some(other => hasConcept(other.terms, 'tax', 'net')),
    )
    .map(readRow)
    .filter(readings => readings.length > 0)
    .slice(-MAX_SUMMARY_LINE_COUNT);
  return rowReadings.flatMap((_, startIndex) => {
    const runs: BreakdownRow[][] = [];
    let openRuns: BreakdownRow[][] = [[]];
    for (const readings of rowReadings.slice(startIndex, startIndex + MAX_ROW_COUNT)) {
      openRuns = openRuns.flatMap(run =>
        readings
          .filter(row => row.line.index - (run.at(-1) ?? row).line.index <= HEADING_LINE_DISTANCE)
          .map(row => [...run, row]),
      );
      runs.push(...openRuns);
    }
    return runs.map(createBreakdown);
  });
}
