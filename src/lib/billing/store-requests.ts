import { waitWithTimeout } from "@/lib/domain/timeout";
import type { Billing, RestoreOutcome, StoreProduct } from "@/lib/services/billing";

const STORE_TIMEOUT_MS = 15_000;

export type StoreRequest = "buy" | "restore";

export function loadProduct(billing: Billing): Promise<StoreProduct> {
  return waitWithTimeout(billing.getProduct(), STORE_TIMEOUT_MS);
}

/**
 * Reaches the store, then buys or restores. Only the first step has a timeout or can be aborted,
 * because the app cannot close the store's payment sheet or sign-in prompt.
 */
export async function sendStoreRequest(
  billing: Billing,
  request: StoreRequest,
  signal: AbortSignal,
): Promise<RestoreOutcome | "unavailable"> {
  try {
    await loadProduct(billing);
    return signal.aborted ? "cancelled" : await billing[request]();
  } catch {
    return "unavailable";
  }
}
