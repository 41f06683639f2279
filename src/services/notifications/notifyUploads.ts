import type {CoreServices} from '../createCoreServices';
import type {UploadQueue} from '../uploads/createUploadQueue';
import type {UploadItem} from '../uploads/uploadItem';
import type {NotificationCenter} from './createNotificationCenter';
import {getLocalIds, getNotificationId, type NotificationTarget} from './notificationTarget';
import {describeFailures, describeResults} from './notificationText';

/** The longest time that an outcome waits for the rest of its batch. */
const MAX_BATCH_DELAY_MS = 120_000;

const KINDS_BY_STATE: Partial<Record<UploadItem['state'], NotificationTarget['kind']>> = {
  done: 'results',
  failed: 'failures',
};

/**
 * Announces results and failures once the queue is idle, one summary of each for a workspace.
 * Returns a function that announces the waiting outcomes at once, for the end of a background wake.
 */
export function notifyUploads(
  {platform}: CoreServices,
  uploadQueue: UploadQueue,
  center: NotificationCenter,
): () => Promise<void> {
  const waitingIds = new Set<string>();
  let settledIds: string[] = [];
  let batchTimer: ReturnType<typeof setTimeout> | undefined;

  function isInProgress({state, nextAttemptAtMs}: UploadItem): boolean {
    const isDue = state === 'queued' && nextAttemptAtMs === null;
    return (
      platform.network.isOnline() && (isDue || state === 'uploading' || state === 'processing')
    );
  }

  /** Returns the announced items to which the announcement still applies. */
  function getItems(target: NotificationTarget): UploadItem[] {
    const localIds = getLocalIds(target);
    return uploadQueue
      .getState()
      .filter(
        ({localId, state}) => localIds.includes(localId) && KINDS_BY_STATE[state] === target.kind,
      );
  }

  async function showSummary(target: NotificationTarget): Promise<void> {
    const items = getItems(target);
    const documentId = items.length === 1 ? items[0]?.documentId : null;
    const text =
      target.kind === 'results'
        ? describeResults(items.flatMap(item => item.result ?? []))
        : describeFailures(items.length);
    await center.showNotification({...target, ...(documentId && {documentId})}, text);
  }

  function announceOutcomes(): Promise<void> {
    const localIds = [...waitingIds];
    waitingIds.clear();
    clearTimeout(batchTimer);
    batchTimer = undefined;
    return center.runOperation(async displayedTargets => {
      const targetsById = new Map<string, NotificationTarget>();
      for (const {accountKey, workspaceId, localId, state} of localIds.flatMap(
        id => uploadQueue.getItem(id) ?? [],
      )) {
        const kind = KINDS_BY_STATE[state];
        if (kind) {
          const id = getNotificationId({kind, workspaceId});
          const previous =
            targetsById.get(id) ??
            displayedTargets.find(target => getNotificationId(target) === id);
          targetsById.set(id, {
            kind,
            accountKey,
            workspaceId,
            localIds: `${previous?.localIds ?? ''} ${localId}`,
          });
        }
      }
      await Promise.all([...targetsById.values()].map(showSummary));
    });
  }

  function announceIfIdle(): void {
    if (waitingIds.size > 0 && !uploadQueue.getState().some(isInProgress)) {
      announceOutcomes();
    }
  }

  /** The queue drops an item whose document was deleted or is no longer visible. */
  function cancelOutdatedNotifications(): void {
    const previousIds = settledIds;
    settledIds = uploadQueue
      .getState()
      .flatMap(item => (KINDS_BY_STATE[item.state] ? item.localId : []));
    if (previousIds.some(localId => !settledIds.includes(localId))) {
      center.cancelNotifications(
        target => target.kind !== 'reply' && getItems(target).length === 0,
      );
    }
  }

  uploadQueue.subscribeToEvents(({item}) => {
    // What the user has watched happen is not news later.
    if (center.visibleScreen.getState() !== 'Uploads') {
      waitingIds.add(item.localId);
      batchTimer ??= setTimeout(announceOutcomes, MAX_BATCH_DELAY_MS);
      announceIfIdle();
    }
  });
  uploadQueue.subscribe(announceIfIdle);
  uploadQueue.subscribe(cancelOutdatedNotifications);
  return announceOutcomes;
}
