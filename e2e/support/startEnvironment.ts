import {randomBytes} from 'node:crypto';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {startServerProcess, stopProcess} from '../../dev/serverProcess';
import {dropNamedDatabase, getDatabaseUrl} from '../../server/dev/databases.ts';

const VITE_CONFIG_PATH = path.join(__dirname, '../../dev/preview/vite.config.mts');

type Cleanup = () => Promise<unknown>;

async function startServer(runDirectory: string, cleanups: Cleanup[]): Promise<string> {
  const databaseName = `slipstack_e2e_${randomBytes(6).toString('hex')}`;
  cleanups.push(() => dropNamedDatabase(databaseName));
  const server = startServerProcess(
    {
      DATABASE_URL: getDatabaseUrl(databaseName),
      MEDIA_DIRECTORY: path.join(runDirectory, 'media'),
      PORT: '0',
      SEED: process.env.SEED ?? 'none',
    },
    // Log records are JSON. The other lines announce mail and logins.
    line => line.startsWith('{') && console.log(line),
  );
  cleanups.push(() => stopProcess(server.childProcess));
  return server.ready;
}

async function startPreview(runDirectory: string, cleanups: Cleanup[]): Promise<string> {
  const {build, preview} = await import('vite');
  const config = {
    configFile: VITE_CONFIG_PATH,
    // As in `npm run dev`, libraries check their use and throw under `__DEV__`.
    mode: 'development',
    logLevel: 'error',
    build: {outDir: path.join(runDirectory, 'preview')},
  } as const;
  await build(config);
  const server = await preview({...config, preview: {port: 0}});
  cleanups.push(() => server.close());
  return server.resolvedUrls?.local[0] ?? '';
}

/** Starts the server and the built preview on free ports, and returns the teardown function. */
export default async function startEnvironment(): Promise<Cleanup> {
  const runDirectory = await mkdtemp(path.join(tmpdir(), 'slipstack-e2e-'));
  const cleanups: Cleanup[] = [() => rm(runDirectory, {recursive: true, force: true})];

  async function stopEnvironment(): Promise<void> {
    for (const cleanup of cleanups.reverse()) {
      await cleanup();
    }
  }

  try {
    process.env.E2E_SERVER_URL = process.env.VITE_SERVER_URL = await startServer(
      runDirectory,
      cleanups,
    );
    process.env.E2E_PREVIEW_URL = await startPreview(runDirectory, cleanups);
  } catch (error) {
    await stopEnvironment();
    throw error;
  }
  return stopEnvironment;
}
