import {z} from 'zod';
import {bulkResultSchema, documentIdsSchema} from '../../documents/requestSchemas.ts';
import {documentSchema} from '../../documents/schemas.ts';
import {defineRoute} from '../../http/defineRoute.ts';
import {idParamsSchema, idSchema, workspaceQuerySchema} from '../../http/schemas.ts';
import {requireWorkspaceAccess} from '../../memberships/access.ts';
import {listDestinations, serializeSendTarget} from '../queries.ts';
import {destinationIdShape, sendDocumentSchema, sendTargetListSchema} from '../schemas.ts';
import {sendDocument, sendDocuments} from './requestSend.ts';

export const sendingRoutes = [
  defineRoute({
    method: 'get',
    path: '/destinations/targets',
    operationId: 'listSendTargets',
    summary: 'List the destinations that a document can be sent to',
    query: workspaceQuerySchema,
    response: sendTargetListSchema,
    async handler({context: {database}, session, query: {workspaceId}}) {
      await requireWorkspaceAccess(database, session.user.id, workspaceId, 'sendDocuments');
      return {items: (await listDestinations(database, workspaceId)).map(serializeSendTarget)};
    },
  }),
  defineRoute({
    method: 'post',
    path: '/documents/send',
    operationId: 'sendDocuments',
    summary: 'Queue ready documents for a destination, and report the others',
    body: z.object({workspaceId: idSchema, documentIds: documentIdsSchema, ...destinationIdShape}),
    response: bulkResultSchema,
    handler: ({context, session, body}) => sendDocuments(context, session.user.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/documents/:id/send',
    operationId: 'sendDocument',
    summary: 'Queue a ready document for a destination. Repeating the call sends nothing twice',
    params: idParamsSchema,
    body: sendDocumentSchema,
    response: documentSchema,
    handler: ({context, session, params, body}) =>
      sendDocument(context, session.user.id, params.id, body),
  }),
];
