import {eq} from 'drizzle-orm';
import {describe, expect, it} from 'vitest';
import {deleteExpiredCredentialsJob} from '../../src/auth/jobs.ts';
import {sessions} from '../../src/auth/tables.ts';
import {createUser} from '../support/factories.ts';
import {useTestServer} from '../support/testServer.ts';

const server = useTestServer();

function selectSessions(userId: string) {
  return server.database.select().from(sessions).where(eq(sessions.userId, userId));
}

async function createUserWithSessionExpiry(remainingMs: number) {
  const user = await createUser(server);
  const expiresAt = new Date(Date.now() + remainingMs);
  await server.database.update(sessions).set({expiresAt}).where(eq(sessions.userId, user.id));
  return user;
}

describe('sessions', () => {
  it('stores a hash instead of the token', async () => {
    const user = await createUser(server);

    expect(JSON.stringify(await selectSessions(user.id))).not.toContain(user.token);
  });

  it('revokes only the session that signs out', async () => {
    const phone = await createUser(server);
    const tablet = await createUser(server, phone.email);

    await phone.api.post('/auth/sign-out').expect(204);

    expect((await phone.api.get('/me')).status).toBe(401);
    expect((await tablet.api.get('/me')).status).toBe(200);
  });

  it('rejects an expired session', async () => {
    const user = await createUserWithSessionExpiry(-1);

    expect((await user.api.get('/me')).body.code).toBe('unauthenticated');
  });

  it('extends a session that is in use', async () => {
    const user = await createUserWithSessionExpiry(60_000);

    await user.api.get('/me').expect(200);

    const [{expiresAt}] = await selectSessions(user.id);
    expect(expiresAt.getTime() - Date.now()).toBeGreaterThan(179 * 24 * 3_600_000);
  });

  it('deletes only expired sessions in the scheduled job', async () => {
    const expiredUser = await createUserWithSessionExpiry(-1);
    const activeUser = await createUser(server);

    await server.context.jobQueue.enqueueJob(server.database, deleteExpiredCredentialsJob, {});
    await server.runJobs();

    expect(await selectSessions(expiredUser.id)).toHaveLength(0);
    expect(await selectSessions(activeUser.id)).toHaveLength(1);
  });
});
