import {act, screen, waitFor} from '@testing-library/react-native';
import {addChatMessage} from '../../dev/fakeServer/chatRoutes';
import {createTestServices, type TestServices} from '../../dev/testing/createTestServices';
import {renderApp} from '../../dev/testing/renderApp';
import {enqueueScan} from '../../dev/testing/uploadFixtures';
import {navigationRef} from './navigationRef';

async function createServicesWithSecondWorkspace() {
  const services = await createTestServices();
  const {id: workspaceId} = services.server.addWorkspace({name: 'Second Studio'});
  await services.session.refreshWorkspaces();
  return {services, workspaceId};
}

async function tapNotification({device, session}: TestServices, data: Record<string, string>) {
  const accountKey = session.getState().account!.key;
  await device.notifications.showNotification({
    id: 'tapped',
    channel: 'uploads',
    title: '',
    body: '',
    data: {accountKey, ...data},
  });
  device.notifications.tapNotification('tapped');
}

it('opens the chat of another workspace when the tap precedes the first render', async () => {
  const {services, workspaceId} = await createServicesWithSecondWorkspace();
  addChatMessage(services.server.state, {
    userId: services.server.user.id,
    workspaceId,
    text: 'Answer',
  });

  await tapNotification(services, {kind: 'reply', workspaceId});
  await renderApp(services);

  expect(await screen.findByText('Answer')).toBeOnTheScreen();
});

it('opens a document of the active workspace when the tap precedes the first render', async () => {
  const services = await createTestServices();
  const {id: documentId, workspaceId} = services.server.addDocument();

  await tapNotification(services, {kind: 'results', workspaceId, documentId});
  await renderApp(services);

  await waitFor(() =>
    expect(navigationRef.getCurrentRoute()).toMatchObject({params: {documentId}}),
  );
});

it('opens a document of another workspace over a pushed screen', async () => {
  const {services, workspaceId} = await createServicesWithSecondWorkspace();
  const {id: documentId} = services.server.addDocument({workspaceId});
  await renderApp(services);
  await act(async () => navigationRef.navigate('Mailboxes'));

  await act(() => tapNotification(services, {kind: 'results', workspaceId, documentId}));

  await waitFor(() =>
    expect(navigationRef.getRootState()?.routes).toMatchObject([
      {name: 'Tabs'},
      {name: 'DocumentDetail', params: {documentId}},
    ]),
  );
  expect(services.session.getState().activeWorkspaceId).toBe(workspaceId);
});

it("ignores a tap on another account's notification", async () => {
  const services = await renderApp();

  await act(() =>
    tapNotification(services, {
      kind: 'reply',
      workspaceId: services.workspace.id,
      accountKey: 'other',
    }),
  );

  expect(navigationRef.getCurrentRoute()?.name).toBe('Documents');
});

it('asks for permission at the first upload and not at launch', async () => {
  const services = await renderApp();
  await act(() => services.network.setOnline(false));
  expect(await services.platform.notifications.getPermission()).toBe('undetermined');

  await act(() => enqueueScan(services));

  expect(await services.platform.notifications.getPermission()).toBe('granted');
});
