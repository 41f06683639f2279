import {createTestServices, type TestServices} from '../../../dev/testing/createTestServices';
import {
  advanceTime,
  createFile,
  getStoredPagePaths,
  setUpQueueTests,
} from '../../../dev/testing/uploadFixtures';
import {MAX_FILE_SIZE_BYTES} from '../../../server/src/domain/limits';
import type {ExternalFile} from '../../platform/types';
import {importFiles} from './importFiles';

setUpQueueTests();

function getDestination({session, workspace}: TestServices) {
  return {accountKey: String(session.getState().account?.key), workspaceId: workspace.id};
}

function createPdfOfSize({device}: TestServices, sizeBytes: number) {
  return device.fileStorage.createExternalFile(
    'large.pdf',
    Buffer.concat([Buffer.from('%PDF-1.7')], sizeBytes),
  );
}

describe('import', () => {
  function runImport(services: TestServices, files: ExternalFile[]) {
    services.network.setOnline(false);
    return importFiles({...services, ...services.platform}, files, getDestination(services));
  }

  it.each([
    ['SCAN.PDF', 'pdf', 'application/pdf'],
    ['photo.jpeg', 'jpeg', 'image/jpeg'],
    ['photo.jpg', 'heic', 'image/heic'],
    ['screenshot', 'png', 'image/png'],
    ['invoice.txt', 'xml', 'application/xml'],
  ] as const)('accepts %s with %s content', async (name, format, mimeType) => {
    const services = await createTestServices();

    await runImport(services, [createFile(services, {name, format})]);

    expect(services.uploadQueue.getState()).toMatchObject([{pages: [{name, mimeType}]}]);
  });

  it('queues the valid files and names each rejected one', async () => {
    const services = await createTestServices();

    const report = await runImport(services, [
      createFile(services, {name: 'notes.pdf', format: 'text'}),
      services.device.fileStorage.createExternalFile('blank.pdf', new Uint8Array()),
      createFile(services),
      {uri: 'memory://external/missing', name: 'gone.pdf', sizeBytes: 10},
    ]);

    expect(report).toEqual({
      queuedCount: 1,
      rejectedFiles: [
        {name: 'notes.pdf', rejection: 'unsupported_type'},
        {name: 'blank.pdf', rejection: 'empty'},
        {name: 'gone.pdf', rejection: 'unreadable'},
      ],
    });
    expect(getStoredPagePaths(services)).toHaveLength(1);
  });

  it('accepts a file of exactly 20 MB', async () => {
    const services = await createTestServices();

    const report = await runImport(services, [createPdfOfSize(services, MAX_FILE_SIZE_BYTES)]);

    expect(report.queuedCount).toBe(1);
  });

  it('rejects a file over 20 MB whose source reports no size', async () => {
    const services = await createTestServices();
    const file = {...createPdfOfSize(services, MAX_FILE_SIZE_BYTES + 1), sizeBytes: null};

    const report = await runImport(services, [file]);

    expect(report.rejectedFiles).toEqual([{name: 'large.pdf', rejection: 'too_large'}]);
  });
});

describe('the share inbox', () => {
  async function receiveShare(services: TestServices, files = [createFile(services)]) {
    services.network.setOnline(false);
    services.device.shareIntake.receiveFiles(files);
    await advanceTime();
  }

  function confirmShares(services: TestServices) {
    return services.shareInbox.confirmShares(
      services.shareInbox.getState(),
      getDestination(services),
    );
  }

  it('keeps a share through a cold start and a sign-in', async () => {
    const signedOutServices = await createTestServices({isSignedIn: false});
    await receiveShare(signedOutServices);

    const services = await signedOutServices.restartApp();
    await services.signIn();
    await advanceTime();
    await confirmShares(services);

    expect(services.uploadQueue.getState()).toMatchObject([{source: 'share'}]);
  });

  it('validates each file before the confirmation', async () => {
    const services = await createTestServices();

    await receiveShare(services, [
      createFile(services),
      createFile(services, {format: 'text'}),
      createPdfOfSize(services, MAX_FILE_SIZE_BYTES + 1),
    ]);

    expect(services.shareInbox.getState().map(share => share.rejection)).toEqual([
      null,
      'unsupported_type',
      'too_large',
    ]);
  });

  it('queues only the valid files and empties the inbox', async () => {
    const services = await createTestServices();
    await receiveShare(services, [createFile(services, {format: 'text'}), createFile(services)]);

    expect(await confirmShares(services)).toBe(1);

    expect(await services.device.shareIntake.getSharedFiles()).toEqual([]);
  });

  it('does not offer a file again that was queued just before a kill', async () => {
    const services = await createTestServices();
    await receiveShare(services);
    services.process.failNextOperation('shareIntake.removeSharedFiles');
    await confirmShares(services);

    const {shareInbox, uploadQueue} = await services.restartApp();
    await advanceTime();

    expect(shareInbox.getState()).toEqual([]);
    expect(uploadQueue.getState()).toHaveLength(1);
  });

  it('keeps a file pending while the disk is full', async () => {
    const services = await createTestServices();
    await receiveShare(services);
    services.device.fileStorage.setFull(true);

    await confirmShares(services);
    expect(services.shareInbox.getState()).toMatchObject([{rejection: 'storage_full'}]);

    services.device.fileStorage.setFull(false);
    expect(await confirmShares(services)).toBe(1);
  });
});
