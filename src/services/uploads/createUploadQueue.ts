import type {BackgroundTask} from '../../platform/BackgroundTasks';
import type {Unsubscribe} from '../../platform/types';
import {createEmitter} from '../../utils/createEmitter';
import type {ReadableStore} from '../../utils/createStore';
import {createUuid} from '../../utils/createUuid';
import {logError, runDetached} from '../../utils/logError';
import type {CoreServices} from '../createCoreServices';
import {drainQueue} from './drainQueue';
import {createItemCleanup} from './itemCleanup';
import {insertItem, type NewDocument, replaceItemPages} from './itemIntake';
import {createItemStore} from './itemStore';
import type {PageSource} from './pageFiles';
import {trackResults} from './trackResults';
import {resetAttempts} from './transitions';
import {isUnsent, type UploadItem} from './uploadItem';
import {createUploadScheduler} from './uploadScheduler';

const LOAD_RETRY_DELAY_MS = 10_000;

export interface EnqueueRequest extends Omit<NewDocument, 'localId' | 'accountKey'> {
  /** Makes the call idempotent: an existing item with this id is returned unchanged. */
  localId?: string;
  /** Defaults to the signed-in account. */
  accountKey?: string;
  /** Delays sending until `releaseItem` or the next start, so that the pages can be replaced. */
  isHeld?: boolean;
}

/** `finished`: the result has arrived. */
export interface UploadEvent {
  type: 'finished';
  item: UploadItem;
}

/** Its state is the signed-in account's items, from all workspaces, in queue order. */
export interface UploadQueue extends ReadableStore<UploadItem[]> {
  /** Resolves once the stored items are in the state. */
  loadItems(): Promise<void>;
  getItem(localId: string): UploadItem | undefined;
  /** Unlike `getItem`, considers the items of every account. */
  hasItem(localId: string): boolean;
  /** Counts the signed-in account's items that the server does not have. */
  getUnsentCount(): number;
  /** Copies the pages and resolves once they are durable. See `getRejectionReason` for failures. */
  enqueueDocument(request: EnqueueRequest): Promise<UploadItem>;
  /** Rejects unless the item is held. After a failure, the previous pages stay. */
  replacePages(localId: string, pages: PageSource[]): Promise<void>;
  releaseItem(localId: string): void;
  /** Sends a failed or waiting item now, with all of its automatic retries. */
  retryItem(localId: string): Promise<void>;
  /** Queues a failed item for another workspace. */
  moveItem(localId: string, workspaceId: string): Promise<void>;
  /** Offers the pages of an unsent item in the system share sheet. */
  shareItemCopy(localId: string): Promise<void>;
  deleteItem(localId: string): Promise<void>;
  /** Deletes every item of a deleted account, sent or not. */
  deleteAccountItems(accountKey: string): Promise<void>;
  clearFinishedItems(): Promise<void>;
  subscribeToEvents(listener: (event: UploadEvent) => void): Unsubscribe;
  /** Resolves when nothing is due and all results have arrived, or when `signal` aborts. */
  drainQueue: BackgroundTask;
}

export function createUploadQueue(core: CoreServices): UploadQueue {
  const {platform, session} = core;
  const eventEmitter = createEmitter<UploadEvent>();
  const store = createItemStore(platform);
  const scheduler = createUploadScheduler({...core, store});
  const cleanup = createItemCleanup({session, store, scheduler});
  trackResults({...core, store, onItemFinished});

  function onItemFinished(item: UploadItem): void {
    eventEmitter.emit({type: 'finished', item});
    runDetached('Removing old finished uploads', cleanup.removeFinishedItems(item.accountKey));
  }

  function getAccountKey(): string | undefined {
    return session.getState().account?.key;
  }

  function getItems(): UploadItem[] {
    return store.getItems(getAccountKey());
  }

  function getItem(localId: string): UploadItem | undefined {
    const item = store.getItem(localId);
    return item?.accountKey === getAccountKey() ? item : undefined;
  }

  /** Runs `operation` under the item's lock, unless the item is gone or is another account's. */
  function runOnItem(
    localId: string,
    operation: (item: UploadItem) => Promise<unknown>,
  ): Promise<void> {
    return store.runLocked(localId, async () => {
      const item = getItem(localId);
      if (item) {
        await operation(item);
      }
    });
  }

  async function enqueueDocument({
    localId = createUuid(platform.device),
    accountKey = getAccountKey(),
    isHeld = false,
    ...fields
  }: EnqueueRequest): Promise<UploadItem> {
    if (!accountKey) {
      throw new Error('enqueueDocument requires accountKey or a signed-in account');
    }
    await store.loadItems();
    return store.runLocked(localId, async () => {
      const existingItem = store.getItem(localId);
      if (existingItem) {
        return existingItem;
      }
      const item = await insertItem({platform, store}, {...fields, localId, accountKey});
      if (isHeld) {
        scheduler.holdItem(localId);
      }
      return item;
    });
  }

  function startLoading(): void {
    store.loadItems().then(
      () => runDetached('Applying workspace removals', cleanup.applyWorkspaceRemovals()),
      error => {
        logError('Loading the upload queue', error);
        setTimeout(startLoading, LOAD_RETRY_DELAY_MS);
      },
    );
  }

  core.foreground.subscribe(scheduler.startDueUploads);
  startLoading();

  return {
    getState: getItems,
    subscribe(listener) {
      const subscriptions = [store.subscribe(listener), session.subscribe(listener)];
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
    loadItems: store.loadItems,
    getItem,
    hasItem: localId => store.getItem(localId) !== undefined,
    getUnsentCount: () => getItems().filter(isUnsent).length,
    enqueueDocument,
    releaseItem: scheduler.releaseItem,
    subscribeToEvents: eventEmitter.subscribe,
    clearFinishedItems: () => cleanup.removeFinishedItems(getAccountKey(), 0),
    drainQueue: signal => drainQueue({...core, store, scheduler}, signal),

    async replacePages(localId, pages) {
      if (!scheduler.isHeld(localId)) {
        throw new Error(`replacePages requires a held item, but localId ${localId} is not held`);
      }
      await runOnItem(localId, item => replaceItemPages({platform, store}, item, pages));
    },

    retryItem: localId =>
      runOnItem(localId, async item => {
        if (item.state === 'failed' || item.state === 'queued') {
          await store.saveItemOrContinue(resetAttempts(item));
        }
      }),

    moveItem: (localId, workspaceId) =>
      runOnItem(localId, async item => {
        if (item.state === 'failed') {
          await store.saveItem({...resetAttempts(item), workspaceId});
        }
      }),

    async shareItemCopy(localId) {
      const files = (getItem(localId)?.pages ?? []).map(async ({path, name, mimeType}) => ({
        uri: await platform.fileStorage.getUri(path),
        name,
        mimeType,
      }));
      await platform.shareSheet.shareFiles(await Promise.all(files));
    },

    async deleteAccountItems(accountKey) {
      await store.loadItems();
      for (const item of store.getItems(accountKey)) {
        scheduler.cancelUpload(item.localId);
        await store.runLocked(item.localId, () => store.removeItem(item));
      }
    },

    deleteItem: localId =>
      runOnItem(localId, async item => {
        scheduler.cancelUpload(localId);
        await store.removeItem(item);
        scheduler.releaseItem(localId);
      }),
  };
}
