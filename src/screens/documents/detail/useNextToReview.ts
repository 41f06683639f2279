import {useEffect, useMemo} from 'react';
import {DEFAULT_DOCUMENT_SORT, sortDocuments} from '../../../../server/src/domain/documentQuery';
import {useServices} from '../../../context/ServicesContext';
import {useStore} from '../../../hooks/useStore';
import {useWorkspaceCache} from '../../../hooks/useWorkspaceCache';
import {applyPendingChanges} from '../../../services/cache/pendingChanges';

const PREFETCH_COUNT = 2;

export interface NextToReview {
  remainingCount: number;
  /** Offline, it skips documents that are not on the device. Null when none is left. */
  findNextId(): Promise<string | null>;
}

/** Walks the documents that need review in the list's default order, wrapping round at its end. */
export function useNextToReview(documentId: string): NextToReview {
  const {documentCache, platform} = useServices();
  const cache = useWorkspaceCache();
  const {documents} = useStore(cache);
  const pendingChanges = useStore(documentCache.pendingChanges);

  const followingIds = useMemo(() => {
    const candidates = applyPendingChanges(documents, pendingChanges).filter(
      ({id, status}) => status === 'needs_review' || id === documentId,
    );
    const ids = sortDocuments(candidates, DEFAULT_DOCUMENT_SORT).map(({id}) => id);
    const index = ids.indexOf(documentId);
    return [...ids.slice(index + 1), ...ids.slice(0, Math.max(0, index))];
  }, [documents, pendingChanges, documentId]);

  useEffect(() => {
    cache.prefetchDocuments(followingIds.slice(0, PREFETCH_COUNT));
  }, [cache, followingIds]);

  return {
    remainingCount: followingIds.length,
    async findNextId() {
      for (const id of followingIds) {
        if (platform.network.isOnline() || (await cache.readDetail(id))) {
          return id;
        }
      }
      return null;
    },
  };
}
