import {z} from 'zod';
import type {LineItem} from '../../../../../server/src/domain/documentFields';
import {normalizeLineItem} from '../../../../../server/src/domain/fieldValues';
import {multiplyDecimals} from '../../../../../server/src/domain/money';
import {getDecimalSeparator, hasThreeDecimals, listReadings} from '../fields/typedNumber';

/** The text of the form's inputs. */
export type LineItemInput = Record<keyof LineItem, string>;

/** Uses the locale's decimal separator and no grouping, so that `listReadings` reads it back. */
function formatNumberInput(decimal: string): string {
  return decimal.replace('.', getDecimalSeparator());
}

function createNumberSchema(
  malformedMessage: string,
  allowsThreeDecimals = true,
): z.ZodType<string, string> {
  return z.string().transform((text, context) => {
    const [reading, otherReading] = listReadings(text, allowsThreeDecimals);
    if (reading && !otherReading) {
      return reading;
    }
    context.addIssue(reading ? `Type it like ${formatNumberInput('1234.50')}.` : malformedMessage);
    return z.NEVER;
  });
}

export function createLineItemSchema(currency: string | null): z.ZodType<LineItem, LineItemInput> {
  return z
    .object({
      description: z.string(),
      quantity: createNumberSchema('Enter a number.'),
      unitPrice: createNumberSchema('Enter a price.'),
      taxRate: z
        .string()
        .transform(text => text.trim() || null)
        .pipe(createNumberSchema('Enter a percentage.').nullable()),
      amount: createNumberSchema('Enter an amount.', hasThreeDecimals(currency)),
    })
    .transform(normalizeLineItem);
}

export function getLineItemInput(lineItem: LineItem | undefined): LineItemInput {
  return {
    description: lineItem?.description ?? '',
    quantity: formatNumberInput(lineItem?.quantity ?? '1'),
    unitPrice: formatNumberInput(lineItem?.unitPrice ?? ''),
    taxRate: formatNumberInput(lineItem?.taxRate ?? ''),
    amount: formatNumberInput(lineItem?.amount ?? ''),
  };
}

/** Returns the input text of quantity × unit price, or null while one of them is not a number. */
export function computeLineAmount(
  {quantity, unitPrice}: LineItemInput,
  currency: string | null,
): string | null {
  const numberSchema = createNumberSchema('');
  const [count, price] = [quantity, unitPrice].map(text => numberSchema.safeParse(text).data);
  const fractionDigitCount = hasThreeDecimals(currency) ? 3 : 2;
  return count && price
    ? formatNumberInput(multiplyDecimals(count, price, fractionDigitCount))
    : null;
}
