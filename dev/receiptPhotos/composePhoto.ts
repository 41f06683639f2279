import type {RgbaFrame} from '../../src/platform/PhotoProcessor';
import {mapQuad, UNIT_QUAD, type Quad, type Size} from '../../src/services/scanner/geometry';
import {
  applyHomography,
  createHomography,
  invertHomography,
} from '../../src/services/scanner/homography';
import type {Background} from './backgrounds';
import {createRandom, type Random} from './random';

export interface PhotoOptions {
  seed: number;
  size: Size;
  background: Background;
  maxRotationDegrees: number;
  /** The share of the light that a hand's shadow removes from part of the photo, from 0 to 1. */
  shadowStrength: number;
}

export interface GeneratedPhoto extends RgbaFrame {
  /** The page's corners in pixels. */
  corners: Quad;
}

/** Projects a rotated, tilted page through a pinhole camera and fits it inside the photo. */
function choosePageCorners(page: Size, options: PhotoOptions, random: Random): Quad {
  const {width, height} = options.size;
  const rotation = (random.getNumber(-1, 1) * options.maxRotationDegrees * Math.PI) / 180;
  const tilt = random.getNumber(0.05, 0.4);
  const pageLength = Math.max(page.width, page.height);
  const projected = mapQuad(UNIT_QUAD, corner => {
    const pageX = ((corner.x - 0.5) * page.width) / pageLength;
    const pageY = ((corner.y - 0.5) * page.height) / pageLength;
    const x = pageX * Math.cos(rotation) - pageY * Math.sin(rotation);
    const y = pageX * Math.sin(rotation) + pageY * Math.cos(rotation);
    const depth = 1.2 - y * Math.sin(tilt);
    return {x: x / depth, y: (y * Math.cos(tilt)) / depth};
  });
  const extent = Math.max(
    ...projected.flatMap(({x, y}) => [Math.abs(x) / width, Math.abs(y) / height]),
  );
  const scale = random.getNumber(0.34, 0.43) / extent;
  const centreX = width * random.getNumber(0.46, 0.54);
  const centreY = height * random.getNumber(0.47, 0.53);
  return mapQuad(projected, ({x, y}) => ({x: centreX + x * scale, y: centreY + y * scale}));
}

function sampleBilinear(
  {pixels, width, height}: RgbaFrame,
  u: number,
  v: number,
  channel: number,
): number {
  const x = u * (width - 1);
  const y = v * (height - 1);
  const offset = 4 * (Math.floor(y) * width + Math.floor(x)) + channel;
  const below = offset + 4 * width;
  const upper = pixels[offset]! + (x % 1) * (pixels[offset + 4]! - pixels[offset]!);
  const lower = pixels[below]! + (x % 1) * (pixels[below + 4]! - pixels[below]!);
  return upper + (y % 1) * (lower - upper);
}

/** Renders `page` in perspective on a background, with uneven light, a soft shadow and sensor noise. */
export function composePhoto(page: RgbaFrame, options: PhotoOptions): GeneratedPhoto {
  const {width, height} = options.size;
  const {colour, getShade} = options.background;
  const random = createRandom(options.seed);
  const corners = choosePageCorners(page, options, random);
  const photoToPage = invertHomography(createHomography(corners));
  const longSide = Math.max(width, height);
  const shadowSlope = random.getNumber(-0.8, 0.8);
  const pixels = new Uint8ClampedArray(4 * width * height).fill(255);
  for (let y = 0, offset = 0; y < height; y++) {
    for (let x = 0; x < width; x++, offset += 4) {
      const {x: u, y: v} = applyHomography(photoToPage, {x, y});
      const isOnPage = u >= 0 && u < 1 && v >= 0 && v < 1;
      const offsetX = x / width - 0.5;
      const offsetY = y / height - 0.45;
      const shadow = Math.min(1, Math.max(0, 25 * (offsetY - 0.15 + shadowSlope * offsetX)));
      const light =
        (1 - 0.5 * (offsetX ** 2 + offsetY ** 2)) * (1 - options.shadowStrength * shadow);
      const shade = isOnPage ? 1 : getShade(x / longSide, y / longSide);
      const noise = random.getNumber(-3, 3);
      for (let channel = 0; channel < 3; channel++) {
        const value = isOnPage ? sampleBilinear(page, u, v, channel) : colour[channel]!;
        pixels[offset + channel] = value * shade * light + noise;
      }
    }
  }
  return {pixels: new Uint8Array(pixels.buffer), width, height, corners};
}
