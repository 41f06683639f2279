import type {Role} from '../../../src/domain/policy.ts';
import {createEmailAddress, createMember} from '../../support/factories.ts';
import {
  ADMINISTRATORS,
  ALL_ROLES,
  type AccessRow,
  type Caller,
  type Outcome,
} from '../accessRow.ts';

function createTargetRoleRows(role: Role, audience: readonly Role[]): AccessRow[] {
  const rows: Pick<AccessRow, 'operationId' | 'sendRequest'>[] = [
    {
      operationId: 'createInvitation',
      sendRequest: ({caller, workspaceId}) =>
        caller.api
          .post('/invitations')
          .send({workspaceId, email: createEmailAddress(), role, visibility: 'all'}),
    },
    {
      operationId: 'resendInvitation',
      async sendRequest({server, caller, workspaceId}) {
        const {membershipId} = await createMember(server, workspaceId, {role, status: 'invited'});
        return caller.api.post(`/invitations/${membershipId}/resend`);
      },
    },
    {
      operationId: 'updateMembership',
      async sendRequest({server, caller, workspaceId}) {
        const {membershipId} = await createMember(server, workspaceId, {role});
        return caller.api.patch(`/memberships/${membershipId}`).send({role: 'accountant'});
      },
    },
    {
      operationId: 'removeMembership',
      async sendRequest({server, caller, workspaceId}) {
        const {membershipId} = await createMember(server, workspaceId, {role});
        return caller.api.delete(`/memberships/${membershipId}`);
      },
    },
  ];
  return rows.map(row => ({...row, audience, variant: `for role ${role}`}));
}

function getOutcomeForOtherAddress({standing}: Caller): Outcome {
  return standing === 'signedOut' ? 'unauthenticated' : 'not_found';
}

function createAnswerRow(answer: 'accept' | 'decline'): AccessRow {
  return {
    operationId: `${answer}Invitation`,
    variant: 'of another address',
    audience: getOutcomeForOtherAddress,
    async sendRequest({server, caller, workspaceId}) {
      const {membershipId} = await createMember(server, workspaceId, {status: 'invited'});
      return caller.api.post(`/invitations/${membershipId}/${answer}`);
    },
  };
}

export const membershipRows: AccessRow[] = [
  ...createTargetRoleRows('admin', ADMINISTRATORS),
  ...createTargetRoleRows('owner', ['owner']),
  createAnswerRow('accept'),
  createAnswerRow('decline'),
  {
    operationId: 'listMemberships',
    audience: ADMINISTRATORS,
    sendRequest: ({caller, workspaceId}) => caller.api.get('/memberships').query({workspaceId}),
  },
  {
    operationId: 'listAccessHistory',
    audience: ADMINISTRATORS,
    sendRequest: ({caller, workspaceId}) =>
      caller.api.get('/memberships/history').query({workspaceId}),
  },
  {
    operationId: 'updateMembership',
    variant: 'to become an owner',
    audience: ['owner'],
    sendRequest({caller, owner}) {
      const {membershipId} = caller.standing === 'otherWorkspace' ? owner : caller;
      return caller.api.patch(`/memberships/${membershipId}`).send({role: 'owner'});
    },
  },
  {
    operationId: 'removeMembership',
    variant: 'to leave',
    audience: ALL_ROLES,
    sendRequest({caller, owner}) {
      const {membershipId} = caller.standing === 'otherWorkspace' ? owner : caller;
      return caller.api.delete(`/memberships/${membershipId}`);
    },
  },
  {
    operationId: 'transferOwnership',
    audience: ['owner'],
    async sendRequest({server, caller, workspaceId}) {
      const {membershipId} = await createMember(server, workspaceId);
      return caller.api.post(`/memberships/${membershipId}/transfer-ownership`);
    },
  },
];
