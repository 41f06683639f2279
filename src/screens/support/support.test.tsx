import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {addChatMessage} from '../../../dev/fakeServer/chatRoutes';
import {createTestServices, type TestServices} from '../../../dev/testing/createTestServices';
import {renderApp} from '../../../dev/testing/renderApp';
import {createFile} from '../../../dev/testing/uploadFixtures';
import {navigationRef} from '../../navigation/navigationRef';

function addReply({server, workspace}: TestServices, sentAtMs = Date.now()) {
  const sentAt = new Date(sentAtMs).toISOString();
  addChatMessage(server.state, {
    userId: server.user.id,
    workspaceId: workspace.id,
    text: 'Answer',
    sentAt,
  });
}

function openSupport() {
  return act(async () => navigationRef.navigate('Tabs', {screen: 'Support'}));
}

async function sendText(text: string) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  await act(async () => fireEvent.press(screen.getByRole('button', {name: 'Send'})));
}

it('shows an unread badge until the chat is opened', async () => {
  const services = await createTestServices();
  addReply(services);
  await renderApp(services);
  expect(await screen.findByLabelText('Support, 1 unread')).toBeOnTheScreen();

  await openSupport();

  await waitFor(() => expect(screen.queryByLabelText('Support, 1 unread')).toBeNull());
});

it('separates the days', async () => {
  const services = await renderApp();
  [Date.now() - 3 * 86_400_000, Date.now(), Date.now()].forEach(timeMs =>
    addReply(services, timeMs),
  );

  await openSupport();

  expect(await screen.findAllByRole('heading', {name: /Today|\d{4}/})).toHaveLength(2);
});

it('loads the chat on Retry after a failure', async () => {
  const {server} = await renderApp();
  server.failRequests('GET /chat', 'internal_error', 1);
  await openSupport();

  fireEvent.press(await screen.findByRole('button', {name: 'Retry'}));

  expect(await screen.findByText('How can we help?')).toBeOnTheScreen();
});

it('keeps a refused message with its reason', async () => {
  const {server} = await renderApp();
  server.failRequests('POST /chat', 'unsupported_file', 1);
  await openSupport();

  await sendText('Hello');

  expect(await screen.findByText(/Not sent\. The image must be/)).toBeOnTheScreen();
  expect(screen.getByText('Hello')).toBeOnTheScreen();
});

it('keeps the typed text when the image is neither JPEG nor PNG', async () => {
  const services = await renderApp();
  const image = createFile(services, {format: 'heic'});
  jest.spyOn(services.platform.filePicker, 'pickPhotos').mockResolvedValue([image]);
  await openSupport();
  await act(async () => fireEvent.press(screen.getByRole('button', {name: 'Attach an image'})));

  await sendText('Hello');

  expect(await screen.findByText(/Choose a JPEG or PNG/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello');
});

it('keeps the typed text when the device is full', async () => {
  const {device} = await renderApp();
  await openSupport();
  device.keyValueStorage.setFull(true);

  await sendText('Hello');

  expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello');
});

it('leads to an unread reply in another workspace', async () => {
  const services = await createTestServices();
  addReply({...services, workspace: services.server.addWorkspace({name: 'Second Studio'})});
  await renderApp(services);
  await openSupport();

  fireEvent.press(await screen.findByRole('button', {name: 'Switch and read'}));

  expect(await screen.findByText('Answer')).toBeOnTheScreen();
});
