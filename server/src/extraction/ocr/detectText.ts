import {
  createRaster,
  getElongation,
  getScaleForPixelCount,
  openRaster,
  type Raster,
  type Rectangle,
} from '../image/raster.ts';
import {getBoundingRectangle, getWeightedMedian, type TextBox} from '../text/textBox.ts';
import {findTextBoxes} from './findTextBoxes.ts';
import {runModel, type OcrModels} from './models.ts';

const IMAGENET_NORMALIZATION = [
  {mean: 0.485, deviation: 0.229},
  {mean: 0.456, deviation: 0.224},
  {mean: 0.406, deviation: 0.225},
];
const SIDE_MULTIPLE = 32;
const FIRST_PASS_PIXEL_COUNT = 600_000;
/** A long receipt gets more pixels, so that its short side keeps this length. */
const MIN_SHORT_SIDE = 416;
const MAX_PIXEL_COUNT = 4_000_000;
const MAX_SCALE = 2.5;
/** Box heights in detector pixels: lower lines merge or vanish, and a second pass enlarges them. */
const MIN_BOX_HEIGHT = 13;
const TARGET_BOX_HEIGHT = 18;
/** The detector's memory grows with its input, so larger inputs are processed in strips. */
const STRIP_PIXEL_COUNT = 800_000;
const STRIP_MARGIN = 32;

async function computeProbabilities(models: OcrModels, image: Raster): Promise<Float32Array> {
  const {width, height} = image;
  const stripCount = Math.ceil((width * height) / STRIP_PIXEL_COUNT);
  const stripHeight = Math.ceil(height / stripCount / SIDE_MULTIPLE) * SIDE_MULTIPLE;
  const probabilities = new Float32Array(width * height);
  for (let top = 0; top < height; top += stripHeight) {
    const inputTop = Math.max(0, top - STRIP_MARGIN);
    const inputBottom = Math.min(height, top + stripHeight + STRIP_MARGIN);
    const data = image.data.subarray(inputTop * width, inputBottom * width);
    const strip = {data, width, height: inputBottom - inputTop};
    const output = await runModel(models.detector, strip, IMAGENET_NORMALIZATION);
    probabilities.set(output.subarray((top - inputTop) * width), top * width);
  }
  return probabilities;
}

async function detectInArea(
  models: OcrModels,
  image: Raster,
  area: Rectangle,
  scale: number,
): Promise<TextBox[]> {
  const width = Math.ceil(area.width * scale);
  const height = Math.ceil(area.height * scale);
  const getPadding = (side: number): number =>
    (SIDE_MULTIPLE - (side % SIDE_MULTIPLE)) % SIDE_MULTIPLE;
  const input = await createRaster(
    openRaster(image)
      .extract(area)
      .resize(width, height, {fit: 'fill'})
      .extend({right: getPadding(width), bottom: getPadding(height), extendWith: 'copy'})
      .toColourspace('b-w'),
  );
  return findTextBoxes(await computeProbabilities(models, input), input).map(box => ({
    centerX: area.left + (box.centerX * area.width) / width,
    centerY: area.top + (box.centerY * area.height) / height,
    width: box.width / scale,
    height: box.height / scale,
    angle: box.angle,
  }));
}

function getTextArea(boxes: TextBox[], image: Raster, margin: number): Rectangle {
  const bounds = getBoundingRectangle(boxes);
  const left = Math.max(0, Math.floor(bounds.left - margin));
  const top = Math.max(0, Math.floor(bounds.top - margin));
  return {
    left,
    top,
    width: Math.min(image.width, Math.ceil(bounds.left + bounds.width + margin)) - left,
    height: Math.min(image.height, Math.ceil(bounds.top + bounds.height + margin)) - top,
  };
}

/** Finds the runs of text in a greyscale image. Small text gets a second, enlarged pass. */
export async function detectText(models: OcrModels, image: Raster): Promise<TextBox[]> {
  const limitScale = (area: Rectangle, scale: number): number =>
    Math.min(scale, MAX_SCALE, getScaleForPixelCount(area, MAX_PIXEL_COUNT));
  const frame = {left: 0, top: 0, width: image.width, height: image.height};
  const pixelCount = Math.max(FIRST_PASS_PIXEL_COUNT, MIN_SHORT_SIDE ** 2 * getElongation(frame));
  const scale = limitScale(frame, getScaleForPixelCount(frame, pixelCount));
  const boxes = await detectInArea(models, image, frame, scale);

  const boxHeight = getWeightedMedian(boxes, box => box.height);
  if (boxes.length === 0 || boxHeight * scale >= MIN_BOX_HEIGHT) {
    return boxes;
  }
  const textArea = getTextArea(boxes, image, 4 * boxHeight);
  return detectInArea(models, image, textArea, limitScale(textArea, TARGET_BOX_HEIGHT / boxHeight));
}
