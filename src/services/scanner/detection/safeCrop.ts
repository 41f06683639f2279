import type {LumaFrame} from '../../../platform/Camera';
import {
  clampToUnitSquare,
  containsPoint,
  denormaliseQuad,
  getCorner,
  getDistance,
  isConvexQuad,
  mapQuad,
  normaliseQuad,
  offsetQuad,
  type Quad,
} from '../geometry';
import {CONCLUSIVE_CONFIDENCE} from './detectPage';
import {CELL_SIZE, findPrintCells, type PrintCell} from './printCells';
import {getQuantile} from './quantile';

/** Margins to try, as shares of the image's longer side. The wider one covers curled paper. */
const MARGIN_RATIOS = [0.004, 0.02];
const NEIGHBOUR_DISTANCE = 1.5 * CELL_SIZE;

// Brightness limits, relative to the paper inside the detection.
const MIN_SHADED_PAPER_RATIO = 0.3;
const MIN_PAPER_RATIO = 0.8;
const MAX_INK_RATIO = 0.6;

const SIDE_SAMPLE_COUNT = 40;
const NEAR_DISTANCES = [3, 8];
const FAR_DISTANCES = [8, 16, 28, 44];

/** A word covers adjacent cells, whereas a crumb or a screw head covers one. */
function containsWord(cells: PrintCell[]): boolean {
  return cells.some(cell =>
    cells.some(other => other !== cell && getDistance(cell, other) <= NEIGHBOUR_DISTANCE),
  );
}

/** Returns the grey levels along a side of `page` moved outwards by `distance`, as far as it is in view. */
function sampleSide(frame: LumaFrame, page: Quad, sideIndex: number, distance: number): number[] {
  const start = getCorner(page, sideIndex);
  const end = getCorner(page, sideIndex + 1);
  const scale = distance / getDistance(start, end);
  const values: number[] = [];
  for (let index = 0.5; index < SIDE_SAMPLE_COUNT; index++) {
    const ratio = index / SIDE_SAMPLE_COUNT;
    const x = Math.floor(start.x + ratio * (end.x - start.x) + scale * (end.y - start.y));
    const y = Math.floor(start.y + ratio * (end.y - start.y) - scale * (end.x - start.x));
    if (x >= 0 && y >= 0 && x < frame.width && y < frame.height) {
      values.push(frame.pixels[y * frame.width + x]!);
    }
  }
  return values;
}

/** True when ink lies just outside the side and paper follows: the side is a logo's or a barcode's. */
function bordersOnGraphic(frame: LumaFrame, page: Quad, sideIndex: number): boolean {
  const sampleAt = (distance: number): number[] => sampleSide(frame, page, sideIndex, distance);
  const paperBrightness = getQuantile(sampleAt(-6), 0.8);
  const hasInk = NEAR_DISTANCES.map(sampleAt).some(
    values => values.length > 0 && getQuantile(values, 0.3) < MAX_INK_RATIO * paperBrightness,
  );
  return (
    hasInk &&
    FAR_DISTANCES.some(distance => getQuantile(sampleAt(distance), 0.75) >= 0.92 * paperBrightness)
  );
}

/**
 * Returns `corners` (normalised) with the smallest margin that leaves no print outside, or null when
 * there is none. This rejects a box printed on the page, a shadow's edge and one of two receipts.
 */
export function findSafeCrop(frame: LumaFrame, corners: Quad, confidence: number): Quad | null {
  const page = denormaliseQuad(corners, frame);
  if (page.some((_, sideIndex) => bordersOnGraphic(frame, page, sideIndex))) {
    return null;
  }
  const printCells = findPrintCells(frame);
  const pageCells = printCells.filter(cell => containsPoint(page, cell));
  const paperBrightness = getQuantile(
    pageCells.map(cell => cell.brightness),
    0.5,
  );
  // Outside a conclusive detection, marks on a darker ground are the table's texture.
  const minRatio = confidence >= CONCLUSIVE_CONFIDENCE ? MIN_PAPER_RATIO : MIN_SHADED_PAPER_RATIO;
  const paperCells = printCells.filter(cell => cell.brightness >= minRatio * paperBrightness);
  for (const marginRatio of MARGIN_RATIOS) {
    const widened = offsetQuad(page, marginRatio * Math.max(frame.width, frame.height));
    const crop = mapQuad(normaliseQuad(widened, frame), clampToUnitSquare);
    const cropInPixels = denormaliseQuad(crop, frame);
    const lostCells = paperCells.filter(cell => !containsPoint(cropInPixels, cell));
    if (isConvexQuad(crop) && !containsWord(lostCells)) {
      return crop;
    }
  }
  return null;
}
