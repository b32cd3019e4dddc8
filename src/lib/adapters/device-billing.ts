import type { Billing } from "@/lib/services/billing";

// TODO: implement.
export function createDeviceBilling(): Billing {
  return {};
}
