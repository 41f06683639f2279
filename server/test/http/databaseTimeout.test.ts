import {once} from 'node:events';
import {connect, createServer, type AddressInfo} from 'node:net';
import {sql} from 'drizzle-orm';
import {describe, expect, it, onTestFinished} from 'vitest';
import {getDatabaseUrl} from '../../dev/databases.ts';
import {createDatabase, runInTransaction} from '../../src/db/database.ts';
import {convertToProblemError} from '../../src/http/errorHandler.ts';
import {createLogger} from '../../src/logger.ts';

const TIMEOUT_MS = 1000;
const UNAVAILABLE = {code: 'service_unavailable'};

/** Connects a pool of one through a proxy whose open connections can be made to drop all data. */
async function connectThroughProxy() {
  const url = new URL(getDatabaseUrl('postgres'));
  const target = {host: url.hostname, port: Number(url.port || 5432)};
  const clients = [];
  const proxy = createServer(client => {
    const upstream = connect(target).on('error', () => {});
    client.on('error', () => {}).on('close', () => upstream.destroy());
    client.pipe(upstream).pipe(client, {end: false});
    clients.push(client);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;
  const options = {poolSize: 1, timeoutMs: TIMEOUT_MS};
  const database = createDatabase(url.href, createLogger('silent'), options);
  onTestFinished(() => {
    clients.forEach(client => client.destroy());
    proxy.close();
    return database.$client.end();
  });
  return {database, dropData: () => clients.forEach(client => client.unpipe().resume())};
}

describe('the database pool', () => {
  it('fails a slow statement as unavailable', async () => {
    const {database} = await connectThroughProxy();

    const error = await database.execute(sql`select pg_sleep(60)`).catch(convertToProblemError);

    expect(error).toMatchObject(UNAVAILABLE);
  });

  it('replaces a connection that stops answering inside a transaction', async () => {
    const {database, dropData} = await connectThroughProxy();

    const error = await runInTransaction(database, async () => dropData()).catch(
      convertToProblemError,
    );

    expect(error).toMatchObject(UNAVAILABLE);
    expect((await database.execute(sql`select 1 as value`)).rows).toEqual([{value: 1}]);
  });

  it('does not report a transaction with a failed statement as committed', async () => {
    const {database} = await connectThroughProxy();

    const result = runInTransaction(database, transaction =>
      transaction.execute(sql`select 1 / 0`).catch(() => 'ignored'),
    );

    await expect(result).rejects.toThrow('rolled back');
  });
});
