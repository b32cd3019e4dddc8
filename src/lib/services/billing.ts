/** `priceText` is formatted by the store, in the currency of the user's store account. */
export type StoreProduct = { priceText: string };

/** "pending" awaits payment or approval. Its completion arrives as a "granted" event. */
export type PurchaseOutcome = "unlocked" | "pending" | "cancelled";

export type RestoreOutcome = PurchaseOutcome | "notFound";

export type EntitlementEvent = "granted" | "revoked";

export type EntitlementListener = (event: EntitlementEvent) => void;

/** The one-time Pro purchase. Each promise rejects if the store is unreachable or refuses. */
export type Billing = {
  getProduct(): Promise<StoreProduct>;
  /** Opens the store's payment sheet, which can stay open for minutes. Call getProduct first. */
  buy(): Promise<PurchaseOutcome>;
  /** Can open the store's sign-in prompt, so call it only at the user's request. */
  restore(): Promise<RestoreOutcome>;
  /** Shows no prompt. False can mean another store account, and is not a revocation. */
  isUnlocked(): Promise<boolean>;
  /** Returns a function that removes `listener`. */
  addEntitlementListener(listener: EntitlementListener): () => void;
};
