import fc from "fast-check";

import { groupBottles } from "@/lib/domain/bottle-groups";
import { countOtherMatches, DEFAULT_FILTER, filterBottles } from "@/lib/domain/collection-filter";
import { RUNNING_LOW_CRITERION } from "@/lib/domain/filter-criteria";
import { createBottleFixture } from "@test/support/fixtures";

const BOTTLES = [
  { name: "Sealed", status: "sealed", category: "rye", location: "Cellar" },
  { name: "Open", status: "open", category: "bourbon", location: "Study" },
  { name: "Finished", status: "finished" },
  { name: "Sold", status: "sealed", archived: true },
  { name: "Finished and archived", status: "finished", archived: true },
].map(createBottleFixture);

const getNames = (bottles) => bottles.map(({ name }) => name);
const getCriteria = (field) => groupBottles(BOTTLES, field).map(({ criterion }) => criterion);

describe("filterBottles", () => {
  it.each([
    ["active", ["Sealed", "Open"]],
    ["open", ["Open"]],
    ["sealed", ["Sealed"]],
    ["finished", ["Finished"]],
    ["archived", ["Sold", "Finished and archived"]],
  ])("lists the %s bottles", (status, expectedNames) => {
    expect(getNames(filterBottles(BOTTLES, status))).toEqual(expectedNames);
  });

  it("accepts any of the criteria on one field", () => {
    expect(getNames(filterBottles(BOTTLES, "active", getCriteria("category")))).toEqual([
      "Sealed",
      "Open",
    ]);
  });

  it("requires a match on each field", () => {
    const [cellar] = getCriteria("location");

    expect(
      getNames(filterBottles(BOTTLES, "active", [...getCriteria("category"), cellar])),
    ).toEqual(["Sealed"]);
  });

  it.each([
    ["open", 25.4, true],
    ["open", 25.5, false],
    ["sealed", 20, false],
  ])("a bottle that is %s at %d%% is running low: %s", (status, fillPercent, expected) => {
    expect(RUNNING_LOW_CRITERION.matchesBottle(createBottleFixture({ status, fillPercent }))).toBe(
      expected,
    );
  });
});

describe("countOtherMatches", () => {
  it("counts the finished and archived matches", () => {
    expect(countOtherMatches(BOTTLES, DEFAULT_FILTER)).toEqual([
      { status: "finished", matchCount: 1 },
      { status: "archived", matchCount: 2 },
    ]);
  });

  it("counts the active matches when a filter hides one of them", () => {
    expect(countOtherMatches(BOTTLES, { ...DEFAULT_FILTER, status: "open" })).toContainEqual({
      status: "active",
      matchCount: 2,
    });
  });
});

describe("groupBottles", () => {
  const createBottles = (regions) => regions.map((region) => createBottleFixture({ region }));

  it("merges spellings under the most common one, and puts the blank group last", () => {
    const groups = groupBottles(
      createBottles([undefined, "Speyside", "ISLAY ", "Islay", "Islay"]),
      "region",
    );

    expect(groups.map(({ criterion, bottles }) => [criterion.label, bottles.length])).toEqual([
      ["Islay", 3],
      ["Speyside", 1],
      ["No region", 1],
    ]);
  });

  it("gives each group a criterion that matches exactly its bottles", () => {
    const region = fc.constantFrom(
      undefined,
      "",
      " ",
      "Islay",
      "islay",
      "Ísland",
      "Island",
      "Islands",
    );
    fc.assert(
      fc.property(fc.array(region).map(createBottles), (bottles) => {
        for (const group of groupBottles(bottles, "region")) {
          expect(new Set(filterBottles(bottles, "active", [group.criterion]))).toEqual(
            new Set(group.bottles),
          );
        }
      }),
    );
  });
});
