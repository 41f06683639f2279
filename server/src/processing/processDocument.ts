import {mkdir, mkdtemp, readdir, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import type {ServerContext} from '../context.ts';
import {getMediaKey, runWithMediaCleanup} from '../documents/documentMedia.ts';
import {findDocumentRow, runDocumentWrite} from '../documents/documentWriter.ts';
import type {DocumentRow} from '../documents/tables.ts';
import {getCalendarDate, MAX_UTC_OFFSET_MINUTES} from '../domain/calendarDate.ts';
import type {ExtractionResult} from '../extraction/types.ts';
import {getWorkspace} from '../workspaces/service.ts';
import {completeTask, type Lease} from './leases.ts';
import {
  createPageSetId,
  saveExtraction,
  storePageImages,
  type PageImages,
} from './saveExtraction.ts';

/** Stores the result, unless the document was deleted or another worker has taken over. */
export function finishProcessing(
  context: ServerContext,
  workspaceId: string,
  lease: Lease,
  result: ExtractionResult,
  images?: PageImages,
): Promise<void> {
  return runDocumentWrite(context, workspaceId, async write => {
    // The row is read again because a person can have edited it during extraction.
    const document = await findDocumentRow(write, lease.documentId);
    if (document && (await completeTask(write.transaction, lease))) {
      await saveExtraction(write, document, result, images);
    }
  });
}

async function extractOriginals(
  {database, mediaStorage, extractor}: ServerContext,
  document: DocumentRow,
  workingDirectory: string,
  isBackground: boolean,
): Promise<ExtractionResult> {
  const filePaths: string[] = [];
  for (const original of document.originals) {
    const filePath = path.join(workingDirectory, `${filePaths.length + 1}.${original.extension}`);
    await mediaStorage.downloadFile(getMediaKey(document, original.key), filePath);
    filePaths.push(filePath);
  }
  const outputDirectory = path.join(workingDirectory, 'output');
  await mkdir(outputDirectory);
  const {baseCurrency} = await getWorkspace(database, document.workspaceId);
  const today = getCalendarDate(document.createdAt, MAX_UTC_OFFSET_MINUTES);
  const priority = isBackground ? 'background' : undefined;
  return extractor.extractDocument({filePaths, outputDirectory, baseCurrency, today, priority});
}

/** A retry first deletes the copies that a killed worker has left on this machine. */
async function createWorkingDirectory({documentId, attemptCount}: Lease): Promise<string> {
  const prefix = `slipstack-processing-${documentId}-`;
  const names = attemptCount > 1 ? await readdir(tmpdir()) : [];
  for (const staleName of names.filter(name => name.startsWith(prefix))) {
    await rm(path.join(tmpdir(), staleName), {recursive: true, force: true});
  }
  return mkdtemp(path.join(tmpdir(), prefix));
}

/** Runs one attempt: extraction in a temporary directory, then the page images and the result. */
export async function processDocument(
  context: ServerContext,
  document: DocumentRow,
  lease: Lease,
  {isBackground}: {isBackground: boolean},
): Promise<void> {
  const workingDirectory = await createWorkingDirectory(lease);
  try {
    const result = await extractOriginals(context, document, workingDirectory, isBackground);
    const subdirectory = {kind: 'pages', id: createPageSetId()} as const;
    await runWithMediaCleanup(context, {document, subdirectory}, async () => {
      const images = await storePageImages(context, document, result, subdirectory.id);
      await finishProcessing(context, document.workspaceId, lease, result, images);
    });
  } finally {
    await rm(workingDirectory, {recursive: true, force: true});
  }
}
