import {fileURLToPath} from 'node:url';
import {readMigrationFiles} from 'drizzle-orm/migrator';
import {drizzle} from 'drizzle-orm/node-postgres';
import {migrate} from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import {installJobQueues} from '../jobs/jobQueue.ts';
import {jobs} from '../jobs/registry.ts';
import {CONNECTION_TIMEOUT_MS, type Database} from './database.ts';
import {getSqlState} from './errors.ts';

const UNDEFINED_TABLE_SQL_STATE = '42P01';

const migrationsFolder = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies pending migrations and creates the job queues. Concurrent calls run one at a time. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('slipstack:migrate'))`);
    await migrate(drizzle(client), {migrationsFolder});
    await installJobQueues(client, jobs);
  } finally {
    await client.end();
  }
}

export async function hasPendingMigrations(database: Database): Promise<boolean> {
  try {
    const {rows} = await database.$client.query<{timestamp: string | null}>(
      'select max(created_at) as timestamp from drizzle.__drizzle_migrations',
    );
    const appliedTimestamp = Number(rows[0]?.timestamp);
    return readMigrationFiles({migrationsFolder}).some(
      migration => migration.folderMillis > appliedTimestamp,
    );
  } catch (error) {
    if (getSqlState(error) === UNDEFINED_TABLE_SQL_STATE) {
      return true;
    }
    throw error;
  }
}
