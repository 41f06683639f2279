import {readFile} from 'node:fs/promises';
import {detectFileType, FILE_TYPES} from '../../domain/fileType.ts';
import {MAX_PAGE_COUNT} from '../../domain/limits.ts';
import {removeInvalidCharacters} from '../../domain/text.ts';
import {ExtractionError} from '../ExtractionError.ts';
import {decodeImage} from '../image/decodeImage.ts';
import {getThumbnailPath} from '../image/writePageImage.ts';
import type {ExtractionResult} from '../types.ts';
import {extractFromPdf} from './extractFromPdf.ts';
import {extractFromXml} from './extractFromXml.ts';
import {
  parsePages,
  processPageWithOcr,
  type DocumentContent,
  type ExtractionContext,
  type ProcessedPage,
} from './processPage.ts';

async function extractFromFiles(context: ExtractionContext): Promise<DocumentContent> {
  const {filePaths} = context.request;
  if (filePaths.length > MAX_PAGE_COUNT) {
    throw new ExtractionError(
      'too_many_pages',
      `filePaths has ${filePaths.length} entries; the limit is ${MAX_PAGE_COUNT}.`,
    );
  }
  const pages: ProcessedPage[] = [];
  for (const filePath of filePaths) {
    const content = await readFile(filePath);
    const fileType = detectFileType(content);
    if (fileType?.kind === 'image') {
      const raster = await decodeImage(content, fileType === FILE_TYPES.heic);
      pages.push(await processPageWithOcr(context, raster, pages.length + 1));
    } else if (fileType && filePaths.length === 1) {
      return (fileType.kind === 'pdf' ? extractFromPdf : extractFromXml)(context, content);
    } else {
      throw new ExtractionError(
        'damaged',
        'Expected one PDF, one XML file, or JPEG, PNG and HEIC images.',
      );
    }
  }
  return parsePages(context, pages);
}

/** Extracts one document in this process. Blocks the event loop for long periods. */
export async function runPipeline(context: ExtractionContext): Promise<ExtractionResult> {
  try {
    const content = await extractFromFiles(context);
    return {
      ...content,
      outcome: 'extracted',
      text: removeInvalidCharacters(content.text),
      thumbnailPath: getThumbnailPath(context.request.outputDirectory),
    };
  } catch (error) {
    if (error instanceof ExtractionError) {
      return {outcome: 'failed', cause: error.failureCause, message: error.message};
    }
    throw error;
  }
}
