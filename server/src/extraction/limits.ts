/** Input limits of extraction. Input beyond a limit fails before the expensive work starts. */
export const EXTRACTION_LIMITS = {
  imagePixelCount: 110_000_000,
  /** The HEIC decoder holds the whole image in memory several times. */
  heicPixelCount: 52_000_000,
  pdfPageCount: 100,
  /** OCR takes seconds per page, so more scanned pages would only run into the timeout. */
  ocrPageCount: 50,
  /** Not counting Base64 attachments, which are not parsed. */
  xmlCharacterCount: 8_000_000,
  xmlDepth: 64,
  xmlTagCount: 400_000,
  timeoutMs: 300_000,
} as const;
