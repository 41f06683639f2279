import {beforeAll, describe, expect, it} from 'vitest';
import {answerConsentPage, createPkcePair, useWebmailPeers} from '../support/consent.ts';
import {stubExtractor} from '../support/documents.ts';
import {createMember, createOwner, type TestMember} from '../support/factories.ts';
import {useTestServer} from '../support/testServer.ts';
import {composeStubInvoice, createInvoice, createMailboxDriver, getDay} from './mailboxFixtures.ts';

const ADDRESS = 'invoices@example.com';
const peers = useWebmailPeers();
const server = useTestServer(() => ({
  configOverrides: peers.configOverrides,
  dependencies: {extractor: stubExtractor},
}));

beforeAll(async () => {
  for (const [provider, peer] of Object.entries(peers.imapPeers)) {
    await peer.appendMessages([
      await composeStubInvoice(createInvoice(`${provider.toUpperCase()}-1`)),
    ]);
  }
});

async function obtainProof({api, workspaceId}: TestMember, provider: string) {
  const {codeVerifier, codeChallenge} = createPkcePair();
  const {body} = await api
    .post('/mailboxes/consent/start')
    .send({workspaceId, provider, codeChallenge})
    .expect(200);
  return {
    ...(await answerConsentPage(server, body.url, {decision: 'allow', email: ADDRESS})),
    codeVerifier,
  };
}

function completeConsent(member: TestMember, proof: object) {
  return member.api.post('/mailboxes/consent/complete').send(proof);
}

async function connectWebmail(provider: string) {
  const owner = await createOwner(server);
  const {body} = await completeConsent(owner, await obtainProof(owner, provider)).expect(201);
  await server.runJobs();
  return createMailboxDriver(server, owner, body.id);
}

function deleteTokens(...models: Array<'AccessToken' | 'RefreshToken'>) {
  for (const provider of Object.values(peers.identityPeer.providers)) {
    models.forEach(provider.deleteTokens);
  }
}

describe.each(['gmail', 'outlook', 'yahoo'])('%s', provider => {
  it('connects by consent and fetches an invoice', async () => {
    const mailbox = await connectWebmail(provider);

    expect(await mailbox.getDetail()).toMatchObject({
      provider,
      address: ADDRESS,
      state: 'connected',
    });
    expect(await mailbox.listInvoiceNumbers()).toEqual([`${provider.toUpperCase()}-1`]);
  });

  // A provider that rotates refresh tokens revokes the grant when an old one is used again.
  it('stays connected through two token refreshes', async () => {
    const mailbox = await connectWebmail(provider);

    for (let refreshCount = 0; refreshCount < 2; refreshCount += 1) {
      deleteTokens('AccessToken');
      await mailbox.runScheduledFetch();
    }

    expect(await mailbox.getDetail()).toMatchObject({
      state: 'connected',
      errorCode: null,
      isFetchPending: false,
    });
  });
});

describe('an expired refresh token', () => {
  async function expireDuringBackfill() {
    const mailbox = await connectWebmail('outlook');
    await mailbox.startBackfill({from: getDay(30), to: getDay(0)}).expect(200);
    deleteTokens('AccessToken', 'RefreshToken');
    await server.runJobs();
    return mailbox;
  }

  it('asks for a reconnect', async () => {
    const mailbox = await expireDuringBackfill();

    expect(await mailbox.getDetail()).toMatchObject({
      state: 'error',
      errorCode: 'authorization_expired',
      retryAt: null,
      backfill: {state: 'failed'},
    });
  });

  it('resumes the backfill after the reconnect', async () => {
    const {owner, getDetail} = await expireDuringBackfill();

    await completeConsent(owner, await obtainProof(owner, 'outlook')).expect(201);
    await server.runJobs();

    expect(await getDetail()).toMatchObject({state: 'connected', backfill: {state: 'done'}});
  });
});

it('honours Retry-After of a 429 from the token endpoint', async () => {
  const mailbox = await connectWebmail('gmail');
  deleteTokens('AccessToken');
  peers.identityPeer.interceptNextTokenRequest((_request, response) =>
    response.set('Retry-After', '7200').sendStatus(429),
  );

  await mailbox.runScheduledFetch();

  const {state, errorCode, retryAt} = await mailbox.getDetail();
  expect({state, errorCode}).toEqual({state: 'connected', errorCode: 'rate_limited'});
  expect(Date.parse(retryAt) - Date.now()).toBeGreaterThan(7_000_000);
});

it('lets only the user who started a consent complete it', async () => {
  const owner = await createOwner(server);
  const admin = await createMember(server, owner.workspaceId, {role: 'admin'});

  const {body} = await completeConsent(admin, await obtainProof(owner, 'gmail'));

  expect(body.code).toBe('consent_expired');
});

it('refuses a consent that a since demoted admin completes', async () => {
  const owner = await createOwner(server);
  const admin = await createMember(server, owner.workspaceId, {role: 'admin'});
  const proof = await obtainProof(admin, 'gmail');
  await owner.api
    .patch(`/memberships/${admin.membershipId}`)
    .send({role: 'member', visibility: 'own'});

  expect((await completeConsent(admin, proof)).body.code).toBe('forbidden');
});

it('does not accept a mailbox consent as a sign-in', async () => {
  const proof = await obtainProof(await createOwner(server), 'gmail');

  expect((await server.api.post('/auth/providers/complete').send(proof)).body.code).toBe(
    'consent_expired',
  );
});
