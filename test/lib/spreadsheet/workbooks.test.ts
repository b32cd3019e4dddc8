import { utils, write } from "xlsx";

import { createWorkbookBytes, readSpreadsheetFixture } from "@test/support/spreadsheet-files";
import { importContent } from "@test/support/spreadsheet-import";

function createNumberCell(value: number, formatCode: string) {
  return { t: "n", v: value, z: formatCode };
}

async function importCell(header: string, cell: unknown) {
  const { bottles } = await importContent(
    createWorkbookBytes({
      Bottles: [
        ["Name", header],
        ["Oban 14", cell],
      ],
    }),
  );
  return bottles[0];
}

it("finds the table in a workbook with instructions, a title and a sum", async () => {
  const { bottles } = await importContent(readSpreadsheetFixture("formatted-cells.xlsx"));

  expect(bottles).toMatchObject([
    { name: "Machir Bay", strengthAbv: 46, purchase: { date: "2024-03-01", currency: "EUR" } },
    { name: "Victoriana", strengthAbv: 54.2, purchase: { date: "2015-04-22" } },
    { name: "Port Charlotte 10", strengthAbv: 50, distillery: "Bruichladdich" },
  ]);
});

it.each(["xlsx", "xls", "ods"] as const)(
  "reads text, numbers and dates in %s",
  async (bookType) => {
    const rows = [
      ["Name", "ABV", "Bought"],
      ["Pōkeno Origin", 43.5, createNumberCell(45352, "m/d/yy")],
    ];

    const { bottles } = await importContent(createWorkbookBytes({ Bottles: rows }, bookType));

    expect(bottles).toMatchObject([
      { name: "Pōkeno Origin", strengthAbv: 43.5, purchase: { date: "2024-03-01" } },
    ]);
  },
);

it.each([
  ['#,##0.00\\ "€"', "EUR"],
  ["[$€-407]#,##0.00", "EUR"],
  ['"$"#,##0.00', "USD"],
  ["#,##0.00\\ [$CHF]", "CHF"],
  ["[$-409]0.00", "GBP"],
  ["#,##0.00\\ _€", "GBP"],
  ["General", "GBP"],
])("reads a price in the cell format %s as %s", async (formatCode, expectedCurrency) => {
  const bottle = await importCell("Price", createNumberCell(49.9, formatCode));

  expect(bottle.purchase).toMatchObject({ price: 49.9, currency: expectedCurrency });
});

it.each([
  ["#N/A", { t: "e", v: 0x2a }],
  ["a zero shown as a dash", createNumberCell(0, '_("$"* 0.00_);_("$"* -0.00_);_("$"* "-"??_)')],
])("reads %s as no value", async (_, cell) => {
  expect((await importCell("Value", cell)).valueEntries).toEqual([]);
});

it("takes the unit of a size from its cell format", async () => {
  expect((await importCell("Size", createNumberCell(50, '0" cl"'))).sizeMl).toBe(500);
});

it("never takes the fraction of a number cell for thousands", async () => {
  expect((await importCell("Price", 1.125)).purchase.price).toBe(1.125);
});

it.each([
  [createNumberCell(7, "000"), "007"],
  [29.123, "29.123"],
])("keeps the cask number %j as it is shown", async (cell, expectedText) => {
  expect((await importCell("Cask number", cell)).caskNumber).toBe(expectedText);
});

it("reads dates in the 1904 date system", async () => {
  const rows = [
    ["Name", "Bought"],
    ["Oban 14", createNumberCell(43890, "m/d/yy")],
  ];
  const workbook = utils.book_new(utils.aoa_to_sheet(rows));
  workbook.Workbook = { WBProps: { date1904: true } };

  const { bottles } = await importContent(write(workbook, { type: "buffer" }));

  expect(bottles[0].purchase.date).toBe("2024-03-01");
});

it("prefers the collection to a longer wishlist", async () => {
  const bytes = createWorkbookBytes({
    Wishlist: [
      ["Name", "Age"],
      ["Brora", 30],
      ["Rosebank", 31],
    ],
    Cabinet: [
      ["Name", "Age"],
      ["Oban", 14],
    ],
  });

  expect((await importContent(bytes)).names).toEqual(["Oban"]);
});

it("does not evaluate xlsx for a CSV file", () => {
  const evaluateXlsx = jest.fn(() => ({}));
  jest.resetModules();
  jest.doMock("xlsx", evaluateXlsx);

  const { readSpreadsheet } = jest.requireActual("@/lib/spreadsheet/files/read-spreadsheet");
  readSpreadsheet(readSpreadsheetFixture("clean.csv"));
  jest.dontMock("xlsx");

  expect(evaluateXlsx).not.toHaveBeenCalled();
});
