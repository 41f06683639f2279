import type {Point} from '../geometry';
import {createEdgeProfile, getSampleIndex, type EdgeProfile} from './edgeProfile';
import type {GradientField} from './gradients';
import {
  getAbsoluteCosine,
  getFrameBorders,
  getIntersectionPosition,
  getSignedDistance,
  type Line,
} from './lines';

export interface SearchLine {
  line: Line;
  /** Null for a frame border, which stands in for a side of the page that is out of view. */
  profile: EdgeProfile | null;
  /** Indexed by the other line. Undefined where the two lines cannot form a corner. */
  crossings: (Crossing | undefined)[];
}

export interface Crossing extends Point {
  position: number;
  sampleIndex: number;
}

const MAX_CORNER_COSINE = Math.cos((52 * Math.PI) / 180);
const MAX_CORNER_OVERHANG_RATIO = 0.06;
const MIN_SIDE_SUPPORT = 0.2;
const FRAME_BORDER_SUPPORT = 0.33;
/** Paper is usually brighter than its background, so an edge that is darker inside counts less. */
const DARK_INSIDE_WEIGHT = 0.65;
const OVERSHOOT_SAMPLE_COUNT = 5;
const OVERSHOOT_PENALTY = 0.7;
const MIN_CONTINUATION_SUPPORT = 0.45;

export function createSearchLines(field: GradientField, lines: Line[]): SearchLine[] {
  const allLines = [...lines, ...getFrameBorders(field)];
  const overhang = MAX_CORNER_OVERHANG_RATIO * Math.max(field.width, field.height);
  return allLines.map((line, index) => {
    const profile = index < lines.length ? createEdgeProfile(field, line) : null;
    const crossings = allLines.map(other => {
      if (getAbsoluteCosine(line, other) > MAX_CORNER_COSINE) {
        return undefined;
      }
      const position = getIntersectionPosition(line, other);
      const x = line.x + position * line.directionX;
      const y = line.y + position * line.directionY;
      const isInView =
        x > -overhang && y > -overhang && x < field.width + overhang && y < field.height + overhang;
      const sampleIndex = profile ? getSampleIndex(profile, position) : 0;
      return isInView ? {x, y, position, sampleIndex} : undefined;
    });
    return {line, profile, crossings};
  });
}

/**
 * Returns the mean edge strength between two corners, less a penalty when the edge continues past
 * them: the side of a page ends at its corners, but a table edge or a cut through the page does not.
 */
export function measureSide(side: SearchLine, from: Crossing, to: Crossing, inside: Point): number {
  const {line, profile} = side;
  if (!profile) {
    return FRAME_BORDER_SUPPORT;
  }
  const isRising = getSignedDistance(line, inside.x, inside.y) > 0;
  const brightSums = isRising ? profile.risingSums : profile.fallingSums;
  const darkSums = isRising ? profile.fallingSums : profile.risingSums;
  const start = Math.min(from.sampleIndex, to.sampleIndex);
  const end = Math.max(from.sampleIndex, to.sampleIndex);
  const bright = brightSums[end]! - brightSums[start]!;
  const dark = darkSums[end]! - darkSums[start]!;
  const sums = bright >= dark ? brightSums : darkSums;
  const before = sums[start]! - sums[Math.max(0, start - OVERSHOOT_SAMPLE_COUNT)]!;
  const after = sums[Math.min(sums.length - 1, end + OVERSHOOT_SAMPLE_COUNT)]! - sums[end]!;
  const overshoot = (before + after) / (2 * OVERSHOOT_SAMPLE_COUNT);
  const support = (bright + DARK_INSIDE_WEIGHT * dark) / Math.max(1, end - start);
  return support * (1 - OVERSHOOT_PENALTY * overshoot);
}

/** True when an edge spans enough of the interval to be a side, whichever side is brighter. */
export function isPossibleSide(
  {profile}: SearchLine,
  from: Crossing,
  to: Crossing,
  minLength: number,
): boolean {
  if (Math.abs(to.position - from.position) < minLength) {
    return false;
  }
  if (!profile) {
    return true;
  }
  const {risingSums, fallingSums} = profile;
  const start = from.sampleIndex;
  const end = to.sampleIndex;
  const sum = risingSums[end]! - risingSums[start]! + fallingSums[end]! - fallingSums[start]!;
  return sum / (end - start) >= MIN_SIDE_SUPPORT;
}

/** True when the edge along `side` goes on beyond `corner`, away from `otherCorner`. */
export function continuesPastCorner(
  {profile}: SearchLine,
  corner: Crossing,
  otherCorner: Crossing,
): boolean {
  if (!profile) {
    return false;
  }
  const {risingSums, fallingSums, step} = profile;
  const direction = Math.sign(corner.position - otherCorner.position);
  const start = corner.sampleIndex;
  const end = getSampleIndex(profile, corner.position + direction * OVERSHOOT_SAMPLE_COUNT * step);
  const sum = risingSums[end]! - risingSums[start]! + fallingSums[end]! - fallingSums[start]!;
  return Math.abs(sum) / OVERSHOOT_SAMPLE_COUNT >= MIN_CONTINUATION_SUPPORT;
}
