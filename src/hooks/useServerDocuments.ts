import {keepPreviousData, useInfiniteQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useServices} from '../context/ServicesContext';
import {useWorkspace} from '../context/WorkspaceContext';
import type {ServerDocumentQuery} from '../services/api/documentsApi';
import {applyPendingChanges} from '../services/cache/pendingChanges';
import {getListQueryKey} from '../services/cache/serverQueries';
import type {ListedDocument} from '../types/documents';
import {useStore} from './useStore';
import {useWorkspaceCache} from './useWorkspaceCache';

export interface DocumentListResult {
  documents: ListedDocument[];
  /** True until the first rows, an empty result or a failure are known. */
  isLoading: boolean;
  /** The failure of the first page, or of a further page when `documents` has rows. */
  error: unknown;
  hasMore: boolean;
  loadMore(): void;
  /** Never rejects. */
  refreshList(): Promise<unknown>;
}

export interface ServerDocumentList extends DocumentListResult {
  /** True while `documents` still answers the previous query. */
  isPlaceholder: boolean;
}

/** Pages through `GET /documents` by cursor. */
export function useServerDocuments(
  query: ServerDocumentQuery,
  isEnabled = true,
): ServerDocumentList {
  const {documentsApi} = useWorkspaceCache();
  const pendingChanges = useStore(useServices().documentCache.pendingChanges);
  const {data, error, isFetching, isPlaceholderData, hasNextPage, fetchNextPage, refetch} =
    useInfiniteQuery({
      queryKey: [...getListQueryKey(useWorkspace().id), query],
      queryFn: ({pageParam}) => documentsApi.listDocuments(query, pageParam),
      initialPageParam: undefined as string | undefined,
      getNextPageParam: page => page.nextCursor,
      // `keepPreviousData` would also keep the rows of a query that a change of access has reset.
      placeholderData: (previousData, previousQuery) =>
        previousQuery?.state.data && keepPreviousData(previousData),
      enabled: isEnabled,
      gcTime: 0,
    });
  const documents = useMemo(() => {
    // A document that is edited between two pages can appear in both.
    const rowsById = new Map(data?.pages.flatMap(page => page.items).map(row => [row.id, row]));
    return applyPendingChanges([...rowsById.values()], pendingChanges);
  }, [data, pendingChanges]);
  return {
    documents,
    isLoading: !data && (isFetching || !error),
    error: isFetching ? null : error,
    hasMore: hasNextPage,
    isPlaceholder: isPlaceholderData,
    loadMore() {
      if (hasNextPage) {
        fetchNextPage({cancelRefetch: false});
      }
    },
    refreshList: refetch,
  };
}
