import {randomUUID} from 'node:crypto';
import {createChatImage, sendChatMessage} from '../../support/chat.ts';
import {createTestFile} from '../../support/documents.ts';
import {ALL_ROLES, type AccessRow} from '../accessRow.ts';

export const supportRows: AccessRow[] = [
  {
    operationId: 'listChatMessages',
    audience: ALL_ROLES,
    sendRequest: ({caller, workspaceId}) => caller.api.get('/chat').query({workspaceId}),
  },
  {
    operationId: 'sendChatMessage',
    audience: ALL_ROLES,
    sendRequest: ({caller, workspaceId}) => sendChatMessage({...caller, workspaceId}, 'Hello'),
  },
  {
    operationId: 'listUnreadChats',
    audience: 'anyUser',
    sendRequest: ({caller}) => caller.api.get('/chat/unread'),
  },
  {
    operationId: 'markChatRead',
    audience: ALL_ROLES,
    sendRequest: ({caller, workspaceId}) =>
      caller.api.post('/chat/read').send({workspaceId, sequenceNumber: 1}),
  },
  {
    operationId: 'getChatImage',
    variant: "of another user's thread",
    audience: caller => (caller.standing === 'signedOut' ? 'unauthenticated' : 'not_found'),
    async sendRequest({caller, owner}) {
      const {body} = await sendChatMessage(owner, '', {image: await createChatImage()}).expect(200);
      return caller.api.get(`/chat/messages/${body.id}/image`);
    },
  },
  {
    operationId: 'createIntakeDocument',
    variant: 'with a session token',
    audience: () => 'unauthenticated',
    sendRequest: ({caller}) =>
      caller.api
        .post('/intake')
        .field('source', 'extension')
        .attach('files', createTestFile(), 'a.pdf'),
  },
  {
    operationId: 'previewAccountDeletion',
    audience: 'anyUser',
    sendRequest: ({caller}) => caller.api.get('/me/deletion'),
  },
  {
    operationId: 'deleteAccount',
    audience: 'anyUser',
    allowedProblemCode: 'conflict',
    sendRequest: ({caller}) =>
      caller.api.post('/me/deletion').send({deletedWorkspaceIds: [randomUUID()]}),
  },
];
