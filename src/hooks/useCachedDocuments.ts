import {useMemo} from 'react';
import {useServices} from '../context/ServicesContext';
import {applyPendingChanges} from '../services/cache/pendingChanges';
import type {WorkspaceCacheState} from '../services/cache/workspaceCacheTypes';
import {useStore} from './useStore';
import {useWorkspaceCache} from './useWorkspaceCache';

/** Returns the active workspace's cached list, with this device's unsent edits applied. */
export function useCachedDocuments(): WorkspaceCacheState {
  const state = useStore(useWorkspaceCache());
  const pendingChanges = useStore(useServices().documentCache.pendingChanges);
  const documents = useMemo(
    () => applyPendingChanges(state.documents, pendingChanges),
    [state.documents, pendingChanges],
  );
  return {...state, documents};
}
