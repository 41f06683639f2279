import {Uint8ArrayReader, Uint8ArrayWriter, ZipReader} from '@zip.js/zip.js';

/** Returns the files of a ZIP archive or a workbook by name. */
export async function readArchive(archive: Uint8Array): Promise<Record<string, Buffer>> {
  const reader = new ZipReader(new Uint8ArrayReader(new Uint8Array(archive)), {
    useWebWorkers: false,
  });
  const files: Record<string, Buffer> = {};
  for (const entry of await reader.getEntries()) {
    if (!entry.directory) {
      files[entry.filename] = Buffer.from(await entry.getData(new Uint8ArrayWriter()));
    }
  }
  return files;
}
