import type {Workspace} from '../../types/api';
import type {AuthApi} from '../api/authApi';
import type {Account, SessionState} from './types';

export interface WorkspaceList {
  /** Reloads the workspaces and emits `workspaceRemoved` for each one that is gone. */
  refreshWorkspaces(): Promise<void>;
  /** Drops a workspace for which the server has answered `membership_revoked`. */
  removeWorkspace(workspaceId: string): Promise<void>;
  setActiveWorkspace(workspaceId: string): Promise<void>;
}

interface WorkspaceListDependencies {
  authApi: AuthApi;
  getState(): SessionState;
  updateState(changes: Partial<SessionState>): void;
  persistState(): Promise<void>;
  onWorkspaceRemoved(account: Account, workspace: Workspace): Promise<void>;
}

function areEqual(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

/** Maintains the workspace fields of the session's state. */
export function createWorkspaceList(dependencies: WorkspaceListDependencies): WorkspaceList {
  const {authApi, getState, updateState, persistState, onWorkspaceRemoved} = dependencies;
  let startedRefreshCount = 0;
  /** The response of a refresh with a lower number is out of date. */
  let minimumRefreshNumber = 0;

  async function applyWorkspaces(workspaces: Workspace[]): Promise<void> {
    const {
      account,
      workspaces: previousWorkspaces,
      activeWorkspaceId,
      invitations,
      needsWorkspaceChoice,
    } = getState();
    if (!account || areEqual(workspaces, previousWorkspaces)) {
      return;
    }
    const activeWorkspace = workspaces.find(({id}) => id === activeWorkspaceId) ?? workspaces[0];
    const hasChoice = workspaces.length > 0 && workspaces.length + invitations.length > 1;
    updateState({
      workspaces,
      activeWorkspaceId: activeWorkspace?.id ?? null,
      needsWorkspaceChoice: (!previousWorkspaces || needsWorkspaceChoice) && hasChoice,
    });
    const removedWorkspaces = (previousWorkspaces ?? []).filter(
      previous => !workspaces.some(({id}) => id === previous.id),
    );
    await Promise.all(removedWorkspaces.map(workspace => onWorkspaceRemoved(account, workspace)));
    // Persisted last, so that a removal that is interrupted is detected again after a restart.
    await persistState();
  }

  return {
    async refreshWorkspaces() {
      const refreshNumber = ++startedRefreshCount;
      const {items, invitations} = await authApi.listWorkspaces();
      if (refreshNumber < minimumRefreshNumber) {
        return;
      }
      minimumRefreshNumber = refreshNumber;
      if (!areEqual(invitations, getState().invitations)) {
        updateState({invitations});
      }
      await applyWorkspaces(items);
    },
    async removeWorkspace(workspaceId) {
      const {workspaces} = getState();
      if (workspaces?.some(({id}) => id === workspaceId)) {
        minimumRefreshNumber = startedRefreshCount + 1;
        await applyWorkspaces(workspaces.filter(({id}) => id !== workspaceId));
      }
    },
    async setActiveWorkspace(workspaceId) {
      if (getState().workspaces?.some(({id}) => id === workspaceId)) {
        updateState({activeWorkspaceId: workspaceId, needsWorkspaceChoice: false});
        await persistState();
      }
    },
  };
}
