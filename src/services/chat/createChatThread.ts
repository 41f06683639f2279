import {z} from 'zod';
import type {RunSerially} from '../../utils/createSerialQueue';
import {createStore, type ReadableStore} from '../../utils/createStore';
import {logError} from '../../utils/logError';
import {parseJson} from '../../utils/parseJson';
import type {ChatApi, ChatMessage} from '../api/chatApi';
import type {WorkspaceScope} from '../api/documentsApi';
import {createWriteGuard} from '../cache/cacheContext';
import {downloadAndStore} from '../cache/downloads';
import type {CoreServices} from '../createCoreServices';
import {getCachePrefix} from '../storageKeys';
import {dropAfterGap, mergeMessages} from './mergeMessages';

const STORED_MESSAGE_COUNT = 100;

const recordSchema = z.object({
  formatVersion: z.literal(1),
  messages: z.array(z.custom<ChatMessage>()),
});

export interface ChatThreadState {
  /** Newest first. Null until the device or the server has delivered them. */
  messages: ChatMessage[] | null;
  hasSupportStaff: boolean;
  /** The failure of the latest `refreshMessages`. */
  error: unknown;
  pagingStatus: 'idle' | 'loading' | 'failed';
}

/** The messages that the server has accepted. Loading failures go into the state. */
export interface ChatThread extends ReadableStore<ChatThreadState> {
  refreshMessages(): Promise<void>;
  loadOlderMessages(): Promise<void>;
  /** `imagePath` is the `FileStorage` file that was sent. A copy of it is cached. */
  addSentMessage(message: ChatMessage, imagePath?: string): Promise<void>;
  getImageUri(messageId: string): Promise<string>;
  /** Prevents any further write to the device. */
  close(): void;
}

interface ThreadDependencies extends Pick<CoreServices, 'api' | 'platform'> {
  chatApi: ChatApi;
  runSerially: RunSerially;
}

export function createChatThread(
  {api, chatApi, platform, runSerially}: ThreadDependencies,
  scope: WorkspaceScope,
): ChatThread {
  const {fileStorage, keyValueStorage} = platform;
  const prefix = `${getCachePrefix(scope.accountKey, scope.workspaceId)}chat/`;
  const recordKey = `${prefix}messages`;
  const guard = createWriteGuard(runSerially);
  const store = createStore<ChatThreadState>({
    messages: null,
    hasSupportStaff: true,
    error: null,
    pagingStatus: 'idle',
  });

  function updateState(changes: Partial<ChatThreadState>): void {
    store.setState({...store.getState(), ...changes});
  }

  function getMessages(): ChatMessage[] {
    return store.getState().messages ?? [];
  }

  function getImagePath(messageId: string): string {
    return `${prefix}${messageId}.jpg`;
  }

  /** The thread works without its cache, so a storage failure is only logged. */
  function runCacheOperation(operation: () => Promise<void>): Promise<unknown> {
    return guard
      .runWrite(operation)
      .catch(error => guard.isClosed() || logError('Caching the chat', error));
  }

  async function storeMessages(messages: ChatMessage[]): Promise<void> {
    updateState({messages});
    const record = {formatVersion: 1, messages: messages.slice(0, STORED_MESSAGE_COUNT)};
    await runCacheOperation(() => keyValueStorage.setItem(recordKey, JSON.stringify(record)));
  }

  async function fetchPage(cursor?: number): Promise<void> {
    const {items, hasSupportStaff} = await chatApi.listMessages(scope, cursor);
    await initialLoad;
    updateState({hasSupportStaff});
    await storeMessages(dropAfterGap(mergeMessages(getMessages(), items)));
  }

  const initialLoad = runCacheOperation(async () => {
    const record = parseJson(await keyValueStorage.getItem(recordKey), recordSchema);
    updateState({messages: record?.messages ?? null});
  });

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    close: guard.close,

    async refreshMessages() {
      await initialLoad;
      updateState({error: null});
      await fetchPage().catch(error => updateState({error}));
    },

    async loadOlderMessages() {
      const cursor = getMessages().at(-1)?.sequenceNumber ?? 1;
      if (cursor > 1 && store.getState().pagingStatus !== 'loading') {
        updateState({pagingStatus: 'loading'});
        await fetchPage(cursor).then(
          () => updateState({pagingStatus: 'idle'}),
          () => updateState({pagingStatus: 'failed'}),
        );
      }
    },

    async addSentMessage(message, imagePath) {
      await initialLoad;
      if (imagePath) {
        await runCacheOperation(async () =>
          fileStorage.importFile(await fileStorage.getUri(imagePath), getImagePath(message.id)),
        );
      }
      await storeMessages(mergeMessages(getMessages(), [message]));
    },

    async getImageUri(messageId) {
      const path = getImagePath(messageId);
      if ((await fileStorage.getSizeBytes(path)) === null) {
        await downloadAndStore(
          {api, guard, platform},
          `/chat/messages/${messageId}/image`,
          stagingPath => fileStorage.moveFile(stagingPath, path),
        );
      }
      return fileStorage.getUri(path);
    },
  };
}
