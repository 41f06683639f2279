import {MAX_FILE_SIZE_BYTES} from '../domain/limits.ts';

/** Input limits of extraction. Input beyond a limit fails before the expensive work starts. */
export const EXTRACTION_LIMITS = {
  imagePixelCount: 110_000_000,
  /** The HEIC decoder holds the whole image in memory several times. */
  heicPixelCount: 52_000_000,
  pdfPageCount: 100,
  xmlByteCount: MAX_FILE_SIZE_BYTES,
  xmlDepth: 64,
  xmlTagCount: 400_000,
  timeoutMs: 240_000,
} as const;
