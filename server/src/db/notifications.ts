import {EventEmitter} from 'node:events';
import {sql} from 'drizzle-orm';
import pg from 'pg';
import type {ServerEvent} from '../events/schemas.ts';
import type {Logger} from '../logger.ts';
import {CONNECTION_TIMEOUT_MS, type Queryable} from './database.ts';

const CHANNEL_NAME = 'slipstack';
const RECONNECT_DELAY_MS = 1_000;
const KEEP_ALIVE_DELAY_MS = 10_000;

/** Messages between server processes. PostgreSQL limits one to 8,000 bytes. */
export type Notification =
  | {kind: 'event'; userIds: string[]; event: ServerEvent}
  | {kind: 'sessions_revoked'; userId: string; sessionId?: string}
  | {kind: 'job_enqueued'; queueName: string};

export interface NotificationSubscriber {
  onNotification(notification: Notification): void;
  /** Notifications are lost from this call until the listener has reconnected. */
  onDisconnect?(): void;
}

export interface NotificationListener {
  isConnected(): boolean;
  /** Returns a function that unsubscribes. */
  subscribe(subscriber: NotificationSubscriber): () => void;
  close(): Promise<void>;
}

/** Inside a transaction, the notification is delivered on commit and discarded on rollback. */
export async function sendNotification(
  queryable: Queryable,
  notification: Notification,
): Promise<void> {
  await queryable.execute(sql`select pg_notify(${CHANNEL_NAME}, ${JSON.stringify(notification)})`);
}

/** Holds one `LISTEN` connection and reopens it after a failure. */
export async function startNotificationListener(
  databaseUrl: string,
  logger: Logger,
): Promise<NotificationListener> {
  const emitter = new EventEmitter().setMaxListeners(0);
  let connectedClient: pg.Client | null = null;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isClosed = false;

  async function openConnection(): Promise<void> {
    const client = new pg.Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    });
    client.on('error', error => logger.warn({err: error}, 'Notification connection lost'));
    client.on('notification', ({payload}) => {
      emitter.emit('notification', JSON.parse(payload ?? '{}'));
    });
    await client.connect();
    await client.query(`LISTEN ${CHANNEL_NAME}`);
    if (isClosed) {
      return client.end();
    }
    connectedClient = client;
    client.once('end', () => {
      connectedClient = null;
      emitter.emit('disconnect');
      scheduleReconnect();
    });
  }

  function scheduleReconnect(): void {
    if (!isClosed) {
      reconnectTimer = setTimeout(
        () => openConnection().catch(scheduleReconnect),
        RECONNECT_DELAY_MS,
      );
    }
  }

  await openConnection();

  return {
    isConnected: () => connectedClient !== null && !isClosed,
    subscribe({onNotification, onDisconnect = () => {}}) {
      emitter.on('notification', onNotification).on('disconnect', onDisconnect);
      return () => {
        emitter.off('notification', onNotification).off('disconnect', onDisconnect);
      };
    },
    async close() {
      isClosed = true;
      clearTimeout(reconnectTimer);
      await connectedClient?.end();
    },
  };
}
