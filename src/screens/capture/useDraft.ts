import {useAccount} from '../../context/AccountContext';
import {useServices} from '../../context/ServicesContext';
import {useWorkspace} from '../../context/WorkspaceContext';
import {useStore} from '../../hooks/useStore';
import type {DraftEditor, DraftState} from '../../services/scanner/drafts/createDraftEditor';

/** Returns the unfinished scan of the active workspace. */
export function useDraft(): {draft: DraftState; draftEditor: DraftEditor} {
  const draftEditor = useServices().scanner.getDraftEditor(useAccount().key, useWorkspace().id);
  return {draft: useStore(draftEditor), draftEditor};
}
