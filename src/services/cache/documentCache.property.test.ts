import fc from 'fast-check';
import {listVisibleDocuments, updateDocument} from '../../../dev/fakeServer/documents';
import {
  changeAccess,
  createCacheServices,
  findStoredData,
  getCache,
  getCachedIds,
  syncCache,
} from '../../../dev/testing/cacheFixtures';
import type {TestServices} from '../../../dev/testing/createTestServices';

const indexArbitrary = fc.nat(5);
const tagsArbitrary = fc.subarray(['travel', 'office']);
const stepArbitrary = fc.oneof(
  fc.record({type: fc.constant('add' as const), tags: tagsArbitrary, isOwn: fc.boolean()}),
  fc.record({type: fc.constant('tag' as const), index: indexArbitrary, tags: tagsArbitrary}),
  fc.record({type: fc.constant('delete' as const), index: indexArbitrary}),
  fc.record({type: fc.constant('open' as const), index: indexArbitrary}),
  fc.record({
    type: fc.constant('changeScope' as const),
    visibility: fc.constantFrom('all' as const, 'own' as const, 'tags' as const),
    tags: tagsArbitrary,
  }),
  fc.record({type: fc.constant('sync' as const)}),
  fc.record({type: fc.constant('restart' as const)}),
);

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Starts `step` without waiting for it, and returns the services that are running afterwards. */
async function startStep(services: TestServices, step: Step): Promise<TestServices> {
  const {server} = services;
  const document = 'index' in step ? server.state.documents[step.index] : undefined;
  if (step.type === 'add') {
    server.addDocument({tags: step.tags, uploaderId: step.isOwn ? server.user.id : 'colleague'});
  } else if (step.type === 'tag' && document) {
    updateDocument(document, {tags: step.tags});
  } else if (step.type === 'delete') {
    server.state.documents = server.state.documents.filter(other => other !== document);
  } else if (step.type === 'open' && document) {
    getCache(services).prefetchDocuments([document.id]);
  } else if (step.type === 'changeScope') {
    changeAccess(services, {visibility: step.visibility, visibleTags: step.tags});
  } else if (step.type === 'sync') {
    getCache(services).syncDocuments();
  }
  return step.type === 'restart' ? services.restartApp() : services;
}

async function yieldMicrotasks(count: number) {
  for (let index = 0; index < count; index++) {
    await Promise.resolve();
  }
}

it('stores exactly the visible documents after any interleaving of changes, syncs and kills', async () => {
  const scheduleArbitrary = fc.array(fc.tuple(stepArbitrary, fc.nat(250)), {
    minLength: 10,
    maxLength: 30,
  });
  await fc.assert(
    fc.asyncProperty(scheduleArbitrary, async schedule => {
      let services = await createCacheServices();
      const {server} = services;
      const everyId = new Set<string>();
      for (const [step, microtaskCount] of schedule) {
        services = await startStep(services, step);
        server.state.documents.forEach(({id}) => everyId.add(id));
        await yieldMicrotasks(microtaskCount);
      }

      await syncCache(services);

      const visibleIds = listVisibleDocuments(server.state, server.workspace, server.user.id).map(
        ({id}) => id,
      );
      const hiddenIds = [...everyId].filter(id => !visibleIds.includes(id));
      const leakedData = hiddenIds.flatMap(id => findStoredData(services, id));
      expect(getCachedIds(services)).toEqual(visibleIds.sort());
      expect(leakedData).toEqual([]);
    }),
    {seed: 1, numRuns: 100, endOnFailure: true},
  );
}, 30_000);
