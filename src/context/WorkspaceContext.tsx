import {createContext, useContext} from 'react';
import type {Workspace} from '../types/api';

export const WorkspaceContext = createContext<Workspace | null>(null);

/** Returns the active workspace, or null when the account has none. */
export function useOptionalWorkspace(): Workspace | null {
  return useContext(WorkspaceContext);
}

/** Returns the active workspace. Use it only on screens that are mounted while one exists. */
export function useWorkspace(): Workspace {
  const workspace = useOptionalWorkspace();
  if (!workspace) {
    throw new Error('useWorkspace requires an active workspace');
  }
  return workspace;
}
