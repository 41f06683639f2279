import {beforeEach, describe, expect, it} from 'vitest';
import {runDocumentWrite, touchDocument} from '../../src/documents/documentWriter.ts';
import {createDocument, createSyncClient, patchDocument} from '../support/documents.ts';
import {createMember, createOwner} from '../support/factories.ts';
import {useTestServer} from '../support/testServer.ts';

const server = useTestServer();
const SHARED = {columns: {tags: ['shared']}};
let owner;
let member;

beforeEach(async () => {
  owner = await createOwner(server);
  const scope = {visibility: 'tags', visibleTags: ['shared']};
  member = await createMember(server, owner.workspaceId, scope);
});

async function createSyncedClient(user) {
  const client = createSyncClient(user);
  await client.syncDocuments();
  return client;
}

describe('GET /documents/sync', () => {
  it('returns only what changed since the cursor', async () => {
    await createDocument(server, owner);
    const id = await createDocument(server, owner);
    const client = await createSyncedClient(owner);

    await patchDocument(owner, id, {notes: 'Changed'});

    expect(await client.syncDocuments()).toMatchObject([
      {isReset: false, removedIds: [], items: [{id, notes: 'Changed'}]},
    ]);
  });

  it('removes a document that loses the tag through which it was visible', async () => {
    const id = await createDocument(server, owner, SHARED);
    const client = await createSyncedClient(member);

    await patchDocument(owner, id, {tags: []});

    expect(await client.syncDocuments()).toMatchObject([{removedIds: [id], items: []}]);
  });

  it('does not report a deletion that preceded the first sync', async () => {
    await createDocument(server, owner, SHARED);
    await owner.api.delete(`/documents/${await createDocument(server, owner, SHARED)}`);
    await createDocument(server, owner, SHARED);

    const pages = await createSyncClient(member, 1).syncDocuments();

    expect(pages.map(page => page.removedIds)).toEqual([[], []]);
  });

  it('resets when the scope changes', async () => {
    await createDocument(server, owner, SHARED);
    const client = await createSyncedClient(member);

    await owner.api.patch(`/memberships/${member.membershipId}`).send({visibility: 'own'});

    expect(await client.syncDocuments()).toMatchObject([{isReset: true, items: []}]);
  });

  it.each([
    [1, true],
    [2, false],
  ])('limits a reset to the %i latest visible documents', async (maxCount, isTruncated) => {
    const ids = [await createDocument(server, member), await createDocument(server, member)];
    await createDocument(server, owner);

    const {body} = await member.api
      .get('/documents/sync')
      .query({workspaceId: member.workspaceId, maxCount});

    expect(body).toMatchObject({isTruncated, items: ids.slice(-maxCount).map(id => ({id}))});
  });

  it('resets for a cursor that it did not issue', async () => {
    const query = {workspaceId: owner.workspaceId, cursor: 'unknown'};
    expect((await owner.api.get('/documents/sync').query(query)).body.isReset).toBe(true);
  });

  it('delivers a change whose transaction was open during an earlier sync', async () => {
    const ids = [await createDocument(server, owner), await createDocument(server, owner)];
    const client = await createSyncedClient(owner);
    let laterEdit;

    await runDocumentWrite(server.context, owner.workspaceId, async write => {
      await touchDocument(write, ids[0], {hasSyncError: true});
      laterEdit = Promise.resolve(patchDocument(owner, ids[1], {notes: 'Later'}));
      await client.syncDocuments();
    });
    await laterEdit;
    await client.syncDocuments();

    expect(ids.map(id => client.documents.get(id))).toMatchObject([
      {hasSyncError: true},
      {notes: 'Later'},
    ]);
  });
});
