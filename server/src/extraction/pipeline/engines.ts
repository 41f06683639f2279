import {createOcrEngine, type OcrEngine} from '../ocr/createOcrEngine.ts';
import {loadPdfium, type Pdfium} from '../pdf/pdfium.ts';
import {createPaymentCodeReader, type PaymentCodeReader} from '../qr/createPaymentCodeReader.ts';
import {createLazyLoader} from '../createLazyLoader.ts';

/** The models and WebAssembly modules of one process. Each loads on first use. */
export interface Engines {
  getOcrEngine(): Promise<OcrEngine>;
  getPdfium(): Promise<Pdfium>;
  getPaymentCodeReader(): Promise<PaymentCodeReader>;
}

export function createEngines(threadCount: number): Engines {
  return {
    getOcrEngine: createLazyLoader(() => createOcrEngine(threadCount)),
    getPdfium: createLazyLoader(loadPdfium),
    getPaymentCodeReader: createLazyLoader(createPaymentCodeReader),
  };
}
