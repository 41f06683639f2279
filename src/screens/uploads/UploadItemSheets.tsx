import {type ReactElement, useState} from 'react';
import {
  ActionSheet,
  AppText,
  BottomSheet,
  Button,
  ConfirmSheet,
  type SheetAction,
} from '../../components';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useSession} from '../../hooks/useSession';
import {isUnsent, type UploadItem} from '../../services/uploads/uploadItem';
import {getItemTitle} from './uploadMessages';
import type {ItemSheetName, UploadActions} from './useUploadActions';
import {getSelectedWorkspace, WorkspaceChoices} from './WorkspaceChoices';

interface UploadItemSheetsProps {
  item: UploadItem;
  /** Null while every sheet is closed or closing. */
  sheetName: ItemSheetName | null;
  actions: UploadActions;
  onClose(): void;
}

export function UploadItemSheets({
  item,
  sheetName,
  actions,
  onClose,
}: UploadItemSheetsProps): ReactElement {
  const sessionState = useSession();
  const isOnline = useIsOnline();
  const [chosenWorkspaceId, setChosenWorkspaceId] = useState<string | null>(null);
  const workspace = getSelectedWorkspace(sessionState, chosenWorkspaceId);
  const title = getItemTitle(item);
  // The options and the warning no longer apply once the server has the item.
  const visibleSheetName = isUnsent(item) ? sheetName : null;

  const isWaitingForRetry = isOnline && item.state === 'queued' && item.nextAttemptAtMs !== null;
  const retryAction: SheetAction = {
    title: 'Try now',
    icon: 'refresh',
    onPress: () => actions.retryItem(item),
  };
  const options: SheetAction[] = [
    ...(isWaitingForRetry ? [retryAction] : []),
    {title: 'Save a copy', icon: 'export-variant', onPress: () => actions.saveCopy(item)},
    {
      title: 'Delete',
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => actions.removeItem(item),
    },
  ];

  function moveItem(workspaceId: string): void {
    onClose();
    actions.moveItem(item, workspaceId);
  }

  function deleteItem(): void {
    onClose();
    actions.deleteItem(item);
  }

  return (
    <>
      <ActionSheet
        isVisible={visibleSheetName === 'options'}
        title={title}
        actions={options}
        onClose={onClose}
      />
      <BottomSheet
        isVisible={visibleSheetName === 'move'}
        title="Move to another workspace"
        onClose={onClose}
        footer={
          workspace && <Button title="Move and send" onPress={() => moveItem(workspace.id)} />
        }>
        <AppText color="textSecondary">
          {workspace
            ? `Choose where to send “${title}”.`
            : 'You’re not in any workspace right now. Your file stays on this phone until you join one.'}
        </AppText>
        {workspace && (
          <WorkspaceChoices
            workspaces={sessionState.workspaces ?? []}
            selectedId={workspace.id}
            onSelect={setChosenWorkspaceId}
          />
        )}
      </BottomSheet>
      <ConfirmSheet
        isVisible={visibleSheetName === 'delete'}
        title={item.source === 'camera' ? 'Delete this scan?' : 'Delete this file?'}
        message={`“${title}” hasn’t been sent. If you delete it, it can’t be recovered from Slipstack.`}
        confirmLabel="Delete"
        cancelLabel="Keep it"
        isDestructive
        onConfirm={deleteItem}
        onClose={onClose}
      />
    </>
  );
}
