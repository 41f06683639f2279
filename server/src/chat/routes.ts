import {z} from 'zod';
import {sendMediaFile} from '../documents/sendFile.ts';
import {MAX_CHAT_MESSAGE_LENGTH} from '../domain/limits.ts';
import {defineRoute} from '../http/defineRoute.ts';
import {createNotFoundError} from '../http/problems.ts';
import {idParamsSchema, workspaceQuerySchema} from '../http/schemas.ts';
import {parseInput} from '../http/validation.ts';
import {requireWorkspaceAccess} from '../memberships/access.ts';
import {
  binaryFileSchema,
  discardRequestBody,
  idempotencyHeadersSchema,
  receiveMultipartFiles,
} from '../uploads/multipart.ts';
import {encodeImage} from './images.ts';
import {
  chatMessageSchema,
  chatPageSchema,
  messageTextSchema,
  sequenceNumberSchema,
  unreadChatSchema,
} from './schemas.ts';
import {markThreadRead, sendUserMessage} from './service.ts';
import {
  findMessage,
  findThread,
  listMessages,
  listUnreadChats,
  serializeMessage,
} from './threads.ts';

const messageFieldsSchema = z.object({text: messageTextSchema.default('')});

export const chatRoutes = [
  defineRoute({
    method: 'get',
    path: '/chat',
    operationId: 'listChatMessages',
    summary: "List the caller's support thread in a workspace",
    query: workspaceQuerySchema.extend({
      cursor: sequenceNumberSchema
        .optional()
        .meta({description: 'An exclusive upper bound on sequenceNumber.'}),
      limit: z.coerce.number().int().min(1).max(100).default(50),
    }),
    response: chatPageSchema,
    async handler({context: {config, database}, session, query}) {
      const access = await requireWorkspaceAccess(database, session.user.id, query.workspaceId);
      const thread = await findThread(database, access);
      const messages = thread ? await listMessages(database, thread.id, query) : [];
      const oldestSequenceNumber = messages.at(-1)?.sequenceNumber ?? 1;
      return {
        items: messages.map(message => serializeMessage(access, message)),
        nextCursor: oldestSequenceNumber > 1 ? String(oldestSequenceNumber) : null,
        hasSupportStaff: config.supportEmails.length > 0,
      };
    },
  }),
  defineRoute({
    method: 'post',
    path: '/chat',
    operationId: 'sendChatMessage',
    summary: 'Send text, a JPEG or PNG image, or both to the support team',
    query: workspaceQuerySchema,
    headers: idempotencyHeadersSchema,
    multipartBody: messageFieldsSchema.extend({image: binaryFileSchema.optional()}),
    response: chatMessageSchema,
    async handler({context, session, query: {workspaceId}, headers, request, response}) {
      const owner = {workspaceId, userId: session.user.id};
      const message = await sendUserMessage(context, {
        ...owner,
        idempotencyKey: headers['idempotency-key'],
        async receiveContent() {
          const [image] = await receiveMultipartFiles(request, response, {
            fileFieldName: 'image',
            maxFileCount: 1,
            isFileOptional: true,
            maxFieldSizeBytes: MAX_CHAT_MESSAGE_LENGTH * 4,
            handleFile: encodeImage,
          });
          return {...parseInput(messageFieldsSchema, {...request.body}), image};
        },
      });
      await discardRequestBody(request);
      return serializeMessage(owner, message);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/chat/unread',
    operationId: 'listUnreadChats',
    summary: "List the caller's threads that have unread replies",
    response: z.object({items: z.array(unreadChatSchema)}),
    handler: async ({context, session}) => ({
      items: await listUnreadChats(context.database, session.user.id),
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/chat/read',
    operationId: 'markChatRead',
    summary: 'Mark the replies up to a sequence number as read',
    body: workspaceQuerySchema.extend({sequenceNumber: z.int32().min(1)}),
    handler: ({context, session, body: {workspaceId, sequenceNumber}}) =>
      markThreadRead(context.database, {workspaceId, userId: session.user.id}, sequenceNumber),
  }),
  defineRoute({
    method: 'get',
    path: '/chat/messages/:id/image',
    operationId: 'getChatImage',
    summary: "Download the image of one of the caller's messages",
    params: idParamsSchema,
    responseContentTypes: ['image/jpeg'],
    async handler({context: {database, mediaStorage}, session, params, response}) {
      const row = await findMessage(database, params.id);
      if (!row?.message.image || row.thread.userId !== session.user.id) {
        throw createNotFoundError();
      }
      await requireWorkspaceAccess(database, session.user.id, row.thread.workspaceId);
      await sendMediaFile(mediaStorage, response, {
        mediaKey: row.message.image.key,
        mime: 'image/jpeg',
      });
    },
  }),
];
