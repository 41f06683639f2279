import {eq, sql} from 'drizzle-orm';
import {expect, it} from 'vitest';
import {findMailbox} from '../../src/mailboxes/queries.ts';
import {mailboxes} from '../../src/mailboxes/tables.ts';
import {ALLOW_LOOPBACK, connectImap} from '../mailboxes/mailboxFixtures.ts';
import {usePasswordPeer} from '../mailboxes/passwordPeer.ts';
import {createChatImage, sendChatMessage} from '../support/chat.ts';
import {createDocument, getDocument, listMediaFiles, stubExtractor} from '../support/documents.ts';
import {createMember, createOwner, type TestMember} from '../support/factories.ts';
import {createMailbox} from '../support/mailboxes.ts';
import {useTestServer} from '../support/testServer.ts';

const imapPeer = usePasswordPeer();
const server = useTestServer({
  environment: ALLOW_LOOPBACK,
  dependencies: {extractor: stubExtractor},
});

function deleteAccount({api}: TestMember, deletedWorkspaceIds: string[] = []) {
  return api.post('/me/deletion').send({deletedWorkspaceIds});
}

it("deletes a sole member's workspace with its media and mailboxes", async () => {
  const owner = await createOwner(server);
  const {workspaceId} = owner;
  await createDocument(server, owner);
  await createMailbox(server, workspaceId);
  await createMember(server, workspaceId, {status: 'invited'});
  expect(await listMediaFiles(server, workspaceId)).not.toEqual([]);

  await deleteAccount(owner, [workspaceId]).expect(204);
  await server.runJobs();

  expect(await listMediaFiles(server, workspaceId)).toEqual([]);
  expect(await server.database.$count(mailboxes, eq(mailboxes.workspaceId, workspaceId))).toBe(0);
});

it('ends the sessions', async () => {
  const owner = await createOwner(server);

  await deleteAccount(owner, [owner.workspaceId]).expect(204);

  expect((await owner.api.get('/me')).status).toBe(401);
});

it('refuses to delete a workspace that the user has not confirmed', async () => {
  const owner = await createOwner(server);

  expect((await deleteAccount(owner)).body.code).toBe('conflict');
  await owner.api.get('/me').expect(200);
});

it('blocks the last owner of a workspace with other members', async () => {
  const owner = await createOwner(server);
  await createMember(server, owner.workspaceId, {role: 'admin'});

  expect((await owner.api.get('/me/deletion')).body.items).toMatchObject([{outcome: 'blocked'}]);
  expect((await deleteAccount(owner, [owner.workspaceId])).body.code).toBe('last_owner');
});

it('keeps an owner when two owners delete their accounts concurrently', async () => {
  const first = await createOwner(server);
  const second = await createMember(server, first.workspaceId, {role: 'owner'});
  await createMember(server, first.workspaceId);

  const responses = await Promise.all([deleteAccount(first), deleteAccount(second)]);

  expect(responses.map(response => response.status).sort()).toEqual([204, 409]);
});

it("keeps a member's documents in the workspace", async () => {
  const owner = await createOwner(server);
  const member = await createMember(server, owner.workspaceId);
  const documentId = await createDocument(server, member);

  await deleteAccount(member).expect(204);

  expect(await getDocument(owner, documentId)).toMatchObject({uploaderId: null});
});

it('disconnects a mailbox that the user connected in a shared workspace', async () => {
  const {workspaceId} = await createOwner(server);
  const admin = await createMember(server, workspaceId, {role: 'admin'});
  const {body: mailbox} = await connectImap(admin, imapPeer).expect(201);

  await deleteAccount(admin).expect(204);

  expect(await findMailbox(server.database, mailbox.id)).toMatchObject({
    state: 'disconnected',
    encryptedCredentials: null,
  });
});

it('keeps a mailbox that another user has reconnected since', async () => {
  const owner = await createOwner(server);
  const admin = await createMember(server, owner.workspaceId, {role: 'admin'});
  const {body: mailbox} = await connectImap(admin, imapPeer).expect(201);
  await connectImap(owner, imapPeer).expect(201);

  await deleteAccount(admin).expect(204);

  expect(await findMailbox(server.database, mailbox.id)).toMatchObject({state: 'connected'});
});

it("deletes a member's chat images", async () => {
  const {workspaceId} = await createOwner(server);
  const member = await createMember(server, workspaceId);
  await sendChatMessage(member, '', {image: await createChatImage()}).expect(200);

  await deleteAccount(member).expect(204);
  await server.runJobs();

  expect(await listMediaFiles(server, workspaceId)).toEqual([]);
});

it('has no foreign key that could block a deletion', async () => {
  const {rows} = await server.database.execute(sql`
    select conname from pg_constraint
    where contype = 'f' and connamespace = 'public'::regnamespace and confdeltype not in ('c', 'n')
  `);

  expect(rows).toEqual([]);
});
