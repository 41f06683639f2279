import {randomBytes} from 'node:crypto';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import supertest from 'supertest';
import {afterAll, beforeAll, inject} from 'vitest';
import {createNamedDatabase, dropNamedDatabase} from '../../dev/databases.ts';
import {parseConfig, type Config, type Environment} from '../../src/config.ts';
import type {ServerDependencies} from '../../src/context.ts';
import {jobs} from '../../src/jobs/registry.ts';
import {runNextJob} from '../../src/jobs/worker.ts';
import {createLogger} from '../../src/logger.ts';
import type {MailMessage} from '../../src/mail/mailer.ts';
import {createDiskMediaStorage} from '../../src/media/diskMediaStorage.ts';
import {startServer} from '../../src/startServer.ts';

export interface TestServerOptions {
  environment?: Environment;
  /** Settings that have no variable, such as the addresses of local peers. */
  configOverrides?: Partial<Config>;
  dependencies?: Partial<ServerDependencies>;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Starts the API on a free port, with its own database and media directory and no worker. */
export async function startTestServer({
  environment,
  configOverrides,
  dependencies,
}: TestServerOptions = {}) {
  const templateName = inject('templateDatabaseName');
  const databaseName = `${templateName}_${randomBytes(4).toString('hex')}`;
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'slipstack-media-'));
  const config = parseConfig({
    DATABASE_URL: await createNamedDatabase(databaseName, templateName),
    PORT: '0',
    HOST: '127.0.0.1',
    PUBLIC_URL: 'http://slipstack.test',
    SMTP_URL: 'smtp://smtp.slipstack.test',
    MAIL_FROM: 'Slipstack <no-reply@slipstack.test>',
    MEDIA_DIRECTORY: mediaDirectory,
    ENCRYPTION_KEY: randomBytes(32).toString('base64'),
    PROCESS_ROLE: 'api',
    DATABASE_POOL_SIZE: '5',
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'error',
    ...environment,
  });
  const sentMail: MailMessage[] = [];
  const {context, port, stop} = await startServer({
    config: {...config, ...configOverrides},
    logger: createLogger(config.logLevel),
    mailer: {sendMail: async message => void sentMail.push(message)},
    mediaStorage: createDiskMediaStorage(mediaDirectory),
    extractor: {
      extractDocument: () => Promise.reject(new Error('Pass dependencies.extractor')),
      close: async () => {},
    },
    ...dependencies,
  });
  const url = `http://127.0.0.1:${port}`;

  return {
    url,
    context,
    database: context.database,
    databaseName,
    sentMail,
    /** Sends requests without a session. */
    api: supertest(url),
    /** Runs due jobs, including those that they enqueue, until none is left. */
    async runJobs() {
      for (let hasRunJob = true; hasRunJob;) {
        hasRunJob = false;
        for (const job of jobs) {
          hasRunJob = (await runNextJob(context, job)) || hasRunJob;
        }
      }
    },
    async stop() {
      await stop();
      await dropNamedDatabase(databaseName);
      await rm(mediaDirectory, {recursive: true, force: true});
    },
  };
}

/** One server for all tests of a file or `describe` block. Its properties exist once tests run. */
export function useTestServer(options?: TestServerOptions | (() => TestServerOptions)) {
  const server = {} as TestServer;
  beforeAll(async () => {
    const resolvedOptions = typeof options === 'function' ? options() : options;
    Object.assign(server, await startTestServer(resolvedOptions));
  });
  afterAll(() => server.stop?.());
  return server;
}
