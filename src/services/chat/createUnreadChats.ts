import {createSerialQueue} from '../../utils/createSerialQueue';
import {createStore, type ReadableStore} from '../../utils/createStore';
import {logError} from '../../utils/logError';
import {ApiError} from '../api/ApiError';
import type {ChatApi, UnreadChat} from '../api/chatApi';
import type {CoreServices} from '../createCoreServices';

/** The state covers the signed-in account's workspaces. It is null until the server has answered. */
export interface UnreadChats extends ReadableStore<UnreadChat[] | null> {
  refreshUnreadChats(): Promise<void>;
  markRead(workspaceId: string, sequenceNumber: number): Promise<void>;
}

export function createUnreadChats({events, session}: CoreServices, chatApi: ChatApi): UnreadChats {
  const store = createStore<UnreadChat[] | null>(null);
  const runSerially = createSerialQueue();
  /** What this device has displayed, by workspace. The server may not know it yet. */
  const readSequenceNumbers = new Map<string, number>();

  function isReadLocally({workspaceId, latestReply}: UnreadChat): boolean {
    return latestReply.sequenceNumber <= (readSequenceNumbers.get(workspaceId) ?? 0);
  }

  async function synchronizeChats(): Promise<void> {
    const accountKey = session.getState().account?.key;
    if (!accountKey) {
      return;
    }
    const chats = await chatApi.listUnreadChats(accountKey);
    if (accountKey !== session.getState().account?.key) {
      return;
    }
    store.setState(chats.filter(chat => !isReadLocally(chat)));
    for (const {workspaceId, latestReply} of chats.filter(isReadLocally)) {
      await chatApi.markRead({accountKey, workspaceId}, latestReply.sequenceNumber);
    }
  }

  /** The next event or connection repeats a failed request. */
  async function refreshUnreadChats(): Promise<void> {
    await runSerially(synchronizeChats).catch(
      error => error instanceof ApiError || logError('Refreshing unread chats', error),
    );
  }

  events.subscribe(({type}) => type === 'chat.message' && refreshUnreadChats());
  events.subscribeToReconnect(refreshUnreadChats);
  session.subscribeToEvents(({type}) => {
    if (type === 'signedOut') {
      readSequenceNumbers.clear();
      store.setState(null);
    }
  });

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    refreshUnreadChats,
    async markRead(workspaceId, sequenceNumber) {
      if (sequenceNumber > (readSequenceNumbers.get(workspaceId) ?? 0)) {
        readSequenceNumbers.set(workspaceId, sequenceNumber);
        store.setState(store.getState()?.filter(chat => !isReadLocally(chat)) ?? null);
        await refreshUnreadChats();
      }
    },
  };
}
