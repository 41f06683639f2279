import {createTestServices} from '../../../dev/testing/createTestServices';
import {
  advanceTime,
  enqueueScan,
  getSentKeys,
  getStoredPagePaths,
  setUpQueueTests,
} from '../../../dev/testing/uploadFixtures';

setUpQueueTests();

const PROCESSING_TIME_MS = 5000;

async function finishUpload() {
  const services = await createTestServices();
  services.events.startListening();
  const {localId} = await enqueueScan(services);
  await advanceTime(PROCESSING_TIME_MS);
  const getItem = () => services.uploadQueue.getItem(localId);
  expect(getItem()?.state).toBe('done');
  return {...services, getItem, documentId: String(getItem()?.documentId)};
}

describe('replays', () => {
  it('yields the original document after a lost response', async () => {
    const services = await createTestServices();
    services.server.failRequests('POST /uploads', 'lost_response', 1);

    const {localId} = await enqueueScan(services);
    await advanceTime(10_000 + PROCESSING_TIME_MS);

    expect(getSentKeys(services)).toEqual([localId, localId]);
    expect(services.uploadQueue.getItem(localId)?.result?.status).toBe('ready');
  });

  it('keeps the pages for a replay while the record cannot be updated', async () => {
    const services = await createTestServices();
    services.server.stallUploads();
    const {localId} = await enqueueScan(services);
    services.device.keyValueStorage.setFull(true);
    services.server.resumeRequests();
    await advanceTime(PROCESSING_TIME_MS);
    const {documentId} = services.uploadQueue.getItem(localId) ?? {};

    const {uploadQueue} = await services.restartApp();
    await advanceTime(PROCESSING_TIME_MS);

    expect(uploadQueue.getItem(localId)).toMatchObject({state: 'done', documentId});
  });
});

describe('results', () => {
  it('polls until the result appears when no event arrives', async () => {
    const services = await createTestServices();
    services.server.failRequests('GET /documents/', 'network_error', 3);

    const {localId} = await enqueueScan(services);
    await advanceTime(30_000);

    expect(services.uploadQueue.getItem(localId)).toMatchObject({
      state: 'done',
      result: {status: 'ready'},
    });
  });

  it('fetches the result on an event, before the first poll', async () => {
    const services = await createTestServices();
    services.events.startListening();
    const {localId} = await enqueueScan(services);
    await advanceTime();

    services.server.publishEvent({
      type: 'document.changed',
      documentId: String(services.uploadQueue.getItem(localId)?.documentId),
    });
    await advanceTime();

    expect(services.uploadQueue.getItem(localId)?.state).toBe('done');
  });

  it('emits finished once', async () => {
    const services = await createTestServices();
    services.events.startListening();
    const listener = jest.fn();
    services.uploadQueue.subscribeToEvents(listener);

    const {localId} = await enqueueScan(services);
    await advanceTime(60_000);

    expect(listener.mock.calls).toEqual([
      [{type: 'finished', item: services.uploadQueue.getItem(localId)}],
    ]);
  });

  it('does not announce a result that arrives during a sign-out', async () => {
    const services = await createTestServices();
    const listener = jest.fn();
    services.uploadQueue.subscribeToEvents(listener);
    services.device.fileStorage.setDownloadHandler(async () => {
      await services.session.signOut();
      return {status: 404};
    });

    await enqueueScan(services);
    await advanceTime(PROCESSING_TIME_MS);

    expect(services.session.getState().status).toBe('signedOut');
    expect(listener).not.toHaveBeenCalled();
  });

  it('deletes the pages once the result is stored', async () => {
    expect(getStoredPagePaths(await finishUpload())).toEqual([]);
  });

  it('keeps only the latest 50 finished items', async () => {
    const services = await createTestServices();
    const localIds = [];
    for (let index = 0; index < 52; index += 1) {
      localIds.push((await enqueueScan(services)).localId);
    }

    await advanceTime(60_000);

    expect(services.uploadQueue.getState().map(item => item.localId)).toEqual(localIds.slice(2));
  });

  it('clears finished items and keeps unsent ones', async () => {
    const services = await finishUpload();
    services.network.setOnline(false);
    const unsentItem = await enqueueScan(services);

    await services.uploadQueue.clearFinishedItems();

    expect(services.uploadQueue.getState()).toEqual([unsentItem]);
  });
});

describe('the data of a finished item', () => {
  it('leaves the device when its document is deleted', async () => {
    const {server, getItem, documentId} = await finishUpload();

    server.state.documents.length = 0;
    server.publishEvent({type: 'document.removed', documentId});
    await advanceTime();

    expect(getItem()).toBeUndefined();
  });

  it('leaves the device when its document was deleted while offline', async () => {
    const {server, network, getItem} = await finishUpload();
    network.setOnline(false);

    server.state.documents.length = 0;
    network.setOnline(true);
    await advanceTime();

    expect(getItem()).toBeUndefined();
  });

  it('leaves the device on removal from the workspace', async () => {
    const {server, session, device, workspace, documentId} = await finishUpload();

    server.revokeMembership(workspace.id);
    await session.refreshWorkspaces();
    await advanceTime();

    expect([...device.keyValueStorage.entries.values()].join()).not.toContain(documentId);
  });

  it('leaves the device on sign-out', async () => {
    const {session, device, documentId} = await finishUpload();

    await session.signOut();

    expect([...device.keyValueStorage.entries.values()].join()).not.toContain(documentId);
  });
});
