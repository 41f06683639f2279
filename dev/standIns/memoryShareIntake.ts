import type {SharedFile, ShareIntake} from '../../src/platform/ShareIntake';
import type {ExternalFile} from '../../src/platform/types';

export interface MemoryShareIntake extends ShareIntake {
  /** Delivers `files` as the system share menu does. */
  receiveFiles(files: Array<ExternalFile & Partial<Pick<SharedFile, 'rejection'>>>): void;
}

export function createMemoryShareIntake(): MemoryShareIntake {
  const listeners = new Set<() => void>();
  let sharedFiles: SharedFile[] = [];

  return {
    getSharedFiles: async () => sharedFiles,
    async removeSharedFiles(ids) {
      sharedFiles = sharedFiles.filter(file => !ids.includes(file.id));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    receiveFiles(files) {
      const receivedFiles = files.map(file => ({
        id: crypto.randomUUID(),
        rejection: null,
        ...file,
      }));
      sharedFiles = [...sharedFiles, ...receivedFiles];
      [...listeners].forEach(listener => listener());
    },
  };
}
