import {logError, runDetached} from '../../utils/logError';
import {ApiError, hasErrorCode} from '../api/ApiError';
import type {CoreServices} from '../createCoreServices';
import type {Schemas} from '../../types/api';
import {MAX_FINISHED_ITEM_COUNT} from './itemCleanup';
import type {ItemStore} from './itemStore';
import {markDone} from './transitions';
import type {UploadItem, UploadResult} from './uploadItem';
import {getThumbnailPath} from './uploadPaths';

const MIN_POLL_INTERVAL_MS = 1000;
const MAX_POLL_INTERVAL_MS = 15_000;
/** The server processes uploads in order, so a poll ends after this many pending results. */
const MAX_PENDING_RESULTS_PER_POLL = 5;

interface TrackerDependencies extends Pick<
  CoreServices,
  'api' | 'events' | 'platform' | 'session'
> {
  store: ItemStore;
  onItemFinished(item: UploadItem): void;
}

function convertToResult(document: Schemas['DocumentSummary']): UploadResult | null {
  const {status, vendorName, grossTotal, currency, pageCount} = document;
  return status === 'queued' || status === 'processing'
    ? null
    : {status, vendorName, grossTotal, currency, pageCount};
}

function logUnexpectedError(error: unknown): void {
  // A failed request is repeated by the next poll or connection.
  if (!(error instanceof ApiError)) {
    logError('Updating an upload result', error);
  }
}

/** Follows sent items by events and polling until their result is known, and keeps it current. */
export function trackResults(dependencies: TrackerDependencies): void {
  const {api, events, platform, session, store, onItemFinished} = dependencies;
  const {fileStorage, network} = platform;
  let pollTimer: ReturnType<typeof setTimeout> | undefined;
  let pollIntervalMs = MIN_POLL_INTERVAL_MS;

  function getAccountItems(): UploadItem[] {
    return store.getItems(session.getState().account?.key);
  }

  function getProcessingItems(): UploadItem[] {
    return getAccountItems().filter(item => item.state === 'processing');
  }

  /** Finishing does not depend on the thumbnail: the row shows an icon without one. */
  async function downloadThumbnail(item: UploadItem): Promise<void> {
    const request = api.getAuthorizedRequest(`/documents/${item.documentId}/thumbnail`);
    await fileStorage.downloadFile({...request, path: getThumbnailPath(item)});
  }

  async function applyResult(localId: string, result: UploadResult): Promise<void> {
    const item = getAccountItems().find(candidate => candidate.localId === localId);
    if (item?.state === 'done' && JSON.stringify(item.result) !== JSON.stringify(result)) {
      await store.saveItemOrContinue(markDone(item, result));
    } else if (item?.state === 'processing') {
      await downloadThumbnail(item).catch(error => logError('Downloading a thumbnail', error));
      if (item.accountKey !== session.getState().account?.key) {
        // Signed out during the download: the result must not be stored or announced.
        return;
      }
      const finishedItem = markDone(item, result);
      const isSaved = await store.saveItemOrContinue(finishedItem);
      onItemFinished(finishedItem);
      // An older record may still say `queued`, and its replay needs the pages.
      if (isSaved) {
        await fileStorage.removePath(item.directory);
      }
    }
  }

  /** Resolves to false while the document is still being processed. */
  async function refreshResult(item: UploadItem): Promise<boolean> {
    const {localId, accountKey, documentId} = item;
    try {
      const path = {id: String(documentId)};
      const result = convertToResult(
        await api.request('get', '/documents/{id}', {accountKey, path}),
      );
      if (result) {
        await store.runLocked(localId, () => applyResult(localId, result));
      }
      return result !== null;
    } catch (error) {
      if (!hasErrorCode(error, 'not_found', 'membership_revoked')) {
        throw error;
      }
      await store.runLocked(localId, () => store.removeItem(item));
      return true;
    }
  }

  async function pollResults(): Promise<void> {
    let pendingCount = 0;
    for (const item of getProcessingItems()) {
      const hasResult = await refreshResult(item).catch(logUnexpectedError);
      if (hasResult) {
        pollIntervalMs = MIN_POLL_INTERVAL_MS;
      } else if (++pendingCount >= MAX_PENDING_RESULTS_PER_POLL) {
        return;
      }
    }
  }

  function schedulePoll(): void {
    if (getProcessingItems().length === 0) {
      pollIntervalMs = MIN_POLL_INTERVAL_MS;
    } else if (pollTimer === undefined && network.isOnline()) {
      pollTimer = setTimeout(async () => {
        pollIntervalMs = Math.min(pollIntervalMs * 1.5, MAX_POLL_INTERVAL_MS);
        await pollResults();
        pollTimer = undefined;
        schedulePoll();
      }, pollIntervalMs);
    }
  }

  /** `items` are finished items of one workspace. */
  async function refreshFinishedItems(workspaceId: string, items: UploadItem[]): Promise<void> {
    const filters = JSON.stringify({ids: items.map(item => item.documentId)});
    const query = {workspaceId, filters, limit: items.length};
    const {items: documents} = await api.request('get', '/documents', {
      accountKey: items[0]?.accountKey,
      query,
    });
    for (const item of items) {
      const document = documents.find(({id}) => id === item.documentId);
      const result = document && convertToResult(document);
      if (!document) {
        await store.runLocked(item.localId, () => store.removeItem(item));
      } else if (result) {
        await store.runLocked(item.localId, () => applyResult(item.localId, result));
      }
    }
  }

  /** Catches up on the documents that were processed, edited or deleted while no events arrived. */
  async function refreshSentItems(): Promise<void> {
    await store.loadItems();
    const finishedItems = getAccountItems()
      .filter(item => item.state === 'done')
      .slice(-MAX_FINISHED_ITEM_COUNT);
    await pollResults();
    for (const workspaceId of new Set(finishedItems.map(item => item.workspaceId))) {
      const items = finishedItems.filter(item => item.workspaceId === workspaceId);
      await refreshFinishedItems(workspaceId, items).catch(logUnexpectedError);
    }
  }

  store.subscribe(schedulePoll);
  session.subscribe(schedulePoll);
  network.subscribe(schedulePoll);
  events.subscribeToReconnect(() => runDetached('Refreshing upload results', refreshSentItems()));
  events.subscribe(({documentId}) => {
    const item =
      documentId && getAccountItems().find(candidate => candidate.documentId === documentId);
    if (item) {
      refreshResult(item).catch(logUnexpectedError);
    }
  });
}
