import {
  EXTRACTED_FIELD_NAMES,
  type ExtractedFields,
  type FieldEvidenceMap,
} from '../../domain/documentFields.ts';
import {MAX_LINE_ITEM_COUNT} from '../../domain/limits.ts';
import {openRaster} from '../image/raster.ts';
import {getThumbnailPath, writeGreyscalePageImage} from '../image/writePageImage.ts';
import {THUMBNAIL_SIZE, writeThumbnail} from '../image/writeThumbnail.ts';
import {layOutExcerpt, layOutInvoice} from '../layout/layOutInvoice.ts';
import {
  getFieldRegions,
  renderLayout,
  type FieldRegions,
  type PageLayout,
} from '../layout/pageLayout.ts';
import {EXTRACTION_LIMITS} from '../limits.ts';
import type {PageImage, ParsedDocument} from '../types.ts';
import type {EInvoice} from '../xml/eInvoice.ts';
import {parseXml, type XmlElement} from '../xml/parseXml.ts';
import {readEInvoices} from '../xml/readEInvoices.ts';
import type {DocumentContent, ExtractionContext} from './processPage.ts';

const PIXELS_PER_POINT = 1.6;
const BATCH_CONFIDENCE = 0.5;

export function describeEInvoice(
  {fields, lineItems, isCreditNote}: EInvoice,
  regions: FieldRegions,
  confidence = 1,
): ParsedDocument {
  const evidence: FieldEvidenceMap = {};
  for (const fieldName of EXTRACTED_FIELD_NAMES.filter(name => fields[name] !== null)) {
    evidence[fieldName] = {confidence, region: regions[fieldName] ?? null, alternatives: []};
  }
  const hasUnreadLineItems = lineItems.length > MAX_LINE_ITEM_COUNT;
  return {
    isInvoice: true,
    hasSaleEvidence: true,
    isCreditNote,
    fields,
    evidence,
    lineItems: hasUnreadLineItems ? [] : lineItems,
    hasUnreadLineItems,
    headerKey: null,
  };
}

function describeOtherXml(): ParsedDocument {
  return {
    isInvoice: false,
    hasSaleEvidence: false,
    isCreditNote: false,
    fields: Object.fromEntries(EXTRACTED_FIELD_NAMES.map(name => [name, null])) as ExtractedFields,
    evidence: {},
    lineItems: [],
    hasUnreadLineItems: false,
    headerKey: null,
  };
}

function listValues({name, text, children}: XmlElement): string[] {
  return [...(text ? [`${name}: ${text}`] : []), ...children.flatMap(listValues)];
}

function layOutDocument(root: XmlElement, invoices: EInvoice[]): PageLayout[] {
  const layouts = invoices.length === 0 ? layOutExcerpt(root.name, listValues(root)) : [];
  for (const invoice of invoices) {
    if (layouts.length < EXTRACTION_LIMITS.pdfPageCount) {
      layouts.push(...layOutInvoice(invoice));
    }
  }
  return layouts.slice(0, EXTRACTION_LIMITS.pdfPageCount);
}

async function writePages(outputDirectory: string, layouts: PageLayout[]): Promise<PageImage[]> {
  const pages: PageImage[] = [];
  for (const layout of layouts) {
    const raster = renderLayout(layout, PIXELS_PER_POINT);
    pages.push(await writeGreyscalePageImage(outputDirectory, pages.length + 1, raster));
  }
  return pages;
}

/** Drawing the page again at this size is faster than shrinking it. */
function renderThumbnail(outputDirectory: string, layout: PageLayout): Promise<void> {
  const raster = renderLayout(layout, THUMBNAIL_SIZE.width / layout.width);
  return writeThumbnail(
    openRaster(raster).extractChannel('green'),
    getThumbnailPath(outputDirectory),
  );
}

export async function extractFromXml(
  {request}: ExtractionContext,
  content: Buffer,
): Promise<DocumentContent> {
  const root = parseXml(content);
  const invoices = readEInvoices(root);
  const layouts = layOutDocument(root, invoices);
  const [pages] = await Promise.all([
    writePages(request.outputDirectory, layouts),
    renderThumbnail(request.outputDirectory, layouts[0]!),
  ]);
  const text = layouts.flatMap(layout => layout.texts.map(line => line.text)).join('\n');
  const [invoice] = invoices;
  if (!invoice) {
    return {...describeOtherXml(), method: 'xml', text, pages};
  }
  // The pages of a batch show every invoice but the fields only the first, so the result must be
  // reviewed. Values with the method `xml` would never be flagged.
  const isBatch = invoices.length > 1;
  const document = describeEInvoice(
    invoice,
    getFieldRegions(layouts),
    isBatch ? BATCH_CONFIDENCE : 1,
  );
  return {...document, method: isBatch ? 'text_layer' : 'xml', text, pages};
}
