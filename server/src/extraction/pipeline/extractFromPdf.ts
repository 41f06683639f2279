import {EXTRACTED_FIELD_NAMES} from '../../domain/documentFields.ts';
import {detectFileType} from '../../domain/fileType.ts';
import {CONFIDENCE_THRESHOLD} from '../../domain/flags.ts';
import {ExtractionError} from '../ExtractionError.ts';
import type {FieldRegions} from '../layout/pageLayout.ts';
import {EXTRACTION_LIMITS} from '../limits.ts';
import {inspectPage} from '../pdf/inspectPage.ts';
import {needsOcr} from '../pdf/needsOcr.ts';
import {openPdf, type PdfDocument} from '../pdf/openPdf.ts';
import {readTextLayer} from '../pdf/readTextLayer.ts';
import {renderPdfPage} from '../pdf/renderPdfPage.ts';
import type {EInvoice} from '../xml/eInvoice.ts';
import {parseXml} from '../xml/parseXml.ts';
import {readEInvoices} from '../xml/readEInvoices.ts';
import {addPicturedSeller, isVendorDoubtful} from './addPicturedSeller.ts';
import {describeEInvoice} from './extractFromXml.ts';
import {
  parsePages,
  processPage,
  processPageWithOcr,
  type DocumentContent,
  type ExtractionContext,
  type ProcessedPage,
} from './processPage.ts';

/** In pixels: 150 and 200 dpi on A4. */
const DISPLAY_SHORT_SIDE = 1240;
const OCR_SHORT_SIDE = 1650;
/** Fields that the smaller Factur-X profiles print but leave out of the XML. */
const OMITTABLE_FIELD_NAMES = ['dueDate', 'paymentReference'] as const;

/** Returns null when no attachment is a usable e-invoice, in which case the pages are read. */
function findEmbeddedInvoice(pdf: PdfDocument): EInvoice | null {
  for (const attachment of pdf.iterateAttachments()) {
    try {
      const invoices =
        detectFileType(attachment)?.kind === 'xml' ? readEInvoices(parseXml(attachment)) : [];
      if (invoices.length === 1 && invoices[0]?.fields.grossTotal) {
        return invoices[0];
      }
    } catch (error) {
      if (!(error instanceof ExtractionError)) {
        throw error;
      }
    }
  }
  return null;
}

/** Takes the values from the embedded invoice, and their regions from the pages that show them. */
function mergeEmbeddedInvoice(invoice: EInvoice, printed: DocumentContent): DocumentContent {
  const fields = {...invoice.fields};
  for (const fieldName of OMITTABLE_FIELD_NAMES) {
    if ((printed.evidence[fieldName]?.confidence ?? 0) >= CONFIDENCE_THRESHOLD) {
      fields[fieldName] ??= printed.fields[fieldName];
    }
  }
  const regions: FieldRegions = {};
  for (const fieldName of EXTRACTED_FIELD_NAMES) {
    if (printed.fields[fieldName] === fields[fieldName]) {
      regions[fieldName] = printed.evidence[fieldName]?.region ?? undefined;
    }
  }
  return {...printed, ...describeEInvoice({...invoice, fields}, regions), method: 'xml'};
}

function assertOcrPageCount(pdf: PdfDocument): void {
  const limit = EXTRACTION_LIMITS.ocrPageCount;
  let ocrPageCount = 0;
  for (const page of pdf.pageCount > limit ? pdf.iteratePages() : []) {
    ocrPageCount += Number(needsOcr(readTextLayer(page), inspectPage(page)));
    if (ocrPageCount > limit) {
      throw new ExtractionError('too_many_pages', `The PDF has more than ${limit} scanned pages.`);
    }
  }
}

/** Runs OCR on a first page whose text layer names no certain seller and which has a picture. */
async function completeSeller(
  context: ExtractionContext,
  pdf: PdfDocument,
  printed: DocumentContent,
  pages: ProcessedPage[],
): Promise<DocumentContent> {
  const [firstTextPage, ...otherPages] = pages.map(({textPage}) => textPage);
  if (firstTextPage?.source === 'text_layer' && isVendorDoubtful(printed)) {
    // The loop ends at the first page, which stays open only inside it.
    for (const page of pdf.iteratePages()) {
      if (inspectPage(page).imageCoverage === 0 && printed.fields.vendorName !== null) {
        return printed;
      }
      const raster = renderPdfPage(page, OCR_SHORT_SIDE, readTextLayer(page).rotation);
      return addPicturedSeller(context, printed, raster, otherPages);
    }
  }
  return printed;
}

export async function extractFromPdf(
  context: ExtractionContext,
  content: Buffer,
): Promise<DocumentContent> {
  const pdf = openPdf(await context.engines.getPdfium(), content);
  try {
    const invoice = context.request.ignoreEmbeddedXml ? null : findEmbeddedInvoice(pdf);
    if (!invoice) {
      assertOcrPageCount(pdf);
    }
    const pages: ProcessedPage[] = [];
    for (const page of pdf.iteratePages()) {
      const pageContent = inspectPage(page);
      const textLayer = readTextLayer(page);
      if (!invoice && needsOcr(textLayer, pageContent)) {
        pages.push(
          await processPageWithOcr(
            context,
            renderPdfPage(page, OCR_SHORT_SIDE, 0),
            page.pageNumber,
          ),
        );
      } else {
        const raster = renderPdfPage(page, DISPLAY_SHORT_SIDE, textLayer.rotation);
        pages.push(await processPage(context, raster, textLayer.textPage, 0));
      }
    }
    const printed = parsePages(context, pages);
    return invoice
      ? mergeEmbeddedInvoice(invoice, printed)
      : await completeSeller(context, pdf, printed, pages);
  } finally {
    pdf.close();
  }
}
