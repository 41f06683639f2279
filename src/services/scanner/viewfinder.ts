import {mapQuad, type Quad, type Rectangle, type Size} from './geometry';

/** A page outline, normalised to a viewfinder of `viewfinderSize`. */
export interface ViewfinderOutline {
  corners: Quad;
  viewfinderSize: Size;
}

/** The outline at the moment of a shot. */
export interface ShotOutline extends ViewfinderOutline {
  isScreenLandscape: boolean;
}

/** Returns the largest rectangle with the shape of `content` that is centred inside `container`. */
export function fitInside(content: Size, container: Size): Rectangle {
  const scale = Math.min(container.width / content.width, container.height / content.height);
  const width = content.width * scale;
  const height = content.height * scale;
  return {x: (container.width - width) / 2, y: (container.height - height) / 2, width, height};
}

/**
 * Converts an outline to coordinates normalised to the upright photo. The viewfinder shows the
 * photo's centre, cropped to the viewfinder's shape.
 *
 * The camera orients a photo by the accelerometer, not by the screen. Returns null when they differ,
 * because the direction of the rotation is unknown.
 */
export function mapOutlineToPhoto(
  {corners, viewfinderSize, isScreenLandscape}: ShotOutline,
  photoSize: Size,
): Quad | null {
  if (isScreenLandscape !== photoSize.width > photoSize.height) {
    return null;
  }
  const visible = fitInside(viewfinderSize, photoSize);
  return mapQuad(corners, ({x, y}) => ({
    x: (visible.x + x * visible.width) / photoSize.width,
    y: (visible.y + y * visible.height) / photoSize.height,
  }));
}
