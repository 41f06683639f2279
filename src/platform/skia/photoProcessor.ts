import {
  AlphaType,
  ColorType,
  FilterMode,
  ImageFormat,
  MipmapMode,
  Skia,
  type SkData,
  type SkImage,
} from '@shopify/react-native-skia';
import type {DecodedPhoto, PhotoProcessor} from '../PhotoProcessor';

const JPEG_QUALITY = 85;

interface RenderTarget {
  width: number;
  height: number;
  transform: readonly number[];
}

/** Draws on a CPU surface, which unlike a GPU surface also works while the app is in the background. */
function renderImage<Result>(
  image: SkImage,
  {width, height, transform}: RenderTarget,
  readSnapshot: (snapshot: SkImage) => Result,
): Result {
  const surface = Skia.Surface.Make(width, height);
  if (!surface) {
    throw new Error(`Skia could not allocate a surface of ${width}×${height} pixels`);
  }
  let snapshot: SkImage | undefined;
  try {
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color('white'));
    canvas.concat([...transform]);
    canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Linear);
    snapshot = surface.makeImageSnapshot();
    return readSnapshot(snapshot);
  } finally {
    snapshot?.dispose();
    surface.dispose();
  }
}

function wrapImage(image: SkImage): DecodedPhoto {
  return {
    width: image.width(),
    height: image.height(),
    readPixels(width, height) {
      const transform = [width / image.width(), 0, 0, 0, height / image.height(), 0, 0, 0, 1];
      const format = {width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul};
      const pixels = renderImage(image, {width, height, transform}, snapshot =>
        snapshot.readPixels(0, 0, format),
      );
      if (!pixels || pixels instanceof Float32Array) {
        throw new Error(`Skia could not read ${width}×${height} pixels as RGBA_8888`);
      }
      return {pixels, width, height};
    },
    renderJpeg: (width, height, transform) =>
      renderImage(image, {width, height, transform}, snapshot =>
        snapshot.encodeToBase64(ImageFormat.JPEG, JPEG_QUALITY),
      ),
    dispose: () => image.dispose(),
  };
}

export function createSkiaPhotoProcessor(
  readData: (uri: string) => Promise<SkData> = uri => Skia.Data.fromURI(uri),
): PhotoProcessor {
  return {
    async decodePhoto(uri) {
      const data = await readData(uri);
      try {
        const image = Skia.Image.MakeImageFromEncoded(data);
        if (!image) {
          throw new Error(`Skia could not decode the image at uri ${uri}`);
        }
        return wrapImage(image);
      } finally {
        data.dispose();
      }
    },
  };
}
