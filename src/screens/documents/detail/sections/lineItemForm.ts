import {z} from 'zod';
import type {LineItem} from '../../../../../server/src/domain/documentFields';
import {normalizeFieldValue, normalizeLineItem} from '../../../../../server/src/domain/fieldValues';
import {isDecimalString, multiplyDecimals} from '../../../../../server/src/domain/money';
import {parseTypedNumber} from '../../../../../server/src/domain/typedAmount';

function isTypedNumber(text: string): boolean {
  return parseTypedNumber(text) !== null;
}

export const lineItemFormSchema = z
  .object({
    description: z.string(),
    quantity: z.string().refine(isTypedNumber, 'Enter a number.'),
    unitPrice: z.string().refine(isTypedNumber, 'Enter a price.'),
    taxRate: z.string().refine(text => !text.trim() || isTypedNumber(text), 'Enter a percentage.'),
    amount: z
      .string()
      .refine(
        text => isDecimalString(normalizeFieldValue('netTotal', text) ?? ''),
        'Enter an amount.',
      ),
  })
  .transform(normalizeLineItem);

export type LineItemInput = z.input<typeof lineItemFormSchema>;

export function getLineItemInput(lineItem: LineItem | undefined): LineItemInput {
  return lineItem
    ? {...lineItem, taxRate: lineItem.taxRate ?? ''}
    : {description: '', quantity: '1', unitPrice: '', taxRate: '', amount: ''};
}

/** Returns quantity × unit price, or null while one of them is not a number. */
export function computeLineAmount({quantity, unitPrice}: LineItemInput): string | null {
  const [count, price] = [parseTypedNumber(quantity), parseTypedNumber(unitPrice)];
  return count && price && multiplyDecimals(count, price);
}
