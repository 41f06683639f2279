import {finished} from 'node:stream/promises';
import {promisify} from 'node:util';
import type {Request, Response} from 'express';
import multer from 'multer';
import {z} from 'zod';
import {ProblemError} from '../http/problems.ts';
import type {IncomingFile} from './storeFile.ts';

export const idempotencyHeadersSchema = z.object({
  'idempotency-key': z
    .string()
    .min(1)
    .max(200)
    .meta({description: 'A request that repeats a key receives the first result.'}),
});

export const binaryFileSchema = z.string().meta({format: 'binary'});

export interface MultipartOptions<Result> {
  fileFieldName: string;
  maxFileCount: number;
  isFileOptional?: boolean;
  /** The limit of a text field. The default is 1024. */
  maxFieldSizeBytes?: number;
  handleFile(file: IncomingFile, fileIndex: number): Promise<Result>;
}

/** React Native percent-encodes the file name of a part. */
function decodeFileName(fileName: string): string {
  try {
    return /^[\w.!~*'()%-]+$/.test(fileName) ? decodeURIComponent(fileName) : fileName;
  } catch {
    return fileName;
  }
}

function convertParserError(error: Error, maxFileCount: number): ProblemError {
  if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_COUNT') {
    return new ProblemError('too_many_pages', `The request has more than ${maxFileCount} files.`);
  }
  if (error instanceof multer.MulterError) {
    return new ProblemError('invalid_upload', `${error.message}: ${error.field ?? 'body'}.`);
  }
  // A truncated body is not the file's fault, so the client may send it again.
  return new ProblemError('malformed_request', 'The multipart body is incomplete or malformed.');
}

/**
 * Passes each file to `handleFile` while it arrives and returns the results in order. The text
 * fields are left in `request.body`. Settles only when no `handleFile` call is running.
 */
export async function receiveMultipartFiles<Result>(
  request: Request,
  response: Response,
  {
    fileFieldName,
    maxFileCount,
    isFileOptional,
    maxFieldSizeBytes = 1024,
    handleFile,
  }: MultipartOptions<Result>,
): Promise<Result[]> {
  if (!request.is('multipart/form-data')) {
    throw new ProblemError('unsupported_media_type', 'Content-Type must be multipart/form-data.');
  }
  const fileResults: Promise<Result>[] = [];
  const handlerErrors = new Set<unknown>();
  const parseBody = multer({
    defParamCharset: 'utf8',
    limits: {files: maxFileCount, fields: 10, fieldSize: maxFieldSizeBytes},
    storage: {
      _handleFile(_request, {originalname, stream}, callback) {
        // Destroying a part's stream would stall the parser, so a rejected part is drained.
        const content = stream.iterator({destroyOnReturn: false});
        const fileName = decodeFileName(originalname);
        const result = handleFile({fileName, content}, fileResults.length);
        fileResults.push(result);
        result.then(
          () => callback(null, {}),
          error => {
            if (error !== stream.errored) {
              handlerErrors.add(error);
            }
            stream.on('data', () => {}).resume();
            callback(error);
          },
        );
      },
      _removeFile: (_request, _file, callback) => callback(null),
    },
  }).array(fileFieldName);

  try {
    await promisify(parseBody)(request, response);
  } catch (error) {
    await Promise.allSettled(fileResults);
    throw handlerErrors.has(error) ? error : convertParserError(error as Error, maxFileCount);
  }
  if (fileResults.length === 0 && !isFileOptional) {
    throw new ProblemError('invalid_upload', `The field "${fileFieldName}" contains no file.`);
  }
  return Promise.all(fileResults);
}

/** Reads an unused body, because clients report a response that precedes its end as an error. */
export async function discardRequestBody(request: Request): Promise<void> {
  if (!request.readableEnded) {
    await finished(request.resume());
  }
}
