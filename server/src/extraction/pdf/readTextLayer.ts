import {rotateSize, type Rotation} from '../image/raster.ts';
import {buildTextPage} from '../text/buildTextPage.ts';
import {
  getUprightRotation,
  getWeightedMedian,
  rotateBoxWithPage,
  type PositionedText,
} from '../text/textBox.ts';
import type {TextPage} from '../types.ts';
import type {PdfPage} from './openPdf.ts';
import {readGlyphs, type Glyph} from './readGlyphs.ts';

// Distances are in font sizes.
const BASELINE_TO_CENTER = 0.33;
const MAX_GLYPH_GAP = 0.5;
/** The glyphs of a ligature share one position, so a glyph may start before its predecessor ends. */
const MAX_GLYPH_OVERLAP = 1.2;
const MAX_BASELINE_SHIFT = 0.3;

export interface TextLayer {
  /** Refers to the page after `rotation`. */
  textPage: TextPage;
  /** The rotation, in addition to the page's own, that brings the text upright. */
  rotation: Rotation;
  /** The share of characters that are not drawn, as in the layer that a scanner's OCR adds. */
  invisibleShare: number;
}

interface Word {
  glyphs: [Glyph, ...Glyph[]];
  followsSpace: boolean;
}

/** Returns the offset of `glyph` from `reference`, along and across the reference's baseline. */
function getBaselineOffset(reference: Glyph, glyph: Glyph): {along: number; across: number} {
  const [offsetX, offsetY] = [glyph.x - reference.x, glyph.y - reference.y];
  const [cosine, sine] = [Math.cos(reference.angle), Math.sin(reference.angle)];
  return {along: offsetX * cosine + offsetY * sine, across: offsetY * cosine - offsetX * sine};
}

function isContinuation(previous: Glyph, glyph: Glyph): boolean {
  const {along, across} = getBaselineOffset(previous, glyph);
  const gap = (along - previous.advance) / previous.fontSize;
  return (
    gap < MAX_GLYPH_GAP &&
    gap > -MAX_GLYPH_OVERLAP &&
    Math.abs(across) < MAX_BASELINE_SHIFT * previous.fontSize
  );
}

function groupIntoWords(glyphs: Glyph[]): Word[] {
  const words: Word[] = [];
  let followsSpace = false;
  for (const glyph of glyphs) {
    if (glyph.character.trim() === '') {
      followsSpace = true;
      continue;
    }
    const word = words.at(-1);
    if (word && !followsSpace && isContinuation(word.glyphs.at(-1)!, glyph)) {
      word.glyphs.push(glyph);
    } else {
      words.push({glyphs: [glyph], followsSpace});
    }
    followsSpace = false;
  }
  return words;
}

function positionWord({glyphs, followsSpace}: Word): PositionedText {
  const [first] = glyphs;
  const last = glyphs.at(-1)!;
  const width = Math.max(0, getBaselineOffset(first, last).along + last.advance);
  const height = glyphs.reduce((maxSize, {fontSize}) => Math.max(maxSize, fontSize), 0);
  const [cosine, sine] = [Math.cos(first.angle), Math.sin(first.angle)];
  const centerX = first.x + (cosine * width) / 2 + sine * height * BASELINE_TO_CENTER;
  const centerY = first.y + (sine * width) / 2 - cosine * height * BASELINE_TO_CENTER;
  const text = glyphs
    .map(({character}) => character)
    .join('')
    .normalize('NFC');
  return {
    text: followsSpace ? ` ${text}` : text,
    confidence: 1,
    box: {centerX, centerY, width, height, angle: first.angle},
  };
}

export function readTextLayer(page: PdfPage): TextLayer {
  const words = groupIntoWords(readGlyphs(page));
  const texts = words
    .map(positionWord)
    .filter(
      ({box: {centerX, centerY, height}}) =>
        height > 0 &&
        centerX >= 0 &&
        centerX <= page.width &&
        centerY >= 0 &&
        centerY <= page.height,
    );
  const boxes = texts.map(({box}) => box);
  const rotation = getWeightedMedian(boxes, box => getUprightRotation(box.angle)) as Rotation;
  const textPage = buildTextPage(
    texts.map(text => ({...text, box: rotateBoxWithPage(text.box, page, rotation)})),
    rotateSize(page, rotation),
    {pageNumber: page.pageNumber, source: 'text_layer'},
  );
  const glyphs = words.flatMap(word => word.glyphs);
  const invisibleShare =
    glyphs.filter(glyph => glyph.isInvisible).length / Math.max(1, glyphs.length);
  return {textPage, rotation, invisibleShare};
}
