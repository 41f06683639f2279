import type {Size} from '../image/raster.ts';
import type {TextBox} from '../text/textBox.ts';

const PIXEL_THRESHOLD = 0.3;
const MIN_MEAN_PROBABILITY = 0.5;
const MIN_SIDE = 2;
/** The detector marks a shrunken core of each line; this ratio restores the line's outline. */
const EXPANSION_RATIO = 1.6;
/** The principal axis of a component that is less elongated says little about its direction. */
const MIN_ELONGATION = 2.5;

/** The pixel coordinates of one connected component of the probability map. */
interface Component {
  xs: number[];
  ys: number[];
}

function findComponents(probabilities: Float32Array, {width, height}: Size): Component[] {
  const components: Component[] = [];
  const isVisited = new Uint8Array(width * height);
  for (let startIndex = 0; startIndex < isVisited.length; startIndex++) {
    if (probabilities[startIndex]! < PIXEL_THRESHOLD || isVisited[startIndex]) {
      continue;
    }
    const [xs, ys]: [number[], number[]] = [[], []];
    let probabilitySum = 0;
    const visitPixel = (x: number, y: number): void => {
      const index = y * width + x;
      const isInside = x >= 0 && x < width && y >= 0 && y < height;
      if (isInside && !isVisited[index] && probabilities[index]! >= PIXEL_THRESHOLD) {
        isVisited[index] = 1;
        probabilitySum += probabilities[index]!;
        xs.push(x);
        ys.push(y);
      }
    };
    visitPixel(startIndex % width, Math.floor(startIndex / width));
    for (let index = 0; index < xs.length; index++) {
      const x = xs[index]!;
      const y = ys[index]!;
      visitPixel(x - 1, y);
      visitPixel(x + 1, y);
      visitPixel(x, y - 1);
      visitPixel(x, y + 1);
    }
    if (probabilitySum / xs.length >= MIN_MEAN_PROBABILITY) {
      components.push({xs, ys});
    }
  }
  return components;
}

function getPrincipalAngle({xs, ys}: Component): number {
  const meanX = xs.reduce((sum, x) => sum + x, 0) / xs.length;
  const meanY = ys.reduce((sum, y) => sum + y, 0) / ys.length;
  let [varianceX, varianceY, covariance] = [0, 0, 0];
  for (let index = 0; index < xs.length; index++) {
    const offsetX = xs[index]! - meanX;
    const offsetY = ys[index]! - meanY;
    varianceX += offsetX * offsetX;
    varianceY += offsetY * offsetY;
    covariance += offsetX * offsetY;
  }
  return Math.atan2(2 * covariance, varianceX - varianceY) / 2;
}

function fitBox({xs, ys}: Component, angle: number): TextBox {
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  let [start, end, top, bottom] = [Infinity, -Infinity, Infinity, -Infinity];
  for (let index = 0; index < xs.length; index++) {
    const along = xs[index]! * cosine + ys[index]! * sine;
    const across = ys[index]! * cosine - xs[index]! * sine;
    start = Math.min(start, along);
    end = Math.max(end, along);
    top = Math.min(top, across);
    bottom = Math.max(bottom, across);
  }
  const [along, across] = [(start + end) / 2, (top + bottom) / 2];
  return {
    centerX: along * cosine - across * sine + 0.5,
    centerY: along * sine + across * cosine + 0.5,
    width: end - start,
    height: bottom - top,
    angle,
  };
}

/** Returns the mean direction of undirected lines, between -π/2 and π/2. */
function getDominantAngle(boxes: TextBox[]): number {
  const sumComponent = (getComponent: (angle: number) => number): number =>
    boxes.reduce((sum, box) => sum + (box.width - box.height) * getComponent(2 * box.angle), 0);
  return Math.atan2(sumComponent(Math.sin), sumComponent(Math.cos)) / 2;
}

function expandBox(box: TextBox): TextBox {
  const margin = (box.width * box.height * EXPANSION_RATIO) / (2 * (box.width + box.height));
  return {...box, width: box.width + 2 * margin, height: box.height + 2 * margin};
}

/**
 * Converts the detector's probability map to one box per run of text. All boxes point within 90°
 * of one direction, which is either the reading direction or its opposite.
 */
export function findTextBoxes(probabilities: Float32Array, size: Size): TextBox[] {
  const candidates = findComponents(probabilities, size)
    .map(component => ({component, box: fitBox(component, getPrincipalAngle(component))}))
    .filter(({box}) => Math.min(box.width, box.height) >= MIN_SIDE);
  const dominantAngle = getDominantAngle(candidates.map(({box}) => box));
  return candidates.map(({component, box}) => {
    if (box.width < MIN_ELONGATION * box.height) {
      return expandBox(fitBox(component, dominantAngle));
    }
    const halfTurnCount = Math.round((dominantAngle - box.angle) / Math.PI);
    return expandBox({...box, angle: box.angle + halfTurnCount * Math.PI});
  });
}
