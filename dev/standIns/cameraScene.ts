import type {LumaFrame} from '../../src/platform/Camera';
import type {RgbaFrame} from '../../src/platform/PhotoProcessor';
import type {Size} from '../../src/services/scanner/geometry';
import {fitInside} from '../../src/services/scanner/viewfinder';
import {BACKGROUNDS} from '../receiptPhotos/backgrounds';
import {composePhoto} from '../receiptPhotos/composePhoto';
import {createReceiptImage} from '../receiptPhotos/receiptSvg';

const SENSOR_SIZE = {width: 1440, height: 1080};
/** A JPEG APP1 segment whose only EXIF tag is Orientation = 6: turn a quarter clockwise to view. */
const EXIF_SEGMENT_HEX = 'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000';
const START_MARKER_LENGTH = 2;

function createContext({width, height}: Size): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext('2d', {willReadFrequently: true});
  if (!context) {
    throw new Error('OffscreenCanvas has no 2d context');
  }
  return context;
}

async function rasteriseReceipt(seed: number): Promise<RgbaFrame> {
  const {svg, width, height} = createReceiptImage(seed, 2 + (seed % 3), new Date());
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();
  const context = createContext({width, height});
  context.drawImage(image, 0, 0, width, height);
  return {
    pixels: new Uint8Array(context.getImageData(0, 0, width, height).data.buffer),
    width,
    height,
  };
}

/** Returns the upright image that the sensor sees: the receipt of `seed` on a table. */
export async function renderScene(seed: number, isLandscape: boolean): Promise<OffscreenCanvas> {
  const size = isLandscape ? SENSOR_SIZE : {width: SENSOR_SIZE.height, height: SENSOR_SIZE.width};
  const options = {
    seed,
    size,
    background: BACKGROUNDS.walnut,
    maxRotationDegrees: 7,
    shadowStrength: 0,
  };
  const {pixels} = composePhoto(await rasteriseReceipt(seed), options);
  const context = createContext(size);
  context.putImageData(new ImageData(new Uint8ClampedArray(pixels), size.width), 0, 0);
  return context.canvas;
}

/** Fills the canvas of `context` with the centre of `scene`. `filter` is a CSS filter. */
export function drawViewfinder(
  context: CanvasRenderingContext2D | OffscreenCanvasRenderingContext2D,
  scene: OffscreenCanvas,
  filter: string,
): void {
  const {width, height} = context.canvas;
  const visible = fitInside({width, height}, scene);
  context.filter = filter;
  context.imageSmoothingQuality = 'high';
  context.drawImage(
    scene,
    visible.x,
    visible.y,
    visible.width,
    visible.height,
    0,
    0,
    width,
    height,
  );
}

export function readLumaFrame(viewfinder: HTMLCanvasElement, {width, height}: Size): LumaFrame {
  const context = createContext({width, height});
  context.imageSmoothingQuality = 'high';
  context.drawImage(viewfinder, 0, 0, width, height);
  const {data} = context.getImageData(0, 0, width, height);
  return {
    pixels: Uint8Array.from({length: width * height}, (_, index) => data[4 * index + 1]!),
    width,
    height,
  };
}

/** Encodes as a phone does: in the sensor's landscape orientation, with EXIF for a portrait shot. */
export async function encodePhoto(scene: OffscreenCanvas, filter: string): Promise<Blob> {
  const isPortrait = scene.height > scene.width;
  const context = createContext(SENSOR_SIZE);
  context.filter = filter;
  if (isPortrait) {
    context.setTransform(0, -1, 1, 0, 0, SENSOR_SIZE.height);
  }
  context.drawImage(scene, 0, 0);
  const jpeg = await context.canvas.convertToBlob({type: 'image/jpeg', quality: 0.9});
  const exifBytes = Uint8Array.from(EXIF_SEGMENT_HEX.match(/../g) ?? [], byte =>
    parseInt(byte, 16),
  );
  const parts = [jpeg.slice(0, START_MARKER_LENGTH), exifBytes, jpeg.slice(START_MARKER_LENGTH)];
  return isPortrait ? new Blob(parts, {type: jpeg.type}) : jpeg;
}
