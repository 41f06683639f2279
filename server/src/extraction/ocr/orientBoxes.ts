import type {Raster} from '../image/raster.ts';
import type {TextBox} from '../text/textBox.ts';
import {cropTextBox} from './cropTextBox.ts';
import {runModel, SYMMETRIC_NORMALIZATION, type OcrModels} from './models.ts';
import type {TextRecognizer} from './recognizeText.ts';

const CLASSIFIER_INPUT_SIZE = {width: 192, height: 48};
const MAX_CLASSIFIED_ELONGATION = 6;
const CLASSIFIED_BOX_COUNT = 8;
const RECOGNIZED_BOX_COUNT = 4;
/** The classifier's mean probability of "upside down" up to which the text counts as upright. */
const MAX_UPRIGHT_PROBABILITY = 0.25;

function reverseBox(box: TextBox): TextBox {
  return {...box, angle: box.angle + Math.PI};
}

async function computeMean(
  boxes: TextBox[],
  computeValue: (box: TextBox) => Promise<number>,
): Promise<number> {
  const values = await Promise.all(boxes.map(computeValue));
  return values.reduce((sum, value) => sum + value, 0) / Math.max(1, boxes.length);
}

/**
 * Returns `boxes` pointing in the reading direction. The small classifier settles clear cases;
 * otherwise the direction in which the longest lines are recognised more confidently wins.
 */
export async function orientBoxes(
  models: OcrModels,
  recognizeText: TextRecognizer,
  image: Raster,
  boxes: TextBox[],
): Promise<TextBox[]> {
  const longestBoxes = boxes
    .toSorted((first, second) => second.width - first.width)
    .slice(0, CLASSIFIED_BOX_COUNT)
    .map(box => ({...box, width: Math.min(box.width, MAX_CLASSIFIED_ELONGATION * box.height)}));
  const upsideDownProbability = await computeMean(longestBoxes, async box => {
    const crop = cropTextBox(image, box, CLASSIFIER_INPUT_SIZE);
    return (await runModel(models.orientationClassifier, crop, SYMMETRIC_NORMALIZATION))[1]!;
  });
  if (upsideDownProbability <= MAX_UPRIGHT_PROBABILITY) {
    return boxes;
  }
  const computeScore = async (box: TextBox): Promise<number> => {
    const {text, confidence} = await recognizeText(image, box);
    return text.length * confidence ** 2;
  };
  const sampleBoxes = longestBoxes.slice(0, RECOGNIZED_BOX_COUNT);
  const forwardScore = await computeMean(sampleBoxes, computeScore);
  const reverseScore = await computeMean(sampleBoxes.map(reverseBox), computeScore);
  return reverseScore > forwardScore ? boxes.map(reverseBox) : boxes;
}
