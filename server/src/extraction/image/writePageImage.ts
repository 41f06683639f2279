import {writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import type {Sharp} from 'sharp';
import type {PageImage} from '../types.ts';
import {openRaster, type Raster, type Rotation} from './raster.ts';
import {writeThumbnail} from './writeThumbnail.ts';

const PAGE_QUALITY = 82;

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
    await writeThumbnail(data, getThumbnailPath(outputDirectory));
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
