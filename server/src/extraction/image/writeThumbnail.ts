import sharp, {type Sharp} from 'sharp';

const QUALITY = 75;
export const THUMBNAIL_SIZE = {width: 240, height: 320};
const WHITE_LEVEL = 255;
/** From this mean level, a page is small print on white, which downscaling turns pale grey. */
const SPARSE_PAGE_MEAN_LEVEL = 245;
const SPARSE_PAGE_CONTRAST_GAIN = 3;

/** Writes the top of `page`. */
export async function writeThumbnail(page: Sharp, filePath: string): Promise<void> {
  const {data, info} = await page
    .resize({...THUMBNAIL_SIZE, fit: 'cover', position: 'top', kernel: 'linear'})
    .raw()
    .toBuffer({resolveWithObject: true});
  const meanLevel = data.reduce((sum, level) => sum + level, 0) / data.length;
  const gain = meanLevel >= SPARSE_PAGE_MEAN_LEVEL ? SPARSE_PAGE_CONTRAST_GAIN : 1;
  await sharp(data, {raw: {width: info.width, height: info.height, channels: info.channels}})
    .linear(gain, WHITE_LEVEL * (1 - gain))
    .jpeg({quality: QUALITY})
    .toFile(filePath);
}
