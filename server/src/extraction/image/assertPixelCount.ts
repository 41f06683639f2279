import {ExtractionError} from '../ExtractionError.ts';
import type {Size} from './raster.ts';

export function assertPixelCount({width, height}: Size, maxPixelCount: number): void {
  if (width * height > maxPixelCount) {
    throw new ExtractionError(
      'too_large',
      `The image has ${width}×${height} pixels; the limit is ${maxPixelCount / 1e6} megapixels.`,
    );
  }
}
