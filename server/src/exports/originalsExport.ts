import type {Writable} from 'node:stream';
import {getMediaKey} from '../documents/documentMedia.ts';
import {getSortDate} from '../domain/documentQuery.ts';
import {normalizeLine} from '../domain/text.ts';
import type {MediaStorage} from '../media/mediaStorage.ts';
import type {ExportRow} from './exportedDocuments.ts';
import {writeZipArchive, type ZipEntry} from './zipArchive.ts';

/** Keeps a name under the 255 bytes that file systems allow. */
const MAX_NAME_PART_LENGTH = 32;

/** Keeps only characters that are safe in a file name on every common system. */
function sanitizeNamePart(text: string | null | undefined): string {
  const safeText = (text ?? '').replace(/[^\p{Letter}\p{Mark}\p{Number}&'+,-]+/gu, ' ');
  return normalizeLine(safeText.trim().slice(0, MAX_NAME_PART_LENGTH));
}

/** Returns a name such as `2024-03-04 Corner Café A-17 12.50 EUR`. It starts with a date. */
export function getReadableName(document: ExportRow): string {
  const uploadedName = document.originals[0]?.fileName.replace(/\.\w+$/, '');
  const parts = [
    getSortDate({...document, createdAt: document.createdAt.toISOString()}),
    sanitizeNamePart(document.vendorName ?? uploadedName),
    sanitizeNamePart(document.invoiceNumber),
    document.grossTotal,
    document.grossTotal && document.currency,
  ];
  return parts.filter(Boolean).join(' ');
}

async function* openOriginals(
  mediaStorage: MediaStorage,
  batches: AsyncIterable<ExportRow[]>,
): AsyncGenerator<ZipEntry> {
  const useCounts = new Map<string, number>();
  for await (const batch of batches) {
    for (const document of batch) {
      const readableName = getReadableName(document);
      const useCount = (useCounts.get(readableName.toLowerCase()) ?? 0) + 1;
      useCounts.set(readableName.toLowerCase(), useCount);
      const baseName = useCount === 1 ? readableName : `${readableName} (${useCount})`;

      for (const [fileIndex, original] of document.originals.entries()) {
        const pageSuffix = document.originals.length > 1 ? ` (page ${fileIndex + 1})` : '';
        const file = await mediaStorage.openFile(getMediaKey(document, original.key));
        if (!file) {
          throw new Error(`Original ${original.key} of document ${document.id} is missing`);
        }
        yield {name: `${baseName}${pageSuffix}.${original.extension}`, content: file.stream};
      }
    }
  }
}

export function writeOriginalsArchive(
  mediaStorage: MediaStorage,
  batches: AsyncIterable<ExportRow[]>,
  output: Writable,
): Promise<void> {
  // PDFs and images are already compressed.
  return writeZipArchive(openOriginals(mediaStorage, batches), output, {level: 0});
}
