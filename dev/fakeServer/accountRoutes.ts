import type {WorkspaceOutcome} from '../../src/services/account/createAccountService';
import {defineRoute, FakeProblem, type RouteContext} from './defineRoute';

function listOutcomes({state, requireUser}: RouteContext): WorkspaceOutcome[] {
  const {id} = requireUser();
  const memberships = state.memberships.filter(({isRevoked}) => !isRevoked);
  return memberships
    .filter(({userId}) => userId === id)
    .map(({workspace: {id: workspaceId, name}}) => {
      const others = memberships.filter(
        ({userId, workspace}) => userId !== id && workspace.id === workspaceId,
      );
      const sharedOutcome = others.some(({workspace}) => workspace.role === 'owner')
        ? 'left'
        : 'blocked';
      return {workspaceId, name, outcome: others.length === 0 ? 'deleted' : sharedOutcome};
    });
}

export const accountRoutes = [
  defineRoute('get', '/me/deletion', request => ({items: listOutcomes(request)})),
  defineRoute('post', '/me/deletion', request => {
    const {state} = request;
    const user = request.requireUser();
    if (listOutcomes(request).some(({outcome}) => outcome === 'blocked')) {
      throw new FakeProblem('last_owner');
    }
    state.users = state.users.filter(({id}) => id !== user.id);
    state.memberships = state.memberships.filter(({userId}) => userId !== user.id);
  }),
];
