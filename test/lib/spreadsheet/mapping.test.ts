import { HEADER_ALIASES } from "@/lib/spreadsheet/mapping/header-aliases";
import { assignField } from "@/lib/spreadsheet/mapping/table-mapping";
import { readSpreadsheetFixture } from "@test/support/spreadsheet-files";
import { importColumn, importContent } from "@test/support/spreadsheet-import";

it.each([
  ["Distillery / Bottler", "Oban", "distillery"],
  ["distillery_name", "Oban", "distillery"],
  ["bottleSize", "750ml", "sizeMl"],
  ["fillPercent", "50", "fillPercent"],
  ["Größe in ml", "700", "sizeMl"],
  ["Alc. % vol", "46", "strengthAbv"],
  ["%", "46", "strengthAbv"],
  ["Vol", "46", "strengthAbv"],
  ["Vol. %", "50", "strengthAbv"],
  ["Vol", "70cl", "sizeMl"],
  ["Price paid (GBP)", "62", "price"],
  ["Cost per bottle", "62", "price"],
  ["Bought", "2024-03-01", "purchaseDate"],
  ["Bought", "£62", "price"],
  ["Bought", "2019", "notes"],
  ["Cask", "3107", "caskNumber"],
  ["Cask", "Oloroso butt", "caskType"],
  ["Cask", "1st-fill", "caskType"],
  ["Finish", "Port", "caskType"],
  ["Hammer Price", "£900", "price"],
  ["Auction date", "2024-03-01", "purchaseDate"],
  ["Release", "2019", "bottlingYear"],
  ["Remaining", "350", "remainingMl"],
  ["Date added", "2024-03-01", "skip"],
  ["Price per litre", "88", "skip"],
  ["Preis/l", "88", "skip"],
  ["Cost (per dram)", "2", "skip"],
  ["MSRP", "60", "skip"],
])("maps %j above %j to %s", async (header, cell, expectedField) => {
  expect((await importColumn(header, [cell])).fields).toEqual(["name", expectedField]);
});

it("lists each header alias once", () => {
  const aliases = HEADER_ALIASES.flatMap(([, spellings]) => spellings.split(" "));

  expect(aliases).toEqual([...new Set(aliases)]);
});

it("keeps the first row of a file with no header, and guesses its columns", async () => {
  expect(await importContent(readSpreadsheetFixture("no-header.csv"))).toMatchObject({
    names: ["Kilkerran 12", "Glen Scotia 15", "Bunnahabhain 12"],
    fields: ["name", "strengthAbv", "price"],
  });
});

it("does not take a first row of category and status words for a header", async () => {
  const { names } = await importContent("Buffalo Trace,Bourbon,Open\nSazerac,Rye,Sealed");

  expect(names).toEqual(["Buffalo Trace", "Sazerac"]);
});

it("finds a header in an unknown language", async () => {
  const { names } = await importContent("Varenummer;Varenavn;Pris\n1101;Bivrost;399,90");

  expect(names).toEqual(["Bivrost"]);
});

it.each(["Expression", "Name"])("adds the distillery to a partial %s", async (header) => {
  const text = `${header},Distillery\n16 Year Old,Lagavulin\nOban 14,Oban`;

  expect((await importContent(text)).bottles).toMatchObject([
    { name: "Lagavulin 16 Year Old", distillery: "Lagavulin" },
    { name: "Oban 14", distillery: "Oban" },
  ]);
});

it("takes expressions that are numbers as part of the name", async () => {
  const { names } = await importContent("Distillery,Expression\nSpringbank,10\nGlenfarclas,105");

  expect(names).toEqual(["Springbank 10", "Glenfarclas 105"]);
});

it.each([
  ["item codes", "Item,Description\n507,Oban 14\n311,Jura 10"],
  ["item numbers", "Item,Item description\n1,Oban 14\n2,Jura 10"],
  ["bottle numbers", "Bottle,Description\n1,Oban 14\n2,Jura 10"],
])("does not take %s for names", async (_, text) => {
  expect((await importContent(text)).names).toEqual(["Oban 14", "Jura 10"]);
});

it("prefers the total paid to the hammer price, which leaves out the fees", async () => {
  const { bottles } = await importContent("Name,Hammer price,Total paid\nBrora 30,620,694.40");

  expect(bottles[0].purchase.price).toBe(694.4);
});

it("tells repeated headers apart by the group heading above them", async () => {
  const { fields } = await importContent(
    ",Valuation,,Purchase,\nName,Date,Price,Date,Price\nOban,2025-01-01,80,2020-01-01,55",
  );

  expect(fields).toEqual(["name", "valueDate", "value", "purchaseDate", "price"]);
});

it("does not take a summary above the table for its header", async () => {
  const { names } = await importContent("Total cost,55,Total value,80\nName,Price,,\nOban,55,,");

  expect(names).toEqual(["Oban"]);
});

it("pairs each of two currency columns with the amount before it", async () => {
  const { fields } = await importContent("Name,Price,Currency,Value,Currency\nOban,62,GBP,80,EUR");

  expect(fields).toEqual(["name", "price", "currency", "value", "valueCurrency"]);
});

it("labels other columns that go to the notes with their header", async () => {
  const text = "Name,Notes,Box\nOban,From Dad,dented";

  const { bottles } = await importContent(text, {
    mapping: { fields: ["name", "notes", "notes"] },
  });

  expect(bottles[0].notes).toBe("From Dad\nBox: dented");
});

it("keeps a bottle whose name or seller starts with Total", async () => {
  const { names } = await importContent("Name,Store\nTotal Eclipse,Local\nWeller,Total Wine");

  expect(names).toEqual(["Total Eclipse", "Weller"]);
});

it.each([
  ["age", ["name", "skip", "age"]],
  ["name", ["name", "age", "name"]],
] as const)("assigns %s to a second column", async (field, expectedFields) => {
  const { preview } = await importContent("Name,Age,Other\nOban,14,15");

  expect(assignField(preview.mapping, 2, field).fields).toEqual(expectedFields);
});

describe("Whiskybase", () => {
  const englishBytes = readSpreadsheetFixture("whiskybase-en.csv");

  it("joins the brand, name and series", async () => {
    expect((await importContent(englishBytes)).names[2]).toBe("Booker's Batch 2023-02 Small Batch");
  });

  it("reads the strength in the unit of its row", async () => {
    const { bottles } = await importContent(englishBytes);

    expect(bottles.map(({ strengthAbv }) => strengthAbv)).toEqual([46.3, 46.3, 62.75, 57.1]);
  });

  it.each(["whiskybase-en.csv", "whiskybase-de.csv"])(
    "takes no community rating, shop price or date added from %s",
    async (fileName) => {
      const { bottles } = await importContent(readSpreadsheetFixture(fileName));

      expect(bottles[0]).toMatchObject({
        journalEntries: [],
        valueEntries: [],
        purchase: { date: undefined, currency: "EUR" },
      });
    },
  );
});

it("reads a CellarTracker bottle list", async () => {
  const text = [
    "BottleState,iWine,Vintage,Wine,BottleSize,Location,Bin,Store,BottleCost,BottleCostCurrency,Valuation",
    "1,501,1001,Oban 14,750ml,Cellar,B4,Unknown,62,EUR,90",
    "0,502,2008,Linkwood,700ml,(n/a),,Cadenhead's,80,EUR,95",
  ].join("\n");

  expect((await importContent(text)).bottles).toMatchObject([
    { name: "Oban 14", status: "sealed", location: "Cellar, B4", valueEntries: [] },
    { status: "finished", vintageYear: 2008, purchase: { price: 80, currency: "EUR" } },
  ]);
});
