import type {CoreServices} from '../createCoreServices';
import type {ItemStore} from './itemStore';
import type {UploadScheduler} from './uploadScheduler';

interface DrainDependencies extends Pick<CoreServices, 'platform' | 'session'> {
  store: ItemStore;
  scheduler: UploadScheduler;
}

/**
 * Keeps a background wake running while the queue has work. It sends nothing itself: the scheduler
 * is shared with the foreground app, so its concurrency limit covers both.
 */
export async function drainQueue(
  {platform, session, store, scheduler}: DrainDependencies,
  signal: AbortSignal,
): Promise<void> {
  function hasWork(): boolean {
    const items = store.getItems(session.getState().account?.key);
    const isAwaitingResult = items.some(item => item.state === 'processing');
    return scheduler.hasActiveUploads() || (isAwaitingResult && platform.network.isOnline());
  }

  await store.loadItems();
  scheduler.startDueUploads();
  await new Promise<void>(resolve => {
    const subscriptions = [store, session, platform.network].map(source =>
      source.subscribe(resolveIfIdle),
    );

    function resolveIfIdle(): void {
      if (signal.aborted || !hasWork()) {
        subscriptions.forEach(unsubscribe => unsubscribe());
        signal.removeEventListener('abort', resolveIfIdle);
        resolve();
      }
    }

    signal.addEventListener('abort', resolveIfIdle);
    resolveIfIdle();
  });
}
