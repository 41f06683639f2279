import {hasErrorCode} from '../api/ApiError';
import type {DocumentEditsApi} from '../api/documentEditsApi';
import type {CoreServices} from '../createCoreServices';
import {createOutbox, type Outbox} from '../outbox/createOutbox';
import {
  type AttachmentPayload,
  attachmentPayloadSchema,
  type DocumentReference,
} from './editPayload';

/** Separate from the edit outbox, so that a large file never delays an edit. */
export function createAttachmentOutbox(
  core: CoreServices,
  editsApi: DocumentEditsApi,
  onAccepted: (document: DocumentReference) => Promise<void>,
): Outbox<AttachmentPayload> {
  return createOutbox(core, {
    name: 'attachments',
    payloadSchema: attachmentPayloadSchema,
    getOrderKey: payload => payload.documentId,
    async sendEntry({id, payload, file}, requestOptions) {
      const {documentId, removedAttachmentId} = payload;
      if (file) {
        const form = new FormData();
        await core.platform.fileStorage.appendToForm(form, 'file', file);
        await editsApi.addAttachment(documentId, form, {...requestOptions, idempotencyKey: id});
      } else if (removedAttachmentId) {
        await editsApi
          .removeAttachment(documentId, removedAttachmentId, requestOptions)
          .catch(error => hasErrorCode(error, 'not_found') || Promise.reject(error));
      }
      await onAccepted(payload);
    },
  });
}
