import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {useEffect, useMemo} from 'react';
import {
  countDocuments,
  createDocumentMatcher,
  type DocumentCounts,
  type DocumentQuery,
  sortDocuments,
} from '../../server/src/domain/documentQuery';
import {useWorkspace} from '../context/WorkspaceContext';
import {getDocumentsQueryKey} from '../services/api/documentsApi';
import {useCachedDocuments} from './useCachedDocuments';
import {useDebouncedValue} from './useDebouncedValue';
import {useIsOnline} from './useIsOnline';
import {type DocumentListResult, useServerDocuments} from './useServerDocuments';
import {useWorkspaceCache} from './useWorkspaceCache';

const LOCAL_SEARCH_DELAY_MS = 80;
const SERVER_SEARCH_DELAY_MS = 250;
const SYNC_RETRY_DELAY_MS = 30_000;

export interface DocumentList extends DocumentListResult {
  /** The counts within the query. Undefined while they are unknown. */
  counts: DocumentCounts | undefined;
  /** True when the rows come from a cache that lacks some of the workspace's documents. */
  isPartial: boolean;
  /** True while the rows still answer an earlier search. */
  isOutdated: boolean;
  /** The failure of the latest sync while the rows come from the cache, or null. */
  syncError: unknown;
}

/**
 * Answers `query` from the cache when it is complete. Otherwise it pages through the server's
 * list, and falls back to the incomplete cache when the server cannot be reached.
 */
export function useDocumentList({q, filters, sort}: DocumentQuery): DocumentList {
  const cache = useWorkspaceCache();
  const cached = useCachedDocuments();
  const isOnline = useIsOnline();
  const isServerNeeded = cached.isLoaded && !cached.isComplete;
  const serverSearch = {q: useDebouncedValue(q, SERVER_SEARCH_DELAY_MS), filters};
  const serverList = useServerDocuments({...serverSearch, sort}, isServerNeeded);
  const {data: serverCounts} = useQuery({
    queryKey: [...getDocumentsQueryKey(useWorkspace().id), 'counts', serverSearch],
    queryFn: () => cache.documentsApi.countDocuments(serverSearch),
    placeholderData: keepPreviousData,
    enabled: isServerNeeded,
    gcTime: 0,
  });
  const hasServerFailed = Boolean(serverList.error) && serverList.documents.length === 0;
  const isPartial = isServerNeeded && cached.documents.length > 0 && (!isOnline || hasServerFailed);
  const isLocal = cached.isComplete || isPartial;

  const sortedDocuments = useMemo(
    () => (isLocal ? sortDocuments(cached.documents, sort) : []),
    [isLocal, cached.documents, sort],
  );
  // Not `useDeferredValue`: FlashList changes its layouts while it renders, so a render that is
  // interrupted leaves them out of step with the mounted rows.
  const localSearch = useDebouncedValue(q, LOCAL_SEARCH_DELAY_MS);
  const matches = useMemo(() => {
    const documents = sortedDocuments.filter(createDocumentMatcher({q: localSearch, filters}));
    return {documents, counts: countDocuments(documents)};
  }, [sortedDocuments, localSearch, filters]);

  useEffect(() => {
    cache.syncDocuments();
  }, [cache, isOnline]);

  useEffect(() => {
    if (!cached.syncError || !isOnline) {
      return undefined;
    }
    const timer = setTimeout(cache.syncDocuments, SYNC_RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [cache, cached.syncError, isOnline]);

  function refreshList(): Promise<unknown> {
    const sync = cache.syncDocuments();
    return isServerNeeded ? serverList.refreshList() : sync;
  }

  if (!isLocal) {
    const isOutdated = serverSearch.q !== q || serverList.isPlaceholder;
    return {
      ...serverList,
      counts: serverCounts,
      isPartial,
      isOutdated,
      syncError: null,
      refreshList,
    };
  }
  return {
    ...matches,
    isPartial,
    syncError: cached.syncError,
    isOutdated: localSearch !== q,
    isLoading: false,
    error: null,
    hasMore: false,
    loadMore: () => undefined,
    refreshList,
  };
}
