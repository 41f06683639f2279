import {getMaxPageScale} from '../image/decodeImage.ts';
import type {Raster, Rotation} from '../image/raster.ts';
import {rotateSize} from '../image/raster.ts';
import type {PdfPage} from './openPdf.ts';

const FPDF_ANNOT = 0x01;
/** Produces RGBA instead of BGRA. */
const FPDF_REVERSE_BYTE_ORDER = 0x10;
const OPAQUE_WHITE = 0xffffffff;

/** Renders a page with `shortSide` pixels on its short side, or at most at page resolution. */
export function renderPdfPage(page: PdfPage, shortSide: number, rotation: Rotation): Raster {
  const {api} = page;
  const size = rotateSize(page, rotation);
  const scale = Math.min(shortSide / Math.min(size.width, size.height), getMaxPageScale(size));
  const width = Math.max(1, Math.round(size.width * scale));
  const height = Math.max(1, Math.round(size.height * scale));
  const bitmap = api.FPDFBitmap_Create(width, height, 1);
  try {
    api.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, OPAQUE_WHITE);
    const flags = FPDF_ANNOT | FPDF_REVERSE_BYTE_ORDER;
    api.FPDF_RenderPageBitmap(bitmap, page.handle, 0, 0, width, height, rotation / 90, flags);
    const pointer = api.FPDFBitmap_GetBuffer(bitmap);
    const data = api.pdfium.HEAPU8.slice(pointer, pointer + 4 * width * height);
    return {data, width, height, channels: 4};
  } finally {
    api.FPDFBitmap_Destroy(bitmap);
  }
}
