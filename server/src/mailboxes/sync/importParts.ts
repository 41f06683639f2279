import {MAX_FILE_SIZE_BYTES} from '../../domain/limits.ts';
import {mentionsInvoice} from '../messages/billingTerms.ts';
import {renderBodyPdf} from '../messages/bodyPdf.ts';
import {getHtmlRows, getPlainTextRows} from '../messages/bodyRows.ts';
import {parseMessageFile, type MessageSource} from '../messages/messageSource.ts';
import {selectCandidateParts, type BodyPart, type FilePart} from '../messages/partSelection.ts';
import {extractReceiptBody} from '../messages/receiptBody.ts';
import type {SkipReason} from '../tables.ts';
import {importFile, type ImportOutcome} from './importFile.ts';
import type {MailboxRun} from './mailboxRun.ts';

const MAX_BODY_BYTES = 512 * 1024;
/** `FilePart.sizeBytes` is an estimate, so a part just over the limit is measured by download. */
const SIZE_ESTIMATE_TOLERANCE = 1.05;
/** How many `.eml` files may enclose each other. Each level holds its file in memory. */
const MAX_MESSAGE_FILE_DEPTH = 2;

export interface PartResult<Outcome = ImportOutcome> {
  /** For a part inside an `.eml` file, the file's own identifier and a slash come first. */
  partId: string;
  /** Empty for a body. */
  fileName: string;
  outcome: Outcome;
}

export function includesInvoice(results: PartResult[]): boolean {
  return results.some(({outcome}) => outcome === 'invoice');
}

/** Only a file that presents itself as an invoice is listed, so personal mail leaves no entry. */
export function selectSkippedParts(
  results: PartResult[],
  subject: string,
): Array<PartResult<SkipReason>> {
  const hasInvoice = includesInvoice(results);
  return results.flatMap(({partId, fileName, outcome}) => {
    if (outcome === 'invoice') {
      return [];
    }
    const isListed =
      outcome === 'not_recognised'
        ? mentionsInvoice(fileName) && !hasInvoice
        : mentionsInvoice(fileName) || (mentionsInvoice(subject) && !hasInvoice);
    return isListed ? {partId, fileName, outcome} : [];
  });
}

async function readFilePart(source: MessageSource, part: FilePart): Promise<Buffer | SkipReason> {
  if (part.sizeBytes > MAX_FILE_SIZE_BYTES * SIZE_ESTIMATE_TOLERANCE) {
    return 'too_large';
  }
  const content = await source.readPart(part.partId, MAX_FILE_SIZE_BYTES + 1);
  if (!content) {
    return 'unreadable';
  }
  return content.length > MAX_FILE_SIZE_BYTES ? 'too_large' : content;
}

async function importFilePart(
  run: MailboxRun,
  source: MessageSource,
  part: FilePart,
  depth: number,
): Promise<PartResult[]> {
  const {partId, fileName} = part;
  const content = await readFilePart(source, part);
  if (typeof content === 'string') {
    return [{partId, fileName, outcome: content}];
  }
  if (part.kind !== 'message' || depth >= MAX_MESSAGE_FILE_DEPTH) {
    const subject = source.envelope.subject ?? '';
    return [{partId, fileName, outcome: await importFile(run, {fileName, content, subject})}];
  }
  const enclosedSource = await parseMessageFile(content).catch(() => null);
  if (!enclosedSource) {
    return [{partId, fileName, outcome: 'damaged'}];
  }
  const results = await importParts(run, enclosedSource, depth + 1);
  return results.map(result => ({...result, partId: `${partId}/${result.partId}`}));
}

async function importBodyPart(
  run: MailboxRun,
  source: MessageSource,
  part: BodyPart,
): Promise<ImportOutcome> {
  const content = await source.readPart(part.partId, MAX_BODY_BYTES);
  if (!content) {
    return 'unreadable';
  }
  const rows = part.isHtml ? getHtmlRows(content.toString()) : getPlainTextRows(content.toString());
  const body = extractReceiptBody(part.envelope ?? source.envelope, rows);
  const pdf = body && (await renderBodyPdf(body).catch(() => null));
  // The subject is part of the rendered text, where it is judged like any other line.
  return pdf ? importFile(run, {fileName: '', content: pdf, subject: ''}) : 'not_recognised';
}

/** Imports the files of a message, then its bodies unless a file was, or may be, the invoice. */
export async function importParts(
  run: MailboxRun,
  source: MessageSource,
  depth = 0,
): Promise<PartResult[]> {
  const {files, bodies} = selectCandidateParts(source);
  const results: PartResult[] = [];
  for (const part of files) {
    results.push(...(await importFilePart(run, source, part, depth)));
  }
  const hasFailedInvoice = selectSkippedParts(results, source.envelope.subject ?? '').some(
    ({outcome}) => outcome !== 'not_recognised',
  );
  if (!includesInvoice(results) && !hasFailedInvoice) {
    for (const part of bodies) {
      const outcome = await importBodyPart(run, source, part);
      results.push({partId: part.partId, fileName: '', outcome});
    }
  }
  return results;
}
