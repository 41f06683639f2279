import type {PhotoProcessor, RgbaFrame} from '../../src/platform/PhotoProcessor';

export interface MemoryPhotoProcessorOptions {
  /** Returns the bytes of the file at `uri`. */
  getContent(uri: string): Uint8Array | undefined;
  /** Returns what the photo with these bytes shows. The default is an even, bright grey. */
  getFrame?(content: Uint8Array): RgbaFrame;
}

function createBlankFrame(): RgbaFrame {
  return {pixels: new Uint8Array(4 * 48 * 64).fill(200), width: 48, height: 64};
}

/**
 * Stands in for Skia. A rendered page is the photo's bytes followed by `|<width>x<height>`, so that a
 * test can tell which photo it came from.
 */
export function createMemoryPhotoProcessor({
  getContent,
  getFrame = createBlankFrame,
}: MemoryPhotoProcessorOptions): PhotoProcessor {
  return {
    async decodePhoto(uri) {
      const content = getContent(uri);
      if (!content) {
        throw new Error(`No file exists at uri ${uri}`);
      }
      const frame = getFrame(content);
      return {
        width: frame.width,
        height: frame.height,
        readPixels: () => frame,
        renderJpeg: (width, height) =>
          btoa(`${String.fromCharCode(...content)}|${width}x${height}`),
        dispose: () => {},
      };
    },
  };
}
