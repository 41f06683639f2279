import fc from 'fast-check';
import {
  createQueueSimulation,
  type QueueSimulation,
} from '../../../dev/testing/queueSimulation/createQueueSimulation';
import {scheduleArbitrary, type Step} from '../../../dev/testing/queueSimulation/scheduleSteps';
import {setUpQueueTests} from '../../../dev/testing/uploadFixtures';

const SCHEDULE_COUNT = Number(process.env.UPLOAD_SCHEDULE_COUNT ?? 100);
const SCHEDULE_SEED = Number(process.env.UPLOAD_SCHEDULE_SEED ?? 1);
const TIMEOUT_MS = 20_000 + SCHEDULE_COUNT * 500;

setUpQueueTests();

function expectLimitedConcurrency({concurrentKeySets}: QueueSimulation) {
  expect(concurrentKeySets.filter(keys => keys.length > 2 || keys[0] === keys[1])).toEqual([]);
}

function expectOneDocumentPerScan({scans, receivedUploads, server}: QueueSimulation) {
  let documentCount = 0;
  for (const {localId, isConfirmed} of scans) {
    const uploads = receivedUploads.filter(upload => upload.localId === localId);
    const documentIds = new Set(uploads.flatMap(upload => upload.documentId ?? []));
    // A scan that was killed before its confirmation may or may not have been recovered.
    expect(isConfirmed ? [1] : [0, 1]).toContain(documentIds.size);
    documentCount += documentIds.size;
  }
  expect(server.state.documents).toHaveLength(documentCount);
}

function expectCompletePagesFromOwner({scans, receivedUploads}: QueueSimulation) {
  for (const {localId, userId, pageLabels} of receivedUploads) {
    const scan = scans.find(candidate => candidate.localId === localId);
    expect(scan?.pageVersions).toContainEqual(pageLabels);
    expect([scan?.userId, undefined]).toContain(userId);
    expect(pageLabels).toEqual(
      receivedUploads.find(upload => upload.localId === localId)?.pageLabels,
    );
  }
}

async function checkSchedule(steps: Step[]) {
  const simulation = await createQueueSimulation();
  for (const step of steps) {
    await simulation.runStep(step);
  }

  for (const user of simulation.users) {
    const items = await simulation.drainAccount(user);
    expect(items.filter(item => item.result?.status !== 'ready')).toEqual([]);
  }

  expectLimitedConcurrency(simulation);
  expectOneDocumentPerScan(simulation);
  expectCompletePagesFromOwner(simulation);
  jest.clearAllMocks();
}

it(
  `turns every confirmed scan into exactly one document in ${SCHEDULE_COUNT} fault schedules`,
  () =>
    fc.assert(fc.asyncProperty(scheduleArbitrary, checkSchedule), {
      numRuns: SCHEDULE_COUNT,
      seed: SCHEDULE_SEED,
      // Shrinking a schedule takes minutes. The seed reproduces a failure.
      endOnFailure: true,
    }),
  TIMEOUT_MS,
);
