import {useServices} from '../../../context/ServicesContext';
import {useStore} from '../../../hooks/useStore';
import {selectPendingEntries} from '../../../services/edits/overlayEdits';

/** True while a saved edit of the document is waiting to be sent. */
export function useHasUnsentChanges(documentId: string): boolean {
  return selectPendingEntries(useStore(useServices().edits.editOutbox), documentId).length > 0;
}
