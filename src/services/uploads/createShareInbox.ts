import type {PlatformAdapters} from '../../platform';
import type {SharedFile} from '../../platform/ShareIntake';
import {createSerialQueue} from '../../utils/createSerialQueue';
import {createStore, type ReadableStore} from '../../utils/createStore';
import {logError, runDetached} from '../../utils/logError';
import type {UploadQueue} from './createUploadQueue';
import {getRejectionReason, type RejectionReason} from './FileRejectedError';
import {copyValidatedFile} from './pageFiles';

const INSPECTION_PATH = 'cache/share-inspection';

export interface PendingShare {
  file: SharedFile;
  /** Null when the file passed validation. */
  rejection: RejectionReason | null;
}

/**
 * Its state is the shared files that await the user's confirmation. They stay in `ShareIntake`
 * until they are queued or discarded, so they survive a restart and a sign-in.
 */
export interface ShareInbox extends ReadableStore<PendingShare[]> {
  /**
   * Queues the valid files of `shares` and discards the rejected ones. A file that cannot be stored
   * stays pending, with the reason. Resolves to the number of queued files.
   */
  confirmShares(
    shares: PendingShare[],
    destination: {accountKey: string; workspaceId: string},
  ): Promise<number>;
  discardShares(shares: PendingShare[]): Promise<void>;
}

/** Returns true when the file is valid, or was refused only for lack of space. */
export function canQueueShare({rejection}: PendingShare): boolean {
  return rejection === null || rejection === 'storage_full';
}

/** Deriving the id from the share makes queueing idempotent across a kill. */
function getLocalId(file: SharedFile): string {
  return `share-${file.id}`;
}

export function createShareInbox(
  {fileStorage, shareIntake}: Pick<PlatformAdapters, 'fileStorage' | 'shareIntake'>,
  uploadQueue: UploadQueue,
): ShareInbox {
  const store = createStore<PendingShare[]>([]);
  const runSerially = createSerialQueue();

  /** `FileStorage` reads only its own files, so validation needs a temporary copy. */
  async function inspectFile(file: SharedFile): Promise<PendingShare> {
    if (file.rejection) {
      return {file, rejection: file.rejection};
    }
    const rejection = await copyValidatedFile(fileStorage, file, INSPECTION_PATH).then(
      () => null,
      getRejectionReason,
    );
    await fileStorage
      .removePath(INSPECTION_PATH)
      .catch(error => logError(`Removing ${INSPECTION_PATH}`, error));
    return {file, rejection};
  }

  async function refreshShares(): Promise<void> {
    await uploadQueue.loadItems();
    const shares: PendingShare[] = [];
    for (const file of await shareIntake.getSharedFiles()) {
      if (uploadQueue.hasItem(getLocalId(file))) {
        // The app was killed between queueing the file and removing it.
        await shareIntake.removeSharedFiles([file.id]);
      } else {
        shares.push(
          store.getState().find(share => share.file.id === file.id) ?? (await inspectFile(file)),
        );
      }
    }
    store.setState(shares);
  }

  async function removeShares(shares: PendingShare[]): Promise<void> {
    const ids = shares.map(share => share.file.id);
    store.setState(store.getState().filter(share => !ids.includes(share.file.id)));
    await shareIntake.removeSharedFiles(ids);
  }

  function startRefresh(): void {
    runDetached('Reading shared files', runSerially(refreshShares));
  }

  shareIntake.subscribe(startRefresh);
  startRefresh();

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    discardShares: shares => runSerially(() => removeShares(shares)),
    confirmShares: (shares, destination) =>
      runSerially(async () => {
        const settledShares = shares.filter(share => !canQueueShare(share));
        let queuedCount = 0;
        for (const share of shares.filter(canQueueShare)) {
          const {file} = share;
          try {
            await uploadQueue.enqueueDocument({
              ...destination,
              localId: getLocalId(file),
              source: 'share',
              mode: 'single',
              pages: [file],
            });
            settledShares.push(share);
            queuedCount += 1;
          } catch (error) {
            const rejectedShare = {file, rejection: getRejectionReason(error)};
            store.setState(
              store.getState().map(other => (other.file.id === file.id ? rejectedShare : other)),
            );
          }
        }
        await removeShares(settledShares).catch(error => logError('Removing queued shares', error));
        return queuedCount;
      }),
  };
}
