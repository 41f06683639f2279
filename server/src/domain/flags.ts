import {EXTRACTED_FIELD_NAMES, type ExtractedFieldName} from './documentFields.ts';
import {
  AMOUNT_FIELD_NAMES,
  isPendingStatus,
  type DocumentState,
  type DocumentStatus,
  type FlagReasons,
} from './documentState.ts';
import {areLineItemsConsistent, areTotalsConsistent} from './totalsCheck.ts';

/** A field read with less confidence is flagged. */
export const CONFIDENCE_THRESHOLD = 0.8;

export const REQUIRED_FIELD_NAMES: readonly ExtractedFieldName[] = [
  'vendorName',
  'invoiceDate',
  'currency',
  'grossTotal',
];

/** A failed document stops being `failed` once a person starts to fill it in. */
function isUnread(state: DocumentState): boolean {
  return state.failureCause !== null && state.reviewedFields.length === 0;
}

function getFlagReasons(state: DocumentState): FlagReasons {
  const reasons: FlagReasons = {};
  if (state.isStructured || !state.isInvoice || isUnread(state)) {
    return reasons;
  }
  for (const fieldName of state.uncertainFields) {
    reasons[fieldName] = state[fieldName] === null ? 'missing' : 'low_confidence';
  }
  if (!areLineItemsConsistent(state)) {
    reasons[state.netTotal === null ? 'grossTotal' : 'netTotal'] = 'line_items_mismatch';
  }
  if (!areTotalsConsistent(state)) {
    for (const fieldName of AMOUNT_FIELD_NAMES) {
      reasons[fieldName] = 'totals_mismatch';
    }
  }
  for (const fieldName of state.reviewedFields) {
    delete reasons[fieldName];
  }
  return reasons;
}

function getResultStatus(state: DocumentState, flagCount: number): DocumentStatus {
  if (isUnread(state)) {
    return 'failed';
  }
  if (!state.isInvoice) {
    return 'not_invoice';
  }
  if (state.isDuplicate) {
    return 'duplicate';
  }
  return flagCount > 0 ? 'needs_review' : 'ready';
}

/**
 * Recomputes `flagReasons`, `flaggedFields` and `status` from the rest of `state`. They do not
 * depend on the order of earlier edits. A queued or processing document keeps its status.
 */
export function refreshFlagsAndStatus<State extends DocumentState>(state: State): State {
  if (isPendingStatus(state.status)) {
    return {...state, flagReasons: {}, flaggedFields: []};
  }
  const flagReasons = getFlagReasons(state);
  const flaggedFields = EXTRACTED_FIELD_NAMES.filter(fieldName => fieldName in flagReasons);
  const status = getResultStatus(state, flaggedFields.length);
  return {...state, flagReasons, flaggedFields, status};
}
