import {MAX_BATCH_SHOT_COUNT} from '../../../server/src/domain/limits';
import type {FileStorage} from '../../platform/FileStorage';
import type {ExternalFile} from '../../platform/types';
import {createSerialQueue} from '../../utils/createSerialQueue';
import {createStore, type ReadableStore} from '../../utils/createStore';
import {logError, runDetached} from '../../utils/logError';
import type {UploadQueue} from '../uploads/createUploadQueue';
import type {PageRenderer, RenderedPage} from './createPageRenderer';
import type {NewShot, PageEditor, ScanPage} from './scanPage';

/** Its `id` is the `localId` of its queue item. */
export interface BatchShot extends ScanPage {
  /** The shot's position in the batch, from 1. */
  shotNumber: number;
  photo: ExternalFile;
}

export interface BatchState {
  shotCount: number;
  /** The shots that can still be changed: the latest, and those being cropped or with a warning. */
  heldShots: BatchShot[];
}

/** A series of shots, each of which is a queue item of its own from the moment it is taken. */
export interface Batch extends ReadableStore<BatchState>, PageEditor {
  /** Resolves once the uncropped photo is durable in the queue. Cropping follows in the background. */
  addShot(shot: NewShot): Promise<void>;
  dismissWarning(shotId: string): void;
  /** Releases every shot for sending as soon as it is cropped, also one that is added later. */
  finishBatch(): void;
  /** While true, no shot is held, cropped or not: Android runs no timers, and so no cropping, then. */
  setInBackground(isInBackground: boolean): void;
}

interface BatchDependencies {
  fileStorage: FileStorage;
  uploadQueue: UploadQueue;
  renderer: PageRenderer;
}

export function createBatch(
  {fileStorage, uploadQueue, renderer}: BatchDependencies,
  accountKey: string,
  workspaceId: string,
): Batch {
  const store = createStore<BatchState>({shotCount: 0, heldShots: []});
  const runSerially = createSerialQueue();
  const heldItemIds = new Set<string>();
  let isFinished = false;
  let isInBackground = false;

  function findShot(shotId: string): BatchShot | undefined {
    return store.getState().heldShots.find(shot => shot.id === shotId);
  }

  function getShot(shotId: string): BatchShot {
    const shot = findShot(shotId);
    if (!shot) {
      throw new Error(`The batch holds no shot with shotId ${shotId}`);
    }
    return shot;
  }

  function releaseItem(localId: string): void {
    heldItemIds.delete(localId);
    uploadQueue.releaseItem(localId);
  }

  /** Releases after the pending operations, so that a shot is cropped before it is sent. */
  function releaseShot({id, photo}: BatchShot): void {
    const release = runSerially(async () => {
      releaseItem(id);
      await fileStorage.releaseExternalFile(photo.uri);
    });
    runDetached('Releasing a batch shot', release);
  }

  function setShots(shotCount: number, shots: BatchShot[]): void {
    const heldShots = shots.filter(
      shot => shot === shots.at(-1) || shot.isProcessing || shot.layout?.warning,
    );
    shots.filter(shot => !heldShots.includes(shot)).forEach(releaseShot);
    store.setState({shotCount, heldShots});
  }

  function updateShot(shotId: string, changes: Partial<ScanPage>): void {
    const {shotCount, heldShots} = store.getState();
    setShots(
      shotCount,
      heldShots.map(shot => (shot.id === shotId ? {...shot, ...changes} : shot)),
    );
  }

  function replaceImage(shotId: string, renderPage: () => Promise<RenderedPage>): Promise<void> {
    updateShot(shotId, {isProcessing: true});
    return runSerially(async () => {
      try {
        const {layout, base64Content} = await renderPage();
        if (heldItemIds.has(shotId) && uploadQueue.hasItem(shotId)) {
          await uploadQueue.replacePages(shotId, [{base64Content}]);
        }
        const imagePath = uploadQueue.getItem(shotId)?.pages[0]?.path;
        updateShot(shotId, imagePath ? {layout, imagePath} : {layout});
      } finally {
        updateShot(shotId, {isProcessing: false});
      }
    });
  }

  async function removePage(shotId: string): Promise<void> {
    const removed = getShot(shotId);
    await uploadQueue.deleteItem(shotId);
    if (findShot(shotId)) {
      const {shotCount, heldShots} = store.getState();
      const remaining = heldShots
        .filter(shot => shot.id !== shotId)
        .map(shot =>
          shot.shotNumber > removed.shotNumber ? {...shot, shotNumber: shot.shotNumber - 1} : shot,
        );
      setShots(shotCount - 1, remaining);
      releaseShot(removed);
    }
  }

  async function addShot({photo, outline, replacedPageId}: NewShot): Promise<void> {
    const replacedShot = replacedPageId ? findShot(replacedPageId) : undefined;
    if (!replacedShot && store.getState().shotCount >= MAX_BATCH_SHOT_COUNT) {
      throw new RangeError(`A batch is limited to ${MAX_BATCH_SHOT_COUNT} shots`);
    }
    const {localId, pages} = await uploadQueue.enqueueDocument({
      accountKey,
      workspaceId,
      source: 'camera',
      mode: 'batch',
      pages: [photo],
      isHeld: true,
    });
    heldItemIds.add(localId);
    if (replacedShot) {
      await removePage(replacedShot.id).catch(error => logError('Removing a retaken shot', error));
    }
    const {shotCount, heldShots} = store.getState();
    const shot = {
      id: localId,
      imagePath: pages[0]!.path,
      layout: null,
      isProcessing: true,
      shotNumber: shotCount + 1,
      photo,
    };
    setShots(shot.shotNumber, [...heldShots, shot]);
    // If cropping fails, the whole photo is sent.
    runDetached(
      'Cropping a batch shot',
      replaceImage(shot.id, () => renderer.renderAutomatically(photo.uri, outline)),
    );
    releaseShotsIfInactive();
  }

  function releaseShotsIfInactive(): void {
    if (isFinished || isInBackground) {
      store.getState().heldShots.forEach(releaseShot);
      store.setState({...store.getState(), heldShots: []});
    }
    if (isInBackground) {
      heldItemIds.forEach(releaseItem);
    }
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    addShot,
    removePage,
    getPhotoUri: async shotId => getShot(shotId).photo.uri,

    finishBatch() {
      isFinished = true;
      releaseShotsIfInactive();
    },

    setInBackground(nextIsInBackground) {
      isInBackground = nextIsInBackground;
      releaseShotsIfInactive();
    },

    async editPage(shotId, edit) {
      const {photo, layout} = getShot(shotId);
      if (layout) {
        await replaceImage(shotId, () =>
          renderer.renderWithLayout(photo.uri, {...layout, ...edit}),
        );
      }
    },

    dismissWarning(shotId) {
      const layout = findShot(shotId)?.layout;
      if (layout) {
        updateShot(shotId, {layout: {...layout, warning: null}});
      }
    },
  };
}
