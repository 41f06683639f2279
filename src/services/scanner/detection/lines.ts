import type {Size} from '../geometry';
import type {Segment} from './segments';

/** The points `(x, y) + position × (directionX, directionY)`. The direction is a unit vector. */
export interface Line {
  x: number;
  y: number;
  directionX: number;
  directionY: number;
}

interface FittedLine extends Line {
  segment: Segment;
  halfLength: number;
}

const MAX_SEGMENT_COUNT = 110;
const ORIENTATION_BIN_COUNT = 4;
const MAX_LINES_PER_BIN = 11;
const MAX_LINE_COUNT = 28;
const MIN_MERGE_COSINE = Math.cos((12 * Math.PI) / 180);
const MAX_MERGE_DISTANCE = 1;
/** The largest distance between two segments' centres, over the sum of their half lengths. */
const MAX_MERGE_REACH = 2.5;

function fitLine(segment: Segment): FittedLine {
  const x = segment.sumX / segment.count;
  const y = segment.sumY / segment.count;
  const varianceX = segment.sumXX / segment.count - x * x;
  const varianceY = segment.sumYY / segment.count - y * y;
  const covariance = segment.sumXY / segment.count - x * y;
  const angle = Math.atan2(2 * covariance, varianceX - varianceY) / 2;
  const halfLength = Math.sqrt(3 * (varianceX + varianceY));
  return {x, y, directionX: Math.cos(angle), directionY: Math.sin(angle), segment, halfLength};
}

function addSegments(first: Segment, second: Segment): Segment {
  return {
    count: first.count + second.count,
    sumX: first.sumX + second.sumX,
    sumY: first.sumY + second.sumY,
    sumXX: first.sumXX + second.sumXX,
    sumXY: first.sumXY + second.sumXY,
    sumYY: first.sumYY + second.sumYY,
    weight: first.weight + second.weight,
  };
}

/** Positive on the side that the normal `(-directionY, directionX)` points to. */
export function getSignedDistance(line: Line, x: number, y: number): number {
  return (y - line.y) * line.directionX - (x - line.x) * line.directionY;
}

export function getAbsoluteCosine(first: Line, second: Line): number {
  const cosine = first.directionX * second.directionX + first.directionY * second.directionY;
  return cosine < 0 ? -cosine : cosine;
}

/** Returns the position on `line` at which `other` crosses it. */
export function getIntersectionPosition(line: Line, other: Line): number {
  const sine = line.directionX * other.directionY - line.directionY * other.directionX;
  return getSignedDistance(other, line.x, line.y) / sine;
}

function areCollinear(line: FittedLine, other: FittedLine): boolean {
  if (getAbsoluteCosine(line, other) < MIN_MERGE_COSINE) {
    return false;
  }
  const reach = MAX_MERGE_REACH * (line.halfLength + other.halfLength);
  if ((other.x - line.x) ** 2 + (other.y - line.y) ** 2 > reach * reach) {
    return false;
  }
  const sine = line.directionX * other.directionY - line.directionY * other.directionX;
  const centreDistance = Math.abs(getSignedDistance(line, other.x, other.y));
  return centreDistance + (Math.abs(sine) * other.halfLength) / 2 <= MAX_MERGE_DISTANCE;
}

function getOrientationBin(line: Line): number {
  const halfTurns = Math.atan2(line.directionY, line.directionX) / Math.PI + 1;
  return Math.round(halfTurns * ORIENTATION_BIN_COUNT) % ORIENTATION_BIN_COUNT;
}

/**
 * Joins collinear segments and returns the heaviest lines. Each orientation has a quota, so that
 * wood grain or stripes cannot displace the short sides of a receipt.
 */
export function selectLines(segments: Segment[]): Line[] {
  const lines: FittedLine[] = [];
  for (const segment of segments.slice(0, MAX_SEGMENT_COUNT)) {
    const fitted = fitLine(segment);
    const index = lines.findIndex(line => areCollinear(line, fitted));
    if (index === -1) {
      lines.push(fitted);
    } else {
      lines[index] = fitLine(addSegments(lines[index]!.segment, segment));
    }
  }
  const binCounts = new Uint8Array(ORIENTATION_BIN_COUNT);
  return lines
    .sort((first, second) => second.segment.weight - first.segment.weight)
    .filter(line => ++binCounts[getOrientationBin(line)]! <= MAX_LINES_PER_BIN)
    .slice(0, MAX_LINE_COUNT);
}

export function getFrameBorders({width, height}: Size): Line[] {
  return [
    {x: 0, y: 0, directionX: 1, directionY: 0},
    {x: 0, y: height, directionX: 1, directionY: 0},
    {x: 0, y: 0, directionX: 0, directionY: 1},
    {x: width, y: 0, directionX: 0, directionY: 1},
  ];
}
