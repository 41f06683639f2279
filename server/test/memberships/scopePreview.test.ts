import {describe, expect, it} from 'vitest';
import {createMember, createOwner, type TestMember} from '../support/factories.ts';
import {useTestServer} from '../support/testServer.ts';

const server = useTestServer();

async function uploadTaggedDocument({api, workspaceId}: TestMember, tags: string[]) {
  const idempotencyKey = crypto.randomUUID();
  const {body} = await api
    .post('/uploads')
    .query({workspaceId})
    .set('Idempotency-Key', idempotencyKey)
    .field('source', 'import')
    .attach('files', Buffer.from(`%PDF-1.7\n%${idempotencyKey}`), 'invoice.pdf');
  await api.patch(`/documents/${body.documentId}`).send({changes: {tags}}).expect(200);
  return body.documentId;
}

async function getVisibleDocuments({api, workspaceId}: TestMember, scope?: object) {
  const query = {workspaceId, previewScope: JSON.stringify(scope)};
  const {body: page} = await api.get('/documents').query(query).expect(200);
  const {body: counts} = await api.get('/documents/counts').query(query).expect(200);
  return {ids: new Set(page.items.map(({id}: {id: string}) => id)), count: counts.all};
}

describe('the scope preview', () => {
  it('equals what the member sees once the scope is granted', async () => {
    const owner = await createOwner(server);
    const member = await createMember(server, owner.workspaceId);
    const expectedIds = new Set([
      await uploadTaggedDocument(owner, ['travel']),
      await uploadTaggedDocument(member, []),
    ]);
    await uploadTaggedDocument(owner, ['payroll']);
    const scope = {visibility: 'tags', visibleTags: [' Travel']};

    const preview = await getVisibleDocuments(owner, {...scope, userId: member.id});
    await owner.api.patch(`/memberships/${member.membershipId}`).send(scope).expect(200);

    expect(preview).toEqual({ids: expectedIds, count: 2});
    expect(await getVisibleDocuments(member)).toEqual(preview);
  });

  it('includes the earlier uploads of a former member', async () => {
    const owner = await createOwner(server);
    const member = await createMember(server, owner.workspaceId);
    await uploadTaggedDocument(member, []);
    await owner.api.delete(`/memberships/${member.membershipId}`).expect(204);

    const {body} = await owner.api.get('/memberships').query({workspaceId: owner.workspaceId});

    const scope = {visibility: 'own', userId: body.formerMembers[0].userId};
    expect((await getVisibleDocuments(owner, scope)).count).toBe(1);
  });

  it('is refused to a member', async () => {
    const {workspaceId} = await createOwner(server);
    const member = await createMember(server, workspaceId);

    const response = await member.api
      .get('/documents')
      .query({workspaceId, previewScope: JSON.stringify({visibility: 'all'})});

    expect(response.body.code).toBe('forbidden');
  });
});
