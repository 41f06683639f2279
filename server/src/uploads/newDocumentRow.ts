import {createHash} from 'node:crypto';
import {createQueuedState} from '../domain/documentState.ts';
import {MAX_PAGE_COUNT} from '../domain/limits.ts';
import type {DocumentRow} from '../documents/tables.ts';
import {ProblemError} from '../http/problems.ts';
import {requireFileType, type ReceivedFile} from './storeFile.ts';

export type FileColumns = Pick<DocumentRow, 'fileKind' | 'originals' | 'contentHash'>;

type OriginColumns = Pick<
  DocumentRow,
  'id' | 'workspaceId' | 'uploaderId' | 'mailboxId' | 'source' | 'creationNumber' | 'createdAt'
>;

export function getOriginalKey(fileIndex: number): string {
  return `originals/${fileIndex + 1}`;
}

/** Checks that `files` form one document: one PDF, one XML file, or images. */
export function describeFiles(files: ReceivedFile[]): FileColumns {
  if (files.length > MAX_PAGE_COUNT) {
    throw new ProblemError('too_many_pages', `A document has at most ${MAX_PAGE_COUNT} files.`);
  }
  const typedFiles = files.map(file => ({
    ...file,
    ...requireFileType(file.fileName, file.fileType),
  }));
  const [firstFile] = typedFiles;
  if (!firstFile || (files.length > 1 && typedFiles.some(file => file.kind !== 'image'))) {
    throw new ProblemError('invalid_upload', 'A document is one PDF, one XML file, or images.');
  }
  const hashes = files.map(file => file.contentHash).join('');
  return {
    fileKind: firstFile.kind,
    contentHash: files.length === 1 ? hashes : createHash('sha256').update(hashes).digest('hex'),
    originals: typedFiles.map(({fileName, mime, extension, sizeBytes}, fileIndex) => ({
      key: getOriginalKey(fileIndex),
      fileName,
      mime,
      extension,
      sizeBytes,
    })),
  };
}

export function createDocumentRow(columns: OriginColumns & FileColumns): DocumentRow {
  return {
    ...createQueuedState(),
    changeNumber: columns.creationNumber,
    updatedAt: columns.createdAt,
    hasSyncError: false,
    isMarkedInvoice: false,
    duplicateKey: null,
    duplicateOfId: null,
    dismissedDuplicateKey: null,
    possibleDuplicateOfId: null,
    otherIbanDocumentId: null,
    dismissedNotices: [],
    pages: [],
    thumbnailKey: null,
    vendorKey: null,
    searchText: '',
    ...columns,
  };
}
