import type {ZodType} from 'zod';
import {detectFileType, FILE_HEADER_LENGTH} from '../../../server/src/domain/fileType';
import {MAX_FILE_SIZE_BYTES} from '../../../server/src/domain/limits';
import type {PlatformAdapters} from '../../platform';
import type {ExternalFile} from '../../platform/types';
import {parseJson} from '../../utils/parseJson';
import {FileRejectedError} from '../uploads/FileRejectedError';
import {type OutboxEntry, type OutboxFile, outboxRecordSchema} from './outboxEntry';

export interface OutboxStorage<Payload> {
  /** Skips unreadable records, and deletes the files that have no record. */
  loadEntries(): Promise<OutboxEntry<Payload>[]>;
  storeFile(entryId: string, file: ExternalFile): Promise<OutboxFile>;
  writeEntry(entry: OutboxEntry<Payload>): Promise<void>;
  deleteEntry(entryId: string): Promise<void>;
}

/** An entry's key and its directory are both `outbox/<name>/<entryId>`, outside the cache. */
export function createOutboxStorage<Payload>(
  {keyValueStorage, fileStorage}: PlatformAdapters,
  name: string,
  payloadSchema: ZodType<Payload>,
  fileMimeTypes?: string[],
): OutboxStorage<Payload> {
  const directory = `outbox/${name}`;
  const entrySchema = outboxRecordSchema.extend({payload: payloadSchema});

  function getEntryKey(entryId: string): string {
    return `${directory}/${entryId}`;
  }

  return {
    async loadEntries() {
      const keys = (await keyValueStorage.getAllKeys()).filter(key =>
        key.startsWith(`${directory}/`),
      );
      for (const {name: entryId} of await fileStorage.listDirectory(directory)) {
        if (!keys.includes(getEntryKey(entryId))) {
          await fileStorage.removePath(getEntryKey(entryId));
        }
      }
      return Object.values(await keyValueStorage.getMany(keys))
        .flatMap(text => parseJson(text, entrySchema as ZodType<OutboxEntry<Payload>>) ?? [])
        .sort((left, right) => left.sequenceNumber - right.sequenceNumber);
    },
    async storeFile(entryId, file) {
      const path = `${getEntryKey(entryId)}/file`;
      if ((file.sizeBytes ?? 0) > MAX_FILE_SIZE_BYTES) {
        throw new FileRejectedError('too_large');
      }
      await fileStorage.importFile(file.uri, path);
      const sizeBytes = await fileStorage.getSizeBytes(path);
      if (!sizeBytes || sizeBytes > MAX_FILE_SIZE_BYTES) {
        throw new FileRejectedError(sizeBytes ? 'too_large' : 'empty');
      }
      const fileType = detectFileType(await fileStorage.readHeader(path, FILE_HEADER_LENGTH));
      const mimeType = fileType?.mime ?? 'application/octet-stream';
      if (fileMimeTypes && !fileMimeTypes.includes(mimeType)) {
        throw new FileRejectedError('unsupported_type');
      }
      return {path, name: file.name, mimeType, sizeBytes};
    },
    writeEntry: entry => keyValueStorage.setItem(getEntryKey(entry.id), JSON.stringify(entry)),
    async deleteEntry(entryId) {
      await keyValueStorage.removeItem(getEntryKey(entryId));
      await fileStorage.removePath(getEntryKey(entryId));
    },
  };
}
