import {runDetached} from '../../utils/logError';
import type {CoreServices} from '../createCoreServices';
import type {ItemStore} from './itemStore';
import {sendItem} from './sendItem';
import {
  applySendOutcome,
  getRemainingDelayMs,
  markUploading,
  type SendOutcome,
} from './transitions';
import type {UploadItem} from './uploadItem';

const MAX_CONCURRENT_UPLOADS = 2;

/** Sends the signed-in account's queued items, in order, whenever the device is online. */
export interface UploadScheduler {
  /** Starts the uploads that are due. Timers do not run while the app is suspended. */
  startDueUploads(): void;
  hasActiveUploads(): boolean;
  cancelUpload(localId: string): void;
  /** Keeps the item from being sent. A hold is not stored, so it ends with the process. */
  holdItem(localId: string): void;
  releaseItem(localId: string): void;
  isHeld(localId: string): boolean;
}

interface SchedulerDependencies extends Pick<CoreServices, 'api' | 'platform' | 'session'> {
  store: ItemStore;
}

export function createUploadScheduler(dependencies: SchedulerDependencies): UploadScheduler {
  const {api, platform, session, store} = dependencies;
  const {fileStorage, network} = platform;
  const activeUploads = new Map<string, AbortController>();
  const heldIds = new Set<string>();
  const connectionLossCounts = new Map<string, number>();
  let accountKey = session.getState().account?.key;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function getDelayMs(item: UploadItem): number {
    // The delay after a lost connection ends with a reconnection or a restart.
    const hasReconnected =
      item.lastError === 'connection_lost' && !connectionLossCounts.has(item.localId);
    return hasReconnected ? 0 : getRemainingDelayMs(item, Date.now());
  }

  function isSendable({state, localId}: UploadItem): boolean {
    return (
      state === 'queued' &&
      !heldIds.has(localId) &&
      !activeUploads.has(localId) &&
      !store.isLocked(localId)
    );
  }

  function setProgress(localId: string, progress: number): void {
    const item = store.getItem(localId);
    if (item?.state === 'uploading' && item.progress !== progress) {
      store.setItem({...item, progress});
    }
  }

  async function recordOutcome(localId: string, outcome: SendOutcome): Promise<void> {
    const item = store.getItem(localId);
    // The item may have been deleted, or its workspace removed, during the request.
    if (item?.state !== 'uploading') {
      return;
    }
    const connectionLossCount = (connectionLossCounts.get(localId) ?? 0) + 1;
    if (outcome.type === 'connectionLost') {
      connectionLossCounts.set(localId, connectionLossCount);
    } else {
      connectionLossCounts.delete(localId);
    }
    const nextItem = applySendOutcome(item, outcome, {nowMs: Date.now(), connectionLossCount});
    await store.saveItemOrContinue(nextItem);
  }

  async function runUpload(item: UploadItem): Promise<void> {
    const {localId} = item;
    const abortController = new AbortController();
    activeUploads.set(localId, abortController);
    const pendingOutcome = sendItem(
      {api, fileStorage},
      {item, abortController, onProgress: progress => setProgress(localId, progress)},
    );
    // This starts the next due item through the store's listeners, so it follows `sendItem`.
    store.setItem(markUploading(item));
    const outcome = await pendingOutcome;
    // Releasing the lock notifies the store's listeners, which starts the next upload.
    await store.runLocked(localId, () =>
      recordOutcome(localId, outcome).finally(() => activeUploads.delete(localId)),
    );
  }

  function startDueUploads(): void {
    clearTimeout(retryTimer);
    if (!network.isOnline() || activeUploads.size >= MAX_CONCURRENT_UPLOADS) {
      return;
    }
    const sendableItems = store.getItems(accountKey).filter(isSendable);
    const dueItem = sendableItems.find(item => getDelayMs(item) === 0);
    if (dueItem) {
      runDetached(`Sending upload ${dueItem.localId}`, runUpload(dueItem));
    } else if (sendableItems.length > 0) {
      retryTimer = setTimeout(startDueUploads, Math.min(...sendableItems.map(getDelayMs)));
    }
  }

  function handleConnectionChange(canContinueUploads: boolean): void {
    if (!canContinueUploads) {
      activeUploads.forEach(abortController => abortController.abort());
    }
    connectionLossCounts.clear();
    startDueUploads();
  }

  store.subscribe(startDueUploads);
  network.subscribe(handleConnectionChange);
  session.subscribe(() => {
    const nextAccountKey = session.getState().account?.key;
    if (nextAccountKey !== accountKey) {
      accountKey = nextAccountKey;
      handleConnectionChange(false);
    }
  });

  return {
    startDueUploads,
    hasActiveUploads: () => activeUploads.size > 0,
    cancelUpload: localId => activeUploads.get(localId)?.abort(),
    holdItem: localId => heldIds.add(localId),
    isHeld: localId => heldIds.has(localId),
    releaseItem(localId) {
      heldIds.delete(localId);
      startDueUploads();
    },
  };
}
