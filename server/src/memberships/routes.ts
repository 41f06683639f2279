import {defineRoute} from '../http/defineRoute.ts';
import {idParamsSchema, workspaceQuerySchema} from '../http/schemas.ts';
import {requireWorkspaceAccess} from './access.ts';
import {
  acceptInvitation,
  declineInvitation,
  inviteMember,
  resendInvitation,
} from './invitations.ts';
import {listAccessHistory, listFormerMembers, listMemberships} from './queries.ts';
import {
  accessHistoryQuerySchema,
  accessHistorySchema,
  grantChangesSchema,
  membershipListSchema,
  membershipSchema,
  newInvitationSchema,
} from './schemas.ts';
import {removeMembership, transferOwnership, updateMembership} from './service.ts';

export const membershipRoutes = [
  defineRoute({
    method: 'get',
    path: '/memberships',
    operationId: 'listMemberships',
    summary: 'List active members and open invitations',
    query: workspaceQuerySchema,
    response: membershipListSchema,
    async handler({context: {database}, session: {user}, query: {workspaceId}}) {
      const access = await requireWorkspaceAccess(database, user.id, workspaceId, 'manageTeam');
      return {
        items: await listMemberships(database, access),
        formerMembers: await listFormerMembers(database, workspaceId),
      };
    },
  }),
  defineRoute({
    method: 'get',
    path: '/memberships/history',
    operationId: 'listAccessHistory',
    summary: 'List who changed whose access, newest first',
    query: accessHistoryQuerySchema,
    response: accessHistorySchema,
    async handler({context: {database}, session: {user}, query: {workspaceId, cursor}}) {
      await requireWorkspaceAccess(database, user.id, workspaceId, 'manageTeam');
      return listAccessHistory(database, workspaceId, cursor);
    },
  }),
  defineRoute({
    method: 'patch',
    path: '/memberships/:id',
    operationId: 'updateMembership',
    summary: 'Change the role or scope of a member or an invitation',
    params: idParamsSchema,
    body: grantChangesSchema,
    response: membershipSchema,
    handler: ({context, session, params, body}) =>
      updateMembership(context.database, session.user.id, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/memberships/:id',
    operationId: 'removeMembership',
    summary: 'Remove a member, revoke an invitation or leave the workspace',
    params: idParamsSchema,
    handler: ({context, session, params}) =>
      removeMembership(context.database, session.user.id, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/memberships/:id/transfer-ownership',
    operationId: 'transferOwnership',
    summary: 'Make this member an owner and the caller an admin',
    params: idParamsSchema,
    response: membershipSchema,
    handler: ({context, session, params}) =>
      transferOwnership(context.database, session.user.id, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/invitations',
    operationId: 'createInvitation',
    summary: 'Invite an e-mail address',
    body: newInvitationSchema,
    response: membershipSchema,
    status: 201,
    handler: ({context, session, body}) => inviteMember(context, session.user, body),
  }),
  defineRoute({
    method: 'post',
    path: '/invitations/:id/resend',
    operationId: 'resendInvitation',
    summary: 'Renew an invitation and mail it again',
    params: idParamsSchema,
    response: membershipSchema,
    handler: ({context, session, params}) => resendInvitation(context, session.user.id, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/invitations/:id/accept',
    operationId: 'acceptInvitation',
    summary: "Accept an invitation to the caller's address",
    params: idParamsSchema,
    response: membershipSchema,
    handler: ({context, session, params}) =>
      acceptInvitation(context.database, session.user, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/invitations/:id/decline',
    operationId: 'declineInvitation',
    summary: "Decline an invitation to the caller's address",
    params: idParamsSchema,
    handler: ({context, session, params}) =>
      declineInvitation(context.database, session.user, params.id),
  }),
];
