import {z} from 'zod';
import {
  clampToUnitSquare,
  denormaliseQuad,
  getCorner,
  getDistance,
  getSignedArea,
  isConvexQuad,
  mapQuad,
  type Point,
  type Quad,
  type Size,
} from './geometry';
import {
  createHomography,
  estimateAspectRatio,
  type Homography,
  invertHomography,
} from './homography';

// A limit on the area, rather than on the longer side, keeps the print of a long receipt legible.
const MAX_OUTPUT_PIXEL_COUNT = 4_000_000;
const MAX_OUTPUT_SIDE = 4096;
const MIN_CROP_AREA = 0.005;
const MIN_CROP_SIDE = 0.04;

const pointSchema = z.object({x: z.number(), y: z.number()});
const quadSchema = z.tuple([pointSchema, pointSchema, pointSchema, pointSchema]).readonly();

export const pageLayoutSchema = z.object({
  /** Of the upright photo, in pixels. All corners are normalised to it. */
  photoSize: z.object({width: z.number(), height: z.number()}),
  /** Null keeps the whole photo. */
  corners: quadSchema.nullable(),
  /** The detector's best guess, which the corner adjuster offers. */
  detectedCorners: quadSchema.nullable(),
  /** Clockwise, from 0 to 3. */
  quarterTurns: z.number(),
  warning: z.enum(['dark', 'blurred']).nullable(),
});

/** How a photo becomes a page. */
export type PageLayout = z.infer<typeof pageLayoutSchema>;
export type PageEdit = Partial<Pick<PageLayout, 'corners' | 'quarterTurns'>>;

export interface RenderPlan extends Size {
  /** From the photo's pixels to the page's. */
  transform: Homography;
}

/** Plans the crop, perspective correction, rotation and downscaling as one transform. */
export function planRendering(corners: Quad, quarterTurns: number, photoSize: Size): RenderPlan {
  const cornersInPixels = denormaliseQuad(corners, photoSize);
  const quad = mapQuad(cornersInPixels, (_, index) =>
    getCorner(cornersInPixels, index - quarterTurns),
  );
  const aspectRatio = estimateAspectRatio(quad, photoSize);
  const longestWidth = Math.max(getDistance(quad[0], quad[1]), getDistance(quad[3], quad[2]));
  const exactWidth = Math.min(
    longestWidth,
    Math.sqrt(MAX_OUTPUT_PIXEL_COUNT * aspectRatio),
    MAX_OUTPUT_SIDE * Math.min(1, aspectRatio),
  );
  const width = Math.max(1, Math.round(exactWidth));
  const height = Math.max(1, Math.round(exactWidth / aspectRatio));
  const [a, b, c, d, e, f, g, h, i] = invertHomography(createHomography(quad));
  return {
    width,
    height,
    transform: [a * width, b * width, c * width, d * height, e * height, f * height, g, h, i],
  };
}

/** Returns `corners` with one corner moved, or unchanged if that would fold or collapse the crop. */
export function moveCorner(corners: Quad, cornerIndex: number, target: Point): Quad {
  const moved = mapQuad(corners, (corner, index) =>
    index === cornerIndex ? clampToUnitSquare(target) : corner,
  );
  const isUsable =
    isConvexQuad(moved) &&
    getSignedArea(moved) >= MIN_CROP_AREA &&
    [-1, 1].every(
      offset =>
        getDistance(getCorner(moved, cornerIndex), getCorner(moved, cornerIndex + offset)) >=
        MIN_CROP_SIDE,
    );
  return isUsable ? moved : corners;
}
