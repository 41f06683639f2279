import type {Schemas} from '../../types/api';
import type {DocumentDetail} from '../../types/documents';
import type {ApiClient, RequestOptions} from './createApiClient';

export interface DocumentEditsApi {
  patchDocument(
    id: string,
    patch: Schemas['DocumentPatch'],
    options: RequestOptions,
  ): Promise<DocumentDetail>;
  reprocessDocument(id: string): Promise<DocumentDetail>;
  deleteDocument(id: string): Promise<unknown>;
  addAttachment(
    id: string,
    form: FormData,
    options: RequestOptions & {idempotencyKey: string},
  ): Promise<Schemas['Attachment']>;
  removeAttachment(id: string, attachmentId: string, options: RequestOptions): Promise<unknown>;
}

export function createDocumentEditsApi(api: ApiClient): DocumentEditsApi {
  return {
    patchDocument: (id, body, options) =>
      api.request('patch', '/documents/{id}', {...options, path: {id}, body}),
    reprocessDocument: id => api.request('post', '/documents/{id}/reprocess', {path: {id}}),
    deleteDocument: id => api.request('delete', '/documents/{id}', {path: {id}}),
    addAttachment: (id, body, {idempotencyKey, ...options}) =>
      api.request('post', '/documents/{id}/attachments', {
        ...options,
        path: {id},
        headers: {'Idempotency-Key': idempotencyKey},
        body,
      }),
    removeAttachment: (id, attachmentId, options) =>
      api.request('delete', '/documents/{id}/attachments/{attachmentId}', {
        ...options,
        path: {id, attachmentId},
      }),
  };
}
