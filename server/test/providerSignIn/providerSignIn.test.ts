import {describe, expect, it} from 'vitest';
import {consentFlows} from '../../src/consent/tables.ts';
import {
  answerConsentPage,
  createPkcePair,
  readAppLink,
  useWebmailPeers,
} from '../support/consent.ts';
import {createEmailAddress, createUser} from '../support/factories.ts';
import {createCapturingLogger} from '../support/logs.ts';
import {useTestServer} from '../support/testServer.ts';

const PROVIDERS = ['google', 'microsoft', 'apple'];
const peers = useWebmailPeers();
const {logger, lines: logLines} = createCapturingLogger();
const server = useTestServer(() => ({
  configOverrides: peers.configOverrides,
  dependencies: {logger},
}));

async function startSignIn(provider: string) {
  const {codeVerifier, codeChallenge} = createPkcePair();
  const {body} = await server.api
    .post('/auth/providers/start')
    .send({provider, codeChallenge})
    .expect(200);
  return {...body, codeVerifier, state: new URL(body.url).searchParams.get('state')};
}

async function obtainProof(provider: string, email = createEmailAddress(), isVerified = true) {
  const {url, codeVerifier} = await startSignIn(provider);
  const answer = {decision: 'allow', email, isVerified: isVerified ? 'on' : ''};
  return {...(await answerConsentPage(server, url, answer)), codeVerifier};
}

function completeSignIn(proof: object) {
  return server.api.post('/auth/providers/complete').send(proof);
}

async function signIn(...parameters: Parameters<typeof obtainProof>) {
  return (await completeSignIn(await obtainProof(...parameters)).expect(200)).body;
}

async function requestCode(email: string) {
  await server.api.post('/auth/email/start').send({email}).expect(204);
  return /\d{6}/.exec(server.sentMail.at(-1)!.text)![0];
}

describe.each(PROVIDERS)('%s', provider => {
  it('creates an account for a verified address', async () => {
    const email = createEmailAddress();

    const {token} = await signIn(provider, email);

    const {body} = await server.api.get('/me').auth(token, {type: 'bearer'}).expect(200);
    expect(body).toMatchObject({email, authProvider: provider, displayName: 'Demo User'});
  });

  it('links a verified address to its existing account', async () => {
    const {id, email} = await createUser(server);

    expect((await signIn(provider, email.toUpperCase())).user.id).toBe(id);
  });

  it('gives no session for an unverified address', async () => {
    const {email} = await createUser(server);

    expect(await signIn(provider, email, false)).toEqual({
      outcome: 'confirmation_required',
      email,
      linkToken: expect.any(String),
    });
  });

  it('reports a denied consent as cancelled', async () => {
    const {url} = await startSignIn(provider);

    expect(await answerConsentPage(server, url, {decision: 'deny'})).toEqual({error: 'cancelled'});
  });

  it('names the browser that the provider accepts', async () => {
    expect((await startSignIn(provider)).browser).toBe(provider === 'google' ? 'system' : 'in_app');
  });
});

describe('an unverified address', () => {
  it('needs no further code once it is confirmed', async () => {
    const {id, email} = await createUser(server);
    const {linkToken} = await signIn('microsoft', email, false);
    const code = await requestCode(email);
    await server.api.post('/auth/providers/confirm').send({linkToken, email, code}).expect(200);

    expect(await signIn('microsoft', email, false)).toMatchObject({
      outcome: 'signed_in',
      user: {id},
    });
  });

  it('is not linked after a wrong code', async () => {
    const {email} = await createUser(server);
    const {linkToken} = await signIn('microsoft', email, false);
    const code = (await requestCode(email)) === '000000' ? '000001' : '000000';
    await server.api.post('/auth/providers/confirm').send({linkToken, email, code}).expect(400);

    expect((await signIn('microsoft', email, false)).outcome).toBe('confirmation_required');
  });
});

describe('the returned code', () => {
  it('works once', async () => {
    const proof = await obtainProof('apple');
    await completeSignIn(proof).expect(200);

    expect((await completeSignIn(proof)).body.code).toBe('consent_expired');
  });

  it('is useless without the verifier of the app that started the flow', async () => {
    const proof = await obtainProof('apple');

    expect((await completeSignIn({...proof, ...createPkcePair()})).body.code).toBe(
      'consent_expired',
    );
  });

  it('expires', async () => {
    const proof = await obtainProof('apple');
    await server.database.update(consentFlows).set({expiresAt: new Date(0)});

    expect((await completeSignIn(proof)).body.code).toBe('consent_expired');
  });

  it("is not issued for a state that arrives at another provider's callback", async () => {
    const {state} = await startSignIn('microsoft');

    const {text} = await server.api.get('/consent/google/callback').query({state, code: 'any'});

    expect(readAppLink(text)).toEqual({error: 'expired'});
  });
});

it('reports a provider outage as retryable', async () => {
  const proof = await obtainProof('google');
  peers.identityPeer.interceptNextTokenRequest((_request, response) => response.sendStatus(503));

  expect((await completeSignIn(proof)).body).toMatchObject({
    status: 502,
    code: 'provider_unavailable',
  });
});

it('logs no state, code or token', async () => {
  const {url, state, codeVerifier} = await startSignIn('google');
  const answer = {decision: 'allow', email: createEmailAddress(), isVerified: 'on'};
  const link = await answerConsentPage(server, url, answer);
  const {token} = (await completeSignIn({...link, codeVerifier}).expect(200)).body;

  const log = logLines.join('');

  expect(log).toContain('/consent/google/callback');
  expect([state, link.code, codeVerifier, token].filter(secret => log.includes(secret))).toEqual(
    [],
  );
});

it('lists the configured providers', async () => {
  expect((await server.api.get('/auth/providers')).body.items).toEqual(PROVIDERS);
});
