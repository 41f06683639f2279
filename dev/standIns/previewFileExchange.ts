import type {FilePicker} from '../../src/platform/FilePicker';
import type {ShareSheet} from '../../src/platform/ShareSheet';
import type {ExternalFile} from '../../src/platform/types';

export function toExternalFile(file: File): ExternalFile {
  return {uri: URL.createObjectURL(file), name: file.name, sizeBytes: file.size};
}

function openFileInput(accept: string, maxCount: number): Promise<ExternalFile[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
    multiple: maxCount > 1,
    hidden: true,
  });
  document.body.append(input);
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => {
      resolve([...(input.files ?? [])].slice(0, maxCount).map(toExternalFile));
      input.remove();
    };
    input.click();
  });
}

export function createPreviewFilePicker(): FilePicker {
  return {
    pickFiles: () => openFileInput('', Infinity),
    pickPhotos: maxCount => openFileInput('image/*,.heic', maxCount),
    takePhoto: () => openFileInput('image/*', 1),
  };
}

/** Sharing a file downloads it. */
export function createPreviewShareSheet(): ShareSheet {
  return {
    async shareFiles(files) {
      for (const {uri, name} of files) {
        Object.assign(document.createElement('a'), {href: uri, download: name}).click();
      }
    },
  };
}
