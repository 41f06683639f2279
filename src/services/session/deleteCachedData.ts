import type {PlatformAdapters} from '../../platform';

/** Deletes the keys and files under `prefix`, a result of `getCachePrefix`. */
export async function deleteCachedData(
  {keyValueStorage, fileStorage}: Pick<PlatformAdapters, 'keyValueStorage' | 'fileStorage'>,
  prefix: string,
): Promise<void> {
  const keys = await keyValueStorage.getAllKeys();
  await keyValueStorage.removeMany(keys.filter(key => key.startsWith(prefix)));
  await fileStorage.removePath(prefix.replace(/\/$/, ''));
}
