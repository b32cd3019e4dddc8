import { createStore, del, get, set } from "idb-keyval";

import type { SecureStore } from "@/lib/services/secure-store";

/** Plain IndexedDB, so that a PIN survives a reload. A browser has no secure storage. */
export function createBrowserSecureStore(): SecureStore {
  const store = createStore("dunnage-secrets", "secrets");
  return {
    getItem: async (key) => (await get<string>(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    deleteItem: (key) => del(key, store),
  };
}
