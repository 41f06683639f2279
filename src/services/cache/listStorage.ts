import {z} from 'zod';
import type {KeyValueStorage} from '../../platform/KeyValueStorage';
import {logError} from '../../utils/logError';
import {parseJson} from '../../utils/parseJson';
import {createListChunks, type ListChunks} from './listChunks';

const FORMAT_VERSION = 1;

const metadataSchema = z.object({
  cursor: z.string().optional(),
  /** False from a reset until the sync has reached the server's latest change. */
  isSynced: z.boolean(),
  /** True when the workspace has more documents than the limits allow on the device. */
  isTruncated: z.boolean(),
  mailboxAddresses: z.record(z.string(), z.string()),
});
const recordSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  chunkCount: z.number(),
  metadata: metadataSchema,
});

export type ListMetadata = z.infer<typeof metadataSchema>;

export interface StoredList {
  metadata: ListMetadata;
  chunks: ListChunks;
}

export interface ListStorage {
  /** Resolves to null when no list is stored. */
  readMetadata(): Promise<ListMetadata | null>;
  /** A list that is missing, damaged or in another format is deleted and read as empty. */
  readList(): Promise<StoredList>;
  /**
   * Writes the changed chunks and the cursor in one transaction. When that fails, the stored list
   * stays at its previous cursor, or is deleted if `hasRemovals` is true.
   */
  writeList(list: StoredList, hasRemovals: boolean): Promise<void>;
}

export function createEmptyList(): StoredList {
  return {
    metadata: {isSynced: false, isTruncated: false, mailboxAddresses: {}},
    chunks: createListChunks(),
  };
}

export function createListStorage(keyValueStorage: KeyValueStorage, prefix: string): ListStorage {
  const listPrefix = `${prefix}list/`;
  const recordKey = `${listPrefix}metadata`;

  async function readRecord(): Promise<z.infer<typeof recordSchema> | null> {
    return parseJson(await keyValueStorage.getItem(recordKey), recordSchema);
  }

  async function deleteList(): Promise<void> {
    const keys = await keyValueStorage.getAllKeys();
    await keyValueStorage.removeMany(keys.filter(key => key.startsWith(listPrefix)));
  }

  async function readChunks(chunkCount: number): Promise<ListChunks | null> {
    const keys = Array.from({length: chunkCount}, (_, index) => listPrefix + index);
    try {
      const textsByKey = await keyValueStorage.getMany(keys);
      return createListChunks(keys.map(key => textsByKey[key] ?? ''));
    } catch (error) {
      logError('Reading the cached document list', error);
      return null;
    }
  }

  return {
    readMetadata: async () => (await readRecord())?.metadata ?? null,
    async readList() {
      const record = await readRecord();
      const chunks = record && (await readChunks(record.chunkCount));
      if (chunks) {
        return {metadata: record.metadata, chunks};
      }
      await deleteList();
      return createEmptyList();
    },
    async writeList({metadata, chunks}, hasRemovals) {
      const record = {formatVersion: FORMAT_VERSION, chunkCount: chunks.getChunkCount(), metadata};
      const entries = chunks
        .serializeDirtyChunks()
        .map(([index, text]) => [listPrefix + index, text]);
      try {
        await keyValueStorage.setMany({
          ...Object.fromEntries(entries),
          [recordKey]: JSON.stringify(record),
        });
        chunks.setDirty(false);
      } catch (error) {
        logError('Storing the document list', error);
        if (hasRemovals) {
          chunks.setDirty(true);
          await deleteList();
        }
      }
    },
  };
}
