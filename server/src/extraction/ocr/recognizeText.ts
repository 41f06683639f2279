import type {Raster} from '../image/raster.ts';
import type {PositionedText, TextBox} from '../text/textBox.ts';
import {cropTextBox} from './cropTextBox.ts';
import type {CropReader} from './loadCropReader.ts';

const INPUT_HEIGHT = 48;
/** Time is proportional to width. Narrowing a crop further loses decimal separators. */
const WIDTH_SCALE = 0.9;
/** The recognizer emits one step per this many input columns. */
const STEP_WIDTH = 8;
const MIN_STEP_COUNT = 4;
const MAX_STEP_COUNT = 400;

/** `widthScale` stretches the line. A larger value reads small marks better and takes longer. */
export type TextRecognizer = (
  image: Raster,
  box: TextBox,
  widthScale?: number,
) => Promise<PositionedText>;

export function createTextRecognizer(readCrop: CropReader): TextRecognizer {
  return async (image, box, widthScale = WIDTH_SCALE) => {
    const scaledWidth = (widthScale * INPUT_HEIGHT * box.width) / box.height;
    const stepCount = Math.min(
      MAX_STEP_COUNT,
      Math.max(MIN_STEP_COUNT, Math.round(scaledWidth / STEP_WIDTH)),
    );
    const crop = cropTextBox(image, box, {width: STEP_WIDTH * stepCount, height: INPUT_HEIGHT});
    return {box, ...(await readCrop(crop))};
  };
}
