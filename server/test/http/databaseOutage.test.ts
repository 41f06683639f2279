import {sql} from 'drizzle-orm';
import {describe, expect, it, vi} from 'vitest';
import {runMaintenanceQuery} from '../../dev/databases.ts';
import {runInTransaction} from '../../src/db/database.ts';
import {convertToProblemError} from '../../src/http/errorHandler.ts';
import {openEventStream} from '../support/eventStream.ts';
import {createUser} from '../support/factories.ts';
import {useTestServer} from '../support/testServer.ts';

const server = useTestServer({environment: {LOG_LEVEL: 'silent', PROCESS_ROLE: 'all'}});

/** Ends every connection to the test's database and refuses new ones while `callback` runs. */
async function runDuringOutage<Result>(callback: () => PromiseLike<Result>) {
  const {databaseName} = server;
  await runMaintenanceQuery(`alter database ${databaseName} allow_connections false`);
  await runMaintenanceQuery(
    `select pg_terminate_backend(pid, 5000) from pg_stat_activity
     where datname = '${databaseName}' and usename = current_user`,
  );
  try {
    return await callback();
  } finally {
    await runMaintenanceQuery(`alter database ${databaseName} allow_connections true`);
  }
}

function waitUntilListening() {
  return vi.waitUntil(() => server.context.notificationListener.isConnected(), {timeout: 10_000});
}

describe('a database outage', () => {
  it('gives 503 with Retry-After rather than 401, and ends without a restart', async () => {
    const user = await createUser(server);

    const response = await runDuringOutage(() => user.api.get('/me'));

    expect(response).toMatchObject({status: 503, headers: {'retry-after': '10'}});
    expect((await user.api.get('/me')).status).toBe(200);
  });

  it('fails an open transaction as unavailable', async () => {
    const error = await runInTransaction(server.database, transaction =>
      runDuringOutage(() => transaction.execute(sql`select 1`)),
    ).catch(convertToProblemError);

    expect(error).toMatchObject({code: 'service_unavailable'});
  });

  it('ends event streams and serves new ones after the listener has reconnected', async () => {
    await waitUntilListening();
    const user = await createUser(server);
    const stream = await openEventStream(server, user);

    await runDuringOutage(() => stream.closed);

    await waitUntilListening();
    expect(await (await openEventStream(server, user)).readEvents()).toEqual([]);
  });
});
