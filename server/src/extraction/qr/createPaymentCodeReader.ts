import {readFile} from 'node:fs/promises';
import {createRequire} from 'node:module';
import {prepareZXingModule, readBarcodes} from 'zxing-wasm/reader';
import type {PageRegion} from '../../domain/documentFields.ts';
import {createRaster, openRaster, rotateSize, type Raster, type Rotation} from '../image/raster.ts';
import {getPageRegion} from '../text/buildTextPage.ts';
import {rotateBoxWithPage} from '../text/textBox.ts';
import {parsePaymentCode, type PaymentDetails} from './parsePaymentCode.ts';

export interface PaymentCode extends PaymentDetails {
  region: PageRegion;
}

/** The region of a result refers to the page after `rotation`. */
export type PaymentCodeReader = (
  page: Raster,
  pageNumber: number,
  rotation: Rotation,
) => Promise<PaymentCode[]>;

export async function createPaymentCodeReader(): Promise<PaymentCodeReader> {
  // Without `wasmBinary`, the library downloads its module from a CDN.
  const wasmPath = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
  prepareZXingModule({overrides: {wasmBinary: new Uint8Array(await readFile(wasmPath)).buffer}});

  return async (page, pageNumber, rotation) => {
    const {data, width, height} =
      page.channels === 4 ? page : await createRaster(openRaster(page).ensureAlpha());
    const barcodes = await readBarcodes(
      {data: new Uint8ClampedArray(data.buffer, data.byteOffset, data.length), width, height},
      {
        formats: ['QRCode'],
        tryRotate: false,
        tryInvert: false,
        tryDownscale: false,
        textMode: 'Plain',
      },
    );
    return barcodes.flatMap(({text, position: {topLeft, topRight, bottomRight}}) => {
      const details = parsePaymentCode(text);
      const side = Math.hypot(topRight.x - topLeft.x, topRight.y - topLeft.y);
      const [centerX, centerY] = [(topLeft.x + bottomRight.x) / 2, (topLeft.y + bottomRight.y) / 2];
      const box = rotateBoxWithPage(
        {centerX, centerY, width: side, height: side, angle: 0},
        page,
        rotation,
      );
      return details
        ? [{...details, region: getPageRegion([box], rotateSize(page, rotation), pageNumber)}]
        : [];
    });
  };
}
