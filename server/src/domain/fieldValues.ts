import type {DecimalString, ExtractedFieldName, LineItem} from './documentFields.ts';
import {EXTRACTED_FIELD_NAMES} from './documentFields.ts';
import type {EditableFields} from './documentState.ts';
import {isDecimalString, normalizeDecimal} from './money.ts';
import {normalizeLine, normalizeTags, removeInvalidCharacters} from './text.ts';
import {parseTypedAmount, parseTypedNumber} from './typedAmount.ts';

export type DocumentChanges = Partial<EditableFields>;

/** Plain notation is read as such, so `1.234` is not a grouped integer here. */
function normalizeAmount(text: string): DecimalString {
  return isDecimalString(text) ? normalizeDecimal(text) : (parseTypedAmount(text) ?? text);
}

/** Returns the stored form of a value. Unparsable text is returned for validation to reject. */
export function normalizeFieldValue(
  fieldName: ExtractedFieldName,
  value: string | null,
): string | null {
  const text = normalizeLine(value ?? '');
  if (text === '') {
    return null;
  }
  switch (fieldName) {
    case 'netTotal':
    case 'taxTotal':
    case 'grossTotal':
      return normalizeAmount(text);
    case 'currency':
      return text.toUpperCase();
    case 'paymentIban':
      return text.replace(/ /g, '').toUpperCase();
    default:
      return text;
  }
}

export function normalizeLineItem(lineItem: LineItem): LineItem {
  const taxRate = lineItem.taxRate?.trim() || null;
  return {
    description: normalizeLine(lineItem.description),
    quantity: parseTypedNumber(lineItem.quantity) ?? lineItem.quantity,
    unitPrice: parseTypedNumber(lineItem.unitPrice, 2) ?? lineItem.unitPrice,
    taxRate: taxRate === null ? null : (parseTypedNumber(taxRate) ?? taxRate),
    amount: normalizeAmount(lineItem.amount),
  };
}

/** Converts each present field to its stored form. Clearing `isPaid` also clears `paidAt`. */
export function normalizeChanges(changes: DocumentChanges): DocumentChanges {
  const normalized: DocumentChanges = {};
  for (const fieldName of EXTRACTED_FIELD_NAMES) {
    const value = changes[fieldName];
    if (value !== undefined) {
      normalized[fieldName] = normalizeFieldValue(fieldName, value);
    }
  }
  const {lineItems, isPaid, paidAt, tags, notes} = changes;
  return {
    ...normalized,
    ...(lineItems !== undefined && {lineItems: lineItems.map(normalizeLineItem)}),
    ...(paidAt !== undefined && {paidAt: paidAt?.trim() || null}),
    ...(isPaid !== undefined && (isPaid ? {isPaid} : {isPaid, paidAt: null})),
    ...(tags !== undefined && {tags: normalizeTags(tags)}),
    ...(notes !== undefined && {notes: removeInvalidCharacters(notes).trim()}),
  };
}
