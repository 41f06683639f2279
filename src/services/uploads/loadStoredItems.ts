import type {PlatformAdapters} from '../../platform';
import type {FileStorage} from '../../platform/FileStorage';
import type {KeyValueStorage} from '../../platform/KeyValueStorage';
import {logError} from '../../utils/logError';
import {describeStoredPage} from './pageFiles';
import {createItem, parseItem, type UploadItem} from './uploadItem';
import {
  getItemDirectory,
  parsePageFileName,
  RECORD_KEY_PREFIX,
  UPLOADS_DIRECTORY,
} from './uploadPaths';

type ItemLocation = Pick<UploadItem, 'accountKey' | 'workspaceId' | 'localId' | 'directory'>;

async function readRecords(keyValueStorage: KeyValueStorage): Promise<Array<string | null>> {
  const keys = (await keyValueStorage.getAllKeys()).filter(key =>
    key.startsWith(RECORD_KEY_PREFIX),
  );
  try {
    return Object.values(await keyValueStorage.getMany(keys));
  } catch (error) {
    // One unreadable row fails the whole batch.
    logError('Reading the upload records together', error);
    return Promise.all(keys.map(key => keyValueStorage.getItem(key).catch(() => null)));
  }
}

async function listItemLocations(fileStorage: FileStorage): Promise<ItemLocation[]> {
  async function listSubdirectories(...segments: string[]): Promise<string[]> {
    const entries = await fileStorage.listDirectory([UPLOADS_DIRECTORY, ...segments].join('/'));
    return entries.filter(entry => entry.isDirectory).map(entry => entry.name);
  }

  const locations: ItemLocation[] = [];
  for (const accountKey of await listSubdirectories()) {
    for (const workspaceId of await listSubdirectories(accountKey)) {
      for (const localId of await listSubdirectories(accountKey, workspaceId)) {
        const directory = getItemDirectory(accountKey, workspaceId, localId);
        locations.push({accountKey, workspaceId, localId, directory});
      }
    }
  }
  return locations;
}

/**
 * Rebuilds an item from the latest revision whose pages are all present. Resolves to null if there
 * is none, which means that the app was killed before it confirmed the item.
 */
async function recoverItem(
  fileStorage: FileStorage,
  location: ItemLocation,
): Promise<UploadItem | null> {
  const files = (await fileStorage.listDirectory(location.directory)).flatMap(entry => {
    const pageFileName = parsePageFileName(entry.name);
    return pageFileName ? [{...entry, ...pageFileName}] : [];
  });
  const filterByRevision = (revision: number): typeof files =>
    files.filter(file => file.revision === revision);
  const [latestFile] = files
    .filter(file => filterByRevision(file.revision).length === file.pageCount)
    .sort((first, second) => second.revision - first.revision);
  if (!latestFile) {
    return null;
  }
  const {source, revision, pageCount, modifiedAtMs} = latestFile;
  const pages = await Promise.all(
    filterByRevision(revision)
      .sort((first, second) => first.pageNumber - second.pageNumber)
      .map(file => describeStoredPage(fileStorage, `${location.directory}/${file.name}`)),
  );
  const mode = pageCount > 1 ? 'multipage' : 'single';
  // Recovered items are sent first, since their position is unknown.
  return createItem({
    ...location,
    source,
    mode,
    revision,
    pages,
    sequenceNumber: 0,
    createdAtMs: modifiedAtMs,
  });
}

/**
 * Reads every record, recovers the items whose record is missing or unreadable from their files, and
 * deletes the files that an interrupted operation left behind.
 */
export async function loadStoredItems({
  fileStorage,
  keyValueStorage,
}: Pick<PlatformAdapters, 'fileStorage' | 'keyValueStorage'>): Promise<UploadItem[]> {
  const [records, locations] = await Promise.all([
    readRecords(keyValueStorage),
    listItemLocations(fileStorage),
  ]);
  const items = new Map(
    records.flatMap(record => parseItem(record) ?? []).map(item => [item.localId, item]),
  );
  for (const location of locations) {
    try {
      const item = items.get(location.localId) ?? (await recoverItem(fileStorage, location));
      if (item && item.state !== 'done') {
        items.set(item.localId, item);
      } else {
        await fileStorage.removePath(location.directory);
      }
    } catch (error) {
      // The files stay for the next start.
      logError(`Recovering upload ${location.localId}`, error);
    }
  }
  return [...items.values()];
}
