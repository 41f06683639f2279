import {randomBytes} from 'node:crypto';
import {createReadStream} from 'node:fs';
import type {ServerContext} from '../context.ts';
import {applyCorrections} from '../documents/corrections.ts';
import {
  getMediaKey,
  scheduleMediaCleanup,
  type DocumentLocation,
} from '../documents/documentMedia.ts';
import {saveDocument, type DocumentWrite} from '../documents/documentWriter.ts';
import {documentExtractions, type DocumentRow, type StoredPage} from '../documents/tables.ts';
import type {FieldEvidenceMap} from '../domain/documentFields.ts';
import {applyExtractionResult} from '../domain/extractionResult.ts';
import {createSearchKeys} from '../domain/searchText.ts';
import {normalizeLine} from '../domain/text.ts';
import type {ExtractionResult} from '../extraction/types.ts';

export interface PageImages {
  pages: StoredPage[];
  thumbnailKey: string;
}

export function createPageSetId(): string {
  return randomBytes(6).toString('hex');
}

/** Each extraction has its own directory, so the current images stay valid until the commit. */
export async function storePageImages(
  {mediaStorage}: ServerContext,
  document: DocumentLocation,
  result: ExtractionResult,
  pageSetId = createPageSetId(),
): Promise<PageImages | undefined> {
  if (result.outcome === 'failed') {
    return undefined;
  }
  async function storeImage(name: string, filePath: string): Promise<string> {
    const key = `pages/${pageSetId}/${name}.jpg`;
    await mediaStorage.writeFile(getMediaKey(document, key), createReadStream(filePath));
    return key;
  }
  const pages: StoredPage[] = [];
  for (const {filePath, width, height} of result.pages) {
    pages.push({key: await storeImage(String(pages.length + 1), filePath), width, height});
  }
  return {pages, thumbnailKey: await storeImage('thumbnail', result.thumbnailPath)};
}

/** Text that was read from a file can contain characters that a `jsonb` column rejects. */
function sanitizeEvidence(evidence: FieldEvidenceMap): FieldEvidenceMap {
  return JSON.parse(JSON.stringify(evidence), (_key, value: unknown) =>
    typeof value === 'string' ? normalizeLine(value) : value,
  ) as FieldEvidenceMap;
}

/** Merges an extraction result into the document and ends its pending status. */
export async function saveExtraction(
  write: DocumentWrite,
  document: DocumentRow,
  result: ExtractionResult,
  images: PageImages | undefined,
): Promise<void> {
  if (result.outcome === 'failed') {
    await saveDocument(write, document, applyExtractionResult(document, result));
    return;
  }
  const {context, transaction} = write;
  const corrected = await applyCorrections(write, document.id, result);
  const details = {
    evidence: sanitizeEvidence(corrected.evidence),
    hasUnreadLineItems: result.hasUnreadLineItems,
    headerKey: result.headerKey && normalizeLine(result.headerKey),
  };
  await transaction
    .insert(documentExtractions)
    .values({documentId: document.id, ...details})
    .onConflictDoUpdate({target: documentExtractions.documentId, set: details});

  const merged = applyExtractionResult(document, corrected);
  await saveDocument(write, document, {
    ...merged,
    ...createSearchKeys(merged, result.text),
    ...images,
    isInvoice: merged.isInvoice || document.isMarkedInvoice,
  });
  const replacedPageSetId = document.thumbnailKey?.split('/')[1];
  if (replacedPageSetId) {
    const subdirectory = {kind: 'pages', id: replacedPageSetId} as const;
    await scheduleMediaCleanup(context, transaction, {document, subdirectory});
  }
}
