import fc from "fast-check";
import Papa from "papaparse";

import { editBottle } from "@/lib/domain/bottles";
import { updateSettings } from "@/lib/domain/settings";
import { bottleSchema } from "@/lib/schemas/bottle";
import { FIELD_LABELS } from "@/lib/spreadsheet/mapping/import-fields";
import { applyChange, createBottleFixtures, createCatalogFixture } from "@test/support/fixtures";
import { readSpreadsheetFixture } from "@test/support/spreadsheet-files";
import { importContent } from "@test/support/spreadsheet-import";

const CELL_SAMPLES = ["", "2", "46", "0,7", "1,750", "$45", "ZZZ", "1/2", "3/4/24", "sold", "yes"];

/** A file with a name column, any other known columns, and any text in any cell. */
const fileArbitrary = fc
  .shuffledSubarray(Object.values(FIELD_LABELS), { minLength: 2, maxLength: 8 })
  .chain((headers) => {
    const cell = fc.oneof(fc.constantFrom(...CELL_SAMPLES), fc.string());
    const row = fc.tuple(fc.constantFrom("Oban", "Arran"), ...headers.map(() => cell));
    return fc
      .array(row, { maxLength: 6 })
      .map((rows) => Papa.unparse([["Name", ...headers], ...rows]));
  });
const acceptedRowNumbers = new Set([2, 3, 4, 5, 6, 7]);

describe("bad rows", () => {
  const badRowsBytes = readSpreadsheetFixture("bad-rows.csv");

  it("lists each by its row number", async () => {
    const { plan } = await importContent(badRowsBytes);

    expect(plan.rejectedRows.map(({ rowNumber }) => rowNumber)).toEqual([3, 4, 5, 6, 7]);
  });

  it("keeps the bad cell of an accepted row in the notes", async () => {
    const { bottles } = await importContent(badRowsBytes, { acceptedRowNumbers: new Set([4]) });

    expect(bottles[1]).toMatchObject({ name: "Aberfeldy 16", age: undefined, notes: "Age: 160" });
  });

  it("moves a price to the notes along with its unknown currency", async () => {
    const { bottles } = await importContent(badRowsBytes, { acceptedRowNumbers: new Set([7]) });

    expect(bottles[1]).toMatchObject({ purchase: undefined, notes: "Currency: ZZZ\nPrice: 45" });
  });

  it("never imports a row without a name", async () => {
    const { plan } = await importContent(badRowsBytes, { acceptedRowNumbers });

    expect(plan.rejectedRows).toMatchObject([{ rowNumber: 3 }]);
  });

  it("stores only valid bottles, whatever the cells hold", async () => {
    await fc.assert(
      fc.asyncProperty(fileArbitrary, async (text) => {
        const { bottles } = await importContent(text, { acceptedRowNumbers });
        expect(bottleSchema.array().safeParse(bottles).error).toBeUndefined();
      }),
    );
  });
});

describe("importing again", () => {
  const text = "Name,Qty,Value\nOban 14,1,70\nOban 14,1,70\nArran 10,2,45";

  it("makes separate bottles of identical rows and of a quantity", async () => {
    const { names } = await importContent(text);

    expect(names).toEqual(["Oban 14", "Oban 14", "Arran 10", "Arran 10"]);
  });

  it("adds nothing from any file the second time", async () => {
    await fc.assert(
      fc.asyncProperty(fileArbitrary, async (fileText) => {
        const { catalog } = await importContent(fileText, { acceptedRowNumbers });
        const { plan } = await importContent(fileText, { acceptedRowNumbers, catalog });
        expect(plan).toMatchObject({ additions: [], duplicateCount: catalog.bottles.length });
      }),
    );
  });

  it.each([
    ["a new row", `${text}\nLedaig 18,1,90`, 1],
    ["one more identical row", `${text}\nOban 14,1,70`, 1],
    ["a higher quantity", text.replace("10,2", "10,5"), 3],
    ["new values", text.replaceAll("70", "75"), 0],
  ])("adds only the difference after %s", async (_, editedText, expectedCount) => {
    const { catalog } = await importContent(text);

    const { plan } = await importContent(editedText, { catalog });

    expect(plan.additions).toHaveLength(expectedCount);
  });

  it("recognizes a bottle that was renamed in the app", async () => {
    const { catalog, bottles } = await importContent(text);
    const editedCatalog = applyChange(catalog, editBottle(bottles[0].id, { name: "Dad's Oban" }));

    expect((await importContent(text, { catalog: editedCatalog })).plan.additions).toEqual([]);
  });

  it("recognizes rows under another mapping", async () => {
    const { catalog } = await importContent(text);
    const mapping = { fields: ["name", "quantity", "price"] } as const;

    expect((await importContent(text, { catalog, mapping })).plan.additions).toEqual([]);
  });

  it("adds a second purchase of the same whisky", async () => {
    const { catalog } = await importContent("Name,Bought\nOban 14,2024-03-01");

    const { bottles } = await importContent("Name,Bought\nOban 14,2025-03-01", { catalog });

    expect(bottles).toHaveLength(2);
  });
});

describe("limits", () => {
  const text = "Name,Status\nOban,open\nArran,sealed\nLedaig,sealed\nLedaig,finished\nBrora,sold";
  const freeCatalog = createCatalogFixture({ bottles: createBottleFixtures(13) });

  it("fills the free slots in row order, and gives none to finished or sold bottles", async () => {
    const { plan } = await importContent(text, { catalog: freeCatalog });

    expect(plan.overLimit).toMatchObject([{ row: { rowNumber: 4 } }]);
  });

  it("adds only the skipped rows after an upgrade", async () => {
    const { catalog } = await importContent(text, { catalog: freeCatalog });
    const proCatalog = applyChange(catalog, updateSettings({ proUnlocked: true }));

    const { plan } = await importContent(text, { catalog: proCatalog });

    expect(plan.additions).toMatchObject([{ row: { rowNumber: 4 } }]);
  });

  it("adds nothing from a file that would pass 10,000 bottles", async () => {
    const { plan } = await importContent(`Name,Qty\n${"Oban,999\n".repeat(11)}`);

    expect(plan).toMatchObject({ exceedsCapacity: true, additions: [] });
  });
});

describe("price as the first value", () => {
  const text = "Name,Price,Bought\nOban 14,€62,2024-03-21";

  it("is off by default", async () => {
    expect((await importContent(text)).bottles[0].valueEntries).toEqual([]);
  });

  it("dates the value on the day of the purchase", async () => {
    const { bottles } = await importContent(text, { usesPriceAsValue: true });

    expect(bottles[0].valueEntries).toMatchObject([
      { amount: 62, currency: "EUR", recordedAt: expect.stringMatching(/^2024-03-21/) },
    ]);
  });
});
