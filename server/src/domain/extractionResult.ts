import {
  EXTRACTED_FIELD_NAMES,
  type ExtractedFieldName,
  type ExtractedFields,
  type FailureCause,
  type FieldEvidenceMap,
  type LineItem,
} from './documentFields.ts';
import {
  AMOUNT_FIELD_NAMES,
  CREDIT_TAG,
  createQueuedState,
  type DocumentState,
} from './documentState.ts';
import {normalizeFieldValue, normalizeLineItem} from './fieldValues.ts';
import {CONFIDENCE_THRESHOLD, REQUIRED_FIELD_NAMES, refreshFlagsAndStatus} from './flags.ts';
import {MAX_LINE_DESCRIPTION_LENGTH, MAX_TEXT_FIELD_LENGTH} from './limits.ts';
import {isNegativeDecimal} from './money.ts';
import {areTotalsConsistent} from './totalsCheck.ts';
import {getFormatError, hasValidNumbers} from './validation.ts';

export interface ExtractedContent {
  outcome: 'extracted';
  method: 'xml' | 'text_layer' | 'ocr';
  isInvoice: boolean;
  isCreditNote: boolean;
  fields: ExtractedFields;
  /** A value without evidence counts as certain. */
  evidence: FieldEvidenceMap;
  lineItems: LineItem[];
}

export type ExtractionOutcome = ExtractedContent | {outcome: 'failed'; cause: FailureCause};

/** Returns the stored form of an extracted value, or null when it is malformed. */
function getStorableValue(fieldName: ExtractedFieldName, value: string | null): string | null {
  const normalized = normalizeFieldValue(fieldName, value?.slice(0, MAX_TEXT_FIELD_LENGTH) ?? null);
  return getFormatError(fieldName, {[fieldName]: normalized}) === null ? normalized : null;
}

function getStorableLineItems(lineItems: LineItem[]): LineItem[] {
  const normalized = lineItems.map(lineItem =>
    normalizeLineItem({
      ...lineItem,
      description: lineItem.description.slice(0, MAX_LINE_DESCRIPTION_LENGTH),
    }),
  );
  return normalized.every(hasValidNumbers) ? normalized : [];
}

function getUncertainFields(
  state: DocumentState,
  evidence: FieldEvidenceMap,
): ExtractedFieldName[] {
  // When the totals disagree, that is the reason for their flags, so correcting one clears all.
  const mismatchedFields: readonly string[] = areTotalsConsistent(state) ? [] : AMOUNT_FIELD_NAMES;
  return EXTRACTED_FIELD_NAMES.filter(fieldName =>
    state[fieldName] === null
      ? REQUIRED_FIELD_NAMES.includes(fieldName)
      : (evidence[fieldName]?.confidence ?? 1) < CONFIDENCE_THRESHOLD &&
        !mismatchedFields.includes(fieldName),
  );
}

function mergeContent<State extends DocumentState>(state: State, content: ExtractedContent): State {
  const merged: DocumentState = {...state};
  for (const fieldName of EXTRACTED_FIELD_NAMES) {
    if (!state.reviewedFields.includes(fieldName)) {
      merged[fieldName] = getStorableValue(fieldName, content.fields[fieldName]);
    }
  }
  if (state.fieldEditTimes.lineItems === undefined) {
    merged.lineItems = getStorableLineItems(content.lineItems);
  }
  const isCredit = content.isCreditNote || isNegativeDecimal(merged.grossTotal ?? '0');
  if (
    isCredit &&
    !state.reviewedFields.includes('grossTotal') &&
    !state.tags.includes(CREDIT_TAG)
  ) {
    merged.tags = [...state.tags, CREDIT_TAG];
  }
  merged.uncertainFields = getUncertainFields(merged, content.evidence);
  merged.isInvoice = content.isInvoice;
  merged.isStructured = content.method === 'xml' && content.isInvoice;
  merged.failureCause = null;
  return {...state, ...merged};
}

/** Merges an extraction result into `state`. Fields that a person edited or confirmed are kept. */
export function applyExtractionResult<State extends DocumentState>(
  state: State,
  result: ExtractionOutcome,
): State {
  const merged: State =
    result.outcome === 'extracted'
      ? mergeContent(state, result)
      : {
          ...state,
          failureCause: result.cause,
          uncertainFields: EXTRACTED_FIELD_NAMES.filter(fieldName =>
            state[fieldName] === null
              ? REQUIRED_FIELD_NAMES.includes(fieldName)
              : state.uncertainFields.includes(fieldName),
          ),
        };
  // Any status that is not pending makes refreshFlagsAndStatus derive the result.
  return refreshFlagsAndStatus({...merged, status: 'ready'});
}

/** Returns the fields, flags and status of a new document with this extraction result. */
export function evaluateExtractionResult(
  result: ExtractionOutcome,
  {isDuplicate = false}: {isDuplicate?: boolean} = {},
): DocumentState {
  return applyExtractionResult({...createQueuedState(), isDuplicate}, result);
}
