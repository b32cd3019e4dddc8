import { createStore, delMany, get, getMany, keys, set, setMany } from "idb-keyval";

import type { KeyValueStore } from "@/lib/services/key-value-store";

/** Uses IndexedDB, because AsyncStorage's localStorage backend holds only about 5 MB. */
export function createBrowserKeyValueStore(): KeyValueStore {
  const store = createStore("dunnage-values", "values");
  return {
    getItem: async (key) => (await get<string>(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    getAllKeys: () => keys<string>(store),
    multiSet: (entries) => setMany(entries, store),
    multiRemove: (removedKeys) => delMany([...removedKeys], store),
    multiGet: async (requestedKeys) => {
      const values = await getMany<string>([...requestedKeys], store);
      return requestedKeys.map((key, index) => [key, values[index] ?? null]);
    },
  };
}
