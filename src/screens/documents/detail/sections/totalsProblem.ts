import type {DecimalString} from '../../../../../server/src/domain/documentFields';
import type {AmountFieldName} from '../../../../../server/src/domain/documentState';
import {
  compareDecimals,
  subtractDecimals,
  sumDecimals,
} from '../../../../../server/src/domain/money';
import {
  areLineItemsConsistent,
  areTotalsConsistent,
  type Totals,
} from '../../../../../server/src/domain/totalsCheck';
import {formatMoney} from '../../../../utils/formatMoney';
import type {FieldChoice} from '../fields/fieldChoices';
import {FIELD_LABELS} from '../fields/fieldText';

export interface TotalsProblem {
  message: string;
  fixes: FieldChoice[];
}

/** Zero matches either sign. */
function hasSameSign(left: DecimalString, right: DecimalString): boolean {
  return compareDecimals(left, '0') * compareDecimals(right, '0') >= 0;
}

/** Explains a failed totals check, with the changes that would make it pass. */
export function describeTotalsProblem(
  totals: Totals & {currency: string | null},
): TotalsProblem | null {
  const {netTotal, taxTotal, grossTotal, lineItems, currency} = totals;

  function createFix(fieldName: AmountFieldName, amount: DecimalString): FieldChoice {
    return {
      label: `Set ${FIELD_LABELS[fieldName].toLowerCase()} to ${formatMoney(amount, currency)}`,
      changes: {[fieldName]: amount},
    };
  }

  function describeSum(subject: string, sum: DecimalString, expected: DecimalString): string {
    return `${subject} add up to ${formatMoney(sum, currency)}, not ${formatMoney(expected, currency)}.`;
  }

  if (netTotal && taxTotal && grossTotal && !areTotalsConsistent(totals)) {
    const sum = sumDecimals([netTotal, taxTotal]);
    // Lines that add up to net vouch for it, which leaves tax as the suspect.
    const isNetSupported = lineItems.length > 0 && areLineItemsConsistent(totals);
    const keptAmount = isNetSupported ? netTotal : taxTotal;
    const remainder = subtractDecimals(grossTotal, keptAmount);
    const remainderFixes = [keptAmount, remainder].every(amount => hasSameSign(amount, grossTotal))
      ? [createFix(isNetSupported ? 'taxTotal' : 'netTotal', remainder)]
      : [];
    return {
      message: describeSum('Net and tax', sum, grossTotal),
      fixes: [createFix('grossTotal', sum), ...remainderFixes],
    };
  }
  if (!areLineItemsConsistent(totals)) {
    const lineSum = sumDecimals(lineItems.map(lineItem => lineItem.amount));
    const expectedSum = netTotal ?? subtractDecimals(grossTotal ?? '0', taxTotal ?? '0');
    const netFixes = areTotalsConsistent({...totals, netTotal: lineSum})
      ? [createFix('netTotal', lineSum)]
      : [];
    return {
      message: describeSum('The lines', lineSum, expectedSum),
      fixes: [...netFixes, {label: 'Remove the lines', changes: {lineItems: []}}],
    };
  }
  return null;
}
