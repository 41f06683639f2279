import * as database from 'idb-keyval';
import {
  type DirectoryEntry,
  type FileStorage,
  StorageFullError,
} from '../../src/platform/FileStorage';
import type {PreviewNetwork} from './previewNetwork';

interface StoredFile {
  content: Blob;
  modifiedAtMs: number;
}

export async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** Files in IndexedDB, keyed by path. URIs are object URLs. */
export function createPreviewFileStorage(network: PreviewNetwork): FileStorage {
  const store = database.createStore('slipstack-files', 'files');
  const objectUrlsByPath = new Map<string, string>();

  async function readFile(path: string): Promise<StoredFile> {
    const file = await database.get<StoredFile>(path, store);
    if (!file) {
      throw new Error(`No file at path ${path}`);
    }
    return file;
  }

  async function writeFile(path: string, content: Blob): Promise<void> {
    try {
      await database.set(path, {content, modifiedAtMs: Date.now()}, store);
      objectUrlsByPath.delete(path);
    } catch (error) {
      const isFull = error instanceof DOMException && error.name === 'QuotaExceededError';
      throw isFull ? new StorageFullError(`No space for path ${path}`) : error;
    }
  }

  async function listPaths(prefix: string): Promise<string[]> {
    return (await database.keys<string>(store)).filter(path => path.startsWith(prefix));
  }

  async function removePath(path: string): Promise<void> {
    const paths = [path, ...(await listPaths(`${path.replace(/\/$/, '')}/`))];
    await database.delMany(paths, store);
    paths.forEach(removedPath => objectUrlsByPath.delete(removedPath));
  }

  async function listDirectory(path: string): Promise<DirectoryEntry[]> {
    const prefix = path ? `${path.replace(/\/$/, '')}/` : '';
    const paths = await listPaths(prefix);
    const files = await database.getMany<StoredFile>(paths, store);
    const entriesByName = new Map<string, DirectoryEntry>();
    paths.forEach((filePath, index) => {
      const [name = '', ...nestedNames] = filePath.slice(prefix.length).split('/');
      const isDirectory = nestedNames.length > 0;
      const file = files[index];
      if (file) {
        const sizeBytes = isDirectory ? 0 : file.content.size;
        entriesByName.set(name, {name, isDirectory, sizeBytes, modifiedAtMs: file.modifiedAtMs});
      }
    });
    return [...entriesByName.values()];
  }

  return {
    removePath,
    listDirectory,
    importFile: async (sourceUri, path) => writeFile(path, await readBlob(sourceUri)),
    async releaseExternalFile(sourceUri) {
      if (![...objectUrlsByPath.values()].includes(sourceUri)) {
        URL.revokeObjectURL(sourceUri);
      }
    },
    writeBase64: async (path, base64Content) =>
      writeFile(path, await readBlob(`data:application/octet-stream;base64,${base64Content}`)),
    readHeader: async (path, byteCount) =>
      new Uint8Array(await (await readFile(path)).content.slice(0, byteCount).arrayBuffer()),
    getSizeBytes: async path => (await database.get<StoredFile>(path, store))?.content.size ?? null,
    async moveFile(sourcePath, destinationPath) {
      await writeFile(destinationPath, (await readFile(sourcePath)).content);
      await removePath(sourcePath);
    },
    async downloadFile({url, headers, path}) {
      const response = await network.fetchResource(url, {headers});
      if (response.status === 200) {
        await writeFile(path, await response.blob());
      }
      return response.status;
    },
    async getUri(path) {
      const file = objectUrlsByPath.has(path)
        ? undefined
        : await database.get<StoredFile>(path, store);
      if (file) {
        objectUrlsByPath.set(path, URL.createObjectURL(file.content));
      }
      // As on a phone, a missing file has a URI that cannot be opened.
      return objectUrlsByPath.get(path) ?? 'blob:missing';
    },
    async appendToForm(form, fieldName, {path, name, mimeType}) {
      form.append(fieldName, new File([(await readFile(path)).content], name, {type: mimeType}));
    },
  };
}
