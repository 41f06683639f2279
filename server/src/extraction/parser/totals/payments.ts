import {hasRole, type LabelledAmount} from './labelledAmounts.ts';

const MAX_PAYMENT_COUNT = 8;

export function isTotal(amount: LabelledAmount): boolean {
  return hasRole(amount, 'grandTotal', 'total', 'amountDue');
}

export function isPayment(amount: LabelledAmount): boolean {
  return hasRole(amount, 'card', 'cash', 'paid');
}

/** Lists tendered minus change for each change amount and the payments just above it. */
export function listCashCharges(amounts: LabelledAmount[]): {tendered: bigint; charge: bigint}[] {
  const changes = amounts.filter(amount => hasRole(amount, 'change') && amount.cents > 0n);
  return changes.slice(-MAX_PAYMENT_COUNT).flatMap(change =>
    amounts
      .filter(({line}) => line.index <= change.line.index && line.index >= change.line.index - 3)
      .filter(
        amount => amount.cents > change.cents && (isPayment(amount) || amount.roles.length === 0),
      )
      .map(({cents}) => ({tendered: cents, charge: cents - change.cents})),
  );
}
