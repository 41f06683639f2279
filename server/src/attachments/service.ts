import {randomUUID} from 'node:crypto';
import {and, eq} from 'drizzle-orm';
import type {ServerContext} from '../context.ts';
import {getOnlyRow, type Queryable} from '../db/database.ts';
import {requireDocumentAccess} from '../documents/documentAccess.ts';
import {
  cleanUpMedia,
  getMediaKey,
  runWithMediaCleanup,
  scheduleMediaCleanup,
} from '../documents/documentMedia.ts';
import {touchDocument} from '../documents/documentWriter.ts';
import {runDocumentEdit} from '../documents/edits.ts';
import {MAX_ATTACHMENT_COUNT} from '../domain/limits.ts';
import {createNotFoundError, ProblemError} from '../http/problems.ts';
import {storeFile, type IncomingFile, type ReceivedFile} from '../uploads/storeFile.ts';
import {attachments, type AttachmentRow} from './tables.ts';

export interface NewAttachment {
  userId: string;
  documentId: string;
  idempotencyKey: string;
  /** Passes the request's file to `writeFile`. */
  receiveFile(writeFile: (file: IncomingFile) => Promise<ReceivedFile>): Promise<ReceivedFile>;
}

export async function addAttachment(
  context: ServerContext,
  {userId, documentId, idempotencyKey, receiveFile}: NewAttachment,
): Promise<AttachmentRow> {
  const {database, mediaStorage} = context;
  const {document} = await requireDocumentAccess(database, userId, documentId, 'editDocuments');
  const id = randomUUID();
  const storageKey = `attachments/${id}/file`;

  return runWithMediaCleanup(
    context,
    {document, subdirectory: {kind: 'attachments', id}},
    async () => {
      const {fileName, fileType, sizeBytes} = await receiveFile(file =>
        storeFile(mediaStorage, getMediaKey(document, storageKey), file, {isTypeRequired: false}),
      );
      return runDocumentEdit(context, userId, documentId, async write => {
        const existingRows = await write.transaction
          .select()
          .from(attachments)
          .where(eq(attachments.documentId, documentId));
        const replayedRow = existingRows.find(row => row.idempotencyKey === idempotencyKey);
        if (replayedRow) {
          return replayedRow;
        }
        if (existingRows.length >= MAX_ATTACHMENT_COUNT) {
          const detail = `A document has at most ${MAX_ATTACHMENT_COUNT} attachments.`;
          throw new ProblemError('too_many_attachments', detail);
        }
        const mime = fileType?.mime ?? 'application/octet-stream';
        const rows = await write.transaction
          .insert(attachments)
          .values({id, documentId, idempotencyKey, storageKey, fileName, mime, sizeBytes})
          .returning();
        await touchDocument(write, documentId);
        return getOnlyRow(rows);
      });
    },
  );
}

/** Does no authorization. */
export async function getAttachment(
  queryable: Queryable,
  documentId: string,
  attachmentId: string,
): Promise<AttachmentRow> {
  const [attachment] = await queryable
    .select()
    .from(attachments)
    .where(and(eq(attachments.id, attachmentId), eq(attachments.documentId, documentId)));
  if (!attachment) {
    throw createNotFoundError();
  }
  return attachment;
}

export async function removeAttachment(
  context: ServerContext,
  userId: string,
  documentId: string,
  attachmentId: string,
): Promise<void> {
  const subdirectory = {kind: 'attachments', id: attachmentId} as const;
  const directory = await runDocumentEdit(context, userId, documentId, async (write, target) => {
    const {id} = await getAttachment(write.transaction, documentId, attachmentId);
    await write.transaction.delete(attachments).where(eq(attachments.id, id));
    await touchDocument(write, documentId);
    const removedDirectory = {document: target.document, subdirectory};
    await scheduleMediaCleanup(context, write.transaction, removedDirectory);
    return removedDirectory;
  });
  await cleanUpMedia(context, directory);
}
