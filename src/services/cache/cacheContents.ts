import type {Schemas} from '../../types/api';
import type {DocumentDetail, SyncedDocument} from '../../types/documents';
import type {CacheContext} from './cacheContext';
import {createDetailStorage, type DetailStorage} from './detailStorage';
import {getAllFiles} from './documentFiles';
import {createFileCache, type FileCache} from './fileCache';
import {createEmptyList, createListStorage, type StoredList} from './listStorage';
import {convertToListEntry} from './listEntry';

export interface ContentChange {
  /** Documents that were deleted or are no longer visible. */
  removedIds: string[];
  /** Documents whose stored detail is out of date or was dropped by a reset. */
  staleDetailIds: string[];
}

/** The list, details and files of a workspace. Call every writing method inside the storage queue. */
export interface CacheContents {
  details: DetailStorage;
  files: FileCache;
  getList(): StoredList;
  loadContents(): Promise<void>;
  applySyncPage(page: Schemas['DocumentSync']): Promise<ContentChange>;
  /** Stores `document` and its list entry, unless the list has a later version. */
  putDetail(document: DocumentDetail): Promise<void>;
  removeDocuments(documentIds: string[]): Promise<void>;
  setMailboxAddresses(mailboxAddresses: Record<string, string>): Promise<void>;
}

export function createCacheContents(context: CacheContext): CacheContents {
  const {platform, prefix, guard, limits} = context;
  const listStorage = createListStorage(platform.keyValueStorage, prefix);
  const details = createDetailStorage(context);
  const files = createFileCache(context);
  let list = createEmptyList();
  /** The documents that were listed before the current reset. */
  let idsBeforeReset: string[] = [];
  let isFirstSync = false;

  function isOutdated({id, updatedAt}: SyncedDocument): boolean {
    return updatedAt < (list.chunks.getDocument(id)?.updatedAt ?? '');
  }

  function exceedsLimits(): boolean {
    return (
      list.chunks.getDocumentCount() > limits.maxListCount ||
      list.chunks.getTotalLength() > limits.maxListLength
    );
  }

  /** Evicts the least recently changed entries, except those with a stored detail. */
  function enforceListLimits(): void {
    if (!exceedsLimits()) {
      return;
    }
    list.metadata.isTruncated = true;
    const candidates = list.chunks
      .listDocuments()
      .filter(({id}) => !details.hasDetail(id))
      .sort((left, right) => (left.updatedAt < right.updatedAt ? -1 : 1));
    for (const {id} of candidates) {
      if (!exceedsLimits()) {
        return;
      }
      list.chunks.deleteDocument(id);
    }
  }

  /** Runs before the list is written, so that a purge that is interrupted is repeated. */
  async function purgeDocuments(documentIds: string[]): Promise<void> {
    if (documentIds.length > 0) {
      const removedIds = new Set(documentIds);
      guard.recordPurge();
      documentIds.forEach(list.chunks.deleteDocument);
      await details.removeDetails(documentIds);
      await files.removeFiles(documentId => removedIds.has(documentId));
      await platform.fileStorage.removePath(getExportDirectory(prefix));
    }
  }

  /** Details are dropped too, because their notices and links can name documents now hidden. */
  async function resetList(): Promise<void> {
    guard.recordPurge();
    await details.removeDetails(details.listDocumentIds());
    await platform.fileStorage.removePath(getExportDirectory(prefix));
    const listedIds = list.chunks.listDocuments().map(({id}) => id);
    listedIds.forEach(list.chunks.deleteDocument);
    idsBeforeReset = [...idsBeforeReset, ...listedIds];
    isFirstSync = list.metadata.cursor === undefined;
    list.metadata = createEmptyList().metadata;
  }

  function takeUnlistedIds(): string[] {
    const knownIds = new Set([...idsBeforeReset, ...files.listDocumentIds()]);
    idsBeforeReset = [];
    return [...knownIds].filter(id => !list.chunks.getDocument(id));
  }

  async function applySyncPage(page: Schemas['DocumentSync']): Promise<ContentChange> {
    const droppedDetailIds = page.isReset ? details.listDocumentIds() : [];
    if (page.isReset) {
      await resetList();
      list.metadata.isTruncated = page.isTruncated;
    }
    await purgeDocuments(page.removedIds);
    const items = page.items.filter(item => !isOutdated(item));
    const changedDetailIds = items
      .filter(({id}) => details.hasDetail(id))
      .filter(({id, updatedAt}) => updatedAt !== list.chunks.getDocument(id)?.updatedAt)
      .map(({id}) => id);
    items.forEach(item => list.chunks.putDocument(item));
    const isResetEnd = !page.hasMore && !list.metadata.isSynced;
    const unlistedIds = isResetEnd ? takeUnlistedIds() : [];
    await purgeDocuments(unlistedIds);
    enforceListLimits();
    list.metadata.cursor = page.cursor;
    list.metadata.isSynced ||= isResetEnd;
    await listStorage.writeList(list, page.isReset || page.removedIds.length > 0);
    // An unlisted document may be older than a truncated list, or newer than a first sync's page.
    const hiddenIds = list.metadata.isTruncated || isFirstSync ? [] : unlistedIds;
    return {
      removedIds: [...page.removedIds, ...hiddenIds],
      staleDetailIds: [...droppedDetailIds, ...changedDetailIds],
    };
  }

  return {
    details,
    files,
    applySyncPage,
    getList: () => list,
    async loadContents() {
      [list] = await Promise.all([listStorage.readList(), details.loadIndex(), files.loadIndex()]);
    },
    async putDetail(document) {
      if (isOutdated(document)) {
        return;
      }
      if (document.updatedAt !== list.chunks.getDocument(document.id)?.updatedAt) {
        list.chunks.putDocument(convertToListEntry(document));
        await listStorage.writeList(list, false);
      }
      await details.writeDetail(document);
      const currentNames = new Set(getAllFiles(document).map(({name}) => name));
      await files.removeFiles((id, name) => id === document.id && !currentNames.has(name));
    },
    async removeDocuments(documentIds) {
      await purgeDocuments(documentIds);
      await listStorage.writeList(list, true);
    },
    async setMailboxAddresses(mailboxAddresses) {
      list.metadata.mailboxAddresses = mailboxAddresses;
      await listStorage.writeList(list, false);
    },
  };
}

/** Holds the latest export. Every purge deletes it, because it may contain a removed document. */
export function getExportDirectory(prefix: string): string {
  return `${prefix}export`;
}
