import {z} from 'zod';
import {hashToken} from '../auth/tokens.ts';
import {messageTextSchema, sequenceNumberSchema} from '../chat/schemas.ts';
import {answerThread, isSupportStaff} from '../chat/supportConsole.ts';
import {findMessage} from '../chat/threads.ts';
import {sendMediaFile} from '../documents/sendFile.ts';
import {MAX_CHAT_MESSAGE_LENGTH} from '../domain/limits.ts';
import {createNotFoundError, ProblemError} from '../http/problems.ts';
import {parseInput} from '../http/validation.ts';
import {defineWebRoute, getIdParameter, type WebRoute} from './defineWebRoute.ts';
import {renderSupportQueuePage} from './supportQueuePage.ts';
import {renderSupportThreadPage} from './supportThreadPage.ts';

const answerFieldsSchema = z.object({
  idempotencyKey: z.uuid(),
  seenSequenceNumber: sequenceNumberSchema,
});

function defineStaffRoute(definition: Parameters<typeof defineWebRoute>[0]): WebRoute {
  return defineWebRoute({
    ...definition,
    async handler(webRequest) {
      if (!isSupportStaff(webRequest.context.config, webRequest.session.user)) {
        throw new ProblemError('forbidden', "The user's address is not in SUPPORT_EMAILS.");
      }
      return definition.handler(webRequest);
    },
  });
}

export const supportPages = [
  defineStaffRoute({method: 'get', path: '/web/support', handler: renderSupportQueuePage}),
  defineStaffRoute({
    method: 'get',
    path: '/web/support/threads/:id',
    handler: renderSupportThreadPage,
  }),
  defineStaffRoute({
    method: 'post',
    path: '/web/support/threads/:id/reply',
    async handler(webRequest) {
      const {context, session, fields, request} = webRequest;
      const threadId = getIdParameter(request);
      const {idempotencyKey, seenSequenceNumber} = parseInput(answerFieldsSchema, fields);
      const {data: text} = messageTextSchema.safeParse(fields.text);
      if (!text) {
        const error = `Write a reply of up to ${MAX_CHAT_MESSAGE_LENGTH} characters.`;
        return renderSupportThreadPage(webRequest, error);
      }
      // The browser's Back button can restore a submitted form, whose key then comes with new text.
      const replyKey = hashToken(idempotencyKey + text);
      const reply = {authorId: session.user.id, idempotencyKey: replyKey, text};
      await answerThread(context.database, threadId, seenSequenceNumber, reply);
      return {redirectTo: `/web/support/threads/${threadId}#reply`};
    },
  }),
  defineStaffRoute({
    method: 'post',
    path: '/web/support/threads/:id/dismiss',
    async handler({context, fields, request}) {
      const {seenSequenceNumber} = parseInput(answerFieldsSchema, fields);
      await answerThread(context.database, getIdParameter(request), seenSequenceNumber, null);
      return {redirectTo: '/web/support'};
    },
  }),
  defineStaffRoute({
    method: 'get',
    path: '/web/support/images/:id',
    async handler({context: {database, mediaStorage}, request, response}) {
      const image = (await findMessage(database, getIdParameter(request)))?.message.image;
      if (!image) {
        throw createNotFoundError();
      }
      await sendMediaFile(mediaStorage, response, {mediaKey: image.key, mime: 'image/jpeg'});
      return null;
    },
  }),
];
