import {z} from 'zod';
import {defineRoute} from '../http/defineRoute.ts';
import {idSchema, workspaceQuerySchema} from '../http/schemas.ts';
import {requireWorkspaceAccess} from '../memberships/access.ts';
import {createDocumentFromRequest} from './createDocument.ts';
import {binaryFileSchema, idempotencyHeadersSchema} from './multipart.ts';

const uploadFieldsSchema = z.object({source: z.enum(['camera', 'import', 'share'])});

export const uploadResultSchema = z.object({documentId: idSchema}).meta({id: 'UploadResult'});

export const uploadRoutes = [
  defineRoute({
    method: 'post',
    path: '/uploads',
    operationId: 'createUpload',
    summary: 'Create a document from one PDF, one XML file, or images in page order',
    query: workspaceQuerySchema,
    headers: idempotencyHeadersSchema,
    multipartBody: uploadFieldsSchema.extend({files: z.array(binaryFileSchema)}),
    response: uploadResultSchema,
    async handler({context, session: {user}, query: {workspaceId}, headers, request, response}) {
      await requireWorkspaceAccess(context.database, user.id, workspaceId, 'importDocuments');
      return createDocumentFromRequest(context, {
        workspaceId,
        uploaderId: user.id,
        idempotencyKey: headers['idempotency-key'],
        request,
        response,
        fieldsSchema: uploadFieldsSchema,
      });
    },
  }),
];
