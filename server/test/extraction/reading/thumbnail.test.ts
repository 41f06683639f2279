import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import sharp from 'sharp';
import {expect, it, onTestFinished} from 'vitest';
import {writeThumbnail} from '../../../src/extraction/image/writeThumbnail.ts';

/** Returns the darkest level in the thumbnail of a page with one thin black line. */
async function measureLineLevel(background) {
  const directory = await mkdtemp(join(tmpdir(), 'slipstack-thumbnail-'));
  onTestFinished(() => rm(directory, {recursive: true}));
  const line = {width: 1200, height: 2, channels: 3, background: 'black'} as const;
  const page = await sharp({create: {width: 1200, height: 1600, channels: 3, background}})
    .composite([{input: {create: line}, left: 0, top: 202}])
    .jpeg()
    .toBuffer();
  const filePath = join(directory, 'thumbnail.jpg');
  await writeThumbnail(sharp(page), filePath);
  return (await sharp(filePath).stats()).channels[0]?.min;
}

it('keeps thin print on a white page dark', async () => {
  expect(await measureLineLevel('white')).toBeLessThan(80);
});

it('leaves the contrast of a darker page unchanged', async () => {
  expect(await measureLineLevel('#cccccc')).toBeGreaterThan(100);
});
