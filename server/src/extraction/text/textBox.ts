import type {Rectangle, Rotation, Size} from '../image/raster.ts';

/** A rotated rectangle around one run of text, in pixels. */
export interface TextBox extends Size {
  centerX: number;
  centerY: number;
  /** Reading direction in radians, clockwise from the x axis. `width` extends along it. */
  angle: number;
}

export interface PositionedText {
  box: TextBox;
  text: string;
  confidence: number;
}

export function getBoundingRectangle(boxes: TextBox[]): Rectangle {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const {centerX, centerY, width, height, angle} of boxes) {
    const [cosine, sine] = [Math.abs(Math.cos(angle)), Math.abs(Math.sin(angle))];
    const halfWidth = (width * cosine + height * sine) / 2;
    const halfHeight = (width * sine + height * cosine) / 2;
    left = Math.min(left, centerX - halfWidth);
    right = Math.max(right, centerX + halfWidth);
    top = Math.min(top, centerY - halfHeight);
    bottom = Math.max(bottom, centerY + halfHeight);
  }
  return {left, top, width: right - left, height: bottom - top};
}

/** Rotates `box` clockwise by `angle` about the origin. */
export function rotateBox(box: TextBox, angle: number): TextBox {
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  return {
    ...box,
    centerX: box.centerX * cosine - box.centerY * sine,
    centerY: box.centerX * sine + box.centerY * cosine,
    angle: box.angle + angle,
  };
}

/** Moves `box` by the offsets, then scales it about the origin. */
export function moveAndScaleBox(
  box: TextBox,
  offsetX: number,
  offsetY: number,
  scale = 1,
): TextBox {
  return {
    centerX: (box.centerX + offsetX) * scale,
    centerY: (box.centerY + offsetY) * scale,
    width: box.width * scale,
    height: box.height * scale,
    angle: box.angle,
  };
}

/** Returns the rectangle at `angle` that encloses `boxes` with a margin. */
export function getEnclosingBox(boxes: TextBox[], angle: number, margin = 0): TextBox {
  const {left, top, width, height} = getBoundingRectangle(boxes.map(box => rotateBox(box, -angle)));
  const uprightArea = {
    centerX: left + width / 2,
    centerY: top + height / 2,
    width: width + 2 * margin,
    height: height + 2 * margin,
    angle: 0,
  };
  return rotateBox(uprightArea, angle);
}

/** Returns the equivalent angle in the range -π to π. */
export function normalizeAngle(angle: number): number {
  return Math.atan2(Math.sin(angle), Math.cos(angle));
}

/** Returns the position of `box` after its page of `pageSize` is rotated. */
export function rotateBoxWithPage(box: TextBox, pageSize: Size, rotation: Rotation): TextBox {
  const {centerX: x, centerY: y} = box;
  const centers: Record<Rotation, [number, number]> = {
    0: [x, y],
    90: [pageSize.height - y, x],
    180: [pageSize.width - x, pageSize.height - y],
    270: [y, pageSize.width - x],
  };
  const [centerX, centerY] = centers[rotation];
  return {...box, centerX, centerY, angle: normalizeAngle(box.angle + (rotation * Math.PI) / 180)};
}

/** Returns the page rotation that brings text with the reading direction `angle` upright. */
export function getUprightRotation(angle: number): Rotation {
  const quarterTurnCount = Math.round(-normalizeAngle(angle) / (Math.PI / 2));
  return (((quarterTurnCount + 4) % 4) * 90) as Rotation;
}

/** Returns the median of `getValue` over `boxes`, weighted by text length, or 0 without boxes. */
export function getWeightedMedian(boxes: TextBox[], getValue: (box: TextBox) => number): number {
  const getWeight = (box: TextBox): number => box.width / box.height;
  let remainingWeight = boxes.reduce((sum, box) => sum + getWeight(box), 0) / 2;
  for (const box of boxes.toSorted((first, second) => getValue(first) - getValue(second))) {
    remainingWeight -= getWeight(box);
    if (remainingWeight <= 0) {
      return getValue(box);
    }
  }
  return 0;
}
