import {useEffect, useEffectEvent, useState} from 'react';
import type {
  ExtractedFieldName,
  FieldEvidence,
  PageRegion,
} from '../../../../server/src/domain/documentFields';
import type {EditableFieldName, EditableFields} from '../../../../server/src/domain/documentState';
import type {DocumentChanges} from '../../../../server/src/domain/fieldValues';
import {useServices} from '../../../context/ServicesContext';
import {useStore} from '../../../hooks/useStore';
import {
  type Draft,
  type DraftErrorCode,
  type DraftEvaluation,
  EMPTY_DRAFT,
  evaluateDraft,
  mergeChanges,
} from '../../../services/edits/drafts';
import type {DocumentDetail} from '../../../types/documents';
import {getToday} from '../../../utils/formatDate';
import {type FieldScroller, useFieldScroller} from './useFieldScroller';

/** The order of review. The total leads the amounts, since the other two are checked against it. */
const REVIEW_ORDER: ExtractedFieldName[] = [
  'grossTotal',
  'netTotal',
  'taxTotal',
  'vendorName',
  'invoiceDate',
  'currency',
  'invoiceNumber',
  'dueDate',
  'vendorTaxId',
  'paymentIban',
  'paymentReference',
];

export interface DocumentEditor extends DraftEvaluation {
  /** The saved state, including edits that are waiting to be sent. */
  document: DocumentDetail;
  draft: Draft;
  /** The draft's input over the document's values. */
  values: EditableFields;
  /** Where the chosen field was read, or else the first field to review. */
  activeRegion: PageRegion | null;
  /** The field that the user last turned to. It stays after the input loses focus. */
  chosenField: EditableFieldName | null;
  scroller: FieldScroller;
  getError(fieldName: EditableFieldName): DraftErrorCode | undefined;
  updateDraft(update: (draft: Draft) => Draft): void;
  setValues(changes: DocumentChanges): void;
  /** Confirming moves on to the next flagged field. */
  setConfirmed(fieldName: ExtractedFieldName, isConfirmed: boolean): void;
  activateField(fieldName: EditableFieldName): void;
  focusField(fieldName: EditableFieldName): void;
  blurField(): void;
  /** Shows every error and scrolls to the first. Returns true when there is none. */
  validateDraft(): boolean;
}

function findFieldToReview(flaggedFields: ExtractedFieldName[]): ExtractedFieldName | undefined {
  return REVIEW_ORDER.find(fieldName => flaggedFields.includes(fieldName));
}

export function useDocumentEditor(document: DocumentDetail): DocumentEditor {
  const {drafts} = useServices().edits;
  const draft = useStore(drafts)[document.id] ?? EMPTY_DRAFT;
  const evaluation = evaluateDraft(document, draft, getToday());
  const {errors, preview} = evaluation;
  const [chosenField, setChosenField] = useState<EditableFieldName | null>(null);
  const [focusedField, setFocusedField] = useState<EditableFieldName | null>(null);
  const [rejectedDraft, setRejectedDraft] = useState<Draft | null>(null);
  const activeField = chosenField ?? findFieldToReview(document.flaggedFields);
  const evidence: Partial<Record<EditableFieldName, FieldEvidence>> = document.evidence;
  const scroller = useFieldScroller(focusedField);

  // A draft that only repeats the saved values would revert a later remote change.
  const discardUnchangedDraft = useEffectEvent(() => {
    if (!evaluation.hasChanges) {
      drafts.discardDraft(document.id);
    }
  });
  useEffect(() => () => discardUnchangedDraft(), []);

  function updateDraft(update: (current: Draft) => Draft): void {
    drafts.updateDraft(document.id, update);
  }

  return {
    ...evaluation,
    document,
    draft,
    values: {...document, ...draft.changes},
    activeRegion: (activeField && evidence[activeField]?.region) ?? null,
    chosenField,
    scroller,
    updateDraft,
    getError(fieldName) {
      const code = errors.find(error => error.field === fieldName)?.code;
      // Half-typed input and a date that was not asked for yet are errors only once saving fails.
      const isPremature = fieldName === focusedField || code === 'paid_date_required';
      return isPremature && draft !== rejectedDraft ? undefined : code;
    },
    setValues: changes => updateDraft(current => mergeChanges(current, changes)),
    setConfirmed(fieldName, isConfirmed) {
      updateDraft(current => {
        const others = current.confirmedFields.filter(name => name !== fieldName);
        return {...current, confirmedFields: isConfirmed ? [...others, fieldName] : others};
      });
      const nextField = findFieldToReview(preview.flaggedFields.filter(name => name !== fieldName));
      const shownField = (isConfirmed && nextField) || fieldName;
      setChosenField(shownField);
      scroller.revealField(shownField);
    },
    activateField: setChosenField,
    focusField(fieldName) {
      setChosenField(fieldName);
      setFocusedField(fieldName);
    },
    blurField: () => setFocusedField(null),
    validateDraft() {
      const [firstError] = errors;
      if (firstError) {
        setRejectedDraft(draft);
        scroller.revealField(firstError.field);
      }
      return !firstError;
    },
  };
}
