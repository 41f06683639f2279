import {assertPixelCount} from '../image/assertPixelCount.ts';
import {EXTRACTION_LIMITS} from '../limits.ts';
import type {PdfPage} from './openPdf.ts';
import {readOutputs, type Pair, type Pdfium, type Quadruple} from './pdfium.ts';

const FPDF_PAGEOBJ_TEXT = 1;
const FPDF_PAGEOBJ_PATH = 2;
const FPDF_PAGEOBJ_IMAGE = 3;
const FPDF_PAGEOBJ_FORM = 5;

export interface PageContent {
  /** The share of the page that images cover. */
  imageCoverage: number;
  /** The share of the page that is covered by images drawn on top of all text. */
  topImageCoverage: number;
  pathCount: number;
}

interface PageObject {
  handle: number;
  type: number;
  /** The factor by which the enclosing form objects scale areas. */
  areaScale: number;
}

function* iterateLeafObjects(
  api: Pdfium,
  handle: number,
  areaScale: number,
): Generator<PageObject> {
  const type = api.FPDFPageObj_GetType(handle);
  if (type !== FPDF_PAGEOBJ_FORM) {
    yield {handle, type, areaScale};
    return;
  }
  const formScale = areaScale * getMatrixArea(api, handle);
  for (let index = 0; index < api.FPDFFormObj_CountObjects(handle); index++) {
    yield* iterateLeafObjects(api, api.FPDFFormObj_GetObject(handle, index), formScale);
  }
}

/** Returns the area of the unit square under the object's matrix, which is an image's area. */
function getMatrixArea(api: Pdfium, handle: number): number {
  const [a, b, c, d] = readOutputs<[...Quadruple, ...Pair]>(api, 'float', 6, pointer =>
    api.FPDFPageObj_GetMatrix(handle, pointer),
  );
  return Math.abs(a * d - b * c);
}

/** Summarises what a page draws, and refuses an image beyond the pixel limit before it is decoded. */
export function inspectPage(page: PdfPage): PageContent {
  const {api} = page;
  const content = {imageCoverage: 0, topImageCoverage: 0, pathCount: 0};
  const objectCount = api.FPDFPage_CountObjects(page.handle);
  for (let index = 0; index < objectCount; index++) {
    const objects = iterateLeafObjects(api, api.FPDFPage_GetObject(page.handle, index), 1);
    for (const {handle, type, areaScale} of objects) {
      if (type === FPDF_PAGEOBJ_TEXT) {
        content.topImageCoverage = 0;
      } else if (type === FPDF_PAGEOBJ_PATH) {
        content.pathCount++;
      } else if (type === FPDF_PAGEOBJ_IMAGE) {
        const [width, height] = readOutputs<Pair>(api, 'i32', 2, (...pointers) =>
          api.FPDFImageObj_GetImagePixelSize(handle, ...pointers),
        );
        assertPixelCount({width, height}, EXTRACTION_LIMITS.imagePixelCount);
        const coverage = (areaScale * getMatrixArea(api, handle)) / (page.width * page.height);
        content.imageCoverage += coverage;
        content.topImageCoverage += coverage;
      }
    }
  }
  return content;
}
