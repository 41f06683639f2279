import type {DocumentDetail} from '../../types/documents';
import {logError} from '../../utils/logError';
import {ApiError, hasErrorCode} from '../api/ApiError';
import {type DocumentFile, getImageFiles} from './documentFiles';

interface PrefetcherDependencies {
  /** Resolves to the stored detail if it is current, and fetches it otherwise. */
  loadCurrentDetail(documentId: string): Promise<DocumentDetail>;
  getFileUri(file: DocumentFile): Promise<string>;
}

export interface Prefetcher {
  /** Queues the documents and resumes the queue. Resolves when it is empty or a request failed. */
  prefetchDocuments(documentIds: string[]): Promise<void>;
}

/** Downloads details and their images, one request at a time. */
export function createPrefetcher(dependencies: PrefetcherDependencies): Prefetcher {
  const queuedIds = new Set<string>();
  let activeRun: Promise<void> | null = null;

  async function prefetchDocument(documentId: string): Promise<void> {
    const document = await dependencies.loadCurrentDetail(documentId);
    for (const file of getImageFiles(document)) {
      await dependencies.getFileUri(file);
    }
  }

  async function drainQueue(): Promise<void> {
    // The iterator of a Set also visits the values that are added meanwhile.
    for (const documentId of queuedIds) {
      queuedIds.delete(documentId);
      try {
        await prefetchDocument(documentId);
      } catch (error) {
        if (hasErrorCode(error, 'not_found')) {
          continue;
        }
        if (!(error instanceof ApiError)) {
          logError('Prefetching a document', error);
        }
        queuedIds.add(documentId);
        break;
      }
    }
    activeRun = null;
  }

  return {
    async prefetchDocuments(documentIds) {
      documentIds.forEach(id => queuedIds.add(id));
      if (queuedIds.size > 0) {
        await (activeRun ??= drainQueue());
      }
    },
  };
}
