import type {PlatformAdapters} from '../../platform';
import {logError} from '../../utils/logError';
import type {ItemStore} from './itemStore';
import {type PageSource, removeUnusedFiles, storePages} from './pageFiles';
import {createItem, type UploadItem} from './uploadItem';
import {getItemDirectory} from './uploadPaths';

export type NewDocument = Pick<
  UploadItem,
  'localId' | 'accountKey' | 'workspaceId' | 'source' | 'mode'
> & {
  pages: PageSource[];
};

interface IntakeDependencies {
  platform: Pick<PlatformAdapters, 'fileStorage'>;
  store: ItemStore;
}

/** Stores the pages, then the record. A failure leaves neither. Requires the item's lock. */
export async function insertItem(
  {platform: {fileStorage}, store}: IntakeDependencies,
  {pages: pageSources, ...fields}: NewDocument,
): Promise<UploadItem> {
  const {localId, accountKey, workspaceId, source} = fields;
  const directory = getItemDirectory(accountKey, workspaceId, localId);
  const position = {sequenceNumber: store.takeSequenceNumber(), createdAtMs: Date.now()};
  const destination = {directory, source, revision: 1};
  try {
    // An earlier call with this localId may have failed to clean up.
    await fileStorage.removePath(directory);
    const pages = await storePages(fileStorage, pageSources, destination);
    const item = createItem({...fields, ...position, ...destination, pages});
    await store.saveItem(item);
    return item;
  } catch (error) {
    await fileStorage
      .removePath(directory)
      .catch(cleanupError => logError(`Removing ${directory}`, cleanupError));
    throw error;
  }
}

/** Switches the item to a new revision of its pages with one record write. Requires the lock. */
export async function replaceItemPages(
  {platform: {fileStorage}, store}: IntakeDependencies,
  item: UploadItem,
  pageSources: PageSource[],
): Promise<void> {
  const nextRevision = {...item, revision: item.revision + 1};
  try {
    await store.saveItem({
      ...nextRevision,
      pages: await storePages(fileStorage, pageSources, nextRevision),
    });
  } finally {
    await removeUnusedFiles(fileStorage, store.getItem(item.localId) ?? item).catch(error =>
      logError(`Removing unused pages from ${item.directory}`, error),
    );
  }
}
