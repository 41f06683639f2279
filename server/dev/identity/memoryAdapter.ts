import type {Adapter, AdapterPayload} from 'oidc-provider';

/** Stores one oidc-provider model in `records`. The provider checks expiry by itself. */
export function createMemoryAdapter(records: Map<string, AdapterPayload>): Adapter {
  return {
    upsert: async (id, payload) => void records.set(id, payload),
    find: async id => records.get(id),
    findByUid: async uid => [...records.values()].find(record => record.uid === uid),
    findByUserCode: async () => undefined,
    consume: async id => void records.set(id, {...records.get(id), consumed: Date.now() / 1000}),
    destroy: async id => void records.delete(id),
    async revokeByGrantId(grantId): Promise<void> {
      for (const [id, record] of records) {
        if (record.grantId === grantId) {
          records.delete(id);
        }
      }
    },
  };
}
