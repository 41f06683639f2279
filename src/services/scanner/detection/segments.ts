import {getEdgeStrength, type GradientField} from './gradients';

/** The sums that a least-squares line fit needs. Those of two pixel sets can be added. */
export interface Segment {
  count: number;
  sumX: number;
  sumY: number;
  sumXX: number;
  sumXY: number;
  sumYY: number;
  /** The sum of the pixels' edge strengths. */
  weight: number;
}

const MIN_PIXEL_COUNT = 6;
const MIN_ALIGNMENT_SQUARED = Math.cos((22 * Math.PI) / 180) ** 2;

/** Marks the pixels whose gradient is a local maximum across the edge. */
function findEdgePixels(field: GradientField): {isUnvisited: Uint8Array; indexes: number[]} {
  const {width, gradientX, gradientY, magnitudes, noiseThreshold} = field;
  const isUnvisited = new Uint8Array(magnitudes.length);
  const indexes: number[] = [];
  for (let index = width, end = magnitudes.length - width; index < end; index++) {
    const magnitude = magnitudes[index]!;
    if (magnitude >= noiseThreshold) {
      const dx = gradientX[index]!;
      const dy = gradientY[index]!;
      const stride = dx * dx > dy * dy ? 1 : width;
      if (magnitude > magnitudes[index - stride]! && magnitude >= magnitudes[index + stride]!) {
        isUnvisited[index] = 1;
        indexes.push(index);
      }
    }
  }
  return {isUnvisited, indexes};
}

function createSegment(field: GradientField, region: Int32Array, count: number): Segment {
  const segment = {count, sumX: 0, sumY: 0, sumXX: 0, sumXY: 0, sumYY: 0, weight: 0};
  let magnitudeSum = 0;
  for (let position = 0; position < count; position++) {
    const index = region[position]!;
    const column = index % field.width;
    const x = column + 0.5;
    const y = (index - column) / field.width + 0.5;
    segment.sumX += x;
    segment.sumY += y;
    segment.sumXX += x * x;
    segment.sumXY += x * y;
    segment.sumYY += y * y;
    magnitudeSum += field.magnitudes[index]!;
  }
  segment.weight = count * getEdgeStrength(magnitudeSum / count, field.noiseThreshold) ** 2;
  return segment;
}

/** Groups connected edge pixels of similar gradient direction. The heaviest segment is first. */
export function findSegments(field: GradientField): Segment[] {
  const {width, gradientX, gradientY, magnitudes} = field;
  const {isUnvisited, indexes} = findEdgePixels(field);
  const offsets = [-width - 1, -width, -width + 1, -1, 1, width - 1, width, width + 1];
  const region = new Int32Array(indexes.length);
  const segments: Segment[] = [];
  for (const seedIndex of indexes) {
    if (isUnvisited[seedIndex] === 0) {
      continue;
    }
    isUnvisited[seedIndex] = 0;
    region[0] = seedIndex;
    let count = 1;
    let directionX = gradientX[seedIndex]! / magnitudes[seedIndex]!;
    let directionY = gradientY[seedIndex]! / magnitudes[seedIndex]!;
    for (let position = 0; position < count; position++) {
      const centreIndex = region[position]!;
      for (let offsetIndex = 0; offsetIndex < 8; offsetIndex++) {
        const index = centreIndex + offsets[offsetIndex]!;
        if (isUnvisited[index] !== 1) {
          continue;
        }
        const dx = gradientX[index]!;
        const dy = gradientY[index]!;
        const dot = dx * directionX + dy * directionY;
        const normProduct =
          (dx * dx + dy * dy) * (directionX * directionX + directionY * directionY);
        if (dot > 0 && dot * dot >= MIN_ALIGNMENT_SQUARED * normProduct) {
          isUnvisited[index] = 0;
          region[count++] = index;
          directionX += dx / magnitudes[index]!;
          directionY += dy / magnitudes[index]!;
        }
      }
    }
    if (count >= MIN_PIXEL_COUNT) {
      segments.push(createSegment(field, region, count));
    }
  }
  return segments.sort((first, second) => second.weight - first.weight);
}
