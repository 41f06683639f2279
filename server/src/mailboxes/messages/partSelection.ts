import type {MessageStructureObject} from 'imapflow';
import {mentionsInvoice} from './billingTerms.ts';

/** A legible photo or screenshot of a receipt is larger than this. */
const MIN_IMAGE_BYTES = 12_000;
const MAX_FILE_PART_COUNT = 50;
const DECORATION_NAME = /logo|signature|banner|icon|avatar|footer|header|spacer|badge/i;
const DOCUMENT_MIME_TYPE = /^(application\/(x-)?pdf|(application|text)\/xml)$/;
const IMAGE_MIME_TYPE = /^image\/(p?jpe?g|png|hei[cf])$/;
const DOCUMENT_EXTENSION = /\.(pdf|xml)$/i;
const IMAGE_EXTENSION = /\.(jpe?g|png|hei[cf])$/i;

export interface FilePart {
  partId: string;
  /** Empty when the sender gave none. */
  fileName: string;
  /** Estimated size after transfer decoding. */
  sizeBytes: number;
  isImage: boolean;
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

function toFilePart(node: MessageStructureObject, partId: string): FilePart | null {
  const fileName = node.dispositionParameters?.filename ?? node.parameters?.name ?? '';
  const isImage = IMAGE_MIME_TYPE.test(node.type) || IMAGE_EXTENSION.test(fileName);
  const isDocument =
    DOCUMENT_MIME_TYPE.test(node.type) ||
    DOCUMENT_EXTENSION.test(fileName) ||
    (node.type === 'application/octet-stream' && !/\.[a-z]\w{1,4}$/i.test(fileName));
  // Base64 turns 57 bytes into a line of 78.
  const sizeBytes = Math.floor((node.size ?? 0) * (node.encoding === 'base64' ? 57 / 78 : 1));
  const isDecoration =
    isImage &&
    !mentionsInvoice(fileName) &&
    (sizeBytes < MIN_IMAGE_BYTES || DECORATION_NAME.test(fileName));
  return (isImage || isDocument) && !isDecoration ? {partId, fileName, sizeBytes, isImage} : null;
}

/** Finds the parts that can be an invoice, from the BODYSTRUCTURE alone. */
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
      const [firstChild] = node.childNodes ?? [];
      if (node.type === 'message/rfc822' && firstChild) {
        visitMessage(firstChild, `${partId}.1`, node.envelope);
      } else if (node.childNodes) {
        node.childNodes.forEach(child => visitNode(child, child.part ?? partId));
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
  files.sort((left, right) => Number(left.isImage) - Number(right.isImage));
  return {files: files.slice(0, MAX_FILE_PART_COUNT), bodies: bodies.slice(0, MAX_FILE_PART_COUNT)};
}
