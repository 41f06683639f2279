import {sortDocuments} from '../../../server/src/domain/documentQuery';
import {isPendingStatus} from '../../../server/src/domain/documentState';
import type {DocumentDetail} from '../../types/documents';
import {createStore} from '../../utils/createStore';
import {logError} from '../../utils/logError';
import {ApiError, hasErrorCode} from '../api/ApiError';
import type {DocumentsApi} from '../api/documentsApi';
import {createCacheContents, getExportDirectory} from './cacheContents';
import type {CacheContext} from './cacheContext';
import type {DocumentFile} from './documentFiles';
import {downloadAndStore} from './downloads';
import {createListSync, type SyncedPage} from './listSync';
import {createPrefetcher} from './prefetcher';
import type {WorkspaceCache, WorkspaceCacheState} from './workspaceCacheTypes';

export interface WorkspaceCacheListener {
  onDocumentsRemoved(documentIds: string[]): void;
  onAccessChanged(): void;
  /** Follows a sync that applied changes to a list that had synced before. */
  onDocumentsChanged(): void;
}

const INITIAL_STATE: WorkspaceCacheState = {
  isLoaded: false,
  isComplete: false,
  isTruncated: false,
  documents: [],
  mailboxAddresses: {},
  accessChangeCount: 0,
  syncError: null,
};

export function createWorkspaceCache(
  context: CacheContext,
  documentsApi: DocumentsApi,
  listener: WorkspaceCacheListener,
): WorkspaceCache {
  const {guard, limits, platform, prefix} = context;
  const store = createStore(INITIAL_STATE);
  const contents = createCacheContents(context);
  const {prefetchDocuments} = createPrefetcher({loadCurrentDetail, getFileUri});
  const syncDocuments = createListSync({
    context,
    contents,
    documentsApi,
    loadContents: loadList,
    onPageApplied,
    onSyncSettled,
  });
  let pendingLoad: Promise<void> | null = null;
  let staleDetailIds: string[] = [];
  let hasUnreportedChanges = false;
  let isPrefetchDue = true;

  function updateState(changes: Partial<WorkspaceCacheState>): void {
    if (!guard.isClosed()) {
      store.setState({...store.getState(), ...changes});
    }
  }

  function publishList(changes: Partial<WorkspaceCacheState> = {}): void {
    const {chunks, metadata} = contents.getList();
    const {isSynced, isTruncated, mailboxAddresses} = metadata;
    const isComplete = isSynced && !isTruncated;
    const documents = chunks.listDocuments();
    updateState({isLoaded: true, isComplete, isTruncated, documents, mailboxAddresses, ...changes});
  }

  function loadList(): Promise<void> {
    pendingLoad ??= guard
      .runWrite(contents.loadContents)
      .catch(error => guard.isClosed() || logError('Loading the document cache', error))
      .then(() => publishList());
    return pendingLoad;
  }

  function onPageApplied(page: SyncedPage): void {
    const {accessChangeCount, isComplete, isTruncated} = store.getState();
    staleDetailIds.push(...page.staleDetailIds);
    hasUnreportedChanges ||= isComplete || isTruncated;
    isPrefetchDue = true;
    publishList({accessChangeCount: accessChangeCount + Number(page.isAccessChange)});
    if (page.isAccessChange) {
      listener.onAccessChanged();
    }
    if (page.removedIds.length > 0) {
      listener.onDocumentsRemoved(page.removedIds);
    }
  }

  function takePrefetchIds(): string[] {
    const documents = sortDocuments(store.getState().documents, 'created:desc');
    const recentIds = [documents.filter(({status}) => status === 'needs_review'), documents]
      .flatMap(candidates => candidates.slice(0, limits.recentDocumentCount))
      .filter(({status}) => !isPendingStatus(status))
      .map(({id}) => id);
    const documentIds = [...recentIds, ...staleDetailIds.filter(getListEntry)];
    staleDetailIds = [];
    isPrefetchDue = false;
    return documentIds;
  }

  function onSyncSettled(syncError: unknown): void {
    updateState({syncError, mailboxAddresses: contents.getList().metadata.mailboxAddresses});
    if (hasUnreportedChanges) {
      hasUnreportedChanges = false;
      listener.onDocumentsChanged();
    }
    if (syncError === null) {
      prefetchDocuments(isPrefetchDue ? takePrefetchIds() : [], 'low');
    }
  }

  function getListEntry(documentId: string): ReturnType<WorkspaceCache['getListEntry']> {
    return guard.isClosed() ? undefined : contents.getList().chunks.getDocument(documentId);
  }

  async function putDetail(document: DocumentDetail): Promise<void> {
    const previousEntry = getListEntry(document.id);
    await contents.putDetail(document);
    if (getListEntry(document.id) !== previousEntry) {
      publishList();
    }
  }

  async function purgeDocuments(documentIds: string[]): Promise<void> {
    await contents.removeDocuments(documentIds);
    publishList();
    listener.onDocumentsRemoved(documentIds);
  }

  async function readDetail(documentId: string): Promise<DocumentDetail | null> {
    await loadList();
    const document = await contents.details.readDetail(documentId);
    return getListEntry(documentId) ? document : null;
  }

  async function fetchDetail(documentId: string): Promise<DocumentDetail> {
    await loadList();
    const initialEntry = getListEntry(documentId);
    const document = await guard.requestAndWrite(
      () =>
        documentsApi
          .getDocument(documentId)
          .catch(error => (hasErrorCode(error, 'not_found') ? null : Promise.reject(error))),
      async response => {
        if (response) {
          await putDetail(response);
        } else if (getListEntry(documentId) === initialEntry) {
          // An entry that a sync has replaced meanwhile may be newer than the 404.
          await purgeDocuments([documentId]);
        }
        return response;
      },
    );
    if (!document) {
      throw new ApiError('not_found', {status: 404});
    }
    return document;
  }

  async function loadCurrentDetail(documentId: string): Promise<DocumentDetail> {
    const document = await readDetail(documentId);
    return document && document.updatedAt === getListEntry(documentId)?.updatedAt
      ? document
      : fetchDetail(documentId);
  }

  async function getFileUri(file: DocumentFile, signal?: AbortSignal): Promise<string> {
    await loadList();
    if (guard.isClosed()) {
      throw new ApiError('cancelled');
    }
    return contents.files.getFileUri(file, signal);
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    documentsApi,
    loadList,
    syncDocuments,
    getListEntry,
    readDetail,
    fetchDetail,
    prefetchDocuments: documentIds => prefetchDocuments(documentIds, 'high'),
    getFileUri,
    async storeDetail(document) {
      await loadList();
      if (getListEntry(document.id)) {
        await guard.runWrite(async () => getListEntry(document.id) && putDetail(document));
      }
    },
    async removeDocuments(documentIds) {
      await loadList();
      await guard.runWrite(() => purgeDocuments(documentIds));
    },
    async downloadExport(urlPath, fileName) {
      const directory = getExportDirectory(prefix);
      await downloadAndStore(context, urlPath, async stagingPath => {
        await platform.fileStorage.removePath(directory);
        await platform.fileStorage.moveFile(stagingPath, `${directory}/${fileName}`);
      });
      return platform.fileStorage.getUri(`${directory}/${fileName}`);
    },
    close() {
      guard.close();
      store.setState(INITIAL_STATE);
    },
  };
}
