import type {
  Billing,
  EntitlementEvent,
  EntitlementListener,
  PurchaseOutcome,
  RestoreOutcome,
  StoreProduct,
} from "@/lib/services/billing";

import type { StoreModule, StoreTransaction } from "./store-module";

/** The id of the non-consumable product in App Store Connect and in the Play Console. */
export const PRO_PRODUCT_ID = "app.dunnage.pro";

type Entitlement = Exclude<RestoreOutcome, "cancelled">;

/** Billing on the phone's own store. With a null `storeModule`, the store is unavailable. */
export class StoreBilling implements Billing {
  private readonly storeModule: StoreModule | null;
  private readonly listeners = new Set<EntitlementListener>();

  constructor(storeModule: StoreModule | null) {
    this.storeModule = storeModule;
    storeModule?.addListener("onTransactionsChanged", async () => {
      if (await this.isUnlocked().catch(() => false)) this.emitEvent("granted");
    });
  }

  async getProduct(): Promise<StoreProduct> {
    const priceText = await this.getStoreModule().loadPriceText(PRO_PRODUCT_ID);
    if (!priceText) throw new Error(`the store does not offer product ${PRO_PRODUCT_ID}`);
    return { priceText };
  }

  async buy(): Promise<PurchaseOutcome> {
    const result = await this.getStoreModule().purchaseLoadedProduct();
    if (result.status === "pending" || result.status === "cancelled") return result.status;

    const entitlement =
      result.status === "completed"
        ? this.processTransactions(result.transactions)
        : await this.queryEntitlement();
    if (entitlement === "notFound") {
      throw new Error(`status ${result.status} has no verified transaction for ${PRO_PRODUCT_ID}`);
    }
    return entitlement;
  }

  async restore(): Promise<RestoreOutcome> {
    if ((await this.getStoreModule().syncTransactions()) === "cancelled") return "cancelled";
    return this.queryEntitlement();
  }

  async isUnlocked(): Promise<boolean> {
    return (await this.queryEntitlement()) === "unlocked";
  }

  addEntitlementListener(listener: EntitlementListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private getStoreModule(): StoreModule {
    if (!this.storeModule) throw new Error("native module StoreBilling is not in this build");
    return this.storeModule;
  }

  private async queryEntitlement(): Promise<Entitlement> {
    return this.processTransactions(await this.getStoreModule().getTransactions());
  }

  /** Finishes Pro's settled transactions, and emits "revoked" if a refund leaves no purchase. */
  private processTransactions(transactions: readonly StoreTransaction[]): Entitlement {
    const states = new Set<StoreTransaction["state"]>();
    for (const { id, productIds, state, isFinished } of transactions) {
      if (!productIds.includes(PRO_PRODUCT_ID)) continue;
      states.add(state);
      if (!isFinished && (state === "purchased" || state === "revoked")) this.finishTransaction(id);
    }

    if (states.has("purchased")) return "unlocked";
    if (states.has("revoked")) this.emitEvent("revoked");
    return states.has("pending") ? "pending" : "notFound";
  }

  /** A failure must not withhold a paid unlock. The next query, on foreground, retries. */
  private finishTransaction(transactionId: string): void {
    this.storeModule?.finishTransaction(transactionId).catch(() => undefined);
  }

  private emitEvent(event: EntitlementEvent): void {
    for (const listener of this.listeners) listener(event);
  }
}
