/** Writes labelled photos of generated receipts, for `bench:edges`. */
import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import {BACKGROUNDS} from '../../dev/receiptPhotos/backgrounds';
import {composePhoto} from '../../dev/receiptPhotos/composePhoto';
import {createReceiptImage} from '../../dev/receiptPhotos/receiptSvg';

const ITEM_COUNTS = [2, 5, 12, 24, 40];

async function generatePhotos(outputDirectory: string, firstSeed: number): Promise<void> {
  await mkdir(outputDirectory, {recursive: true});
  const labels = [];
  let seed = firstSeed;
  for (const [backgroundName, background] of Object.entries(BACKGROUNDS)) {
    for (const itemCount of ITEM_COUNTS) {
      seed++;
      const {svg, width, height} = createReceiptImage(seed, itemCount, new Date(2025, 0, 8));
      const pixels = await sharp(Buffer.from(svg)).ensureAlpha().raw().toBuffer();
      const size = seed % 4 === 0 ? {width: 1600, height: 1200} : {width: 1200, height: 1600};
      const photo = composePhoto(
        {pixels, width, height},
        {seed, size, background, maxRotationDegrees: 30, shadowStrength: seed % 3 === 0 ? 0.4 : 0},
      );
      const file = `${backgroundName}-${itemCount}-items.jpg`;
      await sharp(photo.pixels, {raw: {...size, channels: 4}}).toFile(
        path.join(outputDirectory, file),
      );
      labels.push({file, expected: {corners: photo.corners.map(({x, y}) => [x, y])}});
    }
  }
  await writeFile(path.join(outputDirectory, 'labels.json'), JSON.stringify(labels, null, 2));
}

const [outputDirectory, seedArgument = '0'] = process.argv.slice(2);
if (!outputDirectory || !/^\d+$/.test(seedArgument)) {
  console.error('Usage: npm run generate:photos -- OUTPUT_DIRECTORY [SEED]');
  process.exit(2);
}
generatePhotos(outputDirectory, Number(seedArgument)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
