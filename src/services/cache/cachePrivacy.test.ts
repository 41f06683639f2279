import {updateDocument} from '../../../dev/fakeServer/documents';
import {addUser} from '../../../dev/fakeServer/state';
import {
  changeAccess,
  createCacheServices,
  findStoredData,
  flushPromises,
  getCache,
  getCachedIds,
  stallDownloads,
  syncCache,
} from '../../../dev/testing/cacheFixtures';
import type {TestServices} from '../../../dev/testing/createTestServices';
import {getPageFiles} from './documentFiles';

/** Caches the list entry, detail and images of a document that another person uploaded. */
async function createCachedDocument() {
  const services = await createCacheServices();
  const document = services.server.addDocument({uploaderId: 'colleague', tags: ['travel']});
  await syncCache(services);
  expect(findStoredData(services, document.id).length).toBeGreaterThan(3);
  return {services, document};
}

function deleteAllDocuments({server}: TestServices) {
  server.state.documents = [];
}

describe('a document leaves the device', () => {
  it('when it was deleted while the app was closed', async () => {
    const {services, document} = await createCachedDocument();
    deleteAllDocuments(services);

    await syncCache(await services.restartApp());

    expect(findStoredData(services, document.id)).toEqual([]);
  });

  it('when the scope narrows', async () => {
    const {services, document} = await createCachedDocument();
    const ownDocument = services.server.addDocument();
    changeAccess(services, {visibility: 'own'});

    await syncCache(services);

    expect(findStoredData(services, document.id)).toEqual([]);
    expect(getCachedIds(services)).toEqual([ownDocument.id]);
  });

  it('when it loses the tag through which it was visible', async () => {
    const {services, document} = await createCachedDocument();
    changeAccess(services, {visibility: 'tags', visibleTags: ['travel']});
    await syncCache(services);
    updateDocument(document, {tags: []});

    await syncCache(services);

    expect(findStoredData(services, document.id)).toEqual([]);
  });

  it('when its detail answers 404', async () => {
    const {services, document} = await createCachedDocument();
    deleteAllDocuments(services);

    await expect(getCache(services).fetchDetail(document.id)).rejects.toMatchObject({
      code: 'not_found',
    });

    expect(findStoredData(services, document.id)).toEqual([]);
  });

  it('when the member is removed', async () => {
    const {services, document} = await createCachedDocument();
    services.server.revokeMembership(services.workspace.id);

    await syncCache(services);

    expect(findStoredData(services, document.id)).toEqual([]);
  });

  it('when its workspace is not the active one', async () => {
    const {services, document} = await createCachedDocument();
    const otherWorkspace = services.server.addWorkspace();
    await services.session.refreshWorkspaces();
    await services.session.setActiveWorkspace(otherWorkspace.id);
    deleteAllDocuments(services);

    services.foreground.emit();
    await flushPromises();

    expect(findStoredData(services, document.id)).toEqual([]);
  });

  it('when the storage is full', async () => {
    const {services, document} = await createCachedDocument();
    deleteAllDocuments(services);
    services.device.keyValueStorage.setFull(true);
    const warn = jest.spyOn(console, 'warn').mockImplementation();

    await syncCache(services);

    warn.mockRestore();
    expect(findStoredData(services, document.id)).toEqual([]);
  });

  it('when the local cache is deleted', async () => {
    const {services, document} = await createCachedDocument();

    await services.documentCache.clearCache();

    expect(findStoredData(services, document.id)).toEqual([]);
    expect(getCachedIds(services)).toEqual([]);
  });

  it('together with an export that may contain it', async () => {
    const {services} = await createCachedDocument();
    await getCache(services).downloadExport('/documents/export', 'documents.csv');
    deleteAllDocuments(services);

    await syncCache(services);

    expect(findStoredData(services, 'documents.csv')).toEqual([]);
  });

  it('with a signal to the subscribers', async () => {
    const {services, document} = await createCachedDocument();
    const listener = jest.fn();
    services.documentCache.subscribeToRemovals(listener);
    changeAccess(services, {visibility: 'own'});

    await syncCache(services);

    expect(listener.mock.calls).toMatchObject([[{documentIds: [document.id]}]]);
  });
});

describe('work in flight', () => {
  it('does not store an image of a document that was purged meanwhile', async () => {
    const services = await createCacheServices();
    const resumeDownloads = stallDownloads(services);
    services.server.addDocument();
    await syncCache(services);
    deleteAllDocuments(services);
    await syncCache(services);

    resumeDownloads(404);
    await flushPromises();

    expect([...services.device.fileStorage.files.keys()]).toEqual([]);
  });

  it('does not store an image after sign-out', async () => {
    const services = await createCacheServices();
    const resumeDownloads = stallDownloads(services);
    const download = getCache(services).getFileUri(getPageFiles(services.server.addDocument())[0]!);
    await flushPromises();
    await services.session.signOut();

    resumeDownloads(200);

    await expect(download).rejects.toMatchObject({code: 'cancelled'});
    expect([...services.device.fileStorage.files.keys()]).toEqual([]);
  });

  it('does not restore a purged document from the response of an edit', async () => {
    const {services, document} = await createCachedDocument();
    deleteAllDocuments(services);
    await syncCache(services);

    await getCache(services).storeDetail(document);

    expect(findStoredData(services, document.id)).toEqual([]);
  });

  it('does not store a sync page after the account has changed', async () => {
    const services = await createCacheServices();
    const document = services.server.addDocument();
    services.server.stallRequests('GET /documents/sync');
    const sync = getCache(services).syncDocuments();
    await flushPromises();
    await services.session.signOut('expired');
    await services.signIn(addUser(services.server.state, 'other@example.com', 'Demo Member'));

    services.server.resumeRequests();
    await sync;

    expect(findStoredData(services, document.id)).toEqual([]);
  });
});

it('serves nothing from a cache that was obtained before sign-out', async () => {
  const {services, document} = await createCachedDocument();
  const cache = getCache(services);

  await services.session.signOut();

  expect(cache.getState().documents).toEqual([]);
  expect(await cache.readDetail(document.id)).toBeNull();
});
