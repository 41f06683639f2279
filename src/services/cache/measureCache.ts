import type {PlatformAdapters} from '../../platform';
import type {FileStorage} from '../../platform/FileStorage';
import {getCachePrefix} from '../storageKeys';

/** Bounds the memory that holds the values of one read. */
const KEY_BATCH_SIZE = 50;

async function measureDirectory(fileStorage: FileStorage, path: string): Promise<number> {
  let sizeBytes = 0;
  for (const entry of await fileStorage.listDirectory(path)) {
    sizeBytes += entry.isDirectory
      ? await measureDirectory(fileStorage, `${path}/${entry.name}`)
      : entry.sizeBytes;
  }
  return sizeBytes;
}

/** Resolves to the size in bytes of an account's disposable data, at one byte per stored character. */
export async function measureCache(
  {fileStorage, keyValueStorage}: Pick<PlatformAdapters, 'fileStorage' | 'keyValueStorage'>,
  accountKey: string,
): Promise<number> {
  const prefix = getCachePrefix(accountKey);
  const keys = (await keyValueStorage.getAllKeys()).filter(key => key.startsWith(prefix));
  let sizeBytes = await measureDirectory(fileStorage, prefix.replace(/\/$/, ''));
  for (let index = 0; index < keys.length; index += KEY_BATCH_SIZE) {
    const values = await keyValueStorage.getMany(keys.slice(index, index + KEY_BATCH_SIZE));
    sizeBytes += Object.values(values).reduce((sum, value) => sum + (value?.length ?? 0), 0);
  }
  return sizeBytes;
}
