import {rotateSize, type Raster, type Rotation} from '../image/raster.ts';
import {buildTextPage} from '../text/buildTextPage.ts';
import {
  getUprightRotation,
  getWeightedMedian,
  rotateBoxWithPage,
  type PositionedText,
} from '../text/textBox.ts';
import type {TextPage} from '../types.ts';
import {detectText} from './detectText.ts';
import {loadOcrModels} from './models.ts';
import {orientBoxes} from './orientBoxes.ts';
import {createTextRecognizer} from './recognizeText.ts';

const MIN_CONFIDENCE = 0.4;
/** Detected boxes include a margin around the glyphs. */
const GLYPH_HEIGHT_RATIO = 0.85;
/** With less legible text than this, as on a photo of a landscape, the image is not rotated. */
const MIN_ROTATION_CHARACTER_COUNT = 12;

export interface OcrResult {
  /** Refers to the image after `rotation`. */
  textPage: TextPage;
  /** The rotation that brings the image upright. */
  rotation: Rotation;
}

export interface OcrEngine {
  recognizePage(greyscaleImage: Raster, pageNumber: number): Promise<OcrResult>;
}

function getPageRotation(texts: PositionedText[]): Rotation {
  const characterCount = texts.reduce((sum, {text}) => sum + text.length, 0);
  const boxes = texts.map(({box}) => box);
  return characterCount < MIN_ROTATION_CHARACTER_COUNT
    ? 0
    : getUprightRotation(getWeightedMedian(boxes, box => box.angle));
}

export async function createOcrEngine(threadCount: number): Promise<OcrEngine> {
  const models = await loadOcrModels(threadCount);
  const recognizeText = createTextRecognizer(models);

  async function recognizePage(image: Raster, pageNumber: number): Promise<OcrResult> {
    const boxes = await orientBoxes(models, recognizeText, image, await detectText(models, image));
    const texts: PositionedText[] = [];
    for (const box of boxes) {
      const text = await recognizeText(image, box);
      if (text.confidence >= MIN_CONFIDENCE) {
        texts.push(text);
      }
    }
    const rotation = getPageRotation(texts);
    const uprightTexts = texts.map(({box, ...text}) => ({
      ...text,
      box: rotateBoxWithPage({...box, height: box.height * GLYPH_HEIGHT_RATIO}, image, rotation),
    }));
    const pageSize = rotateSize(image, rotation);
    return {textPage: buildTextPage(uprightTexts, pageSize, {pageNumber, source: 'ocr'}), rotation};
  }

  return {recognizePage};
}
