import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {normalizeGrant} from '../../../../server/src/domain/policy';
import {useWorkspace} from '../../../context/WorkspaceContext';
import {useWorkspaceCache} from '../../../hooks/useWorkspaceCache';
import {getDocumentsQueryKey, type PreviewScope} from '../../../services/api/documentsApi';
import type {AccessGrant} from '../../../services/team/createTeamService';

/** `userId` is null for a person who has never been a member. */
export function createPreviewScope(grant: AccessGrant, userId: string | null): PreviewScope {
  const {visibility, visibleMailboxIds, visibleTags} = normalizeGrant(grant);
  return {userId, visibility, visibleMailboxIds, visibleTags};
}

/** Counts the documents that `previewScope` includes, and all documents, on the server. */
export function useScopeCount(
  previewScope: PreviewScope,
): UseQueryResult<{visibleCount: number; totalCount: number}> {
  const {documentsApi} = useWorkspaceCache();
  return useQuery({
    queryKey: [...getDocumentsQueryKey(useWorkspace().id), 'scopeCount', previewScope],
    async queryFn() {
      const [visibleCounts, totalCounts] = await Promise.all([
        documentsApi.countDocuments({previewScope}),
        documentsApi.countDocuments({}),
      ]);
      return {visibleCount: visibleCounts.all, totalCount: totalCounts.all};
    },
  });
}
