import type {InfiniteData, QueryClient} from '@tanstack/react-query';
import type {Schemas} from '../../types/api';
import {getDocumentsQueryKey} from '../api/documentsApi';

export type DocumentPages = InfiniteData<Schemas['DocumentList']>;

export function getListQueryKey(workspaceId: string): string[] {
  return [...getDocumentsQueryKey(workspaceId), 'list'];
}

/** Removes the documents from the pages that were loaded from the server. */
export function removeFromServerPages(
  queryClient: QueryClient,
  workspaceId: string,
  documentIds: string[],
): void {
  const removedIds = new Set(documentIds);
  queryClient.setQueriesData<DocumentPages>(
    {queryKey: getListQueryKey(workspaceId)},
    data =>
      data && {
        ...data,
        pages: data.pages.map(page => ({
          ...page,
          items: page.items.filter(({id}) => !removedIds.has(id)),
        })),
      },
  );
}
