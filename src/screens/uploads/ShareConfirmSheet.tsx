import {type ReactElement, useState} from 'react';
import {AppText, BottomSheet, Button} from '../../components';
import {useAccount} from '../../context/AccountContext';
import {useServices} from '../../context/ServicesContext';
import {useToast} from '../../context/ToastContext';
import {useDeferredVisibility} from '../../hooks/useOpenModals';
import {useSession} from '../../hooks/useSession';
import {useStore} from '../../hooks/useStore';
import {canQueueShare, type PendingShare} from '../../services/uploads/createShareInbox';
import {formatCount} from '../../utils/formatCount';
import {runDetached} from '../../utils/logError';
import {FileList} from './FileList';
import {describeQueuedFiles} from './uploadMessages';
import {getSelectedWorkspace, WorkspaceChoices} from './WorkspaceChoices';

/** Opens by itself when files from the system share menu await confirmation. */
export function ShareConfirmSheet(): ReactElement | null {
  const {shareInbox} = useServices();
  const account = useAccount();
  const sessionState = useSession();
  const showToast = useToast();
  const pendingShares = useStore(shareInbox);
  const [shares, setShares] = useState<PendingShare[]>([]);
  const [postponedIds, setPostponedIds] = useState<string[]>([]);
  const [chosenWorkspaceId, setChosenWorkspaceId] = useState<string | null>(null);
  const [isQueueing, setIsQueueing] = useState(false);
  const workspace = getSelectedWorkspace(sessionState, chosenWorkspaceId);
  const isVisible = useDeferredVisibility(
    pendingShares.some(share => !postponedIds.includes(share.file.id)),
  );
  // The last files stay listed while the sheet closes.
  if (pendingShares.length > 0 && pendingShares !== shares) {
    setShares(pendingShares);
  }
  if (!workspace) {
    return null;
  }
  const destination = {accountKey: account.key, workspaceId: workspace.id};
  const validCount = shares.filter(canQueueShare).length;

  async function confirmShares(): Promise<void> {
    setIsQueueing(true);
    const queuedCount = await shareInbox.confirmShares(shares, destination);
    setIsQueueing(false);
    if (queuedCount > 0) {
      showToast(describeQueuedFiles(queuedCount));
    }
  }

  function discardShares(): void {
    runDetached('Discarding shared files', shareInbox.discardShares(shares));
  }

  /** A stray tap outside the sheet discards nothing: the files return with the next share or launch. */
  function postponeShares(): void {
    setPostponedIds(shares.map(share => share.file.id));
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={
        validCount > 0
          ? 'Add to Slipstack'
          : `Can’t add ${shares.length === 1 ? 'this file' : 'these files'}`
      }
      onClose={validCount > 0 ? postponeShares : discardShares}
      onClosed={() => setChosenWorkspaceId(null)}
      footer={
        validCount > 0 ? (
          <>
            <Button
              title={`Add ${formatCount(validCount, 'file')}`}
              isLoading={isQueueing}
              onPress={confirmShares}
            />
            <Button
              title="Don’t add"
              variant="outline"
              isDisabled={isQueueing}
              onPress={discardShares}
            />
          </>
        ) : (
          <Button title="OK" onPress={discardShares} />
        )
      }>
      {validCount > 0 && (
        <>
          <AppText role="heading" variant="label" color="textSecondary">
            Workspace
          </AppText>
          <WorkspaceChoices
            workspaces={sessionState.workspaces ?? []}
            selectedId={workspace.id}
            onSelect={setChosenWorkspaceId}
          />
          <AppText role="heading" variant="label" color="textSecondary">
            Files
          </AppText>
        </>
      )}
      <FileList files={shares.map(({file, rejection}) => ({...file, rejection}))} />
    </BottomSheet>
  );
}
