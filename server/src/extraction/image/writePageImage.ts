import {join} from 'node:path';
import type {PageImage} from '../types.ts';
import {openRaster, type Raster, type Rotation} from './raster.ts';

const PAGE_QUALITY = 82;
const THUMBNAIL_QUALITY = 75;
const THUMBNAIL_SIZE = {width: 240, height: 320};

export function getThumbnailPath(outputDirectory: string): string {
  return join(outputDirectory, 'thumbnail.jpg');
}

/** Writes a page as an upright JPEG without metadata, and the thumbnail along with page 1. */
export async function writePageImage(
  outputDirectory: string,
  pageNumber: number,
  raster: Raster,
  rotation: Rotation = 0,
): Promise<PageImage> {
  const filePath = join(outputDirectory, `page-${pageNumber}.jpg`);
  const pipeline = openRaster(raster).rotate(rotation).removeAlpha();
  const [{width, height}] = await Promise.all([
    pipeline.clone().jpeg({quality: PAGE_QUALITY, optimiseCoding: false}).toFile(filePath),
    pageNumber === 1 &&
      pipeline
        .resize({...THUMBNAIL_SIZE, fit: 'cover', position: 'top', kernel: 'linear'})
        .jpeg({quality: THUMBNAIL_QUALITY})
        .toFile(getThumbnailPath(outputDirectory)),
  ]);
  return {filePath, width, height};
}
