import {MAX_ATTACHMENT_COUNT} from '../../server/src/domain/limits';
import {defineRoute, FakeProblem} from './defineRoute';
import {requireDocument} from './documentRoutes';
import {updateDocument} from './documents';

export const attachmentRoutes = [
  // The idempotency key doubles as the attachment's id.
  defineRoute('post', '/documents/{id}/attachments', request => {
    const document = requireDocument(request, request.path.id);
    const id = request.headers['idempotency-key'] ?? '';
    const replayed = document.attachments.find(attachment => attachment.id === id);
    if (replayed) {
      return replayed;
    }
    if (document.attachments.length >= MAX_ATTACHMENT_COUNT) {
      throw new FakeProblem('too_many_attachments');
    }
    const [file] = request.body.getAll('file') as [File];
    const attachment = {
      id,
      documentId: document.id,
      fileName: file.name,
      mime: file.type,
      sizeBytes: file.size,
      createdAt: new Date().toISOString(),
    };
    updateDocument(document, {attachments: [...document.attachments, attachment]});
    return attachment;
  }),
  defineRoute('delete', '/documents/{id}/attachments/{attachmentId}', request => {
    const document = requireDocument(request, request.path.id);
    const attachments = document.attachments.filter(({id}) => id !== request.path.attachmentId);
    if (attachments.length === document.attachments.length) {
      throw new FakeProblem('not_found');
    }
    updateDocument(document, {attachments});
  }),
];
