import {EXTRACTED_FIELD_NAMES, type ExtractedFieldName} from './documentFields.ts';
import {
  EDITABLE_FIELD_NAMES,
  type DocumentOverride,
  type DocumentState,
  type EditableFieldName,
} from './documentState.ts';
import {normalizeChanges, type DocumentChanges} from './fieldValues.ts';
import {refreshFlagsAndStatus} from './flags.ts';

export interface DocumentEdit {
  changes: DocumentChanges;
  confirmedFields?: readonly ExtractedFieldName[];
  overrides?: readonly DocumentOverride[];
  /** ISO 8601 time of the edit, on the same clock as the document's `fieldEditTimes`. */
  editedAt: string;
}

/**
 * Dates an edit on the server's clock from its age on the client's, so that the client's clock
 * offset cancels out. An edit is never dated after `now`.
 */
export function getServerEditTime(
  now: Date,
  {editedAt, sentAt}: {editedAt?: string; sentAt?: string},
): string {
  const ageMs = editedAt && sentAt ? Date.parse(sentAt) - Date.parse(editedAt) : 0;
  return new Date(Math.max(0, now.getTime() - Math.max(0, ageMs))).toISOString();
}

/** Serialises a field value independently of the key order of its line items. */
function serializeValue(value: unknown): string {
  return JSON.stringify(value, ['description', 'quantity', 'unitPrice', 'taxRate', 'amount']);
}

/** Returns the normalised changes of `edit` that no later edit has superseded. */
export function selectLatestChanges(state: DocumentState, edit: DocumentEdit): DocumentChanges {
  const changes = normalizeChanges(edit.changes);
  const editTime = Date.parse(edit.editedAt);
  for (const fieldName of EDITABLE_FIELD_NAMES) {
    const storedEditTime = Date.parse(state.fieldEditTimes[fieldName] ?? '');
    // Simultaneous edits are ordered by value, so that every arrival order picks the same one.
    const isSuperseded =
      storedEditTime > editTime ||
      (storedEditTime === editTime &&
        serializeValue(state[fieldName]) > serializeValue(changes[fieldName]));
    if (isSuperseded) {
      delete changes[fieldName];
    }
  }
  return changes;
}

/** Returns the fields of `changes` whose value in `state` differs: those changed elsewhere. */
export function getOverwrittenFields(
  state: DocumentState,
  changes: DocumentChanges,
): EditableFieldName[] {
  const normalized = normalizeChanges(changes);
  return EDITABLE_FIELD_NAMES.filter(
    fieldName =>
      fieldName in normalized &&
      serializeValue(state[fieldName]) !== serializeValue(normalized[fieldName]),
  );
}

/**
 * Applies a validated edit. The latest edit wins per field; flags and status are re-checked.
 * The result is the same for every order in which a set of edits is applied.
 */
export function applyDocumentEdit<State extends DocumentState>(
  state: State,
  edit: DocumentEdit,
): State {
  const {confirmedFields = [], overrides = []} = edit;
  const changes = selectLatestChanges(state, edit);
  const changedFields = EDITABLE_FIELD_NAMES.filter(fieldName => fieldName in changes);
  const fieldEditTimes = {...state.fieldEditTimes};
  for (const fieldName of changedFields) {
    fieldEditTimes[fieldName] = edit.editedAt;
  }
  const reviewedFields = [...state.reviewedFields, ...confirmedFields, ...changedFields];
  return refreshFlagsAndStatus({
    ...state,
    ...changes,
    fieldEditTimes,
    reviewedFields: EXTRACTED_FIELD_NAMES.filter(fieldName => reviewedFields.includes(fieldName)),
    edited: state.edited || changedFields.length + confirmedFields.length + overrides.length > 0,
    isInvoice: state.isInvoice || overrides.includes('is_invoice'),
    isDuplicate: state.isDuplicate && !overrides.includes('not_duplicate'),
  });
}
