import {act, fireEvent, screen} from '@testing-library/react-native';
import {createFakeServer} from '../../../dev/fakeServer/createFakeServer';
import {createTestServices} from '../../../dev/testing/createTestServices';
import {renderApp} from '../../../dev/testing/renderApp';

afterEach(() => jest.restoreAllMocks());

it('switches to the chosen workspace', async () => {
  const services = await createTestServices();
  services.server.addWorkspace({name: 'Second Studio'});
  await renderApp(services);

  fireEvent.press(screen.getByLabelText('Demo Studio, switch workspace'));
  fireEvent.press(await screen.findByRole('radio', {name: /Second Studio/}));

  expect(await screen.findByLabelText('Second Studio, switch workspace')).toBeOnTheScreen();
});

it('shows the empty state after removal from the only workspace', async () => {
  const {server, workspace} = await renderApp();

  server.revokeMembership(workspace.id);
  await act(async () => server.publishEvent({type: 'access.changed', workspaceId: workspace.id}));

  expect(await screen.findByText('No workspace — create one on the web')).toBeOnTheScreen();
});

it('finds a new workspace on Refresh', async () => {
  const server = createFakeServer();
  server.revokeMembership(server.workspace.id);
  await renderApp(await createTestServices({server}));
  server.addWorkspace({name: 'New Studio'});

  fireEvent.press(screen.getByRole('button', {name: 'Refresh'}));

  expect(await screen.findByLabelText('New Studio, switch workspace')).toBeOnTheScreen();
});

it('offers Retry when the first workspace list fails to load', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const server = createFakeServer();
  server.failRequests('GET /workspaces', 'service_unavailable');
  await renderApp(await createTestServices({server}));
  const retryButton = await screen.findByRole('button', {name: 'Retry'});
  server.resumeRequests();

  fireEvent.press(retryButton);

  expect(await screen.findByLabelText('Demo Studio, switch workspace')).toBeOnTheScreen();
});
