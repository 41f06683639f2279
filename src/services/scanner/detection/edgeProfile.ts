import {BORDER_WIDTH, getEdgeStrength, SOBEL_GAIN, type GradientField} from './gradients';
import type {Line} from './lines';

/** Prefix sums of the edge strength along a line, so that any interval is measured in O(1). */
export interface EdgeProfile {
  startPosition: number;
  step: number;
  /** Edges that are brighter on the side of the line's normal. */
  risingSums: Float32Array;
  fallingSums: Float32Array;
}

const SAMPLES_PER_LONG_SIDE = 90;
const MIN_ALIGNMENT_SQUARED = Math.cos((25 * Math.PI) / 180) ** 2;
// Across a page edge the brightness still differs at this distance. Across a cable, a printed rule
// or the gap between two planks it does not.
const FAR_DISTANCE_STEPS = 1.5;
const MIN_FAR_STEP_RATIO = 0.4;
const THIN_LINE_WEIGHT = 0.4;

/** Returns the interval of positions at which `origin + position × direction` is inside the border. */
function getAxisInterval(origin: number, direction: number, length: number): [number, number] {
  const first = (BORDER_WIDTH - origin) / direction;
  const second = (length - BORDER_WIDTH - origin) / direction;
  return first < second ? [first, second] : [second, first];
}

/** Covers the positions from `-halfLength` to `halfLength`, as far as they are in the frame. */
export function createEdgeProfile(
  field: GradientField,
  line: Line,
  halfLength = Infinity,
): EdgeProfile {
  const {pixels, width, height, gradientX, gradientY, magnitudes, noiseThreshold} = field;
  const {directionX, directionY} = line;
  const [startX, endX] = getAxisInterval(line.x, directionX, width);
  const [startY, endY] = getAxisInterval(line.y, directionY, height);
  const startPosition = Math.max(startX, startY, -halfLength);
  const step = Math.max(width, height) / SAMPLES_PER_LONG_SIDE;
  const sampleCount = Math.max(
    0,
    Math.floor((Math.min(endX, endY, halfLength) - startPosition) / step) || 0,
  );
  const risingSums = new Float32Array(sampleCount + 1);
  const fallingSums = new Float32Array(sampleCount + 1);
  const stride = Math.abs(directionX) > Math.abs(directionY) ? width : 1;
  // Paper is never perfectly straight, so each sample searches this far on both sides.
  const searchOffset = Math.max(1, Math.round(step / 2)) * stride;
  const farOffset =
    Math.round(FAR_DISTANCE_STEPS * step * directionX) * width -
    Math.round(FAR_DISTANCE_STEPS * step * directionY);
  const {floor} = Math;
  let risingSum = 0;
  let fallingSum = 0;
  for (let sample = 0; sample < sampleCount; sample++) {
    const position = startPosition + (sample + 0.5) * step;
    const centreIndex =
      floor(line.y + position * directionY) * width + floor(line.x + position * directionX);
    let bestGradient = 0;
    for (
      let index = centreIndex - searchOffset;
      index <= centreIndex + searchOffset;
      index += stride
    ) {
      if (magnitudes[index]! >= noiseThreshold) {
        const dx = gradientX[index]!;
        const dy = gradientY[index]!;
        const gradient = dy * directionX - dx * directionY;
        const square = gradient * gradient;
        if (
          square > bestGradient * bestGradient &&
          square >= MIN_ALIGNMENT_SQUARED * (dx * dx + dy * dy)
        ) {
          bestGradient = gradient;
        }
      }
    }
    if (bestGradient !== 0) {
      const farStep = pixels[centreIndex + farOffset]! - pixels[centreIndex - farOffset]!;
      const isThinLine = (SOBEL_GAIN * farStep) / bestGradient < MIN_FAR_STEP_RATIO;
      const weight = isThinLine ? THIN_LINE_WEIGHT : 1;
      if (bestGradient > 0) {
        risingSum += weight * getEdgeStrength(bestGradient, noiseThreshold);
      } else {
        fallingSum += weight * getEdgeStrength(-bestGradient, noiseThreshold);
      }
    }
    risingSums[sample + 1] = risingSum;
    fallingSums[sample + 1] = fallingSum;
  }
  return {startPosition, step, risingSums, fallingSums};
}

/** Returns the index into the prefix sums for `position`, clamped to the frame. */
export function getSampleIndex(profile: EdgeProfile, position: number): number {
  const index = Math.round((position - profile.startPosition) / profile.step);
  const lastIndex = profile.risingSums.length - 1;
  return index < 0 ? 0 : index > lastIndex ? lastIndex : index;
}
