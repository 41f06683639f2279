import {mkdtemp, readdir, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {Readable} from 'node:stream';
import {text} from 'node:stream/consumers';
import {describe, expect, it, onTestFinished} from 'vitest';
import {createDiskMediaStorage} from '../../src/media/diskMediaStorage.ts';

async function createStorage() {
  const rootDirectory = await mkdtemp(path.join(tmpdir(), 'slipstack-storage-'));
  onTestFinished(() => rm(rootDirectory, {recursive: true}));
  return {rootDirectory, storage: createDiskMediaStorage(rootDirectory)};
}

async function* generateInterruptedContent() {
  yield Buffer.from('partial');
  throw new Error('Interrupted');
}

describe('disk media storage', () => {
  it('returns what was written', async () => {
    const {storage} = await createStorage();
    await storage.writeFile('a/b/page-1.jpg', Buffer.from('content'));

    const file = await storage.openFile('a/b/page-1.jpg');

    expect(file?.sizeBytes).toBe(7);
    expect(await text(file!.stream)).toBe('content');
  });

  it('keeps the previous content and no temporary file after a failed write', async () => {
    const {storage, rootDirectory} = await createStorage();
    await storage.writeFile('file', Buffer.from('original'));

    const result = storage.writeFile('file', Readable.from(generateInterruptedContent()));

    await expect(result).rejects.toThrow('Interrupted');
    expect(await text((await storage.openFile('file'))!.stream)).toBe('original');
    expect(await readdir(rootDirectory)).toEqual(['file']);
  });

  it('deletes the files under a prefix', async () => {
    const {storage} = await createStorage();
    await storage.writeFile('a/b/file', Buffer.from('content'));

    await storage.deleteFiles('a');

    expect(await storage.openFile('a/b/file')).toBeNull();
  });

  it.each(['', '..', 'a/../b', '/a', 'a\\b'])('rejects the key %j', async key => {
    const {storage} = await createStorage();

    await expect(storage.openFile(key)).rejects.toThrow('Invalid media key');
  });
});
