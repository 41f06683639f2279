/** 8-bit RGBA in row-major order. */
export interface RgbaFrame {
  pixels: Uint8Array;
  width: number;
  height: number;
}

/** A photo with its EXIF orientation applied. It holds native memory until `dispose`. */
export interface DecodedPhoto {
  width: number;
  height: number;
  /** Returns the whole photo scaled to `width` × `height`. */
  readPixels(width: number, height: number): RgbaFrame;
  /**
   * Returns a base64 JPEG of `width` × `height`. `transform` is a row-major 3×3 matrix from the
   * photo's pixels to the output's.
   */
  renderJpeg(width: number, height: number, transform: readonly number[]): string;
  dispose(): void;
}

export interface PhotoProcessor {
  /** Rejects when the file at `uri` is not a supported image. */
  decodePhoto(uri: string): Promise<DecodedPhoto>;
}
