import type {Response} from 'express';
import {z} from 'zod';
import type {ServerContext} from '../context.ts';
import {FILE_TYPES} from '../domain/fileType.ts';
import {defineRoute} from '../http/defineRoute.ts';
import {createNotFoundError} from '../http/problems.ts';
import {idParamsSchema} from '../http/schemas.ts';
import {requireDocumentAccess} from './documentAccess.ts';
import {getMediaKey, type DocumentLocation} from './documentMedia.ts';
import {sendMediaFile} from './sendFile.ts';

const numberedParamsSchema = idParamsSchema.extend({n: z.coerce.number().int().min(1)});

async function sendImage(
  {mediaStorage}: ServerContext,
  response: Response,
  document: DocumentLocation,
  imageKey: string | null | undefined,
): Promise<void> {
  if (!imageKey) {
    throw createNotFoundError();
  }
  const mediaKey = getMediaKey(document, imageKey);
  await sendMediaFile(mediaStorage, response, {mediaKey, mime: 'image/jpeg'});
}

export const documentFileRoutes = [
  defineRoute({
    method: 'get',
    path: '/documents/:id/pages/:n',
    operationId: 'getDocumentPage',
    summary: 'Get the image of a page. Page numbers start at 1',
    params: numberedParamsSchema,
    responseContentTypes: ['image/jpeg'],
    async handler({context, session, params, response}) {
      const {document} = await requireDocumentAccess(context.database, session.user.id, params.id);
      await sendImage(context, response, document, document.pages[params.n - 1]?.key);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/documents/:id/thumbnail',
    operationId: 'getDocumentThumbnail',
    summary: 'Get a small image of the first page',
    params: idParamsSchema,
    responseContentTypes: ['image/jpeg'],
    async handler({context, session, params, response}) {
      const {document} = await requireDocumentAccess(context.database, session.user.id, params.id);
      await sendImage(context, response, document, document.thumbnailKey);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/documents/:id/originals/:n',
    operationId: 'getDocumentOriginal',
    summary: 'Download a file as it was uploaded. File numbers start at 1',
    params: numberedParamsSchema,
    responseContentTypes: Object.values(FILE_TYPES).map(fileType => fileType.mime),
    async handler({context, session, params, response}) {
      const {document} = await requireDocumentAccess(context.database, session.user.id, params.id);
      const original = document.originals[params.n - 1];
      if (!original) {
        throw createNotFoundError();
      }
      const mediaKey = getMediaKey(document, original.key);
      await sendMediaFile(context.mediaStorage, response, {...original, mediaKey});
    },
  }),
];
