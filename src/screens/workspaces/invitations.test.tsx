import {fireEvent, screen, waitForElementToBeRemoved} from '@testing-library/react-native';
import {createFakeServer} from '../../../dev/fakeServer/createFakeServer';
import {createTestServices} from '../../../dev/testing/createTestServices';
import {renderApp} from '../../../dev/testing/renderApp';
import {
  addInvitation,
  changeRole,
  pressTexts,
  publishAccessChange,
} from '../../../dev/testing/teamFixtures';
import type {PendingInvitation} from '../../types/api';

async function signInWithInvitation(overrides?: Partial<PendingInvitation>) {
  const server = createFakeServer();
  addInvitation(server, overrides);
  return renderApp(await createTestServices({server}));
}

it('opens the workspace of an accepted invitation', async () => {
  await signInWithInvitation();

  await pressTexts('Accept');

  expect(await screen.findByLabelText('Second Studio, switch workspace')).toBeOnTheScreen();
});

it('declines an invitation after a confirmation', async () => {
  const {session} = await signInWithInvitation();

  await pressTexts('Decline', 'Decline invitation');

  await waitForElementToBeRemoved(() => screen.queryByText('Second Studio'));
  expect(session.getState().workspaces).toHaveLength(1);
});

it('offers no Accept for an expired invitation', async () => {
  await signInWithInvitation({isExpired: true});

  await screen.findByText(/expired on .* Ask Demo Admin to send it again/);

  expect(screen.queryByText('Accept')).toBeNull();
});

it('explains an invitation that was revoked while it was shown', async () => {
  const {server} = await signInWithInvitation();
  server.state.invitations = [];

  await pressTexts('Accept');

  await screen.findByText('That invitation has been withdrawn.');
  expect(screen.queryByText('Second Studio')).toBeNull();
});

it('announces an invitation that arrives while the app is open', async () => {
  const services = await renderApp();
  addInvitation(services.server);

  await publishAccessChange(services);
  fireEvent.press(await screen.findByLabelText(/switch workspace, 1 invitation waiting/));

  expect(await screen.findByText('Invited by Demo Admin')).toBeOnTheScreen();
});

it('removes the Scan button when the role changes to accountant', async () => {
  const services = await renderApp();
  await screen.findByText('Scan');

  await changeRole(services, 'accountant');

  await screen.findByText('Your access to Demo Studio has changed.');
  expect(screen.queryByText('Scan')).toBeNull();
});
