import {createHash} from 'node:crypto';
import {Readable} from 'node:stream';
import {detectFileType, FILE_HEADER_LENGTH, type FileType} from '../domain/fileType.ts';
import {MAX_FILE_SIZE_BYTES, MAX_FILE_SIZE_MB, MAX_TEXT_FIELD_LENGTH} from '../domain/limits.ts';
import {normalizeLine} from '../domain/text.ts';
import {ProblemError} from '../http/problems.ts';
import type {MediaStorage} from '../media/mediaStorage.ts';

export interface IncomingFile {
  fileName: string;
  content: AsyncIterable<Uint8Array>;
}

export interface ReceivedFile {
  fileName: string;
  /** Null for content that is not one of the accepted document types. */
  fileType: FileType | null;
  sizeBytes: number;
  /** SHA-256 in hexadecimal. */
  contentHash: string;
}

/** Drops directories and control characters. A long name keeps its end, which has the extension. */
function normalizeFileName(fileName: string): string {
  const baseName = fileName.split(/[\\/]/).at(-1) ?? '';
  const printable = baseName.replace(/[\p{Control}\p{Bidi_Control}]/gu, ' ');
  return normalizeLine(printable.slice(-MAX_TEXT_FIELD_LENGTH)) || 'file';
}

export function requireFileType(fileName: string, fileType: FileType | null): FileType {
  if (fileType === null) {
    const detail = `Unsupported file "${fileName}": the content is not PDF, JPEG, PNG, HEIC or XML.`;
    throw new ProblemError('unsupported_file', detail);
  }
  return fileType;
}

/** Streams a file into media storage and stops as soon as its size or type is unacceptable. */
export async function storeFile(
  mediaStorage: MediaStorage,
  mediaKey: string,
  file: IncomingFile,
  {isTypeRequired}: {isTypeRequired: boolean},
): Promise<ReceivedFile> {
  const fileName = normalizeFileName(file.fileName);
  const hash = createHash('sha256');
  let header = Buffer.alloc(0);
  let sizeBytes = 0;

  async function* inspectChunks(): AsyncGenerator<Uint8Array> {
    for await (const chunk of file.content) {
      sizeBytes += chunk.length;
      if (sizeBytes > MAX_FILE_SIZE_BYTES) {
        const detail = `File "${fileName}" exceeds the limit of ${MAX_FILE_SIZE_MB} MB.`;
        throw new ProblemError('file_too_large', detail);
      }
      if (header.length < FILE_HEADER_LENGTH) {
        header = Buffer.concat([header, chunk.subarray(0, FILE_HEADER_LENGTH)]);
        if (isTypeRequired && header.length >= FILE_HEADER_LENGTH) {
          requireFileType(fileName, detectFileType(header));
        }
      }
      hash.update(chunk);
      yield chunk;
    }
    if (sizeBytes === 0) {
      throw new ProblemError('unsupported_file', `File "${fileName}" is empty.`);
    }
  }

  await mediaStorage.writeFile(mediaKey, Readable.from(inspectChunks(), {objectMode: false}));
  return {fileName, fileType: detectFileType(header), sizeBytes, contentHash: hash.digest('hex')};
}
