import type {MessageEnvelopeObject, MessageStructureObject} from 'imapflow';
import PostalMime from 'postal-mime';

/** A message whose parts are read on demand, from the IMAP server or from memory. */
export interface MessageSource {
  envelope: MessageEnvelopeObject;
  structure: MessageStructureObject;
  /** Returns at most `maxBytes` of decoded content, or null when the part cannot be read. */
  readPart(partId: string, maxBytes: number): Promise<Buffer | null>;
}

/** Parses an `.eml` file. Rejects when it exceeds the parser's limits on nesting and headers. */
export async function parseMessageFile(file: Buffer): Promise<MessageSource> {
  const {from, subject, date, html, text, attachments} = await PostalMime.parse(file, {
    forceRfc822Attachments: true,
  });
  const parts = [
    {type: html ? 'text/html' : 'text/plain', name: '', content: Buffer.from(html ?? text ?? '')},
    ...attachments.map(({mimeType, filename, content}) => ({
      type: mimeType,
      name: filename ?? '',
      content: Buffer.from(content as ArrayBuffer),
    })),
  ];
  const sentAtMs = Date.parse(date ?? '');
  return {
    envelope: {
      subject,
      date: Number.isNaN(sentAtMs) ? undefined : new Date(sentAtMs),
      from: from && [{name: from.name, address: from.address}],
    },
    structure: {
      type: 'multipart/mixed',
      childNodes: parts.map(({type, name, content}, index) => ({
        part: String(index),
        type,
        parameters: {name},
        size: content.length,
        disposition: index === 0 ? 'inline' : 'attachment',
      })),
    },
    readPart: async (partId, maxBytes) =>
      parts[Number(partId)]?.content.subarray(0, maxBytes) ?? null,
  };
}
