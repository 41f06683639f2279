import {beforeEach, describe, expect, it} from 'vitest';
import {startNextcloudPeer} from '../../dev/destinations/nextcloudPeer.ts';
import {findDestination} from '../../src/destinations/queries.ts';
import {revokeAccessJob} from '../../src/destinations/revocation.ts';
import {createPkcePair} from '../support/consent.ts';
import {createDocument} from '../support/documents.ts';
import {createMember} from '../support/factories.ts';
import {useDestinationTest} from './destinationFixtures.ts';

const {server, owner, peer, sendDocument, getDestination} = useDestinationTest(startNextcloudPeer);

async function startFlow({api} = owner) {
  const {codeChallenge, codeVerifier} = createPkcePair();
  const address = `${peer.url}/index.php/apps/files/?dir=/`;
  const {body} = await api
    .post('/destinations/nextcloud/start')
    .send({
      workspaceId: owner.workspaceId,
      kind: 'nextcloud',
      address,
      directory: 'Books',
      codeChallenge,
    })
    .expect(200);
  const proof = {flowId: body.flowId, codeVerifier};
  const pollFlow = () => api.post('/destinations/nextcloud/poll').send(proof).expect(200);
  return {url: body.url, pollFlow};
}

async function connectNextcloud(member = owner) {
  const {url, pollFlow} = await startFlow(member);
  await fetch(url, {method: 'POST'});
  return (await pollFlow()).body.destination;
}

it('returns no destination until access is granted', async () => {
  const {pollFlow} = await startFlow();

  expect((await pollFlow()).body).toEqual({destination: null});
});

it('stores files under the user identifier, not the login name', async () => {
  await connectNextcloud();

  await sendDocument(await createDocument(server, owner));

  expect(peer.requestLog.at(-1)).toMatch(
    /^PUT \/remote.php\/dav\/files\/demo-owner\/Books\/2024\/03/,
  );
});

it('resumes after a revoked app password is replaced', async () => {
  const {id} = await connectNextcloud();
  peer.appPasswords.clear();
  await sendDocument(await createDocument(server, owner));
  expect(await getDestination()).toMatchObject({state: 'expired', failedCount: 1});

  await connectNextcloud();
  await server.runJobs();

  expect(await getDestination()).toMatchObject({id, state: 'connected', sentCount: 1});
});

it('reconnects the same destination under another login name of the account', async () => {
  const {id} = await connectNextcloud();
  peer.login.name = 'demo-owner';

  expect(await connectNextcloud()).toMatchObject({id});
});

it('deletes the app password on disconnect', async () => {
  const {id} = await connectNextcloud();

  await owner.api.delete(`/destinations/${id}`).expect(204);
  await server.runJobs();

  expect(peer.appPasswords.size).toBe(0);
});

it('fails the revocation job, which retries it, when the server is unavailable', async () => {
  const {id} = await connectNextcloud();
  const payload = await findDestination(server.database, id);
  peer.injectFault(/^DELETE/, (_request, response) => response.sendStatus(503));

  const revocation = revokeAccessJob.handler({context: server.context, payload});

  await expect(revocation).rejects.toMatchObject({code: 'unavailable'});
});

it('deletes the app password when the workspace is deleted', async () => {
  await connectNextcloud();

  await owner.api
    .post('/me/deletion')
    .send({deletedWorkspaceIds: [owner.workspaceId]})
    .expect(204);
  await server.runJobs();

  expect(peer.appPasswords.size).toBe(0);
});

describe('after the admin who connected it has deleted their account', () => {
  beforeEach(async () => {
    const admin = await createMember(server, owner.workspaceId, {role: 'admin'});
    await connectNextcloud(admin);
    await admin.api.post('/me/deletion').send({deletedWorkspaceIds: []}).expect(204);
    await server.runJobs();
  });

  it('has deleted the app password', () => {
    expect(peer.appPasswords.size).toBe(0);
  });

  it('asks for a reconnect on the next send', async () => {
    const record = await sendDocument(await createDocument(server, owner));

    expect(record).toMatchObject({state: 'error', nextAction: 'reconnect'});
  });
});
