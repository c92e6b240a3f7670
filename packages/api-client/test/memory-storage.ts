import type { KeyValueStorage } from "../src";

/** Storage in a Map. Like a browser's, it writes pair by pair until `quota` characters are used. */
export function createMemoryStorage(initialValues: Record<string, string> = {}) {
  const values = new Map(Object.entries(initialValues));
  const limits = { quota: Infinity };
  const getSize = () => [...values].flat().reduce((total, text) => total + text.length, 0);

  const storage: KeyValueStorage = {
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
    multiSet: async (pairs) => {
      for (const [key, value] of pairs) {
        const growth = value.length - (values.get(key)?.length ?? -key.length);
        if (growth > 0 && getSize() + growth > limits.quota) throw new Error("Quota exceeded");
        values.set(key, value);
      }
    },
  };
  return { ...storage, values, limits, getSize };
}

export type MemoryStorage = ReturnType<typeof createMemoryStorage>;
