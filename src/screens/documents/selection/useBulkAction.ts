import {useMutation} from '@tanstack/react-query';
import {useServices} from '../../../context/ServicesContext';
import {useToast} from '../../../context/ToastContext';
import {useWorkspace} from '../../../context/WorkspaceContext';
import {useWorkspaceCache} from '../../../hooks/useWorkspaceCache';
import {type BulkAction, getDocumentsQueryKey} from '../../../services/api/documentsApi';
import {getErrorMessage} from '../../../services/api/getErrorMessage';
import {applyBulkAction} from '../../../services/cache/applyBulkAction';
import type {ListedDocument} from '../../../types/documents';
import {formatCount} from '../../../utils/formatCount';

const RESULT_VERBS: Record<BulkAction['type'], string> = {
  tag: 'updated',
  mark_paid: 'marked paid',
  delete: 'deleted',
};

const FAILURE_REASONS: Partial<Record<string, string>> = {
  not_found: 'no longer available',
  forbidden: 'your role doesn’t allow it',
  too_many: 'too many tags',
  negative_gross_requires_credit_tag: 'a credit note needs its “credit” tag',
};

export interface BulkSheetProps {
  isVisible: boolean;
  documents: ListedDocument[];
  onClose(): void;
  /** Follows an answer of the server. `failedIds` is empty when every document was changed. */
  onApplied(failedIds: string[]): void;
}

interface BulkActionState {
  applyAction(documents: ListedDocument[], action: BulkAction): void;
  isPending: boolean;
  errorMessage: string | null;
  closeSheet(): void;
}

export function useBulkAction({onClose, onApplied}: BulkSheetProps): BulkActionState {
  const {queryClient} = useServices();
  const showToast = useToast();
  const cache = useWorkspaceCache();
  const queryKey = getDocumentsQueryKey(useWorkspace().id);
  const {mutate, isPending, error, reset} = useMutation({
    mutationFn: ({documentIds, action}: {documentIds: string[]; action: BulkAction}) =>
      applyBulkAction(cache, documentIds, action),
    onSuccess({succeededIds, failures}, {action}) {
      const summary = `${formatCount(succeededIds.length, 'document')} ${RESULT_VERBS[action.type]}.`;
      const [failure] = failures;
      if (failure) {
        const reason = FAILURE_REASONS[failure.code] ?? 'open one to see why';
        showToast(`${summary} ${failures.length} not changed: ${reason}.`, {tone: 'error'});
      } else {
        showToast(summary);
      }
      queryClient.invalidateQueries({queryKey});
      onClose();
      onApplied(failures.map(({documentId}) => documentId));
    },
  });
  return {
    applyAction: (documents, action) => mutate({documentIds: documents.map(({id}) => id), action}),
    isPending,
    errorMessage: error && getErrorMessage(error),
    closeSheet() {
      reset();
      onClose();
    },
  };
}
