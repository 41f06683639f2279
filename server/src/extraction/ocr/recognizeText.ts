import type {Raster} from '../image/raster.ts';
import type {PositionedText, TextBox} from '../text/textBox.ts';
import {cropTextBox} from './cropTextBox.ts';
import {runModel, SYMMETRIC_NORMALIZATION, type OcrModels} from './models.ts';

const INPUT_HEIGHT = 48;
/** The recognizer emits one step per this many input columns. */
const STEP_WIDTH = 8;
const MIN_STEP_COUNT = 4;
const MAX_STEP_COUNT = 400;
/** The model underestimates spaces, so a low probability already counts as one. */
const SPACE_THRESHOLD = 0.03;
const NUMBER_SPACE_THRESHOLD = 0.5;
const MIN_CHARACTER_PROBABILITY = 0.1;
/** Most of the dictionary is Chinese. Only these characters, after NFKC, are decoded. */
const SUPPORTED_CHARACTER = /^[!-~À-ž°§]$/;

export type TextRecognizer = (image: Raster, box: TextBox) => Promise<PositionedText>;

export function createTextRecognizer({recognizer, characters}: OcrModels): TextRecognizer {
  const classCount = characters.length;
  const normalizedCharacters = characters.map(character => character.normalize('NFKC'));
  const supportedClasses = normalizedCharacters.flatMap((character, classIndex) =>
    SUPPORTED_CHARACTER.test(character) ? [classIndex] : [],
  );

  function findBestClass(step: Float32Array): number {
    let bestClass = 0;
    for (const classIndex of supportedClasses) {
      if (step[classIndex]! > step[bestClass]!) {
        bestClass = classIndex;
      }
    }
    const minProbability = Math.max(MIN_CHARACTER_PROBABILITY, step[classCount - 1]!);
    return step[bestClass]! >= minProbability ? bestClass : 0;
  }

  /** Greedy CTC decoding. The confidence is the mean probability of the characters. */
  function decodeSteps(probabilities: Float32Array): Omit<PositionedText, 'box'> {
    const characterProbabilities: number[] = [];
    let [text, previousClass, spaceProbability] = ['', 0, 0];
    for (let offset = 0; offset < probabilities.length; offset += classCount) {
      const step = probabilities.subarray(offset, offset + classCount);
      const bestClass = findBestClass(step);
      if (bestClass === 0) {
        spaceProbability = Math.max(spaceProbability, step[classCount - 1]!);
      } else if (bestClass === previousClass) {
        characterProbabilities.push(Math.max(characterProbabilities.pop()!, step[bestClass]!));
      } else {
        const character = normalizedCharacters[bestClass]!;
        const isInsideNumber = /\d[.,]?$/.test(text) && /[\d.,]/.test(character);
        const threshold = isInsideNumber ? NUMBER_SPACE_THRESHOLD : SPACE_THRESHOLD;
        text += text && spaceProbability > threshold ? ` ${character}` : character;
        characterProbabilities.push(step[bestClass]!);
        spaceProbability = 0;
      }
      previousClass = bestClass;
    }
    const probabilitySum = characterProbabilities.reduce((sum, value) => sum + value, 0);
    return {text, confidence: probabilitySum / Math.max(1, characterProbabilities.length)};
  }

  return async (image, box) => {
    const stepCount = Math.round((INPUT_HEIGHT * box.width) / box.height / STEP_WIDTH);
    const width = STEP_WIDTH * Math.min(MAX_STEP_COUNT, Math.max(MIN_STEP_COUNT, stepCount));
    const crop = cropTextBox(image, box, {width, height: INPUT_HEIGHT});
    return {box, ...decodeSteps(await runModel(recognizer, crop, SYMMETRIC_NORMALIZATION))};
  };
}
