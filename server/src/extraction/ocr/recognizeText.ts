import type {Raster} from '../image/raster.ts';
import type {PositionedText, TextBox} from '../text/textBox.ts';
import {cropTextBox} from './cropTextBox.ts';
import {decodeSteps, type RecognitionStep} from './decodeSteps.ts';
import {runModel, SYMMETRIC_NORMALIZATION, type OcrModels} from './models.ts';

const INPUT_HEIGHT = 48;
/** Time is proportional to width. Narrowing a crop further loses decimal separators. */
const WIDTH_SCALE = 0.9;
/** The recognizer emits one step per this many input columns. */
const STEP_WIDTH = 8;
const MIN_STEP_COUNT = 4;
const MAX_STEP_COUNT = 400;
const BLANK_CLASS = 0;
const MIN_CHARACTER_PROBABILITY = 0.1;
/** Most of the dictionary is Chinese. Only these characters, after NFKC, are decoded. */
const SUPPORTED_CHARACTER = /^[!-~À-ž°§]$/;

/** `widthScale` stretches the line. A larger value reads small marks better and takes longer. */
export type TextRecognizer = (
  image: Raster,
  box: TextBox,
  widthScale?: number,
) => Promise<PositionedText>;

function findBestClass(probabilities: Float32Array, classes: number[], excludedClass = -1): number {
  let bestClass = -1;
  for (const classIndex of classes) {
    if (
      classIndex !== excludedClass &&
      (bestClass < 0 || probabilities[classIndex]! > probabilities[bestClass]!)
    ) {
      bestClass = classIndex;
    }
  }
  return bestClass;
}

export function createTextRecognizer({recognizer, characters}: OcrModels): TextRecognizer {
  const classCount = characters.length;
  const normalizedCharacters = characters.map(character => character.normalize('NFKC'));
  const listClasses = (pattern: RegExp): number[] =>
    normalizedCharacters.flatMap((character, classIndex) =>
      pattern.test(character) ? [classIndex] : [],
    );
  const supportedClasses = [BLANK_CLASS, ...listClasses(SUPPORTED_CHARACTER)];
  const separatorClasses = listClasses(/^[.,/]$/);
  const digitClasses = [...'0123456789'].map(digit => characters.indexOf(digit));

  function readStep(probabilities: Float32Array): RecognitionStep {
    const bestClass = findBestClass(probabilities, supportedClasses);
    const separatorClass = findBestClass(probabilities, separatorClasses);
    const [probability, spaceProbability] = [
      probabilities[bestClass]!,
      probabilities[classCount - 1]!,
    ];
    const isCharacter = probability >= Math.max(MIN_CHARACTER_PROBABILITY, spaceProbability);
    return {
      character: isCharacter ? normalizedCharacters[bestClass]! : '',
      probability,
      spaceProbability,
      separator: {
        character: normalizedCharacters[separatorClass]!,
        probability: probabilities[separatorClass]!,
      },
      rivalProbability: digitClasses.includes(bestClass)
        ? probabilities[findBestClass(probabilities, digitClasses, bestClass)]!
        : 0,
    };
  }

  return async (image, box, widthScale = WIDTH_SCALE) => {
    const scaledWidth = (widthScale * INPUT_HEIGHT * box.width) / box.height;
    const stepCount = Math.min(
      MAX_STEP_COUNT,
      Math.max(MIN_STEP_COUNT, Math.round(scaledWidth / STEP_WIDTH)),
    );
    const crop = cropTextBox(image, box, {width: STEP_WIDTH * stepCount, height: INPUT_HEIGHT});
    const output = await runModel(recognizer, crop, SYMMETRIC_NORMALIZATION);
    const steps = Array.from({length: output.length / classCount}, (_, index) =>
      readStep(output.subarray(index * classCount, (index + 1) * classCount)),
    );
    return {box, ...decodeSteps(steps)};
  };
}
