import {createHash, randomUUID} from 'node:crypto';
import {createReadStream} from 'node:fs';
import {and, eq} from 'drizzle-orm';
import type {Request, Response} from 'express';
import type {z} from 'zod';
import type {ServerContext} from '../context.ts';
import type {Queryable} from '../db/database.ts';
import {getMediaKey, runWithMediaCleanup} from '../documents/documentMedia.ts';
import {runDocumentWrite, saveDocument} from '../documents/documentWriter.ts';
import type {DocumentSource} from '../domain/documentState.ts';
import {MAX_PAGE_COUNT} from '../domain/limits.ts';
import type {ExtractionResult} from '../extraction/types.ts';
import {parseInput} from '../http/validation.ts';
import {requireWorkspaceAccess} from '../memberships/access.ts';
import {enqueueProcessing, type ProcessingPriority} from '../processing/processingJob.ts';
import {saveExtraction, storePageImages} from '../processing/saveExtraction.ts';
import {discardRequestBody, receiveMultipartFiles} from './multipart.ts';
import {createDocumentRow, describeFiles, getOriginalKey} from './newDocumentRow.ts';
import {storeFile, type IncomingFile, type ReceivedFile} from './storeFile.ts';
import {uploadKeys} from './tables.ts';

export interface DocumentOrigin {
  workspaceId: string;
  /** Must be an active member. Null for a mailbox or an intake token. */
  uploaderId: string | null;
  mailboxId?: string;
  /** Unique per workspace and uploader. */
  idempotencyKey: string;
  /** The default is `interactive`. */
  priority?: ProcessingPriority;
  /** The result for these files, when the caller has already run the extractor. */
  extraction?: ExtractionResult;
  /** The default is the current time. */
  createdAt?: Date;
}

export interface CreatedDocument {
  documentId: string;
  /** True when an earlier call with the same key created the document. */
  isReplay: boolean;
}

type OriginalWriter = (file: IncomingFile, fileIndex: number) => Promise<ReceivedFile>;
type FileReceiver = (
  writeOriginal: OriginalWriter,
) => Promise<{source: DocumentSource; files: ReceivedFile[]}>;

function hashUploadKey({uploaderId, idempotencyKey}: DocumentOrigin): string {
  return createHash('sha256').update(`${uploaderId}:${idempotencyKey}`).digest('base64url');
}

async function findReplay(
  queryable: Queryable,
  origin: DocumentOrigin,
): Promise<CreatedDocument | null> {
  const [uploadKey] = await queryable
    .select()
    .from(uploadKeys)
    .where(
      and(
        eq(uploadKeys.workspaceId, origin.workspaceId),
        eq(uploadKeys.keyHash, hashUploadKey(origin)),
      ),
    );
  return uploadKey ? {documentId: uploadKey.documentId, isReplay: true} : null;
}

/** Resolves when the files are durable and the row and its job are committed. */
async function createDocument(
  context: ServerContext,
  origin: DocumentOrigin,
  receiveFiles: FileReceiver,
): Promise<CreatedDocument> {
  const earlierResult = await findReplay(context.database, origin);
  if (earlierResult) {
    return earlierResult;
  }
  const {workspaceId, uploaderId, mailboxId = null, priority = 'interactive', extraction} = origin;
  const location = {workspaceId, id: randomUUID()};

  return runWithMediaCleanup(context, {document: location}, async () => {
    const {source, files} = await receiveFiles((file, fileIndex) => {
      const mediaKey = getMediaKey(location, getOriginalKey(fileIndex));
      return storeFile(context.mediaStorage, mediaKey, file, {isTypeRequired: true});
    });
    const fileColumns = describeFiles(files);
    const images = extraction && (await storePageImages(context, location, extraction));

    return runDocumentWrite(context, workspaceId, async write => {
      const {transaction} = write;
      if (uploaderId !== null) {
        // The membership can have ended during the transfer.
        await requireWorkspaceAccess(transaction, uploaderId, workspaceId, 'importDocuments');
      }
      const concurrentResult = await findReplay(transaction, origin);
      if (concurrentResult) {
        return concurrentResult;
      }
      const row = createDocumentRow({
        ...location,
        ...fileColumns,
        uploaderId,
        mailboxId,
        source,
        creationNumber: write.changeNumber + 1,
        createdAt: origin.createdAt ?? new Date(),
      });
      const document = await saveDocument(write, null, row);
      await transaction
        .insert(uploadKeys)
        .values({workspaceId, keyHash: hashUploadKey(origin), documentId: document.id});
      await (extraction
        ? saveExtraction(write, document, extraction, images)
        : enqueueProcessing(write, document, priority));
      return {documentId: document.id, isReplay: false};
    });
  });
}

/** Creates a document from local files in page order. The files are copied, not moved. */
export function createDocumentFromFiles(
  context: ServerContext,
  input: DocumentOrigin & {source: DocumentSource; files: {filePath: string; fileName: string}[]},
): Promise<CreatedDocument> {
  return createDocument(context, input, async writeOriginal => {
    const files: ReceivedFile[] = [];
    for (const {filePath, fileName} of input.files) {
      // The file is opened only once it is read, so a failure before that leaks no descriptor.
      const content = {[Symbol.asyncIterator]: () => createReadStream(filePath).iterator()};
      files.push(await writeOriginal({fileName, content}, files.length));
    }
    return {source: input.source, files};
  });
}

export interface UploadRequest extends DocumentOrigin {
  request: Request;
  response: Response;
  /** Validates the text fields of the body. */
  fieldsSchema: z.ZodType<{source: DocumentSource}>;
}

/** Creates a document from a multipart body with the fields `source` and `files`. */
export async function createDocumentFromRequest(
  context: ServerContext,
  {request, response, fieldsSchema, ...origin}: UploadRequest,
): Promise<CreatedDocument> {
  const result = await createDocument(context, origin, async handleFile => {
    const options = {fileFieldName: 'files', maxFileCount: MAX_PAGE_COUNT, handleFile};
    const files = await receiveMultipartFiles(request, response, options);
    return {source: parseInput(fieldsSchema, {...request.body}).source, files};
  });
  await discardRequestBody(request);
  return result;
}
