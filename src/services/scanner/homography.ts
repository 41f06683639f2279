import type {Point, Quad, Size} from './geometry';

/** A 3×3 projective transform in row-major order. */
export type Homography = readonly [
  number,
  number,
  number,
  number,
  number,
  number,
  number,
  number,
  number,
];

/** The focal length of a phone's main camera (about 28 mm equivalent) over the image's longer side. */
const FOCAL_LENGTH_RATIO = 0.8;

/** Returns the transform from the unit square to the convex `quad`. */
export function createHomography([a, b, c, d]: Quad): Homography {
  const sumX = a.x - b.x + c.x - d.x;
  const sumY = a.y - b.y + c.y - d.y;
  const determinant = (b.x - c.x) * (d.y - c.y) - (d.x - c.x) * (b.y - c.y);
  const g = (sumX * (d.y - c.y) - (d.x - c.x) * sumY) / determinant;
  const h = ((b.x - c.x) * sumY - sumX * (b.y - c.y)) / determinant;
  // prettier-ignore
  return [
    b.x - a.x + g * b.x, d.x - a.x + h * d.x, a.x,
    b.y - a.y + g * b.y, d.y - a.y + h * d.y, a.y,
    g, h, 1,
  ];
}

export function invertHomography([a, b, c, d, e, f, g, h, i]: Homography): Homography {
  const scale = 1 / (a * (e * i - f * h) - b * (d * i - f * g) + c * (d * h - e * g));
  // prettier-ignore
  return [
    scale * (e * i - f * h), scale * (c * h - b * i), scale * (b * f - c * e),
    scale * (f * g - d * i), scale * (a * i - c * g), scale * (c * d - a * f),
    scale * (d * h - e * g), scale * (b * g - a * h), scale * (a * e - b * d),
  ];
}

export function applyHomography(matrix: Homography, {x, y}: Point): Point {
  const divisor = matrix[6] * x + matrix[7] * y + matrix[8];
  return {
    x: (matrix[0] * x + matrix[1] * y + matrix[2]) / divisor,
    y: (matrix[3] * x + matrix[4] * y + matrix[5]) / divisor,
  };
}

/**
 * Returns the page's width divided by its height with perspective removed, by back-projecting `quad`
 * (in pixels of an image of `size`) through a pinhole camera.
 */
export function estimateAspectRatio(quad: Quad, {width, height}: Size): number {
  const [a, b, , d, e, , g, h] = createHomography(quad);
  const focalLength = FOCAL_LENGTH_RATIO * Math.max(width, height);
  const pageWidth = Math.hypot(a - (g * width) / 2, d - (g * height) / 2, g * focalLength);
  const pageHeight = Math.hypot(b - (h * width) / 2, e - (h * height) / 2, h * focalLength);
  return pageWidth / pageHeight;
}
