import fc from 'fast-check';
import {expect, it} from 'vitest';
import {
  createDocument,
  createSyncClient,
  listDocumentIds,
  patchDocument,
} from '../support/documents.ts';
import {openEventStream} from '../support/eventStream.ts';
import {createMember, createOwner} from '../support/factories.ts';
import {createMailbox} from '../support/mailboxes.ts';
import {useTestServer} from '../support/testServer.ts';

const TAGS = ['travel', 'office', 'meals'];
const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 6);

const server = useTestServer();

const grantArbitrary = fc.record({
  role: fc.constantFrom('member', 'member', 'accountant', 'accountant', 'admin'),
  visibility: fc.constantFrom('all', 'own', 'mailboxes', 'mailboxes', 'tags', 'tags', 'tags'),
  mailboxIndexes: fc.subarray([0, 1]),
  visibleTags: fc.subarray(TAGS, {maxLength: 2}),
});
const tagsArbitrary = fc.subarray(TAGS, {maxLength: 2});
const creationArbitrary = fc.record({
  type: fc.constant('create'),
  uploader: fc.constantFrom('owner', 'viewer', null, null),
  mailboxIndex: fc.constantFrom(0, 1, null),
  tags: tagsArbitrary,
});
const operationArbitrary = fc.oneof(
  creationArbitrary,
  {
    weight: 3,
    arbitrary: fc.record({type: fc.constant('retag'), index: fc.nat(), tags: tagsArbitrary}),
  },
  fc.record({type: fc.constant('delete'), index: fc.nat()}),
  fc.record({type: fc.constant('grant'), grant: grantArbitrary}),
);

/** The reference model. */
function isVisible(grant, document) {
  return (
    grant.role === 'admin' ||
    grant.visibility === 'all' ||
    document.uploader === 'viewer' ||
    (grant.visibility === 'mailboxes' && grant.mailboxIndexes.includes(document.mailboxIndex)) ||
    (grant.visibility === 'tags' && document.tags.some(tag => grant.visibleTags.includes(tag)))
  );
}

async function createScenario() {
  const owner = await createOwner(server);
  const viewer = await createMember(server, owner.workspaceId);
  const mailboxes = await Promise.all([0, 1].map(() => createMailbox(server, owner.workspaceId)));
  return {
    owner,
    viewer,
    mailboxIds: mailboxes.map(mailbox => mailbox.id),
    stream: await openEventStream(server, viewer),
    client: createSyncClient(viewer, 3),
    documents: [],
    grant: null,
  };
}

/** Applies the operation to the server and to the model. Returns the affected document's id. */
async function applyOperation(scenario, operation) {
  const {owner, viewer, mailboxIds, documents} = scenario;
  const target = documents[operation.index % documents.length];
  if (operation.type === 'grant') {
    const {mailboxIndexes, ...grant} = (scenario.grant = operation.grant);
    const visibleMailboxIds = mailboxIndexes.map(index => mailboxIds[index]);
    await owner.api
      .patch(`/memberships/${viewer.membershipId}`)
      .send({...grant, visibleMailboxIds})
      .expect(200);
  } else if (operation.type === 'create') {
    const vendorName = `Vendor ${crypto.randomUUID()}`;
    const uploader = scenario[operation.uploader] ?? {workspaceId: owner.workspaceId, id: null};
    const id = await createDocument(server, uploader, {
      fields: {vendorName},
      mailboxId: mailboxIds[operation.mailboxIndex],
      columns: {tags: operation.tags},
    });
    documents.push({...operation, id, vendorName});
    return id;
  } else if (target && operation.type === 'retag') {
    await patchDocument(owner, target.id, {tags: operation.tags}).expect(200);
    target.tags = operation.tags;
  } else if (target) {
    await owner.api.delete(`/documents/${target.id}`).expect(204);
    documents.splice(documents.indexOf(target), 1);
  }
  return target?.id;
}

const listVisible = ({grant, documents}) =>
  documents.filter(document => isVisible(grant, document));
const collectSet = (items, key) => new Set(items.flatMap(item => item[key] ?? []));

async function checkEventsAndSync(scenario, previousIds, affectedId) {
  const visibleIds = collectSet(listVisible(scenario), 'id');
  const events = (await scenario.stream.readEvents()).filter(event => event.documentId);
  const expectedEvents = [];
  if (visibleIds.has(affectedId) || previousIds.has(affectedId)) {
    const type = visibleIds.has(affectedId) ? 'document.changed' : 'document.removed';
    expectedEvents.push(`${type} ${affectedId}`);
  }
  expect(new Set(events.map(event => `${event.type} ${event.documentId}`))).toEqual(
    new Set(expectedEvents),
  );

  const removedIds = collectSet(await scenario.client.syncDocuments(), 'removedIds');
  expect(new Set(scenario.client.documents.keys())).toEqual(visibleIds);
  expect([...removedIds].filter(id => !previousIds.has(id))).toEqual([]);
}

async function checkReads(scenario) {
  const {owner, viewer, documents, grant, mailboxIds} = scenario;
  const visible = listVisible(scenario);
  const visibleIds = collectSet(visible, 'id');
  const fetchResource = (path, query = {}, member = viewer) =>
    member.api.get(path).query({workspaceId: viewer.workspaceId, ...query});

  expect(new Set(await listDocumentIds(viewer, {limit: 4}))).toEqual(visibleIds);
  expect(new Set(await listDocumentIds(viewer, {q: 'vendor'}))).toEqual(visibleIds);
  expect((await fetchResource('/documents/counts')).body.all).toBe(visible.length);

  const {vendors, tags, mailboxes} = (await fetchResource('/documents/values')).body;
  expect(collectSet(vendors, 'name')).toEqual(collectSet(visible, 'vendorName'));
  expect(collectSet(tags, 'name')).toEqual(collectSet(visible, 'tags'));
  expect(new Set(mailboxes.map(({id}) => mailboxIds.indexOf(id)))).toEqual(
    collectSet(visible, 'mailboxIndex'),
  );

  const previewScope = JSON.stringify({
    ...grant,
    visibility: grant.role === 'admin' ? 'all' : grant.visibility,
    visibleMailboxIds: grant.mailboxIndexes.map(index => mailboxIds[index]),
    userId: viewer.id,
  });
  const preview = await fetchResource('/documents/counts', {previewScope}, owner);
  expect(preview.body.all).toBe(visible.length);

  const csv = (await fetchResource('/documents/export', {format: 'csv'})).text;
  for (const {id} of documents) {
    const paths = ['', '/pages/1', '/thumbnail', '/originals/1'];
    const responses = await Promise.all(
      paths.map(path => fetchResource(`/documents/${id}${path}`)),
    );
    expect(collectSet(responses, 'status')).toEqual(new Set([visibleIds.has(id) ? 200 : 404]));
    expect(csv.includes(id)).toBe(visibleIds.has(id));
  }
}

it('shows a member exactly what the reference model does', {timeout: RUN_COUNT * 10_000}, () =>
  fc.assert(
    fc.asyncProperty(
      grantArbitrary,
      fc.array(creationArbitrary, {minLength: 4, maxLength: 5}),
      fc.array(operationArbitrary, {minLength: 5, maxLength: 8}),
      async (grant, creations, operations) => {
        const scenario = await createScenario();
        await applyOperation(scenario, {type: 'grant', grant});
        for (const operation of [...creations, ...operations]) {
          const previousIds = collectSet(listVisible(scenario), 'id');
          const affectedId = await applyOperation(scenario, operation);
          await checkEventsAndSync(scenario, previousIds, affectedId);
        }
        await checkReads(scenario);
        scenario.stream.close();
      },
    ),
    {seed: 1, numRuns: RUN_COUNT, unbiased: true, endOnFailure: true},
  ),
);
