import {Readable} from 'node:stream';
import {buffer} from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import type {ServerContext} from '../../context.ts';
import {getMediaKey} from '../../documents/documentMedia.ts';
import type {DocumentRow} from '../../documents/tables.ts';
import {FILE_TYPES, type FileType} from '../../domain/fileType.ts';
import {writeOriginalsArchive} from '../../exports/originalsExport.ts';
import {DestinationError} from '../destinationErrors.ts';
import {collectOutput} from './collectOutput.ts';

const A4_WIDTH_POINTS = 595;
/** The longest page side that PDF readers accept. */
const MAX_PAGE_LENGTH_POINTS = 14_400;

export interface DocumentFile extends Pick<FileType, 'mime' | 'extension'> {
  content: Buffer;
}

async function readMedia(
  {mediaStorage}: ServerContext,
  document: DocumentRow,
  key: string,
): Promise<Buffer> {
  const file = await mediaStorage.openFile(getMediaKey(document, key));
  if (!file) {
    throw new Error(`File ${key} of document ${document.id} is missing`);
  }
  return buffer(file.stream);
}

/** The same page images give the same bytes, by which a retry recognises its own file. */
async function renderPages(context: ServerContext, document: DocumentRow): Promise<DocumentFile> {
  if (document.pages.length === 0) {
    throw new DestinationError('pages_missing', `document ${document.id} has no page images`);
  }
  const pdf = new PDFDocument({autoFirstPage: false, info: {CreationDate: document.createdAt}});
  for (const page of document.pages) {
    const scale = Math.min(A4_WIDTH_POINTS / page.width, MAX_PAGE_LENGTH_POINTS / page.height);
    const [width, height] = [page.width * scale, page.height * scale];
    const image = await readMedia(context, document, page.key);
    pdf.addPage({size: [width, height], margin: 0}).image(image, 0, 0, {width, height});
  }
  pdf.end();
  return {...FILE_TYPES.pdf, content: await buffer(pdf)};
}

async function archiveOriginals(
  {mediaStorage}: ServerContext,
  document: DocumentRow,
): Promise<DocumentFile> {
  const content = await collectOutput(output =>
    writeOriginalsArchive(mediaStorage, Readable.from([[document]]), output),
  );
  return {mime: 'application/zip', extension: 'zip', content};
}

/**
 * Returns an original PDF or e-invoice XML unchanged, and photos as one PDF. Photos that could not
 * be processed have no page images: one is returned unchanged, and several as a ZIP archive.
 */
export async function readDocumentFile(
  context: ServerContext,
  document: DocumentRow,
): Promise<DocumentFile> {
  if (document.fileKind === 'image' && document.pages.length > 0) {
    return renderPages(context, document);
  }
  const [original] = document.originals;
  return original && document.originals.length === 1
    ? {...original, content: await readMedia(context, document, original.key)}
    : archiveOriginals(context, document);
}

export function readDocumentPdf(
  context: ServerContext,
  document: DocumentRow,
): Promise<DocumentFile> {
  return (document.fileKind === 'pdf' ? readDocumentFile : renderPages)(context, document);
}
