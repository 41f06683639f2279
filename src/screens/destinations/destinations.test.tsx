import {act, fireEvent, screen} from '@testing-library/react-native';
import {addDestination} from '../../../dev/fakeServer/destinationRoutes';
import {renderApp} from '../../../dev/testing/renderApp';
import {getPermissions, type Role} from '../../../server/src/domain/policy';
import {navigationRef} from '../../navigation/navigationRef';
import type {Destination} from '../../services/destinations/createDestinationService';

const EXPIRED = {state: 'expired', errorCode: 'authentication_failed', failedCount: 1} as const;

async function renderWithDestination(role: Role, overrides: Partial<Destination> = {}) {
  const services = await renderApp();
  const {server, session, workspace} = services;
  Object.assign(server.state.memberships[0].workspace, {role, permissions: getPermissions(role)});
  await act(() => session.refreshWorkspaces());
  return {server, destination: addDestination(server.state, workspace.id, overrides)};
}

async function openDestination(role: Role, overrides: Partial<Destination> = {}) {
  const result = await renderWithDestination(role, overrides);
  act(() => navigationRef.navigate('DestinationDetail', {destinationId: result.destination.id}));
  await screen.findByText('WebDAV drive');
  return result;
}

async function openDocumentWithSyncError(role: Role) {
  const {server, destination} = await renderWithDestination(role, EXPIRED);
  const {id: documentId} = server.addDocument({
    syncRecords: [
      {
        id: 'record',
        documentId: 'document',
        destinationId: destination.id,
        destination,
        state: 'error',
        error: 'authentication_failed',
        nextAction: 'reconnect',
        externalId: null,
        remoteMessage: null,
        sentAt: null,
        at: new Date().toISOString(),
        isChangedSinceSent: false,
      },
    ],
  });
  act(() => navigationRef.navigate('DocumentDetail', {documentId}));
  await screen.findByText('Sync error');
}

it('shows an accountant the state and no control', async () => {
  await openDestination('accountant', EXPIRED);

  expect(screen.getByText(/An owner or admin can fix this/)).toBeOnTheScreen();
  expect(screen.queryByText(/Reconnect|Disconnect|Send automatically/)).toBeNull();
});

it('shows a member no destination', async () => {
  await renderWithDestination('member');

  act(() => navigationRef.navigate('Destinations'));

  expect(await screen.findByText('For owners, admins and accountants')).toBeOnTheScreen();
});

it('shows an expired connection on an event', async () => {
  const {server, destination} = await openDestination('owner');

  Object.assign(destination, EXPIRED);
  act(() =>
    server.publishEvent({type: 'destination.changed', workspaceId: destination.workspaceId}),
  );

  expect(await screen.findByText('Reconnect')).toBeOnTheScreen();
});

it('turns auto-send off again when the request fails', async () => {
  const {server, destination} = await openDestination('owner');
  server.failRequests(`PATCH /destinations/${destination.id}`, 'network_error');

  fireEvent(screen.getByRole('switch', {name: 'Send automatically'}), 'valueChange', true);

  await screen.findByText(/Can’t reach the server/);
  expect(
    await screen.findByRole('switch', {name: 'Send automatically', checked: false}),
  ).toBeOnTheScreen();
});

it('shows an error beside each invalid field', async () => {
  await renderApp();
  act(() => navigationRef.navigate('DestinationForm', {kind: 'webdav'}));
  fireEvent.changeText(await screen.findByLabelText('Folder'), '../Other');

  fireEvent.press(screen.getByText('Connect'));

  expect(
    await screen.findAllByText(/^Enter (an address|your username|your password|a folder)/),
  ).toHaveLength(4);
});

it("opens the form for the same account from a document's Reconnect", async () => {
  await openDocumentWithSyncError('owner');

  fireEvent.press(screen.getByText('Reconnect'));

  expect(await screen.findByLabelText('Username')).toHaveDisplayValue('books');
});

it('tells a member who can reconnect', async () => {
  await openDocumentWithSyncError('member');

  expect(screen.getByText(/Ask an owner or admin to reconnect it/)).toBeOnTheScreen();
});
