import {defineRoute} from './defineRoute';

export const workspaceRoutes = [
  defineRoute('get', '/workspaces', ({state, requireUser}) => {
    const {id} = requireUser();
    const memberships = state.memberships.filter(
      ({userId, isRevoked}) => userId === id && !isRevoked,
    );
    return {items: memberships.map(({workspace}) => workspace), invitations: state.invitations};
  }),
];
