import {useMemo} from 'react';
import {useServices} from '../../../context/ServicesContext';
import {type CachedDetail, useCachedDetail} from '../../../hooks/useCachedDetail';
import {useStore} from '../../../hooks/useStore';
import {evaluateDraft} from '../../../services/edits/drafts';
import {overlayPendingEdits} from '../../../services/edits/overlayEdits';
import {getToday} from '../../../utils/formatDate';

export interface EditedDocument extends CachedDetail {
  hasUnsavedChanges: boolean;
}

/** Returns the server's document with this device's unsent edits applied. */
export function useEditedDocument(documentId: string): EditedDocument {
  const {edits} = useServices();
  const detail = useCachedDetail(documentId);
  const entries = useStore(edits.editOutbox);
  const response = useStore(edits.latestResponse);
  const draft = useStore(edits.drafts)[documentId];
  const cached = detail.document;
  const isResponseNewer =
    cached && response?.id === documentId && response.updatedAt > cached.updatedAt;
  const stored = isResponseNewer ? response : cached;
  const document = useMemo(() => stored && overlayPendingEdits(stored, entries), [stored, entries]);
  return {
    ...detail,
    document,
    hasUnsavedChanges: Boolean(
      document && draft && evaluateDraft(document, draft, getToday()).hasChanges,
    ),
  };
}
