import type {Schemas} from '../../types/api';
import {logError} from '../../utils/logError';
import {ApiError} from '../api/ApiError';
import type {DocumentsApi} from '../api/documentsApi';
import type {CacheContents, ContentChange} from './cacheContents';
import type {CacheContext} from './cacheContext';

export interface SyncedPage extends ContentChange {
  /** True when the server discarded a cursor, as it does after a change of access. */
  isAccessChange: boolean;
}

interface ListSyncDependencies {
  context: CacheContext;
  contents: CacheContents;
  documentsApi: DocumentsApi;
  loadContents(): Promise<void>;
  onPageApplied(page: SyncedPage): void;
  /** `error` is null after a successful sync. */
  onSyncSettled(error: unknown): void;
}

export function hasChanges(page: Schemas['DocumentSync']): boolean {
  return page.isReset || page.hasMore || page.items.length > 0 || page.removedIds.length > 0;
}

/**
 * Returns a function that applies the server's changes and never rejects. Calls during a sync share
 * one further sync, so that every caller sees the changes that precede its call.
 */
export function createListSync(dependencies: ListSyncDependencies): () => Promise<void> {
  const {context, contents, documentsApi, loadContents, onPageApplied, onSyncSettled} =
    dependencies;
  let lastRun = Promise.resolve();
  let queuedRun: Promise<void> | null = null;

  /** Resolves to true when more pages follow. */
  function syncPage(): Promise<boolean> {
    const {metadata} = contents.getList();
    return context.guard.requestAndWrite(
      () =>
        documentsApi.syncDocuments({
          cursor: metadata.cursor,
          limit: context.limits.syncPageSize,
          maxCount: context.limits.maxListCount,
        }),
      async page => {
        if (hasChanges(page) || !metadata.isSynced) {
          const isAccessChange = page.isReset && metadata.cursor !== undefined;
          onPageApplied({...(await contents.applySyncPage(page)), isAccessChange});
        }
        return page.hasMore;
      },
    );
  }

  async function syncMailboxAddresses(): Promise<void> {
    const {chunks, metadata} = contents.getList();
    const hasUnknownMailbox = chunks
      .listDocuments()
      .some(({mailboxId}) => mailboxId !== null && !(mailboxId in metadata.mailboxAddresses));
    if (hasUnknownMailbox) {
      await context.guard.requestAndWrite(documentsApi.listValues, ({mailboxes}) =>
        contents.setMailboxAddresses(
          Object.fromEntries(mailboxes.map(({id, address}) => [id, address])),
        ),
      );
    }
  }

  async function runSync(): Promise<void> {
    queuedRun = null;
    try {
      await loadContents();
      let hasMore = true;
      while (hasMore) {
        hasMore = await syncPage();
      }
      await syncMailboxAddresses();
      onSyncSettled(null);
    } catch (error) {
      if (!(error instanceof ApiError)) {
        logError('Syncing documents', error);
      }
      onSyncSettled(error);
    }
  }

  return () => {
    if (!queuedRun) {
      queuedRun = lastRun.then(runSync);
      lastRun = queuedRun;
    }
    return queuedRun;
  };
}
