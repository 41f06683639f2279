import {expect, it} from 'vitest';
import {startNextcloudPeer} from '../../dev/destinations/nextcloudPeer.ts';
import {createPkcePair} from '../support/consent.ts';
import {createDocument} from '../support/documents.ts';
import {useDestinationTest} from './destinationFixtures.ts';

const {server, owner, peer, sendDocument, getDestination} = useDestinationTest(startNextcloudPeer);

async function startFlow() {
  const {codeChallenge, codeVerifier} = createPkcePair();
  const address = `${peer.url}/index.php/apps/files/?dir=/`;
  const {body} = await owner.api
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
  const pollFlow = () => owner.api.post('/destinations/nextcloud/poll').send(proof).expect(200);
  return {url: body.url, pollFlow};
}

async function connectNextcloud() {
  const {url, pollFlow} = await startFlow();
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

it('deletes the app password on disconnect', async () => {
  const {id} = await connectNextcloud();

  await owner.api.delete(`/destinations/${id}`).expect(204);

  expect(peer.appPasswords.size).toBe(0);
});
