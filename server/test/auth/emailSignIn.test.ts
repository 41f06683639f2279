import {eq} from 'drizzle-orm';
import {describe, expect, it, vi} from 'vitest';
import {signInCodes} from '../../src/auth/tables.ts';
import {MailDeliveryError} from '../../src/mail/mailer.ts';
import {createEmailAddress, createUser} from '../support/factories.ts';
import {useTestServer} from '../support/testServer.ts';

const server = useTestServer({environment: {LOG_LEVEL: 'silent'}});

function startSignIn(email: string) {
  return server.api.post('/auth/email/start').send({email});
}

function verifyCode(email: string, code: string) {
  return server.api.post('/auth/email/verify').send({email, code});
}

async function requestCode(email = createEmailAddress()) {
  await startSignIn(email).expect(204);
  const code = server.sentMail.at(-1)!.text.match(/\d{6}/)![0];
  return {email, code, incorrectCode: code === '000000' ? '111111' : '000000'};
}

describe('e-mail sign-in', () => {
  it('creates a user and a working session for a mailed code', async () => {
    const {email, code} = await requestCode('demo.person@example.com');

    const {body} = await verifyCode(email, code).expect(200);

    const response = await server.api.get('/me').auth(body.token, {type: 'bearer'});
    expect(response.body).toEqual(body.user);
    expect(body.user).toMatchObject({email, displayName: 'Demo Person', authProvider: 'email'});
  });

  it('signs an existing user in whatever the case and spacing of the input', async () => {
    const user = await createUser(server);
    const {code} = await requestCode(` ${user.email.toUpperCase()} `);

    const response = await verifyCode(user.email, `${code.slice(0, 3)} ${code.slice(3)}`);

    expect(response.body.user.id).toBe(user.id);
  });

  it.each([
    ['r&d@example.com', 204],
    ["o'neill+books@example.co.uk", 204],
    ['user@example', 422],
    ['first@example.com, second@example.com', 422],
    ['user@example.com\r\nBcc: other@example.com', 422],
  ])('answers the address %j with %i', async (email, expectedStatus) => {
    expect((await startSignIn(email)).status).toBe(expectedStatus);
  });

  it('accepts a code once among concurrent requests', async () => {
    const {email, code} = await requestCode();

    const responses = await Promise.all([1, 2, 3].map(() => verifyCode(email, code)));

    expect(responses.map(({status}) => status).sort()).toEqual([200, 400, 400]);
  });

  it('rejects the code of another address', async () => {
    const {code} = await requestCode();

    expect((await verifyCode(createEmailAddress(), code)).body.code).toBe('code_expired');
  });

  it('reports the remaining attempts for an incorrect code', async () => {
    const {email, incorrectCode} = await requestCode();

    const response = await verifyCode(email, incorrectCode);

    expect(response.body).toMatchObject({code: 'code_incorrect', remainingAttemptCount: 4});
  });

  it('accepts the correct code on the fifth attempt', async () => {
    const {email, code, incorrectCode} = await requestCode();
    await Promise.all([1, 2, 3, 4].map(() => verifyCode(email, incorrectCode)));

    expect((await verifyCode(email, code)).status).toBe(200);
  });

  it('rejects the correct code after five concurrent incorrect attempts', async () => {
    const {email, code, incorrectCode} = await requestCode();
    await Promise.all([1, 2, 3, 4, 5].map(() => verifyCode(email, incorrectCode)));

    expect((await verifyCode(email, code)).body.code).toBe('code_attempts_exceeded');
  });

  it('rejects a code after ten minutes', async ({onTestFinished}) => {
    const {email, code} = await requestCode();
    vi.setSystemTime(Date.now() + 10 * 60_000);
    onTestFinished(() => void vi.useRealTimers());

    expect((await verifyCode(email, code)).body.code).toBe('code_expired');
  });

  it('replaces the previous code with a new one', async () => {
    const {email, code} = await requestCode();
    await requestCode(email);

    expect((await verifyCode(email, code)).body.code).toBe('code_incorrect');
  });

  it('stores a hash instead of the code', async () => {
    const {email, code} = await requestCode();

    const [row] = await server.database
      .select()
      .from(signInCodes)
      .where(eq(signInCodes.email, email));

    expect(row.codeHash).not.toContain(code);
  });

  it('limits the codes for one address', async () => {
    const email = createEmailAddress();
    await Promise.all([1, 2, 3, 4, 5].map(() => startSignIn(email).expect(204)));

    const response = await startSignIn(email);

    expect(response.body.code).toBe('rate_limited');
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  it('answers 503 during an SMTP outage without using up the limit of the address', async () => {
    const email = createEmailAddress();
    vi.spyOn(server.context.mailer, 'sendMail').mockRejectedValue(new MailDeliveryError({}));
    for (let attemptIndex = 0; attemptIndex < 6; attemptIndex++) {
      await startSignIn(email).expect(503).expect('Retry-After', '10');
    }
    vi.restoreAllMocks();

    expect((await startSignIn(email)).status).toBe(204);
  });
});

describe('the limit per IP address', () => {
  const proxiedServer = useTestServer({
    environment: {SIGN_IN_LIMIT_PER_IP: '1', TRUSTED_PROXY_COUNT: '1'},
  });

  async function getStartStatus(forwardedFor: string) {
    const response = await proxiedServer.api
      .post('/auth/email/start')
      .set('X-Forwarded-For', forwardedFor)
      .send({email: createEmailAddress()});
    return response.status;
  }

  it.each([
    ['the same address', '192.0.2.1', '192.0.2.1', 429],
    ['another address', '192.0.2.2', '192.0.2.3', 204],
    ['an entry that the client prepended', '192.0.2.4', '192.0.2.5, 192.0.2.4', 429],
    ['the same IPv6 prefix', '2001:db8::1', '2001:db8::2', 429],
  ])('counts a second request from %s', async (_, first, second, expectedStatus) => {
    await getStartStatus(first);

    expect(await getStartStatus(second)).toBe(expectedStatus);
  });
});
