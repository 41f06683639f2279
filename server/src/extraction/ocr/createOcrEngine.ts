import {rotateSize, type Raster, type Rotation} from '../image/raster.ts';
import {buildTextPage} from '../text/buildTextPage.ts';
import {
  getUprightRotation,
  getWeightedMedian,
  rotateBoxWithPage,
  type PositionedText,
  type TextBox,
} from '../text/textBox.ts';
import type {TextPage} from '../types.ts';
import {createCharacterRestorer} from './createCharacterRestorer.ts';
import {measureContrast} from './cropTextBox.ts';
import {detectText} from './detectText.ts';
import {loadOcrModels} from './models.ts';
import {createTextRecognizer} from './recognizeText.ts';
import {rereadDoubtfulTexts} from './rereadDoubtfulTexts.ts';
import {startRecognizerThreads} from './startRecognizerThreads.ts';

const MIN_CONFIDENCE = 0.4;
// Contrasts are relative to the page's print. A faint box is either faded print, which is
// recognised confidently, or the mirrored text of the reverse side, which is not.
const PAGE_CONTRAST_QUANTILE = 0.75;
const MIN_CONTRAST = 0.08;
const FAINT_CONTRAST = 0.3;
const MIN_FAINT_CONFIDENCE = 0.93;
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
  const restoreCharacters = createCharacterRestorer();
  const recognizeText = createTextRecognizer(await startRecognizerThreads(threadCount));
  const models = await loadOcrModels(threadCount);

  async function recognizeBoxes(image: Raster, boxes: TextBox[]): Promise<PositionedText[]> {
    const contrasts = boxes.map(box => measureContrast(image, box));
    const pageContrast = contrasts.toSorted((first, second) => first - second)[
      Math.floor(PAGE_CONTRAST_QUANTILE * boxes.length)
    ]!;
    const texts = boxes.map(async (box, index) => {
      const relativeContrast = contrasts[index]! / pageContrast;
      const text = relativeContrast >= MIN_CONTRAST ? await recognizeText(image, box) : null;
      const minConfidence =
        relativeContrast < FAINT_CONTRAST ? MIN_FAINT_CONFIDENCE : MIN_CONFIDENCE;
      return text && text.confidence >= minConfidence ? [text] : [];
    });
    return (await Promise.all(texts)).flat();
  }

  async function recognizePage(image: Raster, pageNumber: number): Promise<OcrResult> {
    const boxes = await detectText(models, recognizeText, image);
    const firstReadings = await recognizeBoxes(image, boxes);
    const readings = await rereadDoubtfulTexts(recognizeText, image, firstReadings);
    const texts = await restoreCharacters(image, readings, pageNumber);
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
