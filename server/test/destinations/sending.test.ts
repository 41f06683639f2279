import {randomUUID} from 'node:crypto';
import {beforeEach, expect, it} from 'vitest';
import {createDocument, patchDocument} from '../support/documents.ts';
import {createMember, createOwner} from '../support/factories.ts';
import {useTestServer} from '../support/testServer.ts';
import {connectBillsInbox} from './destinationFixtures.ts';

const NEEDS_REVIEW = {fields: {grossTotal: '99.00'}};

const server = useTestServer();
let owner, destination;

beforeEach(async () => {
  owner = await createOwner(server);
  destination = await connectBillsInbox(owner);
  await server.runJobs();
  server.sentMail.length = 0;
});

async function listRecipients() {
  await server.runJobs();
  return server.sentMail.map(mail => mail.to);
}

const enableAutoSend = () =>
  owner.api.patch(`/destinations/${destination.id}`).send({autoSend: true});

it('refuses a document that is not ready', async () => {
  const documentId = await createDocument(server, owner, NEEDS_REVIEW);

  const {body} = await owner.api.post(`/documents/${documentId}/send`).expect(409);

  expect(body.code).toBe('document_not_ready');
});

it("refuses another workspace's destination", async () => {
  const {id: destinationId} = await connectBillsInbox(await createOwner(server));
  const documentId = await createDocument(server, owner);

  const {body} = await owner.api.post(`/documents/${documentId}/send`).send({destinationId});

  expect(body.code).toBe('no_destination');
});

it('sends to the default that was chosen last', async () => {
  const {id} = await connectBillsInbox(owner, 'other@books.example');
  await owner.api.patch(`/destinations/${id}`).send({isDefault: true}).expect(200);

  await owner.api.post(`/documents/${await createDocument(server, owner)}/send`).expect(200);

  expect(await listRecipients()).toEqual(['other@books.example']);
});

it('auto-sends a document when it becomes ready', async () => {
  await enableAutoSend();
  const documentId = await createDocument(server, owner, NEEDS_REVIEW);
  expect(await listRecipients()).toHaveLength(0);

  await patchDocument(owner, documentId, {grossTotal: '12.00'});

  expect(await listRecipients()).toHaveLength(1);
});

it('does not auto-send a document that was ready before auto-send was on', async () => {
  const documentId = await createDocument(server, owner);
  await enableAutoSend();

  await patchDocument(owner, documentId, {vendorName: 'Kiosk'});

  expect(await listRecipients()).toHaveLength(0);
});

it('holds auto-send until a notice is dismissed', async () => {
  await createDocument(server, owner);
  await enableAutoSend();
  const documentId = await createDocument(server, owner);
  expect(await listRecipients()).toHaveLength(0);

  await patchDocument(owner, documentId, {}, {dismissedNotices: ['possible_duplicate']});

  expect(await listRecipients()).toHaveLength(1);
});

it('reports hidden, missing and unready documents of a bulk send', async () => {
  const member = await createMember(server, owner.workspaceId, {role: 'member', visibility: 'own'});
  const documentIds = [
    await createDocument(server, member),
    await createDocument(server, member, NEEDS_REVIEW),
    await createDocument(server, owner),
    randomUUID(),
  ];

  const {body} = await member.api
    .post('/documents/send')
    .send({workspaceId: owner.workspaceId, documentIds});

  expect(body.failures.map(({code}) => code)).toEqual([
    'document_not_ready',
    'not_found',
    'not_found',
  ]);
  expect(await listRecipients()).toHaveLength(1);
});

it('counts only visible documents', async () => {
  const {workspaceId} = owner;
  const accountant = await createMember(server, workspaceId, {
    role: 'accountant',
    visibility: 'own',
  });
  await owner.api.post(`/documents/${await createDocument(server, owner)}/send`);
  await server.runJobs();

  const {body} = await accountant.api.get('/destinations').query({workspaceId});

  expect(body.items).toMatchObject([{sentCount: 0, lastSentAt: null}]);
});

it("keeps a bills inbox's address from members", async () => {
  const {workspaceId} = owner;
  const member = await createMember(server, workspaceId, {role: 'member'});

  const targets = await member.api.get('/destinations/targets').query({workspaceId}).expect(200);
  const detail = await member.api
    .post(`/documents/${await createDocument(server, member)}/send`)
    .expect(200);

  expect(targets.text + detail.text).not.toContain('secret@');
});

it('sends nothing twice after a disconnect and a new connection', async () => {
  const documentId = await createDocument(server, owner);
  await owner.api.post(`/documents/${documentId}/send`);
  await server.runJobs();
  await owner.api.delete(`/destinations/${destination.id}`).expect(204);
  await connectBillsInbox(owner);

  await owner.api.post(`/documents/${documentId}/send`).expect(200);

  expect(await listRecipients()).toHaveLength(1);
});
