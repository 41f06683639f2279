import {useSyncExternalStore} from 'react';
import {useAccount} from '../context/AccountContext';
import {useServices} from '../context/ServicesContext';
import {useWorkspace} from '../context/WorkspaceContext';
import type {WorkspaceCache} from '../services/cache/workspaceCacheTypes';

/** Returns the document cache of the active workspace. */
export function useWorkspaceCache(): WorkspaceCache {
  const {documentCache} = useServices();
  const scope = {accountKey: useAccount().key, workspaceId: useWorkspace().id};
  return useSyncExternalStore(documentCache.subscribe, () =>
    documentCache.getWorkspaceCache(scope),
  );
}
