import {readFile} from '@dr.pogodin/react-native-fs';
import {Skia} from '@shopify/react-native-skia';
import type {PhotoProcessor} from '../PhotoProcessor';
import {createSkiaPhotoProcessor} from '../skia/photoProcessor';
import {convertUriToPath} from './fileUris';

/**
 * On Android, `Skia.Data.fromURI` never settles for a missing file, such as a page that was deleted
 * while it waited for cropping. That would block every later photo.
 */
export function createPhotoProcessor(): PhotoProcessor {
  return createSkiaPhotoProcessor(async uri =>
    Skia.Data.fromBase64(await readFile(convertUriToPath(uri), 'base64')),
  );
}
