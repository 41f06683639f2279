import pg from 'pg';
import {CONNECTION_TIMEOUT_MS} from './database.ts';

/**
 * Runs `callback` unless another run holds `lockKey`, and returns whether it ran. The advisory
 * lock lives on a connection outside the pool, and PostgreSQL releases it when the process dies.
 */
export async function runWithAdvisoryLock(
  databaseUrl: string,
  lockKey: string,
  callback: () => Promise<void>,
): Promise<boolean> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  });
  // Without the lock a second run can start, so `callback` must be idempotent.
  client.on('error', () => {});
  await client.connect();
  try {
    const {rows} = await client.query<{acquired: boolean}>(
      'select pg_try_advisory_lock(hashtextextended($1, 0)) as acquired',
      [lockKey],
    );
    if (!rows[0]?.acquired) {
      return false;
    }
    await callback();
    // The next run can start before PostgreSQL has noticed the end of this connection.
    await client.query('select pg_advisory_unlock_all()');
    return true;
  } finally {
    await client.end();
  }
}
