import * as database from 'idb-keyval';
import type {KeyValueStorage} from '../../src/platform/KeyValueStorage';
import type {SecureStorage} from '../../src/platform/SecureStorage';

export function createPreviewKeyValueStorage(): KeyValueStorage {
  const store = database.createStore('slipstack-values', 'values');
  return {
    getItem: async key => (await database.get<string>(key, store)) ?? null,
    async getMany(keys) {
      const values = await database.getMany<string>(keys, store);
      return Object.fromEntries(keys.map((key, index) => [key, values[index] ?? null]));
    },
    getAllKeys: () => database.keys<string>(store),
    setItem: (key, value) => database.set(key, value, store),
    setMany: entries => database.setMany(Object.entries(entries), store),
    removeItem: key => database.del(key, store),
    removeMany: keys => database.delMany(keys, store),
  };
}

export function createPreviewSecureStorage(): SecureStorage {
  return {
    getSecret: async key => localStorage.getItem(`secret/${key}`),
    setSecret: async (key, value) => localStorage.setItem(`secret/${key}`, value),
    removeSecret: async key => localStorage.removeItem(`secret/${key}`),
  };
}
