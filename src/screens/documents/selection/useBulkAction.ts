import {useMutation} from '@tanstack/react-query';
import {useServices} from '../../../context/ServicesContext';
import {useToast} from '../../../context/ToastContext';
import {useWorkspace} from '../../../context/WorkspaceContext';
import {useWorkspaceCache} from '../../../hooks/useWorkspaceCache';
import {type BulkAction, getDocumentsQueryKey} from '../../../services/api/documentsApi';
import {getErrorMessage} from '../../../services/api/getErrorMessage';
import {applyBulkAction, type BulkResult} from '../../../services/cache/applyBulkAction';
import {queueBulkEdit} from '../../../services/edits/queueBulkEdit';
import type {ListedDocument} from '../../../types/documents';
import {formatCount} from '../../../utils/formatCount';

const RESULT_VERBS: Record<BulkAction['type'], string> = {
  tag: 'updated',
  mark_paid: 'marked paid',
  delete: 'deleted',
};

const CHANGED_FIELDS = {tag: ['tags'], mark_paid: ['isPaid', 'paidAt'], delete: []} as const;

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
  /** `failedIds` is empty when every document was changed. */
  onApplied(failedIds: string[]): void;
}

interface BulkInput {
  documents: ListedDocument[];
  action: BulkAction;
}

interface BulkActionState {
  applyAction(documents: ListedDocument[], action: BulkAction): void;
  isPending: boolean;
  errorMessage: string | null;
  closeSheet(): void;
}

export function useBulkAction({onClose, onApplied}: BulkSheetProps): BulkActionState {
  const {edits, platform, queryClient} = useServices();
  const showToast = useToast();
  const cache = useWorkspaceCache();
  const queryKey = getDocumentsQueryKey(useWorkspace().id);

  async function runAction({documents, action}: BulkInput): Promise<BulkResult> {
    const documentIds = documents.map(({id}) => id);
    // An edit also waits behind unsent ones, which would otherwise hide its result in the list.
    const isQueued = !platform.network.isOnline() || documents.some(row => row.hasPendingEdit);
    if (action.type !== 'delete' && isQueued) {
      await queueBulkEdit(edits.editOutbox, documents, action);
      return {succeededIds: documentIds, failures: []};
    }
    await edits.dismissConflicts(documentIds, CHANGED_FIELDS[action.type]);
    const result = await applyBulkAction(cache, documentIds, action);
    queryClient.invalidateQueries({queryKey});
    return result;
  }

  const {mutate, isPending, error, reset} = useMutation({
    mutationFn: runAction,
    onSuccess({succeededIds, failures}, {action}) {
      const summary = `${formatCount(succeededIds.length, 'document')} ${RESULT_VERBS[action.type]}.`;
      const [failure] = failures;
      if (failure) {
        const reason = FAILURE_REASONS[failure.code] ?? 'open one to see why';
        showToast(`${summary} ${failures.length} not changed: ${reason}.`, {tone: 'error'});
      } else {
        showToast(summary);
      }
      onClose();
      onApplied(failures.map(({documentId}) => documentId));
    },
  });
  return {
    applyAction: (documents, action) => mutate({documents, action}),
    isPending,
    errorMessage: error && getErrorMessage(error),
    closeSheet() {
      reset();
      onClose();
    },
  };
}
