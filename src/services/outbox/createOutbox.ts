import type {ZodType} from 'zod';
import type {BackgroundTask} from '../../platform/BackgroundTasks';
import type {ExternalFile} from '../../platform/types';
import {createSerialQueue} from '../../utils/createSerialQueue';
import {createStore, type ReadableStore} from '../../utils/createStore';
import {createUuid} from '../../utils/createUuid';
import {logError, runDetached} from '../../utils/logError';
import {ApiError} from '../api/ApiError';
import type {CoreServices} from '../createCoreServices';
import {getRetryDelayMs} from '../uploads/transitions';
import {attemptDelivery, type SendEntry} from './attemptDelivery';
import type {OutboxEntry, OutboxRejection} from './outboxEntry';
import {createOutboxStorage} from './outboxStorage';

const MAX_RETRY_DELAY_MS = 300_000;

export interface OutboxOptions<Payload> {
  /** Part of the storage keys, so it must not change between releases. */
  name: string;
  /** Must accept the payloads that every earlier release stored. */
  payloadSchema: ZodType<Payload>;
  /** `addEntry` rejects a file whose content is of another type. By default every type passes. */
  fileMimeTypes?: string[];
  /** Entries with the same key are sent in order. A deferred entry blocks only its own key. */
  getOrderKey(payload: Payload): string;
  sendEntry: SendEntry<Payload>;
}

/** Persistent requests. The state is the signed-in account's entries, oldest first. */
export interface Outbox<Payload> extends ReadableStore<OutboxEntry<Payload>[]> {
  /** Resolves once the entry and a copy of `file` are durable. A rejection stores nothing. */
  addEntry(payload: Payload, file?: ExternalFile): Promise<OutboxEntry<Payload>>;
  retryEntry(entryId: string): Promise<void>;
  removeEntry(entryId: string): Promise<void>;
  /** Attempts every pending entry now, whatever its backoff, and resolves afterwards. */
  drainOutbox: BackgroundTask;
}

export function createOutbox<Payload>(
  {platform, session, events, foreground}: CoreServices,
  {name, payloadSchema, fileMimeTypes, getOrderKey, sendEntry}: OutboxOptions<Payload>,
): Outbox<Payload> {
  const storage = createOutboxStorage(platform, name, payloadSchema, fileMimeTypes);
  const store = createStore<OutboxEntry<Payload>[]>([]);
  const runWrite = createSerialQueue();
  const runPass = createSerialQueue();
  /** The entries of all accounts. Null until they are loaded. */
  let storedEntries: OutboxEntry<Payload>[] | null = null;
  let failedPassCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function publishEntries(): void {
    const accountKey = session.getState().account?.key;
    store.setState((storedEntries ?? []).filter(entry => entry.accountKey === accountKey));
  }

  /** Runs `update`, which writes to storage and returns the new entries, after earlier updates. */
  function updateEntries(
    update: (entries: OutboxEntry<Payload>[]) => Promise<OutboxEntry<Payload>[]>,
  ): Promise<void> {
    return runWrite(async () => {
      storedEntries = await update(storedEntries ?? (await storage.loadEntries()));
      publishEntries();
    });
  }

  function setRejection(entryId: string, rejection: OutboxRejection | null): Promise<void> {
    return updateEntries(entries =>
      Promise.all(
        entries.map(async entry => {
          if (entry.id !== entryId) {
            return entry;
          }
          await storage.writeEntry({...entry, rejection});
          return {...entry, rejection};
        }),
      ),
    );
  }

  function removeEntry(entryId: string): Promise<void> {
    return updateEntries(async entries => {
      await storage.deleteEntry(entryId);
      return entries.filter(entry => entry.id !== entryId);
    });
  }

  function findNextEntry(blockedKeys: Set<string>): OutboxEntry<Payload> | undefined {
    return store
      .getState()
      .find(entry => !entry.rejection && !blockedKeys.has(getOrderKey(entry.payload)));
  }

  async function sendPendingEntries(signal?: AbortSignal): Promise<void> {
    clearTimeout(retryTimer);
    if (!storedEntries) {
      await updateEntries(async entries => entries);
    }
    const blockedKeys = new Set<string>();
    let retryAfterMs = 0;
    let entry = findNextEntry(blockedKeys);
    while (entry && platform.network.isOnline() && !signal?.aborted) {
      const outcome = await attemptDelivery(platform.fileStorage, entry, sendEntry);
      if (outcome.type === 'delivered') {
        await removeEntry(entry.id);
      } else if (outcome.type === 'rejected') {
        await setRejection(entry.id, outcome.rejection);
      } else {
        blockedKeys.add(getOrderKey(entry.payload));
        retryAfterMs = Math.max(retryAfterMs, outcome.retryAfterMs ?? 0);
      }
      entry = findNextEntry(blockedKeys);
    }
    failedPassCount = blockedKeys.size > 0 ? failedPassCount + 1 : 0;
    if (failedPassCount > 0) {
      const backoffMs = getRetryDelayMs(failedPassCount) ?? MAX_RETRY_DELAY_MS;
      retryTimer = setTimeout(startSending, Math.max(backoffMs, retryAfterMs));
    }
  }

  function startSending(): void {
    runDetached(`Sending the outbox ${name}`, runPass(sendPendingEntries));
  }

  async function addEntry(payload: Payload, file?: ExternalFile): Promise<OutboxEntry<Payload>> {
    const accountKey = session.getState().account?.key;
    if (!accountKey) {
      throw new ApiError('signed_out');
    }
    const entry: OutboxEntry<Payload> = {
      formatVersion: 1,
      id: createUuid(platform.device),
      accountKey,
      sequenceNumber: 0,
      createdAtMs: Date.now(),
      payload,
      file: null,
      rejection: null,
    };
    try {
      await updateEntries(async entries => {
        entry.sequenceNumber = (entries.at(-1)?.sequenceNumber ?? 0) + 1;
        entry.file = file ? await storage.storeFile(entry.id, file) : null;
        await storage.writeEntry(entry);
        return [...entries, entry];
      });
    } catch (error) {
      await storage.deleteEntry(entry.id).catch(cause => logError('Deleting an entry', cause));
      throw error;
    }
    startSending();
    return entry;
  }

  session.subscribeToEvents(() => {
    publishEntries();
    startSending();
  });
  platform.network.subscribe(isOnline => isOnline && startSending());
  events.subscribeToReconnect(startSending);
  foreground.subscribe(startSending);

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    addEntry,
    removeEntry,
    retryEntry: entryId => setRejection(entryId, null).then(startSending),
    drainOutbox: signal => runPass(() => sendPendingEntries(signal)),
  };
}
