import { calculateBreakdown, rankBreakdown } from "@/lib/domain/breakdown";
import { calculateGainSummary } from "@/lib/domain/gain-summary";
import { findTopRated } from "@/lib/domain/top-rated";
import {
  createBottleFixture,
  createJournalEntryFixture,
  createValueEntryFixture,
} from "@test/support/fixtures";

function createValuedBottle(amount, currency, overrides) {
  return createBottleFixture({
    valueEntries: [createValueEntryFixture({ amount, currency })],
    ...overrides,
  });
}

describe("breakdown", () => {
  const entries = calculateBreakdown(
    [
      createValuedBottle(0.1, "GBP", { region: "Islay" }),
      createValuedBottle(0.2, "GBP", { region: "Islay" }),
      createValuedBottle(900, "EUR", { region: "Islay" }),
      createValuedBottle(70, "GBP", { region: "Campbeltown" }),
      createValuedBottle(500, "GBP"),
      createValuedBottle(500, "GBP"),
    ],
    "region",
    "GBP",
  );

  it("counts every bottle, and totals only the chosen currency", () => {
    expect(entries.find(({ criterion }) => criterion.label === "Islay")).toMatchObject({
      bottleCount: 3,
      value: { amount: 0.3, currency: "GBP" },
    });
  });

  it.each([
    ["count", ["Islay", "Campbeltown", "No region"]],
    ["value", ["Campbeltown", "Islay", "No region"]],
  ])("ranks by %s, with the blank entry last", (measure, expectedLabels) => {
    expect(rankBreakdown(entries, measure).map(({ criterion }) => criterion.label)).toEqual(
      expectedLabels,
    );
  });
});

describe("value against price paid", () => {
  const createPurchase = (price, currency) => ({ purchase: { id: "purchase", price, currency } });
  const bottles = [
    createValuedBottle(165, "GBP", createPurchase(95, "GBP")),
    createValuedBottle(40, "GBP", createPurchase(59.9, "GBP")),
    createValuedBottle(300, "GBP", createPurchase(100, "EUR")),
    createValuedBottle(500, "GBP"),
  ];

  it("compares only the bottles that have both in the currency", () => {
    expect(calculateGainSummary(bottles, "GBP")).toMatchObject({
      bottleCount: 2,
      pricePaid: { amount: 154.9 },
      value: { amount: 205 },
      gain: { amount: 50.1 },
    });
  });

  it("separates the bottles above their price from those below", () => {
    const { groups } = calculateGainSummary(bottles, "GBP");

    expect(
      groups.map(({ name, gain, criterion }) => [
        name,
        gain.amount,
        bottles.filter(criterion.matchesBottle),
      ]),
    ).toEqual([
      ["Above price paid", 70, [bottles[0]]],
      ["Below price paid", -19.9, [bottles[1]]],
    ]);
  });

  it("has no result for a currency in which no bottle has both", () => {
    expect(calculateGainSummary(bottles, "EUR")).toBeUndefined();
  });
});

describe("top rated", () => {
  const bottles = Object.entries({
    Unrated: [],
    Oban: [90],
    Arran: [95, 85],
    Jura: [0],
    Brora: [96],
  }).map(([name, ratings]) =>
    createBottleFixture({
      name,
      journalEntries: ratings.map((rating) => createJournalEntryFixture({ rating })),
    }),
  );
  const findLabels = (maxCount) =>
    findTopRated(bottles, maxCount).map(({ bottle, rating }) => `${bottle.name} ${rating}`);

  it("ranks the rated bottles by their average", () => {
    expect(findLabels(5)).toEqual(["Brora 96", "Arran 90", "Oban 90", "Jura 0"]);
  });

  it("settles a tie for the last row by name", () => {
    expect(findLabels(2)).toEqual(["Brora 96", "Arran 90"]);
  });
});
