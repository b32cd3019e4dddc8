import fc from "fast-check";

import { BottleSorter } from "@/lib/domain/bottle-sorter";
import { editBottle } from "@/lib/domain/bottles";
import { logDram } from "@/lib/domain/drams";
import * as nameOrder from "@/lib/domain/name-order";
import {
  applyChange,
  createBottleFixture,
  createBottleFixtures,
  createCatalogFixture,
  createJournalEntryFixture,
  createValueEntryFixture,
} from "@test/support/fixtures";

const NAME_SORT = { key: "name", direction: "ascending" };

const createValue = (amount, currency = "GBP") => ({
  valueEntries: [createValueEntryFixture({ amount, currency })],
});
const createPurchase = (date) => ({ purchase: { id: "purchase", currency: "GBP", date } });
const createRating = (rating) => ({ journalEntries: [createJournalEntryFixture({ rating })] });

function sortNames(bottleOverrides, sort = NAME_SORT, sorter = new BottleSorter()) {
  return sorter.sortBottles(bottleOverrides.map(createBottleFixture), sort).map(({ name }) => name);
}

afterEach(() => jest.restoreAllMocks());

it.each([
  ["numbers by size", ["Springbank", "Springbank 8", "Springbank 10", "Springbank 100 Proof"]],
  ["without regard to case", ["Aberlour", "anCnoc", "ARDBEG", "Arran"]],
  ["without regard to accents", ["Eagle Rare", "Écosse", "Pōkeno", "Port Ellen"]],
])("orders names %s", (_, expectedNames) => {
  expect(sortNames(expectedNames.toReversed().map((name) => ({ name })))).toEqual(expectedNames);
});

describe.each([
  ["purchaseDate", createPurchase("2019-12-31"), createPurchase("2020-01-01")],
  ["latestValue", createValue(0), createValue(59.9)],
  ["rating", createRating(9), createRating(88)],
  ["age", { age: 8 }, { age: 10 }],
])("by %s", (key, lowFields, highFields) => {
  const bottles = [
    { name: "Blank" },
    { name: "High", ...highFields },
    { name: "Low", ...lowFields },
  ];

  it.each([
    ["ascending", ["Low", "High", "Blank"]],
    ["descending", ["High", "Low", "Blank"]],
  ])("sorts %s, with the bottle that has none last", (direction, expectedNames) => {
    expect(sortNames(bottles, { key, direction })).toEqual(expectedNames);
  });
});

it("breaks a tie in fill level by name", () => {
  const bottles = [{ name: "C" }, { name: "A", fillPercent: 20 }, { name: "B" }];

  expect(sortNames(bottles, { key: "fill", direction: "descending" })).toEqual(["B", "C", "A"]);
});

it("never compares amounts in different currencies", () => {
  const bottles = [
    { name: "¥9,000", ...createValue(9000, "JPY") },
    { name: "£60", ...createValue(60) },
    { name: "£400", ...createValue(400) },
  ];

  expect(sortNames(bottles, { key: "latestValue", direction: "descending" })).toEqual([
    "£400",
    "£60",
    "¥9,000",
  ]);
});

it("gives one order, however the catalog is ordered", () => {
  const bottles = [
    ...createBottleFixtures(4, { name: "Oban 14", age: 14, ...createValue(60) }),
    ...createBottleFixtures(4, { name: "oban 14", ...createValue(60, "EUR") }),
  ];
  const shuffledBottles = fc.shuffledSubarray(bottles, { minLength: bottles.length });
  const sortArbitrary = fc.record({
    key: fc.constantFrom("name", "purchaseDate", "latestValue", "rating", "fill", "age"),
    direction: fc.constantFrom("ascending", "descending"),
  });
  fc.assert(
    fc.property(shuffledBottles, sortArbitrary, (shuffled, sort) => {
      const sorter = new BottleSorter();
      expect(sorter.sortBottles(shuffled, sort)).toEqual(sorter.sortBottles(bottles, sort));
    }),
  );
});

describe("after a change", () => {
  const catalog = createCatalogFixture({ bottles: createBottleFixtures(3) });
  const firstId = catalog.bottles[0].id;

  function sortAfterChange(change) {
    const sorter = new BottleSorter();
    sorter.sortBottles(catalog.bottles, NAME_SORT);
    return sorter.sortBottles(applyChange(catalog, change).bottles, NAME_SORT);
  }

  it("shows a dram without sorting the names again", () => {
    const getNameOrder = jest.spyOn(nameOrder, "getNameOrder");

    expect(sortAfterChange(logDram(firstId, { pouredMl: 35 }))[0].fillPercent).toBe(95);
    expect(getNameOrder).toHaveBeenCalledTimes(1);
  });

  it("moves a renamed bottle", () => {
    expect(sortAfterChange(editBottle(firstId, { name: "Yoichi" })).at(-1).name).toBe("Yoichi");
  });
});
