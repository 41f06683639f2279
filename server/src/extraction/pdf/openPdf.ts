import {MAX_FILE_SIZE_BYTES} from '../../domain/limits.ts';
import {ExtractionError} from '../ExtractionError.ts';
import type {Size} from '../image/raster.ts';
import {EXTRACTION_LIMITS} from '../limits.ts';
import {allocateMemory, readOutputs, type Pdfium} from './pdfium.ts';

const FPDF_ERR_PASSWORD = 4;
const FPDF_ERR_SECURITY = 5;
const FPDF_ANNOT_WIDGET = 20;
const FLAT_NORMALDISPLAY = 0;
const FLATTEN_SUCCESS = 1;

/** An open page. Its size is in points, after the page's own rotation. */
export interface PdfPage extends Size {
  api: Pdfium;
  handle: number;
  pageNumber: number;
}

export interface PdfDocument {
  pageCount: number;
  /** Each page is closed when the iteration moves on. */
  iteratePages(): Generator<PdfPage>;
  iterateAttachments(): Generator<Buffer>;
  close(): void;
}

function loadPage(api: Pdfium, document: number, pageIndex: number): number {
  const page = api.FPDF_LoadPage(document, pageIndex);
  if (page === 0) {
    throw new ExtractionError('damaged', `Page ${pageIndex + 1} of the PDF cannot be read.`);
  }
  return page;
}

/** Programs that fill in forms often leave drawing the values to the viewer. */
function generateFieldAppearances(api: Pdfium, page: number): void {
  const annotationCount = api.FPDFPage_GetAnnotCount(page);
  for (let index = 0; index < annotationCount; index++) {
    const annotation = api.FPDFPage_GetAnnot(page, index);
    if (
      api.FPDFAnnot_GetSubtype(annotation) === FPDF_ANNOT_WIDGET &&
      !api.FPDFAnnot_HasKey(annotation, 'AP')
    ) {
      api.EPDFAnnot_GenerateFormFieldAP(annotation);
    }
    api.FPDFPage_CloseAnnot(annotation);
  }
}

/** Flattening moves the values of form fields into the page content, where they count as text. */
function loadFlattenedPage(api: Pdfium, document: number, pageIndex: number): number {
  const page = loadPage(api, document, pageIndex);
  generateFieldAppearances(api, page);
  if (api.FPDFPage_Flatten(page, FLAT_NORMALDISPLAY) !== FLATTEN_SUCCESS) {
    return page;
  }
  api.FPDF_ClosePage(page);
  return loadPage(api, document, pageIndex);
}

/** Returns null for an attachment that is empty or too large to be an e-invoice. */
function readAttachment(api: Pdfium, attachment: number): Buffer | null {
  const copyFile = (pointer: number, capacity: number): number =>
    readOutputs<[number]>(api, 'i32', 1, lengthPointer =>
      api.FPDFAttachment_GetFile(attachment, pointer, capacity, lengthPointer),
    )[0];
  const byteCount = copyFile(0, 0);
  if (byteCount <= 0 || byteCount > MAX_FILE_SIZE_BYTES) {
    return null;
  }
  return allocateMemory(api, byteCount, pointer => {
    copyFile(pointer, byteCount);
    return Buffer.from(api.pdfium.HEAPU8.subarray(pointer, pointer + byteCount));
  });
}

function createLoadError(errorCode: number): ExtractionError {
  return errorCode === FPDF_ERR_PASSWORD || errorCode === FPDF_ERR_SECURITY
    ? new ExtractionError('password_protected', 'The PDF requires a password.')
    : new ExtractionError('damaged', `The PDF cannot be read (PDFium error ${errorCode}).`);
}

function createPageCountError(pageCount: number): ExtractionError {
  const message = `The PDF has ${pageCount} pages; 1 to ${EXTRACTION_LIMITS.pdfPageCount} are supported.`;
  return new ExtractionError(pageCount < 1 ? 'damaged' : 'too_many_pages', message);
}

/** Opens a PDF, which the caller must close. A PDF that only restricts editing needs no password. */
export function openPdf(api: Pdfium, content: Uint8Array): PdfDocument {
  const contentPointer = api.pdfium.wasmExports.malloc(content.length);
  api.pdfium.HEAPU8.set(content, contentPointer);
  const document = api.FPDF_LoadMemDocument(contentPointer, content.length, '');
  const pageCount = api.FPDF_GetPageCount(document);

  function closeDocument(): void {
    api.FPDF_CloseDocument(document);
    api.pdfium.wasmExports.free(contentPointer);
  }

  function* iteratePages(): Generator<PdfPage> {
    for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
      const handle = loadFlattenedPage(api, document, pageIndex);
      try {
        const [width, height] = [api.FPDF_GetPageWidthF(handle), api.FPDF_GetPageHeightF(handle)];
        yield {api, handle, width, height, pageNumber: pageIndex + 1};
      } finally {
        api.FPDF_ClosePage(handle);
      }
    }
  }

  function* iterateAttachments(): Generator<Buffer> {
    const attachmentCount = api.FPDFDoc_GetAttachmentCount(document);
    for (let index = 0; index < attachmentCount; index++) {
      const attachment = readAttachment(api, api.FPDFDoc_GetAttachment(document, index));
      if (attachment) {
        yield attachment;
      }
    }
  }

  if (pageCount < 1 || pageCount > EXTRACTION_LIMITS.pdfPageCount) {
    const error =
      document === 0 ? createLoadError(api.FPDF_GetLastError()) : createPageCountError(pageCount);
    closeDocument();
    throw error;
  }
  return {pageCount, iteratePages, iterateAttachments, close: closeDocument};
}
