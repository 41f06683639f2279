import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createInterface} from 'node:readline';
import supertest from 'supertest';
import {describe, expect, inject, it, onTestFinished, vi} from 'vitest';
import {createNamedDatabase, dropNamedDatabase, getDatabaseUrl} from '../../dev/databases.ts';
import {createDatabase} from '../../src/db/database.ts';
import {hasPendingMigrations, migrateDatabase} from '../../src/db/migrations.ts';
import {createLogger} from '../../src/logger.ts';

function reserveDatabaseName(suffix: string) {
  const name = `${inject('templateDatabaseName')}_${suffix}`;
  onTestFinished(() => dropNamedDatabase(name));
  return name;
}

async function spawnDevServer(databaseUrl: string) {
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'slipstack-media-'));
  const settings = {
    DATABASE_URL: databaseUrl,
    MEDIA_DIRECTORY: mediaDirectory,
    PORT: '0',
    SEED: 'team',
  };
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    env: {...process.env, ...settings},
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await rm(mediaDirectory, {recursive: true});
  });
  const lines: string[] = [];
  createInterface(child.stdout).on('line', line => lines.push(line));
  const waitForOutput = (pattern: RegExp) =>
    vi.waitUntil(() => pattern.exec(lines.join('\n'))?.[1], {timeout: 25_000});

  return {
    api: supertest(await waitForOutput(/Server ready at (\S+)/)),
    waitForOutput,
    async terminate() {
      child.kill('SIGTERM');
      const [exitCode] = await once(child, 'exit');
      return exitCode;
    },
  };
}

describe('the development entry point', () => {
  it('creates and seeds its database, and keeps the data across a restart', async () => {
    const databaseUrl = getDatabaseUrl(reserveDatabaseName('dev'));
    const email = 'member@example.com';
    const firstRun = await spawnDevServer(databaseUrl);
    await firstRun.api.post('/auth/email/start').send({email});
    const code = await firstRun.waitForOutput(/Sign-in code for \S+: (\d{6})/);
    const {body: session} = await firstRun.api.post('/auth/email/verify').send({email, code});
    expect(await firstRun.terminate()).toBe(0);

    const secondRun = await spawnDevServer(databaseUrl);

    const {body} = await secondRun.api.get('/workspaces').auth(session.token, {type: 'bearer'});
    expect(body.items).toMatchObject([{role: 'member', visibility: 'own'}]);
  }, 60_000);
});

describe('migrations', () => {
  it('bring an empty database up to date when two processes run them at once', async () => {
    const databaseUrl = await createNamedDatabase(reserveDatabaseName('empty'));
    const database = createDatabase(databaseUrl, createLogger('silent'));
    onTestFinished(() => database.$client.end());
    expect(await hasPendingMigrations(database)).toBe(true);

    await Promise.all([migrateDatabase(databaseUrl), migrateDatabase(databaseUrl)]);

    expect(await hasPendingMigrations(database)).toBe(false);
  });
});
