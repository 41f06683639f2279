import {pipeline} from 'node:stream/promises';
import type {Response} from 'express';
import {createNotFoundError} from '../http/problems.ts';
import type {MediaStorage} from '../media/mediaStorage.ts';

export interface ServedFile {
  mediaKey: string;
  mime: string;
  /** Makes the response a download, which a browser does not render. */
  fileName?: string;
}

export async function sendMediaFile(
  mediaStorage: MediaStorage,
  response: Response,
  {mediaKey, mime, fileName}: ServedFile,
): Promise<void> {
  const file = await mediaStorage.openFile(mediaKey);
  if (!file) {
    throw createNotFoundError();
  }
  if (fileName !== undefined) {
    response.attachment(fileName);
  }
  // `setHeader` adds no charset, which would contradict the declaration of an XML file.
  response.setHeader('Content-Type', mime).setHeader('Content-Length', file.sizeBytes);
  await pipeline(file.stream, response);
}
