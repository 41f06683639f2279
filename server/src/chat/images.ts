import sharp from 'sharp';
import {hashToken} from '../auth/tokens.ts';
import {getWorkspaceMediaKey} from '../documents/documentMedia.ts';
import {detectFileType, FILE_HEADER_LENGTH} from '../domain/fileType.ts';
import {CHAT_IMAGE_TYPES, MAX_FILE_SIZE_BYTES, MAX_FILE_SIZE_MB} from '../domain/limits.ts';
import {ProblemError} from '../http/problems.ts';
import type {IncomingFile} from '../uploads/storeFile.ts';
import type {ThreadOwner} from './threads.ts';

const MAX_IMAGE_SIDE = 2400;
const MAX_INPUT_PIXEL_COUNT = 120_000_000;

export interface EncodedImage {
  content: Buffer;
  width: number;
  height: number;
}

export function getThreadMediaKey({workspaceId, userId}: ThreadOwner): string {
  return `${getWorkspaceMediaKey(workspaceId)}/chats/${userId}`;
}

/** A retry overwrites the file of an attempt that did not commit, so that none is left behind. */
export function getImageKey(owner: ThreadOwner, idempotencyKey: string): string {
  return `${getThreadMediaKey(owner)}/image-${hashToken(idempotencyKey)}.jpg`;
}

async function readContent(file: IncomingFile): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let sizeBytes = 0;
  for await (const chunk of file.content) {
    sizeBytes += chunk.length;
    if (sizeBytes > MAX_FILE_SIZE_BYTES) {
      throw new ProblemError(
        'file_too_large',
        `image exceeds the limit of ${MAX_FILE_SIZE_MB} MB.`,
      );
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** Re-encodes the image as an upright JPEG without metadata, such as the GPS position. */
export async function encodeImage(file: IncomingFile): Promise<EncodedImage> {
  const content = await readContent(file);
  const fileType = detectFileType(content.subarray(0, FILE_HEADER_LENGTH));
  if (!fileType || !CHAT_IMAGE_TYPES.includes(fileType.mime)) {
    throw new ProblemError('unsupported_file', 'image must be a JPEG or PNG file.');
  }
  try {
    const options = {
      autoOrient: true,
      failOn: 'error',
      limitInputPixels: MAX_INPUT_PIXEL_COUNT,
    } as const;
    const {data, info} = await sharp(content, options)
      .resize(MAX_IMAGE_SIDE, MAX_IMAGE_SIDE, {fit: 'inside', withoutEnlargement: true})
      .flatten({background: 'white'})
      .jpeg({quality: 85})
      .toBuffer({resolveWithObject: true});
    return {content: data, width: info.width, height: info.height};
  } catch {
    const detail = `image is damaged or has more than ${MAX_INPUT_PIXEL_COUNT} pixels.`;
    throw new ProblemError('unsupported_file', detail);
  }
}
