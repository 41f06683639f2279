import type {Raster, Size} from '../image/raster.ts';
import type {TextBox} from '../text/textBox.ts';

/** Below this range of grey values a crop is blank, and stretching would amplify noise. */
const MIN_CONTRAST = 48;
const CONTRAST_SAMPLE_SIZE = {width: 120, height: 10};
const CONTRAST_OUTLIER_SHARE = 0.02;

function stretchContrast(pixels: Uint8Array): void {
  let [darkest, lightest] = [255, 0];
  for (let index = 0; index < pixels.length; index++) {
    darkest = Math.min(darkest, pixels[index]!);
    lightest = Math.max(lightest, pixels[index]!);
  }
  const factor = 255 / Math.max(MIN_CONTRAST, lightest - darkest);
  for (let index = 0; index < pixels.length; index++) {
    pixels[index] = 255 - (lightest - pixels[index]!) * factor;
  }
}

/** Resamples `box` of a greyscale image bilinearly to upright pixels. */
export function sampleBox(image: Raster, box: TextBox, {width, height}: Size): Uint8Array {
  const {data: source, width: stride} = image;
  const [maxX, maxY] = [Math.max(0, image.width - 1.001), Math.max(0, image.height - 1.001)];
  const [cosine, sine] = [Math.cos(box.angle), Math.sin(box.angle)];
  const data = new Uint8Array(width * height);
  for (let row = 0; row < height; row++) {
    const across = ((row + 0.5) / height - 0.5) * box.height;
    for (let column = 0; column < width; column++) {
      const along = ((column + 0.5) / width - 0.5) * box.width;
      const x = Math.min(maxX, Math.max(0, box.centerX - 0.5 + along * cosine - across * sine));
      const y = Math.min(maxY, Math.max(0, box.centerY - 0.5 + along * sine + across * cosine));
      const fractionX = x - Math.floor(x);
      const index = Math.floor(y) * stride + Math.floor(x);
      const upper = source[index]! * (1 - fractionX) + source[index + 1]! * fractionX;
      const lower =
        source[index + stride]! * (1 - fractionX) + source[index + stride + 1]! * fractionX;
      data[row * width + column] = upper + (lower - upper) * (y - Math.floor(y)) + 0.5;
    }
  }
  return data;
}

/** Returns `box` of a greyscale image as an upright crop of `size` at full contrast. */
export function cropTextBox(image: Raster, box: TextBox, size: Size): Raster {
  const data = sampleBox(image, box, size);
  stretchContrast(data);
  return {...size, data, channels: 1};
}

/** Returns the difference between ink and paper in `box`, relative to the lighter one. */
export function measureContrast(image: Raster, box: TextBox): number {
  const pixels = sampleBox(image, {...box, height: 0.6 * box.height}, CONTRAST_SAMPLE_SIZE).sort();
  const outlierCount = Math.floor(CONTRAST_OUTLIER_SHARE * pixels.length);
  return 1 - pixels[outlierCount]! / Math.max(1, pixels.at(-outlierCount)!);
}
