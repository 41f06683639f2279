import type {DocumentChanges} from '../../../server/src/domain/fieldValues';
import type {DocumentDetail} from '../../types/documents';
import type {DocumentEditsApi} from '../api/documentEditsApi';
import type {CoreServices} from '../createCoreServices';
import {createOutbox, type Outbox} from '../outbox/createOutbox';
import {type EditPayload, editPayloadSchema} from './editPayload';

export function createEditOutbox(
  core: CoreServices,
  editsApi: DocumentEditsApi,
  onAccepted: (response: DocumentDetail, changes: DocumentChanges) => Promise<void>,
): Outbox<EditPayload> {
  /**
   * The server dates an edit later by the request's latency. Without this lower bound, a slow
   * request would make an edit supersede the one that followed it on the same device.
   */
  const minEditTimesMs = new Map<string, number>();

  return createOutbox(core, {
    name: 'edits',
    payloadSchema: editPayloadSchema,
    getOrderKey: payload => payload.documentId,
    async sendEntry({payload, createdAtMs}, requestOptions) {
      const {documentId, changes, confirmedFields, overrides, dismissedNotices} = payload;
      const sentAt = new Date();
      const editedAtMs = Math.max(createdAtMs, minEditTimesMs.get(documentId) ?? 0);
      const patch = {
        changes,
        confirmedFields,
        overrides,
        dismissedNotices,
        editedAt: new Date(editedAtMs).toISOString(),
        sentAt: sentAt.toISOString(),
        utcOffsetMinutes: -sentAt.getTimezoneOffset(),
      };
      const response = await editsApi.patchDocument(documentId, patch, requestOptions);
      minEditTimesMs.set(documentId, editedAtMs + (Date.now() - sentAt.getTime()) + 1);
      await onAccepted(response, changes);
    },
  });
}
