import {and, eq} from 'drizzle-orm';
import {MAX_FILE_SIZE_BYTES, MAX_TEXT_FIELD_LENGTH} from '../../domain/limits.ts';
import type {MessageSummary} from '../imap/imapSession.ts';
import {mayHaveReceiptBody, mentionsInvoice} from '../messages/billingTerms.ts';
import {renderBodyPdf} from '../messages/bodyPdf.ts';
import {getHtmlRows, getPlainTextRows} from '../messages/bodyRows.ts';
import {selectParts, type BodyPart, type FilePart} from '../messages/partSelection.ts';
import {extractReceiptBody, getSenderName} from '../messages/receiptBody.ts';
import {mailboxes, skippedInvoices, type SkipReason} from '../tables.ts';
import {computeFingerprint, findFingerprint, storeFingerprint} from './fingerprints.ts';
import {importFile, type ImportOutcome} from './importFile.ts';
import type {MailboxRun} from './mailboxRun.ts';
import type {ScannedMessage} from './scanFolders.ts';

const MAX_BODY_BYTES = 512 * 1024;
/** `FilePart.sizeBytes` is an estimate, so a part just over the limit is measured by download. */
const SIZE_ESTIMATE_TOLERANCE = 1.05;

interface FileResult {
  part: FilePart;
  outcome: ImportOutcome;
}

interface SkippedPart {
  part: Pick<FilePart, 'partId' | 'fileName'>;
  reason: SkipReason;
}

/** Gmail's All Mail also has sent mail. Its invoices are sales, unless sent to oneself. */
function isOutgoing({envelope, isDraft, isInInbox}: MessageSummary, ownAddress: string): boolean {
  const includesOwnAddress = (addresses: Array<{address?: string}> = []): boolean =>
    addresses.some(({address}) => address?.toLowerCase().replace(/\+[^@]*/, '') === ownAddress);
  return (
    isDraft || (!isInInbox && includesOwnAddress(envelope.from) && !includesOwnAddress(envelope.to))
  );
}

async function importFilePart(
  run: MailboxRun,
  {uid, envelope}: MessageSummary,
  part: FilePart,
): Promise<ImportOutcome> {
  if (part.sizeBytes > MAX_FILE_SIZE_BYTES * SIZE_ESTIMATE_TOLERANCE) {
    return 'too_large';
  }
  const content = await run.session.downloadPart(uid, part.partId, MAX_FILE_SIZE_BYTES + 1);
  if (!content) {
    return 'unreadable';
  }
  return content.length > MAX_FILE_SIZE_BYTES
    ? 'too_large'
    : importFile(run, {fileName: part.fileName, content, subject: envelope.subject ?? ''});
}

async function importBodyPart(
  run: MailboxRun,
  message: MessageSummary,
  part: BodyPart,
): Promise<ImportOutcome> {
  const content = await run.session.downloadPart(message.uid, part.partId, MAX_BODY_BYTES);
  if (!content) {
    return 'unreadable';
  }
  const rows = part.isHtml ? getHtmlRows(content.toString()) : getPlainTextRows(content.toString());
  const body = extractReceiptBody(part.envelope ?? message.envelope, rows);
  const pdf = body && (await renderBodyPdf(body).catch(() => null));
  // The subject is part of the rendered text, where it is judged like any other line.
  return pdf ? importFile(run, {fileName: '', content: pdf, subject: ''}) : 'not_recognised';
}

/** Only a file that presents itself as an invoice is listed, so personal mail leaves no entry. */
function selectSkippedFiles(results: FileResult[], subject: string): SkippedPart[] {
  const hasInvoice = results.some(({outcome}) => outcome === 'invoice');
  return results.flatMap(({part, outcome}) => {
    if (outcome === 'invoice') {
      return [];
    }
    const isListed =
      outcome === 'not_recognised'
        ? mentionsInvoice(part.fileName) && !hasInvoice
        : mentionsInvoice(part.fileName) || (mentionsInvoice(subject) && !hasInvoice);
    return isListed ? {part, reason: outcome} : [];
  });
}

function sanitizeText(text: string): string {
  return text.replace(/\p{Control}/gu, ' ').slice(0, MAX_TEXT_FIELD_LENGTH);
}

/** Turns the invoices of one message into documents. Anything else is neither stored nor listed. */
export async function importMessage(run: MailboxRun, message: ScannedMessage): Promise<void> {
  const {database} = run.context;
  const mailboxId = run.mailbox.id;
  const {envelope} = message;
  const {subject = ''} = envelope;
  const {files, bodies} = selectParts(message.structure);
  const receiptBodies = bodies.filter(body => {
    const {subject: bodySubject = '', from} = body.envelope ?? envelope;
    return mayHaveReceiptBody(bodySubject, from?.[0]?.address ?? '');
  });
  if (files.length + receiptBodies.length === 0 || isOutgoing(message, run.mailbox.address)) {
    return;
  }
  // Unlike a UID, these values survive a move to another folder and a UIDVALIDITY change.
  const fingerprint = computeFingerprint(run, [
    envelope.messageId,
    envelope.date,
    subject,
    message.sizeBytes,
  ]);
  const isCancelled =
    (await database.$count(mailboxes, and(eq(mailboxes.id, mailboxId), run.isCurrent))) === 0;
  if (isCancelled || (await findFingerprint(run, fingerprint))) {
    return;
  }

  const results: FileResult[] = [];
  for (const part of files) {
    results.push({
      part,
      outcome: message.isUnreadable ? 'unreadable' : await importFilePart(run, message, part),
    });
  }
  const outcomes = results.map(({outcome}) => outcome);
  const skippedParts = selectSkippedFiles(results, subject);
  if (skippedParts.length === 0 && !outcomes.includes('invoice')) {
    for (const part of receiptBodies) {
      const outcome = message.isUnreadable
        ? 'unreadable'
        : await importBodyPart(run, message, part);
      outcomes.push(outcome);
      if (outcome === 'unreadable' && mentionsInvoice(subject)) {
        skippedParts.push({part: {partId: part.partId, fileName: ''}, reason: outcome});
      }
    }
  }

  for (const {part, reason} of skippedParts) {
    await database
      .insert(skippedInvoices)
      .values({
        id: computeFingerprint(run, [fingerprint, part.partId]),
        mailboxId,
        sender: sanitizeText(getSenderName(envelope)),
        subject: sanitizeText(subject),
        fileName: sanitizeText(part.fileName),
        reason,
        receivedAt: message.receivedAt,
      })
      .onConflictDoNothing();
  }
  // Without a fingerprint, a later backfill tries the message again.
  if (!outcomes.includes('unreadable')) {
    await storeFingerprint(database, {
      mailboxId,
      fingerprint,
      hasInvoice: outcomes.includes('invoice'),
    });
  }
}
