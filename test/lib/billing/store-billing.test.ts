import fc from "fast-check";

import { PRO_PRODUCT_ID, StoreBilling } from "@/lib/billing/store-billing";

function createTransaction(overrides = {}) {
  const transaction = { id: "1", productIds: [PRO_PRODUCT_ID], state: "purchased" };
  return { ...transaction, isFinished: false, ...overrides };
}

function createBilling(transactions = [], moduleOverrides = {}) {
  const storeModule = {
    loadPriceText: async () => "14,99 €",
    purchaseLoadedProduct: async () => ({ status: "completed", transactions }),
    getTransactions: async () => transactions,
    finishTransaction: jest.fn(async () => undefined),
    syncTransactions: jest.fn(async () => "completed"),
    addListener: jest.fn(),
    ...moduleOverrides,
  };
  const billing = new StoreBilling(storeModule);
  const events = [];
  billing.addEntitlementListener((event) => events.push(event));
  const [[, emitNativeEvent]] = storeModule.addListener.mock.calls;
  return { billing, storeModule, events, emitNativeEvent };
}

async function rejectCall() {
  throw new Error("injected store failure");
}

it.each(["getProduct", "buy", "restore", "isUnlocked"])(
  "rejects %s when the native module is missing",
  async (method) => {
    await expect(new StoreBilling(null)[method]()).rejects.toThrow("not in this build");
  },
);

describe("getProduct", () => {
  it("returns the store's price text unchanged", async () => {
    expect(await createBilling().billing.getProduct()).toEqual({ priceText: "14,99 €" });
  });

  it("rejects when the store has no such product", async () => {
    const { billing } = createBilling([], { loadPriceText: async () => null });

    await expect(billing.getProduct()).rejects.toThrow("does not offer");
  });
});

describe("buy", () => {
  it("unlocks and finishes a verified purchase", async () => {
    const { billing, storeModule } = createBilling([createTransaction({ id: "token" })]);

    expect(await billing.buy()).toBe("unlocked");
    expect(storeModule.finishTransaction.mock.calls).toEqual([["token"]]);
  });

  it("unlocks even if finishing the transaction fails", async () => {
    const { billing } = createBilling([createTransaction()], { finishTransaction: rejectCall });

    expect(await billing.buy()).toBe("unlocked");
  });

  it("neither unlocks nor finishes an unpaid purchase", async () => {
    const { billing, storeModule } = createBilling([createTransaction({ state: "pending" })]);

    expect(await billing.buy()).toBe("pending");
    expect(storeModule.finishTransaction).not.toHaveBeenCalled();
  });

  it.each([{ state: "unverified" }, { productIds: ["another.product"] }])(
    "rejects a transaction with %j",
    async (overrides) => {
      const { billing } = createBilling([createTransaction(overrides)]);

      await expect(billing.buy()).rejects.toThrow("no verified transaction");
    },
  );

  it.each(["pending", "cancelled"])("returns the store's %s status", async (status) => {
    const { billing } = createBilling([], { purchaseLoadedProduct: async () => ({ status }) });

    expect(await billing.buy()).toBe(status);
  });

  it("unlocks an already owned product from the account's transactions", async () => {
    const { billing } = createBilling([createTransaction({ isFinished: true })], {
      purchaseLoadedProduct: async () => ({ status: "alreadyOwned" }),
    });

    expect(await billing.buy()).toBe("unlocked");
  });
});

describe("restore", () => {
  it("unlocks an earlier purchase", async () => {
    expect(await createBilling([createTransaction()]).billing.restore()).toBe("unlocked");
  });

  it("finds nothing on an account without a purchase", async () => {
    expect(await createBilling().billing.restore()).toBe("notFound");
  });

  it("reports a cancelled sign-in", async () => {
    const { billing } = createBilling([], { syncTransactions: async () => "cancelled" });

    expect(await billing.restore()).toBe("cancelled");
  });
});

describe("isUnlocked", () => {
  it("never opens the sign-in prompt", async () => {
    const { billing, storeModule } = createBilling();

    await billing.isUnlocked();

    expect(storeModule.syncTransactions).not.toHaveBeenCalled();
  });

  it("finishes only the purchases that are still unfinished", async () => {
    const { billing, storeModule } = createBilling([
      createTransaction({ id: "finished", isFinished: true }),
      createTransaction({ id: "unfinished" }),
    ]);

    await billing.isUnlocked();

    expect(storeModule.finishTransaction.mock.calls).toEqual([["unfinished"]]);
  });

  it("is true exactly when a transaction is a purchase of Pro", async () => {
    const transactionArbitrary = fc.record({
      state: fc.constantFrom("purchased", "pending", "revoked", "unverified"),
      productIds: fc.subarray([PRO_PRODUCT_ID, "another.product"]),
    });
    await fc.assert(
      fc.asyncProperty(fc.array(transactionArbitrary, { maxLength: 4 }), async (transactions) => {
        const expected = transactions.some(
          ({ state, productIds }) => state === "purchased" && productIds[0] === PRO_PRODUCT_ID,
        );
        const { billing } = createBilling(transactions.map(createTransaction));

        expect(await billing.isUnlocked()).toBe(expected);
      }),
    );
  });
});

describe("entitlement events", () => {
  it.each([
    [["purchased"], ["granted"]],
    [["revoked"], ["revoked"]],
    [["revoked", "purchased"], ["granted"]],
    [["unverified"], []],
    [[], []],
  ])("for transaction states %j are %j", async (states, expectedEvents) => {
    const transactions = states.map((state) => createTransaction({ state }));
    const { events, emitNativeEvent } = createBilling(transactions);

    await emitNativeEvent();

    expect(events).toEqual(expectedEvents);
  });

  it("report a refund that a query finds", async () => {
    const { billing, events } = createBilling([createTransaction({ state: "revoked" })]);

    await billing.isUnlocked();

    expect(events).toEqual(["revoked"]);
  });

  it("are not emitted when the query fails", async () => {
    const { events, emitNativeEvent } = createBilling([], { getTransactions: rejectCall });

    await emitNativeEvent();

    expect(events).toEqual([]);
  });
});
