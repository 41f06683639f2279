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
  let statesById = new Map<string, UploadItem['state']>();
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

  function handleQueueChange(): void {
    const previousStates = statesById;
    const items = uploadQueue.getState();
    statesById = new Map(items.map(item => [item.localId, item.state]));

    for (const [localId, previousState] of previousStates) {
      const state = statesById.get(localId);
      if (state === previousState) {
        continue;
      }
      if (KINDS_BY_STATE[previousState]) {
        // The item was retried or cleared, or its document was deleted or is no longer visible.
        center.cancelNotifications(
          target => target.kind !== 'reply' && getItems(target).length === 0,
        );
      } else if (state && KINDS_BY_STATE[state] && center.visibleScreen.getState() !== 'Uploads') {
        waitingIds.add(localId);
        batchTimer ??= setTimeout(announceOutcomes, MAX_BATCH_DELAY_MS);
      }
    }
    if (waitingIds.size > 0 && !items.some(isInProgress)) {
      announceOutcomes();
    }
  }

  uploadQueue.subscribe(handleQueueChange);
  return announceOutcomes;
}
