import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useServices} from '../../context/ServicesContext';
import {useToast} from '../../context/ToastContext';
import {getErrorMessage} from '../../services/api/getErrorMessage';
import {isUnsent, type UploadItem} from '../../services/uploads/uploadItem';

export type ItemSheetName = 'options' | 'move' | 'delete';

export interface UploadActions {
  /** Opens a sent item's document, or an unsent item's options. */
  openItem(item: UploadItem): void;
  retryItem(item: UploadItem): void;
  chooseWorkspace(item: UploadItem): void;
  moveItem(item: UploadItem, workspaceId: string): void;
  saveCopy(item: UploadItem): void;
  /** Clears a sent item at once, and asks before it deletes an unsent one. */
  removeItem(item: UploadItem): void;
  deleteItem(item: UploadItem): void;
  clearFinishedItems(): void;
}

/** The result keeps its identity while `openSheet` does, so that rows can be memoised. */
export function useUploadActions(
  openSheet: (name: ItemSheetName, item: UploadItem) => void,
): UploadActions {
  const {session, uploadQueue} = useServices();
  const navigation = useNavigation();
  const showToast = useToast();

  return useMemo(() => {
    function reportFailure(operation: Promise<void>): void {
      operation.catch(error => showToast(getErrorMessage(error), {tone: 'error'}));
    }

    function deleteItem({localId}: UploadItem): void {
      reportFailure(uploadQueue.deleteItem(localId));
    }

    async function openDocument(workspaceId: string, documentId: string): Promise<void> {
      if (workspaceId !== session.getState().activeWorkspaceId) {
        await session.setActiveWorkspace(workspaceId);
      }
      navigation.navigate('DocumentDetail', {documentId});
    }

    return {
      deleteItem,
      openItem(item) {
        if (item.documentId === null) {
          openSheet('options', item);
        } else {
          reportFailure(openDocument(item.workspaceId, item.documentId));
        }
      },
      retryItem: ({localId}) => reportFailure(uploadQueue.retryItem(localId)),
      chooseWorkspace: item => openSheet('move', item),
      moveItem: ({localId}, workspaceId) =>
        reportFailure(uploadQueue.moveItem(localId, workspaceId)),
      saveCopy: ({localId}) => reportFailure(uploadQueue.shareItemCopy(localId)),
      removeItem: item => (isUnsent(item) ? openSheet('delete', item) : deleteItem(item)),
      clearFinishedItems: () => reportFailure(uploadQueue.clearFinishedItems()),
    };
  }, [navigation, openSheet, session, showToast, uploadQueue]);
}
