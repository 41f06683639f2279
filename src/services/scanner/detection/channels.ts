import type {LumaFrame} from '../../../platform/Camera';
import type {RgbaFrame} from '../../../platform/PhotoProcessor';

export interface HalfSizeChannels {
  luma: LumaFrame;
  /**
   * Blue minus yellow. Optical brighteners make paper bluer than a desk of the same brightness, so
   * this channel shows edges that `luma` lacks.
   */
  blueness: LumaFrame;
}

const BLUENESS_GAIN = 2;

/** Returns the green channel, which is close enough to luminance for finding print. */
export function extractGreenChannel({pixels, width, height}: RgbaFrame): LumaFrame {
  const green = new Uint8Array(width * height);
  for (let index = 0, count = green.length; index < count; index++) {
    green[index] = pixels[4 * index + 1]!;
  }
  return {pixels: green, width, height};
}

/** Halves both dimensions. Each output pixel averages the diagonal of its 2×2 block. */
export function extractHalfSizeChannels(frame: RgbaFrame): HalfSizeChannels {
  const {pixels} = frame;
  const width = Math.floor(frame.width / 2);
  const height = Math.floor(frame.height / 2);
  const luma = new Uint8Array(width * height);
  const blueness = new Uint8ClampedArray(width * height);
  const diagonalOffset = 4 * frame.width + 4;
  for (let y = 0, index = 0; y < height; y++) {
    for (let x = 0, offset = 8 * y * frame.width; x < width; x++, index++, offset += 8) {
      const diagonal = offset + diagonalOffset;
      const red = pixels[offset]! + pixels[diagonal]!;
      const green = pixels[offset + 1]! + pixels[diagonal + 1]!;
      const blue = pixels[offset + 2]! + pixels[diagonal + 2]!;
      luma[index] = (red + 2 * green + blue) / 8;
      blueness[index] = 160 + (BLUENESS_GAIN * (2 * blue - red - green)) / 4;
    }
  }
  return {
    luma: {pixels: luma, width, height},
    blueness: {pixels: new Uint8Array(blueness.buffer), width, height},
  };
}
