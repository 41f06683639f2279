import {convertToGreyscale, type Raster, type Rotation} from '../image/raster.ts';
import {writePageImage} from '../image/writePageImage.ts';
import {parseDocument} from '../parser/parseDocument.ts';
import {applyPaymentCodes} from '../qr/applyPaymentCodes.ts';
import type {PaymentCode} from '../qr/createPaymentCodeReader.ts';
import {getPlainText} from '../text/buildTextPage.ts';
import type {ExtractionRequest, ExtractionSuccess, PageImage, TextPage} from '../types.ts';
import type {Engines} from './engines.ts';

export interface ExtractionContext {
  engines: Engines;
  request: ExtractionRequest;
}

export type DocumentContent = Omit<ExtractionSuccess, 'outcome' | 'thumbnailPath'>;

/** What remains of a page once its pixels are released. */
export interface ProcessedPage {
  textPage: TextPage;
  image: PageImage;
  paymentCodes: PaymentCode[];
}

/** Stores the page, turned by `rotation` to match `textPage`, and reads its payment codes. */
export async function processPage(
  {engines, request}: ExtractionContext,
  raster: Raster,
  textPage: TextPage,
  rotation: Rotation,
): Promise<ProcessedPage> {
  const readPaymentCodes = await engines.getPaymentCodeReader();
  const [image, paymentCodes] = await Promise.all([
    writePageImage(request.outputDirectory, textPage.pageNumber, raster, rotation),
    readPaymentCodes(raster, textPage.pageNumber, rotation),
  ]);
  return {textPage, image, paymentCodes};
}

export async function processPageWithOcr(
  context: ExtractionContext,
  raster: Raster,
  pageNumber: number,
): Promise<ProcessedPage> {
  const ocrEngine = await context.engines.getOcrEngine();
  const {textPage, rotation} = await ocrEngine.recognizePage(
    await convertToGreyscale(raster),
    pageNumber,
  );
  return processPage(context, raster, textPage, rotation);
}

export function parsePages({request}: ExtractionContext, pages: ProcessedPage[]): DocumentContent {
  const textPages = pages.map(({textPage}) => textPage);
  const text = getPlainText(textPages);
  const document = parseDocument(textPages, {
    baseCurrency: request.baseCurrency,
    today: request.today,
  });
  return {
    ...applyPaymentCodes(
      document,
      pages.flatMap(({paymentCodes}) => paymentCodes),
      text,
    ),
    method: textPages.some(({source}) => source === 'ocr') ? 'ocr' : 'text_layer',
    text,
    pages: pages.map(({image}) => image),
  };
}
