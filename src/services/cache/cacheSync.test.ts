import {updateDocument} from '../../../dev/fakeServer/documents';
import {
  applyCacheLimits,
  createCacheServices,
  findStoredData,
  flushPromises,
  getCache,
  getCachedIds,
  IMAGE_SIZE_BYTES,
  syncCache,
} from '../../../dev/testing/cacheFixtures';
import type {TestServices} from '../../../dev/testing/createTestServices';
import {enqueueScan} from '../../../dev/testing/uploadFixtures';
import {getPageFiles} from './documentFiles';
import {MAX_CHUNK_LENGTH} from './listChunks';

function addDocuments({server}: TestServices, count: number, overrides = {}) {
  return Array.from({length: count}, (_, index) =>
    server.addDocument({createdAt: new Date(2026, 0, index + 1).toISOString(), ...overrides}),
  );
}

async function restartOffline(services: TestServices) {
  services.network.setOnline(false);
  const restarted = await services.restartApp();
  await getCache(restarted).loadList();
  return restarted;
}

describe('the cached list', () => {
  it('is complete offline after a restart', async () => {
    const services = await createCacheServices();
    const documents = addDocuments(services, 3);
    await syncCache(services);

    const restarted = await restartOffline(services);

    expect(getCache(restarted).getState().isComplete).toBe(true);
    expect(getCachedIds(restarted)).toEqual(documents.map(({id}) => id).sort());
  });

  it('follows an event of the server', async () => {
    const services = await createCacheServices();
    const document = services.server.addDocument();
    const stopListening = services.events.startListening();
    await syncCache(services);

    updateDocument(document, {vendorName: 'Westline Rail'});
    services.server.publishEvent({type: 'document.changed', workspaceId: document.workspaceId});
    await flushPromises();
    stopListening();

    expect(getCache(services).getListEntry(document.id)?.vendorName).toBe('Westline Rail');
  });

  it('coalesces the syncs that are requested during a sync', async () => {
    const services = await createCacheServices();
    services.server.stallRequests('GET /documents/sync');
    getCache(services).syncDocuments();
    await flushPromises();

    const syncs = [1, 2, 3].map(() => getCache(services).syncDocuments());
    services.server.resumeRequests();
    await Promise.all(syncs);

    expect(services.server.getRequests('GET /documents/sync')).toHaveLength(2);
  });

  it('is stored in chunks of bounded length', async () => {
    const services = await createCacheServices();
    addDocuments(services, 120, {notes: 'n'.repeat(5000)});

    await syncCache(services);

    const lengths = [...services.device.keyValueStorage.entries.values()].map(text => text.length);
    expect(Math.max(...lengths)).toBeLessThanOrEqual(MAX_CHUNK_LENGTH);
    expect(getCachedIds(await restartOffline(services))).toHaveLength(120);
  });

  it.each([
    ['a damaged chunk', /list\/0$/, '[{"id":'],
    ['another format version', /list\/metadata$/, '{"formatVersion":99}'],
  ])('is downloaded again after %s', async (_, keyPattern, value) => {
    const services = await createCacheServices();
    const {id} = services.server.addDocument();
    await syncCache(services);
    const {entries} = services.device.keyValueStorage;
    entries.set(
      [...entries.keys()].find(key => keyPattern.test(key))!,
      value,
    );
    const warn = jest.spyOn(console, 'warn').mockImplementation();

    const restarted = await services.restartApp();
    await syncCache(restarted);

    warn.mockRestore();
    expect(getCachedIds(restarted)).toEqual([id]);
  });

  it('keeps its rows and reports the failure of a sync', async () => {
    const services = await createCacheServices();
    services.server.addDocument();
    await syncCache(services);
    services.server.failRequests('GET /documents/sync', 'service_unavailable');

    await syncCache(services);

    expect(getCache(services).getState()).toMatchObject({
      documents: {length: 1},
      syncError: {code: 'service_unavailable'},
    });
  });

  it('holds only the latest documents of a workspace that exceeds the limit', async () => {
    const services = applyCacheLimits(await createCacheServices(), {maxListCount: 2});
    const documents = addDocuments(services, 5);

    await syncCache(services);

    expect(getCachedIds(services)).toEqual(
      documents
        .slice(3)
        .map(({id}) => id)
        .sort(),
    );
    expect(getCache(services).getState()).toMatchObject({isComplete: false, isTruncated: true});
  });

  it('becomes truncated when it grows past the limit', async () => {
    const limits = {maxListCount: 2, recentDocumentCount: 0};
    const services = applyCacheLimits(await createCacheServices(), limits);
    addDocuments(services, 2);
    await syncCache(services);
    addDocuments(services, 1);

    await syncCache(services);

    expect(getCache(services).getState()).toMatchObject({
      isTruncated: true,
      documents: {length: 2},
    });
  });

  it('stores the addresses of the mailboxes', async () => {
    const services = await createCacheServices();
    services.server.addDocument({mailboxId: 'mailbox-1', mailboxAddress: 'bills@example.com'});
    await syncCache(services);

    const {mailboxAddresses} = getCache(await restartOffline(services)).getState();

    expect(mailboxAddresses).toEqual({'mailbox-1': 'bills@example.com'});
  });
});

describe('cached details and files', () => {
  it('include the most recent documents with their pages', async () => {
    const services = applyCacheLimits(await createCacheServices(), {recentDocumentCount: 1});
    const [older, newer] = addDocuments(services, 2);
    await syncCache(services);

    const cache = getCache(await restartOffline(services));

    expect(await cache.readDetail(older!.id)).toBeNull();
    expect(await cache.readDetail(newer!.id)).toMatchObject({id: newer!.id});
    await expect(cache.getFileUri(getPageFiles(newer!)[0]!)).resolves.toContain(newer!.id);
  });

  it('include an older document that needs review', async () => {
    const services = applyCacheLimits(await createCacheServices(), {recentDocumentCount: 1});
    const [older] = addDocuments(services, 2);
    updateDocument(older!, {status: 'needs_review'});
    await syncCache(services);

    const cache = getCache(await restartOffline(services));

    expect(await cache.readDetail(older!.id)).toMatchObject({id: older!.id});
  });

  it('include an upload of this device', async () => {
    const services = await createCacheServices();
    const stopListening = services.events.startListening();
    await flushPromises();
    services.server.failRequests('GET /documents/sync', 'service_unavailable');
    const finishedId = new Promise<string>(resolve =>
      services.uploadQueue.subscribeToEvents(({item}) => resolve(item.documentId!)),
    );

    await enqueueScan(services);
    const documentId = await finishedId;
    await flushPromises();
    stopListening();

    expect(await getCache(services).readDetail(documentId)).toMatchObject({id: documentId});
  });

  it('are refreshed when the document changes', async () => {
    const services = applyCacheLimits(await createCacheServices(), {recentDocumentCount: 0});
    const document = services.server.addDocument();
    await syncCache(services);
    await getCache(services).fetchDetail(document.id);

    updateDocument(document, {notes: 'Client lunch'});
    await syncCache(services);

    expect(await getCache(services).readDetail(document.id)).toMatchObject({notes: 'Client lunch'});
  });

  it('are not replaced by an older response', async () => {
    const services = await createCacheServices();
    const document = services.server.addDocument();
    const olderVersion = {...document};
    updateDocument(document, {notes: 'Client lunch'});
    await syncCache(services);

    await getCache(services).storeDetail(olderVersion);

    expect(getCache(services).getListEntry(document.id)?.notes).toBe('Client lunch');
  });

  it('evict the least recently used file at the size limit', async () => {
    const limits = {maxFileBytes: 2 * IMAGE_SIZE_BYTES};
    const services = applyCacheLimits(await createCacheServices(), limits);
    const [first, second, third] = addDocuments(services, 3).flatMap(getPageFiles);

    for (const file of [first, second, first, third]) {
      await getCache(services).getFileUri(file!);
    }

    expect([first, second, third].map(file => findStoredData(services, file!.name).length)).toEqual(
      [1, 0, 1],
    );
  });

  it('evict the oldest detail at the count limit', async () => {
    const services = applyCacheLimits(await createCacheServices(), {maxDetailCount: 1});
    const [first, second] = addDocuments(services, 2);

    await getCache(services).fetchDetail(first!.id);
    await getCache(services).fetchDetail(second!.id);

    expect(findStoredData(services, `details/${first!.id}`)).toEqual([]);
  });

  it('download a file once for concurrent requests', async () => {
    const services = await createCacheServices();
    const handleDownload = jest.fn(async () => ({status: 200}));
    services.device.fileStorage.setDownloadHandler(handleDownload);
    const files = addDocuments(services, 10).flatMap(getPageFiles);

    await Promise.all([...files, ...files].map(file => getCache(services).getFileUri(file)));

    expect(handleDownload).toHaveBeenCalledTimes(10);
  });
});
