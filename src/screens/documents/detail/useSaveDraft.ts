import {useRef} from 'react';
import {Keyboard} from 'react-native';
import {useServices} from '../../../context/ServicesContext';
import {useToast} from '../../../context/ToastContext';
import {getErrorMessage} from '../../../services/api/getErrorMessage';
import type {DocumentEditor} from './useDocumentEditor';

/** Returns a function that stores the draft in the outbox. After false, the draft is still there. */
export function useSaveDraft(editor: DocumentEditor): () => Promise<boolean> {
  const {edits} = useServices();
  const showToast = useToast();
  const isSavingRef = useRef(false);
  const {document, draft, edit, hasChanges} = editor;

  return async () => {
    if (isSavingRef.current || !editor.validateDraft()) {
      return false;
    }
    Keyboard.dismiss();
    isSavingRef.current = true;
    try {
      if (hasChanges) {
        await edits.saveEdit(document, edit);
      }
      // Input that arrived during the write stays in the draft.
      if (edits.drafts.getState()[document.id] === draft) {
        edits.drafts.discardDraft(document.id);
      }
      await Promise.all(draft.replacedEntryIds.map(edits.editOutbox.removeEntry));
      return true;
    } catch (error) {
      showToast(`Not saved. ${getErrorMessage(error)}`, {tone: 'error'});
      return false;
    } finally {
      isSavingRef.current = false;
    }
  };
}
