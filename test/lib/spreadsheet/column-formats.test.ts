import { createCatalogFixture } from "@test/support/fixtures";
import { readSpreadsheetFixture } from "@test/support/spreadsheet-files";
import { importColumn, importContent } from "@test/support/spreadsheet-import";

describe("date order", () => {
  const ambiguousBytes = readSpreadsheetFixture("ambiguous-dates.csv");

  it.each([
    [["03/04/2024", "11/25/2023"], "2024-03-04"],
    [["03/04/2024", "25/11/2023"], "2024-04-03"],
    [["03.04.2024"], "2024-04-03"],
    [["05/05/2024"], "2024-05-05"],
  ])("settles %j without asking", async (cells, expectedDate) => {
    expect(await importColumn("Bought", cells)).toMatchObject({
      questionHeaders: [],
      bottles: { 0: { purchase: { date: expectedDate } } },
    });
  });

  it("follows another date column of the file", async () => {
    const { bottles } = await importContent("Name,Bought,Opened\nOban,03/04/2024,12/25/2024");

    expect(bottles[0].purchase.date).toBe("2024-03-04");
  });

  it("asks when every date fits both ways", async () => {
    expect((await importContent(ambiguousBytes)).questionHeaders).toEqual(["Bought"]);
  });

  it("asks when the column proves both orders", async () => {
    const cells = ["03/04/2024", "25/11/2023", "11/25/2023"];

    expect((await importColumn("Bought", cells)).questionHeaders).toEqual(["Bought"]);
  });

  it.each([
    ["GB", "2024-04-03"],
    ["US", "2024-03-04"],
  ])("proposes the order of the region %s", async (regionCode, expectedDate) => {
    const { bottles } = await importContent(ambiguousBytes, { regionCode });

    expect(bottles[0].purchase.date).toBe(expectedDate);
  });
});

describe("decimal mark", () => {
  it.each([
    [["1,750", "79.95"], 1750],
    [["1.750", "79,95"], 1750],
    [["1.750", "79.95"], 1.75],
  ])("settles %j without asking", async (cells, expectedPrice) => {
    expect(await importColumn("Price", cells)).toMatchObject({
      questionHeaders: [],
      bottles: { 0: { purchase: { price: expectedPrice } } },
    });
  });

  it("asks when no amount proves the mark, and proposes thousands", async () => {
    expect(await importColumn("Price", ["1.750", "80"])).toMatchObject({
      questionHeaders: ["Price"],
      bottles: { 0: { purchase: { price: 1750 } } },
    });
  });

  it("does not turn 1.750 into 1.75 because a strength has a point", async () => {
    const { questionHeaders } = await importContent("Name,ABV,Price\nBrora,46.3,1.750");

    expect(questionHeaders).toEqual(["Price"]);
  });
});

describe("bare sizes", () => {
  it.each([
    ["70 50 5 100", [700, 500, 50, 1000]],
    ["700 50 100", [700, 50, 100]],
    ["0,70 1 0,05", [700, 1000, 50]],
    ["700 750 70 0.7", [700, 750, 700, 700]],
  ])("settles the unit of %s", async (cells, expectedSizes) => {
    const { bottles } = await importColumn("Size", cells.split(" "));

    expect(bottles.map(({ sizeMl }) => sizeMl)).toEqual(expectedSizes);
  });

  it("does not ask when every answer gives the same sizes", async () => {
    expect((await importColumn("Size", ["750", "1.75"])).questionHeaders).toEqual([]);
  });

  it("asks whether 50 is ml or cl", async () => {
    expect((await importColumn("Size", ["50"])).questionHeaders).toEqual(["Size"]);
  });

  it("rejects a 30 ml sample among ml sizes instead of reading it as cl", async () => {
    const { plan } = await importColumn("Size", ["700", "30"]);

    expect(plan.rejectedRows).toMatchObject([{ rowNumber: 3 }]);
  });
});

describe("currency", () => {
  it.each([
    [["45", "50"], "GBP"],
    [["$45", "$50"], "USD"],
    [["45 €", "50 €", "55"], "EUR"],
    [["45", "50", "55 €"], "GBP"],
    [["£45", "50 €"], undefined],
  ])("for %j assumes %s", async (cells, expectedCurrency) => {
    const { preview } = await importColumn("Price", cells);

    expect(preview.proposedCurrency).toBe(expectedCurrency);
  });

  it("reads $ as the user's own dollar", async () => {
    const catalog = createCatalogFixture({ settings: { defaultCurrency: "AUD" } });

    const { bottles } = await importColumn("Price", ["$45"], { catalog });

    expect(bottles[0].purchase.currency).toBe("AUD");
  });

  it("applies the chosen currency only where the file names none", async () => {
    const { bottles } = await importColumn("Price", ["45", "50 €"], { assumedCurrency: "SEK" });

    expect(bottles.map(({ purchase }) => purchase.currency)).toEqual(["SEK", "EUR"]);
  });

  it("gives a bare value the currency of its row's price", async () => {
    const { bottles } = await importContent("Name,Price,Value\nOban,€62,70\nArran,£41,45");

    expect(bottles.map(({ valueEntries }) => valueEntries[0].currency)).toEqual(["EUR", "GBP"]);
  });
});

it.each([
  ["1 0.5", [100, 50]],
  ["1 50", [1, 50]],
])("settles the scale of the fill levels %s", async (cells, expectedFills) => {
  const { bottles } = await importColumn("Fill", cells.split(" "));

  expect(bottles.map(({ fillPercent }) => fillPercent)).toEqual(expectedFills);
});
