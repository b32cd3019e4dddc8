import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from "expo-secure-store";

import type { SecureStore } from "@/lib/services/secure-store";

export function createDeviceSecureStore(): SecureStore {
  return {
    getItem: getItemAsync,
    deleteItem: deleteItemAsync,
    setItem: (key, value) =>
      setItemAsync(key, value, { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY }),
  };
}
