import type { FakeBilling } from "@dev/fakes/fake-billing";

import type { DevControl } from "./dev-control";

type StoreBehavior = Partial<Pick<FakeBilling, "connection" | "purchaseOutcome">>;

function createStoreControl(
  name: string,
  description: string,
  { connection = "online", purchaseOutcome = "unlocked" }: StoreBehavior,
): DevControl {
  return {
    menuLabel: `Store: ${description}`,
    urlParameter: `store=${name}`,
    needsReload: false,
    run: ({ billing }) => {
      billing.connection = connection;
      billing.purchaseOutcome = purchaseOutcome;
    },
  };
}

export const BILLING_CONTROLS: readonly DevControl[] = [
  createStoreControl("success", "a purchase succeeds", {}),
  createStoreControl("cancelled", "a purchase is cancelled", { purchaseOutcome: "cancelled" }),
  createStoreControl("pending", "a purchase stays pending", { purchaseOutcome: "pending" }),
  createStoreControl("refused", "a purchase is refused", { purchaseOutcome: "refused" }),
  createStoreControl("offline", "offline", { connection: "offline" }),
  createStoreControl("unresponsive", "never responds", { connection: "unresponsive" }),
  {
    menuLabel: "Store: the account owns Pro",
    urlParameter: "store=owned",
    needsReload: false,
    run: ({ billing }) => billing.emitEntitlementEvent("granted"),
  },
];
