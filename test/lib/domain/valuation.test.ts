import fc from "fast-check";

import {
  calculateCollectionTotals,
  calculateGain,
  getLatestValue,
  sumByCurrency,
} from "@/lib/domain/valuation";
import { createBottleFixture, createValueEntryFixture } from "@test/support/fixtures";

function createValuedBottle(values, overrides = {}) {
  return createBottleFixture({ ...overrides, valueEntries: values.map(createValueEntryFixture) });
}

describe("calculateCollectionTotals", () => {
  it("sums the full value of active bottles only", () => {
    const bottles = [
      createValuedBottle([{ amount: 100 }], { status: "sealed" }),
      createValuedBottle([{ amount: 50 }], { status: "open", fillPercent: 10 }),
      createValuedBottle([{ amount: 80 }], { status: "finished", fillPercent: 0 }),
      createValuedBottle([{ amount: 200 }], { archived: true, archiveReason: "sold" }),
    ];

    expect(calculateCollectionTotals(bottles).totals).toEqual([
      { amount: 150, currency: "GBP", bottleCount: 2 },
    ]);
  });

  it("counts a bottle revalued from GBP to EUR in EUR only", () => {
    const bottle = createValuedBottle([
      { amount: 100, currency: "GBP", recordedAt: "2026-01-01T12:00:00Z" },
      { amount: 120, currency: "EUR", recordedAt: "2026-02-01T12:00:00Z" },
    ]);

    expect(calculateCollectionTotals([bottle]).totals).toEqual([
      { amount: 120, currency: "EUR", bottleCount: 1 },
    ]);
  });

  it("counts a bottle with only a price paid as unvalued", () => {
    const bottle = createBottleFixture({
      purchase: { id: "purchase", price: 60, currency: "GBP" },
    });

    expect(calculateCollectionTotals([bottle])).toMatchObject({
      totals: [],
      unvaluedBottleCount: 1,
    });
  });
});

describe("getLatestValue", () => {
  it("prefers the newest date to the last entered", () => {
    const bottle = createValuedBottle([
      { amount: 1, recordedAt: "2026-05-01T12:00:00Z" },
      { amount: 2, recordedAt: "2026-04-01T12:00:00Z" },
    ]);

    expect(getLatestValue(bottle).amount).toBe(1);
  });

  it("prefers the last entered on one date, whatever the time of day", () => {
    const bottle = createValuedBottle([
      { amount: 1, recordedAt: "2026-05-01T20:00:00Z" },
      { amount: 2, recordedAt: "2026-05-01T08:00:00Z" },
    ]);

    expect(getLatestValue(bottle).amount).toBe(2);
  });
});

it.each([
  ["JPY", 1],
  ["GBP", 100],
  ["KWD", 1000],
])("sums %s exactly in its minor units", (currency, minorUnitsPerUnit) => {
  fc.assert(
    fc.property(fc.array(fc.nat(10_000_000), { minLength: 1 }), (minorAmounts) => {
      const amounts = minorAmounts.map((minor) => ({
        amount: minor / minorUnitsPerUnit,
        currency,
      }));
      const expectedAmount = minorAmounts.reduce((sum, minor) => sum + minor) / minorUnitsPerUnit;

      expect(sumByCurrency(amounts)[0].amount).toBe(expectedAmount);
    }),
  );
});

describe("calculateGain", () => {
  const purchase = { id: "purchase", price: 59.9, currency: "GBP" };

  it("subtracts the price paid from the latest value", () => {
    expect(calculateGain(createValuedBottle([{ amount: 70 }], { purchase }))).toEqual({
      amount: 10.1,
      currency: "GBP",
    });
  });

  it("gives no gain across two currencies", () => {
    expect(calculateGain(createValuedBottle([{ currency: "EUR" }], { purchase }))).toBeUndefined();
  });
});
