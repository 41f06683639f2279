import {createRequire} from 'node:module';
import {dirname, join} from 'node:path';
import {createWorker, OEM, PSM, type Worker} from 'tesseract.js';
import {createLazyLoader} from '../createLazyLoader.ts';
import {openRaster, type Raster} from '../image/raster.ts';
import type {TextBox} from '../text/textBox.ts';
import {cropTextBox} from './cropTextBox.ts';

export type TesseractLanguage = 'eng' | 'deu' | 'fra' | 'spa';

const CROP_HEIGHT = 48;
const MAX_CROP_WIDTH = 2000;
/** In box heights. The detector often leaves out a symbol that stands apart from its number. */
const HORIZONTAL_MARGIN = 1;
const VERTICAL_MARGIN = 0.15;
const MIN_CONFIDENCE_PERCENT = 40;

/** Reads one line with Tesseract. Resolves to an empty string when it is illegible. */
export type LineReader = (image: Raster, box: TextBox) => Promise<string>;

async function startWorker(language: TesseractLanguage): Promise<Worker> {
  // Without `langPath`, the library downloads the language from a CDN.
  const packageDirectory = dirname(
    createRequire(import.meta.url).resolve(`@tesseract.js-data/${language}`),
  );
  const worker = await createWorker(language, OEM.LSTM_ONLY, {
    langPath: join(packageDirectory, '4.0.0_best_int'),
    cacheMethod: 'none',
  });
  await worker.setParameters({tessedit_pageseg_mode: PSM.SINGLE_LINE, user_defined_dpi: '300'});
  return worker;
}

export function createLineReader(language: TesseractLanguage): LineReader {
  const getWorker = createLazyLoader(() => startWorker(language));
  return async (image, box) => {
    const width = box.width + 2 * HORIZONTAL_MARGIN * box.height;
    const height = box.height * (1 + 2 * VERTICAL_MARGIN);
    const cropWidth = Math.min(MAX_CROP_WIDTH, Math.round((CROP_HEIGHT * width) / height));
    const crop = cropTextBox(
      image,
      {...box, width, height},
      {width: cropWidth, height: CROP_HEIGHT},
    );
    const worker = await getWorker();
    const {data} = await worker.recognize(
      await openRaster(crop).png({compressionLevel: 0}).toBuffer(),
    );
    return data.confidence >= MIN_CONFIDENCE_PERCENT ? data.text.trim() : '';
  };
}
