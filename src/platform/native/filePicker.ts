import {errorCodes, isErrorWithCode, pick} from '@react-native-documents/picker';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import type {Camera} from '../Camera';
import type {FilePicker} from '../FilePicker';
import type {ExternalFile} from '../types';

function convertAssets(response: ImagePickerResponse): ExternalFile[] {
  if (response.errorCode) {
    throw new Error(`Image picker failed with ${response.errorCode}: ${response.errorMessage}`);
  }
  return (response.assets ?? []).flatMap(({uri, fileName, fileSize}) =>
    uri ? [{uri, name: fileName ?? 'Photo', sizeBytes: fileSize ?? null}] : [],
  );
}

export function createFilePicker(camera: Camera): FilePicker {
  return {
    async pickFiles() {
      try {
        // No type filter: providers mislabel XML and HEIC files, and the content decides anyway.
        const files = await pick({mode: 'import', allowMultiSelection: true});
        return files.map(({uri, name, size}) => ({uri, name: name ?? 'File', sizeBytes: size}));
      } catch (error) {
        if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
          return [];
        }
        throw error;
      }
    },

    async pickPhotos(maxCount) {
      return convertAssets(
        await launchImageLibrary({
          mediaType: 'photo',
          selectionLimit: maxCount,
          // Skia has no HEIC codec.
          assetRepresentationMode: 'compatible',
        }),
      );
    },

    async takePhoto() {
      // Android requires the permission here too, because the manifest declares it.
      if ((await camera.requestPermission()) !== 'granted') {
        throw new Error('takePhoto requires the camera permission, which is denied.');
      }
      return convertAssets(await launchCamera({mediaType: 'photo', quality: 0.9}));
    },
  };
}
