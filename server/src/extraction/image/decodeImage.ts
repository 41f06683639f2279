import sharp, {type Sharp} from 'sharp';
import {ExtractionError, getErrorMessage} from '../ExtractionError.ts';
import {EXTRACTION_LIMITS} from '../limits.ts';
import {assertPixelCount} from './assertPixelCount.ts';
import {decodeHeic} from './decodeHeic.ts';
import {
  createRaster,
  getElongation,
  getScaleForPixelCount,
  openRaster,
  type Raster,
  type Size,
} from './raster.ts';

const PAGE_PIXEL_COUNT = 4_000_000;
const LONG_PAGE_PIXEL_COUNT = 12_000_000;
/** A long receipt may exceed `PAGE_PIXEL_COUNT` to keep a short side of this length. */
const LONG_PAGE_SHORT_SIDE = 1000;
const MAX_JPEG_SIDE = 65_000;

/** Returns the scale at which a page of `size` has the largest resolution that is kept. */
export function getMaxPageScale(size: Size): number {
  const longPagePixelCount = LONG_PAGE_SHORT_SIDE ** 2 * getElongation(size);
  const pixelCount = Math.max(
    PAGE_PIXEL_COUNT,
    Math.min(longPagePixelCount, LONG_PAGE_PIXEL_COUNT),
  );
  return Math.min(
    getScaleForPixelCount(size, pixelCount),
    MAX_JPEG_SIDE / Math.max(size.width, size.height),
  );
}

function resizeToPage(pipeline: Sharp, size: Size): Promise<Raster> {
  const scale = Math.min(1, getMaxPageScale(size));
  const [width, height] = [size.width, size.height].map(side => Math.ceil(side * scale));
  return createRaster(
    pipeline
      .resize(width, height, {fit: 'fill'})
      .flatten({background: 'white'})
      .toColourspace('srgb'),
  );
}

async function decodeStandardImage(content: Buffer): Promise<Raster> {
  // Cameras and scanners write JPEG files with harmless warnings, which sharp rejects by default.
  const pipeline = sharp(content, {autoOrient: true, failOn: 'truncated', limitInputPixels: false});
  const {autoOrient: size} = await pipeline.metadata();
  assertPixelCount(size, EXTRACTION_LIMITS.imagePixelCount);
  return resizeToPage(pipeline, size);
}

/** Decodes an image file to opaque RGB at page resolution, with its orientation tag applied. */
export async function decodeImage(content: Buffer, isHeic: boolean): Promise<Raster> {
  try {
    return await (isHeic
      ? decodeHeic(content, raster => resizeToPage(openRaster(raster), raster))
      : decodeStandardImage(content));
  } catch (error) {
    if (error instanceof ExtractionError) {
      throw error;
    }
    throw new ExtractionError('damaged', `The image cannot be decoded: ${getErrorMessage(error)}`);
  }
}
