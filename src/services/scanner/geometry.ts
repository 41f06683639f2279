export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rectangle extends Point, Size {}

/** Corners in the order top-left, top-right, bottom-right, bottom-left. The y axis points down. */
export type Quad = readonly [Point, Point, Point, Point];

/** The whole image in normalised coordinates, where both axes run from 0 to 1. */
export const UNIT_QUAD: Quad = [
  {x: 0, y: 0},
  {x: 1, y: 0},
  {x: 1, y: 1},
  {x: 0, y: 1},
];

export function mapQuad(quad: Quad, transform: (corner: Point, index: number) => Point): Quad {
  return [
    transform(quad[0], 0),
    transform(quad[1], 1),
    transform(quad[2], 2),
    transform(quad[3], 3),
  ];
}

/** Returns the corner at `index`, which wraps around in both directions. */
export function getCorner(quad: Quad, index: number): Point {
  return quad[((index % 4) + 4) % 4]!;
}

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(second.x - first.x, second.y - first.y);
}

/** Positive when `point` is on the clockwise side of the line from `start` to `end`. */
export function getCrossProduct(start: Point, end: Point, point: Point): number {
  return (end.x - start.x) * (point.y - start.y) - (end.y - start.y) * (point.x - start.x);
}

/** Positive for clockwise polygons. */
export function getSignedArea(polygon: readonly Point[]): number {
  let doubleArea = 0;
  polygon.forEach((point, index) => {
    const next = polygon[(index + 1) % polygon.length]!;
    doubleArea += point.x * next.y - next.x * point.y;
  });
  return doubleArea / 2;
}

export function getCentre([a, b, c, d]: Quad): Point {
  return {x: (a.x + b.x + c.x + d.x) / 4, y: (a.y + b.y + c.y + d.y) / 4};
}

/** True when the corners are clockwise and every interior angle is below 180°. */
export function isConvexQuad(quad: Quad): boolean {
  return quad.every(
    (corner, index) =>
      getCrossProduct(corner, getCorner(quad, index + 1), getCorner(quad, index + 2)) > 0,
  );
}

export function containsPoint([a, b, c, d]: Quad, point: Point): boolean {
  return (
    getCrossProduct(a, b, point) >= 0 &&
    getCrossProduct(b, c, point) >= 0 &&
    getCrossProduct(c, d, point) >= 0 &&
    getCrossProduct(d, a, point) >= 0
  );
}

/** Orders the corners of a convex ring clockwise, starting with the most nearly level top side. */
export function orderCorners(ring: Quad): Quad {
  const clockwise: Quad = getSignedArea(ring) < 0 ? [ring[3], ring[2], ring[1], ring[0]] : ring;
  const cosines = clockwise.map((corner, index) => {
    const next = getCorner(clockwise, index + 1);
    return (next.x - corner.x) / getDistance(corner, next);
  });
  const firstIndex = cosines.indexOf(Math.max(...cosines));
  return mapQuad(clockwise, (_, index) => getCorner(clockwise, firstIndex + index));
}

export function normaliseQuad(quad: Quad, {width, height}: Size): Quad {
  return mapQuad(quad, ({x, y}) => ({x: x / width, y: y / height}));
}

export function denormaliseQuad(quad: Quad, {width, height}: Size): Quad {
  return mapQuad(quad, ({x, y}) => ({x: x * width, y: y * height}));
}

export function clampToUnitSquare({x, y}: Point): Point {
  return {x: Math.min(1, Math.max(0, x)), y: Math.min(1, Math.max(0, y))};
}

/** Moves every side of a convex quad outwards by `distance`, or inwards when it is negative. */
export function offsetQuad(quad: Quad, distance: number): Quad {
  return mapQuad(quad, (corner, index) => {
    const previous = getCorner(quad, index - 1);
    const next = getCorner(quad, index + 1);
    const previousLength = getDistance(previous, corner);
    const nextLength = getDistance(next, corner);
    const sine = getCrossProduct(previous, corner, next) / (previousLength * nextLength);
    const scale = distance / sine;
    return {
      x:
        corner.x +
        scale * ((corner.x - previous.x) / previousLength + (corner.x - next.x) / nextLength),
      y:
        corner.y +
        scale * ((corner.y - previous.y) / previousLength + (corner.y - next.y) / nextLength),
    };
  });
}

/** Clips `subject` to the convex, clockwise `clip` (Sutherland–Hodgman). */
function intersectQuads(subject: Quad, clip: Quad): readonly Point[] {
  return clip.reduce<readonly Point[]>((polygon, start, sideIndex) => {
    const end = getCorner(clip, sideIndex + 1);
    return polygon.flatMap((point, index) => {
      const next = polygon[(index + 1) % polygon.length]!;
      const pointSide = getCrossProduct(start, end, point);
      const nextSide = getCrossProduct(start, end, next);
      const vertices = pointSide >= 0 ? [point] : [];
      if (pointSide >= 0 !== nextSide >= 0) {
        const ratio = pointSide / (pointSide - nextSide);
        vertices.push({
          x: point.x + ratio * (next.x - point.x),
          y: point.y + ratio * (next.y - point.y),
        });
      }
      return vertices;
    });
  }, subject);
}

export function getIntersectionOverUnion(first: Quad, second: Quad): number {
  const intersectionArea = getSignedArea(intersectQuads(first, second));
  return intersectionArea / (getSignedArea(first) + getSignedArea(second) - intersectionArea);
}

/** Returns `size` scaled down, never up, so that its longer side is at most `maxSide`. */
export function limitSize({width, height}: Size, maxSide: number): Size {
  const scale = Math.min(1, maxSide / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
