import type {Destination} from '../../src/services/destinations/createDestinationService';
import {defineRoute} from './defineRoute';
import type {FakeState} from './state';

export function addDestination(
  state: FakeState,
  workspaceId: string,
  overrides: Partial<Destination> = {},
): Destination {
  const destination: Destination = {
    id: crypto.randomUUID(),
    workspaceId,
    kind: 'webdav',
    address: 'https://drive.example.com/dav',
    host: 'drive.example.com',
    username: 'books',
    directory: 'Slipstack',
    accounts: null,
    state: 'connected',
    errorCode: null,
    retryAt: null,
    isDefault: true,
    autoSend: false,
    sentCount: 0,
    pendingCount: 0,
    failedCount: 0,
    lastSentAt: null,
    ...overrides,
  };
  state.destinations.push(destination);
  return destination;
}

function listDestinations(state: FakeState, {id}: {id: string}): Destination[] {
  return state.destinations.filter(({workspaceId}) => workspaceId === id);
}

export const destinationRoutes = [
  defineRoute('get', '/destinations', ({state, query, requireWorkspace}) => ({
    items: listDestinations(state, requireWorkspace(query.workspaceId)),
    erpnextRedirectUri: 'https://slipstack.example/consent/erpnext/callback',
    senderAddress: 'no-reply@slipstack.example',
  })),
  defineRoute('get', '/destinations/{id}/companies', () => ({
    items: [
      {name: 'Demo Studio', currency: 'GBP', expenseAccounts: ['Expenses'], taxAccounts: ['VAT']},
    ],
  })),
  defineRoute('get', '/destinations/targets', ({state, query, requireWorkspace}) => ({
    items: listDestinations(state, requireWorkspace(query.workspaceId)),
  })),
];
