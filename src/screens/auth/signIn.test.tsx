import {act, fireEvent, screen} from '@testing-library/react-native';
import {createTestServices} from '../../../dev/testing/createTestServices';
import {renderApp} from '../../../dev/testing/renderApp';

const EMAIL = 'owner@example.com';

async function renderSignIn() {
  return renderApp(await createTestServices({isSignedIn: false}));
}

function requestCode(email = EMAIL) {
  fireEvent.changeText(screen.getByLabelText('Work email'), email);
  fireEvent.press(screen.getByRole('button', {name: 'Email me a code'}));
}

async function enterCode(getCode: () => string | undefined) {
  fireEvent.changeText(await screen.findByLabelText('Code'), getCode());
}

it('opens Documents after the e-mailed code is entered', async () => {
  const {server} = await renderSignIn();

  requestCode(' Owner@Example.com ');
  await enterCode(() => server.state.codeLog.get(EMAIL));

  expect(await screen.findByRole('button', {name: /switch workspace/})).toBeOnTheScreen();
  expect(screen.queryByText('Workspaces')).toBeNull();
});

it('opens the workspace switcher after sign-in when there are several workspaces', async () => {
  const {server} = await renderSignIn();
  server.addWorkspace({name: 'Second Studio', role: 'accountant'});

  requestCode();
  await enterCode(() => server.state.codeLog.get(EMAIL));

  expect(await screen.findByRole('radio', {name: 'Second Studio'})).toHaveTextContent(/Accountant/);
});

it('rejects a malformed address without a request', async () => {
  const {server} = await renderSignIn();

  requestCode('owner@');

  expect(await screen.findByText(/Enter an email address such as/)).toBeOnTheScreen();
  expect(server.getRequests('POST')).toEqual([]);
});

it('reports an incorrect code', async () => {
  await renderSignIn();

  requestCode();
  await enterCode(() => '000000');

  expect(await screen.findByText('That code isn’t right.')).toBeOnTheScreen();
});

it('keeps the typed address when the server is unreachable', async () => {
  const {server} = await renderSignIn();
  server.failRequests('POST /auth', 'network_error');

  requestCode();

  expect(await screen.findByText(/Can’t reach the server/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Work email')).toHaveDisplayValue(EMAIL);
});

it('keeps the server when the new address is not a Slipstack server', async () => {
  const {server, session} = await renderSignIn();
  server.failRequests('GET /health', {status: 200, body: '<html></html>'});

  fireEvent.press(screen.getByText('Change server'));
  fireEvent.changeText(await screen.findByLabelText('Server address'), 'other.test');
  fireEvent.press(screen.getByRole('button', {name: 'Use this server'}));

  expect(await screen.findByText(/isn’t a Slipstack server/)).toBeOnTheScreen();
  expect(session.getState().serverUrl).toBe('https://slipstack.test');
});

it('keeps a token with the server that issued it when the address changes meanwhile', async () => {
  const {server, session} = await renderSignIn();
  requestCode();
  await act(() => session.setServerUrl('https://other.test'));

  await enterCode(() => server.state.codeLog.get(EMAIL));
  await screen.findByRole('button', {name: /switch workspace/});

  expect(session.getState().account?.serverUrl).toBe('https://slipstack.test');
});

it('returns to Sign-in with a message after a 401', async () => {
  const {server, api} = await renderApp();
  server.revokeTokens();

  await act(() => api.request('get', '/me', {}).catch(() => {}));

  expect(await screen.findByText(/You’ve been signed out/)).toBeOnTheScreen();
});
