import {readFile} from 'node:fs/promises';
import {crc32} from 'node:zlib';
import sharp from 'sharp';
import {describe, expect, it} from 'vitest';
import {generateLandscapePhoto, generateReceiptImage} from '../../../dev/fixtures/index.ts';
import {decodeImage} from '../../../src/extraction/image/decodeImage.ts';
import {openRaster} from '../../../src/extraction/image/raster.ts';
import {createPageFlow} from '../../../src/extraction/layout/createPageFlow.ts';
import {renderLayout} from '../../../src/extraction/layout/pageLayout.ts';
import {extractSuccessfully, runExtraction} from './testExtraction.ts';

const receipt = await generateReceiptImage();

function renderLines(lines: string[], getColor = (_line: string) => '#222222') {
  const flow = createPageFlow({width: 240, height: Infinity}, 20);
  for (const text of lines) {
    flow.addRow({
      text,
      style: {fontSize: 11, weight: 'Regular', color: getColor(text)},
      span: [0, 1],
    });
  }
  return openRaster(renderLayout({...flow.pages[0]!, height: flow.getHeight()}, 2.5))
    .png()
    .toBuffer();
}

describe('decoding', () => {
  // Each pair is the stored transformation that the orientation tag undoes.
  it.each([
    [1, 0, false],
    [2, 0, true],
    [3, 180, false],
    [4, 180, true],
    [5, 270, true],
    [6, 270, false],
    [7, 90, true],
    [8, 90, false],
  ])('applies EXIF orientation %i', async (orientation, angle, isMirrored) => {
    const upright = sharp({create: {width: 16, height: 16, channels: 3, background: 'black'}});
    const marked = await upright
      .extend({right: 16, bottom: 48, background: 'white'})
      .png()
      .toBuffer();
    const mirrored = await sharp(marked).flop(isMirrored).toBuffer();
    const stored = await sharp(mirrored)
      .rotate(angle)
      .withMetadata({orientation})
      .jpeg()
      .toBuffer();

    const raster = await decodeImage(stored, false);

    expect(raster).toMatchObject({width: 32, height: 64});
    expect(raster.data[0]).toBeLessThan(32);
  });

  it('puts a transparent PNG on white', async () => {
    const background = {r: 0, g: 0, b: 0, alpha: 0};
    const png = await sharp({create: {width: 2, height: 1, channels: 4, background}})
      .png()
      .toBuffer();

    expect([...(await decodeImage(png, false)).data]).toEqual(Array(6).fill(255));
  });

  it.each(['b-w', 'cmyk'])('converts a JPEG in the colour space %s to RGB', async colourSpace => {
    const jpeg = await sharp(receipt.content).toColourspace(colourSpace).jpeg().toBuffer();

    expect((await decodeImage(jpeg, false)).channels).toBe(3);
  });

  it('refuses an image whose header exceeds the pixel limit', async () => {
    const png = await sharp(receipt.content).png().toBuffer();
    png.writeUInt32BE(20_000, 16);
    png.writeUInt32BE(20_000, 20);
    png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);

    expect(await runExtraction(png)).toMatchObject({outcome: 'failed', cause: 'too_large'});
  });

  it('reports a truncated JPEG as damaged', async () => {
    const truncated = receipt.content.subarray(0, receipt.content.length / 2);

    expect(await runExtraction(truncated)).toMatchObject({outcome: 'failed', cause: 'damaged'});
  });
});

describe('OCR', () => {
  it.each([90, 180, 270])(
    'stores a receipt that is turned by %i° upright, with regions to match',
    async angle => {
      const result = await extractSuccessfully(
        await sharp(receipt.content).rotate(angle).toBuffer(),
      );

      expect(result.pages).toMatchObject([{width: receipt.width, height: receipt.height}]);
      expect(result.fields.grossTotal).toBe('12.00');
      expect(result.evidence.vendorName?.region?.y).toBeCloseTo(receipt.regions.vendorName!.y, 1);
    },
  );

  it('keeps labels and amounts in one row on a skewed receipt', async () => {
    const skewed = await sharp(receipt.content).rotate(-55, {background: '#665544'}).toBuffer();

    expect((await extractSuccessfully(skewed)).text).toContain('Subtotal 10.00\nVAT 2.00\n');
  });

  it('reads every line of a very long receipt', async () => {
    const amounts = Array.from({length: 120}, (_, index) => `$${index + 10}.50`);

    const {text} = await extractSuccessfully(await renderLines(amounts));

    expect(text.split('\n')).toEqual(amounts);
  });

  it('reads HEIC', async () => {
    const heic = await readFile(new URL('receipt.heic', import.meta.url));

    expect((await extractSuccessfully(heic)).fields.grossTotal).toBe('12.00');
  });

  it('reads several images as the pages of one document', async () => {
    const result = await extractSuccessfully([
      await renderLines(['First page']),
      await renderLines(['Second page']),
    ]);

    expect(result.pages).toHaveLength(2);
    expect(result.text).toBe('First page\nSecond page');
  });

  it('restores currency symbols and the accents of the vendor', async () => {
    const lines = ['Bäckerei Größer GmbH', 'Summe 12,50 €', 'Betrag £10.75'];

    const {text} = await extractSuccessfully(await renderLines(lines));

    expect(text.split('\n')).toEqual(lines);
  });

  it('ignores text that shows through from the reverse side', async () => {
    const image = await renderLines(['Coffee beans', 'Reverse side', 'Green tea'], line =>
      line === 'Reverse side' ? '#f2f2f2' : '#222222',
    );

    expect((await extractSuccessfully(image)).text).toBe('Coffee beans\nGreen tea');
  });

  it('gives a photo without text a page and a thumbnail, but no invoice', async () => {
    const result = await extractSuccessfully((await generateLandscapePhoto()).content);

    expect(result).toMatchObject({isInvoice: false, pages: [{width: 1200, height: 800}]});
    expect(await sharp(result.thumbnailPath).metadata()).toMatchObject({
      format: 'jpeg',
      width: 240,
    });
  });

  it.each([
    [1, 1],
    [3, 9000],
    [9000, 3],
  ])('finds no invoice in a %i×%i image', async (width, height) => {
    const png = await sharp({create: {width, height, channels: 3, background: 'grey'}})
      .png()
      .toBuffer();

    expect((await extractSuccessfully(png)).isInvoice).toBe(false);
  });
});
