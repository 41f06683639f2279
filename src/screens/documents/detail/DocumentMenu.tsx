import {useMutation} from '@tanstack/react-query';
import {type ReactElement, useState} from 'react';
import {ActionSheet, ConfirmSheet, type SheetAction} from '../../../components';
import {useServices} from '../../../context/ServicesContext';
import {useToast} from '../../../context/ToastContext';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {getErrorMessage} from '../../../services/api/getErrorMessage';
import type {DocumentDetail} from '../../../types/documents';
import {getDocumentTitle} from '../list/documentText';
import {useRunAction} from './useRunAction';

interface DocumentMenuProps {
  document: DocumentDetail;
  isVisible: boolean;
  onClose(): void;
  onShare(): void;
  onOpenOriginal(): void;
}

export function DocumentMenu({
  document,
  isVisible,
  onClose,
  onShare,
  onOpenOriginal,
}: DocumentMenuProps): ReactElement {
  const {edits} = useServices();
  const showToast = useToast();
  const runAction = useRunAction();
  const isOnline = useIsOnline();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  // The view closes by itself once the document has left the cache.
  const deletion = useMutation({
    mutationKey: getDeletionKey(document.id),
    mutationFn: () => edits.deleteDocument(document),
    onSuccess: () => showToast('Document deleted', {tone: 'success'}),
  });
  const {canDelete, canReprocess} = document.permissions;
  const offlineProps = isOnline ? {} : {isDisabled: true, subtitle: 'Available when online'};
  const actions: Array<SheetAction | false> = [
    {title: 'Share', icon: 'export-variant', onPress: onShare},
    document.fileKind === 'pdf' && {
      title: 'Open the original PDF',
      icon: 'file-pdf-box',
      onPress: onOpenOriginal,
    },
    canReprocess && {
      title: 'Read again',
      subtitle: 'Keeps what you edited or confirmed',
      icon: 'text-recognition',
      onPress: () => runAction(edits.reprocessDocument(document)),
      ...offlineProps,
    },
    canDelete && {
      title: 'Delete',
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => setIsConfirmingDeletion(true),
      ...offlineProps,
    },
  ];
  return (
    <>
      <ActionSheet
        isVisible={isVisible}
        title={getDocumentTitle(document)}
        actions={actions.filter(action => action !== false)}
        onClose={onClose}
      />
      <ConfirmSheet
        isVisible={isConfirmingDeletion}
        title="Delete this document?"
        message="Its pages and attachments are deleted for everyone in the workspace. This can’t be undone."
        confirmLabel="Delete"
        isDestructive
        isLoading={deletion.isPending}
        error={deletion.error && getErrorMessage(deletion.error)}
        onConfirm={() => deletion.mutate()}
        onClose={() => setIsConfirmingDeletion(false)}
        onClosed={deletion.reset}
      />
    </>
  );
}

export function getDeletionKey(documentId: string): string[] {
  return ['deleteDocument', documentId];
}
