import {createHash} from 'node:crypto';
import {mkdir, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {sql} from 'drizzle-orm';
import {runInTransaction} from '../../db/database.ts';
import {getCalendarDate} from '../../domain/calendarDate.ts';
import type {FailureCause} from '../../domain/documentFields.ts';
import {detectFileType} from '../../domain/fileType.ts';
import type {ExtractionResult} from '../../extraction/types.ts';
import {createDocumentFromFiles} from '../../uploads/createDocument.ts';
import {mentionsInvoice} from '../messages/billingTerms.ts';
import {updateMailbox} from '../queries.ts';
import {mailboxes, type SkipReason} from '../tables.ts';
import {computeFingerprint, findFingerprint, storeFingerprint} from './fingerprints.ts';
import type {MailboxRun} from './mailboxRun.ts';

export type ImportOutcome = 'invoice' | SkipReason;

export interface MailFile {
  fileName: string;
  content: Buffer;
  subject: string;
}

const FAILURE_REASONS: Record<FailureCause, SkipReason> = {
  password_protected: 'password_protected',
  damaged: 'damaged',
  too_many_pages: 'too_many_pages',
  too_large: 'too_large',
  timeout: 'unreadable',
  internal_error: 'unreadable',
};

/** A file that crashes the extractor twice counts as failed, so that the scan can go on. */
async function extractFile(run: MailboxRun, filePath: string): Promise<ExtractionResult> {
  const {extractor, logger} = run.context;
  const request = {
    filePaths: [filePath],
    outputDirectory: path.dirname(filePath),
    baseCurrency: run.baseCurrency,
    today: getCalendarDate(new Date(), 0),
    priority: 'background' as const,
  };
  try {
    return await extractor.extractDocument(request).catch(() => extractor.extractDocument(request));
  } catch (error) {
    run.signal.throwIfAborted();
    logger.error({err: error, mailboxId: run.mailbox.id}, 'Extraction of a mail part failed');
    return {outcome: 'failed', cause: 'internal_error', message: 'The extractor rejected.'};
  }
}

/** One transaction, so that a file is counted exactly once whenever the process is killed. */
function recordFile(run: MailboxRun, fingerprint: string, hasInvoice: boolean): Promise<void> {
  const mailboxId = run.mailbox.id;
  return runInTransaction(run.context.database, async transaction => {
    await storeFingerprint(transaction, {mailboxId, fingerprint, hasInvoice});
    if (hasInvoice && run.isBackfill) {
      const backfillFoundCount = sql`${mailboxes.backfillFoundCount} + 1`;
      await updateMailbox(transaction, mailboxId, {backfillFoundCount}, run.isCurrent);
    }
  });
}

/**
 * Classifies `content` in a temporary directory and creates a document only for an invoice, so that
 * no other file reaches the database or the media storage. A file seen before is not read again.
 */
export async function importFile(
  run: MailboxRun,
  {fileName, content, subject}: MailFile,
): Promise<ImportOutcome> {
  const fileType = detectFileType(content);
  if (!fileType) {
    return 'not_recognised';
  }
  const fingerprint = computeFingerprint(run, [createHash('sha256').update(content).digest('hex')]);
  const earlierResult = await findFingerprint(run, fingerprint);
  if (earlierResult) {
    return earlierResult.hasInvoice ? 'invoice' : 'not_recognised';
  }
  // The name is the same on the next run, which thus removes what a killed process left behind.
  const directory = path.join(tmpdir(), `slipstack-mail-${fingerprint}`);
  await mkdir(directory, {recursive: true, mode: 0o700});
  try {
    const filePath = path.join(directory, `original.${fileType.extension}`);
    await writeFile(filePath, content);
    const extraction = await extractFile(run, filePath);
    if (extraction.outcome === 'failed') {
      return FAILURE_REASONS[extraction.cause];
    }
    // `isInvoice` is true in doubt. Nobody chose to upload a mail part, so it needs more evidence.
    const isPurchase =
      extraction.isInvoice &&
      (extraction.hasSaleEvidence || mentionsInvoice(`${subject}\n${fileName}`));
    if (isPurchase) {
      await createDocumentFromFiles(run.context, {
        workspaceId: run.mailbox.workspaceId,
        uploaderId: null,
        source: 'email',
        mailboxId: run.mailbox.id,
        idempotencyKey: fingerprint,
        files: [{filePath, fileName: fileName || `Email.${fileType.extension}`}],
        extraction,
      });
    }
    // A doubtful file is read again if it arrives once more, perhaps with a clearer subject.
    if (isPurchase || !extraction.isInvoice) {
      await recordFile(run, fingerprint, isPurchase);
    }
    return isPurchase ? 'invoice' : 'not_recognised';
  } finally {
    await rm(directory, {recursive: true, force: true});
  }
}
