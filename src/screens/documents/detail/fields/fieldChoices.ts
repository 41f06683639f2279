import {CREDIT_TAG} from '../../../../../server/src/domain/documentState';
import type {DocumentChanges} from '../../../../../server/src/domain/fieldValues';
import {
  isNegativeDecimal,
  negateDecimal,
  sumDecimals,
} from '../../../../../server/src/domain/money';
import {getToday, toDateString} from '../../../../utils/formatDate';
import {formatMoney} from '../../../../utils/formatMoney';
import type {DocumentEditor} from '../useDocumentEditor';
import {describeValue, type InputFieldName, isAmountField} from './fieldText';

const MAX_ALTERNATIVE_COUNT = 3;

/** A change that one tap applies. */
export interface FieldChoice {
  label: string;
  changes: DocumentChanges;
}

function listCandidates(
  {document, preview}: DocumentEditor,
  fieldName: InputFieldName,
  baseCurrency: string,
): Array<string | null> {
  if (fieldName === 'paidAt') {
    return preview.paidAt ? [] : [getToday(), preview.invoiceDate];
  }
  const alternatives = (document.evidence[fieldName]?.alternatives ?? []).filter(
    value => fieldName !== 'invoiceDate' || value <= getToday(),
  );
  const isScanWithoutDate = document.source === 'camera' && document.invoiceDate === null;
  return [
    ...alternatives.slice(0, MAX_ALTERNATIVE_COUNT),
    fieldName === 'currency' ? baseCurrency : null,
    fieldName === 'invoiceDate' && isScanWithoutDate ? toDateString(document.createdAt) : null,
  ];
}

/** Returns the other readings of a field and its likely values. */
export function listAlternatives(
  editor: DocumentEditor,
  fieldName: InputFieldName,
  baseCurrency: string,
): FieldChoice[] {
  const {preview} = editor;
  return [...new Set(listCandidates(editor, fieldName, baseCurrency))]
    .filter(value => value !== null && value !== preview[fieldName])
    .map(value => ({
      label:
        value === getToday()
          ? 'Today'
          : describeValue(fieldName, {[fieldName]: value}, preview.currency),
      changes: {[fieldName]: value},
    }));
}

export function listAmountReadings(
  {draft, preview}: DocumentEditor,
  fieldName: InputFieldName,
): FieldChoice[] {
  const readings = draft.ambiguousAmounts.find(({field}) => field === fieldName)?.readings ?? [];
  return readings.map(value => ({
    label: formatMoney(value, preview.currency),
    changes: {[fieldName]: value},
  }));
}

/** The decimal keypad has no minus key. */
export function getSignChange(
  {preview, errors}: DocumentEditor,
  fieldName: InputFieldName,
): DocumentChanges | null {
  // The preview holds the saved value instead of input that cannot be read.
  const isUnreadable = errors.some(
    ({field, code}) =>
      field === fieldName && (code === 'invalid_amount' || code === 'ambiguous_amount'),
  );
  const value = isAmountField(fieldName) && !isUnreadable ? preview[fieldName] : null;
  return value === null ? null : {[fieldName]: negateDecimal(value)};
}

/** Returns the fix for a negative total without the credit tag. It negates the other amounts too. */
export function getCreditNoteChoice({values, preview}: DocumentEditor): FieldChoice {
  const changes: DocumentChanges = {tags: [...values.tags, CREDIT_TAG]};
  for (const fieldName of ['netTotal', 'taxTotal'] as const) {
    const amount = preview[fieldName];
    if (amount !== null && !isNegativeDecimal(amount)) {
      changes[fieldName] = negateDecimal(amount);
    }
  }
  const {lineItems} = preview;
  if (lineItems.length > 0 && !isNegativeDecimal(sumDecimals(lineItems.map(line => line.amount)))) {
    changes.lineItems = lineItems.map(line => ({
      ...line,
      unitPrice: negateDecimal(line.unitPrice),
      amount: negateDecimal(line.amount),
    }));
  }
  return {label: 'Make it a credit note', changes};
}
