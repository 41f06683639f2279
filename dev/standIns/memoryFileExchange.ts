import type {FilePicker} from '../../src/platform/FilePicker';
import type {OutgoingFile, ShareSheet} from '../../src/platform/ShareSheet';
import type {ExternalFile} from '../../src/platform/types';

export interface MemoryFilePicker extends FilePicker {
  /** Sets what the next picker returns. Without a selection, the picker is cancelled. */
  setNextSelection(files: ExternalFile[]): void;
}

export function createMemoryFilePicker(): MemoryFilePicker {
  let nextSelection: ExternalFile[] = [];

  async function takeSelection(maxCount: number): Promise<ExternalFile[]> {
    const selection = nextSelection.slice(0, maxCount);
    nextSelection = [];
    return selection;
  }

  return {
    setNextSelection(files) {
      nextSelection = files;
    },
    pickFiles: () => takeSelection(Infinity),
    pickPhotos: takeSelection,
    takePhoto: () => takeSelection(1),
  };
}

export interface MemoryShareSheet extends ShareSheet {
  sharedFiles: OutgoingFile[];
}

export function createMemoryShareSheet(): MemoryShareSheet {
  const sharedFiles: OutgoingFile[] = [];
  return {
    sharedFiles,
    async shareFiles(files) {
      sharedFiles.push(...files);
    },
  };
}
