import type {MessageStructureObject} from 'imapflow';
import {mayHaveReceiptBody, mentionsInvoice} from './billingTerms.ts';
import type {MessageSource} from './messageSource.ts';

/** A legible photo or screenshot of a receipt is larger than this. */
const MIN_IMAGE_BYTES = 12_000;
const MAX_FILE_PART_COUNT = 50;
const DECORATION_NAME = /logo|signature|banner|icon|avatar|footer|header|spacer|badge/i;
const DOCUMENT_MIME_TYPE = /^(application\/(x-)?pdf|(application|text)\/xml)$/;
const IMAGE_MIME_TYPE = /^image\/(p?jpe?g|png|hei[cf])$/;
const DOCUMENT_EXTENSION = /\.(pdf|xml)$/i;
const IMAGE_EXTENSION = /\.(jpe?g|png|hei[cf])$/i;
const MESSAGE_EXTENSION = /\.eml$/i;

export interface FilePart {
  partId: string;
  /** Empty when the sender gave none. */
  fileName: string;
  /** Estimated size after transfer decoding. */
  sizeBytes: number;
  /** What the type and name suggest. `message` is a mail that the IMAP server has not parsed. */
  kind: 'document' | 'image' | 'message';
}

export interface BodyPart {
  partId: string;
  isHtml: boolean;
  /** Sender and subject of the forwarded message that contains the part. */
  envelope: MessageStructureObject['envelope'];
}

export interface MessageParts {
  files: FilePart[];
  /** One part for the message itself and one for each forwarded message, HTML preferred. */
  bodies: BodyPart[];
}

function getFileKind(mimeType: string, fileName: string): FilePart['kind'] | null {
  if (mimeType === 'message/rfc822' || MESSAGE_EXTENSION.test(fileName)) {
    return 'message';
  }
  if (IMAGE_MIME_TYPE.test(mimeType) || IMAGE_EXTENSION.test(fileName)) {
    return 'image';
  }
  const isDocument =
    DOCUMENT_MIME_TYPE.test(mimeType) ||
    DOCUMENT_EXTENSION.test(fileName) ||
    (mimeType === 'application/octet-stream' && !/\.[a-z]\w{1,4}$/i.test(fileName)) ||
    // An invoice in another format, such as ZIP, must reach the list of skipped invoices.
    mentionsInvoice(fileName);
  return isDocument ? 'document' : null;
}

function toFilePart(node: MessageStructureObject, partId: string): FilePart | null {
  const fileName = node.dispositionParameters?.filename ?? node.parameters?.name ?? '';
  const kind = getFileKind(node.type, fileName);
  // Base64 turns 57 bytes into a line of 78.
  const sizeBytes = Math.floor((node.size ?? 0) * (node.encoding === 'base64' ? 57 / 78 : 1));
  const isDecoration =
    kind === 'image' &&
    !mentionsInvoice(fileName) &&
    (sizeBytes < MIN_IMAGE_BYTES || DECORATION_NAME.test(fileName));
  return kind && !isDecoration ? {partId, fileName, sizeBytes, kind} : null;
}

/** MIME forbids these encodings for an attached message, so servers do not look inside one. */
function isEncodedMessage({type, encoding}: MessageStructureObject): boolean {
  return type === 'message/rfc822' && (encoding === 'base64' || encoding === 'quoted-printable');
}

/** Finds the files that can be an invoice and the bodies, from the BODYSTRUCTURE alone. */
export function selectParts(structure: MessageStructureObject): MessageParts {
  const files: FilePart[] = [];
  const bodies: BodyPart[] = [];

  function visitMessage(
    root: MessageStructureObject,
    singlePartId: string,
    envelope: BodyPart['envelope'],
  ): void {
    const textParts: BodyPart[] = [];

    function visitNode(node: MessageStructureObject, partId: string): void {
      const childNodes = isEncodedMessage(node) ? undefined : node.childNodes;
      const [firstChild] = childNodes ?? [];
      if (node.type === 'message/rfc822' && firstChild) {
        visitMessage(firstChild, `${partId}.1`, node.envelope);
      } else if (childNodes) {
        childNodes.forEach(child => visitNode(child, child.part ?? partId));
      } else {
        const file = toFilePart(node, partId);
        if (file) {
          files.push(file);
        } else if (/^text\/(html|plain)$/.test(node.type) && node.disposition !== 'attachment') {
          textParts.push({partId, isHtml: node.type === 'text/html', envelope});
        }
      }
    }

    visitNode(root, singlePartId);
    const body = textParts.find(part => part.isHtml) ?? textParts[0];
    if (body) {
      bodies.push(body);
    }
  }

  visitMessage(structure, 'TEXT', undefined);
  files.sort((left, right) => Number(left.kind === 'image') - Number(right.kind === 'image'));
  return {files: files.slice(0, MAX_FILE_PART_COUNT), bodies: bodies.slice(0, MAX_FILE_PART_COUNT)};
}

/** Like `selectParts`, without the bodies whose subject and sender do not suggest a receipt. */
export function selectCandidateParts({
  structure,
  envelope,
}: Pick<MessageSource, 'structure' | 'envelope'>): MessageParts {
  const {files, bodies} = selectParts(structure);
  const receiptBodies = bodies.filter(body => {
    const {subject = '', from} = body.envelope ?? envelope;
    return mayHaveReceiptBody(subject, from?.[0]?.address ?? '');
  });
  return {files, bodies: receiptBodies};
}
