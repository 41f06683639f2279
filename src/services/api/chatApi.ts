import type {Schemas} from '../../types/api';
import type {ApiClient, RequestOptions} from './createApiClient';
import type {WorkspaceScope} from './documentsApi';

export type ChatMessage = Schemas['ChatMessage'];
export type UnreadChat = Schemas['UnreadChat'];

export interface ChatApi {
  /** Without `cursor`, resolves to the latest messages. */
  listMessages(scope: WorkspaceScope, cursor?: number): Promise<Schemas['ChatPage']>;
  sendMessage(
    workspaceId: string,
    form: FormData,
    options: RequestOptions & {idempotencyKey: string},
  ): Promise<ChatMessage>;
  listUnreadChats(accountKey: string): Promise<UnreadChat[]>;
  markRead(scope: WorkspaceScope, sequenceNumber: number): Promise<unknown>;
}

export function createChatApi(api: ApiClient): ChatApi {
  return {
    listMessages: ({accountKey, workspaceId}, cursor) =>
      api.request('get', '/chat', {accountKey, query: {workspaceId, cursor}}),
    sendMessage: (workspaceId, body, {idempotencyKey, ...options}) =>
      api.request('post', '/chat', {
        ...options,
        query: {workspaceId},
        headers: {'Idempotency-Key': idempotencyKey},
        body,
      }),
    listUnreadChats: async accountKey =>
      (await api.request('get', '/chat/unread', {accountKey})).items,
    markRead: ({accountKey, workspaceId}, sequenceNumber) =>
      api.request('post', '/chat/read', {accountKey, body: {workspaceId, sequenceNumber}}),
  };
}
