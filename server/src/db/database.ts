import {drizzle, type NodePgDatabase} from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type {Logger} from '../logger.ts';

export const CONNECTION_TIMEOUT_MS = 5_000;

type DrizzleClient<Client> = Omit<NodePgDatabase, 'transaction'> & {$client: Client};

export type Database = DrizzleClient<pg.Pool>;
export type Transaction = DrizzleClient<pg.PoolClient>;
export type Queryable = Database | Transaction;

/** Connects lazily. The pool replaces connections that PostgreSQL closes. */
export function createDatabase(databaseUrl: string, logger: Logger, poolSize = 10): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  });
  // An `error` event without a listener ends the process. The pool emits one for an idle
  // client, and the client emits one whether it is idle or checked out.
  pool.on('error', () => {});
  pool.on('connect', client => {
    client.on('error', error => logger.warn({err: error}, 'Database connection lost'));
  });
  return drizzle(pool, {casing: 'snake_case'});
}

/**
 * Commits when `callback` resolves and rolls back when it rejects. Unlike Drizzle's own
 * `transaction`, it exposes the client, which the job queue needs to join the transaction.
 */
export async function runInTransaction<Result>(
  database: Database,
  callback: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    return await drizzle(client, {casing: 'snake_case'}).transaction(() =>
      callback(drizzle(client, {casing: 'snake_case'})),
    );
  } finally {
    client.release();
  }
}

/** Returns the row of a statement that always yields one, such as `INSERT … RETURNING`. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) {
    throw new Error(`Expected 1 row, received ${rows.length}`);
  }
  return row;
}
