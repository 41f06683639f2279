import {and, eq, inArray} from 'drizzle-orm';
import {MAX_TEXT_FIELD_LENGTH} from '../../domain/limits.ts';
import type {MessageSummary} from '../imap/imapSession.ts';
import {selectCandidateParts} from '../messages/partSelection.ts';
import {getSenderName} from '../messages/receiptBody.ts';
import {mailboxes, skippedInvoices} from '../tables.ts';
import {computeFingerprint, findFingerprint, storeFingerprint} from './fingerprints.ts';
import {importParts, includesInvoice, selectSkippedParts, type PartResult} from './importParts.ts';
import type {MailboxRun} from './mailboxRun.ts';
import type {ScannedMessage} from './scanFolders.ts';

function removeSubaddress(address: string): string {
  return address.toLowerCase().replace(/\+[^@]*/, '');
}

/** Gmail's All Mail also has sent mail. Its invoices are sales, unless sent to oneself. */
export function isOutgoing(
  message: Pick<MessageSummary, 'envelope' | 'isDraft' | 'isInInbox' | 'hasSentLabel'>,
  ownAddress: string,
): boolean {
  const {envelope, isDraft, isInInbox, hasSentLabel} = message;
  const includesOwnAddress = (addresses: Array<{address?: string}> = []): boolean =>
    addresses.some(({address = ''}) => removeSubaddress(address) === removeSubaddress(ownAddress));
  // Only the label identifies mail that was sent from an alias.
  const isSent = hasSentLabel || includesOwnAddress(envelope.from);
  return isDraft || (isSent && !isInInbox && !includesOwnAddress(envelope.to));
}

function sanitizeText(text: string): string {
  return text.replace(/\p{Control}/gu, ' ').slice(0, MAX_TEXT_FIELD_LENGTH);
}

/** Replaces the entries that an earlier attempt at the message has left. */
async function updateSkippedInvoices(
  run: MailboxRun,
  {envelope, receivedAt}: MessageSummary,
  fingerprint: string,
  results: PartResult[],
): Promise<void> {
  const {database} = run.context;
  const {subject = ''} = envelope;
  const computeEntryId = (partId: string): string => computeFingerprint(run, [fingerprint, partId]);
  const partIds = results.flatMap(({partId}) => [partId, partId.replace(/\/.*/, '')]);
  await database
    .delete(skippedInvoices)
    .where(inArray(skippedInvoices.id, partIds.map(computeEntryId)));
  for (const part of selectSkippedParts(results, subject)) {
    await database
      .insert(skippedInvoices)
      .values({
        id: computeEntryId(part.partId),
        mailboxId: run.mailbox.id,
        sender: sanitizeText(getSenderName(envelope)),
        subject: sanitizeText(subject),
        fileName: sanitizeText(part.fileName),
        reason: part.outcome,
        receivedAt,
      })
      .onConflictDoNothing();
  }
}

/**
 * Turns the invoices of one message into documents. Anything else is neither stored nor listed.
 * Resolves to false when a part could not be read, so that the message needs another attempt.
 */
export async function importMessage(run: MailboxRun, message: ScannedMessage): Promise<boolean> {
  const {database} = run.context;
  const mailboxId = run.mailbox.id;
  const {uid, envelope, structure} = message;
  const {files, bodies} = selectCandidateParts(message);
  if (files.length + bodies.length === 0 || isOutgoing(message, run.mailbox.address)) {
    return true;
  }
  // Unlike a UID, these values survive a move to another folder and a UIDVALIDITY change.
  const fingerprint = computeFingerprint(run, [
    envelope.messageId,
    envelope.date,
    envelope.subject ?? '',
    message.sizeBytes,
  ]);
  const isCancelled =
    (await database.$count(mailboxes, and(eq(mailboxes.id, mailboxId), run.isCurrent))) === 0;
  if (isCancelled || (await findFingerprint(run, fingerprint))) {
    return true;
  }

  const results = await importParts(run, {
    envelope,
    structure,
    readPart: async (partId, maxBytes) =>
      message.isUnreadable ? null : run.session.downloadPart(uid, partId, maxBytes),
  });
  await updateSkippedInvoices(run, message, fingerprint, results);
  if (results.some(({outcome}) => outcome === 'unreadable')) {
    return false;
  }
  await storeFingerprint(database, {mailboxId, fingerprint, hasInvoice: includesInvoice(results)});
  return true;
}
