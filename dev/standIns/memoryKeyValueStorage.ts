import type {KeyValueStorage} from '../../src/platform/KeyValueStorage';

export interface MemoryKeyValueStorage extends KeyValueStorage {
  entries: Map<string, string>;
  /** While true, `setItem` and `setMany` reject. */
  setFull(isFull: boolean): void;
}

export function createMemoryKeyValueStorage(): MemoryKeyValueStorage {
  const entries = new Map<string, string>();
  let isStorageFull = false;

  async function setMany(newEntries: Record<string, string>): Promise<void> {
    if (isStorageFull) {
      throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    }
    Object.entries(newEntries).forEach(([key, value]) => entries.set(key, value));
  }

  async function removeMany(keys: string[]): Promise<void> {
    keys.forEach(key => entries.delete(key));
  }

  return {
    entries,
    setFull: isFull => {
      isStorageFull = isFull;
    },
    getItem: async key => entries.get(key) ?? null,
    getMany: async keys => Object.fromEntries(keys.map(key => [key, entries.get(key) ?? null])),
    getAllKeys: async () => [...entries.keys()],
    setItem: (key, value) => setMany({[key]: value}),
    setMany,
    removeItem: key => removeMany([key]),
    removeMany,
  };
}
