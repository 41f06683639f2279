import libheif from 'libheif-js/wasm-bundle.js';
import {ExtractionError} from '../ExtractionError.ts';
import {EXTRACTION_LIMITS} from '../limits.ts';
import {assertPixelCount} from './assertPixelCount.ts';
import type {Raster} from './raster.ts';

/** Removes the padding at the end of each row, in place. */
function packRows({data, width, height, channels}: Raster, stride: number): Raster {
  const rowLength = width * channels;
  for (let row = 1; stride > rowLength && row < height; row++) {
    data.copyWithin(row * rowLength, row * stride, row * stride + rowLength);
  }
  return {data: data.subarray(0, rowLength * height), width, height, channels};
}

/**
 * Decodes the primary image and returns the copy that `shrinkRaster` makes of it. The full-size
 * raster lives in libheif's memory, because a second one of a 48 MP photo would exceed 1 GB.
 * libheif applies the container's rotation and mirroring, which supersede EXIF in HEIC.
 */
export async function decodeHeic(
  content: Buffer,
  shrinkRaster: (raster: Raster) => Promise<Raster>,
): Promise<Raster> {
  const decoder = new libheif.HeifDecoder();
  const images = decoder.decode(content);
  try {
    const image = images.find(candidate => candidate.is_primary()) ?? images[0];
    if (!image) {
      throw new ExtractionError('damaged', 'The HEIC file contains no image.');
    }
    assertPixelCount(
      {width: image.get_width(), height: image.get_height()},
      EXTRACTION_LIMITS.heicPixelCount,
    );
    const channels = image.has_alpha_channel() ? 4 : 3;
    const decoded = await libheif.heif_js_decode_image2(
      image.handle,
      libheif.heif_colorspace.heif_colorspace_RGB,
      libheif.heif_chroma[
        channels === 4 ? 'heif_chroma_interleaved_RGBA' : 'heif_chroma_interleaved_RGB'
      ],
    );
    const plane = decoded.channels?.[0];
    if (!plane) {
      throw new ExtractionError('damaged', `The HEIC image cannot be decoded: ${decoded.message}`);
    }
    return await shrinkRaster(packRows({...plane, channels}, plane.stride)).finally(() =>
      libheif.heif_image_release(decoded.image),
    );
  } finally {
    images.forEach(image => image.free());
    libheif.heif_context_free(decoder.decoder);
  }
}
