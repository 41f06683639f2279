import type {LumaFrame} from '../../../platform/Camera';
import {
  clampToUnitSquare,
  denormaliseQuad,
  isConvexQuad,
  mapQuad,
  normaliseQuad,
  type Quad,
} from '../geometry';
import type {PageDetection} from './detectPage';
import {fitSide, getSides, intersectSides, shiftSide, type Side} from './fitSides';
import {findPrintDirection, type PrintDirection} from './printDirection';

/** Sides with this mean support are the straight edges of one sheet. */
const SINGLE_SHEET_SUPPORT = 0.85;
/** A side with less support is faint or out of view, which does not suggest a stack. */
const MIN_STACK_SUPPORT = 0.4;
/** Perspective can explain the skew of the sides across the print, so it is corrected only partly. */
const SKEW_CORRECTION_RATIO = 0.5;

/** Returns the smallest rotation that makes `side` parallel to `angle`. */
function getDeviation(side: Side, angle: number): number {
  return Math.atan(Math.tan(angle - Math.atan2(side.directionY, side.directionX)));
}

function rotateSide(side: Side, rotation: number): Side {
  const angle = Math.atan2(side.directionY, side.directionX) + rotation;
  return {...side, directionX: Math.cos(angle), directionY: Math.sin(angle)};
}

function alignSides(sides: Side[], {angle, sideIndex}: PrintDirection): Side[] {
  const skew =
    (getDeviation(sides[sideIndex + 1]!, angle + Math.PI / 2) +
      getDeviation(sides[(sideIndex + 3) % 4]!, angle + Math.PI / 2)) /
    2;
  return sides.map((side, index) =>
    rotateSide(
      side,
      index % 2 === sideIndex ? getDeviation(side, angle) : SKEW_CORRECTION_RATIO * skew,
    ),
  );
}

/**
 * Improves an inconclusive detection in a still. The outline of a loose stack mixes the edges of
 * several sheets, and the direction of the print in `frame` tells which belong to the top one.
 */
export function refineCorners({corners, field}: PageDetection, frame: LumaFrame): Quad {
  const sides = getSides(denormaliseQuad(corners, field)).map(side => fitSide(field, side));
  let quad = intersectSides(sides);
  const supports = sides.map(side => side.support);
  const meanSupport = supports.reduce((sum, support) => sum + support) / supports.length;
  if (meanSupport < SINGLE_SHEET_SUPPORT && Math.min(...supports) >= MIN_STACK_SUPPORT) {
    const direction = findPrintDirection(frame, denormaliseQuad(normaliseQuad(quad, field), frame));
    if (direction) {
      quad = intersectSides(
        alignSides(getSides(quad), direction).map(side => fitSide(field, shiftSide(field, side))),
      );
    }
  }
  const refinedCorners = mapQuad(normaliseQuad(quad, field), clampToUnitSquare);
  return isConvexQuad(refinedCorners) ? refinedCorners : corners;
}
