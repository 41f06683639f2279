import type {LumaFrame} from '../../../platform/Camera';
import type {Point} from '../geometry';

/** A square of the image that shows dark strokes on an even, brighter ground. */
export interface PrintCell extends Point {
  /** The grey level of the ground. */
  brightness: number;
}

export const CELL_SIZE = 8;

const STROKE_RADIUS = 3;
const MIN_STROKE_CONTRAST_RATIO = 0.2;
const MIN_STROKE_CONTRAST = 16;
/** The two sides of a stroke differ by at most this share of its contrast. */
const MAX_GROUND_DIFFERENCE_RATIO = 0.4;
const MIN_VERTICAL_STROKE_COUNT = 2;
const MIN_HORIZONTAL_STROKE_COUNT = 2;

/** Returns the ground's grey level if the pixel at `index` is a stroke across `offset`, else 0. */
function getStrokeGround(pixels: Uint8Array, index: number, offset: number): number {
  const before = pixels[index - offset]!;
  const after = pixels[index + offset]!;
  const ground = before < after ? before : after;
  const contrast = ground - pixels[index]!;
  const isStroke =
    contrast >= MIN_STROKE_CONTRAST &&
    contrast >= MIN_STROKE_CONTRAST_RATIO * ground &&
    before + after - 2 * ground <= MAX_GROUND_DIFFERENCE_RATIO * contrast;
  return isStroke ? ground : 0;
}

/** Letters have strokes in both directions, unlike wood grain, rules and edges. */
function measureCell({pixels, width}: LumaFrame, left: number, top: number): number {
  const rowOffset = STROKE_RADIUS * width;
  let verticalCount = 0;
  let horizontalCount = 0;
  let groundSum = 0;
  for (let y = top; y < top + CELL_SIZE; y += 2) {
    for (let index = y * width + left, end = index + CELL_SIZE; index < end; index++) {
      const threshold = pixels[index]! + MIN_STROKE_CONTRAST;
      if (pixels[index + STROKE_RADIUS]! >= threshold) {
        const ground = getStrokeGround(pixels, index, STROKE_RADIUS);
        verticalCount += ground > 0 ? 1 : 0;
        groundSum += ground;
      }
      if (pixels[index + rowOffset]! >= threshold) {
        const ground = getStrokeGround(pixels, index, rowOffset);
        horizontalCount += ground > 0 ? 1 : 0;
        groundSum += ground;
      }
    }
  }
  const isPrint =
    verticalCount >= MIN_VERTICAL_STROKE_COUNT && horizontalCount >= MIN_HORIZONTAL_STROKE_COUNT;
  return isPrint ? groundSum / (verticalCount + horizontalCount) : 0;
}

/** Returns the centres of the cells that look like print, in pixels. */
export function findPrintCells(frame: LumaFrame): PrintCell[] {
  const cells: PrintCell[] = [];
  for (let top = STROKE_RADIUS; top + CELL_SIZE + STROKE_RADIUS <= frame.height; top += CELL_SIZE) {
    for (
      let left = STROKE_RADIUS;
      left + CELL_SIZE + STROKE_RADIUS <= frame.width;
      left += CELL_SIZE
    ) {
      const brightness = measureCell(frame, left, top);
      if (brightness > 0) {
        cells.push({x: left + CELL_SIZE / 2, y: top + CELL_SIZE / 2, brightness});
      }
    }
  }
  return cells;
}
