import {randomUUID} from 'node:crypto';
import {createWriteStream} from 'node:fs';
import {copyFile, mkdir, open, rename, rm} from 'node:fs/promises';
import path from 'node:path';
import {Readable} from 'node:stream';
import {pipeline} from 'node:stream/promises';
import type {MediaStorage} from './mediaStorage.ts';

const KEY_PATTERN = /^[\w-][\w.-]*(\/[\w-][\w.-]*)*$/;

async function syncDirectory(directory: string): Promise<void> {
  const handle = await open(directory, 'r');
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** Creates `directory` and flushes the entry of each directory that this adds. */
async function createDurableDirectory(directory: string): Promise<void> {
  const firstCreatedDirectory = await mkdir(directory, {recursive: true, mode: 0o700});
  if (firstCreatedDirectory === undefined) {
    return;
  }
  for (let child = directory; child.startsWith(firstCreatedDirectory);) {
    child = path.dirname(child);
    await syncDirectory(child);
  }
}

export function createDiskMediaStorage(rootDirectory: string): MediaStorage {
  function resolveKey(key: string): string {
    if (!KEY_PATTERN.test(key)) {
      throw new Error(`Invalid media key ${JSON.stringify(key)}`);
    }
    return path.resolve(rootDirectory, key);
  }

  return {
    async writeFile(key, content) {
      const filePath = resolveKey(key);
      const directory = path.dirname(filePath);
      const temporaryPath = path.join(directory, `.${randomUUID()}.tmp`);
      const source = content instanceof Readable ? content : Readable.from([content]);
      // `pipeline` reports an error that the source emits while the directory is being created.
      source.on('error', () => {});
      await createDurableDirectory(directory);
      const target = createWriteStream(temporaryPath, {flags: 'wx', flush: true});
      const closed = new Promise<void>(resolve => target.once('close', resolve));
      try {
        await pipeline(source, target);
        await rename(temporaryPath, filePath);
      } catch (error) {
        await closed;
        await rm(temporaryPath, {force: true});
        throw error;
      }
      await syncDirectory(directory);
      return {sizeBytes: target.bytesWritten};
    },

    async openFile(key) {
      try {
        const handle = await open(resolveKey(key), 'r');
        const {size} = await handle.stat();
        return {stream: handle.createReadStream(), sizeBytes: size};
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') {
          return null;
        }
        throw error;
      }
    },

    async downloadFile(key, targetPath) {
      await copyFile(resolveKey(key), targetPath);
    },

    async deleteFiles(key) {
      await rm(resolveKey(key), {recursive: true, force: true});
    },
  };
}
