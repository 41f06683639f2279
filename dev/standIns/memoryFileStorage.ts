import {
  StorageFullError,
  type DirectoryEntry,
  type DownloadRequest,
  type FileStorage,
} from '../../src/platform/FileStorage';
import type {ExternalFile} from '../../src/platform/types';

const STORED_URI_PREFIX = 'memory://documents/';

export interface MemoryFile {
  content: Uint8Array;
  modifiedAtMs: number;
}

export type DownloadHandler = (
  request: DownloadRequest,
) => Promise<{status: number; content?: Uint8Array}>;

export interface MemoryFileStorage extends FileStorage {
  /** Stored files by relative path. */
  files: Map<string, MemoryFile>;
  /** Creates a temporary file, as the camera or a picker does. */
  createExternalFile(name: string, content: Uint8Array): ExternalFile;
  /** Returns the content behind an external or a stored URI, or undefined if there is none. */
  getContent(uri: string): Uint8Array | undefined;
  /** While true, every operation that allocates space throws `StorageFullError`. */
  setFull(isFull: boolean): void;
  setDownloadHandler(handler: DownloadHandler): void;
}

export function createMemoryFileStorage(): MemoryFileStorage {
  const files = new Map<string, MemoryFile>();
  const externalContents = new Map<string, Uint8Array>();
  let externalFileCount = 0;
  let isStorageFull = false;
  let handleDownload: DownloadHandler = async () => ({status: 404});

  function getContent(uri: string): Uint8Array | undefined {
    return externalContents.get(uri) ?? files.get(uri.replace(STORED_URI_PREFIX, ''))?.content;
  }

  function readFile(path: string): MemoryFile {
    const file = files.get(path);
    if (!file) {
      throw new Error(`ENOENT: no file at path ${path}`);
    }
    return file;
  }

  function writeFile(path: string, content: Uint8Array): void {
    if (isStorageFull) {
      throw new StorageFullError(`ENOSPC: cannot write path ${path}`);
    }
    files.set(path, {content, modifiedAtMs: Date.now()});
  }

  async function listDirectory(path: string): Promise<DirectoryEntry[]> {
    const prefix = path === '' ? '' : `${path.replace(/\/$/, '')}/`;
    const entriesByName = new Map<string, DirectoryEntry>();
    for (const [filePath, {content, modifiedAtMs}] of files) {
      if (filePath.startsWith(prefix)) {
        const [name = '', ...nestedNames] = filePath.slice(prefix.length).split('/');
        const isDirectory = nestedNames.length > 0;
        const sizeBytes = isDirectory ? 0 : content.length;
        entriesByName.set(name, {name, isDirectory, sizeBytes, modifiedAtMs});
      }
    }
    return [...entriesByName.values()];
  }

  return {
    files,
    getContent,
    listDirectory,
    createExternalFile(name, content) {
      externalFileCount += 1;
      const uri = `memory://external/${externalFileCount}`;
      externalContents.set(uri, content);
      return {uri, name, sizeBytes: content.length};
    },
    setFull(isFull) {
      isStorageFull = isFull;
    },
    setDownloadHandler(handler) {
      handleDownload = handler;
    },
    async importFile(sourceUri, path) {
      const content = getContent(sourceUri);
      if (!content) {
        throw new Error(`ENOENT: no file at sourceUri ${sourceUri}`);
      }
      writeFile(path, content);
    },
    async releaseExternalFile(sourceUri) {
      externalContents.delete(sourceUri);
    },
    async writeBase64(path, base64Content) {
      writeFile(
        path,
        Uint8Array.from(atob(base64Content), character => character.charCodeAt(0)),
      );
    },
    readHeader: async (path, byteCount) => readFile(path).content.subarray(0, byteCount),
    getSizeBytes: async path => files.get(path)?.content.length ?? null,
    async moveFile(sourcePath, destinationPath) {
      const file = readFile(sourcePath);
      files.delete(sourcePath);
      files.set(destinationPath, file);
    },
    async removePath(path) {
      const prefix = `${path.replace(/\/$/, '')}/`;
      [...files.keys()]
        .filter(filePath => filePath === path || filePath.startsWith(prefix))
        .forEach(filePath => files.delete(filePath));
    },
    async downloadFile(request) {
      const {status, content = new Uint8Array()} = await handleDownload(request);
      if (status === 200) {
        writeFile(request.path, content);
      }
      return status;
    },
    getUri: async path => `${STORED_URI_PREFIX}${path}`,
    async appendToForm(form, fieldName, {path, name, mimeType}) {
      const content = Uint8Array.from(readFile(path).content);
      form.append(fieldName, new File([content], name, {type: mimeType}));
    },
  };
}
