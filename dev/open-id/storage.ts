import type { Adapter, AdapterPayload } from "oidc-provider";

/** Keeps the provider's codes and grants in memory. It keeps no sessions, so each visit asks who. */
export function memoryStorage(kind: string): Adapter {
  const items = new Map<string, AdapterPayload>();
  return {
    async upsert(id, payload) {
      if (kind !== "Session") {
        items.set(id, payload);
      }
    },
    async consume(id) {
      items.set(id, { ...items.get(id), consumed: true });
    },
    async destroy(id) {
      items.delete(id);
    },
    find: async (id) => items.get(id),
    findByUid: async () => undefined,
    findByUserCode: async () => undefined,
    revokeByGrantId: async () => undefined,
  };
}
