import {sql} from 'drizzle-orm';
import {drizzle, type NodePgDatabase} from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type {Logger} from '../logger.ts';
import {isTransientDatabaseError} from './errors.ts';

export const CONNECTION_TIMEOUT_MS = 5_000;
/** Gives PostgreSQL's own timeout, which keeps the connection usable, time to arrive first. */
const RESPONSE_TIMEOUT_FACTOR = 1.1;

type DrizzleClient<Client> = Omit<NodePgDatabase, 'transaction'> & {$client: Client};

export type Database = DrizzleClient<pg.Pool>;
export type Transaction = DrizzleClient<pg.PoolClient>;
export type Queryable = Database | Transaction;

export interface DatabaseOptions {
  poolSize?: number;
  /** The limit of one statement, and of a pause inside a transaction. The default is none. */
  timeoutMs?: number;
}

/** Connects lazily. The pool replaces connections that PostgreSQL closes or stops answering. */
export function createDatabase(
  databaseUrl: string,
  logger: Logger,
  {poolSize = 10, timeoutMs = 0}: DatabaseOptions = {},
): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    query_timeout: timeoutMs * RESPONSE_TIMEOUT_FACTOR,
    // Connection poolers reject these settings as start-up parameters. The second one releases
    // the locks of a process that has frozen.
    onConnect: client =>
      client.query(
        `select set_config('statement_timeout', $1, false),
           set_config('idle_in_transaction_session_timeout', $1, false)`,
        [timeoutMs],
      ),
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
  const transaction = drizzle(client, {casing: 'snake_case'});
  try {
    await transaction.execute(sql`begin`);
    const result = await callback(transaction);
    const {command} = await transaction.execute(sql`commit`);
    if (command !== 'COMMIT') {
      throw new Error(
        'The transaction was rolled back because `callback` caught a failed statement',
      );
    }
    client.release();
    return result;
  } catch (error) {
    // Closing the connection also rolls back, and does not wait for a statement that hangs.
    const isReusable =
      !isTransientDatabaseError(error) && (await client.query('rollback').catch(() => false));
    client.release(!isReusable);
    throw error;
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
