import {z} from 'zod';
import {CHAT_IMAGE_TYPES} from '../../../server/src/domain/limits';
import type {ExternalFile} from '../../platform/types';
import {createSerialQueue} from '../../utils/createSerialQueue';
import {ApiError} from '../api/ApiError';
import {createChatApi} from '../api/chatApi';
import type {WorkspaceScope} from '../api/documentsApi';
import type {CoreServices} from '../createCoreServices';
import {createOutbox, type Outbox} from '../outbox/createOutbox';
import type {OutboxEntry} from '../outbox/outboxEntry';
import {getCachePrefix} from '../storageKeys';
import {type ChatThread, createChatThread} from './createChatThread';
import {createUnreadChats, type UnreadChats} from './createUnreadChats';

const payloadSchema = z.object({workspaceId: z.string(), text: z.string()});

type ChatPayload = z.infer<typeof payloadSchema>;

export type UnsentMessage = OutboxEntry<ChatPayload>;

export interface Chat {
  outbox: Outbox<ChatPayload>;
  unreadChats: UnreadChats;
  /** Returns the same thread until sign-out or removal from the workspace. */
  getThread(scope: WorkspaceScope): ChatThread;
  /** Resolves once the message is durable on the device. See `getRejectionReason` for failures. */
  sendMessage(workspaceId: string, text: string, image?: ExternalFile): Promise<void>;
}

export function createChat(core: CoreServices): Chat {
  const {api, events, platform, session} = core;
  const chatApi = createChatApi(api);
  const runSerially = createSerialQueue();
  const threadsByPrefix = new Map<string, ChatThread>();

  function getThread(scope: WorkspaceScope): ChatThread {
    const prefix = getCachePrefix(scope.accountKey, scope.workspaceId);
    const thread =
      threadsByPrefix.get(prefix) ?? createChatThread({api, chatApi, platform, runSerially}, scope);
    threadsByPrefix.set(prefix, thread);
    return thread;
  }

  /** Resolves after the last write, so that the session can delete the cache. */
  function closeThreads(closedPrefix: string): Promise<void> {
    for (const [prefix, thread] of threadsByPrefix) {
      if (prefix.startsWith(closedPrefix)) {
        thread.close();
        threadsByPrefix.delete(prefix);
      }
    }
    return runSerially(async () => {});
  }

  function refreshThreads(): void {
    threadsByPrefix.forEach(thread => thread.refreshMessages());
  }

  const outbox = createOutbox(core, {
    name: 'chat',
    payloadSchema,
    fileMimeTypes: CHAT_IMAGE_TYPES,
    getOrderKey: payload => payload.workspaceId,
    async sendEntry({id, accountKey, payload: {workspaceId, text}, file}, requestOptions) {
      // Taken before the request, so that a sign-out in between closes it.
      const thread = getThread({accountKey, workspaceId});
      const form = new FormData();
      form.append('text', text);
      if (file) {
        await platform.fileStorage.appendToForm(form, 'image', file);
      }
      const message = await chatApi.sendMessage(workspaceId, form, {
        ...requestOptions,
        idempotencyKey: id,
      });
      if (message.idempotencyKey !== id) {
        throw new ApiError('unexpected_response');
      }
      await thread.addSentMessage(message, file?.path);
    },
  });

  events.subscribe(({type, messageId}) => type === 'chat.message' && messageId && refreshThreads());
  events.subscribeToReconnect(refreshThreads);
  session.subscribeToEvents(event => {
    const workspaceId = event.type === 'workspaceRemoved' ? event.workspaceId : undefined;
    return (
      event.type !== 'signedIn' && closeThreads(getCachePrefix(event.account.key, workspaceId))
    );
  });

  return {
    outbox,
    getThread,
    unreadChats: createUnreadChats(core, chatApi),
    async sendMessage(workspaceId, text, image) {
      await outbox.addEntry({workspaceId, text}, image);
    },
  };
}
