import type {ChatMessage} from '../../src/services/api/chatApi';
import {defineRoute, type RouteContext} from './defineRoute';
import type {FakeState} from './state';

const PAGE_SIZE = 50;

type ThreadOwner = Pick<ChatMessage, 'userId' | 'workspaceId'>;

export interface FakeChatMessage extends ChatMessage {
  isRead: boolean;
}

/** Returns the thread's messages, oldest first. */
function listMessages(state: FakeState, {userId, workspaceId}: ThreadOwner): FakeChatMessage[] {
  return state.chatMessages.filter(
    message => message.userId === userId && message.workspaceId === workspaceId,
  );
}

function requireThreadOwner(request: RouteContext, workspaceId: string): ThreadOwner {
  return {userId: request.requireUser().id, workspaceId: request.requireWorkspace(workspaceId).id};
}

/** Adds a support reply unless `values` says otherwise. Publishes no event. */
export function addChatMessage(
  state: FakeState,
  values: ThreadOwner & Partial<ChatMessage>,
): ChatMessage {
  const message = {
    id: crypto.randomUUID(),
    idempotencyKey: crypto.randomUUID(),
    sequenceNumber: listMessages(state, values).length + 1,
    fromSupport: true,
    text: '',
    imageKey: null,
    imageSize: null,
    sentAt: new Date().toISOString(),
    isRead: false,
    ...values,
  };
  state.chatMessages.push(message);
  return message;
}

export const chatRoutes = [
  defineRoute('get', '/chat', request => {
    const messages = listMessages(
      request.state,
      requireThreadOwner(request, request.query.workspaceId),
    );
    const cursor = Number(request.query.cursor ?? Infinity);
    const items = messages
      .filter(message => message.sequenceNumber < cursor)
      .slice(-PAGE_SIZE)
      .reverse();
    const oldestNumber = items.at(-1)?.sequenceNumber ?? 1;
    return {
      items,
      nextCursor: oldestNumber > 1 ? String(oldestNumber) : null,
      hasSupportStaff: true,
    };
  }),
  defineRoute('post', '/chat', request => {
    const owner = requireThreadOwner(request, request.query.workspaceId);
    const idempotencyKey = request.headers['idempotency-key'] ?? '';
    const hasImage = request.body.getAll('image').length > 0;
    return (
      listMessages(request.state, owner).find(
        message => message.idempotencyKey === idempotencyKey,
      ) ??
      addChatMessage(request.state, {
        ...owner,
        idempotencyKey,
        fromSupport: false,
        text: String(request.body.getAll('text')[0]),
        ...(hasImage && {imageKey: idempotencyKey, imageSize: {width: 600, height: 800}}),
      })
    );
  }),
  defineRoute('get', '/chat/unread', ({state, requireUser}) => {
    const {id} = requireUser();
    const memberships = state.memberships.filter(
      ({userId, isRevoked}) => userId === id && !isRevoked,
    );
    const items = memberships.flatMap(({userId, workspace: {id: workspaceId}}) => {
      const replies = listMessages(state, {userId, workspaceId}).filter(
        message => message.fromSupport && !message.isRead,
      );
      const latestReply = replies.at(-1);
      return latestReply ? {workspaceId, unreadCount: replies.length, latestReply} : [];
    });
    return {items};
  }),
  defineRoute('post', '/chat/read', request => {
    for (const message of listMessages(
      request.state,
      requireThreadOwner(request, request.body.workspaceId),
    )) {
      message.isRead ||= message.sequenceNumber <= request.body.sequenceNumber;
    }
  }),
];
