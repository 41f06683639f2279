import type {LumaFrame} from '../../../platform/Camera';

/** An image with its Sobel gradients. */
export interface GradientField extends LumaFrame {
  gradientX: Int16Array;
  gradientY: Int16Array;
  magnitudes: Int16Array;
  /** Magnitudes below this value are noise or background texture. */
  noiseThreshold: number;
}

/** The gradient magnitude of a step of one grey level. */
export const SOBEL_GAIN = 4;

const MIN_NOISE_THRESHOLD = 12;
const NOISE_TO_MEDIAN_RATIO = 2;
const MEDIAN_SAMPLE_STRIDE = 13;

// The filters treat the image as one row, so values wrap at the left and right borders.
// `computeGradients` skips the affected pixels.
export const BORDER_WIDTH = 3;

function applyMaximumFilter(source: Uint8Array, stride: number): Uint8Array {
  const target = source.slice();
  for (let index = stride, end = source.length - stride; index < end; index++) {
    const before = source[index - stride]!;
    const after = source[index + stride]!;
    const neighbour = before > after ? before : after;
    if (neighbour > source[index]!) {
      target[index] = neighbour;
    }
  }
  return target;
}

function applyMinimumFilter(source: Uint8Array, stride: number): Uint8Array {
  const target = source.slice();
  for (let index = stride, end = source.length - stride; index < end; index++) {
    const before = source[index - stride]!;
    const after = source[index + stride]!;
    const neighbour = before < after ? before : after;
    if (neighbour < source[index]!) {
      target[index] = neighbour;
    }
  }
  return target;
}

/** A 3×3 morphological closing. It erases print and ruled lines but leaves page edges in place. */
export function removeThinDarkMarks({pixels, width, height}: LumaFrame): LumaFrame {
  const dilated = applyMaximumFilter(applyMaximumFilter(pixels, 1), width);
  return {pixels: applyMinimumFilter(applyMinimumFilter(dilated, 1), width), width, height};
}

function estimateNoiseThreshold(magnitudes: Int16Array): number {
  const samples = new Int16Array(Math.floor(magnitudes.length / MEDIAN_SAMPLE_STRIDE));
  for (let index = 0; index < samples.length; index++) {
    samples[index] = magnitudes[index * MEDIAN_SAMPLE_STRIDE]!;
  }
  const median = samples.sort()[Math.floor(samples.length / 2)] ?? 0;
  return Math.max(MIN_NOISE_THRESHOLD, NOISE_TO_MEDIAN_RATIO * median);
}

export function computeGradients({pixels, width, height}: LumaFrame): GradientField {
  const gradientX = new Int16Array(pixels.length);
  const gradientY = new Int16Array(pixels.length);
  const magnitudes = new Int16Array(pixels.length);
  for (let y = 1; y < height - 1; y++) {
    // Each column's sum and difference are computed once and reused by the next two pixels.
    let leftSum = 0;
    let centreSum = 0;
    let leftDifference = 0;
    let centreDifference = 0;
    const firstIndex = y * width + BORDER_WIDTH;
    const lastIndex = (y + 1) * width - BORDER_WIDTH;
    for (let index = firstIndex - 1; index <= lastIndex; index++) {
      const above = pixels[index - width]!;
      const below = pixels[index + width]!;
      const rightSum = above + 2 * pixels[index]! + below;
      const rightDifference = below - above;
      if (index > firstIndex) {
        const dx = rightSum - leftSum;
        const dy = leftDifference + 2 * centreDifference + rightDifference;
        const centreIndex = index - 1;
        gradientX[centreIndex] = dx;
        gradientY[centreIndex] = dy;
        magnitudes[centreIndex] = (dx < 0 ? -dx : dx) + (dy < 0 ? -dy : dy);
      }
      leftSum = centreSum;
      centreSum = rightSum;
      leftDifference = centreDifference;
      centreDifference = rightDifference;
    }
  }
  const noiseThreshold = estimateNoiseThreshold(magnitudes);
  return {pixels, width, height, gradientX, gradientY, magnitudes, noiseThreshold};
}

/** Maps a gradient magnitude to the range 0 to 1, so that a faint edge still competes with a strong one. */
export function getEdgeStrength(magnitude: number, noiseThreshold: number): number {
  return magnitude / (magnitude + noiseThreshold);
}
