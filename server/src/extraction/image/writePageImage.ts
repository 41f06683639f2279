import {readFile} from 'node:fs/promises';
import {join} from 'node:path';
import sharp, {type Sharp} from 'sharp';
import type {PageImage} from '../types.ts';
import {openRaster, type Raster, type Rotation} from './raster.ts';
import {writeThumbnail} from './writeThumbnail.ts';

const PAGE_QUALITY = 82;

export function getThumbnailPath(outputDirectory: string): string {
  return join(outputDirectory, 'thumbnail.jpg');
}

/** Writes a page as a JPEG without metadata. */
async function writePageFile(
  outputDirectory: string,
  pageNumber: number,
  pipeline: Sharp,
): Promise<PageImage> {
  const filePath = join(outputDirectory, `page-${pageNumber}.jpg`);
  const {width, height} = await pipeline
    .jpeg({quality: PAGE_QUALITY, optimiseCoding: false})
    .toFile(filePath);
  return {filePath, width, height};
}

/** Writes a page, and the thumbnail along with page 1. */
export async function writePageImage(
  outputDirectory: string,
  pageNumber: number,
  raster: Raster,
  rotation: Rotation = 0,
): Promise<PageImage> {
  const page = await writePageFile(
    outputDirectory,
    pageNumber,
    openRaster(raster).rotate(rotation).removeAlpha(),
  );
  if (pageNumber === 1) {
    // Decoding a JPEG at reduced size is faster than shrinking the full raster.
    await writeThumbnail(sharp(await readFile(page.filePath)), getThumbnailPath(outputDirectory));
  }
  return page;
}

/** Writes a page that has no colour, which takes half the time. */
export function writeGreyscalePageImage(
  outputDirectory: string,
  pageNumber: number,
  raster: Raster,
): Promise<PageImage> {
  return writePageFile(outputDirectory, pageNumber, openRaster(raster).extractChannel('green'));
}
