import {createScanServices, createShot, readQueuedImages} from '../../../dev/testing/scanFixtures';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const runPendingWork = () => jest.advanceTimersByTimeAsync(100);

async function startBatch() {
  const app = await createScanServices();
  const batch = app.scanner.createBatch(app.session.getState().account!.key, app.workspace.id);
  return {
    app,
    batch,
    async addShots(...labels: string[]) {
      for (const label of labels) {
        await batch.addShot(createShot(app.device, label));
      }
    },
    /** Goes online and tells for each queue item whether the server received it. */
    async sendReleasedItems() {
      app.network.setOnline(true);
      await runPendingWork();
      return app.uploadQueue.getState().map(item => item.documentId !== null);
    },
  };
}

it('queues each shot without waiting for cropping', async () => {
  const {app, addShots} = await startBatch();
  app.photoProcessor.pauseDecoding();

  await addShots('a', 'b', 'c');

  expect(readQueuedImages(app)).toEqual([['a'], ['b'], ['c']]);
});

it('keeps the whole photos when the app is killed before cropping', async () => {
  const {app, addShots} = await startBatch();
  app.photoProcessor.pauseDecoding();
  await addShots('a', 'b');

  const restarted = await app.restartApp();
  await restarted.uploadQueue.loadItems();

  expect(readQueuedImages(restarted)).toEqual([['a'], ['b']]);
});

it('finishes cropping after the batch has ended', async () => {
  const {app, batch, addShots} = await startBatch();
  await addShots('a', 'b');

  batch.finishBatch();
  await runPendingWork();

  expect(readQueuedImages(app)).toEqual([['a|48x64'], ['b|48x64']]);
});

it('holds back the latest shot and those with a warning', async () => {
  const {addShots, sendReleasedItems} = await startBatch();

  await addShots('dark', 'b', 'c');

  expect(await sendReleasedItems()).toEqual([false, true, false]);
});

it('sends a shot once its warning is dismissed', async () => {
  const {batch, addShots, sendReleasedItems} = await startBatch();
  await addShots('dark', 'b');
  await runPendingWork();

  batch.dismissWarning(batch.getState().heldShots[0]!.id);

  expect(await sendReleasedItems()).toEqual([true, false]);
});

it('sends every shot when the batch ends, also one that was still being stored', async () => {
  const {batch, addShots, sendReleasedItems} = await startBatch();
  await addShots('dark');

  await Promise.all([addShots('b'), batch.finishBatch()]);

  expect(await sendReleasedItems()).toEqual([true, true]);
});

it('sends every shot in the background, without waiting for cropping', async () => {
  const {app, batch, addShots, sendReleasedItems} = await startBatch();
  app.photoProcessor.pauseDecoding();
  await addShots('a', 'b');

  batch.setInBackground(true);

  expect(await sendReleasedItems()).toEqual([true, true]);
});

it('sends a shot that is stored after the app went to the background', async () => {
  const {batch, addShots, sendReleasedItems} = await startBatch();
  batch.setInBackground(true);

  await addShots('a');

  expect(await sendReleasedItems()).toEqual([true]);
});

it('does not change a shot that was released before its crop was ready', async () => {
  const {app, batch, addShots} = await startBatch();
  const resumeDecoding = app.photoProcessor.pauseDecoding();
  await addShots('a');
  batch.setInBackground(true);

  resumeDecoding();
  await runPendingWork();

  expect(readQueuedImages(app)).toEqual([['a']]);
});

it('holds the latest shot again after a return to the foreground', async () => {
  const {batch, addShots, sendReleasedItems} = await startBatch();
  batch.setInBackground(true);
  batch.setInBackground(false);

  await addShots('a');

  expect(await sendReleasedItems()).toEqual([false]);
});

it('replaces a retaken shot', async () => {
  const {app, batch, addShots} = await startBatch();
  await addShots('dark');

  await batch.addShot({
    ...createShot(app.device, 'b'),
    replacedPageId: batch.getState().heldShots[0]!.id,
  });

  expect([batch.getState().shotCount, readQueuedImages(app)]).toEqual([1, [['b']]]);
});

it('refuses the 51st shot', async () => {
  const {addShots} = await startBatch();
  await addShots(...Array(50).fill('a'));

  await expect(addShots('b')).rejects.toThrow('limited to 50');
});
