import type {Schemas} from '../../types/api';
import {hasErrorCode} from '../api/ApiError';
import type {CoreServices} from '../createCoreServices';
import {createRemovalNotices, type RemovalNotices} from './createRemovalNotices';

export type Membership = Schemas['Membership'];
export type AccessGrant = Schemas['AccessGrant'];

/** Every change resolves once the team queries show it. */
export interface TeamService {
  removalNotices: RemovalNotices;
  listMemberships(workspaceId: string): Promise<Schemas['MembershipList']>;
  listHistory(workspaceId: string, cursor?: string): Promise<Schemas['AccessHistory']>;
  inviteMember(workspaceId: string, email: string, grant: AccessGrant): Promise<Membership>;
  resendInvitation(membershipId: string): Promise<unknown>;
  changeAccess(membershipId: string, grant: AccessGrant): Promise<unknown>;
  /** Removes a member or revokes an invitation. */
  removeMembership(membershipId: string): Promise<unknown>;
  transferOwnership(membershipId: string): Promise<unknown>;
  /** Deletes the workspace's data from the device, without a removal notice. */
  leaveWorkspace(workspaceId: string, membershipId: string): Promise<void>;
  /** Also makes the workspace the active one. */
  acceptInvitation(invitationId: string): Promise<void>;
  declineInvitation(invitationId: string): Promise<void>;
}

export const TEAM_QUERY_KEY = ['team'];

export function createTeamService(core: CoreServices): TeamService {
  const {api, events, queryClient, session} = core;
  const leavingWorkspaceIds = new Set<string>();

  function refreshQueries(): Promise<void> {
    return queryClient.invalidateQueries({queryKey: TEAM_QUERY_KEY});
  }

  function refreshAfter<Result>(request: Promise<Result>): Promise<Result> {
    return request.finally(refreshQueries);
  }

  /** Also refreshes after a refusal, which means that the invitation has changed. */
  async function answerInvitation<Result>(request: Promise<Result>): Promise<Result> {
    const result = await request.catch(async error => {
      if (hasErrorCode(error, 'not_found', 'invitation_expired', 'already_member')) {
        await session.refreshWorkspaces();
      }
      throw error;
    });
    await session.refreshWorkspaces();
    return result;
  }

  events.subscribe(event => event.type === 'members.changed' && refreshQueries());

  return {
    removalNotices: createRemovalNotices(core, workspaceId => leavingWorkspaceIds.has(workspaceId)),
    listMemberships: workspaceId => api.request('get', '/memberships', {query: {workspaceId}}),
    listHistory: (workspaceId, cursor) =>
      api.request('get', '/memberships/history', {query: {workspaceId, cursor}}),
    inviteMember: (workspaceId, email, grant) =>
      refreshAfter(api.request('post', '/invitations', {body: {workspaceId, email, ...grant}})),
    resendInvitation: id =>
      refreshAfter(api.request('post', '/invitations/{id}/resend', {path: {id}})),
    changeAccess: (id, body) =>
      refreshAfter(api.request('patch', '/memberships/{id}', {path: {id}, body})),
    removeMembership: id => refreshAfter(api.request('delete', '/memberships/{id}', {path: {id}})),
    transferOwnership: id =>
      refreshAfter(
        api
          .request('post', '/memberships/{id}/transfer-ownership', {path: {id}})
          .then(session.refreshWorkspaces),
      ),
    async leaveWorkspace(workspaceId, id) {
      // The event of the removal can arrive before the response.
      leavingWorkspaceIds.add(workspaceId);
      try {
        await api.request('delete', '/memberships/{id}', {path: {id}});
        await session.removeWorkspace(workspaceId);
      } finally {
        leavingWorkspaceIds.delete(workspaceId);
      }
    },
    async acceptInvitation(id) {
      const {workspaceId} = await answerInvitation(
        api.request('post', '/invitations/{id}/accept', {path: {id}}),
      );
      await session.setActiveWorkspace(workspaceId);
    },
    declineInvitation: id =>
      answerInvitation(api.request('post', '/invitations/{id}/decline', {path: {id}})),
  };
}
