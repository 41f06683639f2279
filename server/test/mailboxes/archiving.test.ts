import {expect, it} from 'vitest';
import {stubExtractor} from '../support/documents.ts';
import {useTestServer} from '../support/testServer.ts';
import {
  ALLOW_LOOPBACK,
  composeStubInvoice,
  connectImap,
  connectNewMailbox,
  createInvoice,
} from './mailboxFixtures.ts';
import {usePasswordPeer} from './passwordPeer.ts';

const peer = usePasswordPeer();
const server = useTestServer(() => ({
  environment: ALLOW_LOOPBACK,
  dependencies: {extractor: stubExtractor},
}));

it('keeps the documents of an archived mailbox', async () => {
  await peer.appendMessages([await composeStubInvoice(createInvoice('A-1'))]);
  const {owner, path, getDetail} = await connectNewMailbox(server, peer);
  await server.runJobs();
  await owner.api.delete(path).expect(204);

  await owner.api.post(`${path}/archive`).expect(204);

  expect(await getDetail()).toMatchObject({isArchived: true, documentCount: 1});
});

it('refuses to archive a connected mailbox', async () => {
  const {owner, path, getDetail} = await connectNewMailbox(server, peer);

  await owner.api.post(`${path}/archive`).expect(409);

  expect(await getDetail()).toMatchObject({isArchived: false});
});

it('restores an archived mailbox when its address is connected again', async () => {
  const {owner, id, path} = await connectNewMailbox(server, peer);
  await owner.api.delete(path).expect(204);
  await owner.api.post(`${path}/archive`).expect(204);

  expect((await connectImap(owner, peer)).body).toMatchObject({id, isArchived: false});
});
