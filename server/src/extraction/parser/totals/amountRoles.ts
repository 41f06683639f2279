import {hasConcept} from '../text/lineQueries.ts';
import type {Term} from '../text/model.ts';
import type {Concept} from '../vocabulary/concepts.ts';

export type AmountRole =
  | 'grandTotal'
  | 'total'
  | 'amountDue'
  | 'amount'
  | 'subtotal'
  | 'net'
  | 'tax'
  | 'cash'
  | 'card'
  | 'paid'
  | 'prepayment'
  | 'change'
  | 'tip'
  | 'surcharge'
  | 'discount'
  | 'rounding'
  | 'ignored';

const MAX_ROUNDING_CENTS = 99n;
const TOTAL_CONCEPTS = ['grandTotal', 'amountDue', 'subtotal', 'total', 'amount'] as const;
const ADJUSTMENT_CONCEPTS = ['tip', 'discount', 'surcharge'] as const;

function getTotalRole(terms: Term[]): AmountRole | undefined {
  const role = TOTAL_CONCEPTS.find(concept => hasConcept(terms, concept));
  const isDue = (role === 'total' || role === 'amount') && hasConcept(terms, 'dueDate');
  return isDue ? 'amountDue' : role;
}

function getTaxRoles(terms: Term[], totalRole: AmountRole | undefined): AmountRole[] {
  const getPosition = (...concepts: Concept[]): number =>
    terms.findIndex(term => hasConcept([term], ...concepts));
  const adjustment = ADJUSTMENT_CONCEPTS.find(concept => hasConcept(terms, concept));
  if (hasConcept(terms, 'including', 'excluding') && adjustment && !totalRole) {
    return [adjustment];
  }
  if (
    hasConcept(terms, 'excluding') ||
    (hasConcept(terms, 'net') && !hasConcept(terms, 'including'))
  ) {
    return ['net'];
  }
  // "Total incl. VAT" and "Total includes VAT" differ too little to tell without arithmetic.
  if (hasConcept(terms, 'including') && (totalRole || hasConcept(terms, 'net'))) {
    const startsWithTax = getPosition('tax') < getPosition(...TOTAL_CONCEPTS);
    const inclusiveRole =
      totalRole === 'subtotal' || totalRole === 'amount' ? totalRole : 'grandTotal';
    return [startsWithTax ? 'amount' : inclusiveRole, 'tax'];
  }
  return ['tax'];
}

/** Returns what an amount with this label can be. Empty when the label says nothing about it. */
export function getAmountRoles(terms: Term[], cents: bigint): AmountRole[] {
  const totalRole = getTotalRole(terms);
  const isQualified = totalRole !== undefined && hasConcept(terms, 'including', 'excluding');
  if (hasConcept(terms, 'unrelatedAmount', 'carryOver', 'suggestion', 'earlyPaymentDiscount')) {
    return ['ignored'];
  }
  if (hasConcept(terms, 'change')) {
    return ['change'];
  }
  if (hasConcept(terms, 'rounding')) {
    if (cents <= MAX_ROUNDING_CENTS || !totalRole) {
      return cents <= MAX_ROUNDING_CENTS ? ['rounding'] : ['amount'];
    }
    return [hasConcept(terms, 'excluding') ? 'total' : 'grandTotal'];
  }
  if (hasConcept(terms, 'tax')) {
    return getTaxRoles(terms, totalRole);
  }
  if (hasConcept(terms, 'prepayment')) {
    return ['prepayment'];
  }
  const adjustment = ADJUSTMENT_CONCEPTS.find(concept => hasConcept(terms, concept));
  if (adjustment) {
    return isQualified ? [hasConcept(terms, 'excluding') ? 'subtotal' : 'total'] : [adjustment];
  }
  if (hasConcept(terms, 'net') && totalRole !== 'amountDue') {
    return ['net'];
  }
  if (hasConcept(terms, 'quantity') && totalRole !== 'grandTotal') {
    return totalRole ? ['amount'] : [];
  }
  const payment = (['card', 'cash', 'paid'] as const).find(concept => hasConcept(terms, concept));
  if (payment) {
    const isCharge = payment !== 'cash' && totalRole !== undefined && totalRole !== 'amount';
    return isCharge ? [totalRole, payment] : [payment];
  }
  if (totalRole) {
    return [hasConcept(terms, 'excluding') ? 'net' : totalRole];
  }
  return hasConcept(terms, 'dueDate') ? ['amountDue'] : [];
}
