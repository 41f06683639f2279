import * as fs from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import {StorageFullError, type FileStorage} from '../FileStorage';
import {decodeBase64} from './base64';
import {convertPathToUri, convertUriToPath} from './fileUris';
import {removeIfPresent} from './removeIfPresent';

const DOWNLOAD_TIMEOUT_MS = 15_000;
/** A failed write is attributed to a full disk when less than this is free. */
const LOW_SPACE_BYTES = 50 * 1024 * 1024;

function getAbsolutePath(path: string): string {
  return `${fs.DocumentDirectoryPath}/${path}`;
}

/** Libraries report the same directory with and without iOS's `/private` and Android's `/data/data`. */
function normalisePath(path: string): string {
  return path.replace(/^\/private\//, '/').replace(/^\/data\/data\//, '/data/user/0/');
}

function isTemporaryPath(absolutePath: string): boolean {
  return [fs.CachesDirectoryPath, fs.TemporaryDirectoryPath].some(directory =>
    normalisePath(absolutePath).startsWith(normalisePath(directory)),
  );
}

async function moveIntoStorage(sourcePath: string, path: string): Promise<void> {
  const destinationPath = getAbsolutePath(path);
  await fs.mkdir(destinationPath.slice(0, destinationPath.lastIndexOf('/')), {
    NSURLIsExcludedFromBackupKey: path.startsWith('cache/'),
  });
  // Android's rename replaces the destination; iOS refuses an existing one.
  if (Platform.OS === 'ios' && (await fs.exists(sourcePath))) {
    await removeIfPresent(destinationPath);
  }
  await fs.moveFile(sourcePath, destinationPath);
}

export function createFileStorage(): FileStorage {
  let temporaryFileCount = 0;

  /** Runs `write` with a path on the storage's volume, so that `moveIntoStorage` is a rename. */
  async function runWithTemporaryFile<T>(write: (temporaryPath: string) => Promise<T>): Promise<T> {
    temporaryFileCount += 1;
    const temporaryPath = `${fs.CachesDirectoryPath}/write-${Date.now()}-${temporaryFileCount}`;
    try {
      return await write(temporaryPath);
    } catch (error) {
      const {freeSpace} = await fs.getFSInfo();
      throw freeSpace < LOW_SPACE_BYTES
        ? new StorageFullError(`Write failed with freeSpace=${freeSpace} bytes.`)
        : error;
    } finally {
      await removeIfPresent(temporaryPath);
    }
  }

  return {
    importFile: (sourceUri, path) =>
      runWithTemporaryFile(async temporaryPath => {
        await fs.copyFile(convertUriToPath(sourceUri), temporaryPath);
        await moveIntoStorage(temporaryPath, path);
      }),

    writeBase64: (path, base64Content) =>
      runWithTemporaryFile(async temporaryPath => {
        await fs.writeFile(temporaryPath, base64Content, 'base64');
        await moveIntoStorage(temporaryPath, path);
      }),

    downloadFile: ({url, headers, path}) =>
      runWithTemporaryFile(async temporaryPath => {
        const {statusCode} = await fs.downloadFile({
          fromUrl: url,
          toFile: temporaryPath,
          headers,
          cacheable: false,
          connectionTimeout: DOWNLOAD_TIMEOUT_MS,
          readTimeout: DOWNLOAD_TIMEOUT_MS,
        }).promise;
        if (statusCode === 200) {
          await moveIntoStorage(temporaryPath, path);
        }
        return statusCode;
      }),

    async releaseExternalFile(sourceUri) {
      const sourcePath = convertUriToPath(sourceUri);
      if (isTemporaryPath(sourcePath)) {
        await removeIfPresent(sourcePath);
      }
    },

    async readHeader(path, byteCount) {
      const absolutePath = getAbsolutePath(path);
      const {size} = await fs.stat(absolutePath);
      // On Android, `read` fails at the end of the file instead of returning no bytes.
      return size === 0
        ? new Uint8Array()
        : decodeBase64(await fs.read(absolutePath, byteCount, 0, 'base64'));
    },

    async getSizeBytes(path) {
      const absolutePath = getAbsolutePath(path);
      return (await fs.exists(absolutePath)) ? (await fs.stat(absolutePath)).size : null;
    },

    async listDirectory(path) {
      const absolutePath = getAbsolutePath(path);
      const entries = (await fs.exists(absolutePath)) ? await fs.readDir(absolutePath) : [];
      return entries.map(entry => ({
        name: entry.name,
        isDirectory: entry.isDirectory(),
        sizeBytes: entry.size,
        modifiedAtMs: entry.mtime?.getTime() ?? 0,
      }));
    },

    moveFile: (sourcePath, destinationPath) =>
      moveIntoStorage(getAbsolutePath(sourcePath), destinationPath),

    removePath: path => removeIfPresent(getAbsolutePath(path)),

    getUri: async path => convertPathToUri(getAbsolutePath(path)),

    async appendToForm(form, fieldName, {path, name, mimeType}) {
      form.append(fieldName, {uri: convertPathToUri(getAbsolutePath(path)), name, type: mimeType});
    },
  };
}
