import type {DecimalString, LineItem} from './documentFields.ts';
import type {AmountFieldName} from './documentState.ts';
import {isWithinTolerance, subtractDecimals, sumDecimals} from './money.ts';

const TOTALS_TOLERANCE = '0.02';

export interface Totals extends Record<AmountFieldName, DecimalString | null> {
  lineItems: readonly Pick<LineItem, 'amount'>[];
}

/** Checks net + tax = gross. Passes when one of the three is unknown. */
export function areTotalsConsistent({netTotal, taxTotal, grossTotal}: Totals): boolean {
  return (
    netTotal === null ||
    taxTotal === null ||
    grossTotal === null ||
    isWithinTolerance(sumDecimals([netTotal, taxTotal]), grossTotal, TOTALS_TOLERANCE)
  );
}

/** Checks the sum of the lines against net, or against gross − tax when net is unknown. */
export function areLineItemsConsistent(totals: Totals): boolean {
  const {netTotal, taxTotal, grossTotal, lineItems} = totals;
  const expectedSum =
    netTotal ??
    (grossTotal !== null && taxTotal !== null ? subtractDecimals(grossTotal, taxTotal) : null);
  if (expectedSum === null || lineItems.length === 0) {
    return true;
  }
  const lineSum = sumDecimals(lineItems.map(lineItem => lineItem.amount));
  return isWithinTolerance(lineSum, expectedSum, TOTALS_TOLERANCE);
}
