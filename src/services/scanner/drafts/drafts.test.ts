import fc from 'fast-check';
import {createTestServices, type TestServices} from '../../../../dev/testing/createTestServices';
import {addUser} from '../../../../dev/fakeServer/state';
import {
  createScanServices,
  createShot,
  readImage,
  readQueuedImages,
} from '../../../../dev/testing/scanFixtures';
import {StorageFullError} from '../../../platform/FileStorage';

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});
afterEach(() => jest.clearAllTimers());

const runPendingWork = () => jest.advanceTimersByTimeAsync(100);

function getEditor({scanner, session, workspace}: TestServices, workspaceId = workspace.id) {
  return scanner.getDraftEditor(session.getState().account!.key, workspaceId);
}

async function addPages(app: TestServices, ...labels: string[]) {
  for (const label of labels) {
    await getEditor(app).addPage(createShot(app.device, label), 'multipage');
  }
}

async function createAppWithPages(...labels: string[]) {
  const app = await createScanServices();
  await addPages(app, ...labels);
  await runPendingWork();
  return app;
}

async function restartApp(app: TestServices) {
  const restarted = await app.restartApp();
  await runPendingWork();
  return restarted;
}

const getPageId = (app: TestServices, index: number) =>
  getEditor(app).getState().pages[index]?.id ?? '';
const readPages = (app: TestServices) =>
  getEditor(app)
    .getState()
    .pages.map(page => readImage(app.device, page.imagePath));
const listDraftFiles = ({device}: TestServices) =>
  [...device.fileStorage.files.keys()].filter(path => path.startsWith('drafts/'));

it('queues the cropped pages as one document, in the chosen order', async () => {
  const app = await createAppWithPages('a', 'b', 'c');

  await getEditor(app).movePage(getPageId(app, 2), -1);
  await getEditor(app).submitDraft();

  expect(readQueuedImages(app)).toEqual([['a|48x64', 'c|48x64', 'b|48x64']]);
});

it('leaves no draft files after queuing', async () => {
  const app = await createAppWithPages('a', 'b');

  await getEditor(app).submitDraft();

  expect(listDraftFiles(app)).toEqual([]);
});

it('stores the next page while an earlier one is being cropped', async () => {
  const app = await createScanServices();
  app.photoProcessor.pauseDecoding();

  await addPages(app, 'a', 'b');

  expect(readPages(app)).toEqual(['a', 'b']);
});

it('restores a rotated page after a kill', async () => {
  const app = await createAppWithPages('a', 'b');
  await Promise.all([
    getEditor(app).editPage(getPageId(app, 1), {quarterTurns: 1}),
    runPendingWork(),
  ]);

  expect(readPages(await restartApp(app))).toEqual(['a|48x64', 'b|64x48']);
});

it('puts a retake at the position of the page that it replaces', async () => {
  const app = await createAppWithPages('a', 'b');

  await getEditor(app).addPage(
    {...createShot(app.device, 'c'), replacedPageId: getPageId(app, 0)},
    'multipage',
  );

  expect(readPages(app)).toEqual(['c', 'b|48x64']);
});

it('refuses the 31st page', async () => {
  const app = await createScanServices();
  await addPages(app, ...Array(30).fill('a'));

  await expect(addPages(app, 'b')).rejects.toMatchObject({reason: 'too_many_pages'});
});

it('keeps the draft when the disk is too full to queue it', async () => {
  const app = await createAppWithPages('a');
  app.device.fileStorage.setFull(true);

  await expect(getEditor(app).submitDraft()).rejects.toBeInstanceOf(StorageFullError);

  app.device.fileStorage.setFull(false);
  expect(readPages(await restartApp(app))).toEqual(['a|48x64']);
});

it('discards a draft on a full disk', async () => {
  const app = await createAppWithPages('a');
  app.device.fileStorage.setFull(true);
  app.device.keyValueStorage.setFull(true);

  await getEditor(app).discardDraft();

  expect(listDraftFiles(app)).toEqual([]);
});

it('sends the whole photo when it cannot be decoded', async () => {
  const app = await createScanServices({
    photoProcessor: {decodePhoto: () => Promise.reject(new Error('Damaged'))},
  });
  await addPages(app, 'a');

  await getEditor(app).submitDraft();

  expect(readQueuedImages(app)).toEqual([['a']]);
});

it('recovers the photos of a damaged record', async () => {
  const app = await createAppWithPages('a', 'b');
  const {entries} = app.device.keyValueStorage;
  entries.set(
    [...entries.keys()].find(key => key.startsWith('drafts/'))!,
    '{"formatVersion":1,"dr',
  );

  expect(readPages(await restartApp(app))).toEqual(['a', 'b']);
});

it('opens a record of format version 1', async () => {
  const app = await createScanServices();
  const directory = `drafts/${app.session.getState().account!.key}/${app.workspace.id}`;
  const path = `${directory}/photo-1.jpg`;
  await app.device.fileStorage.importFile(createShot(app.device, 'a').photo.uri, path);
  const layout =
    '{"photoSize":{"width":48,"height":64},"corners":null,"detectedCorners":null,"quarterTurns":1,"warning":"dark"}';
  const page = `{"id":"1","photoPath":"${path}","imagePath":"${path}","layout":${layout}}`;
  await app.device.keyValueStorage.setItem(
    directory,
    `{"formatVersion":1,"draft":{"localId":"x","mode":"single","isSubmitted":false,"pages":[${page}]}}`,
  );

  expect(getEditor(await restartApp(app)).getState()).toMatchObject({
    mode: 'single',
    pages: [{layout: {quarterTurns: 1}}],
  });
});

it('hides a draft from another workspace', async () => {
  const app = await createAppWithPages('a');
  const otherEditor = getEditor(app, app.server.addWorkspace().id);

  await otherEditor.loadDraft();

  expect(otherEditor.getState().pages).toEqual([]);
});

it('hides a draft from another account', async () => {
  const app = await createAppWithPages('a');
  app.network.setOnline(true);
  await app.session.signOut();

  await app.signIn(addUser(app.server.state, 'member@example.com', 'Demo Member'));
  await getEditor(app).loadDraft();

  expect(readPages(app)).toEqual([]);
});

it('moves the draft of a removed workspace to the queue, where it can be saved', async () => {
  const app = await createTestServices();
  await addPages(app, 'a');

  app.server.revokeMembership(app.workspace.id);
  await app.session.refreshWorkspaces();
  await runPendingWork();

  expect(app.uploadQueue.getState()).toMatchObject([
    {state: 'failed', lastError: 'workspace_removed'},
  ]);
});

it('keeps each confirmed page exactly once when storage fails or the app is killed at any call', async () => {
  const anyStep = fc.record({
    operation: fc.constantFrom('add', 'add', 'move', 'rotate', 'remove', 'submit'),
    pageIndex: fc.nat(2),
    fault: fc.option(fc.record({kind: fc.constantFrom('kill', 'error'), callIndex: fc.nat(16)}), {
      freq: 3,
    }),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(anyStep, {minLength: 4, maxLength: 10}), async steps => {
      let app: TestServices = await createScanServices();
      const confirmedLabels = new Set<string>();
      for (const [stepIndex, {operation, pageIndex, fault}] of steps.entries()) {
        const appProcess = app.process;
        const editor = getEditor(app);
        const pageId = getPageId(app, pageIndex);
        const label = `shot${stepIndex}`;
        let callCount = 0;
        appProcess.setInterceptor((_, runOperation) => {
          if (callCount++ === fault?.callIndex) {
            if (fault.kind === 'error') {
              return Promise.reject(new StorageFullError());
            }
            appProcess.kill();
          }
          return runOperation();
        });
        if (operation === 'remove') {
          confirmedLabels.delete(readPages(app)[pageIndex]?.split('|')[0] ?? '');
        }
        const operations = {
          add: () => addPages(app, label).then(() => confirmedLabels.add(label)),
          move: () => editor.movePage(pageId, 1),
          rotate: () => editor.editPage(pageId, {quarterTurns: 1}),
          remove: () => editor.removePage(pageId),
          submit: () => editor.submitDraft(),
        };
        operations[operation]().catch(() => {});
        await runPendingWork();
        appProcess.setInterceptor(null);
        app = appProcess.isAlive() ? app : await restartApp(app);
      }

      app = await restartApp(app);
      const labels = [...readPages(app), ...readQueuedImages(app).flat()].map(
        image => image.split('|')[0],
      );
      expect(labels).toEqual(expect.arrayContaining([...confirmedLabels]));
      expect(labels).toEqual([...new Set(labels)]);
    }),
    {seed: 3, numRuns: Number(process.env.DRAFT_RUN_COUNT ?? 100)},
  );
}, 600_000);
