import {StorageFullError} from '../../platform/FileStorage';
import {ApiError} from '../api/ApiError';
import {CACHE_ROOT_PREFIX} from '../storageKeys';
import type {CacheContext} from './cacheContext';

/** Holds downloads until they are moved into a cache. It is emptied at launch. */
export const STAGING_DIRECTORY = `${CACHE_ROOT_PREFIX}staging`;

const ERROR_CODES_BY_STATUS: Partial<Record<number, string>> = {
  401: 'unauthenticated',
  403: 'forbidden',
  404: 'not_found',
};

let downloadCount = 0;

/**
 * Downloads `urlPath` and runs `storeFile` in the storage queue. The platform cannot cancel a
 * download, so it goes to a staging path, from which it is deleted unless `storeFile` moves it.
 */
export async function downloadAndStore(
  {api, guard, platform}: Pick<CacheContext, 'api' | 'guard' | 'platform'>,
  urlPath: string,
  storeFile: (stagingPath: string) => Promise<void>,
): Promise<void> {
  const {fileStorage, network} = platform;
  const path = `${STAGING_DIRECTORY}/${++downloadCount}`;

  async function downloadFile(): Promise<void> {
    if (!network.isOnline()) {
      throw new ApiError('network_error');
    }
    const status = await fileStorage
      .downloadFile({...api.getAuthorizedRequest(urlPath), path})
      .catch(error => {
        throw error instanceof StorageFullError ? error : new ApiError('network_error');
      });
    if (status !== 200) {
      throw new ApiError(ERROR_CODES_BY_STATUS[status] ?? 'unexpected_response', {status});
    }
  }

  try {
    await guard.requestAndWrite(downloadFile, () => storeFile(path));
  } catch (error) {
    await fileStorage.removePath(path);
    throw error;
  }
}
