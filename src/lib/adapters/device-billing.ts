import { requireOptionalNativeModule } from "expo";

import { StoreBilling } from "@/lib/billing/store-billing";
import type { StoreModule } from "@/lib/billing/store-module";
import type { Billing } from "@/lib/services/billing";

export function createDeviceBilling(): Billing {
  return new StoreBilling(requireOptionalNativeModule<StoreModule>("StoreBilling"));
}
