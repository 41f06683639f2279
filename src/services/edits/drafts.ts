import {getOverwrittenFields} from '../../../server/src/domain/documentEdit';
import type {DecimalString, ExtractedFieldName} from '../../../server/src/domain/documentFields';
import type {EditableFieldName} from '../../../server/src/domain/documentState';
import {type DocumentChanges, normalizeChanges} from '../../../server/src/domain/fieldValues';
import {
  getFormatError,
  validateChanges,
  type ValidationErrorCode,
} from '../../../server/src/domain/validation';
import type {DocumentDetail} from '../../types/documents';
import {createStore, type ReadableStore} from '../../utils/createStore';
import type {Session} from '../session/createSession';
import {type EditContent, EMPTY_EDIT, isEmptyEdit} from './editPayload';
import {overlayEdit} from './overlayEdits';

/** Unsaved input. It holds only the touched fields, so the others follow remote changes. */
export interface Draft {
  changes: DocumentChanges;
  confirmedFields: ExtractedFieldName[];
  /** The readings of amounts such as `1.234`. Saving fails until one of them is chosen. */
  ambiguousAmounts: Array<{field: EditableFieldName; readings: DecimalString[]}>;
  /** Text in the tag input. Saving adds it as a tag. */
  tagText: string;
  /** Rejected outbox entries whose values this draft took over. Saving removes them. */
  replacedEntryIds: string[];
}

export const EMPTY_DRAFT: Draft = {
  changes: {},
  confirmedFields: [],
  ambiguousAmounts: [],
  tagText: '',
  replacedEntryIds: [],
};

export type DraftErrorCode = ValidationErrorCode | 'ambiguous_amount';

export interface DraftEvaluation {
  /** What saving sends: the normalised values that differ from the document. */
  edit: EditContent;
  hasChanges: boolean;
  errors: Array<{field: EditableFieldName; code: DraftErrorCode}>;
  /** The document with the draft's well-formed values, and the flags that saving would leave. */
  preview: DocumentDetail;
}

export function pickChanges(
  changes: DocumentChanges,
  fieldNames: readonly EditableFieldName[],
): DocumentChanges {
  return Object.fromEntries(
    Object.entries(changes).filter(([fieldName]) => fieldNames.some(name => name === fieldName)),
  );
}

/** A new value replaces an ambiguous one. */
export function mergeChanges(draft: Draft, changes: DocumentChanges): Draft {
  return {
    ...draft,
    changes: {...draft.changes, ...changes},
    ambiguousAmounts: draft.ambiguousAmounts.filter(({field}) => !(field in changes)),
  };
}

export function evaluateDraft(
  document: DocumentDetail,
  draft: Draft,
  today: string,
): DraftEvaluation {
  const tags = [...(draft.changes.tags ?? document.tags), draft.tagText];
  const input = {...draft.changes, ...(draft.tagText.trim() !== '' && {tags})};
  const changedFields = getOverwrittenFields(document, input);
  // Paid state and date travel together, so that merging never leaves one without the other.
  const isPaymentChanged = changedFields.some(name => name === 'isPaid' || name === 'paidAt');
  const {isPaid, paidAt} = {...document, ...input};
  const changes = normalizeChanges({
    ...pickChanges(input, changedFields),
    ...(isPaymentChanged && {isPaid, paidAt}),
  });
  const confirmedFields = draft.confirmedFields.filter(
    fieldName => !document.reviewedFields.includes(fieldName),
  );
  const edit = {...EMPTY_EDIT, changes, confirmedFields};
  const ambiguousFields = draft.ambiguousAmounts.map(({field}) => field);
  const wellFormedFields = changedFields.filter(
    name => getFormatError(name, changes) === null && !ambiguousFields.includes(name),
  );
  return {
    edit,
    hasChanges: !isEmptyEdit(edit) || ambiguousFields.length > 0,
    errors: [
      ...ambiguousFields.map(field => ({field, code: 'ambiguous_amount' as const})),
      ...validateChanges(document, changes, today),
    ],
    preview: overlayEdit(document, {...edit, changes: pickChanges(changes, wellFormedFields)}),
  };
}

/** Drafts by document id. They outlive their view, so a layout change keeps them. */
export interface Drafts extends ReadableStore<Partial<Record<string, Draft>>> {
  updateDraft(documentId: string, update: (draft: Draft) => Draft): void;
  discardDraft(documentId: string): void;
}

export function createDrafts(session: Session): Drafts {
  const store = createStore<Partial<Record<string, Draft>>>({});
  let ownerAccountKey: string | null = null;

  // An expired session keeps the drafts until it is known who signs in next.
  session.subscribeToEvents(event => {
    if (event.type === 'signedIn' && event.account.key !== ownerAccountKey) {
      ownerAccountKey = event.account.key;
      store.setState({});
    }
  });

  function setDraft(documentId: string, draft: Draft | undefined): void {
    store.setState({...store.getState(), [documentId]: draft});
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    updateDraft: (documentId, update) =>
      setDraft(documentId, update(store.getState()[documentId] ?? EMPTY_DRAFT)),
    discardDraft: documentId => setDraft(documentId, undefined),
  };
}
