import type {MessageEnvelopeObject} from 'imapflow';
import {hasTotalRow} from './billingTerms.ts';

const FORWARD_PREFIX = /^\s*(fwd?|wg|tr|rv|enc|doorst)\s*:/i;
const FORWARDED_SENDER = /^(?:from|von|de|da|van)\s?: "?([^"<]+)/i;

export interface ReceiptBody {
  senderName: string;
  headerLines: string[];
  rows: string[][];
}

export function getSenderName(envelope: MessageEnvelopeObject): string {
  const [sender] = envelope.from ?? [];
  return sender?.name || sender?.address || '';
}

/** Returns the quoted message of an inline forward, without the note that precedes it. */
function extractForwardedBody(rows: string[][]): ReceiptBody | null {
  for (const [index, cells] of rows.entries()) {
    const senderName = FORWARDED_SENDER.exec(cells.join(' '))?.[1]?.trim();
    if (senderName) {
      return {senderName, headerLines: [], rows: rows.slice(index + 1)};
    }
  }
  return null;
}

/** Returns the part of a body that can be a receipt, or null when it states no total. */
export function extractReceiptBody(
  envelope: MessageEnvelopeObject,
  rows: string[][],
): ReceiptBody | null {
  const {subject = '', date} = envelope;
  const dateLines = date instanceof Date ? [`Date: ${date.toISOString().slice(0, 10)}`] : [];
  const body = (FORWARD_PREFIX.test(subject) ? extractForwardedBody(rows) : null) ?? {
    senderName: getSenderName(envelope),
    headerLines: [subject, ...dateLines],
    rows,
  };
  return hasTotalRow(body.rows) ? body : null;
}
