import type { Adapter, AdapterPayload } from 'oidc-provider';

/** Stores one oidc-provider model. The provider itself refuses an expired payload. */
export function createMemoryAdapter(): Adapter {
  const payloadsById = new Map<string, AdapterPayload>();

  const findByField = async (
    field: 'uid' | 'userCode',
    value: string,
  ): Promise<AdapterPayload | undefined> =>
    [...payloadsById.values()].find((payload) => payload[field] === value);

  return {
    find: async (id) => payloadsById.get(id),
    findByUid: (uid) => findByField('uid', uid),
    findByUserCode: (userCode) => findByField('userCode', userCode),
    async upsert(id, payload) {
      payloadsById.set(id, payload);
    },
    async consume(id) {
      const payload = payloadsById.get(id);
      if (payload) payload.consumed = Math.floor(Date.now() / 1000);
    },
    async destroy(id) {
      payloadsById.delete(id);
    },
    async revokeByGrantId(grantId) {
      for (const [id, payload] of payloadsById) {
        if (payload.grantId === grantId) payloadsById.delete(id);
      }
    },
  };
}
