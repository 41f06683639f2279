import {getAttachmentFile} from '../../../../services/cache/documentFiles';
import type {AttachmentEntry} from '../../../../services/edits/editPayload';
import type {OutboxRejection} from '../../../../services/outbox/outboxEntry';
import type {DocumentDetail} from '../../../../types/documents';
import type {OpenableFile} from '../useFileOpener';

export interface AttachmentRow extends OpenableFile {
  /** The attachment's id, or the outbox entry's while it is unsent. */
  id: string;
  sizeBytes: number;
  isUnsent: boolean;
  rejection: OutboxRejection | null;
}

/** Returns the document's attachments as they will be once `allEntries` are sent. */
export function listAttachmentRows(
  document: DocumentDetail,
  allEntries: AttachmentEntry[],
): AttachmentRow[] {
  const entries = allEntries.filter(entry => entry.payload.documentId === document.id);
  const removedIds = entries.map(entry => !entry.rejection && entry.payload.removedAttachmentId);
  const storedRows = document.attachments
    .filter(({id}) => !removedIds.includes(id))
    .map(attachment => ({
      id: attachment.id,
      name: attachment.fileName,
      mimeType: attachment.mime,
      sizeBytes: attachment.sizeBytes,
      source: getAttachmentFile(attachment),
      isUnsent: false,
      rejection: null,
    }));
  const unsentRows = entries.flatMap(({id, file, rejection}) =>
    file ? {...file, id, source: file.path, isUnsent: true, rejection} : [],
  );
  return [...storedRows, ...unsentRows];
}
