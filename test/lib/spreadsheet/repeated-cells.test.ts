import { type BookType, utils, write } from "xlsx";

import { importColumn, importContent } from "@test/support/spreadsheet-import";

function createMergedWorkbook(rows: unknown[][], ranges: string[], bookType: BookType = "xlsx") {
  const sheet = utils.aoa_to_sheet(rows);
  sheet["!merges"] = ranges.map(utils.decode_range);
  return write(utils.book_new(sheet), { type: "buffer", bookType });
}

describe("a cell that is merged down a column", () => {
  it.each(["xlsx", "xls", "ods"] as const)("applies to each of its rows in %s", async (type) => {
    const rows = [["Name", "Distillery", "ABV"], ["Ten", "Ardbeg", 46], ["Dark Cove"]];

    const { bottles } = await importContent(createMergedWorkbook(rows, ["B2:B3", "C2:C3"], type));

    expect(bottles[1]).toMatchObject({ name: "Dark Cove", distillery: "Ardbeg", strengthAbv: 46 });
  });

  it("applies when it is two columns wide", async () => {
    const rows = [["Name", "Location"], ["Oban", "Loft"], ["Jura"]];

    const { bottles } = await importContent(createMergedWorkbook(rows, ["B2:C3"]));

    expect(bottles.map(({ location }) => location)).toEqual(["Loft", "Loft"]);
  });

  it("leaves a blank cell below it blank", async () => {
    const rows = [["Name", "Location", "Age"], ["Oban", "Loft"], ["Jura"], ["Arran", null, 10]];

    const { bottles } = await importContent(createMergedWorkbook(rows, ["B2:B3"]));

    expect(bottles.map(({ location }) => location)).toEqual(["Loft", "Loft", undefined]);
  });

  it.each([
    ["Price", 150],
    ["Value", "£150"],
    ["Qty", 2],
  ])("lists the rows that share a %s, which may be their total", async (header, cell) => {
    const rows = [["Name", header], ["Oban", cell], ["Jura"]];
    const errors = [{ label: header, reason: expect.stringMatching(/merged.*total/) }];

    const { plan } = await importContent(createMergedWorkbook(rows, ["B2:B3"]));

    expect(plan.rejectedRows).toMatchObject([{ errors }, { errors }]);
  });

  it("gives one name to several batches", async () => {
    const rows = [
      ["Name", "Batch"],
      ["Stagg", "22A"],
      [null, "23B"],
    ];

    const { names } = await importContent(createMergedWorkbook(rows, ["A2:A3"]));

    expect(names).toEqual(["Stagg", "Stagg"]);
  });

  it("makes one bottle of rows that are merged in every column", async () => {
    const rows = [
      ["Name", "Price"],
      ["Oban", 55],
      ["", ""],
    ];

    expect(await importContent(createMergedWorkbook(rows, ["A2:A3", "B2:B3"]))).toMatchObject({
      bottles: [{ purchase: { price: 55 } }],
      plan: { rejectedRows: [] },
    });
  });

  it("lists a row that adds only notes to the bottle above", async () => {
    const rows = [
      ["Name", "Price", "Notes"],
      ["Oban", 55, "Salt"],
      [null, null, "Figs"],
    ];

    expect(await importContent(createMergedWorkbook(rows, ["A2:A3", "B2:B3"]))).toMatchObject({
      bottles: [{ purchase: { price: 55 } }],
      plan: { rejectedRows: [{ rowNumber: 3, isImportable: true }] },
    });
  });
});

describe("a ditto mark", () => {
  it.each(['"', "''", "”", "〃", '-"-', "-„-", "Ditto", "dito", "dto.", "same as above"])(
    "repeats the cell above when written as %s",
    async (mark) => {
      const { bottles } = await importColumn("Distillery", ["Ardbeg", mark, mark]);

      expect(bottles.map(({ distillery }) => distillery)).toEqual(["Ardbeg", "Ardbeg", "Ardbeg"]);
    },
  );

  it("repeats a price", async () => {
    const { bottles } = await importColumn("Price", ["€45", '"']);

    expect(bottles[1].purchase).toMatchObject({ price: 45, currency: "EUR" });
  });

  it.each([
    ["the header", ['"']],
    ["a blank cell", ["Loft", "", '"']],
  ])("is listed below %s", async (_, cells) => {
    const { plan } = await importColumn("Location", cells);

    expect(plan.rejectedRows.at(-1).errors).toMatchObject([
      { text: '"', reason: "There is nothing above it to repeat." },
    ]);
  });
});
