import {getCorner, getDistance, mapQuad, type Point, type Quad, UNIT_QUAD} from '../geometry';
import {createEdgeProfile} from './edgeProfile';
import type {GradientField} from './gradients';
import {getIntersectionPosition, type Line} from './lines';

/** A side of a clockwise quad. `(x, y)` is its midpoint, and its normal points inwards. */
export interface Side extends Line {
  length: number;
}

export interface FittedSide extends Side {
  /** The best edge evidence near the side, from 0 to 1. */
  support: number;
}

/** Each end of a side is tried at these offsets, as shares of the side's length. */
const OFFSET_RATIOS = [-0.06, -0.04, -0.02, 0, 0.02, 0.04, 0.06];
const SHIFT_RATIOS = [0, -0.01, 0.01, -0.02, 0.02, -0.03, 0.03, -0.04, 0.04, -0.05, 0.05];
const DARK_INSIDE_WEIGHT = 0.3;
/** Positions with at least this share of the best support are averaged. */
const MIN_SUPPORT_RATIO = 0.6;
/** A side with less support, such as one on the frame's border, stays where it is. */
const MIN_FIT_SUPPORT = 0.2;

function createSide(start: Point, end: Point): Side {
  const length = getDistance(start, end);
  return {
    x: (start.x + end.x) / 2,
    y: (start.y + end.y) / 2,
    directionX: (end.x - start.x) / length,
    directionY: (end.y - start.y) / length,
    length,
  };
}

/** Side `index` runs from corner `index` to the next one. */
export function getSides(quad: Quad): Side[] {
  return quad.map((corner, index) => createSide(corner, getCorner(quad, index + 1)));
}

/** The inverse of `getSides`. */
export function intersectSides(sides: Side[]): Quad {
  return mapQuad(UNIT_QUAD, (_, index) => {
    const side = sides[index]!;
    const position = getIntersectionPosition(side, sides[(index + 3) % 4]!);
    return {x: side.x + position * side.directionX, y: side.y + position * side.directionY};
  });
}

function moveEnds(side: Side, startRatio: number, endRatio: number): Side {
  const {x, y, directionX, directionY, length} = side;
  const getPoint = (along: number, across: number): Point => ({
    x: x + length * (along * directionX - across * directionY),
    y: y + length * (along * directionY + across * directionX),
  });
  return createSide(getPoint(-0.5, startRatio), getPoint(0.5, endRatio));
}

function measureSupport(field: GradientField, side: Side): number {
  const {risingSums, fallingSums} = createEdgeProfile(field, side, side.length / 2);
  const sampleCount = risingSums.length - 1;
  const sum = risingSums[sampleCount]! + DARK_INSIDE_WEIGHT * fallingSums[sampleCount]!;
  return sum / Math.max(1, sampleCount);
}

/**
 * Moves a side to the edge evidence along its whole length. The search extrapolates each side from
 * a segment, which is imprecise when the segment is short.
 */
export function fitSide(field: GradientField, side: Side): FittedSide {
  const trials = OFFSET_RATIOS.flatMap(startRatio =>
    OFFSET_RATIOS.map(endRatio => ({
      startRatio,
      endRatio,
      support: measureSupport(field, moveEnds(side, startRatio, endRatio)),
    })),
  );
  const support = Math.max(...trials.map(trial => trial.support));
  if (support < MIN_FIT_SUPPORT) {
    return {...side, support};
  }
  let weightSum = 0;
  let startSum = 0;
  let endSum = 0;
  for (const trial of trials) {
    const weight = Math.max(0, trial.support - MIN_SUPPORT_RATIO * support);
    weightSum += weight;
    startSum += weight * trial.startRatio;
    endSum += weight * trial.endRatio;
  }
  return {...moveEnds(side, startSum / weightSum, endSum / weightSum), support};
}

/** Moves a side, without turning it, to the strongest edge nearby. */
export function shiftSide(field: GradientField, side: Side): Side {
  return SHIFT_RATIOS.map(ratio => moveEnds(side, ratio, ratio))
    .map(shifted => ({...shifted, support: measureSupport(field, shifted)}))
    .reduce((first, second) => (second.support > first.support ? second : first));
}
