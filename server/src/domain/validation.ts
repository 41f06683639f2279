import {isDateString} from './calendarDate.ts';
import type {DateString, LineItem} from './documentFields.ts';
import {
  CREDIT_TAG,
  EDITABLE_FIELD_NAMES,
  type EditableFieldName,
  type EditableFields,
} from './documentState.ts';
import {normalizeChanges, type DocumentChanges} from './fieldValues.ts';
import {
  MAX_LINE_DESCRIPTION_LENGTH,
  MAX_LINE_ITEM_COUNT,
  MAX_NOTES_LENGTH,
  MAX_TAG_COUNT,
  MAX_TAG_LENGTH,
  MAX_TEXT_FIELD_LENGTH,
} from './limits.ts';
import {isDecimalString, isNegativeDecimal} from './money.ts';

export type ValidationErrorCode =
  | 'invalid_amount'
  | 'invalid_date'
  | 'invalid_currency'
  | 'too_long'
  | 'too_many'
  | 'negative_gross_requires_credit_tag'
  | 'due_date_before_invoice_date'
  | 'paid_date_required'
  | 'paid_date_in_future';

export interface ValidationError {
  field: EditableFieldName;
  code: ValidationErrorCode;
}

export function hasValidNumbers({quantity, unitPrice, taxRate, amount}: LineItem): boolean {
  return [quantity, unitPrice, taxRate ?? '0', amount].every(isDecimalString);
}

function getListError(
  texts: readonly string[],
  maxCount: number,
  maxLength: number,
): ValidationErrorCode | null {
  if (texts.length > maxCount) {
    return 'too_many';
  }
  return texts.some(text => text.length > maxLength) ? 'too_long' : null;
}

/** Checks the format of one normalised field, independently of the other fields. */
export function getFormatError(
  fieldName: EditableFieldName,
  fields: DocumentChanges,
): ValidationErrorCode | null {
  if (fieldName === 'tags') {
    return getListError(fields.tags ?? [], MAX_TAG_COUNT, MAX_TAG_LENGTH);
  }
  if (fieldName === 'lineItems') {
    const lineItems = fields.lineItems ?? [];
    const descriptions = lineItems.map(lineItem => lineItem.description);
    return lineItems.every(hasValidNumbers)
      ? getListError(descriptions, MAX_LINE_ITEM_COUNT, MAX_LINE_DESCRIPTION_LENGTH)
      : 'invalid_amount';
  }
  const value = fields[fieldName];
  if (typeof value !== 'string') {
    return null;
  }
  switch (fieldName) {
    case 'netTotal':
    case 'taxTotal':
    case 'grossTotal':
      return isDecimalString(value) ? null : 'invalid_amount';
    case 'invoiceDate':
    case 'dueDate':
    case 'paidAt':
      return isDateString(value) ? null : 'invalid_date';
    case 'currency':
      return /^[A-Z]{3}$/.test(value) ? null : 'invalid_currency';
    case 'notes':
      return value.length > MAX_NOTES_LENGTH ? 'too_long' : null;
    default:
      return value.length > MAX_TEXT_FIELD_LENGTH ? 'too_long' : null;
  }
}

interface CrossFieldRule extends ValidationError {
  /** The rule applies when an edit changes one of these fields. */
  inputs: EditableFieldName[];
  isViolated(fields: EditableFields, today: DateString): boolean;
}

const CROSS_FIELD_RULES: CrossFieldRule[] = [
  {
    field: 'grossTotal',
    code: 'negative_gross_requires_credit_tag',
    inputs: ['grossTotal', 'tags'],
    isViolated: ({grossTotal, tags}) =>
      grossTotal !== null && isNegativeDecimal(grossTotal) && !tags.includes(CREDIT_TAG),
  },
  {
    field: 'dueDate',
    code: 'due_date_before_invoice_date',
    inputs: ['invoiceDate', 'dueDate'],
    isViolated: ({invoiceDate, dueDate}) =>
      invoiceDate !== null && dueDate !== null && dueDate < invoiceDate,
  },
  {
    field: 'paidAt',
    code: 'paid_date_required',
    inputs: ['isPaid', 'paidAt'],
    isViolated: ({isPaid, paidAt}) => isPaid && paidAt === null,
  },
  {
    field: 'paidAt',
    code: 'paid_date_in_future',
    inputs: ['paidAt'],
    isViolated: ({paidAt}, today) => paidAt !== null && paidAt > today,
  },
];

/**
 * Validates the fields that `changes` touches, as they would be after the edit.
 * `today` is the date in the user's time zone.
 */
export function validateChanges(
  current: EditableFields,
  changes: DocumentChanges,
  today: DateString,
): ValidationError[] {
  const normalized = normalizeChanges(changes);
  const formatErrors = EDITABLE_FIELD_NAMES.flatMap(field => {
    const code = getFormatError(field, normalized);
    return code === null ? [] : [{field, code}];
  });
  const merged = {...current, ...normalized};
  const violatedRules = CROSS_FIELD_RULES.filter(
    rule =>
      rule.inputs.some(fieldName => fieldName in normalized) &&
      !formatErrors.some(error => rule.inputs.includes(error.field)) &&
      rule.isViolated(merged, today),
  );
  return [...formatErrors, ...violatedRules.map(({field, code}) => ({field, code}))];
}
