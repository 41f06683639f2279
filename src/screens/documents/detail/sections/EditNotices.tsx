import type {ReactElement} from 'react';
import {
  EDITABLE_FIELD_NAMES,
  type EditableFieldName,
} from '../../../../../server/src/domain/documentState';
import {Notice} from '../../../../components';
import {useServices} from '../../../../context/ServicesContext';
import {useStore} from '../../../../hooks/useStore';
import {pickChanges} from '../../../../services/edits/drafts';
import type {EditEntry} from '../../../../services/edits/editPayload';
import {selectPendingEntries} from '../../../../services/edits/overlayEdits';
import {getConflicts} from '../../../../services/edits/sentValues';
import {describeEdit, describeOutboxRejection} from '../documentText';
import {describeValue, FIELD_LABELS, listChangedFields} from '../fields/fieldText';
import type {DocumentEditor} from '../useDocumentEditor';
import {useRunAction} from '../useRunAction';
import {DiscardButton} from './DiscardButton';
import {NoticeButton} from './NoticeButton';

/** The paid state and its date are restored together. */
function getFieldGroup(fieldName: EditableFieldName): EditableFieldName[] {
  return fieldName === 'isPaid' ? ['isPaid', 'paidAt'] : [fieldName];
}

/** One "Changed elsewhere" notice per field that was overwritten and is not being edited again. */
export function ConflictNotices({editor}: {editor: DocumentEditor}): ReactElement {
  const {edits} = useServices();
  const runAction = useRunAction();
  const {document, draft} = editor;
  const conflicts = getConflicts(document, useStore(edits.sentValues));
  const pendingEntries = selectPendingEntries(useStore(edits.editOutbox), document.id);
  const newerChanges = [draft.changes, ...pendingEntries.map(entry => entry.payload.changes)];
  const fieldNames = listChangedFields(conflicts)
    .filter(name => !newerChanges.some(changes => name in changes))
    .filter(name => name !== 'paidAt' || !('isPaid' in conflicts));

  function restoreField(fieldName: EditableFieldName): void {
    editor.setValues(pickChanges(conflicts, getFieldGroup(fieldName)));
    editor.scroller.revealField(fieldName);
  }

  return (
    <>
      {fieldNames.map(fieldName => {
        const label = FIELD_LABELS[fieldName];
        const [current, own] = [document, conflicts].map(fields =>
          describeValue(fieldName, fields, document.currency),
        );
        return (
          <Notice
            key={fieldName}
            icon="account-edit-outline"
            title="Changed elsewhere"
            message={`${label} is now “${current}”. You entered “${own}”.`}>
            <NoticeButton
              title="Restore mine"
              accessibilityLabel={`Restore mine: ${label}`}
              onPress={() => restoreField(fieldName)}
            />
            <NoticeButton
              title="Keep theirs"
              accessibilityLabel={`Keep theirs: ${label}`}
              onPress={() =>
                runAction(edits.dismissConflicts([document.id], getFieldGroup(fieldName)))
              }
            />
          </Notice>
        );
      })}
    </>
  );
}

export function RejectedEditNotices({editor}: {editor: DocumentEditor}): ReactElement {
  const {editOutbox} = useServices().edits;
  const runAction = useRunAction();
  const {document, draft} = editor;
  const entries = useStore(editOutbox).filter(
    ({id, payload}) => payload.documentId === document.id && !draft.replacedEntryIds.includes(id),
  );

  function loadIntoDraft({id, payload, rejection}: EditEntry): void {
    editor.updateDraft(current => ({
      ...current,
      changes: {...payload.changes, ...current.changes},
      confirmedFields: [...payload.confirmedFields, ...current.confirmedFields],
      replacedEntryIds: [...current.replacedEntryIds, id],
    }));
    const invalidField = EDITABLE_FIELD_NAMES.find(name => name === rejection?.errors[0]?.field);
    if (invalidField) {
      editor.scroller.revealField(invalidField);
    }
  }

  return (
    <>
      {entries.map(
        entry =>
          entry.rejection && (
            <Notice
              key={entry.id}
              tone="error"
              title="Your change wasn’t saved"
              message={`${describeOutboxRejection(entry.rejection)}\n${describeEdit(entry.payload, document.currency)}`}>
              {entry.rejection.errors.length > 0 ? (
                <NoticeButton title="Correct it" onPress={() => loadIntoDraft(entry)} />
              ) : (
                <NoticeButton
                  title="Try again"
                  onPress={() => runAction(editOutbox.retryEntry(entry.id))}
                />
              )}
              <DiscardButton onDiscard={() => runAction(editOutbox.removeEntry(entry.id))} />
            </Notice>
          ),
      )}
    </>
  );
}
