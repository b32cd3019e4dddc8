import fc from "fast-check";

import { calculateCollectionTotals } from "@/lib/domain/valuation";
import { summarizeValuation } from "@/lib/report/valuation-summary";
import { createBottleFixture, createValueEntryFixture } from "@test/support/fixtures";

const currencyArbitrary = fc.constantFrom("GBP", "EUR", "JPY");
const valueArbitrary = fc.record({ amount: fc.nat(100_000), currency: currencyArbitrary });
const bottlesArbitrary = fc.array(
  fc.array(valueArbitrary, { maxLength: 3 }).map(createValuedBottle),
);

function createValuedBottle(values) {
  return createBottleFixture({ valueEntries: values.map(createValueEntryFixture) });
}

it("counts a bottle revalued from GBP to EUR as not valued in GBP", () => {
  const bottle = createValuedBottle([{ currency: "GBP" }, { currency: "EUR" }]);

  const summary = summarizeValuation({ bottles: [bottle], currency: "GBP" });

  expect(summary).toMatchObject({ valueTotals: [], unvaluedBottles: [bottle] });
});

it("sums only the prices paid in the report's currency", () => {
  const bottles = ["GBP", "GBP", "EUR"].map((currency) =>
    createBottleFixture({ purchase: { id: "purchase", price: 40.1, currency } }),
  );

  expect(summarizeValuation({ bottles, currency: "GBP" }).pricePaidTotals).toEqual([
    { amount: 80.2, currency: "GBP", bottleCount: 2 },
  ]);
});

it("equals the Collection totals when it covers all currencies", () => {
  fc.assert(
    fc.property(bottlesArbitrary, (bottles) => {
      const expectedTotals = calculateCollectionTotals(bottles).totals;

      expect(summarizeValuation({ bottles }).valueTotals).toEqual(expectedTotals);
    }),
  );
});

it("counts every bottle once, as valued or as not valued", () => {
  fc.assert(
    fc.property(bottlesArbitrary, currencyArbitrary, (bottles, currency) => {
      const { valueTotals, unvaluedBottles } = summarizeValuation({ bottles, currency });

      expect((valueTotals[0]?.bottleCount ?? 0) + unvaluedBottles.length).toBe(bottles.length);
    }),
  );
});
