import {readFile} from 'node:fs/promises';
import {createRequire} from 'node:module';
import {init, type WrappedPdfiumModule} from '@embedpdf/pdfium';

/** PDFium's C API, compiled to WebAssembly. Handles and pointers are numbers. */
export type Pdfium = WrappedPdfiumModule;

export async function loadPdfium(): Promise<Pdfium> {
  const wasmPath = createRequire(import.meta.url).resolve('@embedpdf/pdfium/pdfium.wasm');
  const api = await init({wasmBinary: new Uint8Array(await readFile(wasmPath)).buffer});
  api.PDFiumExt_Init();
  return api;
}

/** Allocates `byteCount` bytes of PDFium's heap for the duration of `readMemory`. */
export function allocateMemory<Result>(
  {pdfium}: Pdfium,
  byteCount: number,
  readMemory: (pointer: number) => Result,
): Result {
  const pointer = pdfium.wasmExports.malloc(byteCount);
  try {
    return readMemory(pointer);
  } finally {
    pdfium.wasmExports.free(pointer);
  }
}

const OUTPUT_BYTE_COUNTS = {i32: 4, float: 4, double: 8};

/** Calls a function that writes `count` consecutive numbers to output parameters, and returns them. */
export function readOutputs<Outputs extends number[]>(
  api: Pdfium,
  type: keyof typeof OUTPUT_BYTE_COUNTS,
  count: Outputs['length'],
  callFunction: (...pointers: Outputs) => unknown,
): Outputs {
  const byteCount = count * OUTPUT_BYTE_COUNTS[type];
  return allocateMemory(api, byteCount, firstPointer => {
    api.pdfium.HEAPU8.fill(0, firstPointer, firstPointer + byteCount);
    const pointers: number[] = [];
    for (let index = 0; index < count; index++) {
      pointers.push(firstPointer + index * OUTPUT_BYTE_COUNTS[type]);
    }
    callFunction(...(pointers as Outputs));
    return pointers.map(pointer => api.pdfium.getValue(pointer, type)) as Outputs;
  });
}

export type Pair = [number, number];
export type Quadruple = [number, number, number, number];
