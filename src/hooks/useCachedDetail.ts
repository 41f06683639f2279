import {useEffect, useState, useSyncExternalStore} from 'react';
import {useServices} from '../context/ServicesContext';
import {hasErrorCode} from '../services/api/ApiError';
import type {DocumentDetail} from '../types/documents';
import {useIsOnline} from './useIsOnline';
import {useWorkspaceCache} from './useWorkspaceCache';

interface DetailState {
  documentId: string;
  /** The server's version, without unsent edits. Null while loading and after a removal. */
  document: DocumentDetail | null;
  /** True when the document was deleted or is no longer visible. */
  isRemoved: boolean;
  /** The failure of the latest fetch, or null. A stored `document` stays available beside it. */
  error: unknown;
}

export interface CachedDetail extends DetailState {
  reload(): void;
}

function createInitialState(documentId: string): DetailState {
  return {documentId, document: null, isRemoved: false, error: null};
}

/** Returns the stored detail at once, keeps it current, and caches the document's pages. */
export function useCachedDetail(documentId: string): CachedDetail {
  const {documentCache} = useServices();
  const cache = useWorkspaceCache();
  const isOnline = useIsOnline();
  const [attemptCount, setAttemptCount] = useState(0);
  const [state, setState] = useState(() => createInitialState(documentId));
  const version = useSyncExternalStore(
    cache.subscribe,
    () => `${cache.getState().accessChangeCount}:${cache.getListEntry(documentId)?.updatedAt}`,
  );

  useEffect(() => {
    let isCurrent = true;

    function updateState(changes: Partial<DetailState>): void {
      if (isCurrent) {
        setState(previous => ({
          ...(previous.documentId === documentId ? previous : createInitialState(documentId)),
          ...changes,
        }));
      }
    }

    async function loadDetail(): Promise<void> {
      const storedDocument = await cache.readDetail(documentId);
      if (storedDocument) {
        updateState({document: storedDocument, isRemoved: false});
      }
      updateState({document: await cache.fetchDetail(documentId), isRemoved: false, error: null});
      cache.prefetchDocuments([documentId]);
    }

    const removedState = {document: null, isRemoved: true, error: null};
    loadDetail().catch(error =>
      updateState(hasErrorCode(error, 'not_found') ? removedState : {error}),
    );
    const unsubscribe = documentCache.subscribeToRemovals(
      ({documentIds}) => documentIds.includes(documentId) && updateState(removedState),
    );
    return () => {
      isCurrent = false;
      unsubscribe();
    };
  }, [cache, documentCache, documentId, version, isOnline, attemptCount]);

  return {
    ...(state.documentId === documentId ? state : createInitialState(documentId)),
    reload() {
      setState(previous => ({...previous, error: null}));
      setAttemptCount(count => count + 1);
    },
  };
}
