import {randomUUID} from 'node:crypto';
import {saveDestination} from '../../../src/destinations/connectDestination.ts';
import {createPkcePair} from '../../support/consent.ts';
import {ADMINISTRATORS, ALL_ROLES, type AccessRow} from '../accessRow.ts';
import {createItemRow} from './documents.ts';
import {UNKNOWN_CONSENT_PROOF} from './providerSignIn.ts';

function createDestination({server, workspaceId}) {
  const target = {
    workspaceId,
    address: `${randomUUID()}@books.example`,
    username: '',
    directory: '',
  };
  return saveDestination(server.context, {...target, kind: 'bills_inbox'}, null);
}

function createManagementRow(operationId, method, subpath, body = undefined): AccessRow {
  return {
    operationId,
    audience: ADMINISTRATORS,
    sendRequest: async input =>
      input.caller.api[method](`/destinations/${await createDestination(input)}${subpath}`).send(
        body,
      ),
  };
}

function createConsentRows(provider, startOperationId, endOperationId, endPath): AccessRow[] {
  return [
    {
      operationId: startOperationId,
      audience: ADMINISTRATORS,
      // The address guard refuses the test server's own address.
      allowedProblemCode: 'destination_connection_failed',
      sendRequest: ({caller, workspaceId, server}) =>
        caller.api.post(`/destinations/${provider}/start`).send({
          workspaceId,
          kind: provider,
          address: server.url,
          directory: 'Books',
          ...createPkcePair(),
        }),
    },
    {
      operationId: endOperationId,
      audience: 'anyUser',
      allowedProblemCode: 'consent_expired',
      sendRequest: ({caller}) =>
        caller.api.post(`/destinations/${provider}/${endPath}`).send(UNKNOWN_CONSENT_PROOF),
    },
  ];
}

export const destinationRows: AccessRow[] = [
  {
    operationId: 'listDestinations',
    audience: [...ADMINISTRATORS, 'accountant'],
    sendRequest: ({caller, workspaceId}) => caller.api.get('/destinations').query({workspaceId}),
  },
  {
    operationId: 'listSendTargets',
    audience: ALL_ROLES,
    sendRequest: ({caller, workspaceId}) =>
      caller.api.get('/destinations/targets').query({workspaceId}),
  },
  {
    operationId: 'connectDestination',
    audience: ADMINISTRATORS,
    sendRequest: ({caller, workspaceId}) =>
      caller.api
        .post('/destinations')
        .send({workspaceId, kind: 'bills_inbox', address: 'a@books.example'}),
  },
  ...createConsentRows('erpnext', 'startErpnextConsent', 'completeErpnextConsent', 'complete'),
  ...createConsentRows('nextcloud', 'startNextcloudConsent', 'pollNextcloudConsent', 'poll'),
  createManagementRow('updateDestination', 'patch', '', {autoSend: true}),
  createManagementRow('listDestinationCompanies', 'get', '/companies'),
  createManagementRow('retryDestination', 'post', '/retry'),
  createManagementRow('disconnectDestination', 'delete', ''),
  {
    ...createItemRow('sendDocument', ({api}, id) => api.post(`/documents/${id}/send`)),
    allowedProblemCode: 'no_destination',
  },
  {
    operationId: 'sendDocuments',
    audience: ALL_ROLES,
    allowedProblemCode: 'no_destination',
    sendRequest: ({caller, workspaceId}) =>
      caller.api.post('/documents/send').send({workspaceId, documentIds: [randomUUID()]}),
  },
];
