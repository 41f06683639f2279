import type {LumaFrame} from '../../../platform/Camera';
import {getCentre, getCorner, getDistance, type Point, type Quad} from '../geometry';
import {getQuantile} from './quantile';

export interface PrintDirection {
  /** In radians. */
  angle: number;
  /** 0 when the lines of print run along the quad's sides 0 and 2, and 1 for sides 1 and 3. */
  sideIndex: number;
}

interface InkSample extends Point {
  contrast: number;
}

const STROKE_RADIUS = 2;
const MIN_CONTRAST = 6;
/** Keeps a pen or a cable on the page from outweighing the print. */
const MAX_CONTRAST = 30;
const MARGIN_RATIO = 0.075;
const MAX_GRID_SIZE = 160;
const MAX_SAMPLE_COUNT = 1500;
const MAX_DEVIATION_DEGREES = 14;
/** The best angle must exceed the median sharpness by this factor. */
const MIN_PEAK_RATIO = 1.5;

function interpolatePoints(start: Point, end: Point, ratio: number): Point {
  return {x: start.x + (end.x - start.x) * ratio, y: start.y + (end.y - start.y) * ratio};
}

/** Returns pixels inside `quad` that are darker than their neighbours on both sides. */
function sampleInk({pixels, width}: LumaFrame, [a, b, c, d]: Quad): InkSample[] {
  const rowCount = Math.min(MAX_GRID_SIZE, getDistance(a, d));
  const columnCount = Math.min(MAX_GRID_SIZE, getDistance(a, b));
  const rowOffset = STROKE_RADIUS * width;
  const samples: InkSample[] = [];
  for (let v = MARGIN_RATIO; v < 1 - MARGIN_RATIO; v += 1 / rowCount) {
    const start = interpolatePoints(a, d, v);
    const end = interpolatePoints(b, c, v);
    for (let u = MARGIN_RATIO; u < 1 - MARGIN_RATIO; u += 1 / columnCount) {
      const x = Math.floor(start.x + (end.x - start.x) * u);
      const y = Math.floor(start.y + (end.y - start.y) * u);
      const index = y * width + x;
      const ground = Math.max(
        Math.min(pixels[index - STROKE_RADIUS]!, pixels[index + STROKE_RADIUS]!),
        Math.min(pixels[index - rowOffset]!, pixels[index + rowOffset]!),
      );
      const contrast = ground - pixels[index]!;
      if (contrast > MIN_CONTRAST) {
        samples.push({x, y, contrast: Math.min(contrast, MAX_CONTRAST)});
      }
    }
  }
  const stride = Math.ceil(samples.length / MAX_SAMPLE_COUNT);
  return samples.filter((_, index) => index % stride === 0);
}

/** Projects the ink along `angle`. The profile is sharpest when `angle` follows the lines of print. */
function measureSharpness(
  samples: InkSample[],
  angle: number,
  centre: Point,
  radius: number,
): number {
  const sine = Math.sin(angle);
  const cosine = Math.cos(angle);
  const offset = radius - centre.y * cosine + centre.x * sine;
  const profile = new Float32Array(2 * radius + 2);
  for (let index = 0; index < samples.length; index++) {
    const {x, y, contrast} = samples[index]!;
    const position = offset + y * cosine - x * sine;
    const bin = Math.floor(position);
    profile[bin]! += contrast * (bin + 1 - position);
    profile[bin + 1]! += contrast * (position - bin);
  }
  let sharpness = 0;
  for (let bin = 2; bin < profile.length; bin++) {
    const step = profile[bin]! - profile[bin - 2]!;
    sharpness += step * step;
  }
  return sharpness;
}

/** Finds the direction of the lines of print inside `quad` (in pixels). Null when there are none. */
export function findPrintDirection(frame: LumaFrame, quad: Quad): PrintDirection | null {
  const samples = sampleInk(frame, quad);
  const centre = getCentre(quad);
  const radius = Math.ceil(Math.max(...quad.map(corner => getDistance(corner, centre))));
  const trials = [0, 1].flatMap(sideIndex => {
    const start = interpolatePoints(
      getCorner(quad, sideIndex),
      getCorner(quad, sideIndex + 3),
      0.5,
    );
    const end = interpolatePoints(
      getCorner(quad, sideIndex + 1),
      getCorner(quad, sideIndex + 2),
      0.5,
    );
    const sideAngle = Math.atan2(end.y - start.y, end.x - start.x);
    return Array.from({length: 2 * MAX_DEVIATION_DEGREES + 1}, (_, step) => {
      const angle = sideAngle + ((step - MAX_DEVIATION_DEGREES) * Math.PI) / 180;
      return {angle, sideIndex, sharpness: measureSharpness(samples, angle, centre, radius)};
    });
  });
  const best = trials.reduce((first, second) =>
    second.sharpness > first.sharpness ? second : first,
  );
  const medianSharpness = getQuantile(
    trials.filter(trial => trial.sideIndex === best.sideIndex).map(trial => trial.sharpness),
    0.5,
  );
  return best.sharpness > MIN_PEAK_RATIO * medianSharpness ? best : null;
}
