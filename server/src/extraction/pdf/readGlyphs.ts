import type {PdfPage} from './openPdf.ts';
import {readOutputs, type Pair, type Quadruple} from './pdfium.ts';

const FPDF_TEXTRENDERMODE_INVISIBLE = 3;
/** PDFium reports a hyphen at the end of a line with this code. */
const LINE_END_HYPHEN = 0x02;
const MAX_CODE_POINT = 0x10ffff;
/** `FPDF_PageToDevice` returns integers, so the transform is sampled at this magnification. */
const SAMPLING_SCALE = 1000;
/** A glyph's box is at most this many font sizes high, except in Type 3 fonts with own units. */
const MAX_BOX_HEIGHT_RATIO = 2;

/** One character, in points from the top left corner of the displayed page. */
export interface Glyph {
  character: string;
  /** The start of the baseline. */
  x: number;
  y: number;
  angle: number;
  advance: number;
  fontSize: number;
  isInvisible: boolean;
}

/** Returns a function that maps PDF user space to the displayed page, with crop box and rotation. */
function createPageTransform({
  api,
  handle,
  width,
  height,
}: PdfPage): (x: number, y: number) => Pair {
  const [deviceWidth, deviceHeight] = [
    Math.round(width * SAMPLING_SCALE),
    Math.round(height * SAMPLING_SCALE),
  ];
  const samplePoint = (x: number, y: number): Pair =>
    readOutputs<Pair>(api, 'i32', 2, (...pointers) =>
      api.FPDF_PageToDevice(handle, 0, 0, deviceWidth, deviceHeight, 0, x, y, ...pointers),
    );
  const [originX, originY] = samplePoint(0, 0);
  const getAxis = ([x, y]: Pair): Pair => [
    Math.round((x - originX) / SAMPLING_SCALE),
    Math.round((y - originY) / SAMPLING_SCALE),
  ];
  const [xAxis, yAxis] = [getAxis(samplePoint(1, 0)), getAxis(samplePoint(0, 1))];
  return (x, y) => [
    originX / SAMPLING_SCALE + x * xAxis[0] + y * yAxis[0],
    originY / SAMPLING_SCALE + x * xAxis[1] + y * yAxis[1],
  ];
}

/** Returns the page's characters in content order, with the spaces that PDFium infers. */
export function readGlyphs(page: PdfPage): Glyph[] {
  const {api} = page;
  const transformPoint = createPageTransform(page);
  const textPage = api.FPDFText_LoadPage(page.handle);

  function readGlyph(index: number): Glyph {
    const codePoint = Math.min(api.FPDFText_GetUnicode(textPage, index) >>> 0, MAX_CODE_POINT);
    const origin = readOutputs<Pair>(api, 'double', 2, (...pointers) =>
      api.FPDFText_GetCharOrigin(textPage, index, ...pointers),
    );
    const [left, top, right, bottom] = readOutputs<Quadruple>(api, 'float', 4, pointer =>
      api.FPDFText_GetLooseCharBox(textPage, index, pointer),
    );
    const [a, b, c, d] = readOutputs<[...Quadruple, ...Pair]>(api, 'float', 6, pointer =>
      api.FPDFText_GetMatrix(textPage, index, pointer),
    );
    const nominalSize = api.FPDFText_GetFontSize(textPage, index);
    const [x, y] = transformPoint(...origin);
    const [nextX, nextY] = transformPoint(origin[0] + a * nominalSize, origin[1] + b * nominalSize);
    const boxSides: Pair = [Math.abs(right - left), Math.abs(top - bottom)];
    const [advance, boxHeight] = Math.abs(a) >= Math.abs(b) ? boxSides : [boxSides[1], boxSides[0]];
    const fontSize = Math.abs(nominalSize) * Math.hypot(c, d);
    const renderMode = api.FPDFTextObj_GetTextRenderMode(
      api.FPDFText_GetTextObject(textPage, index),
    );
    return {
      character: codePoint === LINE_END_HYPHEN ? '-' : String.fromCodePoint(codePoint),
      x,
      y,
      angle: Math.atan2(nextY - y, nextX - x),
      advance,
      fontSize: boxHeight > MAX_BOX_HEIGHT_RATIO * fontSize ? boxHeight : fontSize,
      isInvisible: renderMode === FPDF_TEXTRENDERMODE_INVISIBLE,
    };
  }

  try {
    return Array.from({length: api.FPDFText_CountChars(textPage)}, (_, index) => readGlyph(index));
  } finally {
    api.FPDFText_ClosePage(textPage);
  }
}
