import pg from 'pg';
import {CONNECTION_TIMEOUT_MS} from '../src/db/database.ts';

const DEFAULT_DATABASE_URL = 'postgres://slipstack:slipstack@localhost:5432/slipstack_dev';

export function getDevelopmentDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

/** Returns the URL of `databaseName` on the PostgreSQL server that development uses. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(getDevelopmentDatabaseUrl());
  url.pathname = databaseName;
  return url.href;
}

/** Runs a statement in the `postgres` database, which exists on every server. */
export async function runMaintenanceQuery(statement: string): Promise<void> {
  const client = new pg.Client({
    connectionString: getDatabaseUrl('postgres'),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Returns the new database's URL. */
export async function createNamedDatabase(
  name: string,
  templateName = 'template0',
): Promise<string> {
  await runMaintenanceQuery(
    `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(templateName)} encoding 'UTF8'`,
  );
  return getDatabaseUrl(name);
}

export async function dropNamedDatabase(name: string): Promise<void> {
  await runMaintenanceQuery(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`);
}
