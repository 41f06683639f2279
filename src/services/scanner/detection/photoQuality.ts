import type {LumaFrame} from '../../../platform/Camera';
import {denormaliseQuad, type Quad} from '../geometry';
import {applyHomography, createHomography} from '../homography';
import {getQuantile} from './quantile';

export type PhotoWarning = 'dark' | 'blurred';

interface Profile {
  maximum: number;
  range: number;
  /** The largest difference between adjacent pixels. It is close to `range` for crisp print. */
  maxStep: number;
}

const GRID_SIZE = 26;
const PROFILE_LENGTH = 14;
const MIN_PAPER_BRIGHTNESS = 70;
const MIN_STEEPNESS = 0.36;
const MIN_DIRECTION_BALANCE = 0.36;
const MIN_PROFILE_RANGE = 16;
const MIN_PROFILE_COUNT = 8;

function measureProfile(pixels: Uint8Array, startIndex: number, stride: number): Profile {
  let previous = pixels[startIndex]!;
  let minimum = previous;
  let maximum = previous;
  let maxStep = 0;
  for (let position = 1; position < PROFILE_LENGTH; position++) {
    const value = pixels[startIndex + position * stride]!;
    const step = value > previous ? value - previous : previous - value;
    maxStep = step > maxStep ? step : maxStep;
    minimum = value < minimum ? value : minimum;
    maximum = value > maximum ? value : maximum;
    previous = value;
  }
  return {maximum, range: maximum - minimum, maxStep};
}

/** A blank page has too few contrasting profiles to judge, and does not count as blurred. */
function isDefocused(profiles: Profile[]): boolean {
  const values = profiles
    .filter(({range}) => range >= MIN_PROFILE_RANGE)
    .map(({maxStep, range}) => maxStep / range);
  return values.length >= MIN_PROFILE_COUNT && getQuantile(values, 0.7) < MIN_STEEPNESS;
}

/** Camera shake flattens the steps in its direction and leaves those across it. */
function isShaken(rows: Profile[], columns: Profile[]): boolean {
  const steps = [rows, columns].map(profiles =>
    getQuantile(
      profiles.map(({maxStep}) => maxStep),
      0.97,
    ),
  );
  const largerStep = Math.max(...steps);
  return largerStep >= MIN_PROFILE_RANGE && Math.min(...steps) < MIN_DIRECTION_BALANCE * largerStep;
}

/** Judges the `region` (normalised) of the photo from short runs of pixels in both directions. */
export function findPhotoWarning(frame: LumaFrame, region: Quad): PhotoWarning | null {
  const {pixels, width, height} = frame;
  const homography = createHomography(denormaliseQuad(region, frame));
  const rows: Profile[] = [];
  const columns: Profile[] = [];
  for (let index = 0; index < GRID_SIZE * GRID_SIZE; index++) {
    const {x, y} = applyHomography(homography, {
      x: 0.1 + (0.75 * (index % GRID_SIZE)) / GRID_SIZE,
      y: 0.05 + (0.85 * index) / (GRID_SIZE * GRID_SIZE),
    });
    if (x + PROFILE_LENGTH < width && y + PROFILE_LENGTH < height) {
      const startIndex = Math.floor(y) * width + Math.floor(x);
      rows.push(measureProfile(pixels, startIndex, 1));
      columns.push(measureProfile(pixels, startIndex, width));
    }
  }
  if (
    getQuantile(
      rows.map(({maximum}) => maximum),
      0.75,
    ) < MIN_PAPER_BRIGHTNESS
  ) {
    return 'dark';
  }
  return isDefocused(rows) || isDefocused(columns) || isShaken(rows, columns) ? 'blurred' : null;
}

/** True when even the brightest part of a viewfinder frame is too dark to be well-lit paper. */
export function isFrameDark({pixels}: LumaFrame): boolean {
  const sampleCount = GRID_SIZE * GRID_SIZE;
  const samples = Array.from(
    {length: sampleCount},
    (_, index) => pixels[Math.floor((index * pixels.length) / sampleCount)]!,
  );
  return getQuantile(samples, 0.95) < MIN_PAPER_BRIGHTNESS;
}
