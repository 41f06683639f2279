import {addUser, addWorkspace} from '../../../dev/fakeServer/state';
import {createTestServices} from '../../../dev/testing/createTestServices';
import {
  advanceTime,
  enqueueScan,
  getSentKeys,
  getStoredPagePaths,
  setUpQueueTests,
} from '../../../dev/testing/uploadFixtures';
import {deleteCachedData} from '../session/deleteCachedData';
import {getCachePrefix} from '../storageKeys';

setUpQueueTests();

async function captureOffline() {
  const services = await createTestServices();
  const otherWorkspace = services.server.addWorkspace({name: 'Other Studio'});
  await services.session.refreshWorkspaces();
  services.network.setOnline(false);
  const item = await enqueueScan(services);
  async function restoreConnection() {
    services.network.setOnline(true);
    await advanceTime();
  }
  function getSentWorkspaceIds() {
    return services.server.getRequests('POST /uploads').map(request => request.query.workspaceId);
  }
  return {...services, otherWorkspace, item, restoreConnection, getSentWorkspaceIds};
}

describe('ownership', () => {
  it('sends an item to its own workspace after a switch', async () => {
    const {session, workspace, otherWorkspace, restoreConnection, getSentWorkspaceIds} =
      await captureOffline();

    await session.setActiveWorkspace(otherWorkspace.id);
    await restoreConnection();

    expect(getSentWorkspaceIds()).toEqual([workspace.id]);
  });

  it('neither shows nor sends an item to another member of its workspace', async () => {
    const services = await captureOffline();
    const colleague = addUser(services.server.state, 'member@example.com');
    addWorkspace(services.server.state, colleague, {id: services.workspace.id, role: 'member'});

    await services.session.signOut();
    await services.signIn(colleague);
    await services.restoreConnection();

    expect(services.uploadQueue.getState()).toEqual([]);
    expect(getSentKeys(services)).toEqual([]);
  });

  it('never sends an item with the token of an interrupted sign-in', async () => {
    const services = await captureOffline();
    const colleague = addUser(services.server.state, 'member@example.com');
    addWorkspace(services.server.state, colleague, {id: services.workspace.id, role: 'member'});
    services.process.failNextOperation('keyValueStorage.removeItem');
    await services.session.signOut('expired').catch(() => {});
    services.process.setInterceptor(async (name, runOperation) => {
      const result = await runOperation();
      if (name === 'secureStorage.setSecret') {
        services.process.kill();
      }
      return result;
    });
    services.signIn(colleague);
    await advanceTime();

    await services.restartApp();
    await services.restoreConnection();

    expect(getSentKeys(services)).toEqual([]);
  });

  it('neither shows nor sends an item to the same user id on another server', async () => {
    const services = await captureOffline();

    await services.session.signOut();
    await services.session.setServerUrl('https://other.slipstack.test');
    await services.signIn();
    await services.restoreConnection();

    expect(services.uploadQueue.getState()).toEqual([]);
    expect(getSentKeys(services)).toEqual([]);
  });

  it.each(['requested', 'expired'] as const)(
    'sends an item after a %s sign-out and a new sign-in',
    async reason => {
      const services = await captureOffline();

      await services.session.signOut(reason);
      await services.restoreConnection();
      await (await services.restartApp()).signIn();
      await advanceTime();

      expect(getSentKeys(services)).toEqual([services.item.localId]);
    },
  );

  it('sends an item after the cache was deleted', async () => {
    const services = await captureOffline();

    await deleteCachedData(services.platform, getCachePrefix(services.item.accountKey));
    await services.restartApp();
    await services.restoreConnection();

    expect(getSentKeys(services)).toEqual([services.item.localId]);
  });
});

describe('removal from a workspace', () => {
  async function captureAndRevoke() {
    const services = await captureOffline();
    services.server.revokeMembership(services.workspace.id);
    await services.restoreConnection();
    return services;
  }

  it('keeps an unsent scan as a failed item', async () => {
    const services = await captureAndRevoke();

    expect(services.uploadQueue.getState()).toMatchObject([
      {state: 'failed', lastError: 'workspace_removed'},
    ]);
    expect(getStoredPagePaths(services)).toHaveLength(1);
  });

  it('fails a held scan that has made no request', async () => {
    const services = await createTestServices();
    await enqueueScan(services, {isHeld: true});

    services.server.revokeMembership(services.workspace.id);
    await services.session.refreshWorkspaces();
    await advanceTime();

    expect(services.uploadQueue.getState()).toMatchObject([
      {state: 'failed', lastError: 'workspace_removed'},
    ]);
  });

  it('sends a moved scan to the chosen workspace, also after a restart', async () => {
    const services = await captureAndRevoke();
    services.network.setOnline(false);

    await services.uploadQueue.moveItem(services.item.localId, services.otherWorkspace.id);
    await services.restartApp();
    await services.restoreConnection();

    expect(services.getSentWorkspaceIds()).toEqual([
      services.workspace.id,
      services.otherWorkspace.id,
    ]);
  });

  it('offers the pages in the share sheet', async () => {
    const {uploadQueue, device, item} = await captureAndRevoke();

    await uploadQueue.shareItemCopy(item.localId);

    const contents = device.shareSheet.sharedFiles.map(file =>
      device.fileStorage.getContent(file.uri),
    );
    expect(contents).toEqual([expect.any(Uint8Array)]);
  });
});

describe('a background wake', () => {
  it('runs until the queued items have their results', async () => {
    const services = await captureOffline();
    services.process.kill();
    services.network.setOnline(true);
    const {runBackgroundTask, uploadQueue} = await services.restartApp();

    const itemsAtEnd = runBackgroundTask(new AbortController().signal).then(uploadQueue.getState);
    await advanceTime(30_000);

    expect(await itemsAtEnd).toMatchObject([{state: 'done'}]);
  });

  it('shares the limit of two uploads with the foreground app', async () => {
    const services = await createTestServices();
    services.server.stallUploads();
    const [first, second] = [
      await enqueueScan(services),
      await enqueueScan(services),
      await enqueueScan(services),
    ];

    services.runBackgroundTask(new AbortController().signal);
    await advanceTime();

    expect(getSentKeys(services)).toEqual([first.localId, second.localId]);
  });

  it('ends when its time budget does', async () => {
    const services = await createTestServices();
    services.server.stallUploads();
    await enqueueScan(services);
    const abortController = new AbortController();
    const onEnd = jest.fn();
    services.runBackgroundTask(abortController.signal).then(onEnd);
    await advanceTime();
    expect(onEnd).not.toHaveBeenCalled();

    abortController.abort();
    await advanceTime();

    expect(onEnd).toHaveBeenCalled();
  });

  it('sends nothing while the device is locked, and sends at a later wake', async () => {
    const services = await captureOffline();
    services.device.secureStorage.setLocked(true);
    const {runBackgroundTask} = await services.restartApp();
    await services.restoreConnection();

    await runBackgroundTask(new AbortController().signal);
    expect(getSentKeys(services)).toEqual([]);

    services.device.secureStorage.setLocked(false);
    runBackgroundTask(new AbortController().signal);
    await advanceTime();
    expect(getSentKeys(services)).toEqual([services.item.localId]);
  });
});
