import type { SecureStore } from "@/lib/services/secure-store";

// TODO: implement.
export function createDeviceSecureStore(): SecureStore {
  return {};
}
