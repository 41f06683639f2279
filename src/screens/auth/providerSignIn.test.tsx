import {act, fireEvent, screen} from '@testing-library/react-native';
import {createConsentLink} from '../../../dev/fakeServer/consentRoutes';
import {createFakeServer} from '../../../dev/fakeServer/createFakeServer';
import {createTestServices} from '../../../dev/testing/createTestServices';
import {renderApp} from '../../../dev/testing/renderApp';

async function renderSignIn() {
  const server = createFakeServer();
  server.state.signInProviders = ['apple'];
  return renderApp(await createTestServices({isSignedIn: false, server}));
}

async function pressAppleButton() {
  fireEvent.press(await screen.findByRole('button', {name: 'Continue with Apple'}));
}

it('offers only the providers that the server has configured', async () => {
  await renderSignIn();

  expect(await screen.findAllByRole('button', {name: /^Continue with/})).toHaveLength(1);
});

it('shows an outage of the provider and signs in on the next attempt', async () => {
  const {server, platform} = await renderSignIn();
  server.failRequests('POST /auth/providers/start', 'provider_unavailable', 1);
  await pressAppleButton();
  expect(await screen.findByText(/isn’t answering/)).toBeOnTheScreen();

  await pressAppleButton();
  await screen.findByText('apple.example');
  const {onReturn} = screen.UNSAFE_getByType(platform.browser.WebPageView).props;
  await act(async () => onReturn(createConsentLink(server.user.email)));

  expect(await screen.findByRole('button', {name: /switch workspace/})).toBeOnTheScreen();
});

it('offers Retry when the page cannot be loaded', async () => {
  const {platform} = await renderSignIn();
  await pressAppleButton();
  await screen.findByText('apple.example');

  act(() => screen.UNSAFE_getByType(platform.browser.WebPageView).props.onError());

  expect(screen.getByRole('button', {name: 'Retry'})).toBeOnTheScreen();
});
