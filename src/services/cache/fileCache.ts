import {ApiError} from '../api/ApiError';
import type {CacheContext} from './cacheContext';
import {type DocumentFile, getFileDocumentId} from './documentFiles';
import {downloadAndStore} from './downloads';

const MAX_CONCURRENT_DOWNLOADS = 4;

/** Stores images, originals and attachments, and evicts the least recently used. */
export interface FileCache {
  loadIndex(): Promise<void>;
  listDocumentIds(): string[];
  /** Downloads `file` unless it is stored. `signal` cancels a download that has not started. */
  getFileUri(file: DocumentFile, signal?: AbortSignal): Promise<string>;
  /** Call it inside the storage queue. */
  removeFiles(isRemoved: (documentId: string, name: string) => boolean): Promise<void>;
}

export function createFileCache(context: CacheContext): FileCache {
  const {fileStorage} = context.platform;
  const directory = `${context.prefix}files`;
  /** The least recently used file is first. */
  const sizesByName = new Map<string, number>();
  const downloadsByName = new Map<string, Promise<void>>();
  const slotWaiters: Array<() => void> = [];

  function getSizeBytes(): number {
    return [...sizesByName.values()].reduce((sum, sizeBytes) => sum + sizeBytes, 0);
  }

  async function removeFile(name: string): Promise<void> {
    await fileStorage.removePath(`${directory}/${name}`);
    sizesByName.delete(name);
  }

  async function storeFile(name: string, stagingPath: string): Promise<void> {
    const sizeBytes = (await fileStorage.getSizeBytes(stagingPath)) ?? 0;
    let excessBytes = getSizeBytes() + sizeBytes - context.limits.maxFileBytes;
    for (const [evictedName, evictedBytes] of sizesByName) {
      if (excessBytes <= 0) {
        break;
      }
      await removeFile(evictedName);
      excessBytes -= evictedBytes;
    }
    await fileStorage.moveFile(stagingPath, `${directory}/${name}`);
    sizesByName.set(name, sizeBytes);
  }

  function startDownload({name, urlPath}: DocumentFile): Promise<void> {
    const download = downloadAndStore(context, urlPath, path => storeFile(name, path)).finally(
      () => {
        downloadsByName.delete(name);
        // The latest request resumes first: after a fast scroll, it is the one on screen.
        slotWaiters
          .splice(0)
          .reverse()
          .forEach(resume => resume());
      },
    );
    downloadsByName.set(name, download);
    return download;
  }

  async function requireStoredFile(file: DocumentFile, signal?: AbortSignal): Promise<void> {
    for (let isResumed = false; !sizesByName.has(file.name); isResumed = true) {
      if (signal?.aborted) {
        throw new ApiError('cancelled');
      }
      const download = downloadsByName.get(file.name);
      if (download || downloadsByName.size < MAX_CONCURRENT_DOWNLOADS) {
        return download ?? startDownload(file);
      }
      await new Promise<void>(resolve =>
        isResumed ? slotWaiters.unshift(resolve) : slotWaiters.push(resolve),
      );
    }
  }

  return {
    listDocumentIds: () => [...sizesByName.keys()].map(getFileDocumentId),
    async loadIndex() {
      (await fileStorage.listDirectory(directory))
        .sort((left, right) => left.modifiedAtMs - right.modifiedAtMs)
        .forEach(({name, sizeBytes}) => sizesByName.set(name, sizeBytes));
    },
    async getFileUri(file, signal) {
      await requireStoredFile(file, signal);
      const sizeBytes = sizesByName.get(file.name);
      if (sizeBytes !== undefined) {
        sizesByName.delete(file.name);
        sizesByName.set(file.name, sizeBytes);
      }
      return fileStorage.getUri(`${directory}/${file.name}`);
    },
    async removeFiles(isRemoved) {
      const names = [...sizesByName.keys()].filter(name =>
        isRemoved(getFileDocumentId(name), name),
      );
      await Promise.all(names.map(removeFile));
    },
  };
}
