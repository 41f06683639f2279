import {z} from 'zod';
import type {PlatformAdapters} from '../../platform';
import type {Unsubscribe} from '../../platform/types';
import type {Schemas} from '../../types/api';
import {createEmitter} from '../../utils/createEmitter';
import type {ReadableStore} from '../../utils/createStore';
import {parseJson} from '../../utils/parseJson';
import {type Credentials, getAuthorizationHeader, REQUEST_TIMEOUT_MS} from '../api/createApiClient';

const BASE_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 60_000;
/** The native client buffers the whole stream, so a connection is replaced after this time. */
const CONNECTION_LIFETIME_MS = 10 * 60_000;
/** The server sends a heartbeat every 25 s. */
const IDLE_TIMEOUT_MS = 60_000;

/** A hint that data has changed. It carries identifiers and no content. */
export type ServerEvent = Schemas['ServerEvent'];

// Types that a newer server adds pass through, and listeners ignore them.
const serverEventSchema = z.custom<ServerEvent>(
  value => z.object({type: z.string()}).safeParse(value).success,
);

export interface EventsClient {
  /** Keeps a connection open while signed in and online, until the returned function is called. */
  startListening(): Unsubscribe;
  /** Replaces the connection now. The system may have dropped it while the app was suspended. */
  reopenStream(): void;
  subscribe(listener: (event: ServerEvent) => void): Unsubscribe;
  /** Calls `listener` after every successful connection, since events before it were missed. */
  subscribeToReconnect(listener: () => void): Unsubscribe;
}

interface EventsClientDependencies {
  platform: Pick<PlatformAdapters, 'eventSource' | 'network'>;
  credentialStore: ReadableStore<Credentials | null>;
  onUnauthorized(): void;
}

/** Returns an exponential delay with jitter. `randomFraction` is in [0, 1). */
export function getReconnectDelayMs(failureCount: number, randomFraction: number): number {
  const delayMs = Math.min(BASE_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return delayMs * (1 - randomFraction / 2);
}

export function createEventsClient(dependencies: EventsClientDependencies): EventsClient {
  const {platform, credentialStore, onUnauthorized} = dependencies;
  const eventEmitter = createEmitter<ServerEvent>();
  const reconnectEmitter = createEmitter();
  let isListening = false;
  let failureCount = 0;
  let closeConnection: (() => void) | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function closeStream(): void {
    clearTimeout(timer);
    closeConnection?.();
    closeConnection = null;
  }

  function scheduleRetry(): void {
    closeStream();
    setTimer(openStream, getReconnectDelayMs(failureCount++, Math.random()));
  }

  function openStream(): void {
    closeStream();
    const credentials = credentialStore.getState();
    if (!isListening || !credentials || !platform.network.isOnline()) {
      return;
    }
    const expiresAtMs = Date.now() + CONNECTION_LIFETIME_MS;
    setTimer(scheduleRetry, REQUEST_TIMEOUT_MS);
    closeConnection = platform.eventSource.openConnection({
      url: `${credentials.serverUrl}/events`,
      headers: getAuthorizationHeader(credentials.token),
      onOpen() {
        setTimer(scheduleRetry, IDLE_TIMEOUT_MS);
        reconnectEmitter.emit();
      },
      onMessage(data) {
        const event = parseJson(data, serverEventSchema);
        setTimer(scheduleRetry, IDLE_TIMEOUT_MS);
        if (event?.type === 'heartbeat') {
          // Only a connection that lasts resets the backoff.
          failureCount = 0;
          if (Date.now() >= expiresAtMs) {
            openStream();
          }
        } else if (event) {
          eventEmitter.emit(event);
        }
      },
      onClose(status) {
        scheduleRetry();
        if (status === 401) {
          onUnauthorized();
        }
      },
    });
  }

  function reopenStream(): void {
    failureCount = 0;
    openStream();
  }

  return {
    reopenStream,
    subscribe: eventEmitter.subscribe,
    subscribeToReconnect: reconnectEmitter.subscribe,
    startListening() {
      const subscriptions = [
        credentialStore.subscribe(reopenStream),
        platform.network.subscribe(reopenStream),
      ];
      isListening = true;
      reopenStream();
      return () => {
        isListening = false;
        subscriptions.forEach(unsubscribe => unsubscribe());
        closeStream();
      };
    },
  };
}
