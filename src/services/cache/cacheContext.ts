import type {PlatformAdapters} from '../../platform';
import type {RunSerially} from '../../utils/createSerialQueue';
import {ApiError} from '../api/ApiError';
import type {ApiClient} from '../api/createApiClient';
import type {CacheLimits} from './cacheLimits';

/** Orders the writes of a workspace's cache against its purges. */
export interface WriteGuard {
  /** Runs `operation` in the storage queue. Rejects with `cancelled` once the guard is closed. */
  runWrite: RunSerially;
  /**
   * Runs `request`, then `write` in the storage queue. A purge between the two repeats `request`,
   * because its response may hold what the purge removed.
   */
  requestAndWrite<Response, Result>(
    request: () => Promise<Response>,
    write: (response: Response) => Promise<Result>,
  ): Promise<Result>;
  /** Invalidates the requests in flight. Call it inside the write that removes data. */
  recordPurge(): void;
  close(): void;
  isClosed(): boolean;
}

export interface CacheContext {
  platform: Pick<PlatformAdapters, 'fileStorage' | 'keyValueStorage' | 'network'>;
  api: ApiClient;
  guard: WriteGuard;
  limits: CacheLimits;
  /** Prefixes the workspace's keys and paths. */
  prefix: string;
}

export function createWriteGuard(runSerially: RunSerially): WriteGuard {
  let isClosed = false;
  let purgeCount = 0;

  function requireOpen(): void {
    if (isClosed) {
      throw new ApiError('cancelled');
    }
  }

  const runWrite: RunSerially = operation =>
    runSerially(async () => {
      requireOpen();
      return operation();
    });

  return {
    runWrite,
    async requestAndWrite(request, write) {
      for (;;) {
        requireOpen();
        const initialPurgeCount = purgeCount;
        const response = await request();
        const outcome = await runWrite(async () =>
          purgeCount === initialPurgeCount ? {result: await write(response)} : null,
        );
        if (outcome) {
          return outcome.result;
        }
      }
    },
    recordPurge() {
      purgeCount += 1;
    },
    close() {
      isClosed = true;
    },
    isClosed: () => isClosed,
  };
}
