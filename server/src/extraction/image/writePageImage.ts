import {writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import sharp, {type Sharp} from 'sharp';
import type {PageImage} from '../types.ts';
import {openRaster, type Raster, type Rotation} from './raster.ts';

const PAGE_QUALITY = 82;
const THUMBNAIL_QUALITY = 75;
const THUMBNAIL_SIZE = {width: 240, height: 320};

export function getThumbnailPath(outputDirectory: string): string {
  return join(outputDirectory, 'thumbnail.jpg');
}

/** Writes a page as a JPEG without metadata, and the thumbnail along with page 1. */
async function writeJpegFiles(
  outputDirectory: string,
  pageNumber: number,
  pipeline: Sharp,
): Promise<PageImage> {
  const filePath = join(outputDirectory, `page-${pageNumber}.jpg`);
  const {data, info} = await pipeline
    .jpeg({quality: PAGE_QUALITY, optimiseCoding: false})
    .toBuffer({resolveWithObject: true});
  await writeFile(filePath, data);
  if (pageNumber === 1) {
    // Decoding a JPEG at reduced size is faster than shrinking the full raster.
    await sharp(data)
      .resize({...THUMBNAIL_SIZE, fit: 'cover', position: 'top', kernel: 'linear'})
      .jpeg({quality: THUMBNAIL_QUALITY})
      .toFile(getThumbnailPath(outputDirectory));
  }
  return {filePath, width: info.width, height: info.height};
}

export function writePageImage(
  outputDirectory: string,
  pageNumber: number,
  raster: Raster,
  rotation: Rotation = 0,
): Promise<PageImage> {
  return writeJpegFiles(
    outputDirectory,
    pageNumber,
    openRaster(raster).rotate(rotation).removeAlpha(),
  );
}

/** Writes a page that has no colour, which takes half the time. */
export function writeGreyscalePageImage(
  outputDirectory: string,
  pageNumber: number,
  raster: Raster,
): Promise<PageImage> {
  return writeJpegFiles(outputDirectory, pageNumber, openRaster(raster).extractChannel('green'));
}
