import {runDetached} from '../../utils/logError';
import type {Session} from '../session/createSession';
import type {ItemStore} from './itemStore';
import {markFailed} from './transitions';
import {isUnsent, type UploadItem} from './uploadItem';
import type {UploadScheduler} from './uploadScheduler';

/** Older finished items are removed. A whole batch of scans fits. */
export const MAX_FINISHED_ITEM_COUNT = 50;

export interface ItemCleanup {
  /** Removes the finished items of `accountKey`, except for the latest `retainedCount`. */
  removeFinishedItems(accountKey: string | undefined, retainedCount?: number): Promise<void>;
  /** Fails the unsent items, and removes the sent ones, of workspaces that the account has left. */
  applyWorkspaceRemovals(): Promise<void>;
}

interface CleanupDependencies {
  session: Session;
  store: ItemStore;
  scheduler: UploadScheduler;
}

/** Removes document data that may no longer stay on the device. It never removes an unsent item. */
export function createItemCleanup(dependencies: CleanupDependencies): ItemCleanup {
  const {session, store, scheduler} = dependencies;

  async function removeFinishedItems(
    accountKey: string | undefined,
    retainedCount = MAX_FINISHED_ITEM_COUNT,
  ): Promise<void> {
    await store.loadItems();
    const finishedItems = store.getItems(accountKey).filter(item => item.state === 'done');
    for (const item of finishedItems.reverse().slice(retainedCount)) {
      await store.runLocked(item.localId, () => store.removeItem(item));
    }
  }

  function needsWorkspaceRemoval(item: UploadItem): boolean {
    const {account, workspaces} = session.getState();
    return (
      item.accountKey === account?.key &&
      item.lastError !== 'workspace_removed' &&
      workspaces !== null &&
      !workspaces.some(({id}) => id === item.workspaceId)
    );
  }

  async function applyWorkspaceRemoval(localId: string): Promise<void> {
    const item = store.getItem(localId);
    if (!item || !needsWorkspaceRemoval(item)) {
      return;
    }
    if (isUnsent(item)) {
      scheduler.cancelUpload(localId);
      await store.saveItemOrContinue(markFailed(item, 'workspace_removed'));
    } else {
      await store.removeItem(item);
    }
  }

  // The workspace list decides, not the removal event, which a signed-out device never receives.
  async function applyWorkspaceRemovals(): Promise<void> {
    await store.loadItems();
    const items = store.getItems(session.getState().account?.key).filter(needsWorkspaceRemoval);
    await Promise.all(
      items.map(({localId}) => store.runLocked(localId, () => applyWorkspaceRemoval(localId))),
    );
  }

  session.subscribe(() => runDetached('Applying workspace removals', applyWorkspaceRemovals()));
  session.subscribeToEvents(event =>
    event.type === 'signedOut' ? removeFinishedItems(event.account.key, 0) : undefined,
  );

  return {removeFinishedItems, applyWorkspaceRemovals};
}
