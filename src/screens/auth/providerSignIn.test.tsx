import {act, fireEvent, screen} from '@testing-library/react-native';
import {createConsentLink} from '../../../dev/fakeServer/consentRoutes';
import {createFakeServer} from '../../../dev/fakeServer/createFakeServer';
import {createTestServices} from '../../../dev/testing/createTestServices';
import {renderApp} from '../../../dev/testing/renderApp';

async function renderSignIn(provider: 'apple' | 'google' = 'apple') {
  const server = createFakeServer();
  server.state.signInProviders = [provider];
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

describe("while Google's page is open", () => {
  async function leaveForBrowser() {
    const services = await renderSignIn('google');
    fireEvent.press(await screen.findByRole('button', {name: 'Continue with Google'}));
    await screen.findByText('Carry on in your browser');
    screen.unmount();
    return {...services, link: createConsentLink(services.server.user.email)};
  }

  it('signs in when the link restarts a killed app', async () => {
    const {device, link, restartApp} = await leaveForBrowser();

    device.browser.setInitialLink(link);
    await renderApp(await restartApp());

    expect(await screen.findByRole('button', {name: /switch workspace/})).toBeOnTheScreen();
  });

  it('signs in when the link starts a new activity in the same process', async () => {
    const services = await leaveForBrowser();

    services.device.browser.setInitialLink(services.link);
    await renderApp(services);

    expect(await screen.findByRole('button', {name: /switch workspace/})).toBeOnTheScreen();
  });

  it('sends the proof to no other server after a restart', async () => {
    const {device, server, session, link, restartApp} = await leaveForBrowser();
    await session.setServerUrl('https://other.test');

    await renderApp(await restartApp());
    await act(async () => device.browser.openLink(link));

    expect(server.getRequests('POST /auth/providers/complete')).toEqual([]);
  });
});
