import type {
  Billing,
  EntitlementEvent,
  EntitlementListener,
  PurchaseOutcome,
  RestoreOutcome,
  StoreProduct,
} from "@/lib/services/billing";

/** A store in memory. By default it offers the product and a purchase succeeds. */
export class FakeBilling implements Billing {
  connection: "online" | "offline" | "unresponsive" = "online";
  purchaseOutcome: PurchaseOutcome | "refused" = "unlocked";
  /** Whether the store account owns Pro. */
  isOwned = false;

  private readonly listeners = new Set<EntitlementListener>();

  async getProduct(): Promise<StoreProduct> {
    await this.connectToStore();
    return { priceText: "£14.99" };
  }

  async buy(): Promise<PurchaseOutcome> {
    await this.connectToStore();
    if (this.purchaseOutcome === "refused") throw new Error("injected refusal of the purchase");
    if (this.purchaseOutcome === "unlocked") this.isOwned = true;
    return this.purchaseOutcome;
  }

  async restore(): Promise<RestoreOutcome> {
    return (await this.isUnlocked()) ? "unlocked" : "notFound";
  }

  async isUnlocked(): Promise<boolean> {
    await this.connectToStore();
    return this.isOwned;
  }

  addEntitlementListener(listener: EntitlementListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Simulates the approval of a pending purchase, or a refund. */
  emitEntitlementEvent(event: EntitlementEvent): void {
    this.isOwned = event === "granted";
    for (const listener of this.listeners) listener(event);
  }

  private async connectToStore(): Promise<void> {
    if (this.connection === "offline") throw new Error("injected failure of the store connection");
    if (this.connection === "unresponsive") await new Promise(() => undefined);
  }
}
