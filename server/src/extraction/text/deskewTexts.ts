import type {Size} from '../image/raster.ts';
import {getWeightedMedian, type PositionedText} from './textBox.ts';

export interface DeskewedText extends PositionedText {
  left: number;
  right: number;
  y: number;
}

/** Rows within about this many glyph heights share a slope. */
const SLOPE_WINDOW = 4;
/** A box that deviates further from the page's skew, in radians, is a stamp or a margin note. */
const MAX_SLOPE = 0.15;
/** The weight that pulls a row's slope towards the page's, equal to one box of 8 glyph heights. */
const PAGE_SLOPE_WEIGHT = 64;

/**
 * Rotates the texts by the page's skew, then removes the slope that remains around each row,
 * which perspective and curled paper cause.
 */
export function deskewTexts(texts: PositionedText[], pageSize: Size): DeskewedText[] {
  const skew = getWeightedMedian(
    texts.map(({box}) => box),
    box => box.angle,
  );
  const [cosine, sine] = [Math.cos(skew), Math.sin(skew)];
  const rotatedTexts = texts.map((text): DeskewedText => {
    const {centerX, centerY, width, height, angle} = text.box;
    const [offsetX, offsetY] = [centerX - pageSize.width / 2, centerY - pageSize.height / 2];
    const x = pageSize.width / 2 + offsetX * cosine + offsetY * sine;
    const y = pageSize.height / 2 - offsetX * sine + offsetY * cosine;
    const extent = Math.abs(angle - skew) < Math.PI / 4 ? width : height;
    return {...text, left: x - extent / 2, right: x + extent / 2, y};
  });

  const alignedTexts = rotatedTexts.filter(({box}) => Math.abs(box.angle - skew) < MAX_SLOPE);
  if (alignedTexts.every(({box}) => box.angle === skew)) {
    return rotatedTexts;
  }
  const pivotX =
    alignedTexts.reduce((sum, {left, right}) => sum + left + right, 0) / 2 / alignedTexts.length;
  return rotatedTexts.map(text => {
    let [slopeSum, weightSum] = [0, PAGE_SLOPE_WEIGHT];
    for (const {box, y} of alignedTexts) {
      const distance = (y - text.y) / (SLOPE_WINDOW * box.height);
      const weight = (box.width / box.height) ** 2 * Math.exp(-(distance ** 2));
      slopeSum += weight * (box.angle - skew);
      weightSum += weight;
    }
    return {...text, y: text.y - ((text.left + text.right) / 2 - pivotX) * (slopeSum / weightSum)};
  });
}
