import {writeFile} from 'node:fs/promises';
import path from 'node:path';
import {EXTRACTED_FIELD_NAMES, type FieldEvidenceMap} from '../../src/domain/documentFields.ts';
import {createQueuedState} from '../../src/domain/documentState.ts';
import {decodeImage} from '../../src/extraction/image/decodeImage.ts';
import {getThumbnailPath, writePageImage} from '../../src/extraction/image/writePageImage.ts';
import type {FieldRegions} from '../../src/extraction/layout/pageLayout.ts';
import type {ExtractionResult} from '../../src/extraction/types.ts';
import {
  generateInvoiceImages,
  generateLandscapePhoto,
  generatePdfInvoice,
  generateReceiptImage,
  generateUblInvoice,
  type GeneratedImage,
  type InvoiceFixture,
} from '../fixtures/index.ts';
import {getVendor, type SampleDocument} from './sampleDocuments.ts';

const EXTRACTION_METHODS = {receipt: 'ocr', pdf: 'text_layer', xml: 'xml'} as const;

interface RenderedSample {
  fileName: string;
  content: Buffer;
  pages: GeneratedImage[];
  regions: FieldRegions;
}

export interface GeneratedSample {
  file: {fileName: string; filePath: string};
  /** Undefined for the sample that the worker reads. */
  extraction: ExtractionResult | undefined;
}

async function renderSample(
  sample: SampleDocument,
  fixture: InvoiceFixture,
): Promise<RenderedSample> {
  const {format} = getVendor(sample);
  if (sample.variant === 'landscape') {
    const photo = await generateLandscapePhoto();
    return {fileName: 'IMG_2041.jpg', content: photo.content, pages: [photo], regions: {}};
  }
  if (format === 'receipt') {
    const photo = await generateReceiptImage(fixture);
    return {fileName: 'Scan.jpg', content: photo.content, pages: [photo], regions: photo.regions};
  }
  const userPassword = sample.variant === 'password_protected' ? 'guest' : undefined;
  return {
    fileName: `Invoice ${fixture.invoiceNumber}.${format}`,
    content:
      format === 'xml'
        ? generateUblInvoice(fixture)
        : await generatePdfInvoice(fixture, {userPassword}),
    ...(await generateInvoiceImages(fixture)),
  };
}

function createEvidence(sample: SampleDocument, regions: FieldRegions): FieldEvidenceMap {
  const evidence: FieldEvidenceMap = {};
  for (const fieldName of EXTRACTED_FIELD_NAMES) {
    const alternatives = sample.doubts?.[fieldName];
    evidence[fieldName] = {
      confidence: alternatives ? 0.6 : 0.97,
      region: regions[fieldName] ?? null,
      alternatives: alternatives ?? [],
    };
  }
  return evidence;
}

/** Writes the sample's file and page images, and states their values instead of reading them. */
export async function generateSample(
  sample: SampleDocument,
  fixture: InvoiceFixture,
  outputDirectory: string,
): Promise<GeneratedSample> {
  const {fileName, content, pages, regions} = await renderSample(sample, fixture);
  const file = {fileName, filePath: path.join(outputDirectory, 'original')};
  await writeFile(file.filePath, content);
  if (sample.variant === 'unprocessed') {
    return {file, extraction: undefined};
  }
  if (sample.variant === 'password_protected') {
    const message = 'The PDF requires a password';
    return {file, extraction: {outcome: 'failed', cause: 'password_protected', message}};
  }
  const isInvoice = sample.variant !== 'landscape';
  const values = isInvoice ? fixture : createQueuedState();
  const descriptions = fixture.lineItems.map(lineItem => lineItem.description);
  const pageImages = pages.map(async (page, pageIndex) =>
    writePageImage(outputDirectory, pageIndex + 1, await decodeImage(page.content, false)),
  );
  return {
    file,
    extraction: {
      outcome: 'extracted',
      method: EXTRACTION_METHODS[getVendor(sample).format],
      isInvoice,
      hasSaleEvidence: isInvoice,
      isCreditNote: sample.variant === 'credit_note',
      fields: values,
      lineItems: values.lineItems,
      evidence: createEvidence(sample, regions),
      hasUnreadLineItems: false,
      headerKey: null,
      text: isInvoice ? [...fixture.vendorAddressLines, ...descriptions].join('\n') : '',
      pages: await Promise.all(pageImages),
      thumbnailPath: getThumbnailPath(outputDirectory),
    },
  };
}
