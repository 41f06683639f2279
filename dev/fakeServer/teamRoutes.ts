import {
  applyGrantChanges,
  canManageRole,
  getPermissions,
  INVITATION_VALIDITY_DAYS,
  MINIMAL_GRANT,
  normalizeGrant,
} from '../../server/src/domain/policy';
import type {AccessGrant, Membership} from '../../src/services/team/createTeamService';
import type {PendingInvitation} from '../../src/types/api';
import {defineRoute, FakeProblem, type RouteContext} from './defineRoute';
import {addWorkspace, type FakeMembership} from './state';

function createMembership(
  values: Pick<Membership, 'workspaceId' | 'email'> & Partial<Membership>,
): Membership {
  return {
    ...MINIMAL_GRANT,
    id: crypto.randomUUID(),
    userId: null,
    displayName: null,
    invitedEmail: null,
    status: 'active',
    invitationExpiresAt: null,
    invitationMailError: null,
    isExpired: false,
    canManage: true,
    createdAt: new Date().toISOString(),
    ...values,
  };
}

function getInvitationExpiry(): string {
  return new Date(Date.now() + INVITATION_VALIDITY_DAYS * 86_400_000).toISOString();
}

function serializeMember(context: RouteContext, {userId, workspace}: FakeMembership): Membership {
  const {email = '', displayName} = context.state.users.find(({id}) => id === userId) ?? {};
  return createMembership({
    ...normalizeGrant(workspace),
    id: workspace.membershipId,
    workspaceId: workspace.id,
    userId,
    email,
    displayName,
    canManage: canManageRole(context.requireWorkspace(workspace.id).role, workspace.role),
  });
}

function listMemberships(context: RouteContext, workspaceId: string): Membership[] {
  if (!context.requireWorkspace(workspaceId).permissions.manageTeam) {
    throw new FakeProblem('forbidden');
  }
  const {memberships, sentInvitations} = context.state;
  return [
    ...memberships
      .filter(({workspace, isRevoked}) => workspace.id === workspaceId && !isRevoked)
      .map(member => serializeMember(context, member)),
    ...sentInvitations.filter(invitation => invitation.workspaceId === workspaceId),
  ];
}

function requireItem<Item>(item: Item | undefined): Item {
  if (!item) {
    throw new FakeProblem('not_found');
  }
  return item;
}

function requireMember({state}: RouteContext, membershipId: string): FakeMembership {
  return requireItem(
    state.memberships.find(({workspace}) => workspace.membershipId === membershipId),
  );
}

function changeMember(
  context: RouteContext,
  membershipId: string,
  changes: Partial<AccessGrant>,
): Membership {
  const member = requireMember(context, membershipId);
  const grant = applyGrantChanges(member.workspace, changes);
  Object.assign(member.workspace, grant, {
    permissions: getPermissions(grant.role),
    accessVersion: member.workspace.accessVersion + 1,
  });
  return serializeMember(context, member);
}

function takeInvitation({state}: RouteContext, invitationId: string): PendingInvitation {
  const invitation = requireItem(state.invitations.find(({id}) => id === invitationId));
  state.invitations = state.invitations.filter(other => other !== invitation);
  return invitation;
}

export const teamRoutes = [
  defineRoute('get', '/memberships', request => ({
    items: listMemberships(request, request.query.workspaceId),
    formerMembers: [],
  })),
  defineRoute('get', '/memberships/history', ({state}) => ({
    items: state.accessHistory,
    nextCursor: null,
  })),
  defineRoute('patch', '/memberships/{id}', request => {
    const invitation = request.state.sentInvitations.find(({id}) => id === request.path.id);
    return invitation
      ? Object.assign(invitation, applyGrantChanges(invitation, request.body))
      : changeMember(request, request.path.id, request.body);
  }),
  defineRoute('delete', '/memberships/{id}', request => {
    const {state, path} = request;
    if (state.sentInvitations.some(({id}) => id === path.id)) {
      state.sentInvitations = state.sentInvitations.filter(({id}) => id !== path.id);
      return;
    }
    const member = requireMember(request, path.id);
    member.isRevoked = true;
    request.publishEvent({type: 'access.changed', workspaceId: member.workspace.id});
  }),
  defineRoute('post', '/memberships/{id}/transfer-ownership', request => {
    const newOwner = changeMember(request, request.path.id, {role: 'owner'});
    changeMember(request, request.requireWorkspace(newOwner.workspaceId).membershipId, {
      role: 'admin',
    });
    return newOwner;
  }),
  defineRoute('post', '/invitations', request => {
    const {workspaceId, email, ...grant} = request.body;
    const existing = listMemberships(request, workspaceId).find(other => other.email === email);
    if (existing) {
      throw new FakeProblem(existing.status === 'active' ? 'already_member' : 'already_invited');
    }
    const invitation = createMembership({
      ...applyGrantChanges(MINIMAL_GRANT, grant),
      workspaceId,
      email,
      status: 'invited',
      invitationExpiresAt: getInvitationExpiry(),
    });
    request.state.sentInvitations.push(invitation);
    return invitation;
  }),
  defineRoute('post', '/invitations/{id}/resend', ({state, path}) =>
    Object.assign(requireItem(state.sentInvitations.find(({id}) => id === path.id)), {
      invitationExpiresAt: getInvitationExpiry(),
      invitationMailError: null,
      isExpired: false,
    }),
  ),
  defineRoute('post', '/invitations/{id}/accept', request => {
    const {id, workspaceId, workspaceName, role, visibility} = takeInvitation(
      request,
      request.path.id,
    );
    addWorkspace(request.state, request.requireUser(), {
      id: workspaceId,
      name: workspaceName,
      membershipId: id,
      role,
      visibility,
    });
    return serializeMember(request, requireMember(request, id));
  }),
  defineRoute('post', '/invitations/{id}/decline', request => {
    takeInvitation(request, request.path.id);
  }),
];
