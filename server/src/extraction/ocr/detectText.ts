import {
  createRaster,
  getElongation,
  getScaleForPixelCount,
  openRaster,
  type Raster,
  type Rectangle,
} from '../image/raster.ts';
import {
  getBoundingRectangle,
  getEnclosingBox,
  getWeightedMedian,
  moveAndScaleBox,
  normalizeAngle,
  rotateBox,
  type TextBox,
} from '../text/textBox.ts';
import {sampleBox} from './cropTextBox.ts';
import {findTextBoxes} from './findTextBoxes.ts';
import {joinOverlappingBoxes} from './joinOverlappingBoxes.ts';
import {runModel, type OcrModels} from './models.ts';
import {orientBoxes} from './orientBoxes.ts';
import type {TextRecognizer} from './recognizeText.ts';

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
const MIN_BOX_HEIGHT = 18;
const TARGET_BOX_HEIGHT = 24;
/** In radians. */
const MAX_SKEW = 0.06;
/** In box heights. Leaves room for text that the first pass missed. */
const TEXT_AREA_MARGIN = 6;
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

function clipToImage({left, top, width, height}: Rectangle, image: Raster): Rectangle {
  const clippedLeft = Math.min(image.width - 1, Math.max(0, Math.floor(left)));
  const clippedTop = Math.min(image.height - 1, Math.max(0, Math.floor(top)));
  return {
    left: clippedLeft,
    top: clippedTop,
    width: Math.max(1, Math.min(image.width, Math.ceil(left + width)) - clippedLeft),
    height: Math.max(1, Math.min(image.height, Math.ceil(top + height)) - clippedTop),
  };
}

/** Runs the detector on an upright, scaled copy of `area` and returns boxes in image pixels. */
async function detectInArea(
  models: OcrModels,
  image: Raster,
  area: TextBox,
  preferredScale: number,
): Promise<TextBox[]> {
  const bounds = clipToImage(getBoundingRectangle([area]), image);
  const scale = Math.min(preferredScale, MAX_SCALE, getScaleForPixelCount(area, MAX_PIXEL_COUNT));
  const scaleSide = (side: number): number => Math.max(2, Math.round(side * scale));
  const scaledImage = await createRaster(
    openRaster(image)
      .extract(bounds)
      .resize(scaleSide(bounds.width), scaleSide(bounds.height), {fit: 'fill'})
      .toColourspace('b-w'),
  );
  const padSide = (side: number): number =>
    Math.ceil(scaleSide(side) / SIDE_MULTIPLE) * SIDE_MULTIPLE;
  const size = {width: padSide(area.width), height: padSide(area.height)};
  const scaledArea = moveAndScaleBox(area, -bounds.left, -bounds.top, scale);
  const data = sampleBox(scaledImage, {...scaledArea, ...size}, size);
  const probabilities = await computeProbabilities(models, {...size, data, channels: 1});
  return joinOverlappingBoxes(findTextBoxes(probabilities, size)).map(box => {
    const centeredBox = moveAndScaleBox(box, -size.width / 2, -size.height / 2, 1 / scale);
    return moveAndScaleBox(rotateBox(centeredBox, area.angle), area.centerX, area.centerY);
  });
}

/**
 * Finds the runs of text in a greyscale image, as boxes that point in the reading direction.
 * The detector misses and splits text that is small or not upright, so such text gets a second
 * pass on an enlarged, upright copy.
 */
export async function detectText(
  models: OcrModels,
  recognizeText: TextRecognizer,
  image: Raster,
): Promise<TextBox[]> {
  const {width, height} = image;
  const frame = {centerX: width / 2, centerY: height / 2, width, height, angle: 0};
  const pixelCount = Math.max(FIRST_PASS_PIXEL_COUNT, MIN_SHORT_SIDE ** 2 * getElongation(frame));
  const scale = getScaleForPixelCount(frame, pixelCount);
  const boxes = await orientBoxes(
    models,
    recognizeText,
    image,
    await detectInArea(models, image, frame, scale),
  );

  const angle = getWeightedMedian(boxes, box => box.angle);
  const boxHeight = getWeightedMedian(boxes, box => box.height);
  const isSmall = boxHeight * scale < MIN_BOX_HEIGHT;
  if (boxes.length === 0 || (!isSmall && Math.abs(normalizeAngle(angle)) <= MAX_SKEW)) {
    return boxes;
  }
  const textArea = getEnclosingBox(boxes, angle, TEXT_AREA_MARGIN * boxHeight);
  return detectInArea(models, image, textArea, Math.max(scale, TARGET_BOX_HEIGHT / boxHeight));
}
