import {isDateString} from '../../../../../server/src/domain/calendarDate';
import type {ExtractedFieldName} from '../../../../../server/src/domain/documentFields';
import {
  AMOUNT_FIELD_NAMES,
  CREDIT_TAG,
  EDITABLE_FIELD_NAMES,
  type EditableFieldName,
} from '../../../../../server/src/domain/documentState';
import {
  type DocumentChanges,
  normalizeChanges,
  normalizeFieldValue,
} from '../../../../../server/src/domain/fieldValues';
import * as limits from '../../../../../server/src/domain/limits';
import {isDecimalString} from '../../../../../server/src/domain/money';
import type {DraftErrorCode} from '../../../../services/edits/drafts';
import {formatCount} from '../../../../utils/formatCount';
import {formatDate} from '../../../../utils/formatDate';
import {formatMoney} from '../../../../utils/formatMoney';

/** A field that is typed on one line. */
export type InputFieldName = ExtractedFieldName | 'paidAt';

export const FIELD_LABELS: Record<EditableFieldName, string> = {
  vendorName: 'Vendor',
  vendorTaxId: 'Vendor tax ID',
  invoiceNumber: 'Invoice number',
  invoiceDate: 'Date',
  dueDate: 'Due date',
  currency: 'Currency',
  netTotal: 'Net',
  taxTotal: 'Tax',
  grossTotal: 'Total',
  paymentIban: 'IBAN',
  paymentReference: 'Payment reference',
  lineItems: 'Line items',
  isPaid: 'Paid',
  paidAt: 'Paid date',
  tags: 'Tags',
  notes: 'Notes',
};

export const VALIDATION_MESSAGES: Record<DraftErrorCode, string> = {
  ambiguous_amount: 'Which amount do you mean?',
  invalid_amount: 'Enter an amount, such as 12.50.',
  invalid_date: 'Enter a full date, or pick one from the calendar.',
  invalid_currency: 'Enter a 3-letter code, such as GBP or EUR.',
  too_long: 'This is too long. Please shorten it.',
  too_many: `A document can have up to ${limits.MAX_TAG_COUNT} tags and ${limits.MAX_LINE_ITEM_COUNT} lines.`,
  negative_gross_requires_credit_tag: `A negative total needs the tag “${CREDIT_TAG}”.`,
  due_date_before_invoice_date: 'The due date can’t be before the document’s date.',
  paid_date_required: 'Paid date required.',
  paid_date_in_future: 'The paid date can’t be in the future.',
};

export function isAmountField(fieldName: EditableFieldName): boolean {
  return AMOUNT_FIELD_NAMES.some(name => name === fieldName);
}

export function isDateField(fieldName: EditableFieldName): boolean {
  return fieldName === 'invoiceDate' || fieldName === 'dueDate' || fieldName === 'paidAt';
}

/** Uses the locale's notation unless reading it back would give another value. */
function formatAmountInput(amount: string): string {
  const value = normalizeFieldValue('grossTotal', amount);
  if (value === null || !isDecimalString(value)) {
    return amount;
  }
  const text = formatMoney(value, null);
  return normalizeFieldValue('grossTotal', text) === value ? text : value;
}

/** Returns the text of an input that is not being typed in. Malformed values stay as they are. */
export function formatInputValue(fieldName: InputFieldName, value: string | null): string {
  if (value === null) {
    return '';
  }
  if (isDateField(fieldName)) {
    return isDateString(value) ? formatDate(value, 'long') : value;
  }
  if (isAmountField(fieldName)) {
    return formatAmountInput(value);
  }
  const text = normalizeChanges({[fieldName]: value})[fieldName] ?? '';
  return fieldName === 'paymentIban' ? text.replace(/(.{4})(?=.)/g, '$1 ') : text;
}

export function describeValue(
  fieldName: EditableFieldName,
  fields: DocumentChanges,
  currency: string | null,
): string {
  switch (fieldName) {
    case 'lineItems':
      return formatCount(fields.lineItems?.length ?? 0, 'line');
    case 'isPaid':
      return fields.isPaid ? 'Yes' : 'No';
    case 'tags':
      return fields.tags?.join(', ') || 'None';
    case 'notes':
      return fields.notes || 'Empty';
    default: {
      const value = fields[fieldName] ?? null;
      return value !== null && isAmountField(fieldName)
        ? formatMoney(value, currency)
        : formatInputValue(fieldName, value) || 'Empty';
    }
  }
}

export function listChangedFields(changes: DocumentChanges): EditableFieldName[] {
  return EDITABLE_FIELD_NAMES.filter(fieldName => fieldName in changes);
}
