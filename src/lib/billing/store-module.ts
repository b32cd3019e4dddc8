/** A StoreKit transaction or a Play purchase. */
export type StoreTransaction = {
  /** StoreKit's transaction id, or Play's purchase token. */
  id: string;
  productIds: string[];
  state: "purchased" | "pending" | "revoked" | "unverified";
  /** Finished in StoreKit's terms, acknowledged in Play's. */
  isFinished: boolean;
};

export type StorePurchaseResult =
  | { status: "completed"; transactions: StoreTransaction[] }
  | { status: "pending" | "cancelled" | "alreadyOwned" };

/** The native module in modules/store-billing. It reports what the store says and decides nothing. */
export type StoreModule = {
  /** Resolves to null if the store does not offer `productId` on this phone. */
  loadPriceText(productId: string): Promise<string | null>;
  /** Opens the payment sheet for the product that loadPriceText last loaded. */
  purchaseLoadedProduct(): Promise<StorePurchaseResult>;
  getTransactions(): Promise<StoreTransaction[]>;
  finishTransaction(transactionId: string): Promise<void>;
  /** Refreshes the phone's copy of the account's transactions. It prompts for sign-in on iOS. */
  syncTransactions(): Promise<"completed" | "cancelled">;
  addListener(eventName: "onTransactionsChanged", listener: () => void): { remove(): void };
};
