import {getCentre, getDistance, getSignedArea, isConvexQuad, orderCorners} from '../geometry';
import type {Point, Quad, Size} from '../geometry';
import type {GradientField} from './gradients';
import {getAbsoluteCosine, type Line} from './lines';
import {
  continuesPastCorner,
  createSearchLines,
  isPossibleSide,
  measureSide,
  type SearchLine,
} from './searchLines';

export interface QuadCandidate {
  /** In pixels of the gradient field. */
  corners: Quad;
  /** Ranks candidates: edge evidence, weighted by size and position. */
  score: number;
  /** The edge evidence of the weakest side that is not a frame border, from 0 to 1. */
  confidence: number;
}

const MIN_OPPOSITE_COSINE = Math.cos((32 * Math.PI) / 180);
const MIN_SIDE_RATIO = 0.07;
const MIN_AREA_RATIO = 0.03;
const MAX_FRAME_BORDER_COUNT = 2;

/** Favours large quads near the centre, which is where people aim the camera. */
function getPlacementWeight(ring: Quad, centre: Point, {width, height}: Size): number {
  const areaRatio = Math.abs(getSignedArea(ring)) / (width * height);
  if (areaRatio < MIN_AREA_RATIO) {
    return 0;
  }
  const offset = getDistance({x: centre.x / width, y: centre.y / height}, {x: 0.5, y: 0.5});
  return areaRatio ** 0.15 * Math.max(0, 1 - 3 * offset * offset);
}

/** True when both neighbours of a side continue past it, as they do at a fold, shadow or banner. */
function cutsThroughPage(lines: SearchLine[], indexes: number[]): boolean {
  return indexes.some((sideIndex, position) => {
    const oppositeIndex = indexes[(position + 2) % 4]!;
    return [1, 3].every(offset => {
      const neighbour = lines[indexes[(position + offset) % 4]!]!;
      return continuesPastCorner(
        neighbour,
        neighbour.crossings[sideIndex]!,
        neighbour.crossings[oppositeIndex]!,
      );
    });
  });
}

/** Scores the quad whose sides lie on the lines at `indexes`, in ring order. */
function evaluateQuad(
  lines: SearchLine[],
  indexes: [number, number, number, number],
  size: Size,
  minScore: number,
): QuadCandidate | null {
  const [a, b, c, d] = indexes;
  const ring: Quad = [
    lines[a]!.crossings[b]!,
    lines[b]!.crossings[c]!,
    lines[c]!.crossings[d]!,
    lines[d]!.crossings[a]!,
  ];
  const centre = getCentre(ring);
  let supportProduct = 1;
  let confidence = 1;
  let borderCount = 0;
  for (let sideIndex = 0; sideIndex < 4; sideIndex++) {
    const side = lines[indexes[sideIndex]!]!;
    const from = side.crossings[indexes[(sideIndex + 3) % 4]!]!;
    const to = side.crossings[indexes[(sideIndex + 1) % 4]!]!;
    const support = measureSide(side, from, to, centre);
    supportProduct *= support;
    if (supportProduct ** 0.25 <= minScore) {
      return null;
    }
    if (side.profile) {
      confidence = Math.min(confidence, support);
    } else {
      borderCount++;
    }
  }
  const score = supportProduct ** 0.25 * getPlacementWeight(ring, centre, size);
  if (score <= minScore || borderCount > MAX_FRAME_BORDER_COUNT) {
    return null;
  }
  const corners = orderCorners(ring);
  if (!isConvexQuad(corners)) {
    return null;
  }
  return {corners, score, confidence: cutsThroughPage(lines, indexes) ? 0 : confidence};
}

/** Returns the quad with the highest score among those that `candidateLines` and the frame borders form. */
export function findBestQuad(field: GradientField, candidateLines: Line[]): QuadCandidate | null {
  const lines = createSearchLines(field, candidateLines);
  const minLength = MIN_SIDE_RATIO * Math.max(field.width, field.height);
  let best: QuadCandidate | null = null;
  let bestScore = 0;
  for (let a = 0; a < lines.length; a++) {
    for (let c = a + 1; c < lines.length; c++) {
      const first = lines[a]!;
      const opposite = lines[c]!;
      if (getAbsoluteCosine(first.line, opposite.line) < MIN_OPPOSITE_COSINE) {
        continue;
      }
      // Line `a` has the lowest index of the four, so each quad is visited once.
      const connectorIndexes: number[] = [];
      for (let b = a + 1; b < lines.length; b++) {
        const connector = lines[b]!;
        const from = connector.crossings[a];
        const to = connector.crossings[c];
        if (!from || !to || !isPossibleSide(connector, from, to, minLength)) {
          continue;
        }
        for (const d of connectorIndexes) {
          if (
            getAbsoluteCosine(connector.line, lines[d]!.line) >= MIN_OPPOSITE_COSINE &&
            isPossibleSide(first, first.crossings[b]!, first.crossings[d]!, minLength) &&
            isPossibleSide(opposite, opposite.crossings[b]!, opposite.crossings[d]!, minLength)
          ) {
            best = evaluateQuad(lines, [a, b, c, d], field, bestScore) ?? best;
            bestScore = best?.score ?? 0;
          }
        }
        connectorIndexes.push(b);
      }
    }
  }
  return best;
}
