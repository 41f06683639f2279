import type {Raster} from '../image/raster.ts';
import type {PositionedText} from '../text/textBox.ts';
import {findHeaderTexts} from './findHeaderTexts.ts';
import type {TextRecognizer} from './recognizeText.ts';

const WIDTH_SCALE = 1.3;
const HEIGHT_SCALE = 1.12;
const CLEAR_CONFIDENCE = 0.95;
const CLEAR_NUMBER_CONFIDENCE = 0.88;
const MIN_COMPLETED_CONFIDENCE = 0.8;
const MAX_NUMBER_COUNT = 8;
const AMOUNT = /^\D{0,3}\d{1,4}[.,]\d\d\D{0,2}$/;
/** Three to five digits without two decimals: an amount may have lost its separator or a digit. */
const MALFORMED_AMOUNT = /^\D{0,3}\d(?:[ .,:*]{0,2}\d){2,4}$/;
const DATE = /\d[-/.]\d\d?[-/.]\d\d|\d[-/.]20\d\d/;

function isDoubtfulNumber({text, confidence}: PositionedText): boolean {
  return AMOUNT.test(text) || DATE.test(text)
    ? confidence < CLEAR_NUMBER_CONFIDENCE
    : MALFORMED_AMOUNT.test(text);
}

/** Prefers a reading that completes an amount, then the more confident one unless it drops characters. */
export function chooseReading(first: PositionedText, second: PositionedText): PositionedText {
  if (AMOUNT.test(first.text) !== AMOUNT.test(second.text)) {
    const isCompleted = AMOUNT.test(second.text) && second.confidence >= MIN_COMPLETED_CONFIDENCE;
    return isCompleted ? second : first;
  }
  const getCharacters = ({text}: PositionedText): string => text.replace(/[^\p{L}\d]/gu, '');
  if (getCharacters(first) === getCharacters(second)) {
    return {...first, confidence: Math.max(first.confidence, second.confidence)};
  }
  const isBetter =
    second.confidence > first.confidence &&
    getCharacters(second).length >= getCharacters(first).length;
  // The readings disagree, so the better one is only as certain as their mean.
  return isBetter ? {...second, confidence: (first.confidence + second.confidence) / 2} : first;
}

/** Reads unclear header lines, amounts and dates again from a wider and taller crop. */
export function rereadDoubtfulTexts(
  recognizeText: TextRecognizer,
  image: Raster,
  texts: PositionedText[],
): Promise<PositionedText[]> {
  const doubtfulTexts = new Set([
    ...findHeaderTexts(texts).filter(({confidence}) => confidence < CLEAR_CONFIDENCE),
    // The totals are in larger type than the items.
    ...texts
      .filter(isDoubtfulNumber)
      .sort((first, second) => second.box.height - first.box.height)
      .slice(0, MAX_NUMBER_COUNT),
  ]);
  return Promise.all(
    texts.map(async text => {
      if (!doubtfulTexts.has(text)) {
        return text;
      }
      const tallerBox = {...text.box, height: text.box.height * HEIGHT_SCALE};
      return chooseReading(text, {
        ...(await recognizeText(image, tallerBox, WIDTH_SCALE)),
        box: text.box,
      });
    }),
  );
}
