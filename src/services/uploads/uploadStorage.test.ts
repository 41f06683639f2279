import {createTestServices} from '../../../dev/testing/createTestServices';
import {
  advanceTime,
  createFile,
  enqueueScan,
  getSentKeys,
  getStoredPagePaths,
  readPageLabels,
  setUpQueueTests,
} from '../../../dev/testing/uploadFixtures';
import {getRejectionReason} from './FileRejectedError';
import {getRecordKey} from './uploadPaths';

setUpQueueTests();

async function createOfflineServices() {
  const services = await createTestServices();
  services.network.setOnline(false);
  return services;
}

async function restartApp(services: Awaited<ReturnType<typeof createTestServices>>) {
  const restarted = await services.restartApp();
  await restarted.uploadQueue.loadItems();
  return restarted;
}

describe('enqueueing', () => {
  it('copies each page outside the cache, under a unique relative path, before it resolves', async () => {
    const services = await createOfflineServices();

    const items = [await enqueueScan(services), await enqueueScan(services)];

    const paths = items.map(item => item.pages[0]?.path);
    expect(getStoredPagePaths(services)).toEqual(paths);
    expect(new Set(paths).size).toBe(2);
  });

  it('restores the items in order after a restart', async () => {
    const services = await createOfflineServices();
    const items = [await enqueueScan(services), await enqueueScan(services)];

    const {uploadQueue} = await restartApp(services);

    expect(uploadQueue.getState()).toEqual(items);
  });

  it('writes one record when it adds an item to 500 others', async () => {
    const services = await createOfflineServices();
    for (let index = 0; index < 500; index += 1) {
      await enqueueScan(services);
    }
    const keyValueCalls: unknown[] = [];
    services.process.setInterceptor((name, runOperation, [key]) => {
      if (name.startsWith('keyValueStorage')) {
        keyValueCalls.push([name, key]);
      }
      return runOperation();
    });

    const {localId} = await enqueueScan(services);

    expect(keyValueCalls).toEqual([['keyValueStorage.setItem', getRecordKey(localId)]]);
  });

  it('creates one item for concurrent calls with the same localId', async () => {
    const services = await createOfflineServices();

    await Promise.all([
      enqueueScan(services, {localId: 'draft'}),
      enqueueScan(services, {localId: 'draft'}),
    ]);

    expect(services.uploadQueue.getState()).toHaveLength(1);
  });

  it.each(['fileStorage', 'keyValueStorage'] as const)(
    'leaves nothing behind when %s is full',
    async storageName => {
      const services = await createOfflineServices();
      services.device[storageName].setFull(true);

      expect(await enqueueScan(services).catch(getRejectionReason)).toBe('storage_full');

      expect(getStoredPagePaths(services)).toEqual([]);
      expect((await restartApp(services)).uploadQueue.getState()).toEqual([]);
    },
  );

  it('rejects a document with 31 pages', async () => {
    const services = await createOfflineServices();
    const pages = Array.from({length: 31}, () => createFile(services));

    expect(await enqueueScan(services, {pages}).catch(getRejectionReason)).toBe('too_many_pages');
  });
});

describe('recovery', () => {
  it('reads a record of format version 1', async () => {
    const services = await createOfflineServices();
    const item = {
      localId: 'stored',
      accountKey: services.session.getState().account?.key,
      workspaceId: services.workspace.id,
      source: 'camera',
      mode: 'batch',
      sequenceNumber: 7,
      createdAtMs: 1_800_000_000_000,
      directory: 'uploads/a/w/stored',
      revision: 1,
      pages: [
        {
          path: 'uploads/a/w/stored/camera-r1-p1of1.jpg',
          name: 'scan-1.jpg',
          mimeType: 'image/jpeg',
        },
      ],
      state: 'failed',
      progress: 0,
      attempts: 4,
      nextAttemptAtMs: null,
      lastError: 'timeout',
      documentId: null,
      result: null,
    };
    services.device.keyValueStorage.entries.set(
      'uploads/stored',
      JSON.stringify({formatVersion: 1, item}),
    );

    expect((await restartApp(services)).uploadQueue.getState()).toEqual([item]);
  });

  it('keeps the other items when one record is damaged', async () => {
    const services = await createOfflineServices();
    const damagedItem = await enqueueScan(services);
    const intactItem = await enqueueScan(services);
    services.device.keyValueStorage.entries.set(getRecordKey(damagedItem.localId), '{"formatV');

    const {uploadQueue} = await restartApp(services);

    expect(uploadQueue.getItem(intactItem.localId)).toEqual(intactItem);
  });

  it('sends the pages of a damaged record in order, under the same key', async () => {
    const services = await createOfflineServices();
    const labels = Array.from({length: 11}, (_, index) => `page ${index + 1}`);
    const {localId} = await enqueueScan(services, {
      pages: labels.map(label => createFile(services, {label})),
    });
    services.device.keyValueStorage.entries.set(getRecordKey(localId), 'null');

    await restartApp(services);
    services.network.setOnline(true);
    await advanceTime();

    expect(getSentKeys(services)).toEqual([localId]);
    expect(await readPageLabels(services.server.getRequests('POST /uploads')[0]!)).toEqual(labels);
  });

  it('reads the records one by one when the batch read fails', async () => {
    const services = await createOfflineServices();
    const item = await enqueueScan(services);
    services.device.keyValueStorage.getMany = () => Promise.reject(new Error('Row too big'));

    expect((await restartApp(services)).uploadQueue.getState()).toEqual([item]);
  });

  it('discards the pages of a document that was killed while they were being copied', async () => {
    const services = await createOfflineServices();
    services.process.setInterceptor(async (name, runOperation) => {
      if (name === 'fileStorage.importFile' && getStoredPagePaths(services).length === 1) {
        services.process.kill();
      }
      return runOperation();
    });
    enqueueScan(services, {pages: [createFile(services), createFile(services)]});
    await advanceTime();

    const {uploadQueue} = await restartApp(services);

    expect(uploadQueue.getState()).toEqual([]);
    expect(getStoredPagePaths(services)).toEqual([]);
  });

  it('does not restore a deleted item', async () => {
    const services = await createOfflineServices();
    const {localId} = await enqueueScan(services);

    await services.uploadQueue.deleteItem(localId);

    expect((await restartApp(services)).uploadQueue.getState()).toEqual([]);
    expect(getStoredPagePaths(services)).toEqual([]);
  });
});

describe('a held item', () => {
  async function enqueueHeldScan() {
    const services = await createTestServices();
    const {localId} = await enqueueScan(services, {
      isHeld: true,
      pages: [createFile(services, {label: 'original'})],
    });
    const replacePages = () =>
      services.uploadQueue.replacePages(localId, [createFile(services, {label: 'cropped'})]);
    async function readSentLabels() {
      await advanceTime();
      return Promise.all(services.server.getRequests('POST /uploads').map(readPageLabels));
    }
    return {...services, localId, replacePages, readSentLabels};
  }

  it('is sent with its replaced pages once it is released', async () => {
    const {uploadQueue, localId, replacePages, readSentLabels} = await enqueueHeldScan();
    await advanceTime(60_000);

    await replacePages();
    uploadQueue.releaseItem(localId);

    expect(await readSentLabels()).toEqual([['cropped']]);
  });

  it('is sent unchanged after a kill', async () => {
    const services = await enqueueHeldScan();

    await services.restartApp();

    expect(await services.readSentLabels()).toEqual([['original']]);
  });

  it('keeps its pages when the replacement cannot be saved', async () => {
    const {uploadQueue, process, localId, replacePages, readSentLabels} = await enqueueHeldScan();
    process.failNextOperation('keyValueStorage.setItem');

    await expect(replacePages()).rejects.toThrow();
    uploadQueue.releaseItem(localId);

    expect(await readSentLabels()).toEqual([['original']]);
  });

  it('is recovered with the pages that were sent, not those of an unsaved replacement', async () => {
    const services = await enqueueHeldScan();
    services.server.stallUploads();
    services.process.failNextOperation('keyValueStorage.setItem');
    services.process.failNextOperation('fileStorage.listDirectory');
    await services.replacePages().catch(() => {});
    services.uploadQueue.releaseItem(services.localId);
    await advanceTime();

    services.device.keyValueStorage.entries.set(getRecordKey(services.localId), 'null');
    await services.restartApp();

    expect(await services.readSentLabels()).toEqual([['original'], ['original']]);
  });

  it('cannot be changed after its release', async () => {
    const {uploadQueue, localId, replacePages} = await enqueueHeldScan();

    uploadQueue.releaseItem(localId);

    await expect(replacePages()).rejects.toThrow('is not held');
  });
});
