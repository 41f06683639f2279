import * as database from 'idb-keyval';
import {MAX_FILE_SIZE_BYTES} from '../../server/src/domain/limits';
import type {SharedFile, ShareIntake} from '../../src/platform/ShareIntake';
import {createEmitter} from '../../src/utils/createEmitter';
import {toExternalFile} from './previewFileExchange';

export interface PreviewShareIntake extends ShareIntake {
  receiveFiles(files: File[]): Promise<void>;
}

function toSharedFile([id, file]: [string, File]): SharedFile {
  return {
    ...toExternalFile(file),
    id,
    rejection: file.size > MAX_FILE_SIZE_BYTES ? 'too_large' : null,
  };
}

/** Dropping files on the page shares them with the app. */
export function createPreviewShareIntake(): PreviewShareIntake {
  const store = database.createStore('slipstack-shared-files', 'files');
  const changeEmitter = createEmitter();

  async function receiveFiles(files: File[]): Promise<void> {
    // The keys sort in the order of arrival.
    const entries = files.map((file, index): [string, File] => [
      `${Date.now()}-${String(index).padStart(4, '0')}`,
      file,
    ]);
    await database.setMany(entries, store);
    changeEmitter.emit();
  }

  window.addEventListener('dragover', event => event.preventDefault());
  window.addEventListener('drop', event => {
    event.preventDefault();
    receiveFiles([...(event.dataTransfer?.files ?? [])]);
  });
  return {
    receiveFiles,
    getSharedFiles: async () => (await database.entries<string, File>(store)).map(toSharedFile),
    removeSharedFiles: ids => database.delMany(ids, store),
    subscribe: changeEmitter.subscribe,
  };
}
