import fc from 'fast-check';
import {z} from 'zod';
import {addUser} from '../../../dev/fakeServer/state';
import {createTestServices, type TestServices} from '../../../dev/testing/createTestServices';
import {advanceTime, createFile, setUpQueueTests} from '../../../dev/testing/uploadFixtures';
import {ApiError} from '../api/ApiError';
import {createOutbox} from './createOutbox';

setUpQueueTests();

/** The first letter of a payload is its order key. */
function attachOutbox(services: TestServices, sendEntry = jest.fn()) {
  const outbox = createOutbox(services, {
    name: 'test',
    payloadSchema: z.string(),
    getOrderKey: payload => payload.charAt(0),
    sendEntry,
  });
  const getSentPayloads = () => sendEntry.mock.calls.map(([entry]) => entry.payload);
  return {outbox, sendEntry, getSentPayloads, services};
}

async function createOfflineOutbox() {
  const services = await createTestServices();
  services.network.setOnline(false);
  return attachOutbox(services);
}

async function restoreConnection({network}: TestServices) {
  network.setOnline(true);
  await advanceTime();
}

it('sends entries in order after a restart, although the clock was turned back', async () => {
  const {outbox, services} = await createOfflineOutbox();
  await outbox.addEntry('a1');
  jest.setSystemTime(Date.now() - 60_000);
  await outbox.addEntry('a2');

  const restarted = attachOutbox(await services.restartApp());
  await restoreConnection(services);

  expect(restarted.getSentPayloads()).toEqual(['a1', 'a2']);
  expect(restarted.outbox.getState()).toEqual([]);
});

it('holds back only the entries with the key of a deferred entry', async () => {
  const {outbox, sendEntry, getSentPayloads, services} = await createOfflineOutbox();
  sendEntry.mockRejectedValueOnce(new ApiError('internal_error', {status: 500}));
  await Promise.all(['a1', 'a2', 'b1'].map(payload => outbox.addEntry(payload)));

  await restoreConnection(services);
  expect(getSentPayloads()).toEqual(['a1', 'b1']);

  await advanceTime(10_000);
  expect(getSentPayloads()).toEqual(['a1', 'b1', 'a1', 'a2']);
});

it('waits for Retry-After when it exceeds the backoff', async () => {
  const {outbox, sendEntry} = attachOutbox(await createTestServices());
  sendEntry.mockRejectedValueOnce(
    new ApiError('rate_limited', {status: 429, retryAfterMs: 30_000}),
  );
  await outbox.addEntry('a1');

  await advanceTime(29_000);
  expect(sendEntry).toHaveBeenCalledTimes(1);

  await advanceTime(1000);
  expect(sendEntry).toHaveBeenCalledTimes(2);
});

it('aborts a request after 15 s without progress', async () => {
  const {outbox, sendEntry} = attachOutbox(await createTestServices());
  sendEntry.mockReturnValue(new Promise(() => {}));
  await outbox.addEntry('a1');
  await advanceTime(10_000);
  const [, {signal, onUploadProgress}] = sendEntry.mock.calls[0];

  onUploadProgress();
  await advanceTime(14_000);
  expect(signal.aborted).toBe(false);

  await advanceTime(1000);
  expect(signal.aborted).toBe(true);
});

it('keeps a rejected entry with its reason across a restart, without sending it again', async () => {
  const {outbox, sendEntry, services} = attachOutbox(await createTestServices());
  const errors = [{field: 'dueDate', code: 'invalid_date'}];
  sendEntry.mockRejectedValue(new ApiError('validation_failed', {status: 422, problem: {errors}}));
  await outbox.addEntry('a1');
  await advanceTime();

  const restarted = attachOutbox(await services.restartApp());
  await restarted.outbox.drainOutbox(new AbortController().signal);

  expect(restarted.outbox.getState()).toMatchObject([
    {rejection: {code: 'validation_failed', errors}},
  ]);
  expect(restarted.sendEntry).not.toHaveBeenCalled();
});

it('neither shows nor sends the entries of another account', async () => {
  const {outbox, sendEntry, services} = await createOfflineOutbox();
  await outbox.addEntry('a1');
  await services.session.signOut();
  await restoreConnection(services);

  await services.signIn(addUser(services.server.state, 'other@example.com', 'Demo Other'));
  await advanceTime();

  expect(outbox.getState()).toEqual([]);
  expect(sendEntry).not.toHaveBeenCalled();
});

it('skips an unreadable record and sends the others', async () => {
  const {outbox, services} = await createOfflineOutbox();
  const {id} = await outbox.addEntry('a1');
  await outbox.addEntry('a2');
  await services.platform.keyValueStorage.setItem(`outbox/test/${id}`, '{"formatV');

  const restarted = attachOutbox(await services.restartApp());
  await restoreConnection(services);

  expect(restarted.getSentPayloads()).toEqual(['a2']);
});

it('leaves no file behind when the record cannot be written', async () => {
  const {outbox, services} = await createOfflineOutbox();
  services.device.keyValueStorage.setFull(true);

  await expect(outbox.addEntry('a1', createFile(services))).rejects.toThrow();

  expect([...services.device.fileStorage.files.keys()].join()).not.toContain('outbox/');
});

it('refuses a file over 20 MB', async () => {
  const {outbox, services} = await createOfflineOutbox();
  const file = {...createFile(services), sizeBytes: 21 * 1024 * 1024};

  await expect(outbox.addEntry('a1', file)).rejects.toMatchObject({reason: 'too_large'});
});

it('delivers every entry once and in order per key, for any schedule of faults', async () => {
  const steps = fc.constantFrom('a', 'b', 'fail', 'offline', 'online', 'restart', 'wait');
  const property = fc.asyncProperty(
    fc.array(steps, {maxLength: 20, size: 'max'}),
    async schedule => {
      const added: string[] = [];
      const delivered: string[] = [];
      let failureCount = 0;
      const sendEntry = jest.fn(async ({payload}) => {
        if (failureCount > 0) {
          failureCount -= 1;
          throw new ApiError('network_error');
        }
        delivered.push(payload);
      });
      let {outbox, services} = attachOutbox(await createTestServices(), sendEntry);
      for (const step of schedule) {
        if (step === 'a' || step === 'b') {
          added.push((await outbox.addEntry(step + added.length)).payload);
        } else if (step === 'fail') {
          failureCount += 1;
        } else if (step === 'restart') {
          jest.clearAllTimers();
          ({outbox, services} = attachOutbox(await services.restartApp(), sendEntry));
        } else if (step !== 'wait') {
          services.network.setOnline(step === 'online');
        }
        await advanceTime(step === 'wait' ? 10_000 : 0);
      }
      failureCount = 0;
      await restoreConnection(services);
      await outbox.drainOutbox(new AbortController().signal);
      jest.clearAllTimers();

      const groupByKey = (payloads: string[]) =>
        ['a', 'b'].map(key => payloads.filter(payload => payload.startsWith(key)));
      expect(groupByKey(delivered)).toEqual(groupByKey(added));
    },
  );

  await fc.assert(property, {seed: 6, numRuns: 25});
});
