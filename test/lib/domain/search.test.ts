import fc from "fast-check";

import { logDram } from "@/lib/domain/drams";
import { SearchIndex } from "@/lib/domain/search/search-index";
import { getBottleSearchText } from "@/lib/domain/search/search-text";
import { applyChange, createBottleFixture, createCatalogFixture } from "@test/support/fixtures";

const BOTTLES = [
  { name: "Lagavulin 16", age: 16, region: "Islay", location: "Shelf A4" },
  { name: "Lagavulin 8", age: 8, region: "Islay", location: "Shelf B4" },
  { name: "Talisker 18", age: 18, caskNumber: "1634", bottlingYear: 2016 },
  { name: "Pōkeno Origin" },
  { name: "Blanton's Gold", category: "bourbon" },
  { name: "GlenDronach 21yo", bottler: "Gordon & MacPhail" },
  { name: "Octomore 14.1" },
  { name: "Ardmore Legacy" },
  { name: "山崎 12" },
].map(createBottleFixture);

function findNames(query, bottles = BOTTLES, index = new SearchIndex(getBottleSearchText)) {
  return index.findMatches(bottles, query).map(({ name }) => name);
}

describe("matching", () => {
  it.each([
    ["pokeno", ["Pōkeno Origin"]],
    ["PŌKENO", ["Pōkeno Origin"]],
    ["blanton’s", ["Blanton's Gold"]],
    ["blantons", ["Blanton's Gold"]],
    ["  gordon & macphail ", ["GlenDronach 21yo"]],
    ["gordon and macphail", ["GlenDronach 21yo"]],
    ["the glendronach whisky", ["GlenDronach 21yo"]],
    ["glen dronach", ["GlenDronach 21yo"]],
    ["8 islay", ["Lagavulin 8"]],
    ["shelf a4", ["Lagavulin 16"]],
    ["bourbon", ["Blanton's Gold"]],
    ["la", ["Lagavulin 16", "Lagavulin 8"]],
    ["山崎", ["山崎 12"]],
  ])("finds %j as it was typed", (query, expectedNames) => {
    expect(findNames(query)).toEqual(expectedNames);
  });

  it.each([
    ["lagavulan 16", "Lagavulin 16"],
    ["talsker", "Talisker 18"],
    ["tallisker", "Talisker 18"],
    ["talikser", "Talisker 18"],
    ["dalisker", "Talisker 18"],
  ])("forgives the typo in %j", (query, expectedName) => {
    expect(findNames(query)).toEqual([expectedName]);
  });

  it.each([
    ["16", ["Lagavulin 16"]],
    ["8", ["Lagavulin 8"]],
    ["17", []],
    ["21", ["GlenDronach 21yo"]],
    ["163", ["Talisker 18"]],
    ["octomore 14", ["Octomore 14.1"]],
    ["lagavulin 1", ["Lagavulin 16"]],
    ["lagavulin 16 y.o.", ["Lagavulin 16"]],
    ["lagavulin 16yo", ["Lagavulin 16"]],
    ["Lagavulin 16-Year-Old", ["Lagavulin 16"]],
  ])("never takes the number in %j for another", (query, expectedNames) => {
    expect(findNames(query)).toEqual(expectedNames);
  });

  it.each(["macallan", "bowmore", "talisker 16", "rum", "the"])("finds nothing for %j", (query) => {
    expect(findNames(query)).toEqual([]);
  });

  it("finds any record by its own text", () => {
    const textArbitrary = fc.string({ unit: "grapheme", maxLength: 30 });
    fc.assert(
      fc.property(fc.array(textArbitrary, { minLength: 1 }), (texts) => {
        expect(new SearchIndex(String).findMatches(texts, texts[0])).toContain(texts[0]);
      }),
    );
  });
});

describe("indexing", () => {
  it("reads no record before the first query", () => {
    const getSearchText = jest.fn(getBottleSearchText);

    expect(new SearchIndex(getSearchText).findMatches(BOTTLES, " ")).toBe(BOTTLES);
    expect(getSearchText).not.toHaveBeenCalled();
  });

  it("reads only the changed record after a dram, even if the order changes", () => {
    const getSearchText = jest.fn(getBottleSearchText);
    const index = new SearchIndex(getSearchText);
    index.findMatches(BOTTLES, "islay");
    getSearchText.mockClear();
    const { bottles } = applyChange(
      createCatalogFixture({ bottles: BOTTLES }),
      logDram(BOTTLES[0].id, { pouredMl: 35 }),
    );

    const matches = index.findMatches(bottles.toReversed(), "islay");

    expect(matches).toEqual([bottles[1], bottles[0]]);
    expect(getSearchText.mock.calls).toEqual([[bottles[0]]]);
  });

  it("reads no record for a query after indexRecords", async () => {
    const getSearchText = jest.fn(getBottleSearchText);
    const index = new SearchIndex(getSearchText);
    await index.indexRecords(BOTTLES, async () => undefined);
    getSearchText.mockClear();

    expect(findNames("pokeno", BOTTLES, index)).toEqual(["Pōkeno Origin"]);
    expect(getSearchText).not.toHaveBeenCalled();
  });

  it("answers like a new index after any earlier records and queries", () => {
    const queries = ["l", "la", "lag", "lagavulan", "lagavulin", "1", "16", "more", "islay 8"];
    const bottles = [...BOTTLES, createBottleFixture({ name: "Lagavulan" })];
    const stepArbitrary = fc.tuple(fc.constantFrom(...queries), fc.shuffledSubarray(bottles));
    fc.assert(
      fc.property(fc.array(stepArbitrary), (steps) => {
        const index = new SearchIndex(getBottleSearchText);
        for (const [query, records] of steps) {
          expect(findNames(query, records, index)).toEqual(findNames(query, records));
        }
      }),
    );
  });
});
