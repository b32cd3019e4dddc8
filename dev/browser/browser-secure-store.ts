import type { SecureStore } from "@/lib/services/secure-store";

// TODO: implement.
export function createBrowserSecureStore(): SecureStore {
  return {};
}
