import {once} from 'node:events';
import {createServer, type Server} from 'node:http';
import type {AddressInfo} from 'node:net';
import type {RequestHandler} from 'express';
import {ConfigError} from './config.ts';
import type {ServerContext, ServerDependencies} from './context.ts';
import {createDatabase} from './db/database.ts';
import {hasPendingMigrations} from './db/migrations.ts';
import {startNotificationListener} from './db/notifications.ts';
import {createSerialQueue} from './db/serialQueue.ts';
import {createApp} from './http/createApp.ts';
import {startJobQueue} from './jobs/jobQueue.ts';
import {jobs} from './jobs/registry.ts';
import {startWorker} from './jobs/worker.ts';
import {createOutboundClients} from './outbound/createOutboundClients.ts';

const DRAIN_TIMEOUT_MS = 20_000;
const IDLE_SWEEP_INTERVAL_MS = 25;
/** A 30-page upload on a slow connection takes longer than Node's default of 5 minutes. */
const REQUEST_TIMEOUT_MS = 30 * 60_000;
const SOCKET_IDLE_TIMEOUT_MS = 120_000;
/** Longer than the 60 s for which common reverse proxies reuse a connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

export interface ServerOptions {
  /** Runs before the routes. */
  middleware?: RequestHandler[];
}

export interface RunningServer {
  context: ServerContext;
  /** The bound port, or null in a worker-only process. */
  port: number | null;
  /** Finishes active requests and jobs, then closes the extractor and the database connections. */
  stop(): Promise<void>;
}

async function startHttpServer(context: ServerContext, options: ServerOptions): Promise<Server> {
  const server = createServer(
    {requestTimeout: REQUEST_TIMEOUT_MS, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS},
    createApp(context, options.middleware ?? []),
  );
  server.setTimeout(SOCKET_IDLE_TIMEOUT_MS);
  await once(server.listen(context.config.port, context.config.host), 'listening');
  return server;
}

async function stopHttpServer(server: Server): Promise<void> {
  const sweepTimer = setInterval(() => server.closeIdleConnections(), IDLE_SWEEP_INTERVAL_MS);
  const drainTimer = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearInterval(sweepTimer);
  clearTimeout(drainTimer);
}

/** Starts the API, the worker or both, as `config.processRole` selects. */
export async function startServer(
  dependencies: ServerDependencies,
  options: ServerOptions = {},
): Promise<RunningServer> {
  const {config, logger} = dependencies;
  const database = createDatabase(config.databaseUrl, logger, {
    poolSize: config.databasePoolSize,
    timeoutMs: config.databaseTimeoutMs,
  });
  if (await hasPendingMigrations(database)) {
    await database.$client.end();
    throw new ConfigError('The database at DATABASE_URL is not up to date. Run `npm run migrate`.');
  }
  const isWorker = config.processRole !== 'api';
  const jobQueue = await startJobQueue(database, logger, isWorker);
  const notificationListener = await startNotificationListener(config.databaseUrl, logger);
  const context: ServerContext = {
    ...dependencies,
    ...createOutboundClients(config),
    database,
    documentWriteQueue: createSerialQueue(),
    jobQueue,
    notificationListener,
  };

  const httpServer =
    config.processRole === 'worker' ? null : await startHttpServer(context, options);
  const worker = isWorker ? startWorker(context, jobs) : null;
  const port = httpServer && (httpServer.address() as AddressInfo).port;
  logger.info({port, processRole: config.processRole}, 'Server started');

  return {
    context,
    port,
    async stop() {
      // Closing the listener ends the event streams, which would otherwise keep the server open.
      await Promise.all([
        httpServer && stopHttpServer(httpServer),
        notificationListener.close(),
        worker?.stop(),
      ]);
      await jobQueue.boss.stop({graceful: false});
      await dependencies.extractor.close();
      await database.$client.end();
    },
  };
}
