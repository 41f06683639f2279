import sharp, {type Sharp} from 'sharp';

export interface Size {
  width: number;
  height: number;
}

export interface Rectangle extends Size {
  left: number;
  top: number;
}

/** Uncompressed 8-bit pixels in row-major order. */
export interface Raster extends Size {
  data: Uint8Array;
  channels: 1 | 2 | 3 | 4;
}

/** A clockwise rotation in degrees. */
export type Rotation = 0 | 90 | 180 | 270;

export function openRaster({data, width, height, channels}: Raster): Sharp {
  return sharp(data, {raw: {width, height, channels}});
}

export async function createRaster(pipeline: Sharp): Promise<Raster> {
  const {data, info} = await pipeline.raw().toBuffer({resolveWithObject: true});
  return {data, width: info.width, height: info.height, channels: info.channels};
}

export function convertToGreyscale(raster: Raster): Promise<Raster> {
  return createRaster(openRaster(raster).removeAlpha().greyscale());
}

/** Returns the factor by which both sides of `size` must be scaled to cover `pixelCount`. */
export function getScaleForPixelCount({width, height}: Size, pixelCount: number): number {
  return Math.sqrt(pixelCount / (width * height));
}

/** Returns the long side divided by the short side. */
export function getElongation({width, height}: Size): number {
  return Math.max(width, height) / Math.min(width, height);
}

export function rotateSize({width, height}: Size, rotation: Rotation): Size {
  return rotation % 180 === 0 ? {width, height} : {width: height, height: width};
}
