import type {DocumentDetail} from '../../types/documents';
import {logError} from '../../utils/logError';
import {ApiError, hasErrorCode} from '../api/ApiError';
import {type DocumentFile, getImageFiles} from './documentFiles';

interface PrefetcherDependencies {
  /** Resolves to the stored detail if it is current, and fetches it otherwise. */
  loadCurrentDetail(documentId: string): Promise<DocumentDetail>;
  getFileUri(file: DocumentFile): Promise<string>;
}

/** `high` is for what the user is about to see. It goes before everything that is queued. */
export type PrefetchPriority = 'high' | 'low';

export interface Prefetcher {
  /** Queues the documents and resumes the queue. Resolves when it is empty or a request failed. */
  prefetchDocuments(documentIds: string[], priority: PrefetchPriority): Promise<void>;
}

/** Downloads details and their images, one request at a time. */
export function createPrefetcher(dependencies: PrefetcherDependencies): Prefetcher {
  let queuedIds: string[] = [];
  let activeRun: Promise<void> | null = null;

  async function prefetchDocument(documentId: string): Promise<void> {
    const document = await dependencies.loadCurrentDetail(documentId);
    for (const file of getImageFiles(document)) {
      await dependencies.getFileUri(file);
    }
  }

  async function drainQueue(): Promise<void> {
    for (let documentId = queuedIds.shift(); documentId; documentId = queuedIds.shift()) {
      try {
        await prefetchDocument(documentId);
      } catch (error) {
        if (hasErrorCode(error, 'not_found')) {
          continue;
        }
        if (!(error instanceof ApiError)) {
          logError('Prefetching a document', error);
        }
        queuedIds.push(documentId);
        break;
      }
    }
    activeRun = null;
  }

  return {
    async prefetchDocuments(documentIds, priority) {
      const orderedIds =
        priority === 'high' ? [...documentIds, ...queuedIds] : [...queuedIds, ...documentIds];
      queuedIds = [...new Set(orderedIds)];
      if (queuedIds.length > 0) {
        await (activeRun ??= drainQueue());
      }
    },
  };
}
