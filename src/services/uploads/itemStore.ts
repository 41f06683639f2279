import type {PlatformAdapters} from '../../platform';
import type {Unsubscribe} from '../../platform/types';
import {createEmitter} from '../../utils/createEmitter';
import {logError} from '../../utils/logError';
import {loadStoredItems} from './loadStoredItems';
import {serializeItem, type UploadItem} from './uploadItem';
import {getRecordKey, getThumbnailPath} from './uploadPaths';

/** The items of every account, in memory, and their records, one storage key each. */
export interface ItemStore {
  /** Resolves once the stored items are in memory. A call after a rejection tries again. */
  loadItems(): Promise<void>;
  getItem(localId: string): UploadItem | undefined;
  /** Returns the items of `accountKey` in queue order; the same array until one item changes. */
  getItems(accountKey: string | undefined): UploadItem[];
  takeSequenceNumber(): number;
  subscribe(listener: () => void): Unsubscribe;
  /** Runs `operation` after all earlier ones for `localId`. A locked item is not sent. */
  runLocked<Result>(localId: string, operation: () => Promise<Result>): Promise<Result>;
  isLocked(localId: string): boolean;
  /** Changes the item in memory only. */
  setItem(item: UploadItem): void;
  /** Writes the record, then changes the item in memory. Requires the lock. */
  saveItem(item: UploadItem): Promise<void>;
  /**
   * Like `saveItem`, but a failed write still changes the item in memory and resolves to false.
   * After a restart the earlier record applies, and at worst the upload is replayed.
   */
  saveItemOrContinue(item: UploadItem): Promise<boolean>;
  /** Deletes the item's files and record. Requires the lock. */
  removeItem(item: UploadItem): Promise<void>;
}

export function createItemStore(
  platform: Pick<PlatformAdapters, 'fileStorage' | 'keyValueStorage'>,
): ItemStore {
  const {fileStorage, keyValueStorage} = platform;
  const items = new Map<string, UploadItem>();
  const sortedItemsByAccount = new Map<string | undefined, UploadItem[]>();
  const lastOperations = new Map<string, Promise<unknown>>();
  const changeEmitter = createEmitter();
  let pendingLoad: Promise<void> | null = null;
  let lastSequenceNumber = 0;

  function publishChange(): void {
    sortedItemsByAccount.clear();
    changeEmitter.emit();
  }

  function setItem(item: UploadItem): void {
    items.set(item.localId, item);
    publishChange();
  }

  async function saveItem(item: UploadItem): Promise<void> {
    await keyValueStorage.setItem(getRecordKey(item.localId), serializeItem(item));
    setItem(item);
  }

  async function readItems(): Promise<void> {
    for (const item of await loadStoredItems(platform)) {
      items.set(item.localId, item);
      lastSequenceNumber = Math.max(lastSequenceNumber, item.sequenceNumber);
    }
    publishChange();
  }

  return {
    setItem,
    saveItem,
    getItem: localId => items.get(localId),
    takeSequenceNumber: () => ++lastSequenceNumber,
    subscribe: changeEmitter.subscribe,
    isLocked: localId => lastOperations.has(localId),

    loadItems() {
      pendingLoad ??= readItems().catch(error => {
        pendingLoad = null;
        throw error;
      });
      return pendingLoad;
    },

    getItems(accountKey) {
      const sortedItems =
        sortedItemsByAccount.get(accountKey) ??
        [...items.values()]
          .filter(item => item.accountKey === accountKey)
          .sort((first, second) => first.sequenceNumber - second.sequenceNumber);
      sortedItemsByAccount.set(accountKey, sortedItems);
      return sortedItems;
    },

    async runLocked(localId, operation) {
      const result = (lastOperations.get(localId) ?? Promise.resolve()).then(operation, operation);
      lastOperations.set(localId, result);
      try {
        return await result;
      } finally {
        if (lastOperations.get(localId) === result) {
          lastOperations.delete(localId);
          changeEmitter.emit();
        }
      }
    },

    async saveItemOrContinue(item) {
      try {
        await saveItem(item);
        return true;
      } catch (error) {
        logError(`Saving upload ${item.localId}`, error);
        setItem(item);
        return false;
      }
    },

    async removeItem(item) {
      // The files go first: without a record, they would be recovered and sent at the next start.
      await fileStorage.removePath(item.directory);
      await fileStorage.removePath(getThumbnailPath(item));
      await keyValueStorage.removeItem(getRecordKey(item.localId));
      items.delete(item.localId);
      publishChange();
    },
  };
}
