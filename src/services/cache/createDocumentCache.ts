import type {Unsubscribe} from '../../platform/types';
import {createEmitter} from '../../utils/createEmitter';
import {createSerialQueue} from '../../utils/createSerialQueue';
import {createStore, type Store} from '../../utils/createStore';
import {logError, runDetached} from '../../utils/logError';
import {ApiError} from '../api/ApiError';
import {createDocumentsApi, getDocumentsQueryKey, type WorkspaceScope} from '../api/documentsApi';
import type {CoreServices} from '../createCoreServices';
import {deleteCachedData} from '../session/deleteCachedData';
import {getCachePrefix} from '../storageKeys';
import type {UploadQueue} from '../uploads/createUploadQueue';
import {createWriteGuard} from './cacheContext';
import {type CacheLimits, DEFAULT_CACHE_LIMITS} from './cacheLimits';
import {createWorkspaceCache} from './createWorkspaceCache';
import {STAGING_DIRECTORY} from './downloads';
import {createListStorage} from './listStorage';
import {hasChanges} from './listSync';
import type {PendingChanges} from './pendingChanges';
import {removeFromServerPages} from './serverQueries';
import type {WorkspaceCache} from './workspaceCacheTypes';

export interface DocumentRemoval extends WorkspaceScope {
  documentIds: string[];
}

export interface DocumentCache {
  /**
   * Returns a closed, empty cache unless the account is signed in and belongs to the workspace.
   * Do not keep the result: switching workspace and `clearCache` replace it.
   */
  getWorkspaceCache(scope: WorkspaceScope): WorkspaceCache;
  /** Calls `listener` when `getWorkspaceCache` may return another instance. */
  subscribe(listener: () => void): Unsubscribe;
  /** Reports documents that left the device because they were deleted or are no longer visible. */
  subscribeToRemovals(listener: (removal: DocumentRemoval) => void): Unsubscribe;
  /** Written by the edit outbox and applied to every list. Emptied on sign-out. */
  pendingChanges: Store<PendingChanges>;
  /** Deletes the signed-in account's disposable data. Unsent scans, edits and messages stay. */
  clearCache(): Promise<void>;
}

export function createDocumentCache(
  {api, events, foreground, platform, queryClient, session}: CoreServices,
  uploadQueue: Pick<UploadQueue, 'getState' | 'subscribeToEvents'>,
  limits: CacheLimits = DEFAULT_CACHE_LIMITS,
): DocumentCache {
  // Shared by all instances, so that one that replaces another reads after the other's last write.
  const runSerially = createSerialQueue();
  const cachesByWorkspaceId = new Map<string, WorkspaceCache>();
  const replacementEmitter = createEmitter();
  const removalEmitter = createEmitter<DocumentRemoval>();
  const pendingChanges = createStore<PendingChanges>(new Map());
  const closedCache = openCache({accountKey: '', workspaceId: ''});
  let activeScope: WorkspaceScope | null = null;

  function openCache(scope: WorkspaceScope): WorkspaceCache {
    const {accountKey, workspaceId} = scope;
    const queryKey = getDocumentsQueryKey(workspaceId);
    const guard = createWriteGuard(runSerially);
    const context = {api, platform, limits, guard, prefix: getCachePrefix(accountKey, workspaceId)};
    return createWorkspaceCache(context, createDocumentsApi(api, scope), {
      onAccessChanged: () => queryClient.resetQueries({queryKey}),
      onDocumentsChanged: () => queryClient.invalidateQueries({queryKey}),
      onDocumentsRemoved(documentIds) {
        removeFromServerPages(queryClient, workspaceId, documentIds);
        removalEmitter.emit({...scope, documentIds});
      },
    });
  }

  function getWorkspaceCache(scope: WorkspaceScope): WorkspaceCache {
    const {account, workspaces} = session.getState();
    if (
      account?.key !== scope.accountKey ||
      !workspaces?.some(({id}) => id === scope.workspaceId)
    ) {
      return closedCache;
    }
    const cache = cachesByWorkspaceId.get(scope.workspaceId) ?? openCache(scope);
    cachesByWorkspaceId.set(scope.workspaceId, cache);
    return cache;
  }

  /** Resolves when the last write of the closed caches has finished. */
  function closeCaches(isClosed: (workspaceId: string) => boolean): Promise<void> {
    const entries = [...cachesByWorkspaceId].filter(([workspaceId]) => isClosed(workspaceId));
    entries.forEach(([workspaceId]) => cachesByWorkspaceId.delete(workspaceId));
    entries.forEach(([, cache]) => cache.close());
    return runSerially(async () => replacementEmitter.emit());
  }

  /** Asks for one change first, so that an unchanged list is not loaded into memory. */
  async function syncInactiveWorkspace(scope: WorkspaceScope): Promise<void> {
    const prefix = getCachePrefix(scope.accountKey, scope.workspaceId);
    const metadata = await createListStorage(platform.keyValueStorage, prefix).readMetadata();
    const request = metadata && {cursor: metadata.cursor, limit: 1};
    const page = request && (await createDocumentsApi(api, scope).syncDocuments(request));
    if (page && hasChanges(page)) {
      await getWorkspaceCache(scope).syncDocuments();
    }
  }

  function syncWorkspace(workspaceId: string): void {
    const accountKey = session.getState().account?.key;
    if (workspaceId === activeScope?.workspaceId) {
      getWorkspaceCache(activeScope).syncDocuments();
    } else if (accountKey) {
      syncInactiveWorkspace({accountKey, workspaceId}).catch(
        error => error instanceof ApiError || logError('Syncing an inactive workspace', error),
      );
    }
  }

  function syncAllWorkspaces(): void {
    session.getState().workspaces?.forEach(({id}) => syncWorkspace(id));
  }

  /** Completes the downloads that a kill, a switch of workspace or a lost connection interrupted. */
  function prefetchUploads(): void {
    const documentIds = uploadQueue
      .getState()
      .filter(
        ({state, workspaceId}) => state === 'done' && workspaceId === activeScope?.workspaceId,
      )
      .flatMap(({documentId}) => documentId ?? []);
    if (activeScope) {
      getWorkspaceCache(activeScope).prefetchDocuments(documentIds);
    }
  }

  closedCache.close();
  runDetached(
    'Deleting interrupted downloads',
    runSerially(() => platform.fileStorage.removePath(STAGING_DIRECTORY)),
  );
  session.subscribe(() => {
    const {account, activeWorkspaceId: workspaceId} = session.getState();
    const scope = account && workspaceId ? {accountKey: account.key, workspaceId} : null;
    const isSameAccount = scope?.accountKey === activeScope?.accountKey;
    if (!isSameAccount || scope?.workspaceId !== activeScope?.workspaceId) {
      activeScope = scope;
      closeCaches(id => !isSameAccount || id !== workspaceId);
    }
  });
  session.subscribeToEvents(event => {
    if (event.type === 'signedOut') {
      pendingChanges.setState(new Map());
      return closeCaches(() => true);
    }
    return event.type === 'workspaceRemoved' && closeCaches(id => id === event.workspaceId);
  });
  events.subscribeToReconnect(syncAllWorkspaces);
  events.subscribeToReconnect(prefetchUploads);
  foreground.subscribe(syncAllWorkspaces);
  events.subscribe(({type, workspaceId}) => {
    const isActiveChange = type === 'document.changed' && workspaceId === activeScope?.workspaceId;
    if (
      workspaceId &&
      (isActiveChange || type === 'document.removed' || type === 'access.changed')
    ) {
      syncWorkspace(workspaceId);
    }
  });
  uploadQueue.subscribeToEvents(({type, item}) => {
    if (type === 'finished' && item.documentId) {
      getWorkspaceCache(item).prefetchDocuments([item.documentId]);
    }
  });

  return {
    getWorkspaceCache,
    pendingChanges,
    subscribe: replacementEmitter.subscribe,
    subscribeToRemovals: removalEmitter.subscribe,
    async clearCache() {
      const accountKey = session.getState().account?.key;
      if (accountKey) {
        await Promise.all([
          closeCaches(() => true),
          runSerially(() => deleteCachedData(platform, getCachePrefix(accountKey))),
        ]);
      }
    },
  };
}
