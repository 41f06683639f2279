import {expect, it} from 'vitest';
import {createIntakeToken, listIntakeTokens} from '../../src/intake/tokens.ts';
import {createTestFile, getDocument, listDocumentIds} from '../support/documents.ts';
import {createMember, createOwner, type TestMember} from '../support/factories.ts';
import {useTestServer} from '../support/testServer.ts';
import {createWebClient} from '../support/webClient.ts';

const server = useTestServer();

function createToken({workspaceId, id: creatorId}: TestMember, name = 'Browser') {
  return createIntakeToken(server.database, {workspaceId, creatorId, name});
}

function postDocument(token: string, {source = 'extension', headers = {}} = {}) {
  return server.api
    .post('/intake')
    .set({Authorization: `Bearer ${token}`, ...headers})
    .field('source', source)
    .attach('files', createTestFile(), 'invoice.pdf');
}

async function signInOnWeb(member: TestMember) {
  const client = createWebClient(server);
  await client.signIn(member.email);
  return {...client, path: `/web/workspaces/${member.workspaceId}/intake`};
}

it.each(['extension', 'messaging'])('adds a document with source %s', async source => {
  const owner = await createOwner(server);

  const {body} = await postDocument(await createToken(owner), {source}).expect(200);

  expect(await getDocument(owner, body.documentId)).toMatchObject({source, uploaderId: null});
});

it("rejects the app's sources", async () => {
  const {body} = await postDocument(await createToken(await createOwner(server)), {
    source: 'camera',
  });

  expect(body.code).toBe('validation_failed');
});

it('scopes Idempotency-Key to the token', async () => {
  const owner = await createOwner(server);
  const [firstToken, secondToken] = [await createToken(owner), await createToken(owner)];

  for (const token of [firstToken, firstToken, secondToken]) {
    await postDocument(token, {headers: {'Idempotency-Key': '1'}}).expect(200);
  }

  expect(await listDocumentIds(owner)).toHaveLength(2);
});

it('does not accept the token as a session', async () => {
  const owner = await createOwner(server);
  const token = await createToken(owner);

  const response = await server.api
    .get('/documents')
    .query({workspaceId: owner.workspaceId})
    .set('Authorization', `Bearer ${token}`);

  expect(response.status).toBe(401);
});

it('refuses the token of a demoted admin', async () => {
  const owner = await createOwner(server);
  const admin = await createMember(server, owner.workspaceId, {role: 'admin'});
  const token = await createToken(admin);

  await owner.api.patch(`/memberships/${admin.membershipId}`).send({role: 'member'}).expect(200);

  expect((await postDocument(token)).status).toBe(401);
});

it('shows a new token once', async () => {
  const {agent, submitForm, path} = await signInOnWeb(await createOwner(server));

  const {text} = await submitForm(path, {name: 'Browser'});

  const [token] = /slipstack_intake_[\w-]+/.exec(text)!;
  await postDocument(token).expect(200);
  expect((await agent.get(path)).text).not.toContain(token);
});

it('escapes the name of a token', async () => {
  const owner = await createOwner(server);
  await createToken(owner, '"><b>');
  const {agent, path} = await signInOnWeb(owner);

  expect((await agent.get(path).expect(200)).text).not.toContain('<b>');
});

it.each(['member', 'accountant'] as const)('refuses token management to role %s', async role => {
  const owner = await createOwner(server);
  await createToken(owner);
  const [token] = await listIntakeTokens(server.database, owner.workspaceId);
  const {agent, submitForm, path} = await signInOnWeb(
    await createMember(server, owner.workspaceId, {role}),
  );

  const responses = [
    await agent.get(path),
    await submitForm(path, {name: 'Mine'}),
    await submitForm(`${path}/${token!.id}/revoke`),
  ];

  expect(responses.map(response => response.status)).toEqual([403, 403, 403]);
});

it("does not revoke another workspace's token", async () => {
  const owner = await createOwner(server);
  const value = await createToken(owner);
  const [token] = await listIntakeTokens(server.database, owner.workspaceId);
  const {submitForm, path} = await signInOnWeb(await createOwner(server));

  await submitForm(`${path}/${token!.id}/revoke`);

  expect((await postDocument(value)).status).toBe(200);
});
