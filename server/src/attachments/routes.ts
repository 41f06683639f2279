import {z} from 'zod';
import {getOnlyRow} from '../db/database.ts';
import {requireDocumentAccess} from '../documents/documentAccess.ts';
import {getMediaKey} from '../documents/documentMedia.ts';
import {attachmentSchema} from '../documents/schemas.ts';
import {sendMediaFile} from '../documents/sendFile.ts';
import {defineRoute} from '../http/defineRoute.ts';
import {idParamsSchema, idSchema} from '../http/schemas.ts';
import {
  binaryFileSchema,
  idempotencyHeadersSchema,
  receiveMultipartFiles,
} from '../uploads/multipart.ts';
import {addAttachment, getAttachment, removeAttachment} from './service.ts';
import {serializeAttachment} from './tables.ts';

const attachmentParamsSchema = idParamsSchema.extend({attachmentId: idSchema});

export const attachmentRoutes = [
  defineRoute({
    method: 'post',
    path: '/documents/:id/attachments',
    operationId: 'addAttachment',
    summary: 'Attach a supporting file of any type',
    params: idParamsSchema,
    headers: idempotencyHeadersSchema,
    multipartBody: z.object({file: binaryFileSchema}),
    response: attachmentSchema,
    async handler({context, session, params, headers, request, response}) {
      const attachment = await addAttachment(context, {
        userId: session.user.id,
        documentId: params.id,
        idempotencyKey: headers['idempotency-key'],
        async receiveFile(handleFile) {
          const options = {fileFieldName: 'file', maxFileCount: 1, handleFile};
          return getOnlyRow(await receiveMultipartFiles(request, response, options));
        },
      });
      return serializeAttachment(attachment);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/documents/:id/attachments/:attachmentId',
    operationId: 'getAttachment',
    summary: 'Download an attachment',
    params: attachmentParamsSchema,
    responseContentTypes: ['*/*'],
    async handler({context: {database, mediaStorage}, session, params, response}) {
      const {document} = await requireDocumentAccess(database, session.user.id, params.id);
      const attachment = await getAttachment(database, document.id, params.attachmentId);
      const mediaKey = getMediaKey(document, attachment.storageKey);
      await sendMediaFile(mediaStorage, response, {...attachment, mediaKey});
    },
  }),
  defineRoute({
    method: 'delete',
    path: '/documents/:id/attachments/:attachmentId',
    operationId: 'removeAttachment',
    summary: 'Remove an attachment',
    params: attachmentParamsSchema,
    handler: ({context, session, params}) =>
      removeAttachment(context, session.user.id, params.id, params.attachmentId),
  }),
];
