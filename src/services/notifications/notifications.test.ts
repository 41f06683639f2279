import {addChatMessage} from '../../../dev/fakeServer/chatRoutes';
import {createTestServices, type TestServices} from '../../../dev/testing/createTestServices';
import {advanceTime, enqueueScan, setUpQueueTests} from '../../../dev/testing/uploadFixtures';

setUpQueueTests();

async function createPermittedServices() {
  const services = await createTestServices();
  services.device.notifications.setPermission('granted');
  return services;
}

function listDisplayed({device}: TestServices) {
  return [...device.notifications.displayedNotifications.values()];
}

async function finishScan(services: TestServices) {
  await enqueueScan(services);
  await advanceTime(5000);
}

function addReply({server, workspace}: TestServices) {
  addChatMessage(server.state, {userId: server.user.id, workspaceId: workspace.id, text: 'Answer'});
}

function runWake({runBackgroundTask}: TestServices) {
  return runBackgroundTask(new AbortController().signal);
}

describe('uploads', () => {
  it('announces a single result with its document', async () => {
    const services = await createPermittedServices();

    await finishScan(services);

    const documentId = services.server.state.documents[0]?.id;
    expect(listDisplayed(services)).toMatchObject([
      {title: 'Your document is ready', data: {documentId}},
    ]);
  });

  it('shows one summary for a batch, before its background wake ends', async () => {
    const services = await createPermittedServices();
    await services.network.setOnline(false);
    await Promise.all([1, 2, 3].map(() => enqueueScan(services, {mode: 'batch'})));
    const showNotification = jest.spyOn(services.device.notifications, 'showNotification');
    const restarted = await services.restartApp();
    await restarted.network.setOnline(true);

    const wake = runWake(restarted).then(() => listDisplayed(restarted));
    await advanceTime(10_000);

    expect(await wake).toMatchObject([{title: '3 documents processed'}]);
    expect(showNotification).toHaveBeenCalledTimes(1);
  });

  it('announces a failure only once the retries are exhausted', async () => {
    const services = await createPermittedServices();
    services.server.failRequests('POST /uploads', 'internal_error');
    await enqueueScan(services);

    await advanceTime(300_000);
    expect(listDisplayed(services)).toEqual([]);
    await advanceTime(100_000);

    expect(listDisplayed(services)).toMatchObject([{title: '1 upload couldn’t be sent'}]);
  });

  it.each([
    [
      'the setting is off',
      (services: TestServices) => services.notificationCenter.isEnabled.setValue(false),
    ],
    [
      'permission is denied',
      (services: TestServices) => services.device.notifications.setPermission('denied'),
    ],
    [
      'Uploads is on screen',
      (services: TestServices) => services.notificationCenter.visibleScreen.setState('Uploads'),
    ],
  ])('shows nothing while %s', async (_, arrange) => {
    const services = await createPermittedServices();
    await arrange(services);

    await finishScan(services);

    expect(listDisplayed(services)).toEqual([]);
  });
});

describe('cancellation', () => {
  async function signOut({session}: TestServices) {
    await session.signOut();
  }

  async function removeMembership({server, session, workspace}: TestServices) {
    server.revokeMembership(workspace.id);
    await session.refreshWorkspaces();
  }

  async function deleteDocumentAndRestart(services: TestServices) {
    services.server.state.documents = [];
    (await services.restartApp()).events.startListening();
  }

  it.each(
    [signOut, removeMembership, deleteDocumentAndRestart].map(
      action => [action.name, action] as const,
    ),
  )('cancels a result after %s', async (_, runAction) => {
    const services = await createPermittedServices();
    await finishScan(services);
    expect(listDisplayed(services)).toHaveLength(1);

    await runAction(services);
    await advanceTime();

    expect(listDisplayed(services)).toEqual([]);
  });
});

describe('replies', () => {
  it('announces a reply during a background wake', async () => {
    const services = await createPermittedServices();
    addReply(services);

    await runWake(services);

    expect(listDisplayed(services)).toMatchObject([{title: 'Support replied', body: 'Answer'}]);
  });

  it('does not repeat a dismissed reply after a restart', async () => {
    const services = await createPermittedServices();
    addReply(services);
    await runWake(services);
    services.device.notifications.displayedNotifications.clear();

    await runWake(await services.restartApp());

    expect(listDisplayed(services)).toEqual([]);
  });

  it('cancels a reply that was read on another device', async () => {
    const services = await createPermittedServices();
    addReply(services);
    await runWake(services);

    services.server.state.chatMessages[0]!.isRead = true;
    await runWake(services);

    expect(listDisplayed(services)).toEqual([]);
  });
});
