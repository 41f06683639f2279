import {Readable, type Writable} from 'node:stream';
import {pipeline} from 'node:stream/promises';
import {ZipWriter, type ZipWriterConstructorOptions} from '@zip.js/zip.js';

export interface ZipEntry {
  name: string;
  content: Readable;
}

/** Streams one entry at a time into `output`. Destroys `output` when an entry cannot be read. */
export async function writeZipArchive(
  entries: AsyncIterable<ZipEntry> | Iterable<ZipEntry>,
  output: Writable,
  options: ZipWriterConstructorOptions,
): Promise<void> {
  const {readable, writable} = new TransformStream<Uint8Array, Uint8Array>();
  const zipWriter = new ZipWriter(writable, {useWebWorkers: false, ...options});
  const archive = Readable.fromWeb(readable);

  async function addEntries(): Promise<void> {
    for await (const {name, content} of entries) {
      try {
        // Unlike `Readable.toWeb`, which queues thousands of chunks, this reads only on demand.
        await zipWriter.add(name, ReadableStream.from(content));
      } finally {
        content.destroy();
      }
    }
    await zipWriter.close();
  }

  await Promise.all([
    pipeline(archive, output),
    addEntries().catch((error: Error) => archive.destroy(error)),
  ]);
}
